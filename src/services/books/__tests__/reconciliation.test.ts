import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { sumExpensesByKind, sumIncomeByMethod } from '@/core/books/breakdown';
import { buildOverview, groupShiftsByDay } from '@/core/books/overview';
import { EXPENSE_KINDS, INCOME_METHODS } from '@/core/contract/shift';
import { formatAmount } from '@/core/money';
import { getPeriod } from '@/core/periods';
import { sumShifts } from '@/core/shifts/totals';
import { createI18n } from '@/i18n';

import { addHours } from '../../../../test/support/books';
import {
  buildExpense,
  buildIncome,
  buildShift,
  toHongKongInstant,
} from '../../../../test/support/records';
import { formatShiftsCsv } from '../csvTables';

/** A Monday, so that a week, a month and a tax year all change at this instant. */
const BOUNDARY = toHongKongInstant('2024-04-01 00:00');
const NOW = Date.parse(toHongKongInstant('2026-01-01 00:00'));
const SPAN_DAYS = { week: 9, month: 35, taxYear: 370 };
const AMOUNT_FIELDS = ['incomeHkd', 'expensesHkd', 'netHkd'];

const lineFields = {
  amountHkd: fc.integer({ min: 0, max: 9_999_999 }).map((tenths) => tenths / 10),
  deletedAt: fc.constantFrom(null, null, null, BOUNDARY),
};
const incomeArbitrary = fc.record({ ...lineFields, method: fc.constantFrom(...INCOME_METHODS) });
const expenseArbitrary = fc.record({ ...lineFields, kind: fc.constantFrom(...EXPENSE_KINDS) });

/** Shifts in and around the period of `unit` that starts at `BOUNDARY`, many of them near midnight. */
function createShiftsArbitrary(unit) {
  const shiftArbitrary = fc
    .record({
      dayOffset: fc.integer({ min: -2, max: SPAN_DAYS[unit] }),
      hour: fc.constantFrom(0, 0.01, 7.99, 8, 17, 23.99),
      durationHours: fc.option(fc.integer({ min: 1, max: 40 })),
      incomeLines: fc.array(incomeArbitrary.map(buildIncome)),
      expenseLines: fc.array(expenseArbitrary.map(buildExpense)),
      note: fc.option(fc.string({ unit: fc.constantFrom(...'=",\n\r1隧') })),
    })
    .map(({ dayOffset, hour, durationHours, ...fields }) => {
      const startAt = addHours(BOUNDARY, dayOffset * 24 + hour);
      return buildShift({
        ...fields,
        startAt,
        endAt: durationHours && addHours(startAt, durationHours),
      });
    });
  return fc.array(shiftArbitrary, { maxLength: 30, size: 'max' });
}

async function checkOverviews(unit, checkOverview) {
  await fc.assert(
    fc.property(createShiftsArbitrary(unit), (shifts) => {
      checkOverview(buildOverview(shifts, getPeriod(unit, BOUNDARY), NOW), shifts);
    }),
  );
}

/** Reads `−1,046.5` or `-1046.5` digit by digit, with no floating-point arithmetic. */
function parseTenths(text) {
  const [, sign, dollars, tenths = '0'] = /^([-−]?)([\d,]*)(?:\.(\d))?$/.exec(text);
  return Number(dollars.replaceAll(',', '') + tenths) * (sign ? -1 : 1);
}

const sumTenths = (texts) => texts.reduce((total, text) => total + parseTenths(text), 0);

/** Income, expenses and net in tenths, added up from the text that the screen shows. */
const sumDisplayed = (totalsList) =>
  AMOUNT_FIELDS.map((field) => sumTenths(totalsList.map((totals) => formatAmount(totals[field]))));

test.each([
  ['days', 'week'],
  ['weeks', 'month'],
  ['months', 'taxYear'],
])('the %s add up to the %s', async (_subperiodName, unit) => {
  await checkOverviews(unit, ({ subperiods, totals }) => {
    expect(sumDisplayed(subperiods.map((subperiod) => subperiod.totals))).toEqual(
      sumDisplayed([totals]),
    );
  });
});

test("the list's day totals add up to the month", async () => {
  await checkOverviews('month', ({ shifts, totals }) => {
    const dayTotals = groupShiftsByDay(shifts).map((day) => sumShifts(day, NOW));
    expect(sumDisplayed(dayTotals)).toEqual(sumDisplayed([totals]));
  });
});

test.each(['week', 'month', 'taxYear'])('every shift is in exactly one %s', async (unit) => {
  await checkOverviews(unit, (_overview, shifts) => {
    const counted = [-1, 0, 1].flatMap(
      (offset) => buildOverview(shifts, getPeriod(unit, BOUNDARY, offset), NOW).shifts,
    );
    expect(counted.map(({ id }) => id).sort()).toEqual(shifts.map(({ id }) => id).sort());
  });
});

test('the methods add up to the income, and the kinds to the expenses', async () => {
  await checkOverviews('taxYear', ({ shifts, totals }) => {
    const sums = [sumIncomeByMethod(shifts), sumExpensesByKind(shifts)].map((categories) =>
      sumTenths(categories.map(({ amountHkd }) => formatAmount(amountHkd))),
    );
    expect(sums).toEqual(sumDisplayed([totals]).slice(0, 2));
  });
});

test.each([
  ['en', ['Income (HK$)', 'Expense (HK$)', 'Net (HK$)']],
  ['zh-Hant', ['收入（港元）', '支出（港元）', '淨額（港元）']],
])('the CSV in %s adds up to the screen', async (locale, headers) => {
  const { t } = createI18n(locale);
  await checkOverviews('taxYear', ({ shifts, totals }) => {
    const rows = parse(formatShiftsCsv(shifts, NOW, t), { bom: true, columns: true });
    const sums = headers.map((header) => sumTenths(rows.map((row) => row[header])));
    expect(sums).toEqual(sumDisplayed([totals]));
  });
});
