import { createFakeNotifications } from '../../../dev/standIns/bookings/fakeNotifications';
import { createManualClock } from '../manualClock';

export function createTestBookingPorts(clock = createManualClock()) {
  return { notifications: createFakeNotifications(clock) };
}
