import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { sumShifts } from '@/core/shifts/totals';
import { MAX_REQUESTS_PER_MINUTE, REQUEST_BATCH_SIZE } from '@server/limits/sessionRequests';

import { startMailbox } from '../../dev/services/mailbox';
import { buildProductionServer } from '../../dev/services/productionServer';
import { createApiClient, generateEmail } from '../support/apiClient';
import { logFares, openSignedInPhone, waitUntil } from '../support/phone';
import { buildIncome, buildShift } from '../support/records';
import { startCluster } from './cluster';

const WRITER_COUNT = 8;
const MAX_WRITES_PER_WRITER = 20_000;

let cluster, mailbox, production, api, client, secondClient;
before(async () => {
  cluster = await startCluster();
  mailbox = await startMailbox();
  production = buildProductionServer({
    DATABASE_URL: cluster.databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
  });
  const apis = await Promise.all([
    production.startListener('api'),
    production.startListener('api'),
  ]);
  [api] = apis;
  [client, secondClient] = apis.map(({ url }) => createApiClient(url, mailbox));
});
after(async () => {
  await production?.remove();
  await mailbox?.close();
  await cluster?.remove();
});

const readFareIds = async (account) =>
  (await account.get('/changes')).body.shifts.flatMap((shift) =>
    shift.incomeLines.map((line) => line.id),
  );

/** Runs `causeOutage` while fares are uploaded, and returns the acknowledged ones that are gone. */
async function findFaresLostIn(causeOutage) {
  const accounts = await Promise.all(Array.from({ length: WRITER_COUNT }, () => client.signIn()));
  const acknowledgedIds = [];
  let failureCount = 0;
  let isWriting = true;
  const writers = accounts.map(async (account) => {
    let shift;
    for (let count = 0; isWriting && count < MAX_WRITES_PER_WRITER; count += 1) {
      if (count % 100 === 0) shift = buildShift();
      const line = buildIncome();
      const reply = await account
        .put(`/shifts/${shift.id}`, { ...shift, incomeLines: [line] })
        .catch(() => null);
      if (reply?.status === 200) acknowledgedIds.push(line.id);
      else {
        failureCount += 1;
        await sleep(20);
      }
    }
  });
  const waitForMoreWrites = () => {
    const targetCount = acknowledgedIds.length + 200;
    return waitUntil(() => acknowledgedIds.length >= targetCount, 60_000);
  };

  try {
    await waitForMoreWrites();
    await causeOutage();
    await waitForMoreWrites();
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
  assert.ok(failureCount > 0, 'The outage interrupted no upload');
  const storedIds = new Set((await Promise.all(accounts.map(readFareIds))).flat());
  return acknowledgedIds.filter((id) => !storedIds.has(id));
}

test('killing the API under load loses no acknowledged fare', async () => {
  const lostIds = await findFaresLostIn(async () => {
    await api.stop('SIGKILL');
    api = await production.startListener('api', { PORT: new URL(api.url).port });
  });
  assert.deepEqual(lostIds, []);
});

test('a PostgreSQL crash under load loses no acknowledged fare, and the API resumes by itself', async () => {
  const lostIds = await findFaresLostIn(async () => {
    await cluster.crash();
    await cluster.start();
  });
  assert.deepEqual(lostIds, []);
});

test('the worker outlives a PostgreSQL crash and then shuts down cleanly', async () => {
  const worker = production.startProcess('worker');
  await waitUntil(() => worker.readLog().includes('started'), 60_000);
  await cluster.crash();
  await sleep(3000);
  await cluster.start();
  assert.equal(await worker.stop(), 0, worker.readLog());
});

const dumpDatabase = () => cluster.runTool('pg_dump', '-Fc', '-f', 'backup.dump', 'flagfall');

async function restoreDatabase() {
  await cluster.runTool('dropdb', '--force', 'flagfall');
  await cluster.runTool('createdb', 'flagfall');
  await cluster.runTool('pg_restore', '-d', 'flagfall', 'backup.dump');
  production.runAdmin(['database', 'renew-epoch']);
}

async function workShift(phone, fareCount) {
  await phone.logbook.shifts.stop(await logFares(phone, fareCount));
  await phone.syncNow();
}

const countServerFares = async (email) =>
  sumShifts((await openSignedInPhone(client, email)).state.shifts, 0).fareCount;

test('after a restore a phone brings its records back, although another has written past its cursor', async () => {
  const email = generateEmail();
  const [first, second] = [
    await openSignedInPhone(client, email),
    await openSignedInPhone(client, email),
  ];
  await workShift(first, 3);
  await dumpDatabase();
  await workShift(first, 5);
  await restoreDatabase();

  for (let count = 0; count < 10; count += 1) await workShift(second, 1);
  await first.syncNow();
  await first.syncNow();
  assert.equal(await countServerFares(email), 18);
});

test('an account made after the backup gets its records back under a new id', async () => {
  await dumpDatabase();
  const email = generateEmail();
  const phone = await openSignedInPhone(client, email);
  await workShift(phone, 4);
  await restoreDatabase();

  await phone.syncNow();
  await phone.signIn(email);
  await phone.syncNow();
  assert.equal(await countServerFares(email), 4);
});

test('two API processes merge concurrent uploads of one shift', async () => {
  const account = await client.signIn();
  const shift = buildShift();
  await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      [client, secondClient][index % 2].sendRequest('PUT', `/shifts/${shift.id}`, {
        token: account.token,
        body: { ...shift, incomeLines: [buildIncome()] },
      }),
    ),
  );
  assert.equal((await readFareIds(account)).length, 60);
});

test('two API processes share the limit on sign-in codes', async () => {
  const email = generateEmail();
  await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      [client, secondClient][index % 2].sendRequest('POST', '/auth/otp/request', {
        body: { email },
      }),
    ),
  );
  assert.equal(mailbox.list(email).length, 6);
});

test("two API processes share the limit on a session's requests", async () => {
  const { token } = await client.signIn();
  const statuses = [];
  // Each process alone stays under the limit.
  const requestsPerProcess = MAX_REQUESTS_PER_MINUTE / 2 + 2 * REQUEST_BATCH_SIZE;
  for (let sentCount = 0; sentCount < 2 * requestsPerProcess; sentCount += 20) {
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        [client, secondClient][index % 2].sendRequest('GET', '/changes', { token }),
      ),
    );
    statuses.push(...replies.map((reply) => reply.status));
  }
  assert.ok(statuses.indexOf(429) >= MAX_REQUESTS_PER_MINUTE);
});

test('the API shuts down cleanly on SIGTERM', async () => {
  assert.equal(await (await production.startListener('api')).stop('SIGTERM'), 0);
});

test('the API names a missing setting and exits', async () => {
  await assert.rejects(
    production.startListener('api', { SMTP_URL: '' }),
    /Setting SMTP_URL is missing/,
  );
});
