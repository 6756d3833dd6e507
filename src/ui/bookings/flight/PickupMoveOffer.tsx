import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/core/contract/booking';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { gap, usePalette } from '@/ui/theme';

import { useBookedFlight } from './useBookedFlight';

/** Offers to move the pickup by as much as its flight has moved. */
export function PickupMoveOffer({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { cautionGround } = usePalette();
  const { move, acceptMove, declineMove } = useBookedFlight(booking);
  if (!move) return null;

  return (
    <Card style={{ backgroundColor: cautionGround, paddingVertical: gap.md }}>
      <Typography role="alert" variant="strong" color="caution">
        {t(move.offsetMs > 0 ? 'bookingFlight.later' : 'bookingFlight.earlier', {
          duration: formatDuration(Math.abs(move.offsetMs)),
        })}
      </Typography>
      <Inline wrap>
        <ActionButton
          variant="secondary"
          label={t('bookingFlight.move', { time: formatClockTime(move.pickupAt) })}
          style={styles.button}
          onPress={() => acceptMove(move)}
        />
        <ActionButton
          variant="link"
          label={t('bookingFlight.keep', { time: formatClockTime(booking.pickupAt) })}
          style={styles.button}
          onPress={() => declineMove(move)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
