import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { HOUR_MS, toInstant } from '@/core/time';

import { logFares, openSignedInPhone, syncInTurn, waitUntil } from '../support/phone';
import { buildBooking, buildVehicle } from '../support/records';
import { startTestServer } from '../support/server';

const hangForever = () => new Promise(() => {});
const rejectCall = () => Promise.reject(new Error('I/O error'));
const ONCE = { times: 1 };

let server, account, phone;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  account = await server.signIn();
  phone = await openSignedInPhone(server, account.email);
  await logFares(phone, 2);
  await phone.syncNow();
});

const countReminders = () => phone.ports.notifications.centre.getState().pending.length;

async function scheduleReminder() {
  const booking = buildBooking({ pickupAt: toInstant(Date.now() + HOUR_MS) });
  await phone.ports.notifications.requestPermission();
  await phone.logbook.bookings.create(booking.id, booking);
  await phone.driver.bookings.reconciler.reconcile();
  assert.equal(countReminders(), 1);
}

/** Stops `action` for good after its first write to the phone's database, and launches again. */
async function killAfterFirstWrite(context, action) {
  const storage = phone.ports.openStorage('phone');
  const { setMany } = storage;
  context.mock.method(storage, 'setMany', (entries) => setMany(entries).then(hangForever), ONCE);
  void action();
  await flushMicrotasks();
  await phone.restartApp();
}

test("a kill during sign-out leaves no reminder with a passenger's name", async (context) => {
  await scheduleReminder();
  await killAfterFirstWrite(context, () => phone.session.signOut({ eraseRecords: false }));
  assert.deepEqual([phone.driver, countReminders()], [null, 0]);
});

test('an erasure that a kill interrupts is finished at the next launch', async (context) => {
  const { values } = phone.accountStorage;
  await killAfterFirstWrite(context, () => phone.session.signOut({ eraseRecords: true }));
  assert.equal(values.size, 0);
});

test('an erasure that failed does not erase the fares of a later sign-in', async (context) => {
  context.mock.method(phone.accountStorage, 'clear', rejectCall, ONCE);
  await assert.rejects(phone.session.signOut({ eraseRecords: true }));
  await phone.signIn(account.email);
  phone.isOffline = true;
  await logFares(phone, 1);
  await phone.restartApp();
  assert.equal(phone.state.openShift.incomeLines.length, 3);
});

test("a lost request does not hand a deleted account's records to a new account", async () => {
  await phone.session.signOut({ eraseRecords: false });
  await account.delete('/account');
  phone.interceptRequest = ({ url }) => (url === '/auth/session' ? { status: 502 } : undefined);
  const { grant } = await server.signIn(account.email);
  assert.equal(await phone.session.signIn(grant), 'offline');

  phone.interceptRequest = undefined;
  await phone.signIn(account.email);
  assert.deepEqual(phone.state.shifts, []);
});

test('a store adopted under a new user id starts from cursor 0, even in the same epoch', async () => {
  await server.runSql('delete from sessions; delete from users');
  const recreated = await server.signIn(account.email);
  for (const vehicle of [buildVehicle(), buildVehicle(), buildVehicle()])
    await recreated.put(`/vehicles/${vehicle.id}`, vehicle);

  await phone.signIn(account.email);
  await syncInTurn(phone, phone);
  const { shifts } = (await recreated.get('/changes')).body;
  assert.deepEqual([phone.state.vehicles.length, shifts.length], [3, 1]);
});

test('an unreadable keychain asks for a sign-in and leaves the records open', async (context) => {
  context.mock.method(phone.ports.secrets, 'get', rejectCall);
  await phone.restartApp();
  await waitUntil(() => phone.session.getState().account.status === 'expired');
  assert.equal(phone.state.shifts.length, 1);
});

test('after an unreadable account list, a sign-in finds the pending fares again', async () => {
  await logFares(phone, 1);
  phone.ports.openStorage('phone').values.set('accounts', '[{"sto');
  await phone.restartApp();
  await phone.signIn(account.email);
  assert.equal((await account.get('/changes')).body.shifts[0].incomeLines.length, 3);
});

test('a sign-out made offline revokes the token when the network returns', async () => {
  phone.isOffline = true;
  phone.ports.network.setOnline(false);
  await phone.session.signOut({ eraseRecords: false });
  phone.isOffline = false;
  phone.ports.network.setOnline(true);
  const query = 'select from sessions where user_id = $1 and revoked_at is not null';
  await waitUntil(async () => (await server.runSql(query, [account.userId])).length === 1);
});

function failLaunchAt(context, failingKey) {
  const storage = phone.accountStorage;
  const { getItem } = storage;
  context.mock.method(storage, 'getItem', (key) =>
    key === failingKey ? rejectCall() : getItem(key),
  );
  return assert.rejects(phone.restartApp());
}

for (const failingKey of ['monthlyGoal', 'areRemindersOn']) {
  test(`a launch that cannot read ${failingKey} leaves no service subscribed`, async (context) => {
    const subscriptions = new Set();
    context.mock.method(phone.ports.lifecycle, 'subscribe', (listener) => {
      subscriptions.add(listener);
      return () => subscriptions.delete(listener);
    });
    await failLaunchAt(context, failingKey);
    await flushMicrotasks();
    assert.equal(subscriptions.size, 0);
  });
}

test('a failed launch keeps the reminders', async (context) => {
  await scheduleReminder();
  await failLaunchAt(context, 'monthlyGoal');
  await flushMicrotasks();
  assert.equal(countReminders(), 1);
});
