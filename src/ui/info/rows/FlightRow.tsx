import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightStatus } from '@/core/contract/info';
import { getArrivalAt, getEffectiveStatus, hasArrivalTime, type Flight } from '@/core/info/flights';
import { formatClockTime, toMillis } from '@/core/time';
import { Tag, type TagTone } from '@/ui/components/Tag';

import { useFlightStatusLabel } from '../flights/useFlightStatusLabel';
import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

const STATUS_TONES: Partial<Record<FlightStatus, TagTone>> = {
  delayed: 'caution',
  landed: 'gain',
  atGate: 'gain',
  cancelled: 'loss',
};

export function FlightRow({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDatedTime } = useInfoFormats();
  const getStatusLabel = useFlightStatusLabel();
  const [flightNo, ...codeShares] = flight.flightNos;
  const arrivalAt = getArrivalAt(flight);

  return (
    <ItemCard
      title={`${flightNo} · ${localize(flight.title)}`}
      figure={hasArrivalTime(flight) ? formatClockTime(arrivalAt) : null}
    >
      <TagRow>
        {flight.status !== 'scheduled' && (
          <Tag label={getStatusLabel(flight)} tone={STATUS_TONES[getEffectiveStatus(flight)]} />
        )}
        <DetailLine
          parts={[
            t('flights.scheduled', {
              time: formatDatedTime(flight.scheduledAt, toMillis(arrivalAt)),
            }),
            flight.hall && t('flights.hall', { hall: flight.hall }),
            flight.belt && t('flights.belt', { belt: flight.belt }),
          ]}
        />
      </TagRow>
      {codeShares.length > 0 && (
        <DetailLine parts={[t('flights.codeShares', { numbers: codeShares.join(', ') })]} />
      )}
    </ItemCard>
  );
}
