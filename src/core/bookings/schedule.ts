import { REMINDER_MINUTES, type Booking } from '../contract/booking';
import { HOUR_MS, MINUTE_MS, toInstant, toMillis, type Instant, type Time } from '../time';

const AUTO_DONE_DELAY_MS = 6 * HOUR_MS;
/** A booking stays the next one for this long after its pickup time, since passengers run late. */
const PICKUP_GRACE_MS = 30 * MINUTE_MS;
const LOCK_SCREEN_LEAD_MS = 8 * HOUR_MS;
/** Pickups less than this far apart get a warning. */
const CLASH_INTERVAL_MS = HOUR_MS;

/** Compares instants as strings, so that a pass over every booking parses no date. */
function createUpcomingTest(now: number): (booking: Booking) => boolean {
  const autoDoneUntil = toInstant(now - AUTO_DONE_DELAY_MS);
  return (booking) => booking.status === 'upcoming' && booking.pickupAt > autoDoneUntil;
}

/** The status to show. The automatic `done` is derived here and never stored. */
export function getBookingStatus(booking: Booking, now: number): Booking['status'] {
  if (booking.status === 'cancelled') return 'cancelled';
  return createUpcomingTest(now)(booking) ? 'upcoming' : 'done';
}

/** Earliest pickup first, as in `bookings`. */
export function selectUpcoming(bookings: readonly Booking[], now: number): Booking[] {
  return bookings.filter(createUpcomingTest(now));
}

/** Done and cancelled bookings, latest pickup first. */
export function selectPast(bookings: readonly Booking[], now: number): Booking[] {
  const isUpcoming = createUpcomingTest(now);
  return bookings.filter((booking) => !isUpcoming(booking)).reverse();
}

export function findNextBooking(bookings: readonly Booking[], now: number): Booking | undefined {
  const earliestPickupAt = toInstant(now - PICKUP_GRACE_MS);
  return bookings.find(
    ({ status, pickupAt }) => status === 'upcoming' && pickupAt > earliestPickupAt,
  );
}

/** When the lock screen shows `booking`, provided that it is the next one. */
export function getLockScreenSpan(booking: Booking): { startMs: number; endMs: number } {
  const pickupMs = toMillis(booking.pickupAt);
  return { startMs: pickupMs - LOCK_SCREEN_LEAD_MS, endMs: pickupMs + PICKUP_GRACE_MS };
}

export function getReminderTime(booking: { pickupAt: Time; reminderMin: number }): Instant {
  return toInstant(toMillis(booking.pickupAt) - booking.reminderMin * MINUTE_MS);
}

/** `reminderMin` or, if that reminder's time has passed, the longest shorter lead that still rings. */
export function fitReminderLead(
  { pickupAt, reminderMin }: Pick<Booking, 'pickupAt' | 'reminderMin'>,
  now: number,
): Booking['reminderMin'] {
  const futureLeads = REMINDER_MINUTES.filter(
    (lead) =>
      lead <= reminderMin && toMillis(getReminderTime({ pickupAt, reminderMin: lead })) > now,
  );
  return futureLeads.at(-1) ?? reminderMin;
}

/** The first other upcoming booking whose pickup is close to that of `booking`. */
export function findClash(
  bookings: readonly Booking[],
  booking: Pick<Booking, 'id' | 'pickupAt'>,
  now: number,
): Booking | undefined {
  const isUpcoming = createUpcomingTest(now);
  const after = toInstant(toMillis(booking.pickupAt) - CLASH_INTERVAL_MS);
  const before = toInstant(toMillis(booking.pickupAt) + CLASH_INTERVAL_MS);
  return bookings.find(
    (other) =>
      other.pickupAt > after &&
      other.pickupAt < before &&
      other.id !== booking.id &&
      isUpcoming(other),
  );
}
