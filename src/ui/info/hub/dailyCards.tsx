import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listEvents } from '@/core/info/events';
import { admitsTaxi, excludeClosed, getDistanceM } from '@/core/info/places';
import { sortByKeys } from '@/core/info/sorting';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useInfo } from '@/hooks/useInfo';
import { usePosition } from '@/hooks/usePosition';

import { useInfoFormats } from '../useInfoFormats';
import { useVehicleType } from '../useVehicleType';
import { HubCard } from './HubCard';

/** The nearest toilet that is open, or the nearest open stand that the driver's taxi may use. */
export function FacilityCard({ kind }: { kind: 'toilet' | 'stand' }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useInfoFormats();
  const info = useInfo(kind);
  const { position } = usePosition();
  const vehicleType = useVehicleType();
  const taxiType = vehicleType === 'privateCar' ? null : vehicleType;

  const usable = excludeClosed(info.items, info.now).filter(
    (facility) => facility.kind === 'toilet' || !taxiType || admitsTaxi(facility, taxiType),
  );
  const nearestM = usable.reduce(
    (minimumM, facility) => Math.min(minimumM, getDistanceM(facility, position) ?? Infinity),
    Infinity,
  );
  const headline = Number.isFinite(nearestM)
    ? t('places.nearest', { distance: formatDistance(nearestM) })
    : t('places.count', { count: info.items.length });
  return <HubCard info={info} headline={headline} />;
}

export function LpgCard(): ReactElement {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormats();
  const info = useInfo('lpg');
  const [cheapest] = sortByKeys(info.items, (station) => [station.priceHkd]);
  if (!cheapest) return <HubCard info={info} headline={t('info.nothingListed')} />;

  const price = cheapest.priceHkd.toFixed(2);
  const headline = cheapest.priceMonth
    ? t('lpg.lowestInMonth', { price, month: formatShortMonth(cheapest.priceMonth) })
    : t('lpg.lowest', { price });
  return <HubCard info={info} headline={headline} />;
}

/** The `(Arena)` of `Hong Kong Coliseum (Arena)`, for which the card has no room. */
const HALL_SUFFIX = /\s*[(（][^()（）]*[)）]$/;

export function EventCard(): ReactElement {
  const { t } = useTranslation();
  const { localize, formatRelativeDay } = useInfoFormats();
  const info = useInfo('event');
  const [first] = listEvents(info.items, info.now);

  function getHeadline(): string {
    if (!first) return t('events.noneComing');
    const venue =
      localize(first.event.venue).replace(HALL_SUFFIX, '') || localize(first.event.title);
    const endAt = first.occurrences[0]?.endAt;
    return endAt && first.group.endsWith('Today')
      ? t('events.venueEnds', { venue, time: formatClockTime(endAt) })
      : `${formatRelativeDay(first.date, info.now)} · ${venue}`;
  }

  return <HubCard info={info} headline={getHeadline()} />;
}

export function FleetCard(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('fleet');
  return <HubCard info={info} headline={t('fleets.count', { count: info.items.length })} />;
}
