import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';

import { startTestServer } from '../../../../test/support/server';

let server, client;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => (client = await server.signIn()));

const buildFeedback = (fields) => ({
  id: randomUUID(),
  category: 'idea',
  text: 'Hello',
  ...fields,
});
const countMessages = async () =>
  (await server.runSql('select 1 from feedback where user_id = $1', [client.userId])).length;

test('forty uploads of one message are all acknowledged, and store it once', async () => {
  const message = buildFeedback();
  const replies = await Promise.all(
    Array.from({ length: 40 }, () => client.post('/feedback', message)),
  );
  assert.ok(replies.every(({ status }) => status === 200));
  assert.equal(await countMessages(), 1);
});

test('a category and a text are enough', async () => {
  await client.post('/feedback', { category: 'data', text: '𠝹'.repeat(2000) });
  assert.equal(await countMessages(), 1);
});

for (const [field, value] of [
  ['text', 'x'.repeat(2001)],
  ['category', 'praise'],
]) {
  test(`an invalid ${field} is refused and named`, async () => {
    const { status, body } = await client.post('/feedback', buildFeedback({ [field]: value }));
    assert.deepEqual([status, body.fields], [422, [field]]);
  });
}

test('the 31st message in a day is refused and not stored', async () => {
  for (let count = 0; count < 30; count += 1) await client.post('/feedback', buildFeedback());
  assert.equal((await client.post('/feedback', buildFeedback())).status, 429);
  assert.equal(await countMessages(), 30);
});
