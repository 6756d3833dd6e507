import { getClockRole, type ClockRole, type Origin } from './clockRoles';
import type { ClockMention } from './clockTimes';
import { resolveHour, type DayPeriod, type PeriodMention } from './dayPeriods';
import { getOnlyValue } from './reading';

export const DAY_MINUTES = 24 * 60;
const MAX_MINUTES_AFTER_LANDING = 4 * 60;
const MAX_MINUTES_BEFORE_DEADLINE = 7 * 60;
/** Room for 大約 or " at " between a period and its time. */
const MAX_PERIOD_GAP = 4;

interface TimeOfDay {
  /** Every reading, in minutes from the start of the named day. From 1440 it is the next date. */
  minutes: number[];
  isDoubtful: boolean;
}

const UNKNOWN_TIME: TimeOfDay = { minutes: [], isDoubtful: true };

function findAdjacentPeriod(
  { token }: ClockMention,
  periods: PeriodMention[],
): PeriodMention | null {
  const isNear = (gap: number): boolean => gap >= 0 && gap <= MAX_PERIOD_GAP;
  return (
    periods.filter(({ end }) => isNear(token.start - end)).pop() ??
    periods.find(({ start }) => start === token.end || start === token.end + 1) ??
    null
  );
}

function listHours({ hour, notation }: ClockMention, period: DayPeriod | null): number[] {
  if (period) {
    const resolved = resolveHour(hour, period, notation === '24-hour');
    return resolved === null ? [] : [resolved];
  }
  const isLiteral = notation === '24-hour' || hour === 12 || (notation === 'digital' && hour >= 10);
  return isLiteral ? [hour] : [hour, hour + 12];
}

function intersectTimes([first, ...others]: TimeOfDay[]): TimeOfDay | null {
  if (!first) return null;
  return {
    minutes: first.minutes.filter((value) => others.every((time) => time.minutes.includes(value))),
    isDoubtful: first.isDoubtful,
  };
}

/** A pickup at 00:30 for a landing at 23:50 is on the next date. */
function placeAfterLanding(pickup: TimeOfDay, landingMinute: number): TimeOfDay {
  const minutes = pickup.minutes
    .flatMap((value) => [value, value + DAY_MINUTES])
    .filter((value) => Math.abs(value - landingMinute) <= MAX_MINUTES_AFTER_LANDING);
  return { ...pickup, minutes };
}

function placeBeforeDeadline(pickup: TimeOfDay, deadlineMinute: number): TimeOfDay {
  const earlier = pickup.minutes.filter((value) => value <= deadlineMinute);
  const minutes =
    pickup.minutes.length === 1
      ? earlier
      : earlier.filter((value) => deadlineMinute - value <= MAX_MINUTES_BEFORE_DEADLINE);
  return { ...pickup, minutes };
}

/** The pickup's time of day among all the times that a message gives. */
export function resolveTimeOfDay(
  clocks: ClockMention[],
  periods: PeriodMention[],
  origin: Origin,
): TimeOfDay {
  if (clocks.length === 0) {
    return {
      minutes: periods.flatMap(({ exactHour }) => (exactHour ? exactHour * 60 : [])),
      isDoubtful: false,
    };
  }

  const adjacentPeriods = clocks.map((clock) => findAdjacentPeriod(clock, periods));
  // In 聽朝 沙田去機場 六點半, the period stands apart from its time.
  const detachedPeriod = getOnlyValue(
    periods.filter((mention) => !adjacentPeriods.includes(mention)).map(({ period }) => period),
  );
  const nightStart = periods.find(({ period }) => period === 'night')?.start ?? Infinity;

  const times = clocks.map((clock, index) => {
    const { minute, meridiem, notation, token } = clock;
    const period = meridiem ?? adjacentPeriods[index]?.period ?? detachedPeriod;
    // 今晚凌晨兩點 and "Friday night 1am" are on the next date.
    const hours = listHours(clock, period).map((hour) =>
      period && nightStart <= token.end + MAX_PERIOD_GAP && hour < 6 ? hour + 24 : hour,
    );
    // At the airport, 1830-2230 may be the take-off and the landing.
    const isFlightSchedule = origin.isAirport && clock.isRangeStart;
    return {
      role: getClockRole(token, origin),
      minutes: minute === null || isFlightSchedule ? [] : hours.map((hour) => hour * 60 + minute),
      isDoubtful: clock.isDoubtful || clock.isRangeStart || (!period && notation !== '24-hour'),
    };
  });
  const findTime = (role: ClockRole): TimeOfDay | null =>
    intersectTimes(times.filter((time) => time.role === role));

  const pickup = findTime('pickup');
  const landingMinutes = findTime('landing')?.minutes ?? [];
  const deadlineMinute = getOnlyValue(findTime('deadline')?.minutes ?? []);
  // The date of an overnight flight may be that of its take-off.
  if (landingMinutes.some((value) => value < (deadlineMinute ?? 0))) return UNKNOWN_TIME;
  if (!pickup) return { minutes: landingMinutes, isDoubtful: true };

  const landingMinute = getOnlyValue(landingMinutes);
  if (landingMinute !== null) return placeAfterLanding(pickup, landingMinute);
  return deadlineMinute === null || origin.isAirport
    ? pickup
    : placeBeforeDeadline(pickup, deadlineMinute);
}
