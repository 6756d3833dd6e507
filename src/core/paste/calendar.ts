import { DAY_MS, toWallClock, type Time } from '../time';

/** A Hong Kong date as the count of days since 1970-01-01. */
export type DayNumber = number;

export function getDayNumber(time: Time): DayNumber {
  return Math.floor(toWallClock(time).valueOf() / DAY_MS);
}

/** Null for a date that does not exist. `month` is 1 to 12, and `year` may have two digits. */
export function createDayNumber(year: number, month: number, day: number): DayNumber | null {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.getTime() / DAY_MS : null;
}

/** Milliseconds since the Unix epoch at the Hong Kong midnight that starts `day`. */
export function getDayStart(day: DayNumber): number {
  return day * DAY_MS - toWallClock(0).valueOf();
}
