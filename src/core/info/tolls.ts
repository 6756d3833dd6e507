import isEqual from 'fast-deep-equal';

import { sumHkd } from '../money';
import {
  combineDateAndTime,
  DAY_MS,
  formatIsoDate,
  getWeekdayIndex,
  MINUTE_MS,
  toMillis,
} from '../time';
import type { TollBand, Tunnel } from '../tunnels/tunnel';
import { parseClockMinutes } from './openingHours';

const RAMP_STEP_HKD = 2;
const RAMP_STEP_MINUTES = 2;
const SUNDAY = 6;

/** Longer than any run of holidays, on which Tai Lam's toll does not change. */
const SEARCH_DAY_COUNT = 8;

type TollSchedule = NonNullable<Tunnel['privateCarTolls']>;
type DayType = keyof TollSchedule;

export interface TollQuote {
  /** The type of day assumed, where the year's holidays are not loaded and it matters. */
  assumedDayType: DayType | null;
  hkd: number;
  nextChange: { at: number; hkd: number } | null;
}

/** Every toll of a day with the minute at which it starts, ramps included. */
function expandBands(bands: readonly TollBand[]): { minute: number; hkd: number }[] {
  return bands.flatMap(({ from, hkd, rampToHkd = hkd }, bandIndex) => {
    const endMinute = parseClockMinutes(bands[bandIndex + 1]?.from ?? '24:00');
    const stepCount = Math.ceil(Math.abs(rampToHkd - hkd) / RAMP_STEP_HKD);
    const stepHkd = Math.sign(rampToHkd - hkd) * RAMP_STEP_HKD;
    return Array.from({ length: stepCount + 1 }, (_, step) => ({
      minute: parseClockMinutes(from) + step * RAMP_STEP_MINUTES,
      hkd: step === stepCount ? rampToHkd : sumHkd([hkd, step * stepHkd]),
    })).filter(({ minute }) => minute < endMinute);
  });
}

function getDayType(time: number, holidayDates: readonly string[], fallback: DayType): DayType {
  const date = formatIsoDate(time);
  if (getWeekdayIndex(time) === SUNDAY || holidayDates.includes(date)) return 'holiday';
  const isYearLoaded = holidayDates.some((holiday) => holiday.startsWith(date.slice(0, 4)));
  return isYearLoaded ? 'weekday' : fallback;
}

function quoteToll(
  schedule: TollSchedule,
  holidayDates: readonly string[],
  now: number,
  assumedDayType: DayType,
): TollQuote {
  const midnight = toMillis(combineDateAndTime(formatIsoDate(now), '00:00'));
  let currentHkd = 0;
  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    const dayStart = midnight + dayOffset * DAY_MS;
    const bands = schedule[getDayType(dayStart, holidayDates, assumedDayType)];
    for (const { minute, hkd } of expandBands(bands)) {
      const at = dayStart + minute * MINUTE_MS;
      if (at <= now) currentHkd = hkd;
      else if (hkd !== currentHkd)
        return { assumedDayType, hkd: currentHkd, nextChange: { at, hkd } };
    }
  }
  return { assumedDayType, hkd: currentHkd, nextChange: null };
}

/**
 * A private car's toll at `now`. Gives a weekday and a holiday quote where they differ and
 * `holidayDates` (`YYYY-MM-DD`) has no date of the year in question.
 */
export function quotePrivateCarToll(
  schedule: TollSchedule,
  holidayDates: readonly string[],
  now: number,
): TollQuote[] {
  const weekday = quoteToll(schedule, holidayDates, now, 'weekday');
  const holiday = quoteToll(schedule, holidayDates, now, 'holiday');
  const isSame = weekday.hkd === holiday.hkd && isEqual(weekday.nextChange, holiday.nextChange);
  return isSame ? [{ ...weekday, assumedDayType: null }] : [weekday, holiday];
}

export function isFreeTunnel({ taxiTollHkd, privateCarTolls }: Tunnel): boolean {
  if (taxiTollHkd > 0 || privateCarTolls === null) return false;
  return [...privateCarTolls.weekday, ...privateCarTolls.holiday].every(
    (band) => band.hkd === 0 && !band.rampToHkd,
  );
}
