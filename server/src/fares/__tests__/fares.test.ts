import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { runAdmin } from '../../../../test/support/admin';
import { buildFareTable } from '../../../../test/support/fares';
import { startTestServer } from '../../../../test/support/server';
import { readFareTableFile } from '../tableFile';

const RISE = buildFareTable({ version: 'rise', flagFallHkd: 32, effectiveFrom: '2099-07-14' });

const directory = mkdtempSync(path.join(tmpdir(), 'fare-tables-'));
after(() => rmSync(directory, { recursive: true }));

function writeTableFile(tables) {
  const filePath = path.join(directory, `${randomUUID()}.json`);
  writeFileSync(filePath, JSON.stringify(tables));
  return filePath;
}

const runQuote = (filePath, args, environment) =>
  runAdmin(['fares', 'quote', '--table', filePath, '--type', 'urbanTaxi', ...args], environment);

const readLastLine = ({ stdout }) => stdout.trimEnd().split('\n').at(-1);

async function startServer(context) {
  const server = await startTestServer();
  context.after(() => server.close());
  const account = await server.signIn();
  return {
    runFares: (...args) => runAdmin(['fares', ...args], { DATABASE_URL: server.databaseUrl }),
    fetchTables: async () => (await account.get('/fare-tables')).body,
  };
}

test('quote needs no database and prints the fare last', async () => {
  const result = await runQuote(writeTableFile([buildFareTable()]), [
    '--km',
    '2.2',
    '--wait',
    '0',
    '--tolls',
    '50',
  ]);
  assert.equal(readLastLine(result), '81.1');
});

test("quote uses the file's latest table unless --at names a date", async () => {
  const filePath = writeTableFile([RISE, buildFareTable()]);
  assert.equal(readLastLine(await runQuote(filePath, ['--km', '2'])), '32.0');
  assert.equal(readLastLine(await runQuote(filePath, ['--km', '2', '--at', '2099-07-13'])), '29.0');
});

test('a relative path counts from the directory in which npm was run', async () => {
  const fileName = path.basename(writeTableFile([buildFareTable()]));
  assert.equal(
    readLastLine(await runQuote(fileName, ['--km', '5'], { INIT_CWD: directory })),
    '60.5',
  );
});

test('a file of more than 100 tables is refused', () =>
  assert.rejects(
    readFareTableFile(writeTableFile(Array(101).fill(buildFareTable()))),
    /more than 100 rows/,
  ));

test('quote refuses a distance out of range', async () => {
  const result = await runQuote(writeTableFile([buildFareTable()]), ['--km', '201']);
  assert.equal(result.exitCode, 1);
  assert.match(result.stderr, /--km.*0 to 200/);
});

for (const [field, value] of [
  ['taxiType', 'minibus'],
  ['flagFallHkd', undefined],
  ['step1Hkd', 2.15],
  ['step2Hkd', 0],
  ['stepMeters', 0],
  ['thresholdHkd', 10.2],
  ['baggageHkd', 'n/a'],
  ['version', ' '],
  ['effectiveFrom', '01/02/2027'],
  ['effectiveFrom', '2027-02-30'],
  ['efectiveFrom', '2099-01-01'],
]) {
  test(`a table with ${field} = ${JSON.stringify(value)} is refused with the field named`, async () => {
    await assert.rejects(
      readFareTableFile(writeTableFile([buildFareTable({ [field]: value })])),
      new RegExp(field),
    );
  });
}

for (const effectiveFrom of [
  '2027-07-14',
  '14/7/2027',
  '14 July 2027',
  '2027年7月14日',
  '2027-07-14 00:00',
  '2027-07-14T00:00+08:00',
  '2027-07-13T16:00:00.000Z',
]) {
  test(`the effectiveFrom ${effectiveFrom} is midnight in Hong Kong`, async () => {
    const [table] = await readFareTableFile(writeTableFile([buildFareTable({ effectiveFrom })]));
    assert.equal(table.effectiveFrom, '2027-07-13T16:00:00.000Z');
  });
}

test('quoted numbers, another letter case and a remark give the same table', async () => {
  const typed = buildFareTable({ taxiType: ' URBANTAXI', step1Hkd: '2.1', remarks: 'Checked' });
  assert.deepEqual(
    await readFareTableFile(writeTableFile([typed])),
    await readFareTableFile(writeTableFile([buildFareTable()])),
  );
});

test('two tables of one type that start together are refused', async () => {
  const filePath = writeTableFile([RISE, { ...RISE, version: 'other' }]);
  await assert.rejects(readFareTableFile(filePath), /row 2, effectiveFrom/);
});

test('published tables are served, with one scheduled ahead', async (context) => {
  const { runFares, fetchTables } = await startServer(context);
  await runFares('publish', writeTableFile([RISE, buildFareTable()]));
  const [current, scheduled] = await fetchTables();
  assert.deepEqual(current, {
    ...buildFareTable(),
    bookingHkd: 5,
    effectiveFrom: current.publishedAt,
    publishedAt: current.publishedAt,
  });
  assert.equal(scheduled.effectiveFrom, '2099-07-13T16:00:00.000Z');
  assert.match(
    (await runFares('list')).stdout,
    /in force.*version test.*\n.*scheduled.*2099-07-14 00:00/,
  );
});

test('a file with one invalid table publishes nothing', async (context) => {
  const { runFares, fetchTables } = await startServer(context);
  const result = await runFares(
    'publish',
    writeTableFile([buildFareTable(), { ...RISE, flagKm: -1 }]),
  );
  assert.equal(result.exitCode, 1);
  assert.match(result.stderr, /flagKm/);
  assert.deepEqual(await fetchTables(), []);
});

test('publishing a version again replaces it', async (context) => {
  const { runFares, fetchTables } = await startServer(context);
  await runFares('publish', writeTableFile([RISE]));
  await runFares('publish', writeTableFile([{ ...RISE, flagFallHkd: 31 }]));
  assert.deepEqual(
    (await fetchTables()).map((table) => table.flagFallHkd),
    [31],
  );
});

test('a future table cannot replace the version in force', async (context) => {
  const { runFares, fetchTables } = await startServer(context);
  await runFares('publish', writeTableFile([buildFareTable()]));
  const result = await runFares('publish', writeTableFile([{ ...RISE, version: 'test' }]));
  assert.match(result.stderr, /needs a new version/);
  assert.equal((await fetchTables())[0].flagFallHkd, 29);
});

test('withdraw removes one version', async (context) => {
  const { runFares, fetchTables } = await startServer(context);
  await runFares('publish', writeTableFile([RISE, buildFareTable()]));
  await runFares('withdraw', 'rise');
  assert.deepEqual(
    (await fetchTables()).map((table) => table.version),
    ['test'],
  );
});
