import type { ReactElement } from 'react';

import { VehicleEditor } from '@/ui/vehicles/VehicleEditor';

export default function NewVehicleRoute(): ReactElement {
  return <VehicleEditor />;
}
