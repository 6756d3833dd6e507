import type { Booking } from '@/core/contract/booking';
import { toInstant } from '@/core/time';

import type { SeededRandom } from './random';

export function generateBooking(
  random: SeededRandom,
  fields: Partial<Booking> & Pick<Booking, 'pickupAt'>,
): Booking {
  const updatedAt = toInstant(Date.now());
  return {
    id: random.nextUuid(),
    passengerName: random.pickOne(['陳生', '黃太', '何小姐', 'Ms Lee', 'Mr Patel']),
    passengerPhone: null,
    pickupAddress: random.pickOne(['沙田第一城', '太古城', '黃埔花園', '美孚新邨']),
    dropoffAddress: '機場',
    priceHkd: 10 * random.nextInt(30, 40),
    priceMode: 'fixed',
    flightNo: null,
    flightArrivalAt: null,
    note: null,
    reminderMin: 30,
    status: 'upcoming',
    statusUpdatedAt: updatedAt,
    updatedAt,
    deletedAt: null,
    ...fields,
  };
}
