import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumExpensesByKind, sumIncomeByMethod } from '@/core/books/breakdown';
import { getHourlyNetHkd, type Overview } from '@/core/books/overview';
import { formatHkd } from '@/core/money';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card, Divider } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { TotalsBreakdown } from '@/ui/shifts/TotalsBreakdown';
import { gap } from '@/ui/theme';

import { CategoryBreakdown } from './CategoryBreakdown';
import { ComparisonTable, NetComparison } from './Comparison';
import { PeriodChart, type PeriodChartProps } from './PeriodChart';
import { PeriodStepper } from './PeriodStepper';

function OverviewDetails({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <CategoryBreakdown
        heading={t('books.incomeByMethod')}
        totals={sumIncomeByMethod(overview.shifts)}
        getName={(method) => t(`shifts.methods.${method}`)}
        color="accent"
      />
      <CategoryBreakdown
        heading={t('books.expensesByKind')}
        totals={sumExpensesByKind(overview.shifts)}
        getName={(kind) => t(`shifts.kinds.${kind}`)}
        color="quiet"
      />
      <ComparisonTable overview={overview} />
    </View>
  );
}

interface OverviewCardProps extends Omit<PeriodChartProps, 'subperiods'> {
  overview: Overview;
}

/** The details start collapsed, so that the first shifts show without scrolling. */
export function OverviewCard({ overview, ...chartProps }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hourlyNetHkd = getHourlyNetHkd(overview.totals);
  const hasShifts = overview.shifts.length > 0;

  return (
    <Card testID="period-totals" style={styles.card}>
      <View>
        <PeriodStepper
          label={t('shifts.net')}
          period={overview.period}
          now={chartProps.now}
          onChange={chartProps.onChangePeriod}
        />
        <Inline spread wrap>
          <MoneyFigure amountHkd={overview.totals.netHkd} testID="period-net" />
          {hourlyNetHkd !== null && (
            <Typography color="quiet" testID="hourly-net">
              {t('books.perHour', { amount: formatHkd(hourlyNetHkd) })}
            </Typography>
          )}
        </Inline>
        {hasShifts && <NetComparison overview={overview} />}
      </View>
      {hasShifts && (
        <>
          <PeriodChart subperiods={overview.subperiods} {...chartProps} />
          <Divider />
          <View style={styles.totals}>
            <TotalsBreakdown totals={overview.totals} />
          </View>
        </>
      )}
      <Inline spread wrap style={styles.links}>
        {hasShifts && (
          <ActionButton
            variant="link"
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={t('books.breakdown')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <ActionButton
          variant="link"
          icon={Clock}
          label={t('bestHours.title')}
          onPress={() => router.navigate('/shifts/best-hours')}
        />
      </Inline>
      {hasShifts && isExpanded && <OverviewDetails overview={overview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.sm, paddingBottom: 0 },
  totals: { gap: gap.xs },
  links: { marginTop: -gap.sm, marginHorizontal: -gap.xs, columnGap: 0 },
  details: { gap: gap.sm, marginTop: -gap.sm, paddingBottom: gap.lg },
});
