import { parseDecimal, type DecimalLimits, type DecimalProblem, type Parsed } from '../decimal';
import { acceptValue } from '../forms';
import { parseAmount } from '../money';
import { toMeters } from './taxiFare';

export const MAX_DISTANCE_KM = 200;
export const MAX_WAITING_MIN = 180;
export const MAX_HIRE_HOURS = 72;
export const MAX_TOLLS_HKD = 9999;

type RangeProblem = 'distanceRange' | 'waitingRange' | 'hoursRange';
export type ParsedInput = Parsed<number, DecimalProblem | RangeProblem>;

function parseInRange(text: string, limits: DecimalLimits, problem: RangeProblem): ParsedInput {
  const parsed = parseDecimal(text, limits);
  const isOutOfRange = !parsed.ok && ['negative', 'tooLarge'].includes(parsed.problem);
  return isOutOfRange ? { ok: false, problem } : parsed;
}

/** Parses kilometres into whole metres. */
export function parseDistanceM(text: string): ParsedInput {
  const parsed = parseInRange(text, { decimalPlaces: 3, max: MAX_DISTANCE_KM }, 'distanceRange');
  return parsed.ok ? acceptValue(toMeters(parsed.value)) : parsed;
}

/** Parses minutes into whole seconds. */
export function parseWaitingS(text: string): ParsedInput {
  const parsed = parseInRange(text, { decimalPlaces: 2, max: MAX_WAITING_MIN }, 'waitingRange');
  return parsed.ok ? acceptValue(Math.round(parsed.value * 60)) : parsed;
}

/** Parses hours, which must be a multiple of 0.5, into a count of half hours. */
export function parseHalfHours(text: string): ParsedInput {
  const parsed = parseInRange(text, { decimalPlaces: 2, max: MAX_HIRE_HOURS }, 'hoursRange');
  if (!parsed.ok) return parsed;
  const halfHours = parsed.value * 2;
  return Number.isInteger(halfHours)
    ? acceptValue(halfHours)
    : { ok: false, problem: 'hoursRange' };
}

export function parseTollsHkd(text: string): ParsedInput {
  const parsed = parseAmount(text);
  return parsed.ok && parsed.value > MAX_TOLLS_HKD ? { ok: false, problem: 'tooLarge' } : parsed;
}

export function parseBlankAsZero(text: string, parse: (text: string) => ParsedInput): ParsedInput {
  return text.trim() === '' ? acceptValue(0) : parse(text);
}
