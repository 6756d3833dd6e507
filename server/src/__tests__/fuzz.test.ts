import '../../../test/support/seedProperties';

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import * as fc from 'fast-check';

import { APPLE_APP_LINK, APPLE_RETURN_PATH } from '@/core/contract/apple';

import { createAppleCredential } from '../../../test/support/apple';
import {
  buildBooking,
  buildExpense,
  buildIncome,
  buildProfile,
  buildShift,
  buildVehicle,
} from '../../../test/support/records';
import { startTestServer } from '../../../test/support/server';
import { buildApi } from '../api';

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
const texts = values.map((value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 500).toWellFormed(),
);
const urlComponents = fc.oneof(
  texts.map(encodeURIComponent),
  fc.constantFrom('%', '%ff', '%ed%a0%80', '%0d%0a'),
);

const BODY_BUILDERS = {
  'PUT /profile': () => buildProfile({ updatedAt: new Date().toISOString() }),
  'PUT /vehicles/:id': buildVehicle,
  'PUT /shifts/:id': () =>
    buildShift({ incomeLines: [buildIncome()], expenseLines: [buildExpense()] }),
  'PUT /bookings/:id': buildBooking,
  'POST /auth/otp/request': () => ({ email: 'chan@example.com' }),
  'POST /auth/otp/verify': () => ({ email: 'chan@example.com', code: '123456' }),
  'POST /auth/apple': () => createAppleCredential(server, { email: 'chan@example.com' }),
  'POST /feedback': () => ({
    id: randomUUID(),
    category: 'bug',
    text: 'It froze',
    createdAt: new Date().toISOString(),
    appVersion: '1.0.0',
  }),
  'PUT /push-token': () => ({
    token: 'ab'.repeat(32),
    topics: ['traffic'],
    platform: 'ios',
    locale: 'en',
  }),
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

test('every POST and PUT route has a body builder', () => {
  const routes = buildApi(server.parts)
    .routes.filter(({ method, path }) => ['POST', 'PUT'].includes(method) && path !== '/*')
    .map(({ method, path }) => `${method} ${path}`);
  assert.deepEqual(
    new Set(routes),
    new Set([...Object.keys(BODY_BUILDERS), `POST ${APPLE_RETURN_PATH}`]),
  );
});

function sendBody(route, id, body) {
  const [method, path] = route.replace(':id', id).split(' ');
  return server.sendRequest(method, path, { token: account.token, body });
}

for (const [route, buildBody] of Object.entries(BODY_BUILDERS)) {
  test(`${route} accepts or refuses any value in any field`, () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), values, async (slotIndex, value) => {
        // A rate limit would refuse the value before it reaches the database.
        await server.runSql('delete from rate_counters');
        const body = await buildBody();
        const { id } = body;
        const slots = listSlots(body);
        const [owner, key] = slots[slotIndex % slots.length];
        owner[key] = value;
        assertHandled(await sendBody(route, id, body));
      }),
    ));

  test(`${route} refuses a body that is any other JSON or text`, () =>
    fc.assert(
      fc.asyncProperty(texts, async (text) => {
        assert.ok([400, 422].includes((await sendBody(route, randomUUID(), text)).status));
      }),
      { numRuns: 30 },
    ));

  if (route.endsWith(':id')) {
    test(`${route} refuses any other id in the path`, () =>
      fc.assert(
        fc.asyncProperty(urlComponents, async (component) => {
          assert.equal(
            (await sendBody(route, `a${component}`, buildBody())).body.error,
            'id_mismatch',
          );
        }),
        { numRuns: 30 },
      ));
  }
}

for (const prefix of ['/changes?after=', '/info?kind=', '/info?kind=traffic&since=']) {
  test(`GET ${prefix} accepts or refuses any value`, () =>
    fc.assert(
      fc.asyncProperty(urlComponents, async (component) =>
        assertHandled(await account.get(prefix + component)),
      ),
    ));
}

test(`POST ${APPLE_RETURN_PATH} redirects any form only to the app link`, () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(texts, urlComponents), async (state) => {
      const response = await fetch(server.apiUrl + APPLE_RETURN_PATH, {
        method: 'POST',
        body: `state=${state}`,
        redirect: 'manual',
      });
      assert.ok(response.headers.get('location').startsWith(`${APPLE_APP_LINK}?state=`));
    }),
  ));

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
