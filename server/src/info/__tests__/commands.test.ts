import assert from 'node:assert/strict';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS } from '@/core/time';
import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';

import { generateArrivals } from '../../../../dev/services/feeds/arrivals';
import { loadReferenceData } from '../../../../dev/services/feeds/referenceData';
import { runAdmin } from '../../../../test/support/admin';
import { publishItems, sendAlert } from '../../../../test/support/info';
import { startTestServer } from '../../../../test/support/server';
import { REFERENCE_DIRECTORY } from '../../feeds/reference';

let server, driver, directory;
before(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  directory = await mkdtemp(path.join(tmpdir(), 'flagfall-import-'));
});
after(() => Promise.all([server.close(), rm(directory, { recursive: true })]));
beforeEach(() =>
  server.runSql('delete from info_imports; delete from info_lists; delete from alerts'),
);

const runCommand = (...args) => runAdmin(args, { DATABASE_URL: server.databaseUrl });
const listItems = async (kind) => (await driver.get(`/info?kind=${kind}`)).body.items;
const listAlerts = async () => (await driver.get('/alerts')).body.alerts;

async function writeInput(content, name = 'input') {
  const filePath = path.join(directory, name);
  await writeFile(filePath, content);
  return filePath;
}

test('a JSON dry run prints past items as one array, without a database', async () => {
  const feed = generateArrivals(Date.now(), '2020-01-01');
  const { stdout } = await runAdmin([
    'import',
    'hkia-arrivals',
    await writeInput(feed),
    '--dry-run',
    '--json',
  ]);
  assert.equal(JSON.parse(stdout).length, JSON.parse(feed)[0].list.length);
});

test('a dry run lists the changes and makes none', async () => {
  const { stdout } = await runCommand(
    'import',
    '--dry-run',
    'csv',
    '--kind',
    'fleet',
    await writeInput('title\nAmigo'),
  );
  assert.match(stdout, /1 added, 0 changed, 0 removed[^]*\+ Amigo/);
  assert.deepEqual(await listItems('fleet'), []);
});

test('an import is served until it is rolled back', async () => {
  await runCommand('import', 'csv', '--kind', 'fleet', await writeInput('\ufefftitle\nAmigo'));
  assert.equal((await listItems('fleet')).length, 1);
  await runCommand('import', 'rollback', 'csv-fleet');
  assert.deepEqual(await listItems('fleet'), []);
});

for (const action of ['rollback', 'clear']) {
  test(`${action} with --dry-run changes nothing`, async () => {
    await publishItems(server, 'fleet', [{ title: { en: 'Amigo' } }]);
    const { stdout } = await runCommand('import', action, 'test-fleet', '--dry-run');
    assert.match(stdout, /nothing was changed/);
    assert.equal((await listItems('fleet')).length, 1);
  });
}

test('a file that is not UTF-8 is refused with the way to save it', async () => {
  const filePath = await writeInput(Buffer.from([0xa4, 0xa4, 0xa4, 0xe5]));
  const { exitCode, stderr } = await runCommand('import', 'csv', '--kind', 'fleet', filePath);
  assert.equal(exitCode, 1);
  assert.match(stderr, /CSV UTF-8/);
});

test('the reference load publishes the bundled tunnels', async () => {
  await runCommand('reference', 'load');
  assert.deepEqual(
    (await listItems('tunnel')).map((item) => item.definition),
    BUNDLED_TUNNELS,
  );
});

test('one bad reference file stops the whole load', async () => {
  await cp(REFERENCE_DIRECTORY, directory, { recursive: true });
  await writeInput('title,planned\nAmigo,many', 'fleets.csv');
  const { stderr } = await runCommand('reference', 'load', directory);
  assert.match(stderr, /fleets\.csv, row 2/);
  assert.deepEqual(await listItems('lpg'), []);
});

test("a later source's toll replaces the same tunnel's earlier one", async () => {
  await loadReferenceData(server.parts);
  await runCommand('import', 'csv', '--kind', 'tunnel', await writeInput('title,toll\n紅隧,30'));
  const tolls = (await listItems('tunnel')).filter(
    ({ definition }) => definition.id === 'cross-harbour',
  );
  assert.deepEqual(
    tolls.map(({ definition }) => definition.taxiTollHkd),
    [30],
  );
});

test('the status names missing holidays without failing', async () => {
  const { exitCode, stdout } = await runCommand('feeds', 'status');
  assert.equal(exitCode, 0);
  assert.match(stdout, /holidays of \d{4} are not loaded/);
});

test('the status names the feeds that have no address', async () => {
  assert.match((await runCommand('feeds', 'status')).stdout, /Not set.*FEED_TD_TRAFFIC/);
});

test('the status fails when a source has gone quiet', async () => {
  await publishItems(server, 'traffic', [], {
    time: Date.now() - 3 * HOUR_MS,
    quietAfterMs: HOUR_MS,
  });
  const { exitCode, stdout } = await runCommand('feeds', 'status');
  assert.equal(exitCode, 1);
  assert.match(stdout, /test-traffic +QUIET +0 +3 h ago/);
});

test("the operator's alert reaches a polling phone", async () => {
  await runCommand('alerts', 'send', '--topic', 'airport', '--title-zh', '機場缺車');
  assert.partialDeepStrictEqual(await listAlerts(), [
    { title: { zh: '機場缺車' }, path: '/info/flight', isPushed: false },
  ]);
});

test('the operator can list a running alert and end it', async () => {
  await sendAlert(server);
  const [id] = (await runCommand('alerts', 'list')).stdout.match(/^[\da-f-]{36}/m);
  await runCommand('alerts', 'end', id);
  assert.deepEqual(await listAlerts(), []);
});
