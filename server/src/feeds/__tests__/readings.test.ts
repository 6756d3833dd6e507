import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDocument, buildElement } from '../../../../dev/services/feeds/xml';
import { parseFeed, toHongKongInstant } from './feedFiles';

function parseJourney(fields) {
  const row = buildElement('jtis_journey_time', {
    LOCATION_ID: 'H2',
    DESTINATION_ID: 'WH',
    CAPTURE_DATE: '2027-03-01T16:54:35',
    JOURNEY_TYPE: 1,
    JOURNEY_DATA: 9,
    ...fields,
  });
  return parseFeed('td-journey-times', buildDocument('jtis_journey_list', [row]))[0];
}

for (const [type, data, ...expected] of [
  [1, 3, 'timed', 3],
  [1, -1, 'unavailable', null],
  [2, 1, 'congested', null],
  [2, 3, 'closed', null],
  [2, 4, 'unavailable', null],
  [2, 9, 'unknown', null],
  [7, 3, 'unknown', null],
]) {
  test(`journey type ${type} with data ${data} is ${expected[0]}`, () => {
    const journey = parseJourney({ JOURNEY_TYPE: type, JOURNEY_DATA: data });
    assert.deepEqual([journey.status, journey.minutes], expected);
  });
}

test("a journey's capture time is Hong Kong's", () => {
  assert.equal(parseJourney().capturedAt, toHongKongInstant('2027-03-01 16:54:35'));
});

test('a journey names the tunnel that it takes', () => {
  assert.equal(parseJourney().tunnelId, 'western-harbour');
});

test('unknown journey codes show as themselves', () => {
  const journey = parseJourney({ LOCATION_ID: 'Z9', DESTINATION_ID: 'ZZ' });
  assert.deepEqual([journey.origin, journey.title], [{ en: 'Z9' }, { en: 'ZZ' }]);
});

test('each queue code has its level, and any other is unknown', () => {
  const levels = [0, 1, 2, 4, 99, 3].map(
    (arrQueue) => parseFeed('immd-queues', { LWS: { arrQueue, depQueue: 0 } })[0].arrival,
  );
  assert.deepEqual(levels, ['normal', 'busy', 'veryBusy', 'maintenance', 'closed', 'unknown']);
});

test('a new crossing is listed under its code', () => {
  assert.deepEqual(parseFeed('immd-queues', { NEW: { arrQueue: 0, depQueue: 0 } })[0].title, {
    en: 'NEW',
  });
});

test('a crossing without a departure queue is refused', () => {
  assert.throws(() => parseFeed('immd-queues', { LWS: { arrQueue: 0 } }), /LWS, depQueue: missing/);
});

test('two holiday calendars give one bilingual item on the start date', () => {
  const calendars = ['Labour Day', '勞動節'].map((summary) => ({
    vcalendar: [{ vevent: [{ dtstart: ['20270501', {}], dtend: ['20270502', {}], summary }] }],
  }));
  assert.deepEqual(
    parseFeed('holidays', ...calendars).map(({ date, title }) => [date, title]),
    [['2027-05-01', { zh: '勞動節', en: 'Labour Day' }]],
  );
});
