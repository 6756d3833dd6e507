import { z } from 'zod';

import { combineDateAndTime, DAY_MS, toInstant, toMillis, type Instant } from '@/core/time';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const MONTH_NAME = `(?:${MONTH_NAMES.join('|')})[a-z]{0,6}`;
export const WEEKDAY_NAME = `\\b(?:${WEEKDAY_NAMES.join('|')})(?:s|nes|rs?|ur)?(?:days?)?\\b`;

const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?<year>\\d{4}|\\d{2})';
const DATE_PATTERNS = [
  `(?<year>\\d{4}) ?[-/.年] ?(?<month>\\d{1,2}) ?[-/.月] ?${DAY} ?日?`,
  '(?<year>\\d{4})(?<month>\\d{2})(?<day>\\d{2})',
  `${DAY}[- ]?(?<month>${MONTH_NAME})[-., ]{0,2}${YEAR}`,
  `(?<month>${MONTH_NAME})\\.? ${DAY},? ${YEAR}`,
  `${DAY}[-/.](?<month>\\d{1,2})[-/.]${YEAR}`,
].map((pattern) => new RegExp(`(?<!\\d)${pattern}(?<! )(?!(?<=\\d)\\d)`, 'gi'));

const CLOCK_TIME =
  /^(上午|下午)? ?(\d{1,2})(?:[:.]?(\d{2}))?(?::(\d{2})(?:\.\d+)?)? ?(am|pm|nn|noon)?$/i;

const isoDateSchema = z.iso.date();
const zonedTimeSchema = z.iso.datetime({ offset: true });

export interface DateMatch {
  /** `YYYY-MM-DD`. */
  date: string;
  index: number;
  length: number;
}

/** 1 to 12, from a number or an English name. */
export function getMonthNumber(text: string): number {
  return Number(text) || MONTH_NAMES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** The valid dates in `text`, in order of position. `1/2/2027` is read day first. */
export function findDates(text: string): DateMatch[] {
  return DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .map(({ groups: { year = '', month = '', day = '' } = {}, index, 0: matched }) => ({
      date: `${year.padStart(4, '20')}-${padNumber(getMonthNumber(month))}-${padNumber(day)}`,
      index,
      length: matched.length,
    }))
    .filter(({ date }) => isoDateSchema.safeParse(date).success)
    .sort((left, right) => left.index - right.index);
}

export function parseDate(text: string): string | null {
  return findDates(text).find((match) => match.length === text.length)?.date ?? null;
}

/** `8:15pm`, `2015` or `下午8:15` as `20:15`. The end of the day is `24:00`. */
export function parseClockTime(text: string): string | null {
  const [, prefix, hourText, minute = '00', , suffix] = CLOCK_TIME.exec(text) ?? [];
  if (hourText === undefined) return null;
  const halfOfDay = (prefix ?? suffix)?.toLowerCase();
  let hour = Number(hourText);
  if (halfOfDay && hour <= 12) hour = (hour % 12) + (['am', '上午'].includes(halfOfDay) ? 0 : 12);
  const time = `${padNumber(hour)}:${minute}`;
  return time <= '24:00' && minute < '60' ? time : null;
}

/** A date and a time, in Hong Kong unless the text carries its own offset. */
export function parseDateTime(text: string): Instant | null {
  const zonedTime = text.replace(' ', 'T').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
  if (zonedTimeSchema.safeParse(zonedTime).success) return toInstant(zonedTime);
  const [match] = findDates(text);
  if (match?.index !== 0) return null;
  const timeText = text.slice(match.length).replace(/^(T|,? )/, '');
  const time = parseClockTime(timeText);
  const seconds = CLOCK_TIME.exec(timeText)?.[4] ?? '00';
  return time && combineDateAndTime(match.date, `${time}:${seconds}`);
}

export function getStartOfDate(date: string): Instant {
  return combineDateAndTime(date, '00:00');
}

export function getEndOfDate(date: string): Instant {
  return addOneDay(getStartOfDate(date));
}

export function addOneDay(instant: Instant): Instant {
  return toInstant(toMillis(instant) + DAY_MS);
}

/** The weekdays that `text` names, singly or as ranges, 0 for Monday. Null where it names none. */
export function findWeekdays(text: string): number[] | null {
  const getIndex = (name: string): number => WEEKDAY_NAMES.indexOf(name.slice(0, 3).toLowerCase());
  const pattern = new RegExp(`(${WEEKDAY_NAME})(?: ?(?:-|–|to) ?(${WEEKDAY_NAME}))?`, 'gi');
  const weekdays = [...text.matchAll(pattern)].flatMap(([, first = '', last = first]) => {
    const dayCount = ((getIndex(last) - getIndex(first) + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, offset) => (getIndex(first) + offset) % 7);
  });
  return weekdays.length > 0 ? [...new Set(weekdays)].sort() : null;
}
