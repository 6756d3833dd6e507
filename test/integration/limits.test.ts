import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { parseCsv } from '@server/feeds/csv/parseCsv';

import { openSignedInPhone } from '../support/phone';
import {
  buildBooking,
  buildIncome,
  buildProfile,
  buildShift,
  buildVehicle,
} from '../support/records';
import { generateEmail, startTestServer } from '../support/server';

let server, account;
before(async () => {
  server = await startTestServer();
  account = await server.signIn();
});
after(() => server.close());

const BUILDERS = {
  profile: buildProfile,
  vehicles: buildVehicle,
  shifts: buildShift,
  bookings: buildBooking,
};

function putRecord(collection, fields) {
  const record = BUILDERS[collection](fields);
  return account.put(record.id ? `/${collection}/${record.id}` : `/${collection}`, record);
}

async function assertLimit(collection, field, largestValue, refusedValue) {
  assert.equal((await putRecord(collection, { [field]: largestValue })).status, 200);
  assert.deepEqual(await putRecord(collection, { [field]: refusedValue }), {
    status: 422,
    body: { error: 'invalid_request', fields: [field] },
  });
}

for (const [collection, field, maxLength] of [
  ['profile', 'displayName', 80],
  ['profile', 'phone', 30],
  ['vehicles', 'plate', 16],
  ['vehicles', 'fleetName', 80],
  ['shifts', 'note', 2000],
  ['bookings', 'passengerName', 80],
  ['bookings', 'pickupAddress', 300],
  ['bookings', 'note', 10_240],
]) {
  test(`${field} in ${collection} takes ${maxLength} characters and no more`, () =>
    assertLimit(collection, field, '字'.repeat(maxLength), '字'.repeat(maxLength + 1)));
}

test('an amount goes up to 999,999.9', () =>
  assertLimit('bookings', 'priceHkd', 999_999.9, 1_000_000));

test('the largest shift fits in a request body', async () => {
  const { at } = buildIncome();
  const incomeLines = Array.from({ length: 2000 }, () =>
    buildIncome({ amountHkd: 999_999.9, method: 'octopus', deletedAt: at }),
  );
  assert.equal((await putRecord('shifts', { incomeLines, note: '字'.repeat(2000) })).status, 200);
});

test("the phone refuses a shift's 1,001st line", async () => {
  const driver = await server.signIn();
  const shift = buildShift({ incomeLines: Array.from({ length: 999 }, () => buildIncome()) });
  await driver.put(`/shifts/${shift.id}`, shift);
  const { logbook } = await openSignedInPhone(server, driver.email);
  const addFare = () => logbook.income.add(shift.id, { amountHkd: 29, method: 'cash' });
  await addFare();
  await assert.rejects(addFare(), { code: 'shiftFull' });
});

for (const [counterName, maxCount] of [
  ['code-sends-ip', 600],
  ['code-sends-all', 20_000],
]) {
  test(`${counterName} allows ${maxCount} codes an hour`, async (context) => {
    const requestCode = async () =>
      (await server.sendRequest('POST', '/auth/otp/request', { body: { email: generateEmail() } }))
        .status;
    const setCount = (count) =>
      server.runSql('update rate_counters set count = $1 where key like $2', [
        count,
        `${counterName}:%`,
      ]);
    context.after(() => setCount(0));
    await setCount(maxCount - 1);
    assert.deepEqual([await requestCode(), await requestCode()], [200, 429]);
  });
}

test('a spreadsheet of more than 20,000 rows is refused', () => {
  const text = `title,price\n${'A,4\n'.repeat(20_001)}`;
  assert.throws(() => parseCsv({ name: 'file', text }, 'lpg'), /20000 rows/);
});

test('a push token takes 1,024 characters and no more', async () => {
  const putToken = async (length) =>
    (await account.put('/push-token', { token: 'a'.repeat(length), topics: ['traffic'] })).status;
  assert.deepEqual([await putToken(1024), await putToken(1025)], [200, 422]);
});
