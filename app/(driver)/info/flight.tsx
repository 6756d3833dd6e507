import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findFlightsInWindow, getArrivalAt, searchFlights } from '@/core/info/flights';
import { useInfo } from '@/hooks/useInfo';
import { Card } from '@/ui/components/Card';
import { Typography } from '@/ui/components/Typography';
import { AlertSettings } from '@/ui/info/AlertSettings';
import { ArrivalsChart } from '@/ui/info/flights/ArrivalsChart';
import {
  ArrivalWindowInput,
  resolveWindow,
  type WindowChoice,
} from '@/ui/info/flights/ArrivalWindowInput';
import { InfoListPage } from '@/ui/info/list/InfoListPage';
import { SearchInput } from '@/ui/info/list/SearchInput';
import { FlightRow } from '@/ui/info/rows/FlightRow';
import { useInfoFormats } from '@/ui/info/useInfoFormats';

export default function FlightsRoute(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useInfoFormats();
  const info = useInfo('flight');
  const { items, now } = info;
  const [query, setQuery] = useState('');
  const [windowChoice, setWindowChoice] = useState<WindowChoice>('coming');
  const isSearching = query.trim() !== '';

  return (
    <InfoListPage
      info={info}
      items={
        isSearching
          ? searchFlights(items, query, now)
          : findFlightsInWindow(items, resolveWindow(windowChoice, now))
      }
      renderItem={(flight) => <FlightRow flight={flight} />}
      getHeading={(flight) => formatRelativeDay(getArrivalAt(flight), now)}
      emptyMessage={isSearching ? t('flights.noMatch') : t('flights.noneInWindow')}
      trailer={<AlertSettings topics={['airport']} />}
      header={
        <>
          <SearchInput label={t('flights.search')} value={query} onChange={setQuery} />
          {!isSearching && (
            <>
              <Card>
                <Typography color="quiet" maxScale={1.3}>
                  {t('flights.chartTitle')}
                </Typography>
                <ArrivalsChart flights={items} now={now} />
              </Card>
              <ArrivalWindowInput value={windowChoice} now={now} onChange={setWindowChoice} />
            </>
          )}
        </>
      }
    />
  );
}
