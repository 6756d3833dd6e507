import { useStore } from 'zustand';

import type { NotificationPermission } from '@/services/notifications/ports';

import { useDriver } from './useServices';

/** The system's notification permission, read again whenever the app resumes. */
export function useNotificationPermission(): {
  permission: NotificationPermission;
  /** Shows the system's question if it is still open, and resolves to the permission in force. */
  requestPermission(): Promise<NotificationPermission>;
} {
  const { notificationAccess } = useDriver().bookings;
  const permission = useStore(notificationAccess, (state) => state.permission);
  return { permission, requestPermission: notificationAccess.requestPermission };
}
