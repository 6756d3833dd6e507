import type { Vehicle } from '@/core/contract/vehicle';
import { combineDateAndTime, DAY_MS, formatIsoDate, getWeekdayIndex, toInstant } from '@/core/time';
import { findOrCreateUser } from '@server/auth/users';
import type { ApiParts } from '@server/parts';
import { saveBooking } from '@server/records/bookings';
import { readProfile, saveProfile } from '@server/records/profiles';
import { saveShift } from '@server/records/shifts';
import { writeAsUser } from '@server/records/userWrite';
import { saveVehicle } from '@server/records/vehicles';

import { SAMPLE_DRIVER_EMAIL } from '../defaults';
import { generateBooking } from './bookings';
import { generateNightShift } from './nightShift';
import { createSeededRandom } from './random';

const HISTORY_DAYS = 92;
const SUNDAY = 6;
const BOOKING_TIMES = [
  [-2, '18:15'],
  [1, '19:30'],
  [2, '04:30'],
] as const;

/** Gives the sample driver three months of night shifts, unless the account has a profile. */
export async function seedSampleDriver({ database, now }: ApiParts): Promise<void> {
  const user = await findOrCreateUser(database, SAMPLE_DRIVER_EMAIL, now());
  if (await readProfile(database, user.id)) return;

  const random = createSeededRandom(2718);
  const updatedAt = toInstant(now() - HISTORY_DAYS * DAY_MS);
  const vehicle: Vehicle = {
    id: random.nextUuid(),
    plate: 'UX 2718',
    type: 'urbanTaxi',
    seats: 4,
    fuel: 'lpg',
    fleetName: null,
    shiftRentHkd: 450,
    isDefault: true,
    updatedAt,
    deletedAt: null,
  };
  await writeAsUser(database, user.id, (write) => saveVehicle(write, vehicle, now()));

  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo -= 1) {
    const day = now() - daysAgo * DAY_MS;
    const shift = generateNightShift(random, formatIsoDate(day), vehicle);
    if (getWeekdayIndex(day) === SUNDAY || shift.endUpdatedAt > toInstant(now())) continue;
    await writeAsUser(database, user.id, (write) => saveShift(write, shift, now()));
  }

  for (const [daysAhead, clockTime] of BOOKING_TIMES) {
    const pickupAt = combineDateAndTime(formatIsoDate(now() + daysAhead * DAY_MS), clockTime);
    await writeAsUser(database, user.id, (write) =>
      saveBooking(write, generateBooking(random, { pickupAt }), now()),
    );
  }

  await writeAsUser(database, user.id, (write) =>
    saveProfile(
      write,
      {
        displayName: '陳志強',
        driverType: 'taxi',
        licenceLast4: '2046',
        phone: null,
        locale: 'zh-Hant',
        theme: 'system',
        updatedAt,
      },
      now(),
    ),
  );
}
