import type { FareTable } from '../contract/fareTable';
import { fromTenths, sumHkd, toTenths } from '../money';

interface TaxiExtras {
  baggageCount: number;
  animalCount: number;
  isBooked: boolean;
  tollsHkd: number;
}

export interface TaxiTrip extends Partial<TaxiExtras> {
  /** In whole metres. */
  distanceM: number;
  /** In whole seconds. */
  waitingS: number;
}

type FareItemKind = 'flagFall' | 'step1' | 'step2' | 'baggage' | 'animals' | 'booking' | 'tolls';

interface FareItem {
  kind: FareItemKind;
  count: number;
  unitHkd: number;
  amountHkd: number;
}

export interface TaxiFare {
  /** Only the items that cost something. */
  items: FareItem[];
  totalHkd: number;
}

export function toMeters(distanceKm: number): number {
  return Math.round(distanceKm * 1000);
}

/** Below `flagKm` the distance term is negative, so waiting first uses up the rest of the flag fall. */
function countSteps(table: FareTable, { distanceM, waitingS }: TaxiTrip): number {
  const distanceSteps = Math.ceil((distanceM - toMeters(table.flagKm)) / table.stepMeters);
  const waitingSteps = Math.ceil(waitingS / (table.waitStepMin * 60));
  return Math.max(0, distanceSteps + waitingSteps);
}

function countStepsToThreshold({ thresholdHkd, flagFallHkd, step1Hkd }: FareTable): number {
  const remainingTenths = toTenths(thresholdHkd) - toTenths(flagFallHkd);
  return Math.max(0, Math.ceil(remainingTenths / toTenths(step1Hkd)));
}

function createItem(kind: FareItemKind, count: number, unitHkd: number): FareItem {
  return { kind, count, unitHkd, amountHkd: fromTenths(count * toTenths(unitHkd)) };
}

export function calculateTaxiFare(table: FareTable, trip: TaxiTrip): TaxiFare {
  const stepCount = countSteps(table, trip);
  const step1Count = Math.min(stepCount, countStepsToThreshold(table));
  const items = [
    createItem('flagFall', 1, table.flagFallHkd),
    createItem('step1', step1Count, table.step1Hkd),
    createItem('step2', stepCount - step1Count, table.step2Hkd),
    createItem('baggage', trip.baggageCount ?? 0, table.baggageHkd),
    createItem('animals', trip.animalCount ?? 0, table.animalHkd),
    createItem('booking', trip.isBooked ? 1 : 0, table.bookingHkd),
    createItem('tolls', 1, trip.tollsHkd ?? 0),
  ].filter((item) => item.amountHkd > 0);
  return { items, totalHkd: sumHkd(items.map((item) => item.amountHkd)) };
}
