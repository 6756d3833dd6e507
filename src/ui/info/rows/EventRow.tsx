import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventListing } from '@/core/info/events';
import { formatAmount } from '@/core/money';
import { formatClockTime } from '@/core/time';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';

import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

/** The venue leads, because that is where the passengers will be. */
export function EventRow({ listing, now }: { listing: EventListing; now: number }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatRelativeDay } = useInfoFormats();
  const { event, date, occurrences, laterDateCount } = listing;
  const venue = localize(event.venue);
  const hasTime = occurrences.some(({ startAt }) => startAt !== null);

  return (
    <ItemCard title={venue || localize(event.title)}>
      {venue !== '' && <Typography>{localize(event.title)}</Typography>}
      {occurrences.map(({ startAt, endAt }, index) => (
        <TagRow key={index}>
          <Tag
            label={[formatRelativeDay(date, now), startAt && formatClockTime(startAt)]
              .filter(Boolean)
              .join(' ')}
          />
          {endAt && (
            <Tag tone="caution" label={t('events.ends', { time: formatClockTime(endAt) })} />
          )}
        </TagRow>
      ))}
      <DetailLine
        parts={[
          !hasTime && localize(event.body),
          event.venueSeats !== null && t('events.seats', { seats: formatAmount(event.venueSeats) }),
          laterDateCount > 0 && t('events.laterDates', { count: laterDateCount }),
        ]}
      />
    </ItemCard>
  );
}
