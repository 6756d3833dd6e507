import { getWeekdayIndex } from '@/core/time';

import { findWeekdays, getMonthNumber, getStartOfDate, MONTH_NAME } from '../parsing/dates';

/** Tests a `YYYY-MM-DD` date. */
export type DateFilter = (date: string) => boolean;

const DAY_RANGE = /(?<![\d/])(\d{1,2})(?:\/(\d{1,2}))?(?:-(\d{1,2})(?:\/(\d{1,2}))?)?/g;

/** Rewrites every date in `text` as `day` or `day/month`, and every range with a bare hyphen. */
function simplifyDates(text: string): string {
  return text
    .replace(/\([^()\d]*\)/g, ' ')
    .replace(/\b\d{4}\/(\d{1,2})\/(\d{1,2})/g, '$2/$1')
    .replace(/[./]?\d{4}/g, '')
    .replace(/(?<=\d)\.(?=\d)/g, '/')
    .replace(new RegExp(MONTH_NAME, 'gi'), (name) => `/${getMonthNumber(name)}`)
    .replace(/\bto\b|–/gi, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-/]) ?/g, '$1');
}

/** Matches the days in prose such as `21-22, 24 Jan 2025`. Null where it lists none. */
export function parseDayList(text: string): DateFilter | null {
  const matches = [...simplifyDates(text).matchAll(DAY_RANGE)];
  if (matches.length === 0) return null;

  // A day without a month takes the next month that is written.
  let followingMonth: string | undefined;
  const ranges = matches
    .reverse()
    .map(([, firstDay, firstMonth, lastDay = firstDay, lastMonth]) => {
      const endMonth = lastMonth ?? firstMonth ?? followingMonth;
      followingMonth = firstMonth ?? endMonth;
      return { firstDay, startMonth: followingMonth, lastDay, endMonth };
    });

  return (date) => {
    const [, month, day] = date.split('-');
    const toOrdinal = (monthText = month, dayText = day): number =>
      Number(monthText) * 100 + Number(dayText);
    const ordinal = toOrdinal();
    return ranges.some(({ firstDay, startMonth, lastDay, endMonth }) => {
      const [start, end] = [toOrdinal(startMonth, firstDay), toOrdinal(endMonth, lastDay)];
      return start <= end ? ordinal >= start && ordinal <= end : ordinal >= start || ordinal <= end;
    });
  };
}

/** Matches the weekdays in `(Every Mon)`. Null where `text` has no weekly pattern. */
export function parseWeeklyPattern(text: string): DateFilter | null {
  const weekdays = findWeekdays(text.match(/\bevery [^()\d]*/gi)?.join(' ') ?? '');
  return weekdays && ((date) => weekdays.includes(getWeekdayIndex(getStartOfDate(date))));
}

/** Matches the years from the first to the last that `text` names. Null where it names none. */
export function parseYearRange(text: string): DateFilter | null {
  const years = text.match(/\b20\d\d\b/g)?.map(Number);
  if (!years) return null;
  return (date) => {
    const year = Number(date.slice(0, 4));
    return year >= Math.min(...years) && year <= Math.max(...years);
  };
}
