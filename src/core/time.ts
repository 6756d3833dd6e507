import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HONG_KONG_ZONE = 'Asia/Hong_Kong';
const HONG_KONG_OFFSET_MS = 8 * HOUR_MS;

/** ISO 8601 in UTC with milliseconds. In this one form, string order is time order. */
export type Instant = string;

/** An instant, or milliseconds since the Unix epoch. */
export type Time = Instant | number;

export function toMillis(time: Time): number {
  return typeof time === 'number' ? time : Date.parse(time);
}

export function toInstant(time: Time): Instant {
  return new Date(time).toISOString();
}

/** `candidate`, or 1 ms after `previous` where that is later. */
export function ensureAfter(candidate: Time, previous: Time): Instant {
  return toInstant(Math.max(toMillis(candidate), toMillis(previous) + 1));
}

/** A UTC-mode Dayjs whose fields read as Hong Kong's wall clock, whatever the device's zone. */
export function toWallClock(time: Time): Dayjs {
  return dayjs.utc(toMillis(time) + HONG_KONG_OFFSET_MS);
}

export function fromWallClock(wallClock: Dayjs): Instant {
  return toInstant(wallClock.valueOf() - HONG_KONG_OFFSET_MS);
}

/** The Hong Kong date as `YYYY-MM-DD`. */
export function formatIsoDate(time: Time): string {
  return toInstant(toMillis(time) + HONG_KONG_OFFSET_MS).slice(0, 10);
}

/** The Hong Kong time of day as `HH:mm`. */
export function formatClockTime(time: Time): string {
  return toInstant(toMillis(time) + HONG_KONG_OFFSET_MS).slice(11, 16);
}

/** The instant of a Hong Kong `YYYY-MM-DD` date and `HH:mm` time. */
export function combineDateAndTime(isoDate: string, clockTime: string): Instant {
  return fromWallClock(dayjs.utc(`${isoDate}T${clockTime}`));
}

/** 0 for Monday to 6 for Sunday, in Hong Kong. */
export function getWeekdayIndex(time: Time): number {
  return (toWallClock(time).day() + 6) % 7;
}
