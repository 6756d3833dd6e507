import { getStringAsync } from 'expo-clipboard';

import type { BookingPorts } from '@/services/bookings/ports';

import { createSystemLiveActivity } from './liveActivity';
import { createNotifications } from './notifications';

export function createBookingPorts(): BookingPorts {
  return {
    notifications: createNotifications(),
    liveActivity: createSystemLiveActivity(),
    readClipboardText: () => getStringAsync(),
  };
}
