import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasQueueLevel, listCrossings } from '@/core/info/border';
import { findFastestJourneys } from '@/core/info/journeys';
import { listCurrentTraffic } from '@/core/info/traffic';
import { useInfo } from '@/hooks/useInfo';
import { joinParts } from '@/i18n/joinParts';

import { ArrivalsChart, NextHourArrivals } from '../flights/ArrivalsChart';
import { useHarbourBoard } from '../tunnels/useHarbourBoard';
import { useInfoFormats } from '../useInfoFormats';
import { HubCard } from './HubCard';

export function TrafficCard(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const info = useInfo('traffic');
  const items = listCurrentTraffic(info.items, info.now);
  const incidents = items.filter(({ status }) => status === 'incident');
  if (!incidents[0]) {
    const headline =
      items.length > 0 ? t('traffic.noticesOnly', { count: items.length }) : t('traffic.clear');
    return <HubCard info={info} headline={headline} />;
  }
  const { title, closure } = incidents[0];
  return (
    <HubCard
      info={info}
      isCaution
      title={t('traffic.cardTitle', { count: incidents.length })}
      headline={joinParts([localize(title), closure && t(`traffic.closures.${closure}`)])}
    />
  );
}

export function FlightCard(): ReactElement {
  const info = useInfo('flight');
  return (
    <HubCard info={info} aside={<NextHourArrivals flights={info.items} now={info.now} />}>
      <ArrivalsChart flights={info.items} now={info.now} isCompact />
    </HubCard>
  );
}

export function TunnelCard(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('tunnel');
  const { board, getCrossingName } = useHarbourBoard(info.items);
  const fastest = board && findFastestJourneys(board)[0];
  const headline = fastest
    ? t('tunnelInfo.fastestCrossing', { name: getCrossingName(fastest), minutes: fastest.minutes })
    : t('tunnelInfo.tolls');
  // The bundled tolls show whatever the state of the feed.
  return <HubCard info={{ ...info, status: 'ready' }} headline={headline} />;
}

export function BorderCard(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const info = useInfo('border');
  const crossings = listCrossings(info.items, info.now, info.fetchedAt);

  function getHeadline(): string {
    for (const level of ['veryBusy', 'busy'] as const) {
      const crossing = crossings.find(({ queue }) => hasQueueLevel(queue, level));
      if (crossing) return t(`border.headlines.${level}`, { name: localize(crossing.title) });
    }
    const openCrossings = crossings.filter(({ openState }) => openState.status === 'open');
    return t('border.headlines.open', { count: openCrossings.length });
  }

  return <HubCard info={info} headline={getHeadline()} />;
}
