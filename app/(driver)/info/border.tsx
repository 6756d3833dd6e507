import type { ReactElement } from 'react';

import { listCrossings } from '@/core/info/border';
import { useInfo } from '@/hooks/useInfo';
import { InfoListPage } from '@/ui/info/list/InfoListPage';
import { CrossingRow } from '@/ui/info/rows/CrossingRow';

export default function BorderRoute(): ReactElement {
  const info = useInfo('border');
  return (
    <InfoListPage
      info={info}
      items={listCrossings(info.items, info.now, info.fetchedAt)}
      renderItem={(crossing) => <CrossingRow crossing={crossing} now={info.now} />}
    />
  );
}
