import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { getPeriod } from '@/core/periods';
import { loadAllRecords } from '@/services/books/completeness';

import { buildClosedShift } from '../support/books';
import { openTestPhone } from '../support/phone';
import { generateEmail, startTestServer } from '../support/server';

const OLD_SHIFT = buildClosedShift('2020-06-01 17:00', { incomeHkd: 1400 });

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** A phone signed in to an account that has `OLD_SHIFT` on the server. */
async function openPhone(context, { isOffline }) {
  const account = await server.signIn(generateEmail());
  await account.put(`/shifts/${OLD_SHIFT.id}`, OLD_SHIFT);
  const phone = await openTestPhone(server);
  context.after(() => phone.driver?.close());
  phone.isOffline = isOffline;
  await phone.session.signIn(account.grant);
  await phone.syncNow();
  return phone;
}

const loadRecords = ({ driver }) => loadAllRecords(driver.records, driver.sync);

async function exportIncomes({ driver, ports }) {
  await driver.books.shareShiftsCsv(getPeriod('taxYear', OLD_SHIFT.startAt), { isPartial: false });
  const rows = parse(ports.fileSharing.sharedFiles.at(-1).content, { bom: true, columns: true });
  return rows.map((row) => row['Income (HK$)']);
}

async function corruptOldShift(phone) {
  const storage = phone.ports.openStorage(`account-${phone.session.getState().account.storeId}`);
  await storage.setMany({ [`shift:${OLD_SHIFT.id}`]: '{' });
  await phone.restartApp();
}

test('an export straight after launch waits for the history', async (context) => {
  const phone = await openPhone(context, { isOffline: false });
  await phone.restartApp();
  assert.deepEqual(phone.state.shifts, []);
  assert.deepEqual(await exportIncomes(phone), ['1400']);
});

test('a restored phone has all its records while offline', async (context) => {
  const phone = await openPhone(context, { isOffline: false });
  phone.isOffline = true;
  await phone.restartApp();
  assert.equal(await loadRecords(phone), true);
});

test('records are incomplete while the restore cannot finish', async (context) => {
  assert.equal(await loadRecords(await openPhone(context, { isOffline: true })), false);
});

test('loading all records finishes an interrupted restore', async (context) => {
  const phone = await openPhone(context, { isOffline: true });
  phone.isOffline = false;
  assert.equal(await loadRecords(phone), true);
  assert.deepEqual(await exportIncomes(phone), ['1400']);
});

test('records are incomplete while an unreadable shift cannot be downloaded', async (context) => {
  const phone = await openPhone(context, { isOffline: false });
  phone.isOffline = true;
  await corruptOldShift(phone);
  assert.equal(await loadRecords(phone), false);
});

test('loading all records downloads an unreadable shift again', async (context) => {
  const phone = await openPhone(context, { isOffline: false });
  await corruptOldShift(phone);
  assert.equal(await loadRecords(phone), true);
  assert.deepEqual(await exportIncomes(phone), ['1400']);
});

test("closing the account deletes the exported files' copies", async (context) => {
  const phone = await openPhone(context, { isOffline: false });
  await exportIncomes(phone);
  await phone.driver.close();
  assert.deepEqual(phone.ports.fileSharing.sharedFiles, []);
});
