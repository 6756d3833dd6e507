import { createFakeLiveActivity } from '../../../dev/standIns/bookings/fakeLiveActivity';
import { createFakeNotifications } from '../../../dev/standIns/bookings/fakeNotifications';

export function createTestBookingPorts(clock) {
  return {
    notifications: createFakeNotifications(clock),
    liveActivity: createFakeLiveActivity(),
    readClipboardText: async () => '',
  };
}
