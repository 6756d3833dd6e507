import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { openTestPhone } from '../support/phone';
import { generateEmail, startTestServer } from '../support/server';

let server, phone, email;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  await server.runSql('truncate feedback');
  email = generateEmail();
  phone = await openTestPhone(server);
  await phone.signIn(email);
});

const getQueue = () => phone.driver.account.feedback;
const listSenders = async () =>
  (await server.runSql('select email from feedback join users on users.id = user_id')).map(
    (row) => row.email,
  );

async function queueOffline() {
  phone.isOffline = true;
  await getQueue().addMessage({ category: 'bug', text: 'It froze' });
  await getQueue().uploadNow();
  phone.isOffline = false;
}

test('a message queued offline is uploaded after a restart', async () => {
  await queueOffline();
  await phone.restartApp();
  await getQueue().uploadNow();
  assert.deepEqual([await listSenders(), getQueue().getState()], [[email], []]);
});

test('a message whose acknowledgement was lost arrives once', async (context) => {
  const { request } = phone.ports.http;
  const lossyRequest = context.mock.method(phone.ports.http, 'request', async (config) => {
    await request(config);
    throw new Error('Reply lost');
  });
  await getQueue().addMessage({ category: 'bug', text: 'It froze' });
  await getQueue().uploadNow();
  assert.equal(getQueue().getState().length, 1);

  lossyRequest.mock.restore();
  await getQueue().uploadNow();
  assert.deepEqual([await listSenders(), getQueue().getState()], [[email], []]);
});

test("a queued message is never uploaded under another driver's name", async () => {
  await queueOffline();
  await phone.signIn(generateEmail());
  await getQueue().uploadNow();
  await phone.signIn(email);
  await getQueue().uploadNow();
  assert.deepEqual(await listSenders(), [email]);
});

test('a message that the server cannot store does not block the next', async (context) => {
  await server.runSql("alter table feedback add constraint no_bugs check (category <> 'bug')");
  context.after(() => server.runSql('alter table feedback drop constraint no_bugs'));
  await queueOffline();
  await getQueue().addMessage({ category: 'idea', text: 'Larger keys' });
  await getQueue().uploadNow();
  assert.deepEqual(
    getQueue()
      .getState()
      .map(({ text }) => text),
    ['It froze'],
  );
});
