import type { OpeningPeriod } from '@/core/contract/info';

import { findWeekdays, parseClockTime, WEEKDAY_NAME } from './dates';

export const ALL_DAY: OpeningPeriod[] = [{ from: '00:00', to: '24:00', weekdays: null }];

const ALL_DAY_TEXT = /^((24|二十四) ?(h|hrs?|hours?|小[時时])( daily)?|全日)$/i;
const CLOSED_TEXT = /^(closed|suspended|關閉|暫停)$/i;
const TIME = '\\d{1,2}(?:[:.]?\\d{2}(?: ?[ap]m)?| ?[ap]m)';
const TIME_RANGE = new RegExp(`(${TIME}) ?(?:[-–—~至]|to) ?(${TIME})`, 'gi');
const KNOWN_WORDS = new RegExp(
  `${WEEKDAY_NAME}|\\b(daily|on|and|to|from|hrs|hours|only)\\b|每日`,
  'gi',
);

/**
 * Reads `24 hours`, `closed`, `0700-1000; 1600-1900 daily` or `0000-0500 on Sat & Sun`. Returns
 * null for text with any other condition, such as an exception for holidays.
 */
export function parseOpeningHours(published: string): OpeningPeriod[] | null {
  const text = published.normalize('NFKC').trim();
  if (ALL_DAY_TEXT.test(text)) return ALL_DAY;
  if (CLOSED_TEXT.test(text)) return [];
  if (/[\p{L}\d]/u.test(text.replace(TIME_RANGE, '').replace(KNOWN_WORDS, ''))) return null;

  const clauses = text.split(';');
  // Days that follow the last range also cover the earlier ranges that name none.
  const trailingWeekdays = findWeekdays(text.split(/\d/).at(-1) ?? '');
  const periods: OpeningPeriod[] = [];
  for (const clause of clauses) {
    const weekdays = /daily|每日/i.test(clause) ? null : (findWeekdays(clause) ?? trailingWeekdays);
    const ranges = [...clause.matchAll(TIME_RANGE)];
    const textBetweenRanges = clause.slice(ranges[0]?.index, ranges.at(-1)?.index);
    if (findWeekdays(textBetweenRanges)) return null;
    for (const [, fromText = '', toText = ''] of ranges) {
      const [from, to] = [parseClockTime(fromText), parseClockTime(toText)];
      if (from === null || to === null) return null;
      periods.push({ from, to, weekdays });
    }
  }
  return periods.length > 0 ? periods : null;
}
