import type { Booking } from '../contract/booking';

/** `Airport → Taikoo Shing`, or the pickup alone. */
export function formatRoute({ pickupAddress, dropoffAddress }: Booking): string {
  return dropoffAddress ? `${pickupAddress} → ${dropoffAddress}` : pickupAddress;
}
