import { z } from 'zod';

import { MAX_AMOUNT_HKD, multiplyHkd, parseAmount, sumHkd } from '../money';
import { parseBlankAsZero, parseDistanceM, parseHalfHours, type ParsedInput } from './inputs';

export const PRICE_MODES = ['fixed', 'hourly'] as const;

/** The part of the form that is remembered between trips, as typed. */
export const rideHailRatesSchema = z.object({
  mode: z.enum(PRICE_MODES),
  baseFare: z.string(),
  kmRate: z.string(),
  hourlyRate: z.string(),
  minimumHours: z.string(),
});

export type RideHailRates = z.output<typeof rideHailRatesSchema>;

export const BLANK_RATES: RideHailRates = {
  mode: 'fixed',
  baseFare: '',
  kmRate: '',
  hourlyRate: '',
  minimumHours: '',
};

export interface RideHailDraft extends RideHailRates {
  distance: string;
  hours: string;
}

export type RideHailField = Exclude<keyof RideHailDraft, 'mode'>;

interface RideHailPrice {
  baseHkd: number;
  /** The kilometres or hours charged. */
  quantity: number;
  rateHkd: number;
  isMinimum: boolean;
  totalHkd: number;
}

export interface RideHailQuote {
  fields: Partial<Record<RideHailField, ParsedInput>>;
  /** Null while a field of the current mode is missing or invalid. */
  price: RideHailPrice | null;
}

function quoteFixedPrice(draft: RideHailDraft): RideHailQuote {
  const baseFare = parseBlankAsZero(draft.baseFare, parseAmount);
  const kmRate = parseAmount(draft.kmRate);
  const distance = parseDistanceM(draft.distance);
  const fields = { baseFare, kmRate, distance };
  if (!baseFare.ok || !kmRate.ok || !distance.ok) return { fields, price: null };
  return {
    fields,
    price: {
      baseHkd: baseFare.value,
      quantity: distance.value / 1000,
      rateHkd: kmRate.value,
      isMinimum: false,
      totalHkd: sumHkd([baseFare.value, multiplyHkd(kmRate.value, distance.value, 1000)]),
    },
  };
}

function quoteHourlyPrice(draft: RideHailDraft): RideHailQuote {
  const hourlyRate = parseAmount(draft.hourlyRate);
  const hours = parseHalfHours(draft.hours);
  const minimumHours = parseBlankAsZero(draft.minimumHours, parseHalfHours);
  const fields = { hourlyRate, hours, minimumHours };
  if (!hourlyRate.ok || !hours.ok || !minimumHours.ok) return { fields, price: null };
  const halfHours = Math.max(hours.value, minimumHours.value);
  return {
    fields,
    price: {
      baseHkd: 0,
      quantity: halfHours / 2,
      rateHkd: hourlyRate.value,
      isMinimum: minimumHours.value > hours.value,
      totalHkd: multiplyHkd(hourlyRate.value, halfHours, 2),
    },
  };
}

export function quoteRideHail(draft: RideHailDraft): RideHailQuote {
  const quote = draft.mode === 'fixed' ? quoteFixedPrice(draft) : quoteHourlyPrice(draft);
  if (!quote.price || quote.price.totalHkd <= MAX_AMOUNT_HKD) return quote;
  const rateField = draft.mode === 'fixed' ? 'kmRate' : 'hourlyRate';
  return {
    fields: { ...quote.fields, [rateField]: { ok: false, problem: 'tooLarge' } },
    price: null,
  };
}
