import { vehicleSchema, type Vehicle, type VehicleType } from './contract/vehicle';
import type { Parsed } from './decimal';
import { acceptValue, collectFields, parseOptional, parseText, type FormResult } from './forms';
import { parseAmount } from './money';

export type VehicleDetails = Omit<Vehicle, 'id' | 'updatedAt' | 'deletedAt'>;

export interface VehicleDraft extends Omit<VehicleDetails, 'fleetName' | 'shiftRentHkd'> {
  fleetName: string;
  shiftRentHkd: string;
}

/** Two phones can each mark a default while offline. The later choice holds. */
export function findDefaultVehicle(vehicles: readonly Vehicle[]): Vehicle | undefined {
  const marked = vehicles.filter((vehicle) => vehicle.isDefault);
  marked.sort((first, second) => (first.updatedAt > second.updatedAt ? -1 : 1));
  return marked[0] ?? vehicles[0];
}

/** Accepts an ordinary or a personalised Hong Kong mark. Neither has I, O or Q. */
export function parsePlate(text: string): Parsed<string, 'required' | 'invalidPlate'> {
  const plate = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
  if (plate === '') return { ok: false, problem: 'required' };
  if (!/^[A-HJ-NPR-Z\d ]{1,8}$/.test(plate)) return { ok: false, problem: 'invalidPlate' };
  return acceptValue(plate.replace(/^([A-Z]{1,2})(\d{1,4})$/, '$1 $2'));
}

/** In Hong Kong only taxis and minibuses run on LPG. */
export function fitFuel(type: VehicleType, fuel: Vehicle['fuel']): Vehicle['fuel'] {
  return type === 'privateCar' && fuel === 'lpg' ? 'petrol' : fuel;
}

export function toVehicleDraft(
  vehicle: Partial<Vehicle> & Pick<Vehicle, 'type'>,
  isDefault: boolean,
): VehicleDraft {
  return {
    plate: vehicle.plate ?? '',
    type: vehicle.type,
    seats: vehicle.seats ?? 4,
    fuel: vehicle.fuel ?? fitFuel(vehicle.type, 'lpg'),
    fleetName: vehicle.fleetName ?? '',
    shiftRentHkd: String(vehicle.shiftRentHkd ?? ''),
    isDefault,
  };
}

export function validateVehicleDraft(draft: VehicleDraft): FormResult<VehicleDetails> {
  return collectFields<VehicleDetails>({
    plate: parsePlate(draft.plate),
    type: acceptValue(draft.type),
    seats: acceptValue(draft.seats),
    fuel: acceptValue(draft.fuel),
    fleetName: parseText(draft.fleetName, vehicleSchema.shape.fleetName),
    shiftRentHkd: parseOptional(draft.shiftRentHkd, parseAmount),
    isDefault: acceptValue(draft.isDefault),
  });
}
