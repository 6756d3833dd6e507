import type { StoreApi } from 'zustand/vanilla';

import { createPortablePorts } from '@/device/portable';
import type { BookingPorts } from '@/services/bookings/ports';
import type { Clock } from '@/services/ports';

import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';

declare global {
  /** Read and driven by the workbench and by browser tests. */
  var fakeNotifications: FakeNotifications;
}

/** The operating system outlives the app, so its stand-in's state must outlive a reload. */
function keepAcrossReloads<State>(store: StoreApi<State>, key: string): void {
  const stored = localStorage.getItem(key);
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.getState())));
  if (stored) store.setState(JSON.parse(stored));
}

export function createBrowserBookingPorts(
  clock: Clock = createPortablePorts('').clock,
): BookingPorts {
  globalThis.fakeNotifications = createFakeNotifications(clock);
  keepAcrossReloads(fakeNotifications.centre, 'standIn.notifications');
  return { notifications: fakeNotifications };
}
