import { RECORD_RULES, type RecordKind } from '@/core/sync/recordKinds';
import type { Entry, EntryOf } from '@/db/entries';
import { MAX_KEYS_PER_CALL, splitIntoBatches } from '@/db/keyValueStorage';
import type { RecordStore, RecordTransaction } from '@/db/recordStore';

async function requeueEntry<Kind extends RecordKind>(
  transaction: RecordTransaction,
  { kind, record }: EntryOf<Kind>,
): Promise<void> {
  const current = await transaction.get(kind, RECORD_RULES[kind].getId(record));
  if (current && current.upload !== 'pending') transaction.put(kind, current.record, 'pending');
}

/** Marks the current version of each entry's record as pending. */
export async function requeueEntries(
  records: RecordStore,
  entries: readonly Entry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries, MAX_KEYS_PER_CALL / 2)) {
    await records.transact(async (transaction) => {
      for (const entry of batch) await requeueEntry(transaction, entry);
    });
  }
}
