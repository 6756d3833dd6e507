import type { ExpenseLine, IncomeLine } from '@/core/contract/shift';

import { createBookingRepository, type BookingRepository } from './bookings';
import { createLineRepository, type LineRepository } from './lines';
import type { RepositoryParts } from './parts';
import { createProfileRepository, type ProfileRepository } from './profile';
import { createShiftRepository, type ShiftRepository } from './shifts';
import { createVehicleRepository, type VehicleRepository } from './vehicles';

/** Every way in which a driver changes synced records. Each call resolves once it is on disk. */
export interface Logbook {
  profile: ProfileRepository;
  vehicles: VehicleRepository;
  shifts: ShiftRepository;
  income: LineRepository<IncomeLine>;
  expenses: LineRepository<ExpenseLine>;
  bookings: BookingRepository;
}

export function openLogbook(parts: RepositoryParts): Logbook {
  return {
    profile: createProfileRepository(parts),
    vehicles: createVehicleRepository(parts),
    shifts: createShiftRepository(parts),
    income: createLineRepository(parts, 'incomeLines'),
    expenses: createLineRepository(parts, 'expenseLines'),
    bookings: createBookingRepository(parts),
  };
}
