import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@/core/time';

import { sendAlert } from '../support/info';
import { openTestPhone, waitUntil } from '../support/phone';
import { generateEmail, startTestServer } from '../support/server';

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

/** A signed-in phone whose `shownTitles` lists every notification that the app raised. */
async function openSubscribedPhone(...topics) {
  const phone = await openTestPhone(server);
  phone.email = generateEmail();
  phone.shownTitles = [];
  phone.ports.notifications.show = async ({ title }) => void phone.shownTitles.push(title);
  phone.pollAlerts = () => phone.driver.info.alerts.poller.pollAgain();
  await phone.signIn(phone.email);
  for (const topic of topics) await phone.driver.info.alerts.setSubscribed(topic, true);
  server.clock.offsetMs += MINUTE_MS;
  return phone;
}

const emitPush = (phone, { id, topic, path }) =>
  phone.ports.push.emit({ alertId: id, topic, path, title: 'Tunnel closed', body: '' });
const listTokens = () => server.runSql('select topics::text[], locale from push_tokens');
const waitForTokenCount = (count) => waitUntil(async () => (await listTokens()).length === count);

test('a fetched alert is shown once, also after a restart and a late push', async () => {
  const phone = await openSubscribedPhone('traffic');
  const alert = await sendAlert(server);
  await phone.pollAlerts();
  await phone.driver.info.close();
  await phone.restartApp();
  emitPush(phone, alert);
  await phone.pollAlerts();
  assert.deepEqual(phone.shownTitles, ['Tunnel closed']);
});

test('a pushed alert is not shown again when it is fetched', async () => {
  const phone = await openSubscribedPhone('traffic');
  await waitForTokenCount(1);
  emitPush(phone, await sendAlert(server));
  await phone.pollAlerts();
  assert.deepEqual(phone.shownTitles, ['Tunnel closed']);
});

test("another topic's alert is listed but never shown, even after subscribing", async () => {
  const phone = await openSubscribedPhone('airport');
  emitPush(phone, await sendAlert(server));
  await phone.pollAlerts();
  phone.ports.clock.advance(10 * MINUTE_MS);
  await phone.driver.info.alerts.setSubscribed('traffic', true);
  await phone.pollAlerts();
  assert.equal(phone.driver.info.alerts.recent.getState().length, 1);
  assert.deepEqual(phone.shownTitles, []);
});

test('a change of language reaches the token and the next alert', async () => {
  const phone = await openSubscribedPhone('traffic');
  await phone.services.appearance.choose({ locale: 'zh-Hant' });
  await waitUntil(async () => (await listTokens())[0]?.locale === 'zh-Hant');
  await sendAlert(server);
  await phone.pollAlerts();
  assert.deepEqual(phone.shownTitles, ['紅隧封閉']);
});

test('turning the last topic off while offline removes the token after a restart', async () => {
  const phone = await openSubscribedPhone('airport');
  await waitForTokenCount(1);
  assert.deepEqual(await listTokens(), [{ topics: ['airport'], locale: 'en' }]);
  phone.isOffline = true;
  await phone.driver.info.alerts.setSubscribed('airport', false);
  await phone.driver.info.close();
  phone.isOffline = false;
  await phone.restartApp();
  phone.ports.clock.advance(MINUTE_MS);
  await waitForTokenCount(0);
});

test('a push that arrives after sign-out is not shown', async () => {
  const phone = await openSubscribedPhone('traffic');
  await waitForTokenCount(1);
  await phone.session.signOut({ eraseRecords: false });
  emitPush(phone, await sendAlert(server));
  await setImmediate();
  assert.deepEqual(phone.shownTitles, []);
});

test('the token is uploaded again after an expired session is renewed', async () => {
  const phone = await openSubscribedPhone('traffic');
  await waitForTokenCount(1);
  await server.runSql('delete from sessions');
  await phone.pollAlerts();
  await phone.signIn(phone.email);
  await waitUntil(async () => {
    phone.ports.clock.advance(1000);
    return (await listTokens()).length === 1;
  });
  assert.deepEqual(await listTokens(), [{ topics: ['traffic'], locale: 'en' }]);
});
