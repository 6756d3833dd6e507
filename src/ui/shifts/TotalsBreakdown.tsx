import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/core/money';
import type { ShiftTotals } from '@/core/shifts/totals';
import { useFormats } from '@/hooks/useFormats';
import { FigureLine } from '@/ui/components/FigureLine';

export function TotalsBreakdown({ totals }: { totals: ShiftTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  return (
    <>
      <FigureLine
        label={`${t('shifts.income')} · ${t('shifts.fareCount', { count: totals.fareCount })}`}
        figure={formatAmount(totals.incomeHkd)}
        testID="total-income"
      />
      <FigureLine
        label={t('shifts.expenses')}
        figure={formatAmount(-totals.expensesHkd)}
        testID="total-expenses"
      />
      <FigureLine
        label={t('shifts.hours')}
        figure={formatDuration(totals.durationMs)}
        testID="total-hours"
      />
    </>
  );
}
