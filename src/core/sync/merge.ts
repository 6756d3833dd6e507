import isEqual from 'fast-deep-equal';

import { isLiveBooking, type Booking, type BookingRecord } from '../contract/booking';
import type { ExpenseLine, IncomeLine, Shift } from '../contract/shift';
import { ensureAfter, type Instant } from '../time';

/** The unit of last-write-wins: a flat set of fields under one stamp. */
interface Stamped {
  updatedAt: Instant;
  deletedAt?: Instant | null;
}

/** Orders versions with equal stamps: a tombstone first, then by content, with null lowest. */
function getTieBreaker(version: Stamped): string {
  const values = Object.entries(version)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, value]) => (value === null ? '' : JSON.stringify([value])));
  return JSON.stringify([Boolean(version.deletedAt), ...values]);
}

/**
 * Returns the newer of two versions.
 *
 * `sent` is given when `theirs` is the server's answer to an upload of `sent`. The answer then
 * replaces a version that has not changed since, even if the server lowered its stamp.
 */
export function mergeVersions<Version extends Stamped>(
  ours: Version,
  theirs: Version,
  sent?: Version,
): Version {
  if (sent && isEqual(ours, sent)) return theirs;
  if (ours.updatedAt !== theirs.updatedAt) return ours.updatedAt > theirs.updatedAt ? ours : theirs;
  return isEqual(ours, theirs) || getTieBreaker(ours) >= getTieBreaker(theirs) ? ours : theirs;
}

/** Oldest first. Every copy of a shift holds its lines in this order. */
export function sortLines<Line extends IncomeLine | ExpenseLine>(lines: Iterable<Line>): Line[] {
  return [...lines].sort((first, second) => {
    if (first.at !== second.at) return first.at < second.at ? -1 : 1;
    return first.id < second.id ? -1 : 1;
  });
}

function mergeLines<Line extends IncomeLine | ExpenseLine>(
  ours: Line[],
  theirs: Line[],
  sent: Line[] = [],
): Line[] {
  const sentById = new Map(sent.map((line) => [line.id, line]));
  const mergedById = new Map(ours.map((line) => [line.id, line]));
  for (const line of theirs) {
    const ourLine = mergedById.get(line.id);
    mergedById.set(line.id, ourLine ? mergeVersions(ourLine, line, sentById.get(line.id)) : line);
  }
  return sortLines(mergedById.values());
}

type ShiftHeader = Omit<Shift, 'endAt' | 'endUpdatedAt' | 'incomeLines' | 'expenseLines'>;

function getHeader(shift: Shift): ShiftHeader {
  const { id, vehicleId, vehiclePlate, note, startAt, updatedAt, deletedAt } = shift;
  return { id, vehicleId, vehiclePlate, note, startAt, updatedAt, deletedAt };
}

function getEnd(shift: Shift): Stamped & Pick<Shift, 'endAt'> {
  return { endAt: shift.endAt, updatedAt: shift.endUpdatedAt };
}

/** Merges the header, the end and each line separately. A missing line is not a deletion. */
export function mergeShifts(ours: Shift, theirs: Shift, sent?: Shift): Shift {
  const header = mergeVersions(getHeader(ours), getHeader(theirs), sent && getHeader(sent));
  const end = mergeVersions(getEnd(ours), getEnd(theirs), sent && getEnd(sent));
  // Header and end may come from different phones. The result must still be a valid shift: a
  // deleted one is closed, and the end follows the start.
  const endAt = end.endAt ?? header.deletedAt;
  return {
    ...header,
    endAt: endAt === null ? null : ensureAfter(endAt, header.startAt),
    endUpdatedAt: end.updatedAt,
    incomeLines: mergeLines(ours.incomeLines, theirs.incomeLines, sent?.incomeLines),
    expenseLines: mergeLines(ours.expenseLines, theirs.expenseLines, sent?.expenseLines),
  };
}

function getStatus(booking: Booking): Stamped & Pick<Booking, 'status'> {
  return { status: booking.status, updatedAt: booking.statusUpdatedAt };
}

function getDetails(booking: Booking): Omit<Booking, 'status' | 'statusUpdatedAt'> {
  const { status, statusUpdatedAt, ...details } = booking;
  return details;
}

/** Merges the details and the status separately. */
export function mergeBookings(
  ours: BookingRecord,
  theirs: BookingRecord,
  sent?: BookingRecord,
): BookingRecord {
  if (!isLiveBooking(ours) || !isLiveBooking(theirs)) return mergeVersions(ours, theirs, sent);
  const base = sent && isLiveBooking(sent) ? sent : undefined;
  const details = mergeVersions(getDetails(ours), getDetails(theirs), base && getDetails(base));
  const status = mergeVersions(getStatus(ours), getStatus(theirs), base && getStatus(base));
  return { ...details, status: status.status, statusUpdatedAt: status.updatedAt };
}
