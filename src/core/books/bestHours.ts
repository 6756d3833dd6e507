import type { Shift } from '../contract/shift';
import { fromTenths, toTenths } from '../money';
import { DAY_MS, getWeekdayIndex, HOUR_MS, MINUTE_MS, toMillis, toWallClock } from '../time';
import { selectTimedFares, type TimedFare } from './timedFares';

export const MIN_SAMPLE_SHIFTS = 10;
/** About six months of full-time work, so that old fares and habits drop out. */
export const MAX_SAMPLE_SHIFTS = 150;
/** Lines that were all typed within this span are totals, even on an open shift. */
const MIN_FARE_SPAN_MS = 30 * MINUTE_MS;
/** More than one hour, so that no rate comes from a single date. */
const MIN_SLOT_DURATION_MS = 90 * MINUTE_MS;

export interface HourSlot {
  /** 0 for Monday. It is the calendar day, so 01:00 in a Friday night shift is Saturday. */
  weekdayIndex: number;
  hour: number;
  /** Income for each hour worked in this slot, in whole dollars. */
  hourlyIncomeHkd: number;
}

interface BestHours {
  shiftCount: number;
  /** Highest rate first. Empty when there are too few shifts. */
  slots: HourSlot[];
}

interface SampleShift {
  startMs: number;
  endMs: number;
  fares: TimedFare[];
}

function selectSample(shifts: readonly Shift[]): SampleShift[] {
  const sample: SampleShift[] = [];
  for (const shift of shifts) {
    if (sample.length === MAX_SAMPLE_SHIFTS) break;
    if (shift.endAt === null) continue;
    const startMs = toMillis(shift.startAt);
    const endMs = toMillis(shift.endAt);
    // A shift that was left open would count hours of sleep as hours worked.
    if (endMs - startMs > DAY_MS) continue;
    const fares = selectTimedFares(shift);
    const fareSpanMs = (fares.at(-1)?.atMs ?? 0) - (fares[0]?.atMs ?? 0);
    if (fareSpanMs >= MIN_FARE_SPAN_MS) sample.push({ startMs, endMs, fares });
  }
  return sample;
}

/** Keyed by the hour of the week, from 0 for Monday 00:00. */
type SlotTotals = Map<number, { incomeTenths: number; durationMs: number }>;

function sumSlots(sample: readonly SampleShift[]): SlotTotals {
  const totals: SlotTotals = new Map();
  for (const { startMs, endMs, fares } of sample) {
    for (let fromMs = startMs - (startMs % HOUR_MS); fromMs < endMs; fromMs += HOUR_MS) {
      const toMs = fromMs + HOUR_MS;
      const hourOfWeek = getWeekdayIndex(fromMs) * 24 + toWallClock(fromMs).hour();
      const total = totals.get(hourOfWeek) ?? { incomeTenths: 0, durationMs: 0 };
      total.durationMs += Math.min(toMs, endMs) - Math.max(fromMs, startMs);
      for (const { atMs, amountHkd } of fares) {
        if (atMs >= fromMs && atMs < toMs) total.incomeTenths += toTenths(amountHkd);
      }
      totals.set(hourOfWeek, total);
    }
  }
  return totals;
}

/** `shifts` must be ordered latest first. */
export function findBestHours(shifts: readonly Shift[]): BestHours {
  const sample = selectSample(shifts);
  if (sample.length < MIN_SAMPLE_SHIFTS) return { shiftCount: sample.length, slots: [] };

  const slots = [...sumSlots(sample)]
    .filter(([, total]) => total.durationMs >= MIN_SLOT_DURATION_MS)
    .map(([hourOfWeek, { incomeTenths, durationMs }]) => ({
      weekdayIndex: Math.floor(hourOfWeek / 24),
      hour: hourOfWeek % 24,
      hourlyIncomeHkd: Math.round((fromTenths(incomeTenths) * HOUR_MS) / durationMs),
    }))
    .sort((first, second) => second.hourlyIncomeHkd - first.hourlyIncomeHkd);
  return { shiftCount: sample.length, slots };
}
