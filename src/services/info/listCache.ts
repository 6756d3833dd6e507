import { z } from 'zod';

import {
  infoItemSchema,
  infoReplySchema,
  type InfoItem,
  type InfoKind,
} from '@/core/contract/info';
import type { KeyValueStorage } from '@/db/keyValueStorage';
import { decodeStoredText } from '@/db/quarantine';

/** In UTF-16 units, of at most 3 bytes each. Android cannot read a value of more than 2 MB. */
const MAX_CHUNK_LENGTH = 250_000;

const listHeaderSchema = infoReplySchema
  .pick({ updatedAt: true, fetchedAt: true, isQuiet: true, credits: true })
  .extend({
    /** When the backend last confirmed this version, by the phone's clock. */
    checkedAt: z.number(),
  });
const manifestSchema = z.object({ header: listHeaderSchema, chunkCount: z.int().min(1) });
const chunkSchema = z.array(infoItemSchema);

export type ListHeader = z.output<typeof listHeaderSchema>;

/** One kind's list on disk. A read gives null for a copy that is absent or unreadable. */
interface ListCache {
  /** Call it first. It reads one small value. */
  readHeader(): Promise<ListHeader | null>;
  readItems(): Promise<InfoItem[] | null>;
  /** Writes `items` only if the stored ones are of another version. */
  write(header: ListHeader, items: readonly InfoItem[] | null): Promise<void>;
}

/** Serializes `items` as one or more JSON arrays. */
function serializeInChunks(items: readonly InfoItem[]): string[] {
  const chunks: string[] = [];
  let chunk = '';
  for (const item of items) {
    const json = JSON.stringify(item);
    if (chunk !== '' && chunk.length + json.length > MAX_CHUNK_LENGTH) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += chunk === '' ? json : `,${json}`;
  }
  return [...chunks, chunk].map((elements) => `[${elements}]`);
}

export function createListCache(storage: KeyValueStorage, kind: InfoKind): ListCache {
  const manifestKey = `info:${kind}`;
  const getChunkKey = (index: number): string => `${manifestKey}:${index}`;
  let manifest: z.output<typeof manifestSchema> | undefined;

  const listChunkKeys = (): string[] =>
    Array.from({ length: manifest?.chunkCount ?? 0 }, (_, index) => getChunkKey(index));

  return {
    async readHeader() {
      const text = await storage.getItem(manifestKey).catch(() => null);
      manifest = decodeStoredText(text ?? '', manifestSchema);
      return manifest?.header ?? null;
    },

    async readItems() {
      const chunks: InfoItem[][] = [];
      // One read a chunk lets the UI thread run between two parses.
      for (const key of listChunkKeys()) {
        const text = await storage.getItem(key).catch(() => null);
        const chunk = decodeStoredText(text ?? '', chunkSchema);
        if (chunk) chunks.push(chunk);
        else manifest = undefined;
      }
      return manifest ? chunks.flat() : null;
    },

    async write(header, items) {
      const previousKeys = listChunkKeys();
      const isNewVersion = manifest?.header.updatedAt !== header.updatedAt;
      const chunks = isNewVersion && items ? serializeInChunks(items) : [];
      const nextManifest = { header, chunkCount: chunks.length || previousKeys.length };
      await storage.setMany({
        ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(index), chunk])),
        [manifestKey]: JSON.stringify(nextManifest),
      });
      manifest = nextManifest;
      const obsoleteKeys = previousKeys.slice(manifest.chunkCount);
      if (obsoleteKeys.length > 0) await storage.removeMany(obsoleteKeys);
    },
  };
}
