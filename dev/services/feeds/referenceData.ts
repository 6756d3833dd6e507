import { readReferenceFiles, REFERENCE_DIRECTORY } from '@server/feeds/reference';
import { publishImport } from '@server/info/imports';
import type { ApiParts } from '@server/parts';

export async function loadReferenceData({
  database,
  now,
}: Pick<ApiParts, 'database' | 'now'>): Promise<void> {
  for (const content of await readReferenceFiles(REFERENCE_DIRECTORY, now())) {
    await publishImport(database, content, now());
  }
}
