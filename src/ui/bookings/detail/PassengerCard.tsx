import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/core/contract/booking';
import { formatPhone } from '@/core/phone';
import { useDriver, usePorts } from '@/hooks/useServices';
import { buildConfirmation } from '@/services/bookings/confirmation';
import { Card } from '@/ui/components/Card';
import { Columns } from '@/ui/components/Columns';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { usePrompts } from '@/ui/components/Prompt';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { corner, gap, usePalette } from '@/ui/theme';

function ContactButton(props: { icon: LucideIcon; label: string; onPress(): void }): ReactElement {
  return (
    <Tappable
      style={[styles.button, { backgroundColor: usePalette().key }]}
      onPress={() => props.onPress()}
    >
      <Glyph icon={props.icon} />
      <Typography variant="captionStrong" align="center">
        {props.label}
      </Typography>
    </Tappable>
  );
}

export function PassengerCard({ booking }: { booking: Booking }): ReactElement {
  const { t, i18n } = useTranslation();
  const { openUrl, shareText } = usePorts();
  const { records } = useDriver();
  const { ask } = usePrompts();
  const { id, passengerName, passengerPhone } = booking;

  const call = useAction(
    (phone: string) => openUrl(`tel:${phone.replace(/[^+\d]/g, '')}`),
    () => void ask({ title: t('bookings.callFailed') }),
  );
  const share = useAction(
    () => shareText(buildConfirmation(i18n, booking, records.getState())),
    () => void ask({ title: t('bookings.shareFailed') }),
  );

  return (
    <Card>
      {passengerName || passengerPhone ? (
        <Inline spread wrap>
          {passengerName ? <Typography variant="heading">{passengerName}</Typography> : null}
          {passengerPhone ? (
            <Typography selectable variant="figureSmall">
              {formatPhone(passengerPhone)}
            </Typography>
          ) : null}
        </Inline>
      ) : null}
      <Columns>
        {passengerPhone ? (
          <ContactButton
            icon={Phone}
            label={t('bookings.call')}
            onPress={() => call.run(passengerPhone)}
          />
        ) : null}
        <ContactButton icon={Share} label={t('bookings.share')} onPress={share.run} />
        {passengerName ? (
          <ContactButton
            icon={IdCard}
            label={t('bookings.sign')}
            onPress={() => router.navigate(`/booking/${id}/sign`)}
          />
        ) : null}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: gap.xs,
    paddingVertical: gap.sm,
    borderRadius: corner.control,
  },
});
