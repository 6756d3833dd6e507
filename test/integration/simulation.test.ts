import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { RECORD_RULES } from '@/core/sync/recordKinds';

import { runHistory } from '../simulation/history';
import { startTestServer } from '../support/server';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 25);

let server;
before(async () => {
  server = await startTestServer();
  server.parts.logger.level = 'error';
});
after(() => server.close());

async function runHistories() {
  let fareCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORY_COUNT; seed += 1) {
    fareCount += await runHistory(server, seed).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
  return fareCount;
}

test('three phones under faults agree, and keep each saved fare exactly once', async (context) => {
  const fareCount = await runHistories();
  context.diagnostic(`${HISTORY_COUNT} histories, ${fareCount} fares checked`);
  assert.ok(fareCount > HISTORY_COUNT);
});

test('the simulation finds a lost fare when whole shifts are merged by their stamp', async (context) => {
  context.mock.method(RECORD_RULES.shift, 'merge', (ours, theirs) =>
    ours.updatedAt > theirs.updatedAt ? ours : theirs,
  );
  await assert.rejects(runHistories(), /is stored 0 times/);
});
