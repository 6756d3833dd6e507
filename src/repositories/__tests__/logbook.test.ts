import { randomUUID } from 'node:crypto';

import { sumShifts } from '@/core/shifts/totals';
import { HOUR_MS } from '@/core/time';
import { findDefaultVehicle } from '@/core/vehicles';
import { openRecordStore } from '@/db/recordStore';

import { createManualClock } from '../../../test/support/manualClock';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { buildBooking, VEHICLE_DETAILS } from '../../../test/support/records';
import { openLogbook } from '../logbook';

const FARE = { amountHkd: 29, method: 'cash' };
let clock, storage, records, logbook;

beforeEach(async () => {
  clock = createManualClock();
  storage = createMemoryStorage();
  records = await openRecordStore(storage, clock.now);
  logbook = openLogbook({ records, now: clock.now, uuid: randomUUID });
});

const getTotals = () => sumShifts(records.getState().shifts, clock.now());

test('two simultaneous starts give one shift', async () => {
  await Promise.all([logbook.shifts.start(), logbook.shifts.start()]);
  expect(records.getState().shifts).toHaveLength(1);
});

test('a booking saved again is stamped later, although the clock went back', async () => {
  const booking = buildBooking();
  await logbook.bookings.create(booking.id, booking);
  const [first] = records.getState().bookings;
  clock.setTime(clock.now() - HOUR_MS);
  await logbook.bookings.create(booking.id, booking);
  expect(records.getState().bookings[0].updatedAt > first.updatedAt).toBe(true);
});

test('simultaneous fares of the same amount are all kept', async () => {
  const id = await logbook.shifts.start();
  await Promise.all([logbook.income.add(id, FARE), logbook.income.add(id, FARE)]);
  expect(getTotals().incomeHkd).toBe(58);
});

test('a failed write rejects and shows nothing as saved', async () => {
  const id = await logbook.shifts.start();
  storage.failWrites = true;
  await expect(logbook.income.add(id, FARE)).rejects.toThrow('Disk is full');
  expect(getTotals().fareCount).toBe(0);
});

test.each([
  [1, 450],
  [6, 1350],
])('two restarts %d h apart charge %d of rent in all', async (hours, expectedHkd) => {
  await logbook.vehicles.create(VEHICLE_DETAILS);
  let id = await logbook.shifts.start();
  for (let restart = 0; restart < 2; restart += 1) {
    clock.advance(hours * HOUR_MS);
    id = await logbook.shifts.start(id);
  }
  expect(getTotals().expensesHkd).toBe(expectedHkd);
});

test('a shift cannot be reopened while another is open', async () => {
  const firstId = await logbook.shifts.start();
  await logbook.shifts.start(firstId);
  await expect(logbook.shifts.update(firstId, { endAt: null })).rejects.toMatchObject({
    code: 'shiftAlreadyOpen',
  });
});

test('clearing the end reopens a shift', async () => {
  const id = await logbook.shifts.start();
  await logbook.shifts.stop(id);
  await logbook.shifts.update(id, { endAt: null });
  expect(records.getState().openShift.id).toBe(id);
});

test('a shift keeps the plate of its deleted vehicle', async () => {
  const vehicleId = await logbook.vehicles.create(VEHICLE_DETAILS);
  const id = await logbook.shifts.start();
  await logbook.vehicles.remove(vehicleId);
  await logbook.shifts.update(id, { note: 'rain' });
  expect(records.getState().openShift.vehiclePlate).toBe('UX 2718');
});

test('marking a vehicle as default unmarks the other', async () => {
  await logbook.vehicles.create(VEHICLE_DETAILS);
  await logbook.vehicles.create({ ...VEHICLE_DETAILS, plate: 'WA 1' });
  const { vehicles } = records.getState();
  expect(vehicles.filter((vehicle) => vehicle.isDefault)).toEqual([findDefaultVehicle(vehicles)]);
  expect(findDefaultVehicle(vehicles).plate).toBe('WA 1');
});

test('launch reads recent shifts only, and loadHistory the rest', async () => {
  await logbook.shifts.stop(await logbook.shifts.start());
  clock.advance(90 * 24 * HOUR_MS);
  await logbook.shifts.start();

  const reopened = await openRecordStore(storage, clock.now);
  expect(reopened.getState().shifts).toHaveLength(1);
  await reopened.loadHistory();
  expect(reopened.getState().shifts).toEqual(records.getState().shifts);
});

test('while the history loads, every shift from completeSince on is in the state', async () => {
  for (let day = 0; day < 700; day += 1) {
    await logbook.shifts.stop(await logbook.shifts.start());
    clock.advance(24 * HOUR_MS);
  }
  const reopened = await openRecordStore(storage, clock.now);
  const states = [];
  reopened.subscribe((state) => states.push(state));
  await reopened.loadHistory();

  expect(new Set(states.map((state) => state.completeSince)).size).toBeGreaterThan(3);
  for (const { shifts, completeSince } of states) {
    const isCovered = (shift) => Date.parse(shift.startAt) >= completeSince;
    expect(shifts.filter(isCovered)).toHaveLength(
      records.getState().shifts.filter(isCovered).length,
    );
  }
});

test('loadHistory does not wait for the pause of a prefetch', async () => {
  for (let week = 0; week < 40; week += 1) {
    await logbook.shifts.stop(await logbook.shifts.start());
    clock.advance(7 * 24 * HOUR_MS);
  }
  const reopened = await openRecordStore(storage, clock.now);
  await new Promise((onPause) => reopened.prefetchHistory(() => new Promise(() => onPause())));
  await reopened.loadHistory();
  expect(reopened.getState().shifts).toHaveLength(40);
});
