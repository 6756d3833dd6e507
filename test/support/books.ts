import { buildExpense, buildIncome, buildShift, toHongKongInstant } from './records';

const HOUR_MS = 3_600_000;

export const addHours = (instant, hours) =>
  new Date(Date.parse(instant) + hours * HOUR_MS).toISOString();

/** A fare that was logged at the moment `at`. */
export const buildTimedFare = (at, amountHkd) => buildIncome({ at, updatedAt: at, amountHkd });

/** A closed shift from a Hong Kong wall-clock time, with one cash line and one rent line. */
export function buildClosedShift(startText, { hours = 12, incomeHkd, rentHkd, ...fields } = {}) {
  const startAt = toHongKongInstant(startText);
  return buildShift({
    startAt,
    endAt: addHours(startAt, hours),
    incomeLines: incomeHkd ? [buildIncome({ amountHkd: incomeHkd, at: startAt })] : [],
    expenseLines: rentHkd ? [buildExpense({ amountHkd: rentHkd, kind: 'rent', at: startAt })] : [],
    ...fields,
  });
}
