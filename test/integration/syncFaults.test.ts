import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { sumShifts } from '@/core/shifts/totals';
import { DAY_MS, HOUR_MS, toInstant } from '@/core/time';

import {
  logFares,
  openSignedInPhone,
  openTestPhone,
  syncInTurn,
  waitUntil,
} from '../support/phone';
import { buildBooking, buildShift } from '../support/records';
import { startTestServer } from '../support/server';

const FARE = { amountHkd: 350, method: 'cash' };

let server, account, phone;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  account = await server.signIn();
  phone = await openSignedInPhone(server, account.email);
});

const readServerShifts = async () => (await account.get('/changes')).body.shifts;
const countServerFares = async () => sumShifts(await readServerShifts(), Date.now()).fareCount;
const restoreEmptyBackup = () =>
  server.runSql('delete from shifts; update database_epoch set epoch = gen_random_uuid()');

function createPastShift(ageMs, incomeHkd = null) {
  const startMs = Date.now() - ageMs;
  return phone.logbook.shifts.createPast({
    startAt: toInstant(startMs),
    endAt: toInstant(startMs + HOUR_MS),
    vehicleId: null,
    note: null,
    incomeHkd,
  });
}

test('fares uploaded before the first full download come back after a restore', async () => {
  const newPhone = await openTestPhone(server);
  newPhone.interceptRequest = ({ url }) => (url === '/changes' ? { status: 502 } : undefined);
  await newPhone.signIn(account.email);
  await logFares(newPhone, 3);
  await newPhone.syncNow();

  await restoreEmptyBackup();
  newPhone.interceptRequest = undefined;
  await syncInTurn(newPhone, newPhone);
  assert.equal(await countServerFares(), 3);
});

test('an unreadable checkpoint does not hide a restore', async () => {
  await logFares(phone, 3);
  await phone.syncNow();
  phone.accountStorage.values.set('checkpoint', '{"cur');
  await restoreEmptyBackup();

  await phone.restartApp();
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 3);
});

test('a cursor above the counter makes the phone upload what the server lost', async () => {
  await logFares(phone, 3);
  await phone.syncNow();
  await server.runSql('delete from shifts; update users set change_counter = 0');
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 3);
});

test('a restore between an upload and its reply loses nothing', async () => {
  await logFares(phone, 3);
  phone.interceptRequest = (request, forward) => {
    phone.interceptRequest = undefined;
    return forward().finally(restoreEmptyBackup);
  };
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 3);
});

test("a booking's income that is moved to another shift offline is kept", async () => {
  const bookingId = randomUUID();
  const sourceId = await createPastShift(DAY_MS);
  await phone.logbook.income.add(sourceId, FARE, bookingId);
  await phone.syncNow();

  const targetId = await createPastShift(2 * HOUR_MS);
  await phone.logbook.income.remove(sourceId, bookingId);
  await phone.logbook.income.add(targetId, FARE, bookingId);
  await phone.syncNow();
  assert.equal(await countServerFares(), 1);
});

test("a booking's income that was moved after the backup survives the restore", async () => {
  const bookingId = randomUUID();
  const sourceId = await createPastShift(DAY_MS);
  await phone.logbook.income.add(sourceId, FARE, bookingId);
  const [backedUpShift] = phone.state.shifts;
  await phone.logbook.income.remove(sourceId, bookingId);
  await phone.syncNow();
  await phone.logbook.income.add(await phone.logbook.shifts.start(), FARE, bookingId);

  await restoreEmptyBackup();
  await account.put(`/shifts/${sourceId}`, backedUpShift);
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 1);
});

test("a booking's income from two phones survives a restore that reverses their uploads", async () => {
  const bookingId = randomUUID();
  const shiftIds = [await createPastShift(DAY_MS), await createPastShift(2 * DAY_MS)];
  await phone.syncNow();
  const second = await openSignedInPhone(server, account.email);
  await phone.logbook.income.add(shiftIds[0], FARE, bookingId);
  await second.logbook.income.add(shiftIds[1], FARE, bookingId);
  second.interceptRequest = (request, forward) => forward().then(() => ({ status: 504 }));
  await syncInTurn(phone, second);
  const third = await openSignedInPhone(server, account.email);

  await restoreEmptyBackup();
  second.interceptRequest = undefined;
  await syncInTurn(phone, second, phone, third, third, third);
  assert.equal(await countServerFares(), 1);
});

