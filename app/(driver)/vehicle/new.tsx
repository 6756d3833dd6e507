import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VehicleEditor } from '@/ui/vehicles/VehicleEditor';

export default function NewVehicleRoute(): ReactElement {
  const { driverType } = useLocalSearchParams<{ driverType?: string }>();
  return <VehicleEditor initialType={driverType === 'rideHail' ? 'privateCar' : 'urbanTaxi'} />;
}
