import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { excludeDeleted } from '@/core/shifts/totals';
import { mergeShifts } from '@/core/sync/merge';
import { RECORD_RULES } from '@/core/sync/recordKinds';

import { runHistory } from '../simulation/history';
import { startTestServer } from '../support/server';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 25);
/** A broken merge must be found within this many histories. */
const MUTATION_HISTORY_COUNT = 50;

/** A run in which one of these never happened proves less than it claims. */
const REQUIRED_EVENTS = [
  ...['editFare', 'deleteFare', 'deleteShift', 'startTwice', 'moveBookingIncome'],
  ...['loseRequest', 'loseReply', 'repeatRequest', 'answerWithPortal', 'answerWith500'],
  ...['status 401', 'setWrongClock', 'failWrite', 'kill', 'killBeforeWrite', 'killAfterWrite'],
  ...['signOut', 'signInOtherAccount', 'restoreBackup', 'damageRecord', 'damageMetadata'],
  ...['fare', 'deletion', 'stop', 'booking', 'bookingIncome'].map((kind) => `checked ${kind}`),
];

let server;
before(async () => {
  server = await startTestServer();
  server.parts.logger.level = 'error';
});
after(() => server.close());

async function runHistories(firstSeed, historyCount) {
  const eventCounts = {};
  const countEvent = (name) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  for (let seed = firstSeed; seed < firstSeed + historyCount; seed += 1) {
    await runHistory(server, seed, countEvent).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
  return eventCounts;
}

test('three phones under faults agree, and keep each saved change exactly once', async (context) => {
  const eventCounts = await runHistories(FIRST_SEED, HISTORY_COUNT);
  context.diagnostic(`${HISTORY_COUNT} histories: ${JSON.stringify(eventCounts)}`);
  // A single history is a replay of one seed.
  if (HISTORY_COUNT > 1)
    assert.deepEqual(
      REQUIRED_EVENTS.filter((name) => !eventCounts[name]),
      [],
    );
});

const BROKEN_MERGES = {
  'a lost fare when whole shifts are merged by their stamp': {
    merge: (ours, theirs) => (ours.updatedAt > theirs.updatedAt ? ours : theirs),
    expectedError: /fare \S+ is absent/,
  },
  "a revived fare when a download drops the phone's tombstones": {
    merge: (ours, theirs, sent) =>
      mergeShifts({ ...ours, incomeLines: excludeDeleted(ours.incomeLines) }, theirs, sent),
    expectedError: /fare \S+ is \w+, not deleted/,
  },
  "a lost Stop when the server's end always wins": {
    merge: (ours, { endAt, endUpdatedAt, ...theirs }, sent) =>
      mergeShifts({ ...ours, endAt, endUpdatedAt }, { ...theirs, endAt, endUpdatedAt }, sent),
    expectedError: /stop \S+ is /,
  },
};

for (const [name, { merge, expectedError }] of Object.entries(BROKEN_MERGES)) {
  test(`the simulation finds ${name}`, async (context) => {
    context.mock.method(RECORD_RULES.shift, 'merge', merge);
    await assert.rejects(runHistories(1, MUTATION_HISTORY_COUNT), expectedError);
  });
}
