import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS } from '@/core/time';

import { generateStands } from '../../../../dev/services/feeds/facilities';
import { sendAlert } from '../../../../test/support/info';
import { insertPushTokens, startTestRelay } from '../../../../test/support/pushRelay';
import { startTestServer } from '../../../../test/support/server';
import { tdStands } from '../../feeds/formats/tdStands';
import { startListener } from '../../http/listen';
import { deleteExpiredData } from '../cleanUp';
import { startWorker } from '../startWorker';

const TEST_OPTIONS = { timeout: 120_000 };

let server, gorush, publisher, workers;
let fetchCount = 0;
before(async () => {
  [server, gorush] = await Promise.all([startTestServer(), startTestRelay()]);
  const serveStands = () => {
    fetchCount += 1;
    return new Response(generateStands());
  };
  publisher = await startListener({ fetch: serveStands }, '127.0.0.1', 0);
  const parts = {
    ...server.parts,
    databaseUrl: server.databaseUrl,
    feeds: [{ format: tdStands, urls: [publisher.url] }],
    relay: gorush.relay,
  };
  workers = await Promise.all([startWorker(parts), startWorker(parts)]);
});
after(async () => {
  await Promise.all(workers.map((worker) => worker.close()));
  await Promise.all([server.close(), gorush.close(), publisher.close()]);
});

const countRows = async (from) =>
  Number((await server.runSql(`select count(*) from ${from}`))[0].count);

async function waitUntilIdle() {
  while ((await countRows('alerts where not is_dispatched')) > 0) await sleep(100);
  while ((await countRows("pgboss.job where state < 'completed'")) > 0) await sleep(100);
}

test('two workers fetch a feed once between them', TEST_OPTIONS, async () => {
  await waitUntilIdle();
  assert.deepEqual([fetchCount, await countRows('info_imports')], [1, 1]);
});

test(
  'two workers push to each of 1,200 phones once, in batches, despite a relay failure',
  TEST_OPTIONS,
  async () => {
    const { userId } = await server.signIn();
    await insertPushTokens(server, userId, 1200, ['traffic']);
    gorush.failureCount = 1;
    await sendAlert(server);
    await waitUntilIdle();
    assert.deepEqual(
      gorush.notifications.map(({ tokens }) => tokens.length).sort(),
      [200, 500, 500],
    );
    assert.equal(new Set(gorush.listTokens()).size, 1200);
  },
);

test('the clean-up deletes rows only once they have expired', TEST_OPTIONS, async () => {
  await server.signIn();
  await server.sendRequest('POST', '/auth/otp/request', { body: { email: 'waiting@example.com' } });
  await sendAlert(server, { topic: 'airport' });
  await server.runSql(`insert into banners (id, text_zh, text_en, published_at, expires_at)
    values (gen_random_uuid(), '洗車', 'Car wash', now(), now() + interval '1 day')`);
  const tables = ['sign_in_codes', 'sessions', 'rate_counters', 'alerts', 'banners'];

  await deleteExpiredData(server.parts.database, Date.now());
  assert.ok((await Promise.all(tables.map(countRows))).every((count) => count > 0));
  await deleteExpiredData(server.parts.database, Date.now() + 181 * DAY_MS);
  assert.deepEqual(await Promise.all(tables.map(countRows)), [0, 0, 0, 0, 0]);
});
