import { normalizeFlightNumber } from '../contract/flightNumber';
import type { FlightStatus, InfoItemOf } from '../contract/info';
import { isInPeriod, type Period } from '../periods';
import { HOUR_MS, MINUTE_MS, toInstant, toMillis, type Instant } from '../time';
import { sortByKeys } from './sorting';
import { createTextFilter } from './textFilter';

export type Flight = InfoItemOf<'flight'>;
export type TimeWindow = Pick<Period, 'startAt' | 'endAt'>;

export interface ArrivalSlot extends TimeWindow {
  arrivalCount: number;
}

const SLOT_MS = 30 * MINUTE_MS;

/** The airlines' own threshold for a late arrival. */
const MIN_DELAY_MS = 15 * MINUTE_MS;

/** How long after landing a flight's passengers may still be at the airport. */
const RECENT_ARRIVAL_MS = 2 * HOUR_MS;

const filterByOrigin = createTextFilter<Flight>((flight) => [flight.title, ...flight.originCodes]);

export function getArrivalAt(flight: Flight): Instant {
  return flight.estimatedAt ?? flight.scheduledAt;
}

/** The feed's status, except that an estimate well after the schedule counts as `delayed`. */
export function getEffectiveStatus(flight: Flight): FlightStatus {
  const delayMs = toMillis(getArrivalAt(flight)) - toMillis(flight.scheduledAt);
  return flight.status === 'estimated' && delayMs >= MIN_DELAY_MS ? 'delayed' : flight.status;
}

export function createTimeWindow(startMs: number, durationMs: number): TimeWindow {
  return { startAt: toInstant(startMs), endAt: toInstant(startMs + durationMs) };
}

/** In order of arrival. */
export function findFlightsInWindow(flights: readonly Flight[], window: TimeWindow): Flight[] {
  const matches = flights.filter((flight) => isInPeriod(getArrivalAt(flight), window));
  return sortByKeys(matches, (flight) => [getArrivalAt(flight)]);
}

/** False for a cancelled flight, and for a delayed one that has no new time. */
export function hasArrivalTime({ status, estimatedAt }: Flight): boolean {
  return status !== 'cancelled' && (status !== 'delayed' || estimatedAt !== null);
}

export function countArrivals(flights: readonly Flight[], window: TimeWindow): number {
  return flights.filter(
    (flight) => hasArrivalTime(flight) && isInPeriod(getArrivalAt(flight), window),
  ).length;
}

/** Starts at `now`, so that the first two slots add up to the next hour. */
export function countArrivalsByHalfHour(
  flights: readonly Flight[],
  now: number,
  slotCount: number,
): ArrivalSlot[] {
  return Array.from({ length: slotCount }, (_, index) => {
    const window = createTimeWindow(now + index * SLOT_MS, SLOT_MS);
    return { ...window, arrivalCount: countArrivals(flights, window) };
  });
}

/**
 * Finds flights by the first of these that matches any: a whole number (code shares included), its
 * digits alone, the start of the operator's number, the start of any number, the origin. Recent and
 * coming arrivals are listed first.
 */
export function searchFlights(flights: readonly Flight[], query: string, now: number): Flight[] {
  // `CX 00` is on its way to `CX 005`, so it stands for the airline alone.
  const text =
    normalizeFlightNumber(query)?.replace(/^(..)0$/, '$1') ??
    query.normalize('NFKC').trim().toUpperCase();
  const digits = text.replace(/^0+/, '');
  const filterByNumber = (isMatch: (flightNo: string) => boolean): Flight[] =>
    flights.filter((flight) => flight.flightNos.some(isMatch));

  const matches = [
    filterByNumber((flightNo) => flightNo === text),
    filterByNumber((flightNo) => flightNo.slice(2) === digits),
    flights.filter(({ flightNos }) => flightNos[0]?.startsWith(text)),
    filterByNumber((flightNo) => flightNo.startsWith(text) || flightNo.startsWith(digits, 2)),
    filterByOrigin(flights, query),
  ].find((candidates) => candidates.length > 0);

  const recentFrom = toInstant(now - RECENT_ARRIVAL_MS);
  return sortByKeys(matches ?? [], (flight) => {
    const arrivalAt = getArrivalAt(flight);
    return arrivalAt < recentFrom ? [1, -toMillis(arrivalAt)] : [0, toMillis(arrivalAt)];
  });
}
