import type { Booking } from '../contract/booking';
import { normalizeFlightNumber } from '../contract/flightNumber';
import { getArrivalAt, type Flight } from '../info/flights';
import { foldVariants } from '../paste/patterns';
import { isAirport } from '../paste/places';
import { HOUR_MS, MINUTE_MS, toInstant, toMillis, type Instant } from '../time';

/** Half a day, so that a daily flight never matches the arrival of another day. */
const MAX_MATCH_DISTANCE_MS = 12 * HOUR_MS;
const MIN_MOVE_MS = 15 * MINUTE_MS;

type FlightBooking = Pick<Booking, 'flightNo' | 'pickupAt' | 'flightArrivalAt'>;

export interface PickupMove {
  /** Negative for an earlier arrival. */
  offsetMs: number;
  pickupAt: Instant;
  flightArrivalAt: Instant;
}

/** False for a trip to the airport, whose pickup must not follow an arrival of the same number. */
export function hasArrivingFlight({ flightNo, pickupAddress, dropoffAddress }: Booking): boolean {
  const isAtAirport = (address: string | null): boolean => isAirport(foldVariants(address ?? ''));
  return Boolean(flightNo) && (isAtAirport(pickupAddress) || !isAtAirport(dropoffAddress));
}

/** The arrival nearest in time that has the booking's flight number, as its own or a code share. */
export function findBookedFlight(
  flights: readonly Flight[],
  booking: FlightBooking,
): Flight | undefined {
  const flightNo = normalizeFlightNumber(booking.flightNo ?? '');
  if (!flightNo) return undefined;
  const expectedMs = toMillis(booking.flightArrivalAt ?? booking.pickupAt);
  const measureDistance = (flight: Flight): number =>
    Math.min(
      Math.abs(toMillis(flight.scheduledAt) - expectedMs),
      Math.abs(toMillis(getArrivalAt(flight)) - expectedMs),
    );
  return flights
    .filter((flight) => flight.flightNos.includes(flightNo))
    .filter((flight) => measureDistance(flight) < MAX_MATCH_DISTANCE_MS)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

/** The move that keeps the pickup as long after the arrival as it was, if one is due. */
export function proposePickupMove(booking: FlightBooking, flight: Flight): PickupMove | null {
  const flightArrivalAt = getArrivalAt(flight);
  const offsetMs =
    toMillis(flightArrivalAt) - toMillis(booking.flightArrivalAt ?? flight.scheduledAt);
  // Without an estimate the arrival is unknown, which is no reason to move back to the schedule.
  const isArrivalKnown = flight.estimatedAt !== null && flight.status !== 'cancelled';
  if (!isArrivalKnown || Math.abs(offsetMs) < MIN_MOVE_MS) return null;
  return { offsetMs, pickupAt: toInstant(toMillis(booking.pickupAt) + offsetMs), flightArrivalAt };
}

/**
 * `flightArrivalAt` for a flight number just entered. A pickup no earlier than a delayed arrival
 * already allows for the delay. An earlier one was set from the schedule.
 */
export function findInitialArrival(
  booking: Omit<FlightBooking, 'flightArrivalAt'>,
  flights: readonly Flight[],
): Instant | null {
  const flight = findBookedFlight(flights, { ...booking, flightArrivalAt: null });
  if (!flight) return null;
  const arrivalAt = getArrivalAt(flight);
  return arrivalAt > flight.scheduledAt && booking.pickupAt >= arrivalAt ? arrivalAt : null;
}

/**
 * The change of `flightArrivalAt` that goes with an edit. A pickup time set by hand already allows
 * for the arrival as now known, so the same delay must not be offered on top of it.
 */
export function rebaseArrival(
  booking: FlightBooking,
  changes: Partial<FlightBooking>,
  flights: readonly Flight[],
): Partial<FlightBooking> {
  const edited = { ...booking, ...changes, flightArrivalAt: null };
  if (edited.flightNo !== booking.flightNo) {
    return { flightArrivalAt: findInitialArrival(edited, flights) };
  }
  if (edited.pickupAt === booking.pickupAt) return {};
  const flight = findBookedFlight(flights, edited);
  return { flightArrivalAt: flight ? getArrivalAt(flight) : null };
}
