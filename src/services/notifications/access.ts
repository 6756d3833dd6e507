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
  /** Shows the system's question if it is still open. */
  requestPermission(): Promise<NotificationPermission>;
  requestExactAlarms(): Promise<void>;
}

export function createNotificationAccess(notifications: Notifications): NotificationAccess {
  const { setState, ...readable } = createStore<AccessState>(() => ({
    permission: 'undetermined',
    hasExactAlarms: true,
  }));

  async function refresh(): Promise<void> {
    const [permission, hasExactAlarms] = await Promise.all([
      notifications.getPermission(),
      notifications.hasExactAlarms(),
    ]);
    const state = { permission, hasExactAlarms };
    if (!isEqual(state, readable.getState())) setState(state);
  }

  return {
    ...readable,
    refresh,
    async requestPermission() {
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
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
