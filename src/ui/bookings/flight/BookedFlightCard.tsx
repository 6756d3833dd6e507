import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pickText } from '@/core/contract/bilingual';
import type { Booking } from '@/core/contract/booking';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { joinParts } from '@/i18n/joinParts';
import { Card } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';
import { getFlightTone } from '@/ui/info/flights/flightTone';
import { useFlightStatusLabel } from '@/ui/info/flights/useFlightStatusLabel';
import { UpdatedLine } from '@/ui/info/UpdatedLine';

import { useBookedFlight } from './useBookedFlight';

const NO_FLIGHT_MESSAGES = {
  loading: 'common.loading',
  failed: 'bookingFlight.unavailable',
  unpublished: 'bookingFlight.notListed',
  ready: 'bookingFlight.notListed',
} as const;

export function BookedFlightCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const getStatusLabel = useFlightStatusLabel();
  const { info, flight } = useBookedFlight(booking);

  return (
    <Card testID="booking-flight">
      <Inline spread wrap>
        <Inline>
          <Glyph icon={PlaneLanding} />
          <Typography variant="figureSmall">{booking.flightNo}</Typography>
        </Inline>
        {flight && <Tag label={getStatusLabel(flight)} tone={getFlightTone(flight)} />}
      </Inline>
      <Typography color={flight ? 'ink' : 'quiet'}>
        {flight
          ? joinParts([
              pickText(flight.title, locale),
              t('flights.scheduled', { time: formatClockTime(flight.scheduledAt) }),
              flight.flightNos[0] !== booking.flightNo &&
                t('bookingFlight.operatedAs', { flightNo: flight.flightNos[0] }),
            ])
          : t(NO_FLIGHT_MESSAGES[info.status])}
      </Typography>
      {flight?.hall ? (
        <Typography variant="strong">{t('flights.hall', { hall: flight.hall })}</Typography>
      ) : null}
      <UpdatedLine info={info} />
    </Card>
  );
}
