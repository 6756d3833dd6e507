import type { DriverType } from '../contract/profile';
import type { IncomeMethod } from '../contract/shift';

/** The four method keys on Home, top to bottom, until the driver chooses others. */
export const DEFAULT_METHOD_KEYS: Record<DriverType, readonly IncomeMethod[]> = {
  taxi: ['cash', 'qr', 'octopus', 'card'],
  rideHail: ['app', 'cash', 'qr', 'other'],
  both: ['cash', 'qr', 'octopus', 'app'],
};
