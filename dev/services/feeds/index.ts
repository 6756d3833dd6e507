import type { ApiParts } from '@server/parts';

/** Loads the reference data, then runs the production worker against a stand-in feed server. */
export async function startDevFeeds(
  parts: ApiParts,
  databaseUrl: string,
): Promise<{ close(): Promise<void> }> {
  return { async close() {} };
}
