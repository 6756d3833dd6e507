import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS, toInstant } from '@/core/time';

import { logFares, openTestPhone, waitUntil } from '../support/phone';
import { buildBooking, buildProfile } from '../support/records';
import { startTestServer } from '../support/server';

const MARKER = 'private-marker';
const EXPECTED_LOCATIONS = [
  'account storage',
  'phone storage',
  'session tokens',
  'wallet',
  'reminders',
  'live activity',
];

let server, account, phone;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  account = await server.signIn();
  phone = await openTestPhone(server);
  await phone.signIn(account.email);

  const { driver, logbook } = phone;
  const pickupAt = toInstant(Date.now() + HOUR_MS);
  const booking = buildBooking({ passengerName: MARKER, pickupAt });
  await logbook.profile.create(buildProfile({ displayName: MARKER }));
  await logFares(phone, 2);
  await phone.ports.notifications.requestPermission();
  await logbook.bookings.create(booking.id, booking);
  await driver.bookings.reconciler.reconcile();
  await driver.wallet.codes.save({ scheme: 'payme', payload: MARKER, label: null });
  await driver.info.alerts.setSubscribed('traffic', true);
  await driver.account.feedback.addMessage({ category: 'bug', text: MARKER });
  assert.deepEqual(listLocationsWithData(), EXPECTED_LOCATIONS);
});

function listLocationsWithData() {
  const { databases, secrets, walletSecrets, notifications, liveActivity } = phone.ports;
  const { userId, email } = account;
  const mentionsAccount = ({ values }) =>
    [userId, email, MARKER].some((text) => JSON.stringify([...values]).includes(text));
  const hasDataByLocation = {
    'account storage': databases.get(`account-${userId}`).values.size > 0,
    'phone storage': [...databases.values()].some(mentionsAccount),
    'session tokens': mentionsAccount(secrets),
    wallet: walletSecrets.values.size > 0,
    reminders: notifications.centre.getState().pending.length > 0,
    'live activity': Object.keys(liveActivity.lockScreen.getState().activities).length > 0,
  };
  return Object.keys(hasDataByLocation).filter((location) => hasDataByLocation[location]);
}

const waitUntilErased = () => waitUntil(() => listLocationsWithData().length === 0);

test('the phone that deletes the account keeps nothing of it', async () => {
  assert.equal(await phone.driver.account.requestDeletion(), null);
  await phone.session.eraseAccount();
  assert.deepEqual(listLocationsWithData(), []);
});

test('another phone erases the account when it next connects', async () => {
  await account.delete('/account');
  phone.ports.network.setOnline(false);
  phone.ports.network.setOnline(true);
  await waitUntilErased();
  assert.equal(phone.driver, null);
});

test('a signed-out phone erases the account at its next launch', async () => {
  await phone.session.signOut({ eraseRecords: false });
  await account.delete('/account');
  await phone.restartApp();
  await waitUntilErased();
});

test('offline, the deletion is reported as not done and nothing is erased', async () => {
  phone.isOffline = true;
  assert.equal(await phone.driver.account.requestDeletion(), 'offline');
  assert.deepEqual(listLocationsWithData(), EXPECTED_LOCATIONS);
});

test('a purchase that completes after the erasure writes nothing', async () => {
  const { subscription } = phone.driver.account;
  await phone.session.eraseAccount();
  await subscription.purchasePlan('no_ads');
  assert.deepEqual(listLocationsWithData(), []);
});
