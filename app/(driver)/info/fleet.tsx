import type { ReactElement } from 'react';

import { useInfo } from '@/hooks/useInfo';
import { InfoListPage } from '@/ui/info/list/InfoListPage';
import { FleetRow } from '@/ui/info/rows/FleetRow';

export default function FleetsRoute(): ReactElement {
  const info = useInfo('fleet');
  return (
    <InfoListPage
      info={info}
      items={info.items}
      renderItem={(fleet) => <FleetRow fleet={fleet} />}
    />
  );
}
