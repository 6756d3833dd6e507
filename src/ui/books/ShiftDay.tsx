import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayShifts } from '@/core/books/overview';
import type { Shift } from '@/core/contract/shift';
import { formatAmount } from '@/core/money';
import { sumShifts } from '@/core/shifts/totals';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/hooks/useServices';
import { Divider } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { MenuItem } from '@/ui/components/MenuItem';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette, type TextVariant } from '@/ui/theme';

function NetFigure({ netHkd, variant }: { netHkd: number; variant: TextVariant }): ReactElement {
  return (
    <Typography variant={variant} color={netHkd < 0 ? 'loss' : 'ink'}>
      {formatAmount(netHkd)}
    </Typography>
  );
}

interface ShiftRowProps {
  shift: Shift;
  now: number;
  /** False under a heading that already gives the date. */
  showsDate: boolean;
}

function ShiftRow({ shift, now, showsDate }: ShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const isUnsent = useRecords((state) =>
    state.unsentEntries.some((entry) => entry.kind === 'shift' && entry.record.id === shift.id),
  );
  const { netHkd, fareCount } = sumShifts([shift], now);
  const endText = shift.endAt ? formatClockTime(shift.endAt) : t('shifts.stillOpen');
  const timesText = `${formatClockTime(shift.startAt)}–${endText}`;
  const faresText = t('shifts.fareCount', { count: fareCount });

  return (
    <MenuItem
      testID="shift-row"
      title={showsDate ? formatDay(shift.startAt) : timesText}
      detail={showsDate ? `${timesText} · ${faresText}` : faresText}
      trailing={
        <Inline>
          {isUnsent && (
            <View role="img" aria-label={t('books.notUploaded')}>
              <Glyph icon={CloudOff} color="quiet" size={16} />
            </View>
          )}
          <NetFigure netHkd={netHkd} variant={showsDate ? 'figure' : 'figureSmall'} />
        </Inline>
      }
      onPress={() => router.navigate(`/shift/${shift.id}`)}
    />
  );
}

interface ShiftDayProps {
  shifts: DayShifts;
  now: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One item of the virtualised list. Consecutive items join up to look like one card. */
export function ShiftDay({ shifts, now, isFirst, isLast }: ShiftDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.day, { backgroundColor }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {shifts.length === 1 ? (
        <ShiftRow shift={shifts[0]} now={now} showsDate />
      ) : (
        <>
          <Inline spread wrap accessible testID="day-total" style={styles.heading}>
            <Typography variant="strong">
              {formatDay(shifts[0].startAt)}
              <Typography color="quiet">
                {` · ${t('books.shiftCount', { count: shifts.length })}`}
              </Typography>
            </Typography>
            <NetFigure netHkd={sumShifts(shifts, now).netHkd} variant="figure" />
          </Inline>
          <View style={styles.nestedRows}>
            {shifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} now={now} showsDate={false} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: gap.lg },
  first: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    paddingTop: gap.xs,
  },
  last: {
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    paddingBottom: gap.xs,
  },
  heading: { paddingTop: gap.md },
  nestedRows: { paddingLeft: gap.lg },
});
