import type { Booking } from '../contract/booking';

/** `Airport → Taikoo Shing`, or the pickup alone. */
export function formatRoute({ pickupAddress, dropoffAddress }: Booking): string {
  return dropoffAddress ? `${pickupAddress} → ${dropoffAddress}` : pickupAddress;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
