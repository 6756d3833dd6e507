import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseFeed, toHongKongInstant } from './feedFiles';

const buildFeed = (fields = {}, dayFields = {}) => [
  {
    date: '2027-03-01',
    arrival: true,
    cargo: false,
    list: [{ time: '23:05', flight: [{ no: 'CX 505' }], status: '', origin: ['KIX'], ...fields }],
    ...dayFields,
  },
];
const parseFlight = (fields) => parseFeed('hkia-arrivals', buildFeed(fields))[0];

for (const [text, status, time] of [
  ['', 'scheduled', null],
  ['Est at 23:40', 'estimated', '2027-03-01 23:40'],
  ['Est at 00:10', 'estimated', '2027-03-02 00:10'],
  ['Landed 22:50', 'landed', '2027-03-01 22:50'],
  ['At gate 00:18 (02/03/2027)', 'atGate', '2027-03-02 00:18'],
  ['At gate 23:58 (28/02/2027)', 'atGate', '2027-02-28 23:58'],
  ['Cancelled', 'cancelled', null],
  ['Delayed', 'delayed', null],
  ['Diverted 23:10', 'unknown', null],
]) {
  test(`the status "${text}" is ${status} at ${time}`, () => {
    const flight = parseFlight({ status: text });
    assert.deepEqual(
      [flight.status, flight.estimatedAt],
      [status, time && toHongKongInstant(time)],
    );
  });
}

test("the scheduled time is Hong Kong's on the date of its element", () => {
  assert.equal(parseFlight().scheduledAt, '2027-03-01T15:05:00.000Z');
});

test('flight numbers are normalised, with the operator first', () => {
  const flight = [{ no: 'AC 007' }, { no: '5J 110' }, { no: 'B7 1000D' }];
  assert.deepEqual(parseFlight({ flight }).flightNos, ['AC7', '5J110', 'B71000D']);
});

test('an origin that is not in the table shows its code', () => {
  assert.deepEqual(parseFlight({ origin: ['QQQ', 'BKK'] }).title, {
    zh: 'QQQ / 曼谷',
    en: 'QQQ / Bangkok',
  });
});

test("a flight in two days' files is listed once", () => {
  assert.equal(parseFeed('hkia-arrivals', buildFeed(), buildFeed()).length, 1);
});

for (const [name, feed, cause] of [
  ['departures', buildFeed({}, { arrival: false }), /found departures/],
  ['cargo flights', buildFeed({}, { cargo: true }), /found cargo/],
  ["the airport's error object", { problemNo: 7, message: 'Bad date' }, /error 7: Bad date/],
  ['a day without flights', buildFeed({}, { list: [] }), /no flight items/],
  ['an impossible time', buildFeed({ time: '25:61' }), /list, row 1, time: expected a time/],
]) {
  test(`a file with ${name} is refused`, () => {
    assert.throws(() => parseFeed('hkia-arrivals', feed), cause);
  });
}
