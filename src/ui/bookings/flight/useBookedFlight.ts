import { findBookedFlight, proposePickupMove, type PickupMove } from '@/core/bookings/flight';
import { fitReminderLead } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import type { Flight } from '@/core/info/flights';
import { useInfo, type Info } from '@/hooks/useInfo';
import { useLogbook } from '@/hooks/useServices';
import { useAction } from '@/ui/interaction/useAction';

interface BookedFlight {
  info: Info<'flight'>;
  flight: Flight | undefined;
  move: PickupMove | null;
  acceptMove(move: PickupMove): void;
  /** Keeps the pickup, and counts later changes from the present arrival time. */
  declineMove(move: PickupMove): void;
}

/** Keeps arrivals refreshed while mounted, so use it only for a booking with an arriving flight. */
export function useBookedFlight(booking: Booking): BookedFlight {
  const info = useInfo('flight');
  const flight = findBookedFlight(info.items, booking);
  const update = useAction(useLogbook().bookings.update);
  return {
    info,
    flight,
    move: flight ? proposePickupMove(booking, flight) : null,
    acceptMove: ({ pickupAt, flightArrivalAt }) =>
      update.run(booking.id, {
        pickupAt,
        flightArrivalAt,
        reminderMin: fitReminderLead({ ...booking, pickupAt }, info.now),
      }),
    declineMove: ({ flightArrivalAt }) => update.run(booking.id, { flightArrivalAt }),
  };
}
