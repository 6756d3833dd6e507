import { bookingDetailsSchema, type Booking, type BookingDetails } from '../contract/booking';
import { normalizeFlightNumber } from '../contract/flightNumber';
import type { Parsed } from '../decimal';
import {
  acceptValue,
  collectFields,
  parseOptional,
  parseText,
  type FieldProblem,
  type FormResult,
} from '../forms';
import { parseAmount } from '../money';
import { formatPhone, parsePhone } from '../phone';
import { combineDateAndTime, DAY_MS, formatIsoDate, toMillis, type Instant } from '../time';

const DEFAULT_REMINDER_MIN = 30;

export type BookingFormValues = Omit<BookingDetails, 'flightArrivalAt'>;

export interface BookingDraft {
  passengerName: string;
  passengerPhone: string;
  /** Null until a time is chosen. A default could be saved unnoticed. */
  pickupAt: Instant | null;
  pickupAddress: string;
  dropoffAddress: string;
  priceHkd: string;
  priceMode: 'fixed' | 'hourly';
  flightNo: string;
  note: string;
  reminderMin: Booking['reminderMin'];
}

export function toBookingDraft(values: {
  [Field in keyof BookingFormValues]?: BookingFormValues[Field] | null;
}): BookingDraft {
  return {
    passengerName: values.passengerName ?? '',
    passengerPhone: values.passengerPhone ? formatPhone(values.passengerPhone) : '',
    pickupAt: values.pickupAt ?? null,
    pickupAddress: values.pickupAddress ?? '',
    dropoffAddress: values.dropoffAddress ?? '',
    priceHkd: String(values.priceHkd ?? ''),
    priceMode: values.priceMode === 'hourly' ? 'hourly' : 'fixed',
    flightNo: values.flightNo ?? '',
    note: values.note ?? '',
    reminderMin: values.reminderMin ?? DEFAULT_REMINDER_MIN,
  };
}

/** The first instant after `now` at which Hong Kong's clocks show `clockTime`. */
export function findNextOccurrence(clockTime: string, now: number): Instant {
  const today = combineDateAndTime(formatIsoDate(now), clockTime);
  return toMillis(today) > now ? today : combineDateAndTime(formatIsoDate(now + DAY_MS), clockTime);
}

function parsePickupTime(pickupAt: Instant | null, afterMs: number): Parsed<Instant, FieldProblem> {
  if (pickupAt === null || !bookingDetailsSchema.shape.pickupAt.safeParse(pickupAt).success) {
    return { ok: false, problem: 'timeRequired' };
  }
  return toMillis(pickupAt) > afterMs
    ? acceptValue(pickupAt)
    : { ok: false, problem: 'pickupInPast' };
}

function parseFlightNumber(text: string): Parsed<string, FieldProblem> {
  const flightNo = normalizeFlightNumber(text);
  return flightNo ? acceptValue(flightNo) : { ok: false, problem: 'invalidFlight' };
}

/** The pickup must be after `pickupAfterMs`: the present for a new booking, and any time for an edit. */
export function validateBookingDraft(
  draft: BookingDraft,
  pickupAfterMs = -Infinity,
): FormResult<BookingFormValues> {
  const { shape } = bookingDetailsSchema;
  return collectFields<BookingFormValues>({
    passengerName: draft.passengerName.trim()
      ? parseText(draft.passengerName, shape.passengerName)
      : acceptValue(''),
    passengerPhone: parseOptional(draft.passengerPhone, parsePhone),
    pickupAt: parsePickupTime(draft.pickupAt, pickupAfterMs),
    pickupAddress: parseText(draft.pickupAddress, shape.pickupAddress),
    dropoffAddress: parseText(draft.dropoffAddress, shape.dropoffAddress),
    priceHkd: parseOptional(draft.priceHkd, parseAmount),
    priceMode: acceptValue(draft.priceHkd.trim() ? draft.priceMode : 'none'),
    flightNo: parseOptional(draft.flightNo, parseFlightNumber),
    note: parseText(draft.note, shape.note),
    reminderMin: acceptValue(draft.reminderMin),
  });
}
