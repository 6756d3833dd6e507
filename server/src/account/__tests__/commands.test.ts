import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, beforeEach, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { DAY_MS, formatIsoDate } from '@/core/time';

import { runAdmin } from '../../../../test/support/admin';
import { startTestServer } from '../../../../test/support/server';

let server, client;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  server.clock.offsetMs = 0;
  await server.runSql('truncate banners, feedback, subscriptions');
  client = await server.signIn();
});

const PUBLISH = ['banners', 'publish', '--zh', '洗車八折', '--en', '20% off a car wash'];
const runCommand = (...args) => runAdmin(args, { DATABASE_URL: server.databaseUrl });
const fetchBanners = async () => (await client.get('/banners')).body.banners;
const isSubscribed = async () => (await client.get('/subscription')).body.active;

test('a published banner is served until the end of its last Hong Kong day', async () => {
  await runCommand(...PUBLISH, '--url', 'https://example.com/wash', '--until', '2099/3/31');
  const [{ id, ...banner }] = await fetchBanners();
  assert.deepEqual(banner, {
    text: { zh: '洗車八折', en: '20% off a car wash' },
    url: 'https://example.com/wash',
    expiresAt: '2099-03-31T15:59:59.999Z',
  });
});

test('a banner retired by its listed id is no longer served', async () => {
  await runCommand(...PUBLISH);
  const [id] = (await runCommand('banners', 'list')).stdout.split(' ');
  assert.equal((await runCommand('banners', 'retire', id)).exitCode, 0);
  assert.deepEqual(await fetchBanners(), []);
});

test('a grant is active until it is revoked', async () => {
  await runCommand('subscriptions', 'grant', client.email.toUpperCase());
  assert.equal(await isSubscribed(), true);
  await runCommand('subscriptions', 'revoke', client.email);
  assert.equal(await isSubscribed(), false);
});

test('a grant ends after its last day', async () => {
  const tomorrow = formatIsoDate(Date.now() + DAY_MS);
  await runCommand('subscriptions', 'grant', client.email, '--until', tomorrow);
  const { stdout } = await runCommand('subscriptions', 'list');
  assert.equal(stdout, `${client.email} until ${tomorrow}\n`);
  server.clock.offsetMs = 2 * DAY_MS;
  assert.equal(await isSubscribed(), false);
});

test('no method on /subscription lets a driver declare a subscription', async () => {
  for (const method of ['PUT', 'POST', 'PATCH']) {
    const request = { token: client.token, body: { active: true } };
    assert.equal((await server.sendRequest(method, '/subscription', request)).status, 404);
  }
});

test('the feedback export keeps text whole, and a formula as text', async () => {
  for (const text of ['=1+1', '紅隧,"𠝹"\n第二行']) {
    await client.post('/feedback', { category: 'data', text });
  }
  const rows = parse((await runCommand('feedback', 'export')).stdout, { bom: true, columns: true });
  assert.deepEqual(rows.map((row) => row.Text).sort(), ["'=1+1", '紅隧,"𠝹"\n第二行']);
});

test('an exported file is private, and in the directory in which npm was run', async (context) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'flagfall-feedback-'));
  context.after(() => rmSync(directory, { recursive: true }));
  await runAdmin(['feedback', 'export', 'feedback.csv'], {
    DATABASE_URL: server.databaseUrl,
    INIT_CWD: directory,
  });
  assert.equal(statSync(path.join(directory, 'feedback.csv')).mode & 0o777, 0o600);
});

test('the feedback list filters by category', async () => {
  await client.post('/feedback', { category: 'bug', text: 'It froze' });
  await client.post('/feedback', { category: 'idea', text: 'Larger keys' });
  const { stdout } = await runCommand(
    'feedback',
    'list',
    '--category',
    'Bug',
    '--since',
    '2020-1-1',
  );
  assert.deepEqual([stdout.includes('It froze'), stdout.includes('Larger keys')], [true, false]);
});

test('the feedback list prints no control character of a driver', async () => {
  await client.post('/feedback', { category: 'bug', text: 'a\u001b[2Jb\rc' });
  assert.match((await runCommand('feedback', 'list')).stdout, /\n {2}a \[2Jb c\n$/);
});

for (const [args, expectedMessage] of [
  [[...PUBLISH, '--url', 'http://example.com'], /Expected an https/],
  [[...PUBLISH, '--until', '1/2/2099'], /year first/],
  [[...PUBLISH, '--until', '2020-01-01'], /today or a later date/],
  [['banners', 'retire', randomUUID()], /No published banner/],
  [['subscriptions', 'grant', 'nobody@example.com'], /No account has the address/],
]) {
  test(`${args[0]} ${args[1]} fails with ${expectedMessage}`, async () => {
    const { exitCode, stderr } = await runCommand(...args);
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedMessage);
  });
}
