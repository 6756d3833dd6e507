import {
  formatClockTime,
  formatIsoDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toWallClock,
  type Instant,
} from '../time';
import { getDayNumber, getDayStart, type DayNumber } from './calendar';
import { readCalendarDates, type DateMention } from './calendarDates';
import type { GetSentTime } from './chatHeaders';
import type { Origin } from './clockRoles';
import { readClockTimes, type ClockMention } from './clockTimes';
import { readDayPeriods, type PeriodMention } from './dayPeriods';
import { readDurations, type Duration } from './durations';
import { AMBIGUOUS, getOnlyValue, type Reading } from './reading';
import { discardUnresolvedDays, isBeforeDawn, readRelativeDates } from './relativeDates';
import type { Scanner } from './scanner';
import { DAY_MINUTES, resolveTimeOfDay } from './timeOfDay';
import { hasUnreadTimeWords } from './unreadTimeWords';

/** 三點 with no date or period is the next three o'clock only if that is this close. */
const MAX_UNDATED_WAIT_MS = 4 * HOUR_MS;
/** A message with more times of day than this is a timetable. */
const MAX_CLOCK_COUNT = 12;
const DATE_CHANGE_END_HOUR = 3;

interface TimeMentions {
  dates: DateMention[];
  periods: PeriodMention[];
  clocks: ClockMention[];
  durations: Duration[];
  sentTime: number;
  isIncomplete: boolean;
}

interface PickupTime extends Reading<Instant> {
  isoDate: string | null;
  clockTime: string | null;
}

export function readTimeMentions(scanner: Scanner, getSentTime: GetSentTime): TimeMentions {
  const dates = [
    ...readRelativeDates(scanner, getSentTime),
    ...readCalendarDates(scanner, getSentTime),
  ];
  if (discardUnresolvedDays(scanner) && dates.every(({ kind }) => kind === 'weekday')) {
    dates.push({ kind: 'relative', days: [], isDoubtful: true });
  }
  const periods = readDayPeriods(scanner);
  const clocks = readClockTimes(scanner);
  const durations = readDurations(scanner);
  const sentTime = getSentTime(clocks[0]?.token.start ?? durations[0]?.start ?? 0);
  const isIncomplete =
    clocks.length > MAX_CLOCK_COUNT || hasUnreadTimeWords(scanner, dates.length > 0);
  return { dates, periods, clocks, durations, sentTime, isIncomplete };
}

/** The days that agree with every mention. Beside a date, a weekday only has to match it. */
function intersectDates(dates: DateMention[]): DateMention | null {
  const primary = dates.find(({ kind }) => kind !== 'weekday') ?? dates[0];
  if (!primary) return null;
  const agrees = (day: DayNumber, { kind, days }: DateMention): boolean =>
    days.some((other) => (kind === 'weekday' ? (other - day) % 7 === 0 : other === day));
  return {
    ...primary,
    days: primary.days.filter((day) => dates.every((date) => agrees(day, date))),
  };
}

function addMinutes(day: DayNumber, minutes: number): number {
  return getDayStart(day) + minutes * MINUTE_MS;
}

function listUndatedTimes(minutes: number[], sentTime: number): number[] {
  const today = getDayNumber(sentTime);
  const times = minutes.map((value) => {
    const time = addMinutes(today, value % DAY_MINUTES);
    // A time that passed within the hour is a late paste, not tomorrow's trip.
    return time > sentTime - HOUR_MS ? time : addMinutes(today + 1, value % DAY_MINUTES);
  });
  return times.length > 1 ? times.filter((time) => time - sentTime <= MAX_UNDATED_WAIT_MS) : times;
}

function listDatedTimes(date: DateMention, minutes: number[], mentions: TimeMentions): number[] {
  const { periods, sentTime } = mentions;
  const today = getDayNumber(sentTime);
  const hasPeriod = (name: string): boolean => periods.some(({ period }) => period === name);

  return date.days.flatMap((day) =>
    minutes.flatMap((value) => {
      const time = addMinutes(day, value);
      if (value < DAY_MINUTES) return [time];
      const dayEarlier = addMinutes(day - 1, value);
      // 今晚兩點, written at 00:30, is in the night that is under way.
      if (day === today) return isBeforeDawn(sentTime) ? [dayEarlier] : [time];
      // 星期六半夜兩點 and 9/1 晚上一點 name either the date or the evening before it.
      const namesEvening = hasPeriod('night')
        ? date.kind !== 'calendar' || value < DAY_MINUTES + 60
        : !hasPeriod('midnight');
      return namesEvening ? [time] : [dayEarlier, time];
    }),
  );
}

/** The pickup time, if exactly one reading of the message is not in the past. */
export function resolvePickupTime(mentions: TimeMentions, origin: Origin, now: number): PickupTime {
  const { clocks, periods, durations, sentTime, isIncomplete } = mentions;
  if (isIncomplete) return { ...AMBIGUOUS, isoDate: null, clockTime: null };

  const date = intersectDates(mentions.dates);
  const timeOfDay = resolveTimeOfDay(clocks, periods, origin);
  const getDurationMs = (kind: Duration['kind']): number =>
    (durations.find((duration) => duration.kind === kind)?.minutes ?? 0) * MINUTE_MS;

  function listTimes(): number[] {
    if (clocks.length === 0 && !date && getDurationMs('fromNow') > 0) {
      return [sentTime - (sentTime % MINUTE_MS) + getDurationMs('fromNow')];
    }
    const waitMs =
      origin.isAirport && clocks.length === 1
        ? getDurationMs('afterLanding') || getDurationMs('fromNow')
        : 0;
    const times = date
      ? listDatedTimes(date, timeOfDay.minutes, mentions)
      : listUndatedTimes(timeOfDay.minutes, sentTime);
    return times.map((time) => time + waitMs);
  }

  const time = getOnlyValue(listTimes().filter((candidate) => candidate > now - MINUTE_MS));
  if (time !== null) {
    // Senders differ on which date the hours after midnight belong to.
    const isDateDoubtful =
      !date ||
      date.isDoubtful ||
      date.days.length > 1 ||
      toWallClock(time).hour() < DATE_CHANGE_END_HOUR;
    return {
      value: toInstant(time),
      isDoubtful: isDateDoubtful || timeOfDay.isDoubtful,
      isoDate: formatIsoDate(time),
      clockTime: formatClockTime(time),
    };
  }

  const day = getOnlyValue(date?.days ?? []);
  const minute = getOnlyValue(timeOfDay.minutes);
  const isDayUsable = day !== null && minute === null && day >= getDayNumber(now);
  return {
    value: null,
    isDoubtful: date !== null || clocks.length > 0,
    isoDate: isDayUsable ? formatIsoDate(getDayStart(day)) : null,
    clockTime: minute === null ? null : formatClockTime(addMinutes(0, minute)),
  };
}
