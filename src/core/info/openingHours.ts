import type { OpeningPeriod } from '../contract/info';
import { DAY_MS, formatClockTime, getWeekdayIndex, MINUTE_MS } from '../time';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** Yesterday's period can still be running, and a weekly one can be seven days away. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

export interface OpenState {
  status: 'open' | 'closed' | 'suspended' | 'unknown';
  /** When it next closes or opens. Null where it never does, or where that is not known. */
  changesAt: number | null;
  isAlwaysOpen?: true;
}

const ALWAYS_OPEN: OpenState = { status: 'open', changesAt: null, isAlwaysOpen: true };

export function mayBeOpen(status: OpenState['status']): boolean {
  return status === 'open' || status === 'unknown';
}

/** `HH:mm` as minutes since midnight. */
export function parseClockMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Returns a function that gives the state of any opening hours at `now`. */
export function createOpenStateResolver(
  now: number,
): (hours: readonly OpeningPeriod[] | null) => OpenState {
  const weekday = getWeekdayIndex(now);
  const nowMinute = parseClockMinutes(formatClockTime(now));
  const toTime = (minute: number): number =>
    now - (now % MINUTE_MS) + (minute - nowMinute) * MINUTE_MS;

  /** In minutes from today's midnight. */
  function listSpans({ from, to, weekdays }: OpeningPeriod): { start: number; end: number }[] {
    const endDayOffset = to <= from ? 1 : 0;
    return DAY_OFFSETS.filter(
      (offset) => weekdays?.includes((weekday + offset + 7) % 7) ?? true,
    ).map((offset) => ({
      start: offset * DAY_MINUTES + parseClockMinutes(from),
      end: (offset + endDayOffset) * DAY_MINUTES + parseClockMinutes(to),
    }));
  }

  return (hours) => {
    if (hours === null) return { status: 'unknown', changesAt: null };
    if (hours.some(({ from, to, weekdays }) => from === '00:00' && to === '24:00' && !weekdays)) {
      return ALWAYS_OPEN;
    }
    const spans = hours
      .flatMap(listSpans)
      .filter(({ start, end }) => end > Math.max(start, nowMinute))
      .sort((first, second) => first.start - second.start);
    if (!spans[0]) return { status: 'suspended', changesAt: null };
    if (spans[0].start > nowMinute) return { status: 'closed', changesAt: toTime(spans[0].start) };

    let closingMinute = nowMinute;
    for (const { start, end } of spans) {
      if (start <= closingMinute) closingMinute = Math.max(closingMinute, end);
    }
    const isAlwaysOpen = closingMinute - nowMinute >= 7 * DAY_MINUTES;
    return isAlwaysOpen ? ALWAYS_OPEN : { status: 'open', changesAt: toTime(closingMinute) };
  };
}
