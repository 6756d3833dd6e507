import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ALL_DAY, parseOpeningHours } from '../parsing/openingHours';
import { parseFeed, toHongKongInstant } from './feedFiles';

const buildToiletXml = (edition, name, remarks = 'N/A') => `
  <DATA><generation_date>2027-03-01</generation_date><fehd_service_locations>
    <map><mapID>1</mapID><map_type>toilet</map_type><map_coordinate>22.3,114.2</map_coordinate>
      <name_${edition}>${name}</name_${edition}><remarks_${edition}>${remarks}</remarks_${edition}></map>
    <map><mapID>2</mapID><map_type>market</map_type><name_${edition}>A<br />B</name_${edition}></map>
  </fehd_service_locations></DATA>`;

const buildGeoJson = (...rows) => ({
  features: rows.map((properties) => ({ geometry: { coordinates: [114.2, 22.3] }, properties })),
});
const parseStand = (Status_EN) =>
  parseFeed('td-stands', buildGeoJson({ OBJECTID: 1, Location_EN: 'Pier', Status_EN }))[0];
const buildPeriod = (from, to, weekdays = null) => ({ from, to, weekdays });

test('the editions of the toilet XML merge, and Traditional wins over Simplified', () => {
  const files = [
    buildToiletXml('c', '公廁'),
    buildToiletXml('s', '公厕'),
    buildToiletXml('e', 'A &amp; B'),
  ];
  assert.deepEqual(
    parseFeed('fehd-toilets', ...files).map((item) => item.title),
    [{ zh: '公廁', en: 'A & B' }],
  );
});

test('the GeoJSON gives its toilets and no other facility', () => {
  const feed = buildGeoJson(
    { ID: '1', Type: 'PUBLIC TOILETS', 'Facility Name': 'Pier', District: 'CENTRAL AND WESTERN' },
    { ID: '2', Type: 'CREMATORIA', 'Facility Name': 'Hill' },
  );
  assert.deepEqual(
    parseFeed('fehd-toilets', feed).map(({ district, lat, lng }) => [district.en, lat, lng]),
    [['Central and Western', 22.3, 114.2]],
  );
});

for (const [remarks, from, to] of [
  ['暫停服務日期: 2027年2月6日至2027年12月2日', '2027-02-06', '2027-12-03'],
  ['暂停服务日期: 2027年4月1日', '2027-04-01', null],
  ['暂停服务日期: 2026年4月1日至2027年1月5日', '2026-04-01', null],
  ['公廁已永久關閉', null, null],
  ['Service suspended from 6 February 2027 to 2 December 2027', '2027-02-06', '2027-12-03'],
  ['Temporarily closed until 02/12/2027', null, '2027-12-03'],
]) {
  test(`the remark "${remarks}" closes a toilet from ${from} to ${to}`, () => {
    const toMidnight = (date) => date && toHongKongInstant(`${date} 00:00`);
    const [toilet] = parseFeed('fehd-toilets', buildToiletXml('c', '公廁', remarks));
    assert.deepEqual(toilet.closure, { from: toMidnight(from), to: toMidnight(to) });
  });
}

test('a reopening does not close a toilet', () => {
  assert.equal(
    parseFeed('fehd-toilets', buildToiletXml('s', '公厕', '2027年2月14日重新开放'))[0].closure,
    null,
  );
});

for (const marker of ['N/A', 'N.A.', '???', '']) {
  test(`the remark "${marker}" is blank`, () => {
    assert.equal(parseFeed('fehd-toilets', buildToiletXml('e', 'Pier', marker))[0].remarks, null);
  });
}

for (const [status, ...expected] of [
  ['Urban Taxi Stand', ['urbanTaxi'], false, ALL_DAY],
  ['Both of Urban and NT Taxi Stand', ['urbanTaxi', 'ntTaxi'], false, ALL_DAY],
  ['Lantau Taxi Stand', ['lantauTaxi'], false, ALL_DAY],
  ['Urban and Cross Harbour Taxi Stands', ['urbanTaxi'], true, ALL_DAY],
  [
    'Cross Harbour Taxi Stand\n(2200-0700 daily)',
    ['urbanTaxi'],
    true,
    [buildPeriod('22:00', '07:00')],
  ],
  ['Fleet Stop (race days)', [], false, null],
]) {
  test(`the stand ${JSON.stringify(status)} has its types and hours`, () => {
    const stand = parseStand(status);
    assert.deepEqual([stand.taxiTypes, stand.isCrossHarbour, stand.hours], expected);
  });
}

for (const [text, expected] of [
  ['24 小時', ALL_DAY],
  ['24小时', ALL_DAY],
  ['二十四小時', ALL_DAY],
  ['closed', []],
  ['6:30am to 10pm', [buildPeriod('06:30', '22:00')]],
  ['0700-1000; 1600-1900 daily', [buildPeriod('07:00', '10:00'), buildPeriod('16:00', '19:00')]],
  ['0000-0500 on Sat & Sun', [buildPeriod('00:00', '05:00', [5, 6])]],
  [
    'Mon-Wed 0700-1900; Sun 0900-1200',
    [buildPeriod('07:00', '19:00', [0, 1, 2]), buildPeriod('09:00', '12:00', [6])],
  ],
  ['0700-1900 except Sundays', null],
  ['0700-2900', null],
]) {
  test(`the hours "${text}" are ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseOpeningHours(text), expected);
  });
}
