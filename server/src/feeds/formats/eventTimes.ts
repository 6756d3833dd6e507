import type { InfoItemOf } from '@/core/contract/info';
import { combineDateAndTime, DAY_MS, HOUR_MS, MINUTE_MS, toInstant, toMillis } from '@/core/time';

import { addOneDay, parseClockTime } from '../parsing/dates';
import { parseDayList, parseWeeklyPattern, parseYearRange } from './eventDays';

const MAX_TIME_SPANS = 60;
const DAYS_PER_WEEK = 7;
const MIN_DAILY_RATIO = 0.9;

const HALF_OF_DAY = ' ?(?:am|pm|nn|noon)';
const TIME = `\\d{1,2}(?:[:.]\\d{2})?${HALF_OF_DAY}|\\d{1,2}:\\d{2}`;
/** A time or a range of times. `1930-2130` counts only after a bracket, where it is not years. */
const TIME_SPAN = new RegExp(
  `(?<![\\d:]|\\d[a-z])(?:(${TIME}|\\d{1,2}(?=-(?:${TIME})))(?: ?(?:-|–|to) ?(${TIME}))?|(?<=\\) ?)(\\d{4})-(\\d{4}))`,
  'gi',
);
const EXCEPTION = /\bexcept\b[^)]*/gi;

type Occurrence = InfoItemOf<'event'>['occurrences'][number];

interface TimeSpan {
  start: string;
  end: string | null;
}

/** Times, and the prose before them that says on which days they apply. */
interface Schedule {
  daysText: string;
  spans: TimeSpan[];
}

function parseSpan(startText: string, endText: string): TimeSpan | null {
  const end = parseClockTime(endText);
  // In `2:30-4:30pm` the start shares the end's half of the day.
  const sharedStart = /pm$/i.test(endText) ? parseClockTime(`${startText}pm`) : null;
  const start = sharedStart && end && sharedStart < end ? sharedStart : parseClockTime(startText);
  return start === null ? null : { start, end };
}

function findSchedules(prose: string): Schedule[] {
  const schedules: Schedule[] = [];
  let previousEnd = 0;
  for (const match of [...prose.matchAll(TIME_SPAN)].slice(0, MAX_TIME_SPANS)) {
    const daysText = prose.slice(previousEnd, match.index);
    previousEnd = match.index + match[0].length;
    if (schedules.length === 0 || /\d|every/i.test(daysText))
      schedules.push({ daysText, spans: [] });
    const span = parseSpan(match[1] ?? match[3] ?? '', match[2] ?? match[4] ?? '');
    if (span) schedules.at(-1)?.spans.push(span);
  }
  return schedules;
}

/** The first running time in prose such as `about 2.5 hrs` or `1 hour and 40 minutes`. */
function findDurationMs(prose: string): number | null {
  const [, hours = 0, extraMinutes, minutes = extraMinutes ?? 0] =
    /(?<![\d.])(?:(\d{1,2}(?:\.\d+)?) ?h(?:ou)?rs?(?: ?(?:and )?(\d{1,2}) ?min)?|(\d{1,3}) ?min)/i.exec(
      prose,
    ) ?? [];
  return Math.round(Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS) || null;
}

function buildOccurrence(
  date: string,
  { start, end }: TimeSpan,
  durationMs: number | null,
): Occurrence {
  const startAt = combineDateAndTime(date, start);
  if (end === null) {
    return { date, startAt, endAt: durationMs ? toInstant(toMillis(startAt) + durationMs) : null };
  }
  const endAt = combineDateAndTime(date, end);
  return { date, startAt, endAt: endAt > startAt ? endAt : addOneDay(endAt) };
}

function isNearlyDaily(sortedDates: string[]): boolean {
  const spanMs = toMillis(sortedDates.at(-1) ?? '') - toMillis(sortedDates[0] ?? '');
  return (
    sortedDates.length > DAYS_PER_WEEK && sortedDates.length * DAY_MS > spanMs * MIN_DAILY_RATIO
  );
}

/** The publisher often lists every day of a season. The prose then says which of them count. */
function selectDates(listedDates: string[], prose: string): string[] {
  const dates = [...new Set(listedDates)].sort();
  if (!isNearlyDaily(dates)) return dates;
  const daysProse = prose.replace(TIME_SPAN, ',');
  const included = daysProse.replace(EXCEPTION, '');
  const isExcepted = parseDayList(daysProse.match(EXCEPTION)?.join(',') ?? '');
  const filters = [
    parseWeeklyPattern(included) ?? parseDayList(included),
    parseYearRange(included),
  ];
  return dates.filter(
    (date) => !isExcepted?.(date) && filters.every((matches) => matches?.(date) ?? true),
  );
}

/** Gives each of an event's dates the times that its English prose states. */
export function buildOccurrences(
  listedDates: string[],
  datesProse: string,
  durationProse: string,
): Occurrence[] {
  const prose = datesProse.normalize('NFKC');
  const durationMs = findDurationMs(durationProse);
  const schedules = findSchedules(prose.replace(EXCEPTION, '')).map(
    ({ daysText, spans }, _, all) => ({
      spans,
      appliesTo:
        all.length === 1 ? () => true : (parseWeeklyPattern(daysText) ?? parseDayList(daysText)),
    }),
  );

  return selectDates(listedDates, prose).flatMap((date) => {
    const spans = schedules.flatMap(({ appliesTo, spans }) => (appliesTo?.(date) ? spans : []));
    if (spans.length === 0) return { date, startAt: null, endAt: null };
    return spans
      .sort((left, right) => left.start.localeCompare(right.start))
      .map((span) => buildOccurrence(date, span, durationMs));
  });
}
