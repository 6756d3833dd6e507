import { isLiveBooking, type BookingRecord } from '@/core/contract/booking';
import type { Shift } from '@/core/contract/shift';
import type { Instant } from '@/core/time';

function capInstant(stamp: Instant, limit: Instant): Instant {
  return stamp > limit ? limit : stamp;
}

/** Lowers a stamp to `limit`, so that a phone with a fast clock cannot block later edits. */
export function capStamp<Version extends { updatedAt: Instant }>(
  version: Version,
  limit: Instant,
): Version {
  return version.updatedAt > limit ? { ...version, updatedAt: limit } : version;
}

export function capShiftStamps(shift: Shift, limit: Instant): Shift {
  return {
    ...capStamp(shift, limit),
    endUpdatedAt: capInstant(shift.endUpdatedAt, limit),
    incomeLines: shift.incomeLines.map((line) => capStamp(line, limit)),
    expenseLines: shift.expenseLines.map((line) => capStamp(line, limit)),
  };
}

export function capBookingStamps(booking: BookingRecord, limit: Instant): BookingRecord {
  if (!isLiveBooking(booking)) return capStamp(booking, limit);
  return {
    ...capStamp(booking, limit),
    statusUpdatedAt: capInstant(booking.statusUpdatedAt, limit),
  };
}
