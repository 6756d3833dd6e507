import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import {
  buildBooking,
  buildExpense,
  buildIncome,
  buildShift,
  buildVehicle,
  toHongKongInstant,
} from '../../../../test/support/records';
import { startTestServer } from '../../../../test/support/server';

const [EVENING, NIGHT] = ['2026-01-06 19:00', '2026-01-06 22:00'].map(toHongKongInstant);

let server, client;
before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => (client = await server.signIn()));

const putShift = (shift) => client.put(`/shifts/${shift.id}`, shift);
const readShift = async ({ id }) =>
  (await client.get('/changes')).body.shifts.find((shift) => shift.id === id);

test('a shift comes back as it was sent', async () => {
  const shift = buildShift({
    note: '紅隧,"𠝹"\n',
    incomeLines: [buildIncome({ amountHkd: 102.5 })],
    expenseLines: [buildExpense()],
  });
  assert.deepEqual((await putShift(shift)).body, shift);
  assert.deepEqual(await readShift(shift), shift);
});

test('a line missing from an upload is kept', async () => {
  const shift = buildShift({ incomeLines: [buildIncome()] });
  await putShift(shift);
  assert.equal(
    (await putShift({ ...shift, incomeLines: [buildIncome()] })).body.incomeLines.length,
    2,
  );
});

for (const order of ['earlier first', 'later first']) {
  test(`of two open shifts the earlier closes at the later's start (${order})`, async () => {
    const [earlier, later] = [buildShift(), buildShift({ startAt: NIGHT })];
    for (const shift of order === 'earlier first' ? [earlier, later] : [later, earlier])
      await putShift(shift);
    assert.deepEqual(
      [(await readShift(earlier)).endAt, (await readShift(later)).endAt],
      [NIGHT, null],
    );
  });
}

test('a real Stop wins over the automatic close', async () => {
  const earlier = buildShift();
  await putShift(earlier);
  await putShift(buildShift({ startAt: NIGHT }));
  assert.equal(
    (await putShift({ ...earlier, endAt: EVENING, endUpdatedAt: EVENING })).body.endAt,
    EVENING,
  );
});

test('a stamp from the future is capped at a minute ahead', async () => {
  const { body } = await putShift(
    buildShift({ incomeLines: [buildIncome({ updatedAt: '2199-01-01T00:00:00Z' })] }),
  );
  assert.ok(Date.parse(body.incomeLines[0].updatedAt) <= Date.now() + 60_000);
});

test('an income line counts only in the first shift that holds its id', async () => {
  const incomeLines = [buildIncome()];
  await putShift(buildShift({ endAt: NIGHT, incomeLines }));
  assert.notEqual(
    (await putShift(buildShift({ incomeLines }))).body.incomeLines[0].deletedAt,
    null,
  );
});

test("a booking's tombstone erases the passenger from the row", async () => {
  const booking = buildBooking();
  await client.put(`/bookings/${booking.id}`, booking);
  await client.put(`/bookings/${booking.id}`, { ...booking, updatedAt: NIGHT, deletedAt: NIGHT });
  const rows = await server.runSql(
    'select passenger_name, passenger_phone, pickup_address from bookings where id = $1',
    [booking.id],
  );
  assert.deepEqual(Object.values(rows[0]), [null, null, null]);
});

test('a cursor misses no record of six concurrent writers', async () => {
  const vehicles = Array.from({ length: 300 }, () => buildVehicle());
  const queue = [...vehicles];
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 6 }, async () => {
      for (let vehicle; (vehicle = queue.pop());)
        await client.put(`/vehicles/${vehicle.id}`, vehicle);
    }),
  ).then(() => (isWriting = false));

  const seenIds = [];
  for (let cursor = 0, hasMore = true; hasMore;) {
    const wasWriting = isWriting;
    const { body } = await client.get(`/changes?after=${cursor}`);
    seenIds.push(...body.vehicles.map((vehicle) => vehicle.id));
    cursor = body.cursor;
    hasMore = wasWriting || body.more;
  }
  await writers;
  assert.deepEqual(seenIds.sort(), vehicles.map((vehicle) => vehicle.id).sort());
});

for (const [name, fields, field] of [
  ['an end before the start', { startAt: NIGHT, endAt: EVENING }, 'endAt'],
  [
    'a negative amount',
    { incomeLines: [buildIncome({ amountHkd: -5 })] },
    'incomeLines.0.amountHkd',
  ],
  [
    'an amount in cents',
    { incomeLines: [buildIncome({ amountHkd: 1.25 })] },
    'incomeLines.0.amountHkd',
  ],
  ['a NUL in the note', { note: 'a\0b' }, 'note'],
  ['the year 0', { startAt: '0000-01-01T00:00:00.000Z' }, 'startAt'],
]) {
  test(`${name} is refused with its field`, async () => {
    assert.deepEqual(await putShift(buildShift(fields)), {
      status: 422,
      body: { error: 'invalid_request', fields: [field] },
    });
  });
}

test('malformed JSON is a 400', async () => {
  assert.deepEqual(await client.put('/profile', '{"a":'), {
    status: 400,
    body: { error: 'malformed_json' },
  });
});

test('an oversized body is a 413', async () => {
  assert.deepEqual(await client.put('/profile', { note: 'x'.repeat(600_000) }), {
    status: 413,
    body: { error: 'body_too_large' },
  });
});

test('an oversized chunked body is a 413', async () => {
  const response = await fetch(`${server.apiUrl}/profile`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${client.token}` },
    body: new Blob(['x'.repeat(530_000)]).stream(),
    duplex: 'half',
  });
  assert.equal(response.status, 413);
});

test("an edit still wins after the server's clock has stepped back", async (context) => {
  const vehicle = buildVehicle({ updatedAt: new Date().toISOString() });
  await client.put(`/vehicles/${vehicle.id}`, vehicle);
  server.clock.offsetMs = -3_600_000;
  context.after(() => (server.clock.offsetMs = 0));
  const edited = { ...vehicle, plate: 'WA 1', updatedAt: new Date().toISOString() };
  assert.equal((await client.put(`/vehicles/${vehicle.id}`, edited)).body.plate, 'WA 1');
});

test('a page with records is compressed', async () => {
  await putShift(buildShift({ incomeLines: Array.from({ length: 30 }, () => buildIncome()) }));
  const response = await fetch(`${server.apiUrl}/changes`, {
    headers: { authorization: `Bearer ${client.token}` },
  });
  assert.equal(response.headers.get('content-encoding'), 'gzip');
});

test('a reply must not be cached', async () => {
  const response = await fetch(`${server.apiUrl}/changes`, {
    headers: { authorization: `Bearer ${client.token}` },
  });
  assert.equal(response.headers.get('cache-control'), 'no-store');
});

test('a page of very long shifts ends early, and the next page has the rest', async () => {
  for (let count = 0; count < 4; count += 1) {
    await putShift(
      buildShift({ endAt: NIGHT, incomeLines: Array.from({ length: 2000 }, () => buildIncome()) }),
    );
  }
  const { body: first } = await client.get('/changes');
  const { body: second } = await client.get(`/changes?after=${first.cursor}`);
  assert.deepEqual(
    [first.shifts.length, first.more, second.shifts.length, second.more],
    [3, true, 1, false],
  );
});
