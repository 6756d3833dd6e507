import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { ReadableState } from '@/db/storedValue';

import type { NotificationPermission, Notifications } from './ports';

interface AccessState {
  permission: NotificationPermission;
  hasExactAlarms: boolean;
}

/** What the system allows, as last read. */
export interface NotificationAccess extends ReadableState<AccessState> {
  refresh(): Promise<void>;
  /** Shows the system's question if it is still open, at most once a launch. */
  requestPermission(): Promise<NotificationPermission>;
  requestExactAlarms(): Promise<void>;
}

export function createNotificationAccess(notifications: Notifications): NotificationAccess {
  const { setState, ...readable } = createStore<AccessState>(() => ({
    permission: 'undetermined',
    hasExactAlarms: true,
  }));
  let request: Promise<unknown> | undefined;
  let isAnswered = false;

  async function refresh(): Promise<void> {
    const [permission, hasExactAlarms] = await Promise.all([
      notifications.getPermission(),
      notifications.hasExactAlarms(),
    ]);
    // After a first refusal Android would ask again, but the driver has declined all the same.
    const isDeclined = isAnswered && permission === 'undetermined';
    const state: AccessState = { permission: isDeclined ? 'denied' : permission, hasExactAlarms };
    if (!isEqual(state, readable.getState())) setState(state);
  }

  return {
    ...readable,
    refresh,
    async requestPermission() {
      if ((await notifications.getPermission()) === 'undetermined') {
        await (request ??= notifications.requestPermission());
        isAnswered = true;
      }
      await refresh();
      return readable.getState().permission;
    },
    async requestExactAlarms() {
      await notifications.requestExactAlarms();
      await refresh();
    },
  };
}
