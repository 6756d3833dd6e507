import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/core/contract/booking';
import { formatClockTime } from '@/core/time';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { getFlightTone } from '@/ui/info/flights/flightTone';
import { useFlightStatusLabel } from '@/ui/info/flights/useFlightStatusLabel';
import { gap } from '@/ui/theme';

import { useBookedFlight } from './useBookedFlight';

/** The last line of a booking's card: the flight's status, and the move that it calls for. */
export function BookedFlightLine({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const getStatusLabel = useFlightStatusLabel();
  const { info, flight, move, acceptMove } = useBookedFlight(booking);
  return (
    <Inline wrap style={[styles.row, move && styles.rowWithButton]}>
      <Tag
        label={flight ? `${booking.flightNo} ${getStatusLabel(flight)}` : `${booking.flightNo}`}
        tone={flight && getFlightTone(flight)}
      />
      {flight && info.staleReason && <Tag label={t('info.stale')} />}
      {move && (
        <ActionButton
          variant="link"
          label={t('bookingFlight.moveShort', { time: formatClockTime(move.pickupAt) })}
          style={styles.move}
          onPress={() => acceptMove(move)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: gap.lg, paddingBottom: gap.md, marginTop: -gap.xs, rowGap: gap.xs },
  rowWithButton: { paddingBottom: 0, marginTop: -gap.sm, rowGap: 0 },
  move: { marginLeft: 'auto' },
});
