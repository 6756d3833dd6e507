import type { i18n as I18n } from 'i18next';

import { sumExpensesByKind, sumIncomeByMethod } from '@/core/books/breakdown';
import type { ExpenseKind, Shift } from '@/core/contract/shift';
import { formatHkd, subtractHkd } from '@/core/money';
import { sumShifts } from '@/core/shifts/totals';
import { formatClockTime } from '@/core/time';
import { getFormats } from '@/i18n/formats';

/** Listed even at zero, so that the vehicle's owner sees that nothing was left out. */
const REQUIRED_KINDS: ExpenseKind[] = ['rent', 'fuel', 'toll'];

interface HandoverLine {
  label: string;
  amountHkd: number;
}

interface HandoverSheet {
  title: string;
  subtitles: string[];
  sections: { total: HandoverLine; lines: HandoverLine[] }[];
}

export function buildHandoverSheet(
  shift: Shift,
  now: number,
  { t, language }: I18n,
): HandoverSheet {
  const { formatDay, formatDuration } = getFormats(language);
  const totals = sumShifts([shift], now);
  const income = sumIncomeByMethod([shift]);
  const cashHkd = income.find(({ category }) => category === 'cash')?.amountHkd ?? 0;
  const ePaymentLines = income
    .filter(({ category, lineCount }) => category !== 'cash' && lineCount > 0)
    .map(({ category, amountHkd, lineCount }) => ({
      label: t('handover.method', { method: t(`shifts.methods.${category}`), lineCount }),
      amountHkd,
    }));
  const expenseLines = sumExpensesByKind([shift])
    .filter(({ category, lineCount }) => REQUIRED_KINDS.includes(category) || lineCount > 0)
    .sort((first, second) => second.amountHkd - first.amountHkd)
    .map(({ category, amountHkd }) => ({ label: t(`shifts.kinds.${category}`), amountHkd }));

  return {
    title: `${t('handover.title')} ${shift.vehiclePlate}`.trim(),
    subtitles: [
      `${formatDay(shift.startAt)} ${formatClockTime(shift.startAt)}–${formatClockTime(shift.endAt ?? now)}`,
      `${formatDuration(totals.durationMs)} · ${t('shifts.fareCount', { count: totals.fareCount })}`,
      ...(shift.endAt ? [] : [t('handover.stillOpen')]),
    ],
    sections: [
      {
        total: { label: t('shifts.income'), amountHkd: totals.incomeHkd },
        lines: [{ label: t('handover.cashInHand'), amountHkd: cashHkd }, ...ePaymentLines],
      },
      {
        total: { label: t('shifts.expenses'), amountHkd: totals.expensesHkd },
        lines: expenseLines,
      },
      {
        total: { label: t('shifts.net'), amountHkd: totals.netHkd },
        lines: [
          {
            label: t('handover.cashAfterExpenses'),
            amountHkd: subtractHkd(cashHkd, totals.expensesHkd),
          },
        ],
      },
    ],
  };
}

/** Short lines with no columns, since chat fonts are proportional. WhatsApp shows `*text*` bold. */
export function formatHandoverText(sheet: HandoverSheet): string {
  const formatLine = (line: HandoverLine): string => `${line.label}: ${formatHkd(line.amountHkd)}`;
  const paragraphs = [
    [`*${sheet.title}*`, ...sheet.subtitles],
    ...sheet.sections.map(({ total, lines }) => [
      `*${formatLine(total)}*`,
      ...lines.map(formatLine),
    ]),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
