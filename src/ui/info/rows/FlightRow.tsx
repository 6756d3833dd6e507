import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getArrivalAt, hasArrivalTime, type Flight } from '@/core/info/flights';
import { formatClockTime, toMillis } from '@/core/time';
import { Tag } from '@/ui/components/Tag';

import { getFlightTone } from '../flights/flightTone';
import { useFlightStatusLabel } from '../flights/useFlightStatusLabel';
import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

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
          <Tag label={getStatusLabel(flight)} tone={getFlightTone(flight)} />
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
