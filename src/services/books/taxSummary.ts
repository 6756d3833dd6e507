import type { i18n as I18n } from 'i18next';

import { sumExpensesByKind, sumIncomeByMethod } from '@/core/books/breakdown';
import type { Overview, PeriodSummary } from '@/core/books/overview';
import { EXPENSE_KINDS, INCOME_METHODS } from '@/core/contract/shift';
import { formatAmount, formatHkd } from '@/core/money';
import { HOUR_MS, toMillis } from '@/core/time';
import { getFormats } from '@/i18n/formats';
import { joinParts } from '@/i18n/joinParts';
import { formatTaxYear } from '@/i18n/periodNames';

import { renderDocument, renderTable, renderText } from './html';

interface TaxSummaryInput {
  taxYear: Overview;
  driverName: string;
  isPartial: boolean;
  now: number;
}

function formatCell(amountHkd: number): string {
  return formatAmount(amountHkd, { fixedDecimal: true });
}

function renderTables(taxYear: Overview, { t, language }: I18n): string[] {
  const { formatMonth } = getFormats(language);
  const renderMonthlyTable = (
    heading: string,
    headers: string[],
    listCells: (summary: PeriodSummary) => string[],
  ): string =>
    renderTable(
      heading,
      [t('taxSummary.month'), ...headers],
      [
        ...taxYear.subperiods.map((month) => [
          formatMonth(month.period.startAt),
          ...listCells(month),
        ]),
        [t('taxSummary.total'), ...listCells(taxYear)],
      ],
    );

  return [
    renderMonthlyTable(
      t('taxSummary.byMonth'),
      [
        t('taxSummary.shifts'),
        t('shifts.hours'),
        t('shifts.income'),
        t('shifts.expenses'),
        t('shifts.net'),
      ],
      ({ shifts, totals }) => [
        String(shifts.length),
        (totals.durationMs / HOUR_MS).toFixed(1),
        ...[totals.incomeHkd, totals.expensesHkd, totals.netHkd].map(formatCell),
      ],
    ),
    renderMonthlyTable(
      t('books.incomeByMethod'),
      [...INCOME_METHODS.map((method) => t(`shifts.methods.${method}`)), t('taxSummary.total')],
      ({ shifts, totals }) => [
        ...sumIncomeByMethod(shifts).map((total) => formatCell(total.amountHkd)),
        formatCell(totals.incomeHkd),
      ],
    ),
    renderMonthlyTable(
      t('books.expensesByKind'),
      [...EXPENSE_KINDS.map((kind) => t(`shifts.kinds.${kind}`)), t('taxSummary.total')],
      ({ shifts, totals }) => [
        ...sumExpensesByKind(shifts).map((total) => formatCell(total.amountHkd)),
        formatCell(totals.expensesHkd),
      ],
    ),
  ];
}

/** A self-contained HTML document for A4 paper. */
export function renderTaxSummary(input: TaxSummaryInput, i18n: I18n): string {
  const { taxYear, driverName, isPartial, now } = input;
  const { period, totals } = taxYear;
  const { t } = i18n;
  const { locale, formatDate } = getFormats(i18n.language);
  const shifts = [...taxYear.shifts].reverse();
  const plates = new Set(shifts.map((shift) => shift.vehiclePlate));

  const introduction = [
    joinParts([driverName, ...plates]),
    t('taxSummary.scope', {
      start: formatDate(period.startAt),
      end: formatDate(toMillis(period.endAt) - 1),
    }),
    t(taxYear.isInProgress ? 'taxSummary.madeInProgress' : 'taxSummary.made', {
      date: formatDate(now),
    }),
    t('taxSummary.disclaimer'),
  ];
  const headline = t('taxSummary.headline', {
    income: formatHkd(totals.incomeHkd),
    expenses: formatHkd(totals.expensesHkd),
    net: formatHkd(totals.netHkd),
  });
  const notes = shifts
    .filter((shift) => shift.note)
    .map((shift) => renderText('p', `${formatDate(shift.startAt)} · ${shift.note}`));

  return renderDocument(locale, t('taxSummary.title', { year: formatTaxYear(period) }), [
    isPartial ? renderText('h2', t('taxSummary.partial')) : '',
    ...introduction.map((text) => renderText('p', text)),
    renderText('h2', headline),
    ...renderTables(taxYear, i18n),
    notes.length > 0 ? renderText('h2', t('taxSummary.notes')) : '',
    ...notes,
  ]);
}
