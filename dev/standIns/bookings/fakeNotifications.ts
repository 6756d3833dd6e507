import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS, toInstant, toMillis, type Instant } from '@/core/time';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications/ports';
import type { Clock, Unsubscribe } from '@/services/ports';

type TimedNotification = LocalNotification & { fireAt: Instant };

/** What the operating system would hold. */
interface NotificationCentre {
  permission: NotificationPermission;
  /** The driver's answer to the permission question. */
  permissionAnswer: NotificationPermission;
  hasExactAlarms: boolean;
  exactAlarmRequestCount: number;
  channelNames: Record<string, string>;
  pending: TimedNotification[];
  delivered: TimedNotification[];
  /** A tap that no listener has received yet. */
  tappedPath: string | null;
}

export interface FakeNotifications extends Notifications {
  centre: StoreApi<NotificationCentre>;
  /** Taps a delivered notification. */
  tap(id: string): void;
}

function excludeId(notifications: TimedNotification[], id: string): TimedNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const centre = createStore<NotificationCentre>(() => ({
    permission: 'undetermined',
    permissionAnswer: 'granted',
    hasExactAlarms: true,
    exactAlarmRequestCount: 0,
    channelNames: {},
    pending: [],
    delivered: [],
    tappedPath: null,
  }));
  const { getState, setState } = centre;
  let cancelTimer: Unsubscribe | undefined;

  function deliver(notification: TimedNotification): void {
    const { permission, channelNames, pending, delivered } = getState();
    const isShown = permission === 'granted' && notification.channelId in channelNames;
    setState({
      pending: excludeId(pending, notification.id),
      delivered: isShown ? [...excludeId(delivered, notification.id), notification] : delivered,
    });
  }

  function deliverDue(): void {
    cancelTimer?.();
    const [next] = getState().pending;
    if (!next) return;
    const delayMs = toMillis(next.fireAt) - clock.now();
    if (delayMs <= 0) deliver(next);
    // setTimeout overflows at 24.8 days, so a long delay is taken in steps.
    else cancelTimer = clock.schedule(deliverDue, Math.min(delayMs, MINUTE_MS));
  }
  centre.subscribe(deliverDue);

  return {
    centre,
    tap(id) {
      const { delivered } = getState();
      const tapped = delivered.find((notification) => notification.id === id);
      if (!tapped) throw new Error(`No delivered notification has id ${id}`);
      setState({ delivered: excludeId(delivered, id), tappedPath: tapped.path });
    },
    getPermission: async () => getState().permission,
    async requestPermission() {
      const { permission, permissionAnswer } = getState();
      if (permission === 'undetermined') setState({ permission: permissionAnswer });
      return getState().permission;
    },
    hasExactAlarms: async () => getState().hasExactAlarms,
    requestExactAlarms: async () =>
      setState({ exactAlarmRequestCount: getState().exactAlarmRequestCount + 1 }),
    setChannel: async ({ id, name }) =>
      setState({ channelNames: { ...getState().channelNames, [id]: name } }),
    show: async (notification) => deliver({ ...notification, fireAt: toInstant(clock.now()) }),
    async schedule(notification, fireAt) {
      const pending = [
        ...excludeId(getState().pending, notification.id),
        { ...notification, fireAt },
      ];
      setState({
        pending: pending.sort((first, second) => first.fireAt.localeCompare(second.fireAt)),
      });
    },
    listPending: async () => getState().pending,
    listDeliveredIds: async () => getState().delivered.map(({ id }) => id),
    async remove(id) {
      const { pending, delivered } = getState();
      setState({ pending: excludeId(pending, id), delivered: excludeId(delivered, id) });
    },
    subscribeToTaps(listener) {
      function reportTap(): void {
        const { tappedPath } = getState();
        if (tappedPath === null) return;
        setState({ tappedPath: null });
        listener(tappedPath);
      }
      reportTap();
      return centre.subscribe(reportTap);
    },
  };
}
