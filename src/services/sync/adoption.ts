import isEqual from 'fast-deep-equal';

import type { Shift } from '@/core/contract/shift';
import { isOpenShift, resolveOpenShifts } from '@/core/shifts/openShifts';
import { RECORD_RULES, type RecordByKind, type RecordKind } from '@/core/sync/recordKinds';
import type { RecordTransaction } from '@/db/recordStore';

/**
 * Merges the server's copy of a record into the phone's. The result stays pending for as long as
 * it holds something that the server lacks. `sent` is the upload that `remote` answers, if any.
 */
export async function adoptRecord<Kind extends RecordKind>(
  transaction: RecordTransaction,
  kind: Kind,
  remote: RecordByKind[Kind],
  sent?: RecordByKind[Kind],
): Promise<void> {
  const rules = RECORD_RULES[kind];
  const local = await transaction.get(kind, rules.getId(remote));
  if (!local) return transaction.put(kind, remote, 'uploaded');

  const merged = rules.merge(local.record, remote, sent);
  const isUnchanged = isEqual(merged, local.record);
  if (!isEqual(merged, remote)) {
    if (!isUnchanged || local.upload === 'uploaded') transaction.put(kind, merged, 'pending');
  } else if (!isUnchanged || local.upload !== 'uploaded') {
    // Reusing the local object spares the screens a render.
    transaction.put(kind, isUnchanged ? local.record : remote, 'uploaded');
  }
}

/** Closes all but the latest open shift, after the shifts with `adoptedIds` were adopted. */
export async function closeSupersededShifts(
  transaction: RecordTransaction,
  adoptedIds: string[],
): Promise<void> {
  const { openShift } = transaction.state;
  const openShifts: Shift[] = [];
  for (const id of new Set(openShift ? [openShift.id, ...adoptedIds] : adoptedIds)) {
    const entry = await transaction.get('shift', id);
    if (entry && isOpenShift(entry.record)) openShifts.push(entry.record);
  }
  if (openShifts.length < 2) return;
  for (const shift of resolveOpenShifts(openShifts)) transaction.put('shift', shift);
}
