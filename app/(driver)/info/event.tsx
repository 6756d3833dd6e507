import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listEvents } from '@/core/info/events';
import { filterItems } from '@/core/info/places';
import { useInfo } from '@/hooks/useInfo';
import { InfoListPage } from '@/ui/info/list/InfoListPage';
import { SearchInput } from '@/ui/info/list/SearchInput';
import { EventRow } from '@/ui/info/rows/EventRow';

export default function EventsRoute(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('event');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listings = useMemo(
    () => listEvents(filterItems(info.items, deferredQuery), info.now),
    [info.items, deferredQuery, info.now],
  );

  return (
    <InfoListPage
      info={info}
      items={listings}
      renderItem={(listing) => <EventRow listing={listing} now={info.now} />}
      getHeading={({ group }) => t(`events.groups.${group}`)}
      emptyMessage={query === '' ? t('events.noneComing') : t('info.noMatch')}
      header={<SearchInput label={t('events.search')} value={query} onChange={setQuery} />}
    />
  );
}
