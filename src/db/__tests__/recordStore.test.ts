import { DAY_MS, toInstant } from '@/core/time';

import { createManualClock } from '../../../test/support/manualClock';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { buildBooking, buildShift, buildVehicle } from '../../../test/support/records';
import { openRecordStore } from '../recordStore';

const NOW = Date.parse('2027-01-06T09:00:00Z');
const SHIFT = buildShift();
let clock, storage, records;

const reopenStore = async () => (records = await openRecordStore(storage, clock.now));
const putRecord = (kind, record) => records.transact(async ({ put }) => put(kind, record));

beforeEach(async () => {
  clock = createManualClock(NOW);
  storage = createMemoryStorage();
  await reopenStore();
  await putRecord('shift', SHIFT);
});

async function reopenWithDamage(key) {
  storage.values.set(key, '{"dam');
  await reopenStore();
  await records.loadHistory();
}

test('an upcoming booking loads at launch after the clock was a year ahead', async () => {
  await putRecord('booking', buildBooking({ pickupAt: toInstant(NOW + DAY_MS) }));
  clock.setTime(NOW + 365 * DAY_MS);
  await putRecord('vehicle', buildVehicle());
  clock.setTime(NOW);
  await putRecord('vehicle', buildVehicle());
  await reopenStore();
  expect(records.getState().bookings).toHaveLength(1);
});

test('with an unreadable launch index, the open shift still loads at launch', async () => {
  storage.values.set('launchIndex', '{"dam');
  await reopenStore();
  expect(records.getState().openShift).toEqual(SHIFT);
});

test.each(['launchIndex', 'checkpoint', 'format'])(
  'an unreadable %s is not reported as a damaged record',
  async (key) => {
    await reopenWithDamage(key);
    expect(records.getState().unreadableCount).toBe(0);
  },
);

test('a dismissed report stays dismissed, and the damaged value is kept', async () => {
  await reopenWithDamage(`shift:${SHIFT.id}`);
  await records.dismissUnreadable();
  await reopenStore();
  await records.loadHistory();
  expect(records.getState().unreadableCount).toBe(0);
  expect([...storage.values.values()]).toContain('{"dam');
});

test('damage after a dismissal is reported again', async () => {
  await reopenWithDamage(`shift:${SHIFT.id}`);
  await records.dismissUnreadable();
  await reopenWithDamage(`shift:${SHIFT.id}`);
  expect(records.getState().unreadableCount).toBe(1);
});
