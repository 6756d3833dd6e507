import type { Booking } from '../contract/booking';
import { formatIsoDate, type Instant } from '../time';
import { selectPast, selectUpcoming } from './schedule';

export type BookingListRow = { key: string } & (
  | { type: 'dayHeading'; at: Instant }
  | { type: 'pastHeading' }
  | { type: 'upcoming' | 'past'; booking: Booking }
);

/** Upcoming bookings under a heading for each Hong Kong day, then the past ones. */
export function buildListRows(bookings: readonly Booking[], now: number): BookingListRow[] {
  const rows: BookingListRow[] = [];
  let previousDate = '';
  for (const booking of selectUpcoming(bookings, now)) {
    const date = formatIsoDate(booking.pickupAt);
    if (date !== previousDate) rows.push({ type: 'dayHeading', key: date, at: booking.pickupAt });
    rows.push({ type: 'upcoming', key: booking.id, booking });
    previousDate = date;
  }

  const pastBookings = selectPast(bookings, now);
  if (pastBookings.length > 0) rows.push({ type: 'pastHeading', key: 'past' });
  for (const booking of pastBookings) rows.push({ type: 'past', key: booking.id, booking });
  return rows;
}
