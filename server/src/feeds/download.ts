import { DAY_MS, formatIsoDate, SECOND_MS } from '@/core/time';

import { ImportError } from '../info/importError';
import { readInputStream, type InputFile } from './parsing/inputFile';

const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;
const DATE_PLACEHOLDER = '{date}';

/** An address with `{date}` stands for two: today's and tomorrow's, in Hong Kong. */
export function expandDatePlaceholder(url: string, now: number): string[] {
  if (!url.includes(DATE_PLACEHOLDER)) return [url];
  return [now, now + DAY_MS].map((time) => url.replaceAll(DATE_PLACEHOLDER, formatIsoDate(time)));
}

/** Follows no redirect, as the server reads only addresses that the operator has set. */
export async function downloadFile(
  url: string,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<InputFile> {
  const { host, pathname } = new URL(url);
  // The query can hold a key, so messages leave it out.
  const name = host + pathname;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { signal, redirect: 'manual' });
    if (response.ok && response.body) return await readInputStream(name, response.body);
    await response.body?.cancel();
    const location = response.headers.get('location')?.split('?')[0];
    const redirect = location ? `, a redirect to ${location}` : '';
    throw new ImportError(`${name}: HTTP ${response.status}${redirect}`);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    if (signal.aborted)
      throw new ImportError(`${name}: timed out after ${timeoutMs / SECOND_MS} s`);
    const cause = (error as Error).cause as NodeJS.ErrnoException | undefined;
    throw new ImportError(
      `${name}: the request failed (${cause?.code ?? cause?.message ?? 'invalid address'})`,
    );
  }
}
