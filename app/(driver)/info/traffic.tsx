import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterItems } from '@/core/info/places';
import { sortByKeys } from '@/core/info/sorting';
import { listCurrentTraffic } from '@/core/info/traffic';
import { useInfo } from '@/hooks/useInfo';
import { AlertSettings } from '@/ui/info/AlertSettings';
import { InfoListPage } from '@/ui/info/list/InfoListPage';
import { SearchInput } from '@/ui/info/list/SearchInput';
import { useOpenedAlert } from '@/ui/info/list/useOpenedAlert';
import { TrafficRow } from '@/ui/info/rows/TrafficRow';

export default function TrafficRoute(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('traffic');
  const alertItemId = useOpenedAlert()?.itemId;
  const [query, setQuery] = useState('');
  const current = sortByKeys(listCurrentTraffic(info.items, info.now), ({ id }) => [
    id === alertItemId ? 0 : 1,
  ]);

  return (
    <InfoListPage
      info={info}
      items={filterItems(current, query)}
      renderItem={(item) => <TrafficRow item={item} now={info.now} />}
      getHeading={({ id, status }) => {
        if (id === alertItemId) return t('traffic.alertSubject');
        return status === 'incident' ? t('traffic.incidents') : t('traffic.notices');
      }}
      emptyMessage={current.length > 0 ? t('info.noMatch') : t('traffic.clear')}
      header={<SearchInput label={t('traffic.search')} value={query} onChange={setQuery} />}
      trailer={<AlertSettings topics={['traffic']} />}
    />
  );
}
