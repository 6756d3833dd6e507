import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { INFO_KINDS, infoReplySchema } from '@/core/contract/info';
import { DAY_MS, formatIsoDate, MINUTE_MS, toInstant } from '@/core/time';

import { fillInfo, publishItems } from '../../../../test/support/info';
import { startTestServer } from '../../../../test/support/server';
import { buildApi } from '../../api';
import { clearSource, rollBackImport } from '../imports';
import { refreshLists } from '../lists';

let server, driver, database;
before(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  database = server.parts.database;
});
after(() => server.close());
beforeEach(async () => {
  server.clock.offsetMs = 0;
  await server.runSql('delete from info_imports; delete from info_lists');
});

const getInfo = async (kind, since = '') =>
  (await driver.get(`/info?kind=${kind}&since=${since}`)).body;
const listTitles = async (kind = 'fleet') =>
  (await getInfo(kind)).items.map((item) => item.title.en);
const publishFleets = (names, options) =>
  publishItems(
    server,
    'fleet',
    names.map((en) => ({ title: { en } })),
    options,
  );
const rollBackFleets = () => rollBackImport(database, 'test-fleet', server.parts.now());
const fetchInfo = (query, headers) =>
  fetch(`${server.apiUrl}/info?${query}`, {
    headers: { authorization: `Bearer ${driver.token}`, ...headers },
  });

test('the stand-in feeds and reference files fill every kind with credited items', async () => {
  await fillInfo(server);
  for (const kind of INFO_KINDS) {
    const { items, credits, isQuiet } = infoReplySchema.parse(await getInfo(kind));
    assert.ok(items.length > 0 && credits.length > 0 && !isQuiet, kind);
  }
});

test('a kind that was never imported is an empty list', async () => {
  assert.deepEqual(await getInfo('lpg'), {
    kind: 'lpg',
    updatedAt: null,
    fetchedAt: null,
    isQuiet: false,
    items: [],
    credits: [],
  });
});

test('an unknown kind and a malformed since are named in the refusal', async () => {
  assert.deepEqual(await getInfo('weather', 'today'), {
    error: 'invalid_request',
    fields: ['kind', 'since'],
  });
});

test('an unchanged list costs under 1 KB with its headers', async () => {
  await publishFleets(Array(500).fill('A'));
  const response = await fetchInfo(`kind=fleet&since=${(await getInfo('fleet')).updatedAt}`);
  assert.ok(JSON.stringify([...response.headers]).length + (await response.text()).length < 1000);
});

test('a changed list is compressed', async () => {
  await publishFleets(Array(500).fill('A'));
  const response = await fetchInfo('kind=fleet');
  assert.equal(response.headers.get('content-encoding'), 'gzip');
  assert.equal((await response.json()).items.length, 500);
});

test('a client that does not accept gzip gets plain JSON', async () => {
  const response = await fetchInfo('kind=fleet', { 'accept-encoding': 'identity' });
  assert.equal(response.headers.get('content-encoding'), null);
});

test('reading the same content again moves only the read time', async () => {
  await publishFleets(['A']);
  const { updatedAt } = await getInfo('fleet');
  const time = Date.now() + MINUTE_MS;
  await publishFleets(['A'], { time });
  assert.deepEqual(await getInfo('fleet', updatedAt), {
    kind: 'fleet',
    updatedAt,
    fetchedAt: toInstant(time),
    isQuiet: false,
  });
});

test('two imports in one millisecond are different versions of the list', async () => {
  const time = Date.now();
  await publishFleets(['A'], { time });
  const { updatedAt } = await getInfo('fleet');
  await publishFleets(['B'], { time });
  assert.equal((await getInfo('fleet', updatedAt)).items[0].title.en, 'B');
});

test('a second API process serves a new import at once', async () => {
  const secondApi = buildApi(server.parts);
  const headers = { authorization: `Bearer ${driver.token}` };
  const getFromSecond = async () =>
    (await secondApi.request('/info?kind=fleet', { headers })).json();
  await publishFleets(['A']);
  await getFromSecond();
  await publishFleets(['B']);
  assert.deepEqual(await getFromSecond(), await getInfo('fleet'));
});

test('a kind is quiet when its feed is, although other items of it are newer', async () => {
  const time = Date.now() - 20 * MINUTE_MS;
  await publishFleets(['A'], { time, quietAfterMs: 15 * MINUTE_MS });
  await publishFleets(['B'], { source: 'other' });
  assert.partialDeepStrictEqual(await getInfo('fleet'), {
    isQuiet: true,
    fetchedAt: toInstant(time),
  });
});

test("one source's import leaves another's items alone", async () => {
  await Promise.all([publishFleets(['A']), publishFleets(['B'], { source: 'other' })]);
  await publishFleets(['C']);
  assert.deepEqual((await listTitles()).sort(), ['B', 'C']);
});

test('a source cannot change its kind', async () => {
  await publishFleets(['A']);
  await assert.rejects(
    publishItems(server, 'toilet', [], { source: 'test-fleet' }),
    /holds fleet items/,
  );
});

test('each rollback restores the version before', async () => {
  for (const name of ['A', 'B', 'B', 'C']) await publishFleets([name]);
  for (const expected of [['B'], ['A'], []]) {
    await rollBackFleets();
    assert.deepEqual(await listTitles(), expected);
  }
});

test('a rollback past the kept versions is refused, and the list stays', async () => {
  for (let version = 1; version <= 11; version += 1) await publishFleets([`v${version}`]);
  for (let count = 0; count < 9; count += 1) await rollBackFleets();
  await assert.rejects(rollBackFleets(), /before 2 is kept/);
  assert.deepEqual(await listTitles(), ['v2']);
});

test('clearing a source withdraws its items', async () => {
  await publishFleets(['A']);
  await clearSource(database, 'test-fleet', Date.now());
  assert.deepEqual(await listTitles(), []);
});

test('cleared and ended traffic is not served', async () => {
  await publishItems(server, 'traffic', [
    { title: { en: 'current' } },
    { title: { en: 'cleared' }, status: 'cleared' },
    { title: { en: 'ended' }, validTo: toInstant(Date.now() - 1) },
  ]);
  assert.deepEqual(await listTitles('traffic'), ['current']);
});

test('a distant event appears once it is within a month', async () => {
  const occurrences = [{ date: formatIsoDate(Date.now() + 60 * DAY_MS) }];
  await publishItems(server, 'event', [{ title: { en: 'Gig' }, occurrences }]);
  assert.deepEqual(await listTitles('event'), []);
  await refreshLists(database, Date.now() + 40 * DAY_MS);
  assert.deepEqual(await listTitles('event'), ['Gig']);
});
