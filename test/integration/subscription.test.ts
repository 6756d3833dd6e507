import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { getEntitlement } from '@/core/account/entitlement';
import { NO_SUBSCRIPTION } from '@/core/contract/account';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { grantSubscription } from '@server/account/subscriptions';

import { openTestPhone, waitUntil } from '../support/phone';
import { generateEmail, startTestServer } from '../support/server';

let server, phone;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  phone = await openTestPhone(server);
  await phone.signIn(generateEmail());
  await getSubscription().checkNow();
});

const getSubscription = () => phone.driver.account.subscription;
const grantToDriver = () =>
  grantSubscription(server.parts.database, phone.session.getState().account.userId, null);

function readEntitlement() {
  const { storeSource, grantSource } = getSubscription();
  return getEntitlement([storeSource.getState(), grantSource.getState()], phone.ports.clock.now());
}

async function restartAfter(durationMs) {
  phone.ports.clock.setTime(phone.ports.clock.now() + durationMs);
  await phone.restartApp();
  await getSubscription().checkNow();
}

test('a resume finds a new grant', async () => {
  await grantToDriver();
  phone.ports.lifecycle.setActive(false);
  assert.equal(readEntitlement(), 'inactive');
  phone.ports.lifecycle.setActive(true);
  await waitUntil(() => readEntitlement() === 'active');
});

test('an app that stays open finds within an hour that the store ended the subscription', async () => {
  await getSubscription().purchasePlan('no_ads');
  phone.ports.billing.status = NO_SUBSCRIPTION;
  assert.equal(readEntitlement(), 'active');
  phone.ports.clock.advance(HOUR_MS);
  await waitUntil(() => readEntitlement() === 'inactive');
});

test('failed checks do not extend the 7 days', async () => {
  await grantToDriver();
  await getSubscription().checkNow();
  phone.isOffline = true;
  await restartAfter(7 * DAY_MS);
  assert.equal(readEntitlement(), 'active');
  await restartAfter(1);
  assert.equal(readEntitlement(), 'inactive');
});

test('a good check starts the 7 days again', async () => {
  await grantToDriver();
  await getSubscription().checkNow();
  await restartAfter(6 * DAY_MS);
  phone.isOffline = true;
  await restartAfter(6 * DAY_MS);
  assert.equal(readEntitlement(), 'active');
});

test('a check that started before a purchase does not undo it', async () => {
  let resolveStatus;
  phone.ports.billing.getStatus = () => new Promise((resolve) => (resolveStatus = resolve));
  const check = getSubscription().checkNow();
  await waitUntil(() => resolveStatus);
  await getSubscription().purchasePlan('no_ads');
  resolveStatus(NO_SUBSCRIPTION);
  await check;
  assert.equal(readEntitlement(), 'active');
});

test('a purchase removes ads even when the disk is full', async () => {
  for (const storage of phone.ports.databases.values()) storage.failWrites = true;
  assert.equal(await getSubscription().purchasePlan('no_ads'), null);
  assert.equal(readEntitlement(), 'active');
});

test("one driver's grant does not pass to the next driver on the phone", async () => {
  await grantToDriver();
  await getSubscription().checkNow();
  await phone.signIn(generateEmail());
  assert.notEqual(readEntitlement(), 'active');
});
