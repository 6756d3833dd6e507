import { acknowledgementSchema } from '@/core/contract/auth';
import type { Shift } from '@/core/contract/shift';
import { isOpenShift } from '@/core/shifts/openShifts';
import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';
import type { Entry, EntryOf } from '@/db/entries';
import type { RecordState } from '@/db/recordState';
import type { RecordStore } from '@/db/recordStore';

import type { Backend, Reply } from '../backend/backend';
import { adoptRecord } from './adoption';
import { indexIncomeDeletions, listPriorDeletions } from './repeatedIncome';

export type SyncOutcome = Reply<unknown>['kind'];

/** The open shift goes last, so that the server learns of an earlier shift's real Stop first. */
function getUploadRank(entry: Entry): number {
  if (entry.kind !== 'shift') return 0;
  return isOpenShift(entry.record) ? 2 : 1;
}

export function listPendingEntries(records: RecordStore): Entry[] {
  return records.getState().unsentEntries.filter((entry) => entry.upload === 'pending');
}

function sendRecord<Kind extends RecordKind>(
  backend: Backend,
  kind: Kind,
  record: RecordByKind[Kind],
): Promise<Reply<RecordByKind[Kind]>> {
  const { getUploadPath, schema } = RECORD_RULES[kind];
  return backend.send({
    method: 'PUT',
    path: getUploadPath(record),
    body: record,
    replySchema: schema,
  });
}

function isSecondOpenShift({ openShift }: RecordState, record: RecordByKind[RecordKind]): boolean {
  return (
    'endAt' in record && isOpenShift(record) && openShift !== null && openShift.id !== record.id
  );
}

async function uploadEntry<Kind extends RecordKind>(
  records: RecordStore,
  backend: Backend,
  { kind, record }: EntryOf<Kind>,
  priorDeletions: readonly Shift[],
): Promise<SyncOutcome> {
  for (const deletion of priorDeletions) {
    const outcome = (await sendRecord(backend, 'shift', deletion)).kind;
    if (outcome !== 'ok' && outcome !== 'refused') return outcome;
  }
  const reply = await sendRecord(backend, kind, record);
  if (reply.kind !== 'ok' && reply.kind !== 'refused') return reply.kind;

  return records.transact(async (transaction) => {
    async function isStillPending(): Promise<boolean> {
      const current = await transaction.get(kind, RECORD_RULES[kind].getId(record));
      return current?.record === record && current.upload === 'pending';
    }
    if (reply.kind === 'refused') {
      if (await isStillPending()) transaction.put(kind, record, 'refused');
      return 'ok';
    }
    // This phone's open shift may be outdated. The download that follows brings both shifts.
    if (isSecondOpenShift(transaction.state, reply.value)) return 'ok';
    await adoptRecord(transaction, kind, reply.value, record);
    // Without the backoff of a failure, an upload that settles nothing would repeat at once.
    return (await isStillPending()) ? 'serverError' : 'ok';
  });
}

async function isServerReachable(backend: Backend): Promise<boolean> {
  const request = { method: 'GET', path: '/health', replySchema: acknowledgementSchema } as const;
  return (await backend.send(request)).kind === 'ok';
}

/**
 * Uploads each pending record once. One that the server refuses or fails on, or that a gateway
 * blocks, does not hold up those after it.
 */
export async function uploadPending(records: RecordStore, backend: Backend): Promise<SyncOutcome> {
  const entries = listPendingEntries(records);
  if (entries.length === 0) return 'ok';
  entries.sort((first, second) => getUploadRank(first) - getUploadRank(second));
  const deletions = indexIncomeDeletions(records.listEntries());
  let overallOutcome: SyncOutcome = 'ok';
  for (const entry of entries) {
    const priorDeletions =
      entry.kind === 'shift' ? listPriorDeletions(deletions, entry.record) : [];
    const outcome = await uploadEntry(records, backend, entry, priorDeletions);
    if (outcome === 'ok') continue;
    const isBlocked = outcome === 'unreachable' && (await isServerReachable(backend));
    if (outcome !== 'serverError' && !isBlocked) return outcome;
    overallOutcome = 'serverError';
  }
  return overallOutcome;
}
