import * as fc from 'fast-check';

import { buildInfoItem, parseHongKongTime } from '../../../../test/support/infoItems';
import { createOpenStateResolver } from '../openingHours';
import { admitsTaxi, excludeClosed, filterItems, sortPlaces } from '../places';

const buildPeriod = (from, to, weekdays = null) => ({ from, to, weekdays });
const listIds = (items) => items.map(({ id }) => id);

describe('opening hours', () => {
  const overnight = [buildPeriod('22:00', '07:00')];
  const weekendNights = [buildPeriod('00:00', '05:00', [5, 6])];
  const peaks = [buildPeriod('07:00', '10:00'), buildPeriod('16:00', '19:00')];
  const splitAtMidnight = [buildPeriod('00:00', '02:00'), buildPeriod('20:00', '24:00')];

  test.each([
    ['overnight, after midnight', overnight, '2027-01-07 03:00', 'open', '2027-01-07 07:00'],
    ['overnight, at closing time', overnight, '2027-01-07 07:00', 'closed', '2027-01-07 22:00'],
    ['weekends, on a Thursday', weekendNights, '2027-01-07 03:00', 'closed', '2027-01-09 00:00'],
    ['between two periods', peaks, '2027-01-07 12:00', 'closed', '2027-01-07 16:00'],
    ['periods that touch', splitAtMidnight, '2027-01-07 23:00', 'open', '2027-01-08 02:00'],
    ['all day', [buildPeriod('00:00', '24:00')], '2027-01-07 23:59', 'open', null],
    ['a full day from 06:00', [buildPeriod('06:00', '06:00')], '2027-01-07 05:00', 'open', null],
    ['never open', [], '2027-01-07 12:00', 'suspended', null],
    ['not known', null, '2027-01-07 12:00', 'unknown', null],
  ])('%s', (_title, hours, time, status, changeTime) => {
    expect(createOpenStateResolver(parseHongKongTime(time))(hours)).toMatchObject({
      status,
      changesAt: changeTime && parseHongKongTime(changeTime),
    });
  });

  test('the status holds until changesAt, and then differs', async () => {
    const clockTimes = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);
    const weekdays = fc.option(fc.uniqueArray(fc.nat(6), { minLength: 1 }));
    const periods = fc.array(fc.record({ from: clockTimes, to: clockTimes, weekdays }), {
      maxLength: 3,
    });
    await fc.assert(
      fc.property(periods, fc.integer({ min: 1.7e12, max: 1.9e12 }), (hours, now) => {
        const { status, changesAt } = createOpenStateResolver(now)(hours);
        fc.pre(changesAt !== null);
        expect(createOpenStateResolver(changesAt - 1)(hours).status).toBe(status);
        expect(createOpenStateResolver(changesAt)(hours).status).not.toBe(status);
      }),
    );
  });
});

describe('toilets', () => {
  const toilets = [
    { id: 'no-district', lat: 22.4, lng: 114.17 },
    { id: 'wan-chai', district: { en: 'Wan Chai', zh: '灣仔' }, lat: 22.28, lng: 114.17 },
    { id: 'no-position', district: { en: 'Eastern', zh: '東區' }, title: { en: "King's Road" } },
  ].map((fields) => buildInfoItem('toilet', fields));

  test('sort by distance, with unplaced ones last', () => {
    const sorted = sortPlaces(toilets, { lat: 22.3, lng: 114.17 });
    expect(listIds(sorted)).toEqual(['wan-chai', 'no-district', 'no-position']);
  });

  test('sort by district without a position', () => {
    expect(listIds(sortPlaces(toilets, null))).toEqual(['no-position', 'wan-chai', 'no-district']);
  });

  test.each([
    ['灣仔', ['wan-chai']],
    ['wanchai', ['wan-chai']],
    ['ＷＡＮ　ＣＨＡＩ', ['wan-chai']],
    ['king’s 東區', ['no-position']],
    ['king 灣仔', []],
  ])('the query %s finds %j', (query, expectedIds) => {
    expect(listIds(filterItems(toilets, query))).toEqual(expectedIds);
  });

  test.each([
    [{ from: null, to: null }, 0],
    [{ from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' }, 0],
    [{ from: null, to: '2027-01-01T00:00:00Z' }, 1],
    [{ from: '2027-02-01T00:00:00Z', to: null }, 1],
  ])('the closure %j leaves %d open', (closure, expectedCount) => {
    const toilet = buildInfoItem('toilet', { hours: [buildPeriod('00:00', '24:00')], closure });
    expect(excludeClosed([toilet], parseHongKongTime('2027-01-07 12:00'))).toHaveLength(
      expectedCount,
    );
  });
});

test.each([
  [['urbanTaxi', 'ntTaxi'], true],
  [['urbanTaxi'], false],
  [[], true],
])('a stand for %j admits a New Territories taxi: %s', (taxiTypes, expected) => {
  expect(admitsTaxi(buildInfoItem('stand', { taxiTypes }), 'ntTaxi')).toBe(expected);
});
