import { buildClosedShift } from '../../../../test/support/books';
import { toHongKongInstant } from '../../../../test/support/records';
import { getGoalProgress } from '../goal';

const GOAL = { netHkd: 10_000, shiftsPerWeek: 7 };
const EARLIER_SHIFT = buildClosedShift('2027-01-05 17:00', { incomeHkd: 7450, rentHkd: 450 });

const getProgressAt = (timeText, shifts = [], goal = GOAL) =>
  getGoalProgress(goal, [...shifts, EARLIER_SHIFT], Date.parse(toHongKongInstant(timeText)));

test('the shortfall is spread over the remaining shifts, today included', () => {
  expect(getProgressAt('2027-01-29 12:00')).toEqual({
    netHkd: 7000,
    shortfallHkd: 3000,
    remainingShiftCount: 3,
    requiredNetPerShiftHkd: 1000,
  });
});

test('the remaining shifts follow the number of shifts a week', () => {
  const progress = getProgressAt('2027-01-18 12:00', [], { ...GOAL, shiftsPerWeek: 3 });
  expect(progress.remainingShiftCount).toBe(6);
});

test('the required net is rounded up, so that meeting it reaches the goal', () => {
  expect(getProgressAt('2027-01-23 12:00').requiredNetPerShiftHkd).toBe(334);
});

test('a day whose shift has ended does not remain', () => {
  const shifts = [buildClosedShift('2027-01-29 05:00')];
  expect(getProgressAt('2027-01-29 18:00', shifts).remainingShiftCount).toBe(2);
});

test("the open shift's fares reduce the shortfall but not its own target", () => {
  const shifts = [buildClosedShift('2027-01-29 17:00', { endAt: null, incomeHkd: 400 })];
  expect(getProgressAt('2027-01-29 17:00', shifts)).toMatchObject({
    shortfallHkd: 2600,
    requiredNetPerShiftHkd: 1000,
  });
});

test('nothing is required once the goal is reached', () => {
  expect(getProgressAt('2027-01-10 12:00', [], { ...GOAL, netHkd: 7000 })).toMatchObject({
    shortfallHkd: 0,
    requiredNetPerShiftHkd: null,
  });
});

test("nothing is required after the month's last shift", () => {
  const shifts = [buildClosedShift('2027-01-31 05:00')];
  expect(getProgressAt('2027-01-31 18:00', shifts)).toMatchObject({
    shortfallHkd: 3000,
    requiredNetPerShiftHkd: null,
  });
});
