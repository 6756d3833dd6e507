import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findBestHours,
  MAX_SAMPLE_SHIFTS,
  MIN_SAMPLE_SHIFTS,
  type HourSlot,
} from '@/core/books/bestHours';
import { formatAmount, formatHkd } from '@/core/money';
import { toMillis } from '@/core/time';
import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Card, Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Inline } from '@/ui/components/Inline';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { HistoryGate } from '@/ui/sync/HistoryGate';
import { useIsLargeText } from '@/ui/theme';

import { HourHeatMap } from './HourHeatMap';
import { formatHour, formatHourRange, useWeekdayNames } from './hourLabels';

const TOP_SLOT_COUNT = 3;

/** Replaces the heat map under large text, which seven columns cannot hold. */
function WeekdayHours({ name, slots }: { name: string; slots: HourSlot[] }): ReactElement | null {
  if (slots.length === 0) return null;
  return (
    <>
      <Divider />
      <SectionHeading>{name}</SectionHeading>
      {[...slots]
        .sort((first, second) => first.hour - second.hour)
        .map(({ hour, hourlyIncomeHkd }) => (
          <FigureLine key={hour} label={formatHour(hour)} figure={formatAmount(hourlyIncomeHkd)} />
        ))}
    </>
  );
}

export function BestHoursReport(): ReactElement {
  const { t } = useTranslation();
  const weekdays = useWeekdayNames();
  const isLargeText = useIsLargeText();
  const shifts = useRecords((state) => state.shifts);
  const completeSince = useRecords((state) => state.completeSince);
  const isHistoryLoaded = useRecords((state) => state.history === 'loaded');
  const { shiftCount, slots } = useMemo(
    () => findBestHours(shifts.filter((shift) => toMillis(shift.startAt) >= completeSince)),
    [shifts, completeSince],
  );

  // Older shifts can change the result only while the sample is not full.
  if (shiftCount < MAX_SAMPLE_SHIFTS && !isHistoryLoaded) return <HistoryGate />;
  if (slots.length === 0) {
    const message =
      shiftCount < MIN_SAMPLE_SHIFTS
        ? t('bestHours.tooFewMessage', { required: MIN_SAMPLE_SHIFTS, actual: shiftCount })
        : t('bestHours.noRepeatMessage');
    return <BlankSlate icon={Clock} title={t('bestHours.tooFewTitle')} message={message} />;
  }

  return (
    <>
      <Card>
        <Typography color="quiet">{t('bestHours.top')}</Typography>
        {slots.slice(0, TOP_SLOT_COUNT).map(({ weekdayIndex, hour, hourlyIncomeHkd }) => (
          <Inline key={`${weekdayIndex} ${hour}`} spread wrap accessible testID="top-hour">
            <Typography variant="strong">
              {`${weekdays[weekdayIndex]?.name} ${formatHourRange(hour)}`}
            </Typography>
            <Typography variant="figure">{formatHkd(hourlyIncomeHkd)}</Typography>
          </Inline>
        ))}
      </Card>
      <Card>
        <Typography color="quiet">{t('bestHours.wholeWeek')}</Typography>
        {isLargeText ? (
          weekdays.map(({ name }, weekdayIndex) => (
            <WeekdayHours
              key={name}
              name={name}
              slots={slots.filter((slot) => slot.weekdayIndex === weekdayIndex)}
            />
          ))
        ) : (
          <HourHeatMap slots={slots} />
        )}
      </Card>
      <Typography variant="caption" color="quiet">
        {t('bestHours.basis', { shifts: t('books.shiftCount', { count: shiftCount }) })}
      </Typography>
    </>
  );
}
