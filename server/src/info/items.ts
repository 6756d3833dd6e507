import { hash } from 'node:crypto';

import type { z } from 'zod';

import { infoItemSchema, type InfoItem } from '@/core/contract/info';
import { toInstant } from '@/core/time';

import { ImportError, parseShape } from './importError';

const MAX_ITEM_COUNT = 5000;

type WithoutFetchedAt<Item> = Item extends unknown ? Omit<Item, 'fetchedAt'> : never;

/** An item as a parser gives it: defaults may be left out, and the id is local to the source. */
export type InfoDraft = WithoutFetchedAt<z.input<typeof infoItemSchema>>;

export interface ItemChanges {
  added: InfoItem[];
  changed: InfoItem[];
  removed: InfoItem[];
}

/** Validates drafts against the contract. Of two drafts with one id, the later is kept. */
export function completeDrafts(source: string, drafts: InfoDraft[], now: number): InfoItem[] {
  if (drafts.length > MAX_ITEM_COUNT) {
    throw new ImportError(`${drafts.length} items exceed the limit of ${MAX_ITEM_COUNT}`);
  }
  const fetchedAt = toInstant(now);
  return [...new Map(drafts.map((draft) => [draft.id, draft])).values()].map((draft) =>
    parseShape(
      infoItemSchema,
      { ...draft, id: `${source}:${draft.id}`, fetchedAt },
      `item ${draft.id.slice(0, 60)}`,
    ),
  );
}

export function hashContent(content: unknown): string {
  return hash('sha256', JSON.stringify(content));
}

/** Ignores `fetchedAt`, which differs on every read. */
export function hashItem(item: InfoItem): string {
  return hashContent({ ...item, fetchedAt: null });
}

export function compareItems(previous: InfoItem[], next: InfoItem[]): ItemChanges {
  const previousHashes = new Map(previous.map((item) => [item.id, hashItem(item)]));
  const nextIds = new Set(next.map((item) => item.id));
  return {
    added: next.filter((item) => !previousHashes.has(item.id)),
    changed: next.filter(
      (item) => previousHashes.has(item.id) && previousHashes.get(item.id) !== hashItem(item),
    ),
    removed: previous.filter((item) => !nextIds.has(item.id)),
  };
}
