import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HourSlot } from '@/core/books/bestHours';
import { formatHkd } from '@/core/money';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { corner, FIGURE_FONT, gap, usePalette } from '@/ui/theme';

import { formatHour, formatHourRange, useWeekdayNames } from './hourLabels';

/** Hex alpha of the accent for each quartile. The steps keep the text above 4.5:1 in both themes. */
const QUARTILE_ALPHAS = ['12', '33', '61', 'FF'];

/** A grid of weekdays by hours, with a row for each hour of the day that has a slot. */
export function HourHeatMap({ slots }: { slots: HourSlot[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const weekdays = useWeekdayNames();
  const hours = [...new Set(slots.map((slot) => slot.hour))].sort(
    (first, second) => first - second,
  );

  function renderCell(hour: number, weekdayIndex: number, weekdayName: string): ReactElement {
    const slot = slots.find((other) => other.hour === hour && other.weekdayIndex === weekdayIndex);
    if (!slot) return <View key={weekdayName} style={styles.cell} />;

    const lowerCount = slots.filter((other) => other.hourlyIncomeHkd < slot.hourlyIncomeHkd).length;
    const alpha = QUARTILE_ALPHAS[Math.floor((QUARTILE_ALPHAS.length * lowerCount) / slots.length)];
    const rateText = t('books.perHour', { amount: formatHkd(slot.hourlyIncomeHkd) });
    return (
      <View
        key={weekdayName}
        accessible
        role="img"
        aria-label={`${weekdayName} ${formatHourRange(hour)}, ${rateText}`}
        style={[styles.cell, { backgroundColor: `${palette.accent}${alpha}` }]}
      >
        <Typography
          variant={slot.hourlyIncomeHkd < 1000 ? 'body' : 'caption'}
          color={alpha === 'FF' ? 'onAccent' : 'ink'}
          maxScale={1}
          style={styles.rate}
        >
          {slot.hourlyIncomeHkd}
        </Typography>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.hour} />
        {weekdays.map(({ name, initial }) => (
          <View key={name} style={styles.cell}>
            <Typography variant="captionStrong" color="quiet">
              {initial}
            </Typography>
          </View>
        ))}
      </View>
      {hours.map((hour, index) => (
        <View
          key={hour}
          style={[styles.row, index > 0 && hours[index - 1] !== hour - 1 && styles.afterGap]}
        >
          <Typography aria-hidden variant="caption" color="quiet" maxScale={1} style={styles.hour}>
            {formatHour(hour)}
          </Typography>
          {weekdays.map(({ name }, weekdayIndex) => renderCell(hour, weekdayIndex, name))}
        </View>
      ))}
      <Inline aria-hidden style={styles.legend}>
        <Typography variant="caption" color="quiet">
          {t('bestHours.quieter')}
        </Typography>
        {QUARTILE_ALPHAS.map((alpha) => (
          <View
            key={alpha}
            style={[styles.swatch, { backgroundColor: `${palette.accent}${alpha}` }]}
          />
        ))}
        <Typography variant="caption" color="quiet">
          {t('bestHours.busier')}
        </Typography>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  afterGap: { marginTop: gap.md },
  hour: { width: 42, flexShrink: 0 },
  cell: {
    flex: 1,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tag,
  },
  rate: { fontFamily: FIGURE_FONT, marginHorizontal: -gap.xs },
  legend: { justifyContent: 'flex-end', columnGap: gap.xs, marginTop: gap.sm },
  swatch: { width: 20, height: 14, borderRadius: corner.tag / 2 },
});
