import type { ReactElement } from 'react';

import { useRecords } from '@/hooks/useServices';
import { OffShiftHome } from '@/ui/home/OffShiftHome';
import { OnShiftHome } from '@/ui/home/OnShiftHome';

export default function HomeRoute(): ReactElement {
  const openShift = useRecords((state) => state.openShift);
  return openShift ? <OnShiftHome key={openShift.id} shift={openShift} /> : <OffShiftHome />;
}
