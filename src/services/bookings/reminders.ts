import isEqual from 'fast-deep-equal';

import { getReminderTime } from '@/core/bookings/schedule';
import { formatRoute } from '@/core/bookings/text';
import type { Booking } from '@/core/contract/booking';
import { formatClockTime, MINUTE_MS, SECOND_MS, toInstant, type Instant } from '@/core/time';
import { joinParts } from '@/i18n/joinParts';

import type { PhoneContext } from '../context';
import type { NotificationAccess } from '../notifications/access';
import type { LocalNotification } from '../notifications/ports';

/** iOS keeps 64 pending notifications for an app, and silently drops the rest. */
const MAX_PENDING_COUNT = 60;
const CHANNEL_ID = 'bookings';
const ID_PREFIX = 'booking:';
/** Long enough for the driver to lock the phone first. */
export const TEST_DELAY_SECONDS = 5;

interface Reminder {
  id: string;
  fireAt: Instant;
  booking: Booking;
}

interface Reminders {
  /** Makes the system's reminders those of `bookings`. Callers serialise their calls. */
  reconcile(bookings: readonly Booking[]): Promise<void>;
  scheduleTest(): Promise<void>;
}

function toReminder(booking: Booking): Reminder {
  return { id: ID_PREFIX + booking.id, fireAt: getReminderTime(booking), booking };
}

export function createReminders(
  { ports: { notifications, clock }, i18n }: PhoneContext,
  access: NotificationAccess,
): Reminders {
  /**
   * What this launch has scheduled. It starts empty, so that a launch schedules everything again:
   * Android drops the alarms of a force-stopped app, yet still lists them as pending.
   */
  const scheduledById = new Map<string, object>();

  const setChannel = (): Promise<void> =>
    notifications.setChannel({ id: CHANNEL_ID, name: i18n.t('reminders.toggle') });

  function buildNotification({ id, booking }: Reminder): LocalNotification {
    const time = formatClockTime(booking.pickupAt);
    return {
      id,
      channelId: CHANNEL_ID,
      title: joinParts([i18n.t('reminders.title', { time }), booking.passengerName]),
      body: joinParts([formatRoute(booking), booking.flightNo]),
      path: `/booking/${booking.id}`,
    };
  }

  /** Removes outdated notifications, and returns the reminders that must be pending. */
  async function removeOutdated(reminders: Reminder[]): Promise<Reminder[]> {
    const pending = await notifications.listPending();
    const deliveredIds = await notifications.listDeliveredIds();
    const now = toInstant(clock.now());
    const expected = reminders
      .filter(({ fireAt }) => fireAt > now)
      .sort((first, second) => (first.fireAt + first.id < second.fireAt + second.id ? -1 : 1))
      .slice(0, MAX_PENDING_COUNT);
    // A due reminder stays: the system may deliver it a little early or, on Android, late.
    const dueUntil = toInstant(clock.now() + MINUTE_MS);
    const due = reminders.filter(({ fireAt }) => fireAt <= dueUntil);

    const dueIds = new Set(due.map(({ id }) => id));
    const fireAtById = new Map([...due, ...expected].map(({ id, fireAt }) => [id, fireAt]));
    const outdatedIds = new Set([
      ...pending.filter(({ id, fireAt }) => fireAtById.get(id) !== fireAt).map(({ id }) => id),
      ...deliveredIds.filter((id) => !dueIds.has(id)),
    ]);
    const pendingIds = new Set(pending.map(({ id }) => id));
    for (const id of scheduledById.keys()) {
      if (outdatedIds.has(id) || !pendingIds.has(id)) scheduledById.delete(id);
    }
    for (const id of outdatedIds) if (id.startsWith(ID_PREFIX)) await notifications.remove(id);
    return expected;
  }

  async function scheduleIfChanged(reminder: Reminder): Promise<void> {
    const notification = buildNotification(reminder);
    // An alarm set without the exact-alarm permission stays inexact until it is set again.
    const request = { notification, isExact: access.getState().hasExactAlarms };
    if (isEqual(scheduledById.get(reminder.id), request)) return;
    await notifications.schedule(notification, reminder.fireAt);
    scheduledById.set(reminder.id, request);
  }

  return {
    async reconcile(bookings) {
      const expected = await removeOutdated(bookings.map(toReminder));
      if (expected.length === 0 || access.getState().permission !== 'granted') return;
      await setChannel();
      // One refused reminder must not cost the others.
      const results = await Promise.allSettled(expected.map(scheduleIfChanged));
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
    async scheduleTest() {
      await setChannel();
      await notifications.schedule(
        {
          id: 'test-reminder',
          channelId: CHANNEL_ID,
          title: i18n.t('reminders.testTitle'),
          body: i18n.t('reminders.testBody'),
          path: '/bookings',
        },
        toInstant(clock.now() + TEST_DELAY_SECONDS * SECOND_MS),
      );
    },
  };
}
