import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildDocument, buildElement } from '../../../../dev/services/feeds/xml';
import { parseFeed, toHongKongInstant } from './feedFiles';

const CLOSURE =
  'Due to a fire , all lanes of Aberdeen Tunnel (Wan Chai bound) are closed to all traffic.';

const buildOlderFeed = (fields) =>
  buildDocument('body', [buildElement('message', { msgID: 1, CurrentStatus: 3, ...fields })]);
const buildNewerFeed = (...messages) =>
  buildDocument(
    'list',
    messages.map((fields) =>
      buildElement('message', {
        INCIDENT_NUMBER: 'IN-1',
        ANNOUNCEMENT_DATE: '2027-03-01T22:01:00',
        CONTENT_EN: CLOSURE,
        ...fields,
      }),
    ),
  );

for (const [text, ...expected] of [
  [CLOSURE, 'incident', 'full', true],
  [
    'Due to a crash , the Cross-Harbour Tunnel (Kowloon bound) is closed.',
    'incident',
    'full',
    true,
  ],
  [
    'Due to a crash , the fast lane of Tolo Highway near Science Park is closed.',
    'incident',
    'partial',
    true,
  ],
  ['All lanes of Wing On Street near Lion Rock Tunnel are closed.', 'incident', 'full', false],
  ['Wing On Street (Aberdeen Tunnel bound) is closed.', 'incident', 'full', false],
  [
    'Wing On Street is closed.\nCross Harbour Tunnel Route No. 101 is diverted.',
    'incident',
    'full',
    false,
  ],
  [
    'The slow lane of Tolo Highway which was closed is re-opened to all traffic.',
    'cleared',
    null,
    true,
  ],
  [
    'The fast lane of Tolo Highway is re-opened. The slow lane is still closed.',
    'incident',
    'partial',
    true,
  ],
  ['Traffic on Gloucester Road is busy.', 'incident', null, true],
  ['Shing Mun Tunnel will be temporarily closed on Sunday.', 'notice', null, true],
  ['Shing Mun Tunnels (Tsuen Wan bound) are closed.', 'incident', 'full', true],
  ['Due to flooding, MTR Wong Tai Sin Station is closed.', 'notice', null, false],
  ['因交通意外，大老山隧道(往九龍方向)的全線現已封閉。', 'incident', 'full', true],
  ['較早前因交通意外而封閉的吐露港公路(往大埔方向)的快線現已解封。', 'cleared', null, true],
]) {
  test(`${JSON.stringify(text)} has status, closure and major road ${expected}`, () => {
    const element = /^[A-Z]/.test(text) ? 'EngText' : 'ChinText';
    const [item] = parseFeed('td-traffic', buildOlderFeed({ [element]: text }));
    assert.deepEqual([item.status, item.closure, item.isMajorRoad], expected);
  });
}

test('the title is the road and direction in both languages', () => {
  const ChinText = '因火警，香港仔隧道(往灣仔方向)的全線現已封閉。';
  const [item] = parseFeed('td-traffic', buildOlderFeed({ ChinText, EngText: CLOSURE }));
  assert.deepEqual(item.title, {
    zh: '香港仔隧道(往灣仔方向)',
    en: 'Aberdeen Tunnel (Wan Chai bound)',
  });
});

test('radicals become the characters that they stand for', () => {
  const [item] = parseFeed('td-traffic', buildOlderFeed({ ChinText: '\u2ed8衣巴\u2f20，改道' }));
  assert.equal(item.body.zh, '青衣巴士，改道');
});

test("the older feed's file time is not taken as the incident's", () => {
  const feed = buildOlderFeed({ EngText: CLOSURE, ReferenceDate: '2027/3/1 下午 01:10:11' });
  assert.equal(parseFeed('td-traffic', feed)[0].validFrom, null);
});

test("the newer feed's time is Hong Kong's", () => {
  assert.equal(
    parseFeed('td-traffic', buildNewerFeed({}))[0].validFrom,
    toHongKongInstant('2027-03-01 22:01'),
  );
});

test("an incident's latest update decides, wherever it is in the file", () => {
  const closed = { INCIDENT_STATUS_EN: 'CLOSED', ANNOUNCEMENT_DATE: '2027-03-01T23:00:00' };
  const statuses = parseFeed('td-traffic', buildNewerFeed(closed, {})).map((item) => item.status);
  assert.deepEqual(statuses, ['cleared']);
});

test('a message in both feeds is listed once', () => {
  assert.equal(
    parseFeed('td-traffic', buildOlderFeed({ EngText: CLOSURE }), buildNewerFeed({})).length,
    1,
  );
});

test('a well-formed feed may have no messages', () => {
  assert.deepEqual(parseFeed('td-traffic', '<body xmlns="urn:td">\n</body>', '<list/>'), []);
});

test('an error page does not pass as a feed with no messages', () => {
  for (const page of ['<html><body/></html>', '<body><h1>Down</h1></body>', '<body>Down</body>']) {
    assert.throws(() => parseFeed('td-traffic', page), /^Error: feed/);
  }
});

test('a tunnel named in a direction without brackets does not make the road major', () => {
  const text = 'Part of the lanes of Hong Chong Road Cross Harbour Tunnel bound is closed.';
  const feed = `<body><message><msgID>1</msgID><EngText>${text}</EngText></message></body>`;
  assert.partialDeepStrictEqual(parseFeed('td-traffic', feed), [
    { title: { en: 'Hong Chong Road (Cross Harbour Tunnel bound)' }, isMajorRoad: false },
  ]);
});
