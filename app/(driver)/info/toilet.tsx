import type { ReactElement } from 'react';

import { useInfo } from '@/hooks/useInfo';
import { FacilityListPage } from '@/ui/info/places/FacilityListPage';

export default function ToiletsRoute(): ReactElement {
  const info = useInfo('toilet');
  return <FacilityListPage info={info} facilities={info.items} />;
}
