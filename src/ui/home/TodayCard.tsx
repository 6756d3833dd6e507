import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatHkd } from '@/core/money';
import { getPeriod, isInPeriod, splitPeriod } from '@/core/periods';
import { selectShiftsInPeriod, selectTodayShifts, sumShifts } from '@/core/shifts/totals';
import { toInstant } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { BarChart, type Bar } from '@/ui/components/BarChart';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

export function TodayCard({ now }: { now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatWeekdayInitial } = useFormats();
  const week = getPeriod('week', now);
  const weekShifts = selectShiftsInPeriod(
    useRecords((state) => state.shifts),
    week,
  );
  const latestStartAt = weekShifts[0]?.startAt ?? toInstant(now);

  const bars = splitPeriod(week, 'day').map((day): Bar => {
    const { incomeHkd } = sumShifts(selectShiftsInPeriod(weekShifts, day), now);
    return {
      key: day.startAt,
      value: incomeHkd,
      caption: formatWeekdayInitial(day.startAt),
      description: `${formatDay(day.startAt)}, ${formatHkd(incomeHkd)}`,
      isHighlighted: isInPeriod(latestStartAt, day),
    };
  });

  return (
    <Card style={styles.card}>
      <Inline spread wrap>
        <Typography color="quiet">{t('home.todayIncome')}</Typography>
        <ActionButton
          variant="link"
          label={`${t('shifts.title')} ›`}
          aria-label={t('shifts.title')}
          onPress={() => router.navigate('/shifts')}
        />
      </Inline>
      <MoneyFigure
        amountHkd={sumShifts(selectTodayShifts(weekShifts, now), now).incomeHkd}
        testID="today-income"
      />
      <BarChart bars={bars} height={32} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 0, paddingBottom: gap.md, gap: 0 } });
