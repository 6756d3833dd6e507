import type { FareTable } from '../contract/fareTable';
import type { TaxiType } from '../contract/vehicle';
import { combineDateAndTime, toMillis, type Time } from '../time';

const BUNDLED_VERSION = '2024-07-14 (verify against current official table)';

const BUNDLED_COMMON_FIELDS = {
  version: BUNDLED_VERSION,
  effectiveFrom: combineDateAndTime('2024-07-14', '00:00'),
  flagKm: 2,
  stepMeters: 200,
  waitStepMin: 1,
  baggageHkd: 6,
  animalHkd: 5,
  bookingHkd: 5,
};

export const BUNDLED_FARE_TABLES: Record<TaxiType, FareTable> = {
  urbanTaxi: {
    ...BUNDLED_COMMON_FIELDS,
    taxiType: 'urbanTaxi',
    flagFallHkd: 29,
    step1Hkd: 2.1,
    thresholdHkd: 102.5,
    step2Hkd: 1.4,
  },
  ntTaxi: {
    ...BUNDLED_COMMON_FIELDS,
    taxiType: 'ntTaxi',
    flagFallHkd: 25.5,
    step1Hkd: 1.9,
    thresholdHkd: 82.5,
    step2Hkd: 1.4,
  },
  lantauTaxi: {
    ...BUNDLED_COMMON_FIELDS,
    taxiType: 'lantauTaxi',
    flagFallHkd: 24,
    step1Hkd: 1.9,
    thresholdHkd: 195,
    step2Hkd: 1.6,
  },
};

export function isBundledTable(table: FareTable): boolean {
  return table.version === BUNDLED_VERSION;
}

function getStartMs(table: FareTable): number {
  return toMillis(table.effectiveFrom ?? 0);
}

/** The table that took effect last, at or before `time`. Of two with one start, the later in `tables`. */
export function findTableInForce(
  tables: readonly FareTable[],
  taxiType: TaxiType,
  time: Time,
): FareTable | undefined {
  const started = tables.filter(
    (table) => table.taxiType === taxiType && getStartMs(table) <= toMillis(time),
  );
  const latestStartMs = Math.max(...started.map(getStartMs));
  return started.findLast((table) => getStartMs(table) === latestStartMs);
}

/** The published table in force, or else the bundled one. */
export function selectFareTable(
  published: readonly FareTable[],
  taxiType: TaxiType,
  time: Time,
): FareTable {
  // A phone whose clock is slow must still use a table that was in force when it was published.
  const lastPublishedMs = Math.max(...published.map((table) => toMillis(table.publishedAt ?? 0)));
  const timeMs = Math.max(toMillis(time), lastPublishedMs);
  return findTableInForce(published, taxiType, timeMs) ?? BUNDLED_FARE_TABLES[taxiType];
}