test("deleting a booking's income does not bring back its repeat", async () => {
  const bookingId = randomUUID();
  const shiftIds = [await createPastShift(DAY_MS), await createPastShift(2 * DAY_MS)];
  for (const shiftId of shiftIds) await phone.logbook.income.add(shiftId, FARE, bookingId);
  await phone.syncNow();
  await phone.logbook.income.remove(shiftIds[0], bookingId);
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 0);
});

test('deleting a shift spares a fare that another phone has restored meanwhile', async () => {
  const shiftId = await createPastShift(DAY_MS);
  const lineId = await phone.logbook.income.add(shiftId, FARE);
  await phone.logbook.income.remove(shiftId, lineId);
  await phone.syncNow();
  const second = await openSignedInPhone(server, account.email);
  await phone.logbook.income.restore(shiftId, lineId);
  await second.logbook.shifts.remove(shiftId);
  await syncInTurn(phone, second);
  assert.equal(await countServerFares(), 1);
});

test("a stale phone's fare does not close a shift that another phone reopened", async () => {
  const firstId = await createPastShift(2 * HOUR_MS);
  const mistakenId = await phone.logbook.shifts.start();
  await phone.syncNow();
  const stalePhone = await openSignedInPhone(server, account.email);
  await phone.logbook.shifts.remove(mistakenId);
  await phone.logbook.shifts.update(firstId, { endAt: null });
  await stalePhone.logbook.income.add(firstId, FARE);

  await syncInTurn(phone, stalePhone, stalePhone, phone);
  assert.equal(phone.state.openShift?.id, firstId);
});

test('a record that a gateway always blocks does not hold up the fares after it', async () => {
  phone.interceptRequest = ({ url }) =>
    url.startsWith('/bookings') ? { status: 403, data: '<html>Blocked</html>' } : undefined;
  const booking = buildBooking();
  await phone.logbook.bookings.create(booking.id, booking);
  await logFares(phone, 3);
  await phone.syncNow();
  assert.equal(await countServerFares(), 3);
});

test('an upload that a reply leaves pending counts as a failure, so that it backs off', async () => {
  const otherShift = buildShift({ endAt: toInstant(Date.now()) });
  phone.interceptRequest = ({ method }) =>
    method === 'PUT' ? { status: 200, data: otherShift } : undefined;
  await logFares(phone, 1);
  await phone.syncNow();
  assert.equal(phone.driver.sync.getState().hasFailed, true);
});

test('an old pending shift is uploaded although the history failed to load once', async (context) => {
  await createPastShift(100 * DAY_MS, 1200);
  await phone.restartApp();
  await phone.syncNow();
  context.mock.method(phone.accountStorage, 'getMany', () => Promise.reject(new Error('I/O')), {
    times: 1,
  });
  await assert.rejects(phone.driver.records.loadHistory());
  await syncInTurn(phone, phone);
  assert.equal(await countServerFares(), 1);
});

test('leaving the app uploads what is pending without waiting for a timer', async () => {
  await logFares(phone, 1);
  phone.ports.lifecycle.setActive(false);
  await waitUntil(() => phone.state.unsentEntries.length === 0);
  assert.equal(await countServerFares(), 1);
});

test('a reply that is read after hours in suspension does not move the clock offset', async () => {
  const { clockOffsetMs } = phone.driver.records.getCheckpoint();
  phone.interceptRequest = (request, forward) =>
    forward().finally(() => phone.ports.clock.setTime(Date.now() + 8 * HOUR_MS));
  await phone.syncNow();
  assert.equal(phone.driver.records.getCheckpoint().clockOffsetMs, clockOffsetMs);
});

test('the store counts as incomplete from a quarantine until the record is back', async () => {
  const shiftId = await logFares(phone, 1);
  await phone.syncNow();
  phone.accountStorage.values.set(`shift:${shiftId}`, '{"kind":"shi');
  await phone.restartApp();
  assert.equal(phone.driver.records.getCheckpoint().isRestored, false);
  await phone.syncNow();
  assert.equal(phone.driver.records.getCheckpoint().isRestored, true);
});
