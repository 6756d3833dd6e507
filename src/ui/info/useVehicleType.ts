import type { VehicleType } from '@/core/contract/vehicle';
import { findDefaultVehicle } from '@/core/vehicles';
import { useRecords } from '@/hooks/useServices';

/** The type of the open shift's vehicle, else of the default one. Null where it cannot be told. */
export function useVehicleType(): VehicleType | null {
  return useRecords(({ vehicles, openShift, profile }) => {
    const vehicle =
      vehicles.find(({ id }) => id === openShift?.vehicleId) ?? findDefaultVehicle(vehicles);
    return vehicle?.type ?? (profile?.driverType === 'rideHail' ? 'privateCar' : null);
  });
}
