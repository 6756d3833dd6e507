import type { i18n as I18n } from 'i18next';

import type { Period } from '@/core/periods';
import { toMillis, toWallClock } from '@/core/time';

import { getFormats } from './formats';

/** `2026/27`, as the Inland Revenue Department writes a year of assessment. */
export function formatTaxYear({ startAt, endAt }: Period): string {
  return `${toWallClock(startAt).format('YYYY')}/${toWallClock(endAt).format('YY')}`;
}

function formatWeek({ startAt, endAt }: Period, now: number, { t, language }: I18n): string {
  const { formatDate, formatMonthDay } = getFormats(language);
  const lastMs = toMillis(endAt) - 1;
  const [first, last] = [toWallClock(startAt), toWallClock(lastMs)];
  const formatBound = last.year() < toWallClock(now).year() ? formatDate : formatMonthDay;
  if (first.date() === last.date()) return formatBound(startAt);
  return t(first.month() === last.month() ? 'books.rangeInMonth' : 'books.range', {
    start: formatBound(startAt),
    end: formatBound(lastMs),
    startMonthDay: formatMonthDay(startAt),
    endMonthDay: formatMonthDay(lastMs),
    startDay: first.date(),
    endDay: last.date(),
  });
}

/** `Wed 6 Jan`, `4–10 Jan`, `January 2027` or `2026/27`. A week of an earlier year has its year. */
export function formatPeriodName(period: Period, now: number, i18n: I18n): string {
  const { formatDay, formatMonth } = getFormats(i18n.language);
  switch (period.unit) {
    case 'day':
      return formatDay(period.startAt);
    case 'week':
      return formatWeek(period, now, i18n);
    case 'month':
      return formatMonth(period.startAt);
    case 'taxYear':
      return formatTaxYear(period);
  }
}

/** Short enough to stand under a bar: `W` for a day, `4–10` for a week and `1` for a month. */
export function formatPeriodCaption({ unit, startAt, endAt }: Period, language: string): string {
  if (unit === 'day') return getFormats(language).formatWeekdayInitial(startAt);
  if (unit !== 'week') return toWallClock(startAt).format('M');
  const firstDay = toWallClock(startAt).date();
  const lastDay = toWallClock(toMillis(endAt) - 1).date();
  return firstDay === lastDay ? String(firstDay) : `${firstDay}–${lastDay}`;
}
