import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, test } from 'node:test';

import { Client } from 'pg';

import { sumShifts } from '@/core/shifts/totals';

import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/services/localDatabase';
import { countRows, FIXTURE_TIME, readApiContents, readPhoneContents } from '../fixtures/contents';
import { createManualClock } from '../support/manualClock';
import { openTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';

const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');

/** The server applies the later migrations as it starts. */
async function startServerOnDump(dump) {
  const databaseUrl = getDatabaseUrl(`flagfall_test_${randomUUID().replaceAll('-', '')}`);
  await ensureDatabase(databaseUrl);
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return startTestServer({ databaseUrl, now: () => FIXTURE_TIME }).then((server) => ({
    ...server,
    close: () => server.close().then(() => dropDatabase(databaseUrl)),
  }));
}

async function openStoredPhone(server, { databases, secrets, walletSecrets }) {
  const phone = await openTestPhone(server, { clock: createManualClock(FIXTURE_TIME) });
  const fillValues = ({ values }, stored) => {
    for (const [key, value] of Object.entries(stored)) values.set(key, value);
  };
  phone.ports.databases.clear();
  for (const [name, stored] of Object.entries(databases))
    fillValues(phone.ports.openStorage(name), stored);
  fillValues(phone.ports.secrets, secrets);
  fillValues(phone.ports.walletSecrets, walletSecrets);
  phone.isOffline = true;
  phone.ports.billing.getStatus = () => Promise.reject(new Error('No network'));
  await phone.restartApp();
  return phone;
}

// The comparisons are partial, so that a later release may add fields and tables.
for (const version of readdirSync(RELEASES_DIRECTORY)) {
  const readFile = (name) => readFileSync(path.join(RELEASES_DIRECTORY, version, name), 'utf8');
  const expected = JSON.parse(readFile('expected.json'));

  describe(`what release ${version} stored`, () => {
    let server, phone;
    beforeEach(async () => {
      server = await startServerOnDump(readFile('database.sql'));
      phone = await openStoredPhone(server, JSON.parse(readFile('phone.json')));
    });
    afterEach(() => server.close());

    test('the phone opens whole while offline', async () => {
      assert.partialDeepStrictEqual(await readPhoneContents(phone), expected.phone);
    });

    test('no value on the phone is quarantined', async () => {
      await readPhoneContents(phone);
      const keys = [...phone.ports.databases.values()].flatMap(({ values }) => [...values.keys()]);
      assert.deepEqual(
        keys.filter((key) => key.startsWith('unreadable:')),
        [],
      );
    });

    test('the migrated database has every row', async () => {
      assert.partialDeepStrictEqual(await countRows(server), expected.rowCounts);
    });

    test('the API gives the stored session the same answers', async () => {
      assert.partialDeepStrictEqual(await readApiContents(server, expected.token), expected.api);
    });

    test('the pending fares are uploaded', async () => {
      phone.isOffline = false;
      await phone.driver.records.loadHistory();
      await phone.syncNow();
      const countFares = (api) => sumShifts(api['/changes'].body.shifts, FIXTURE_TIME).fareCount;
      assert.equal(
        countFares(await readApiContents(server, expected.token)),
        countFares(expected.api) + 2,
      );
    });

    test('the queued feedback is uploaded', async () => {
      phone.isOffline = false;
      await phone.driver.account.feedback.uploadNow();
      assert.equal((await countRows(server)).feedback, expected.rowCounts.feedback + 1);
    });
  });
}
