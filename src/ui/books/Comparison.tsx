import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHourlyNetHkd, type Overview, type OverviewUnit } from '@/core/books/overview';
import { formatAmount, formatHkd, subtractHkd } from '@/core/money';
import { useFormats } from '@/hooks/useFormats';
import { Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';

const TRENDS = {
  more: { icon: TrendingUp, color: 'gain', sign: '+' },
  less: { icon: TrendingDown, color: 'loss', sign: '−' },
  same: { icon: Equal, color: 'quiet', sign: '' },
} as const;

function getTrend(change: number): keyof typeof TRENDS {
  if (change === 0) return 'same';
  return change > 0 ? 'more' : 'less';
}

function formatChange(change: number, formatMagnitude: (magnitude: number) => string): string {
  return TRENDS[getTrend(change)].sign + formatMagnitude(Math.abs(change));
}

function useBaselineName({ period, isInProgress }: Overview): string {
  const { t } = useTranslation();
  const unit = period.unit as OverviewUnit;
  return t(`books.${isInProgress ? 'elapsedBaselines' : 'wholeBaselines'}.${unit}`);
}

/** One sentence on how the net compares with the period before. */
export function NetComparison({ overview }: { overview: Overview }): ReactElement | null {
  const { t } = useTranslation();
  const baseline = useBaselineName(overview);
  if (!overview.previousTotals) return null;

  const changeHkd = subtractHkd(overview.totals.netHkd, overview.previousTotals.netHkd);
  const trend = getTrend(changeHkd);
  const { icon, color } = TRENDS[trend];
  return (
    <Inline>
      <Glyph icon={icon} color={color} size={18} />
      <Typography variant="caption" color={color}>
        {t(`books.${trend}`, { amount: formatHkd(Math.abs(changeHkd)), baseline })}
      </Typography>
    </Inline>
  );
}

/** The change in each of the overview's figures since the period before. */
export function ComparisonTable({ overview }: { overview: Overview }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const baseline = useBaselineName(overview);
  const { totals, previousTotals } = overview;
  if (!previousTotals) return null;

  const formatLabel = (name: string, value: string): string =>
    `${name} · ${t('books.previousValue', { value })}`;
  const amountRows = [
    [t('shifts.net'), totals.netHkd, previousTotals.netHkd],
    [t('books.netPerHour'), getHourlyNetHkd(totals), getHourlyNetHkd(previousTotals)],
    [t('shifts.income'), totals.incomeHkd, previousTotals.incomeHkd],
    [t('shifts.expenses'), totals.expensesHkd, previousTotals.expensesHkd],
  ] as const;

  return (
    <>
      <Divider />
      <SectionHeading>{t('books.comparedWith', { baseline })}</SectionHeading>
      {amountRows.map(
        ([name, currentHkd, previousHkd]) =>
          currentHkd !== null &&
          previousHkd !== null && (
            <FigureLine
              key={name}
              label={formatLabel(name, formatAmount(previousHkd))}
              figure={formatChange(subtractHkd(currentHkd, previousHkd), formatAmount)}
              testID="comparison-change"
            />
          ),
      )}
      <FigureLine
        label={formatLabel(t('books.hours'), formatDuration(previousTotals.durationMs))}
        figure={formatChange(totals.durationMs - previousTotals.durationMs, formatDuration)}
        testID="comparison-change"
      />
    </>
  );
}
