import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { DAY_MS, toInstant } from '@/core/time';

import { sendAlert } from '../../../../test/support/info';
import { insertPushTokens, startTestRelay } from '../../../../test/support/pushRelay';
import { buildProfile } from '../../../../test/support/records';
import { startTestServer } from '../../../../test/support/server';
import { sendPushBatch, takePushBatches } from '../fanOut';

let server, gorush, driver;
before(async () => ([server, gorush] = await Promise.all([startTestServer(), startTestRelay()])));
after(() => Promise.all([server.close(), gorush.close()]));
beforeEach(async () => {
  gorush.notifications = [];
  await server.runSql('delete from alerts; delete from push_tokens');
  driver = await subscribe('first');
});

async function subscribe(token, fields) {
  const subscriber = await server.signIn();
  await subscriber.put('/push-token', { token, topics: ['traffic'], ...fields });
  return subscriber;
}

async function queueAlert() {
  const alert = await sendAlert(server);
  return { alert, batches: await takePushBatches(server.parts.database, Date.now()) };
}

const sendBatches = (batches, now = Date.now()) =>
  Promise.all(
    batches.map((batch) => sendPushBatch(server.parts.database, gorush.relay, batch, now)),
  );

async function pushAlert() {
  const { alert, batches } = await queueAlert();
  await sendBatches(batches);
  return alert;
}

const pollIsPushed = async () => (await driver.get('/alerts')).body.alerts[0].isPushed;

test("only the topic's subscribers are pushed to", async () => {
  await subscribe('airport-only', { topics: ['airport'] });
  await subscribe('last');
  await pushAlert();
  assert.deepEqual(gorush.listTokens(), ['first', 'last']);
});

test('a batch stays within 500 tokens when phones subscribe after it is queued', async () => {
  await insertPushTokens(server, driver.userId, 600, []);
  await subscribe('last');
  const { batches } = await queueAlert();
  await server.runSql("update push_tokens set topics = '{traffic}'");
  await sendBatches(batches);
  assert.deepEqual(gorush.notifications.map(({ tokens }) => tokens.length).sort(), [102, 500]);
});

test('a batch that runs twice pushes once', async () => {
  const { batches } = await queueAlert();
  await sendBatches([...batches, ...batches]);
  assert.deepEqual(gorush.listTokens(), ['first']);
});

test("the language is the token's, else the profile's, else Chinese", async () => {
  await subscribe('by-token', { locale: 'en' });
  await (await subscribe('by-profile')).put('/profile', buildProfile({ locale: 'en' }));
  await pushAlert();
  assert.deepEqual(
    gorush.notifications.map(({ title, tokens }) => [title, tokens.sort()]),
    [
      ['紅隧封閉', ['first']],
      ['Tunnel closed', ['by-profile', 'by-token']],
    ],
  );
});

test("each platform gets the alert's data where expo-notifications reads it", async () => {
  await subscribe('ab'.repeat(32));
  const { id } = await pushAlert();
  const data = { alertId: id, topic: 'traffic', path: `/info/traffic?alert=${id}` };
  assert.partialDeepStrictEqual(gorush.notifications, [
    { platform: 1, topic: 'test.flagfall', collapse_id: id, data: { body: data } },
    { platform: 2, data, android: { notification: { channel_id: 'traffic', tag: id } } },
  ]);
});

test("credentials in the relay's address are sent as basic authentication", async () => {
  await pushAlert();
  assert.equal(gorush.authorization, `Basic ${btoa('user:secret')}`);
});

for (const [name, endPush] of Object.entries({
  'signs out': () => driver.delete('/auth/session'),
  'deletes the token': () => driver.delete('/push-token'),
  unsubscribes: () => driver.put('/push-token', { token: 'first', topics: [] }),
  'hands the phone to an unsubscribed account': () => subscribe('first', { topics: [] }),
  'has been deleted': () => server.runSql('delete from users where id = $1', [driver.userId]),
  'has an expired session': () =>
    server.runSql('update sessions set expires_at = $1', [toInstant(0)]),
})) {
  test(`a queued alert is not pushed once the driver ${name}`, async () => {
    const { batches } = await queueAlert();
    await endPush();
    await sendBatches(batches);
    assert.deepEqual(gorush.listTokens(), []);
  });
}

test("a session's new token replaces its old one", async () => {
  await driver.put('/push-token', { token: 'rotated', topics: ['traffic'] });
  await pushAlert();
  assert.deepEqual(gorush.listTokens(), ['rotated']);
});

test('an alert that expires in the queue is not pushed', async () => {
  await sendBatches((await queueAlert()).batches, Date.now() + DAY_MS);
  assert.deepEqual(gorush.listTokens(), []);
});

test('a poll after the push is told that the alert was pushed', async () => {
  await pushAlert();
  assert.equal(await pollIsPushed(), true);
});

test('an alert that a poll has delivered is not pushed', async () => {
  const { batches } = await queueAlert();
  assert.equal(await pollIsPushed(), false);
  await sendBatches(batches);
  assert.deepEqual(gorush.listTokens(), []);
});

test('a poll delivers an alert that the relay has refused', async () => {
  gorush.failureCount = 1;
  await assert.rejects(pushAlert(), /HTTP 503/);
  assert.equal(await pollIsPushed(), false);
});

test('a malformed token and an unknown topic are named in the refusal', async () => {
  const { body } = await driver.put('/push-token', { token: 'a\0', topics: ['weather'] });
  assert.deepEqual(body.fields, ['token', 'topics.0']);
});
