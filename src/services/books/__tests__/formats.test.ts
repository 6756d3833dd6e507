import { createI18n } from '@/i18n';

import { buildClosedShift } from '../../../../test/support/books';
import { buildExpense, buildIncome, toHongKongInstant } from '../../../../test/support/records';
import { formatShiftsCsv } from '../csvTables';
import { buildHandoverSheet, formatHandoverText } from '../handover';

const NOW = Date.parse(toHongKongInstant('2027-01-07 12:00'));
const END_AT = toHongKongInstant('2027-01-07 04:30');
const SHIFT = buildClosedShift('2027-01-06 17:00', {
  endAt: END_AT,
  vehiclePlate: 'UX 2718',
  note: 'Rain',
  incomeLines: [
    buildIncome({ amountHkd: 102.5, method: 'octopus', at: toHongKongInstant('2027-01-07 01:15') }),
    buildIncome({ amountHkd: 1200, at: END_AT }),
    buildIncome({ amountHkd: 999, method: 'card', deletedAt: END_AT }),
  ],
  expenseLines: [buildExpense({ amountHkd: 450, kind: 'rent', at: END_AT })],
});

const formatHandover = (locale) =>
  formatHandoverText(buildHandoverSheet(SHIFT, NOW, createI18n(locale)));
const formatCsvRows = (shifts) =>
  formatShiftsCsv(shifts, NOW, createI18n('en').t).trimEnd().split('\r\n');

test('the CSV has one row for each line, in Hong Kong time', () => {
  const shiftCells = '2027-01-06,2027-01-06 17:00,2027-01-07 04:30,UX 2718';
  expect(formatCsvRows([SHIFT])).toEqual([
    '\uFEFFDate,Shift start,Shift end,Plate,Type,Category,Time,Income (HK$),Expense (HK$),Net (HK$),Hours,Note',
    `${shiftCells},Income,Octopus,01:15,102.5,,102.5,11.5,Rain`,
    `${shiftCells},Income,Cash,,1200,,1200,,`,
    `${shiftCells},Expense,Rent,,,450,-450,,`,
  ]);
});

test('a shift with no lines keeps its hours and note in the CSV', () => {
  const [, row] = formatCsvRows([buildClosedShift('2027-01-06 17:00', { note: 'Typhoon' })]);
  expect(row).toBe('2027-01-06,2027-01-06 17:00,2027-01-07 05:00,,,,,,,,12,Typhoon');
});

test('the English handover text lists cash, e-payments, expenses and net', () => {
  expect(formatHandover('en')).toBe(`*Handover UX 2718*
Wed 6 Jan 17:00–04:30
11 h 30 min · 2 fares

*Income: HK$1,302.5*
Cash in hand: HK$1,200
Octopus (1): HK$102.5

*Expenses: HK$450*
Rent: HK$450
Fuel: HK$0
Toll: HK$0

*Net: HK$852.5*
Cash after expenses: HK$750`);
});

test('the Chinese handover text has no English words', () => {
  expect(formatHandover('zh-Hant')).not.toMatch(/[a-z]/);
});
