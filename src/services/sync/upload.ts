import { isOpenShift } from '@/core/shifts/openShifts';
import { RECORD_RULES, type RecordKind } from '@/core/sync/recordKinds';
import type { Entry, EntryOf } from '@/db/entries';
import type { RecordStore } from '@/db/recordStore';

import type { Backend, Reply } from '../backend/backend';
import { adoptRecord, closeSupersededShifts } from './adoption';

export type SyncOutcome = Reply<unknown>['kind'];

/** The open shift goes last, so that the server learns of an earlier shift's real Stop first. */
function getUploadRank(entry: Entry): number {
  if (entry.kind !== 'shift') return 0;
  return isOpenShift(entry.record) ? 2 : 1;
}

export function listPendingEntries(records: RecordStore): Entry[] {
  return records.getState().unsentEntries.filter((entry) => entry.upload === 'pending');
}

async function uploadEntry<Kind extends RecordKind>(
  records: RecordStore,
  backend: Backend,
  { kind, record }: EntryOf<Kind>,
): Promise<SyncOutcome> {
  const rules = RECORD_RULES[kind];
  const id = rules.getId(record);
  const reply = await backend.send({
    method: 'PUT',
    path: rules.getUploadPath(record),
    body: record,
    replySchema: rules.schema,
  });
  if (reply.kind === 'ok') {
    await records.transact(async (transaction) => {
      await adoptRecord(transaction, kind, reply.value, record);
      if (kind === 'shift') await closeSupersededShifts(transaction, [id]);
    });
  } else if (reply.kind === 'refused') {
    await records.transact(async (transaction) => {
      const current = await transaction.get(kind, id);
      if (current?.record === record) transaction.put(kind, record, 'refused');
    });
  }
  return reply.kind;
}

/** Uploads each pending record once. A refusal or a 500 does not hold up the records after it. */
export async function uploadPending(records: RecordStore, backend: Backend): Promise<SyncOutcome> {
  const entries = listPendingEntries(records);
  entries.sort((first, second) => getUploadRank(first) - getUploadRank(second));
  let overallOutcome: SyncOutcome = 'ok';
  for (const entry of entries) {
    const outcome = await uploadEntry(records, backend, entry);
    if (outcome === 'serverError') overallOutcome = outcome;
    else if (outcome !== 'ok' && outcome !== 'refused') return outcome;
  }
  return overallOutcome;
}
