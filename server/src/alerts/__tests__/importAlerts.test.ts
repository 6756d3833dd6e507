import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS, MINUTE_MS, toInstant } from '@/core/time';

import { publishItems } from '../../../../test/support/info';
import { startTestServer } from '../../../../test/support/server';
import { rollBackImport } from '../../info/imports';

const NOON = Date.parse('2027-03-01T12:00:00+08:00');

let server, driver, now;
before(async () => {
  now = NOON;
  server = await startTestServer({ now: () => now });
  driver = await server.signIn();
});
after(() => server.close());
beforeEach(async () => {
  now = NOON;
  await server.runSql('delete from info_imports; delete from alerts');
});

const buildClosure = (en, fields) => ({
  id: en,
  title: { zh: '紅隧', en },
  closure: 'full',
  isMajorRoad: true,
  ...fields,
});
const listAlerts = async () => (await driver.get('/alerts')).body.alerts;
const listTitles = async () => (await listAlerts()).map((alert) => alert.title.en).sort();

/** Imports each list in turn, and returns how many alerts each raised. */
async function importInTurn(kind, ...lists) {
  const counts = [];
  for (const list of lists) counts.push((await publishItems(server, kind, list)).alertCount);
  return counts;
}

const buildFlights = (count, intervalMs, fields) =>
  Array.from({ length: count }, (_, index) => ({
    title: {},
    flightNos: [`CX${index}`],
    scheduledAt: toInstant(NOON + HOUR_MS + index * intervalMs),
    ...fields,
  }));

test('a first import raises no alert, nor does its repeat', async () => {
  assert.deepEqual(await importInTurn('traffic', [buildClosure('A')], [buildClosure('A')]), [0, 0]);
});

test('a new closure raises a bilingual alert that opens its item', async () => {
  await importInTurn('traffic', [], [buildClosure('A')]);
  assert.partialDeepStrictEqual(await listAlerts(), [
    {
      topic: 'traffic',
      title: { zh: '全線封閉：紅隧', en: 'Closed: A' },
      path: '/info/traffic',
      itemId: 'test-traffic:A',
    },
  ]);
});

test('minor roads, notices and open roads raise nothing', async () => {
  const items = [
    buildClosure('A', { isMajorRoad: false }),
    buildClosure('B', { status: 'notice' }),
    buildClosure('C', { closure: null }),
  ];
  assert.deepEqual(await importInTurn('traffic', [], items), [0, 0]);
});

test('a closure that outlasts its alert is not raised again, even under a new id', async () => {
  await importInTurn('traffic', [], [buildClosure('A')]);
  now += 3 * HOUR_MS;
  await importInTurn('traffic', [buildClosure('A', { id: 'new' })]);
  assert.deepEqual(await listAlerts(), []);
});

test('a closure that drops out of one import is not raised again', async () => {
  assert.deepEqual(
    await importInTurn('traffic', [], [buildClosure('A')], [], [buildClosure('A')]),
    [0, 1, 0, 0],
  );
});

test('a lane closure that becomes a full one is raised', async () => {
  await importInTurn('traffic', [buildClosure('A', { closure: 'partial' })], [buildClosure('A')]);
  assert.deepEqual(await listTitles(), ['Closed: A']);
});

test('a full closure that becomes a lane closure ends its alert and raises none', async () => {
  await importInTurn(
    'traffic',
    [],
    [buildClosure('A')],
    [buildClosure('A', { closure: 'partial' })],
  );
  assert.deepEqual(await listTitles(), []);
});

test('one import raises at most three alerts, full closures first', async () => {
  const partial = ['A', 'B', 'C', 'D'].map((name) => buildClosure(name, { closure: 'partial' }));
  await importInTurn('traffic', [], [...partial, buildClosure('E')]);
  assert.deepEqual(await listTitles(), ['Closed: E', 'Lane closure: A', 'Lane closure: B']);
});

test('an alert ends when its road reopens', async () => {
  await importInTurn('traffic', [], [buildClosure('A'), buildClosure('B')], [buildClosure('B')]);
  assert.deepEqual(await listTitles(), ['Closed: B']);
});

test("a rollback ends that import's alerts", async () => {
  await importInTurn('traffic', [], [buildClosure('A')], [buildClosure('A'), buildClosure('B')]);
  await rollBackImport(server.parts.database, 'test-traffic', now);
  assert.deepEqual(await listTitles(), ['Closed: A']);
});

test('a coming surge of arrivals is raised once, with its hour', async () => {
  const surge = buildFlights(30, 2 * MINUTE_MS);
  await importInTurn('flight', [], surge, surge.slice(1));
  assert.deepEqual(await listTitles(), ['Airport arrivals peak 13:00–14:00']);
});

test('a surge is raised when it comes near, although the feed has not changed', async () => {
  const surge = buildFlights(30, 2 * MINUTE_MS);
  now = NOON - 3 * HOUR_MS;
  await importInTurn('flight', surge);
  now = NOON;
  assert.deepEqual(await importInTurn('flight', surge), [1]);
});

test('steady heavy arrivals are no surge', async () => {
  assert.deepEqual(await importInTurn('flight', [], buildFlights(600, 2 * MINUTE_MS)), [0, 0]);
});

test('cancelled flights are no surge', async () => {
  assert.deepEqual(
    await importInTurn('flight', [], buildFlights(30, MINUTE_MS, { status: 'cancelled' })),
    [0, 0],
  );
});
