import type { StoreApi } from 'zustand/vanilla';

import type { BookingPorts } from '@/services/bookings/ports';
import type { Clock } from '@/services/ports';

import { createFakeLiveActivity, type FakeLiveActivity } from './fakeLiveActivity';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';

/** Read and driven by the workbench and by browser tests. */
declare global {
  var fakeNotifications: FakeNotifications;
  var fakeLiveActivity: FakeLiveActivity;
}

/** The operating system outlives the app, so its stand-in's state must outlive a reload. */
function keepAcrossReloads<State>(store: StoreApi<State>, key: string): void {
  const stored = localStorage.getItem(key);
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.getState())));
  if (stored) store.setState(JSON.parse(stored));
}

export function createBrowserBookingPorts(clock: Clock): BookingPorts {
  globalThis.fakeNotifications = createFakeNotifications(clock);
  globalThis.fakeLiveActivity = createFakeLiveActivity();
  keepAcrossReloads(fakeNotifications.centre, 'standIn.notifications');
  keepAcrossReloads(fakeLiveActivity.lockScreen, 'standIn.lockScreen');
  return {
    notifications: fakeNotifications,
    liveActivity: fakeLiveActivity,
    readClipboardText: () => navigator.clipboard.readText().catch(() => ''),
  };
}
