import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/core/money';
import type { Period } from '@/core/periods';
import { selectShiftsInPeriod, sumShifts } from '@/core/shifts/totals';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Card, CardList, Divider } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { TotalsBreakdown } from '@/ui/shifts/TotalsBreakdown';

export function PeriodShifts({ period, now }: { period: Period; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const shifts = selectShiftsInPeriod(
    useRecords((state) => state.shifts),
    period,
  );
  if (shifts.length === 0) {
    return (
      <BlankSlate
        icon={NotebookText}
        title={t('shifts.emptyTitle')}
        message={t('shifts.emptyMessage')}
      />
    );
  }

  const totals = sumShifts(shifts, now);
  return (
    <>
      <Card testID="period-totals">
        <Typography color="quiet">{t('shifts.net')}</Typography>
        <MoneyFigure amountHkd={totals.netHkd} testID="period-net" />
        <Divider />
        <TotalsBreakdown totals={totals} />
      </Card>
      <CardList>
        {shifts.map((shift) => {
          const { netHkd, fareCount } = sumShifts([shift], now);
          const endText = shift.endAt ? formatClockTime(shift.endAt) : t('shifts.stillOpen');
          return (
            <MenuItem
              key={shift.id}
              testID="shift-row"
              title={formatDay(shift.startAt)}
              detail={`${formatClockTime(shift.startAt)}–${endText} · ${t('shifts.fareCount', { count: fareCount })}`}
              trailing={<Typography variant="figure">{formatAmount(netHkd)}</Typography>}
              onPress={() => router.navigate(`/shift/${shift.id}`)}
            />
          );
        })}
      </CardList>
    </>
  );
}
