import { toInstant } from '@/core/time';

import { replaceAllColumns } from '../database/upsert';
import { ImportError } from '../info/importError';
import { isRolledBackContent, publishImport, type ImportResult } from '../info/imports';
import type { ApiParts } from '../parts';
import { downloadFile, expandDatePlaceholder } from './download';
import { CADENCES, readFeed } from './feedFormat';
import { cleanText, truncateText } from './parsing/text';
import type { Feed } from './settings';
import { feedErrors } from './tables';

const MAX_ERROR_LENGTH = 400;

type FetchParts = Pick<ApiParts, 'database' | 'logger' | 'now'>;

async function importFeed(
  { database, now }: FetchParts,
  { format, urls }: Feed,
): Promise<ImportResult> {
  const files = await Promise.all(
    urls.flatMap((url) => expandDatePlaceholder(url, now())).map((url) => downloadFile(url)),
  );
  const fetchedAt = now();
  const parsed = readFeed(format, files, fetchedAt);
  const content = {
    ...parsed,
    items: format.reviewFetched?.(parsed.items, fetchedAt) ?? parsed.items,
    quietAfterMs: CADENCES[format.cadence].quietAfterMs,
  };
  if (content.items.length === 0 && !format.canBeEmpty) {
    throw new ImportError('The feed holds only outdated items');
  }
  if (await isRolledBackContent(database, content)) {
    throw new ImportError('The feed still holds the content that was rolled back');
  }
  return publishImport(database, content, fetchedAt);
}

/** Fetches and imports a feed. A failure is recorded for `feeds status`, then thrown. */
export async function fetchFeed(parts: FetchParts, feed: Feed): Promise<ImportResult> {
  try {
    return await importFeed(parts, feed);
  } catch (error) {
    const source = feed.format.name;
    const isRefusal = error instanceof ImportError;
    const message = isRefusal
      ? truncateText(cleanText(error.message).replaceAll('\n', ' '), MAX_ERROR_LENGTH)
      : 'Internal error: see the log';
    if (isRefusal) parts.logger.warn({ source, cause: message }, 'feed refused');
    else parts.logger.error({ source, error }, 'feed import failed');
    await parts.database
      .insert(feedErrors)
      .values({ source, message, occurredAt: toInstant(parts.now()) })
      .onConflictDoUpdate({ target: feedErrors.source, set: replaceAllColumns(feedErrors) });
    throw new ImportError(message);
  }
}
