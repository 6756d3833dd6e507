import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, formatClockTime, formatIsoDate } from '@/core/time';

import { buildDocument, buildElement } from '../../../../dev/services/feeds/xml';
import { buildOccurrences } from '../formats/eventTimes';
import { parseFeed } from './feedFiles';

const ALL_OF_MARCH = Array.from({ length: 31 }, (_, index) => index + 1);

/** The occurrences in March 2027, each as `day start-end`. */
function listOccurrences(days, prose, duration) {
  const dates = days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);
  const formatTime = (time) => (time ? formatClockTime(time) : '?');
  return buildOccurrences(dates, prose, duration).map(
    ({ date, startAt, endAt }) =>
      `${Number(date.slice(8))} ${formatTime(startAt)}-${formatTime(endAt)}`,
  );
}

for (const [prose, duration, days, expected] of [
  ['5 Mar 2027 (Fri) 8:15pm', 'about 2.5 hrs', [5], ['5 20:15-22:45']],
  ['05/03/2027(Fri)20:00', '1 hour and 40 minutes', [5], ['5 20:00-21:40']],
  ['5.3.2027 11:00am, 3pm', 'Not Applicable', [5], ['5 11:00-?', '5 15:00-?']],
  ['5 Mar 2027 2:30-4:30pm', '', [5], ['5 14:30-16:30']],
  ['5 Mar 2027 11:00am-12:00nn', '3hr', [5], ['5 11:00-12:00']],
  [
    '5 Mar 2027 (Fri) 7:30pm6-7 Mar 2027 3:00pm',
    '90mins',
    [5, 6, 7],
    ['5 19:30-21:00', '6 15:00-16:30', '7 15:00-16:30'],
  ],
  ['2027/03/05 08:00PM;2027/03/06 03:00PM', '', [5, 6], ['5 20:00-?', '6 15:00-?']],
  ['5-6 March 2027', '80 mins', [5, 6], ['5 ?-?', '6 ?-?']],
  [
    'Mar 2027 (Every Tue) 1930-2130; Except 2, 16, 23 Mar',
    '',
    ALL_OF_MARCH,
    ['9 19:30-21:30', '30 19:30-21:30'],
  ],
  ['30-31/03/2027 20:00', '', ALL_OF_MARCH, ['30 20:00-?', '31 20:00-?']],
]) {
  test(`"${prose}" lasting "${duration}" gives ${expected}`, () => {
    assert.deepEqual(listOccurrences(days, prose, duration), expected);
  });
}

test('an event that ends after midnight ends on the next day', () => {
  const [{ endAt }] = buildOccurrences(['2027-03-05'], '10:00pm-1:00am', '');
  assert.equal(endAt, '2027-03-05T17:00:00.000Z');
});

const events = buildDocument('events', [
  buildElement('event', { titlee: 'Rock&nbsp;&amp; Roll', venueid: 9 }, 1),
]);
const venues = buildDocument('venues', [
  buildElement('venue', { venuee: 'Hong Kong Coliseum (Arena)' }, 9),
]);
const dates = buildDocument('event_dates', [buildElement('event', { indate: 20990101 }, 1)]);
const parseEvent = () => parseFeed('lcsd-events', dates, events, venues)[0];

test('HTML entities inside CDATA are decoded', () => {
  assert.deepEqual(parseEvent().title, { en: 'Rock & Roll' });
});

test('the Coliseum is a big venue with a position', () => {
  assert.partialDeepStrictEqual(parseEvent(), { venueSeats: 12_500, lat: 22.3014, lng: 114.182 });
});

test('the placeholder date is no occurrence', () => {
  assert.deepEqual(parseEvent().occurrences, []);
});

test('a missing file is named', () => {
  assert.throws(() => parseFeed('lcsd-events', events, dates), /venues\.xml is missing/);
});

test('a cut-off file is refused with the elements that it leaves open', () => {
  assert.throws(
    () => parseFeed('lcsd-events', '<events><event>'),
    /cut off: Unclosed tags "events","event"/,
  );
});

test('more than 200,000 occurrences are refused', () => {
  const times = Array.from({ length: 51 }, (_, minute) => `20:${String(minute).padStart(2, '0')}`);
  const days = Array.from(
    { length: 4000 },
    (_, day) => `<indate>${formatIsoDate(day * DAY_MS)}</indate>`,
  );
  const files = [
    buildDocument('events', [
      buildElement('event', { titlee: 'Show', predateE: times.join(', ') }, 1),
    ]),
    buildDocument('event_dates', [`<event id="1">${days.join('')}</event>`]),
  ];
  assert.throws(() => parseFeed('lcsd-events', venues, ...files), /more than 200000 occurrences/);
});
