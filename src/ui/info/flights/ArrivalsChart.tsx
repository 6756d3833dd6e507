import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  countArrivals,
  countArrivalsByHalfHour,
  createTimeWindow,
  getArrivalAt,
  type Flight,
} from '@/core/info/flights';
import { formatClockTime, HOUR_MS } from '@/core/time';
import { BarChart } from '@/ui/components/BarChart';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

const SLOT_COUNT = 8;
const COMPACT_HEIGHT = 36;
const FULL_HEIGHT = 56;

interface ArrivalsProps {
  flights: readonly Flight[];
  now: number;
}

export function NextHourArrivals({ flights, now }: ArrivalsProps): ReactElement {
  const { t } = useTranslation();
  const nextHour = createTimeWindow(now, HOUR_MS);
  // A copy that ends before now says nothing of the next hour, which is not the same as zero.
  if (!flights.some((flight) => getArrivalAt(flight) >= nextHour.startAt)) {
    return <Typography color="quiet">{t('flights.noneAhead')}</Typography>;
  }
  return (
    <Typography>
      <Trans
        i18nKey="flights.nextHour"
        values={{ count: countArrivals(flights, nextHour) }}
        components={{ figure: <Typography variant="figureSmall" /> }}
      />
    </Typography>
  );
}

/** Arrivals for each half hour ahead, with the busiest highlighted. */
export function ArrivalsChart({
  flights,
  now,
  isCompact,
}: ArrivalsProps & { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const slots = countArrivalsByHalfHour(flights, now, SLOT_COUNT);
  const maxCount = Math.max(1, ...slots.map((slot) => slot.arrivalCount));
  const busiestSlot = slots.find((slot) => slot.arrivalCount === maxCount);

  const bars = slots.map((slot, index) => {
    const from = formatClockTime(slot.startAt);
    const labels = {
      valueLabel: String(slot.arrivalCount),
      caption: index % 2 === 0 ? from : undefined,
    };
    return {
      key: slot.startAt,
      value: slot.arrivalCount,
      description: t('flights.slot', {
        from,
        to: formatClockTime(slot.endAt),
        count: slot.arrivalCount,
      }),
      isHighlighted: slot === busiestSlot,
      ...(!isCompact && labels),
    };
  });
  return (
    <View aria-hidden={isCompact} style={{ marginVertical: gap.xs }}>
      <BarChart bars={bars} height={isCompact ? COMPACT_HEIGHT : FULL_HEIGHT} />
    </View>
  );
}
