import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openStoredValue, type StoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { createNotificationAccess, type NotificationAccess } from '../notifications/access';
import { startReconciler, type Reconciler } from './reconciler';

export interface BookingServices {
  notificationAccess: NotificationAccess;
  areRemindersOn: StoredValue<boolean>;
  reconciler: Reconciler;
  /** Carries a message from the list's Paste button to the form, so that it is in no URL. */
  pastedMessage: StoreApi<string>;
  close(): Promise<void>;
}

export async function openBookingServices(context: DriverContext): Promise<BookingServices> {
  const { ports, accountStorage } = context;
  const notificationAccess = createNotificationAccess(ports.notifications);
  const areRemindersOn = await openStoredValue(accountStorage, 'areRemindersOn', z.boolean(), true);
  const reconciler = await startReconciler(context, notificationAccess, areRemindersOn);
  return {
    notificationAccess,
    areRemindersOn,
    reconciler,
    pastedMessage: createStore(() => ''),
    close: reconciler.close,
  };
}
