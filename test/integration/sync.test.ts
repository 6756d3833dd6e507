import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { sumShifts } from '@/core/shifts/totals';
import { DAY_MS, formatIsoDate, HOUR_MS } from '@/core/time';

import { generateNightShift } from '../../dev/sample/nightShift';
import { createSeededRandom } from '../../dev/sample/random';
import { logFares, openSignedInPhone, syncInTurn, waitUntil } from '../support/phone';
import { buildVehicle, VEHICLE_DETAILS } from '../support/records';
import { generateEmail, startTestServer } from '../support/server';

let server, email, phone;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  email = generateEmail();
  phone = await openSignedInPhone(server, email);
});

const getTotals = ({ state }) => sumShifts(state.shifts, Date.now());

async function expireSession() {
  await server.runSql('delete from sessions');
  await phone.syncNow();
  await waitUntil(() => phone.session.getState().account.status === 'expired');
}

test('ten fares logged before a 401 upload once after the next sign-in', async () => {
  await logFares(phone, 10);
  await expireSession();
  await phone.signIn(email);
  assert.equal(getTotals(await openSignedInPhone(server, email)).fareCount, 10);
});

test("another account neither sees nor uploads the first one's pending fares", async () => {
  await logFares(phone, 10);
  await expireSession();
  const other = await server.signIn();
  await phone.signIn(other.email);
  assert.deepEqual(phone.state.shifts, []);
  assert.deepEqual((await other.get('/changes')).body.shifts, []);
});

test("an offline phone's later fare joins a stopped shift without reopening it", async () => {
  const shiftId = await logFares(phone, 30);
  await phone.syncNow();
  const second = await openSignedInPhone(server, email);
  await phone.logbook.shifts.stop(shiftId);
  const { endAt } = phone.state.shifts[0];
  second.ports.clock.setTime(Date.now() + HOUR_MS);
  await logFares(second, 1);

  await syncInTurn(phone, second, phone);
  assert.deepEqual([getTotals(phone).fareCount, phone.state.shifts[0].endAt], [31, endAt]);
  assert.deepEqual(second.state.shifts, phone.state.shifts);
});

test('a start on each of two phones charges the rent once', async () => {
  await phone.logbook.vehicles.create(VEHICLE_DETAILS);
  await phone.syncNow();
  const second = await openSignedInPhone(server, email);
  await logFares(phone, 1);
  await logFares(second, 1);

  await syncInTurn(second, phone, second);
  assert.equal(getTotals(phone).expensesHkd, 450);
  assert.deepEqual(second.state.shifts, phone.state.shifts);
});

test('a fare that the deleting phone never saw keeps the shift visible', async () => {
  const shiftId = await logFares(phone, 3);
  await phone.syncNow();
  const second = await openSignedInPhone(server, email);
  await phone.logbook.shifts.remove(shiftId);
  await logFares(second, 1);

  await syncInTurn(phone, second, phone);
  assert.equal(getTotals(phone).fareCount, 1);
});

test('a new epoch makes the phone upload what the server lost', async () => {
  await logFares(phone, 3);
  await phone.syncNow();
  await server.runSql('delete from shifts; update database_epoch set epoch = gen_random_uuid()');
  await syncInTurn(phone, phone);
  assert.equal(getTotals(await openSignedInPhone(server, email)).fareCount, 3);
});

test('records kept at sign-out open again at the next sign-in', async () => {
  await logFares(phone, 2);
  await phone.session.signOut({ eraseRecords: false });
  await phone.restartApp();
  assert.equal(phone.driver, null);
  await phone.signIn(email);
  assert.equal(getTotals(phone).fareCount, 2);
});

test('a token that outlives a reinstall is dropped', async () => {
  phone.ports.databases.clear();
  await phone.restartApp();
  assert.equal(phone.ports.secrets.values.size, 0);
});

test('with one of 2,200 shifts unreadable, the rest open and that one comes back', async () => {
  const random = createSeededRandom(7);
  const shifts = Array.from({ length: 2200 }, (_, index) =>
    generateNightShift(
      random,
      formatIsoDate(Date.now() - (index + 20) * DAY_MS),
      buildVehicle(),
      30,
    ),
  );
  const damaged = shifts[1000];
  await (await server.signIn(email)).put(`/shifts/${damaged.id}`, damaged);
  await phone.syncNow();
  const { values } = phone.accountStorage;
  for (const record of shifts)
    values.set(`shift:${record.id}`, JSON.stringify({ kind: 'shift', record, upload: 'uploaded' }));
  values.set(`shift:${damaged.id}`, '{"kind":"shi');

  phone.isOffline = true;
  await phone.restartApp();
  await phone.driver.records.loadHistory();
  assert.deepEqual([phone.state.shifts.length, phone.state.unreadableCount], [2199, 1]);
  assert.ok([...values.values()].includes('{"kind":"shi'));

  phone.isOffline = false;
  await phone.syncNow();
  assert.deepEqual(phone.state.shifts[1000], damaged);
});
