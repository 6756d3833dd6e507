import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/core/time';
import { openRecordStore } from '@/db/recordStore';
import { openLogbook } from '@/repositories/logbook';

import { createManualClock } from '../../../../test/support/manualClock';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { loadAllRecords } from '../completeness';

const OFFLINE_SYNC = { syncNow: async () => {}, getState: () => ({ hasFailed: true }) };
let clock, storage, shifts;

beforeEach(async () => {
  clock = createManualClock();
  storage = createMemoryStorage();
  const records = await openRecordStore(storage, clock.now);
  const logbook = openLogbook({ records, now: clock.now, uuid: randomUUID });
  for (let day = 0; day < 500; day += 1) {
    await logbook.shifts.stop(await logbook.shifts.start());
    clock.advance(DAY_MS);
  }
  await records.transact(async (transaction) => {
    transaction.checkpointChanges = { isRestored: true };
  });
  ({ shifts } = records.getState());
});

async function relaunchAndLoadSince(shift) {
  return loadAllRecords(await openRecordStore(storage, clock.now), OFFLINE_SYNC, shift.startAt);
}

test("a period's export does not wait for older shifts", async () => {
  const { getMany } = storage;
  storage.getMany = (keys) =>
    keys.includes(`shift:${shifts.at(-1).id}`) ? new Promise(() => {}) : getMany(keys);
  expect(await relaunchAndLoadSince(shifts[150])).toBe(true);
});

test('a damaged shift at the start of the period makes its export incomplete', async () => {
  storage.values.set(`shift:${shifts[150].id}`, '{');
  expect(await relaunchAndLoadSince(shifts[150])).toBe(false);
});
