import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shift } from '@/core/contract/shift';
import { formatAmount } from '@/core/money';
import { selectTodayShifts, sumShifts } from '@/core/shifts/totals';
import { useRecords } from '@/hooks/useServices';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

/** Today's income, and how far the open shift is from covering its costs, or beyond them. */
export function ShiftTakings({ shift, now }: { shift: Shift; now: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = sumShifts(
    selectTodayShifts(
      useRecords((state) => state.shifts),
      now,
    ),
    now,
  );
  const { incomeHkd, expensesHkd, netHkd } = sumShifts([shift], now);
  const hasCosts = expensesHkd > 0;
  const isCovered = netHkd >= 0;

  return (
    <>
      <Inline spread wrap style={styles.figures}>
        <View style={styles.income}>
          <Typography variant="caption" color="quiet" maxScale={1.4}>
            {`${t('home.today')} · ${t('shifts.fareCount', { count: today.fareCount })} ›`}
          </Typography>
          <MoneyFigure amountHkd={today.incomeHkd} testID="today-income" />
        </View>
        {hasCosts && (
          <View style={styles.balance} testID="cost-balance">
            <Typography variant="caption" color="quiet" maxScale={1.4}>
              {t(isCovered ? 'home.profit' : 'home.toCoverCosts')}
            </Typography>
            <Typography variant="figure" color={isCovered ? 'gain' : 'ink'}>
              {`${isCovered ? '+' : ''}${formatAmount(Math.abs(netHkd))}`}
            </Typography>
          </View>
        )}
      </Inline>
      {hasCosts && (
        <View style={styles.track}>
          <View
            style={{ flexGrow: Math.min(incomeHkd, expensesHkd), backgroundColor: palette.quiet }}
          />
          <View
            style={{
              flexGrow: Math.abs(netHkd),
              backgroundColor: isCovered ? palette.gain : palette.line,
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end' },
  income: { flexShrink: 1 },
  balance: { flexGrow: 1, alignItems: 'flex-end', paddingBottom: 2 },
  track: {
    flexDirection: 'row',
    height: gap.sm,
    marginTop: gap.xs,
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
});
