import { z } from 'zod';

import { normalizeFlightNumber } from '@/core/contract/flightNumber';
import { TAXI_TYPES, type TaxiType } from '@/core/contract/vehicle';
import { parseDecimal, type DecimalLimits } from '@/core/decimal';
import type { Coordinates } from '@/core/geo';

import {
  getEndOfDate,
  getStartOfDate,
  parseClockTime,
  parseDate,
  parseDateTime,
} from '../parsing/dates';
import { parseOpeningHours } from '../parsing/openingHours';
import { HONG_KONG_BOUNDS, isInBounds } from '../parsing/positions';
import { findTaxiTypes } from '../parsing/taxiTypes';
import { createParsedSchema } from '../parsing/text';
import { simplifyName } from './headers';

/** Spreadsheets add this to a cell that holds only a date. */
const MIDNIGHT = /[ T]0?0:00(:00)?$/;
const EXPONENT_FORM = /^\d(\.\d+)?e[-+]?\d+$/i;
const CURRENCY = /HK\$|HKD|\$|元/i;

function createCell<Value>(
  parse: (text: string) => Value | null,
  expected: string,
): z.ZodType<Value, string> {
  return createParsedSchema((text) => parse(text.normalize('NFKC')), expected);
}

export function createNumberCell(limits: DecimalLimits): z.ZodType<number, string> {
  return createCell((text) => {
    const digits = EXPONENT_FORM.test(text) ? String(Number(text)) : text.replace(CURRENCY, '');
    const parsed = parseDecimal(digits, limits);
    return parsed.ok ? parsed.value : null;
  }, `a number from 0 to ${limits.max} with at most ${limits.decimalPlaces} decimal places`);
}

export function createDegreesCell(axis: keyof Coordinates): z.ZodType<number, string> {
  const { min, max } = HONG_KONG_BOUNDS[axis];
  return createCell((text) => {
    const degrees = Number(text.replace(',', '.').replace(/°? ?[NE]?$/, ''));
    return isInBounds(axis, degrees) ? degrees : null;
  }, `degrees from ${min} to ${max}`);
}

export function createChoiceCell<Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice, string> {
  return createCell(
    (text) => choices.find((choice) => choice.toLowerCase() === simplifyName(text)) ?? null,
    `one of ${choices.join(', ')}`,
  );
}

export const booleanCell = createCell((text) => {
  if (/^(y|yes|true|1|是)$/i.test(text)) return true;
  return /^(n|no|false|0|否)$/i.test(text) ? false : null;
}, 'yes or no');

export const dateCell = createCell(
  (text) => parseDate(text.replace(MIDNIGHT, '')),
  'a date such as 2027-01-31',
);

const DATE_TIME_EXAMPLE = 'a time such as 2027-01-31 20:15';

export const dateTimeCell = createCell(parseDateTime, DATE_TIME_EXAMPLE);

/** An instant, or `HH:mm` where the cell has no date. */
export const timeCell = createCell(
  (text) => parseDateTime(text) ?? parseClockTime(text),
  `${DATE_TIME_EXAMPLE}, or 20:15`,
);

/** A date alone means the start of that day. */
export const periodStartCell = createCell((text) => {
  const date = parseDate(text);
  return date ? getStartOfDate(date) : parseDateTime(text);
}, `a date, or ${DATE_TIME_EXAMPLE}`);

/** A date alone means the end of that day. */
export const periodEndCell = createCell((text) => {
  const date = parseDate(text);
  return date ? getEndOfDate(date) : parseDateTime(text);
}, `a date, or ${DATE_TIME_EXAMPLE}`);

export const monthCell = createCell((text) => {
  const asDates = [text.replace(MIDNIGHT, ''), `${text.replace(/月$/, '')}-1`, `1-${text}`];
  return asDates.map(parseDate).find(Boolean)?.slice(0, 7) ?? null;
}, 'a month such as 2027-01');

export const hoursCell = createCell(
  parseOpeningHours,
  '"24 hours", "closed" or times such as 07:00-22:00',
);

export const taxiTypesCell = createCell((text): TaxiType[] | null => {
  if (/^(none|無)$/i.test(text)) return [];
  if (/^(all( three)?|全部)$/i.test(text)) return [...TAXI_TYPES];
  const isEveryNameKnown = text.split(/[,;/、]/).every((name) => findTaxiTypes(name).length > 0);
  return isEveryNameKnown ? findTaxiTypes(text) : null;
}, '"all", "none" or some of red, green and blue');

export const flightNumbersCell = createCell((text) => {
  const flightNos = text.split(/[,;/、]/).map(normalizeFlightNumber);
  return flightNos.every((flightNo) => flightNo !== null) ? flightNos : null;
}, 'flight numbers such as CX 505 / JL 7055');
