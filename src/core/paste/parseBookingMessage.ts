import { MAX_BOOKING_NOTE_LENGTH, type BookingDetails } from '../contract/booking';
import type { Parsed } from '../decimal';
import { toMillis, type Instant, type Time } from '../time';
import { readChatHeaders } from './chatHeaders';
import { maskDistractors } from './distractors';
import { maskFillers } from './fillers';
import { readFlight } from './flight';
import { maskRemarks, readSections } from './labels';
import { guessName, readName } from './name';
import { normalizeMessage } from './normalize';
import { foldVariants } from './patterns';
import { readPhone } from './phone';
import { readTimeMentions, resolvePickupTime } from './pickupTime';
import { isAirport } from './places';
import { readAmounts, resolvePrice } from './price';
import type { Reading } from './reading';
import { readLabelledRoute, readRoute } from './route';
import { createScanner } from './scanner';
import { isSmallTalk } from './smallTalk';

interface PastedFields {
  pickupAt: Instant | null;
  pickupAddress: string | null;
  dropoffAddress: string | null;
  passengerName: string | null;
  /** E.164. */
  passengerPhone: string | null;
  /** The price of the whole trip, also for hourly hire. */
  priceHkd: number | null;
  flightNo: string | null;
}

export type PastedField = keyof PastedFields;

export interface PastedBooking {
  fields: PastedFields;
  /** Fields for the driver to check. A null field is listed if the message is ambiguous on it. */
  doubtfulFields: PastedField[];
  priceMode: BookingDetails['priceMode'];
  /** `YYYY-MM-DD` and `HH:mm` in Hong Kong. One of them may be known while `pickupAt` is null. */
  pickupDate: string | null;
  pickupTime: string | null;
}

const EMPTY_BOOKING: PastedBooking = {
  fields: {
    pickupAt: null,
    pickupAddress: null,
    dropoffAddress: null,
    passengerName: null,
    passengerPhone: null,
    priceHkd: null,
    flightNo: null,
  },
  doubtfulFields: [],
  priceMode: 'none',
  pickupDate: null,
  pickupTime: null,
};

/** Each reader masks what it consumes, so the order runs from the most distinctive field down. */
function readBooking(message: string, now: number): PastedBooking {
  const scanner = createScanner(message);
  const getSentTime = readChatHeaders(scanner, now);
  const sections = readSections(scanner);
  maskDistractors(scanner);
  const phone = readPhone(scanner);
  const flight = readFlight(scanner);
  maskRemarks(scanner, sections);
  const amounts = readAmounts(scanner);
  const timeMentions = readTimeMentions(scanner, getSentTime);
  const statedName = readName(scanner, sections);
  const labelledRoute = readLabelledRoute(scanner, sections);
  const price = resolvePrice(scanner, amounts, timeMentions.durations);
  maskFillers(scanner);
  const name = statedName.value ? statedName : guessName(scanner);
  const { pickup, dropoff } = readRoute(scanner, labelledRoute, flight.value !== null);

  const evidence = {
    message,
    unreadText: scanner.getText(),
    hasDistinctiveField: sections.length > 0 || [phone, flight, name].some(({ value }) => value),
    hasClock: timeMentions.clocks.length > 0,
    hasPrice: price.value !== null,
    addresses: [pickup, dropoff].flatMap(({ value }) => value ?? []),
  };
  if (isSmallTalk(evidence)) return EMPTY_BOOKING;

  const address = pickup.value && foldVariants(pickup.value);
  const origin = {
    address,
    isAirport: address ? isAirport(address) : flight.value !== null && !dropoff.value,
  };
  const time = resolvePickupTime(timeMentions, origin, now);
  const readings: Record<PastedField, Reading<unknown>> = {
    pickupAt: time,
    pickupAddress: pickup,
    dropoffAddress: dropoff,
    passengerName: name,
    passengerPhone: phone,
    priceHkd: price,
    flightNo: flight,
  };
  return {
    fields: {
      pickupAt: time.value,
      pickupAddress: pickup.value,
      dropoffAddress: dropoff.value,
      passengerName: name.value,
      passengerPhone: phone.value,
      priceHkd: price.value,
      flightNo: flight.value,
    },
    doubtfulFields: (Object.keys(readings) as PastedField[]).filter(
      (field) => readings[field].isDoubtful,
    ),
    priceMode: price.mode,
    pickupDate: time.isoDate,
    pickupTime: time.clockTime,
  };
}

/** Reads a booking from a chat message pasted at `now`. docs/paste.md has the rules. */
export function parseBookingMessage(text: string, now: Time): Parsed<PastedBooking, 'tooLong'> {
  if (text.length > MAX_BOOKING_NOTE_LENGTH) return { ok: false, problem: 'tooLong' };
  return { ok: true, value: readBooking(normalizeMessage(text), toMillis(now)) };
}
