import { addHours, buildClosedShift, buildTimedFare } from './books';
import { buildExpense, buildIncome, toHongKongInstant } from './records';

export const TWO_WEEKS = [
  buildClosedShift('2027-01-25 17:00', { hours: 10, incomeHkd: 1200, rentHkd: 400 }),
  buildClosedShift('2027-02-01 17:00', {
    incomeLines: [
      buildIncome({ amountHkd: 1300 }),
      buildIncome({ amountHkd: 500, method: 'octopus' }),
    ],
    expenseLines: [
      buildExpense({ amountHkd: 450, kind: 'rent' }),
      buildExpense({ amountHkd: 100 }),
    ],
  }),
  buildClosedShift('2027-02-02 17:00', { hours: 8, incomeHkd: 200, rentHkd: 450 }),
];

/** Shifts from 17:00 on consecutive days, each with a fare of 50 at 17:30 and one of 300 at 19:30. */
export function buildDailyShifts(firstDate, count) {
  return Array.from({ length: count }, (_, index) => {
    const date = addHours(firstDate, 24 * index).slice(0, 10);
    const incomeLines = [
      buildTimedFare(toHongKongInstant(`${date} 17:30`), 50),
      buildTimedFare(toHongKongInstant(`${date} 19:30`), 300),
    ];
    return buildClosedShift(`${date} 17:00`, { hours: 3, incomeLines });
  });
}

/** Signs in to an account that has `shifts`, and opens the Shift list at the Hong Kong time `nowText`. */
export async function openShiftList({ phone, account }, shifts, nowText = '2027-02-03 12:00') {
  for (const shift of shifts) await account.put(`/shifts/${shift.id}`, shift);
  await phone.page.clock.install({ time: toHongKongInstant(nowText) });
  await phone.signIn(account.email);
  await phone.openPath('/shifts');
}
