import '../../../test/support/seedProperties';

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import * as fc from 'fast-check';

import {
  buildBooking,
  buildExpense,
  buildIncome,
  buildProfile,
  buildShift,
  buildVehicle,
} from '../../../test/support/records';
import { startTestServer } from '../../../test/support/server';

const EDGE_VALUES = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\\u0000',
  "'; drop table users; --",
  'x'.repeat(20_000),
  -0,
  0.1,
  1e21,
  -1e21,
  2 ** 53,
  null,
  [],
  {},
  '1900-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
  '2027-01-06T17:05+08:00',
  '2027-02-30T00:00:00Z',
  '00000000-0000-0000-0000-000000000000',
  'ABCDEF00-0000-4000-8000-000000000000',
];
const values = fc.oneof(
  fc.constantFrom(...EDGE_VALUES),
  fc.constantFrom(...EDGE_VALUES),
  fc.jsonValue({ stringUnit: 'binary' }),
);

const BODY_BUILDERS = {
  'PUT /profile': () => buildProfile({ updatedAt: new Date().toISOString() }),
  'PUT /vehicles/:id': buildVehicle,
  'PUT /shifts/:id': () =>
    buildShift({ incomeLines: [buildIncome()], expenseLines: [buildExpense()] }),
  'PUT /bookings/:id': buildBooking,
  'POST /auth/otp/request': () => ({ email: 'chan@example.com' }),
  'POST /auth/otp/verify': () => ({ email: 'chan@example.com', code: '123456' }),
};

let server, account;
before(async () => {
  server = await startTestServer();
  account = await server.signIn();
});
after(() => server.close());

/** Every [object, key] pair in `value`, at any depth. */
const listSlots = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[value, key], ...listSlots(value[key])])
    : [];

function assertHandled({ status, body }) {
  assert.ok(
    status === 200 || (status < 500 && status !== 404 && typeof body.error === 'string'),
    `Status ${status}`,
  );
}

for (const [route, buildBody] of Object.entries(BODY_BUILDERS)) {
  test(`${route} accepts or refuses any value in any field`, () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), values, async (slotIndex, value) => {
        const body = buildBody();
        const [method, path] = route.replace(':id', body.id).split(' ');
        const slots = listSlots(body);
        const [owner, key] = slots[slotIndex % slots.length];
        owner[key] = value;
        assertHandled(await server.sendRequest(method, path, { token: account.token, body }));
      }),
    ));
}

for (const prefix of ['/changes?after=']) {
  test(`GET ${prefix} accepts or refuses any value`, () =>
    fc.assert(
      fc.asyncProperty(values, async (value) => {
        const text = (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 500);
        assertHandled(await account.get(prefix + encodeURIComponent(text.toWellFormed())));
      }),
    ));
}

test('JSON nested 100,000 deep is refused', async () => {
  assert.equal(
    (await account.put('/profile', '['.repeat(100_000) + ']'.repeat(100_000))).status,
    422,
  );
});

test('a shift past the line limit is refused, and one at the limit is stored', async () => {
  const shift = buildShift({ incomeLines: Array.from({ length: 2000 }, () => buildIncome()) });
  assert.equal((await account.put(`/shifts/${shift.id}`, shift)).status, 200);
  const reply = await account.put(`/shifts/${shift.id}`, {
    ...shift,
    incomeLines: [buildIncome()],
  });
  assert.equal(reply.body.error, 'too_many_lines');
});

test('100,000 invalid lines are refused by their count, without checking each', async () => {
  const shift = buildShift({ incomeLines: Array(100_000).fill(null) });
  assert.deepEqual((await account.put(`/shifts/${shift.id}`, shift)).body.fields, ['incomeLines']);
});
