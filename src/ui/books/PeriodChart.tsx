import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PeriodSummary } from '@/core/books/overview';
import { formatHkd } from '@/core/money';
import { getPeriod, type Period } from '@/core/periods';
import type { Instant } from '@/core/time';
import { formatPeriodCaption, formatPeriodName } from '@/i18n/periodNames';
import { ActionButton } from '@/ui/components/ActionButton';
import { BarChart, type Bar } from '@/ui/components/BarChart';
import { Inline } from '@/ui/components/Inline';
import { RoundButton } from '@/ui/components/RoundButton';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, useIsLargeText, usePalette } from '@/ui/theme';

const CHART_HEIGHT = 72;

export interface PeriodChartProps {
  subperiods: PeriodSummary[];
  selected: PeriodSummary | undefined;
  now: number;
  /** Gets the start of the subperiod that was tapped, or null to clear the selection. */
  onSelect(startAt: Instant | null): void;
  onChangePeriod(period: Period): void;
}

/** The net of each subperiod, and the figures of the one that is selected. */
export function PeriodChart(props: PeriodChartProps): ReactElement {
  const { subperiods, selected, now, onSelect, onChangePeriod } = props;
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const highlighted = selected ?? subperiods.findLast(({ shifts }) => shifts.length > 0);

  function describeTotals({ shifts, totals }: PeriodSummary): string {
    if (shifts.length === 0) return t('books.noShifts');
    const netText = t('books.netAmount', { amount: formatHkd(totals.netHkd) });
    return `${netText} · ${t('books.shiftCount', { count: shifts.length })}`;
  }

  const bars = subperiods.map((subperiod): Bar => ({
    key: subperiod.period.startAt,
    value: subperiod.totals.netHkd,
    caption: formatPeriodCaption(subperiod.period, i18n.language),
    description: `${formatPeriodName(subperiod.period, now, i18n)}, ${describeTotals(subperiod)}`,
    isHighlighted: subperiod === highlighted,
  }));

  return (
    <>
      <View testID="period-chart">
        <BarChart
          bars={bars}
          height={CHART_HEIGHT}
          onPressBar={(startAt) => onSelect(startAt === selected?.period.startAt ? null : startAt)}
        />
      </View>
      {selected && (
        <Inline wrap={isLargeText} style={[styles.selection, { backgroundColor: palette.key }]}>
          <View accessible role="status" testID="selected-bar" style={styles.figures}>
            <Typography variant="strong">{formatPeriodName(selected.period, now, i18n)}</Typography>
            <Typography variant="caption">{describeTotals(selected)}</Typography>
          </View>
          {selected.period.unit !== 'day' && (
            <ActionButton
              variant="link"
              label={t('books.openPeriod')}
              onPress={() =>
                onChangePeriod(getPeriod(selected.period.unit, selected.period.startAt))
              }
            />
          )}
          <RoundButton icon={X} label={t('books.showAll')} onPress={() => onSelect(null)} />
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    justifyContent: 'flex-end',
    columnGap: 0,
    borderRadius: corner.control,
    paddingLeft: gap.md,
    paddingVertical: gap.xs,
  },
  figures: { flexGrow: 1, flexShrink: 1 },
});
