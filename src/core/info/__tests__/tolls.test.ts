import * as fc from 'fast-check';

import { parseHongKongTime } from '../../../../test/support/infoItems';
import { BUNDLED_TUNNELS } from '../../tunnels/bundled';
import { isFreeTunnel, quotePrivateCarToll } from '../tolls';

const HOLIDAYS = ['2027-01-01'];
const getSchedule = (id) => BUNDLED_TUNNELS.find((tunnel) => tunnel.id === id).privateCarTolls;
const quoteToll = (id, time, holidays = HOLIDAYS) =>
  quotePrivateCarToll(getSchedule(id), holidays, parseHongKongTime(time));

test.each([
  ['western-harbour', '2027-01-07 07:29', 20, '2027-01-07 07:30', 22],
  ['western-harbour', '2027-01-07 07:33', 24, '2027-01-07 07:34', 26],
  ['western-harbour', '2027-01-07 08:07', 58, '2027-01-07 08:08', 60],
  ['western-harbour', '2027-01-07 10:42', 32, '2027-01-07 10:43', 30],
  ['cross-harbour', '2027-01-07 23:00', 20, '2027-01-08 07:30', 22],
  ['cross-harbour', '2027-01-09 09:00', 40, '2027-01-09 10:15', 38],
  ['cross-harbour', '2027-01-09 23:00', 20, '2027-01-10 10:11', 21],
  ['eastern-harbour', '2027-01-01 12:00', 25, '2027-01-01 19:15', 23],
  ['tai-lam', '2027-01-09 20:00', 18, '2027-01-11 07:15', 19],
])('%s at %s costs %d, then from %s %d', (id, time, hkd, nextTime, nextHkd) => {
  expect(quoteToll(id, time)).toEqual([
    { assumedDayType: null, hkd, nextChange: { at: parseHongKongTime(nextTime), hkd: nextHkd } },
  ]);
});

test('a flat toll has no next change, even without holidays', () => {
  expect(quoteToll('lion-rock', '2027-01-07 09:00', [])).toEqual([
    { assumedDayType: null, hkd: 8, nextChange: null },
  ]);
});

test("both tolls are quoted when only another year's holidays are loaded", () => {
  expect(quoteToll('western-harbour', '2027-01-07 09:00', ['2026-12-25'])).toMatchObject([
    { assumedDayType: 'weekday', hkd: 60 },
    { assumedDayType: 'holiday', hkd: 20 },
  ]);
});

test("a Sunday's toll is certain without holidays", () => {
  expect(quoteToll('western-harbour', '2027-01-10 12:00', [])).toMatchObject([
    { assumedDayType: null, hkd: 25 },
  ]);
});

test('a toll holds until its next change, and then has the announced value', async () => {
  const times = fc.integer({
    min: parseHongKongTime('2027-01-01 00:00'),
    max: parseHongKongTime('2027-12-01 00:00'),
  });
  const ids = fc.constantFrom('western-harbour', 'cross-harbour', 'tai-lam');
  await fc.assert(
    fc.property(ids, times, (id, now) => {
      const quoteAt = (time) => quotePrivateCarToll(getSchedule(id), HOLIDAYS, time)[0];
      const { hkd, nextChange } = quoteAt(now);
      expect(quoteAt(nextChange.at - 1).hkd).toBe(hkd);
      expect(quoteAt(nextChange.at).hkd).toBe(nextChange.hkd);
    }),
  );
});

test('a tunnel that bars private cars is not listed as free', () => {
  const freeIds = BUNDLED_TUNNELS.filter(isFreeTunnel).map(({ id }) => id);
  expect(freeIds).toContain('tseung-kwan-o');
  expect(freeIds).not.toContain('discovery-bay');
});
