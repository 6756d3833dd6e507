import { changesPageSchema, type ChangesPage } from '@/core/contract/changes';
import { SECOND_MS, toMillis } from '@/core/time';
import type { RecordStore, RecordTransaction } from '@/db/recordStore';

import type { Backend } from '../backend/backend';
import type { Clock } from '../ports';
import { adoptRecord, closeSupersededShifts } from './adoption';
import { requeueEntries } from './requeue';
import type { SyncOutcome } from './upload';

/** A smaller change of the clock offset is network latency, and not worth a disk write. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;
/** A slower reply, such as one read after the app was suspended, has an outdated `serverTime`. */
const MAX_CLOCK_SAMPLE_MS = 10 * SECOND_MS;

async function adoptPage(transaction: RecordTransaction, page: ChangesPage): Promise<void> {
  const shiftIds = page.shifts.map((shift) => shift.id);
  await transaction.preload('shift', shiftIds);
  if (page.profile) await adoptRecord(transaction, 'profile', page.profile);
  for (const vehicle of page.vehicles) await adoptRecord(transaction, 'vehicle', vehicle);
  for (const shift of page.shifts) await adoptRecord(transaction, 'shift', shift);
  for (const booking of page.bookings) await adoptRecord(transaction, 'booking', booking);
  await closeSupersededShifts(transaction, shiftIds);
}

/** The server may lack any record, so all of them go up again and all of its come down. */
async function restartFromZero(records: RecordStore, epoch: string): Promise<void> {
  const rewindToEpoch = (nextEpoch: string | null): Promise<void> =>
    records.transact(async (transaction) => {
      transaction.checkpointChanges = { cursor: 0, epoch: nextEpoch };
    });
  // A null epoch matches no page, so a restart that is interrupted begins again.
  await rewindToEpoch(null);
  await records.loadHistory();
  await requeueEntries(records, records.listEntries());
  await rewindToEpoch(epoch);
}

/** Fetches what Home needs ahead of the full download, which starts with the oldest records. */
export async function downloadRecent(records: RecordStore, backend: Backend): Promise<SyncOutcome> {
  const reply = await backend.send({
    method: 'GET',
    path: '/changes/recent',
    replySchema: changesPageSchema,
  });
  if (reply.kind !== 'ok') return reply.kind;
  const page = reply.value;
  if (page.epoch !== records.getCheckpoint().epoch) await restartFromZero(records, page.epoch);
  await records.transact((transaction) => adoptPage(transaction, page));
  return 'ok';
}

export async function downloadChanges(
  records: RecordStore,
  backend: Backend,
  clock: Clock,
): Promise<SyncOutcome> {
  for (;;) {
    const requested = records.getCheckpoint();
    const requestedAt = clock.now();
    const reply = await backend.send({
      method: 'GET',
      path: '/changes',
      query: { after: requested.cursor },
      replySchema: changesPageSchema,
    });
    if (reply.kind !== 'ok') return reply.kind;

    const page = reply.value;
    if (page.epoch !== requested.epoch || page.cursor < requested.cursor) {
      await restartFromZero(records, page.epoch);
      continue;
    }

    const offsetMs = toMillis(page.serverTime) - clock.now();
    const hasClockMoved =
      Math.abs(clock.now() - requestedAt) < MAX_CLOCK_SAMPLE_MS &&
      Math.abs(offsetMs - requested.clockOffsetMs) > CLOCK_TOLERANCE_MS;
    const isComplete = await records.transact(async (transaction) => {
      await adoptPage(transaction, page);
      const current = records.getCheckpoint();
      // Quarantining a record rewinds the cursor, possibly while this page was on its way.
      if (current.cursor !== requested.cursor) return false;
      transaction.checkpointChanges = {
        cursor: page.cursor,
        clockOffsetMs: hasClockMoved ? offsetMs : current.clockOffsetMs,
        isRestored: current.isRestored || !page.more,
      };
      return !page.more;
    });
    if (isComplete) return 'ok';
  }
}
