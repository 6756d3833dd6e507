import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';

import { completeDrafts } from '../../info/items';
import { parseCsv } from '../csv/parseCsv';
import { toHongKongInstant } from './feedFiles';

const parseItems = (kind, text, dateOrder) =>
  completeDrafts('csv', parseCsv({ name: 'file.csv', text }, kind, dateOrder).drafts, 0);

const HEADER = 'title_zh,title_en,price,month,lat,lng';
const ROW = '永安街,"Wing On, East",4.19,2027-03,22.36,114.13';

for (const [name, text] of Object.entries({
  'semicolons and decimal commas':
    'title_zh;title_en;price;month;lat;lng\n永安街;Wing On, East;4,19;2027-03;22,36;114,13',
  tabs: 'title_zh\ttitle_en\tprice\tmonth\tlat\tlng\n永安街\tWing On, East\t4.19\t2027-03\t22.36\t114.13',
  'a title, empty rows and CRLF': `LPG price list,,\r\n\r\n${HEADER}\r\n,,,,,\r\n${ROW}\r\n\r\n`,
  'a separator hint': `sep=,\n${HEADER}\n${ROW}`,
  'a repeated header': `${HEADER}\n${ROW}\n${HEADER}`,
  'other header spellings': `中文名稱, Name (English) ,PRICE (HK$),Month,Latitude,Longitude\n${ROW}`,
  'a currency sign and a month name': `${HEADER}\n永安街, "Wing On, East",HK$ 4.19,Mar-27,22.36,114.13`,
  'full-width digits and a Chinese month': `${HEADER}\n永安街,"Wing On, East",４.１９,2027年3月,22.36,114.13`,
  'a number in exponent form': `${HEADER}\n${ROW.replace('4.19', '4.19E+00')}`,
  'unknown and empty columns': `${HEADER},checked,,\n${ROW},yes,,`,
})) {
  test(`a file with ${name} reads like the clean one`, () => {
    assert.deepEqual(parseItems('lpg', text), parseItems('lpg', `${HEADER}\n${ROW}\n`));
  });
}

for (const [name, text, cause] of [
  ['no header', ROW, /no header row/],
  ['no rows', HEADER, /no rows/],
  ['no price column', 'title\nA', /no "priceHkd" column/],
  ['two price columns', 'title,price,value\nA,1,2', /"price" and "value" mean the same/],
  [
    'a bad price',
    'Prices\n\ntitle,price\nA,4\nB,four',
    /row 5, column "price": expected a number.*"four"/,
  ],
  ['an empty title', 'title,price\n,4', /row 2, column "title": the cell is empty/],
  ['swapped coordinates', 'title,price,lat,lng\nA,4,114.1,22.3', /column "lat": expected degrees/],
  ['one coordinate', 'title,price,lat,lng\nA,4,22.3,', /row 2: expected both lat and lng/],
  ['an unquoted comma', 'title,price\nA,4,19', /row 2: 3 cells under 2 headers/],
  ['a cut-off row', 'title,price,brand\nA,4.1', /row 2: .*cut off/],
  ['an unclosed quote', 'title,price\nA,4\n"B', /row 3: Quote Not Closed/],
  ['a repeated id', 'id,title,price\n1,A,4\n1,B,4', /row 3: the id "1" is used twice/],
  ['an endless row', `title,price${','.repeat(1e6)}`, /row 1: Max Record Size/],
  ['too many rows', `title,price\n${'A,4\n'.repeat(5001)}`, /limit of 5000/],
]) {
  test(`a file with ${name} is refused with the cause`, () => {
    assert.throws(() => parseItems('lpg', text), cause);
  });
}

for (const date of [
  '2027/3/25',
  '20270325',
  '46471',
  '25/3/2027',
  '3/25/27',
  '25.03.2027',
  '25-Mar-27',
  '"March 25, 2027"',
  '2027年3月25日',
  '2027-03-25 00:00:00',
]) {
  test(`the date ${date} is 25 March 2027`, () => {
    assert.equal(parseItems('holiday', `title,date\nA,${date}`)[0].date, '2027-03-25');
  });
}

test('an ambiguous date is refused with the way to settle it', () => {
  assert.throws(
    () => parseItems('holiday', 'title,date\nA,1/2/2027'),
    /row 2.*"1\/2\/2027".*--date-order/,
  );
});

test('the date order option settles an ambiguous date', () => {
  assert.equal(parseItems('holiday', 'title,date\nA,1/2/2027', 'mdy')[0].date, '2027-01-02');
});

test('another date in the file settles an ambiguous one', () => {
  assert.equal(parseItems('holiday', 'title,date\nA,1/2/2027\nB,25/12/2027')[0].date, '2027-02-01');
});

const EVENING = toHongKongInstant('2027-03-25 20:15');

for (const [kind, text, expected] of [
  ['lpg', `${HEADER}\n${ROW}`, { priceHkd: 4.19, priceMonth: '2027-03', lat: 22.36 }],
  [
    'traffic',
    'title,valid to\n封路,2027-03-25',
    { title: { zh: '封路' }, validTo: '2027-03-25T16:00:00.000Z' },
  ],
  [
    'flight',
    'origin,flight,scheduled,status\nOsaka,cx 005 / JL7001,2027-03-25 8:15 PM,At gate',
    { flightNos: ['CX5', 'JL7001'], scheduledAt: EVENING, status: 'atGate' },
  ],
  [
    'toilet',
    'name,address,hours\nPier,1 Pier Road,0700-2300',
    { body: { en: '1 Pier Road' }, hours: [{ to: '23:00' }] },
  ],
  [
    'stand',
    'title,taxis,cross harbour\nPier,red,Yes',
    { taxiTypes: ['urbanTaxi'], isCrossHarbour: true },
  ],
  [
    'border',
    'title,code,taxis\nBay,sbc,"紅, 綠"',
    { type: 'crossing', code: 'SBC', taxiTypes: ['urbanTaxi', 'ntTaxi'] },
  ],
  ['fleet', 'title,planned\nAmigo,"1,000"', { plannedTaxiCount: 1000 }],
  [
    'event',
    'title,date,start,end\nGig,2027-03-25,20:15,00:30',
    { occurrences: [{ startAt: EVENING, endAt: '2027-03-25T16:30:00.000Z' }] },
  ],
  [
    'event',
    'title,validFrom,validTo\nFair,2027-03-25,2027-03-26',
    { occurrences: [{ date: '2027-03-25' }, { date: '2027-03-26' }] },
  ],
  [
    'tunnel',
    'title,taxi toll\n紅隧,30',
    { definition: { id: 'cross-harbour', taxiTollHkd: 30, portals: BUNDLED_TUNNELS[0].portals } },
  ],
]) {
  test(`${kind} items are read from the columns ${text.split('\n')[0]}`, () => {
    assert.partialDeepStrictEqual(parseItems(kind, text)[0], { kind, ...expected });
  });
}

for (const [scheduled, estimated, expected] of [
  ['23:50', '00:20', '2027-03-26 00:20'],
  ['00:05', '23:45', '2027-03-24 23:45'],
  ['08:00', '10pm', '2027-03-25 22:00'],
  ['08:00', '2027-03-27 09:00', '2027-03-27 09:00'],
]) {
  test(`a flight due on 25 March at ${scheduled}, estimated ${estimated}, arrives ${expected}`, () => {
    const text = `title,flight,date,scheduled,estimated\nOsaka,CX5,2027-03-25,${scheduled},${estimated}`;
    assert.partialDeepStrictEqual(parseItems('flight', text), [
      { estimatedAt: toHongKongInstant(expected), status: 'estimated' },
    ]);
  });
}
