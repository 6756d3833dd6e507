import type { ExpenseKind, IncomeLine, IncomeMethod, Shift } from '@/core/contract/shift';
import type { Vehicle } from '@/core/contract/vehicle';
import { fromTenths } from '@/core/money';
import { sortLines } from '@/core/sync/merge';
import { combineDateAndTime, getWeekdayIndex, MINUTE_MS, toInstant, toMillis } from '@/core/time';

import type { SeededRandom } from './random';

const METHOD_MIX: IncomeMethod[] = [
  'cash',
  'cash',
  'cash',
  'cash',
  'cash',
  'octopus',
  'octopus',
  'qr',
  'qr',
  'card',
];
const FRIDAY = 4;
const SATURDAY = 5;

/** Mostly short urban trips, and now and then a long one. */
function generateFareHkd(random: SeededRandom): number {
  const isLongTrip = random.nextFloat() < 0.12;
  return fromTenths(
    isLongTrip ? 1025 + 14 * random.nextInt(5, 110) : 290 + 21 * random.nextInt(0, 22),
  );
}

/** A night shift that starts around 17:00 on `isoDate`. */
export function generateNightShift(
  random: SeededRandom,
  isoDate: string,
  vehicle: Pick<Vehicle, 'id' | 'plate' | 'shiftRentHkd'>,
  fareCount?: number,
): Shift {
  const startMs =
    toMillis(combineDateAndTime(isoDate, '17:00')) + random.nextInt(0, 20) * MINUTE_MS;
  const endMs = startMs + random.nextInt(600, 705) * MINUTE_MS;
  const isBusyNight = [FRIDAY, SATURDAY].includes(getWeekdayIndex(startMs));

  const buildLine = (amountHkd: number, atMs: number): Omit<IncomeLine, 'method'> => {
    const at = toInstant(atMs);
    return { id: random.nextUuid(), amountHkd, at, updatedAt: at, deletedAt: null };
  };
  const incomeLines = Array.from(
    { length: fareCount ?? random.nextInt(20, 27) + (isBusyNight ? 5 : 0) },
    () => {
      // The exponent puts more fares in the evening than in the small hours.
      const atMs = startMs + Math.floor(random.nextFloat() ** 1.3 * (endMs - startMs));
      return { ...buildLine(generateFareHkd(random), atMs), method: random.pickOne(METHOD_MIX) };
    },
  );
  const expenses: [ExpenseKind, number, number][] = [
    ['rent', vehicle.shiftRentHkd ?? 0, startMs],
    ['toll', 25 * random.nextInt(1, 3), endMs],
    ['fuel', random.nextInt(120, 190), endMs],
  ];

  return {
    id: random.nextUuid(),
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
    note: null,
    startAt: toInstant(startMs),
    endAt: toInstant(endMs),
    endUpdatedAt: toInstant(endMs),
    updatedAt: toInstant(startMs),
    deletedAt: null,
    incomeLines: sortLines(incomeLines),
    expenseLines: sortLines(
      expenses.map(([kind, amountHkd, atMs]) => ({ ...buildLine(amountHkd, atMs), kind })),
    ),
  };
}
