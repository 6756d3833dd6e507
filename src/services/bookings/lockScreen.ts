import { z } from 'zod';

import { getLockScreenSpan } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { formatClockTime, toMillis } from '@/core/time';
import { openStoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import type { LiveActivityContent } from './ports';

const CHANNEL_ID = 'next-booking';

/** iOS gives back an activity's id after a restart, but not which booking it shows. */
const shownActivitySchema = z.object({ activityId: z.string(), bookingId: z.string() });

interface LockScreen {
  /** Shows `nextBooking` if it is near enough, and otherwise nothing. Callers serialise their calls. */
  reconcile(nextBooking: Booking | undefined): Promise<void>;
}

export async function openLockScreen({
  ports: { liveActivity, notifications, clock },
  accountStorage,
  i18n,
}: DriverContext): Promise<LockScreen> {
  const lastStarted = await openStoredValue(
    accountStorage,
    'liveActivity',
    shownActivitySchema.nullable(),
    null,
  );

  function buildContent(booking: Booking): LiveActivityContent {
    return {
      title: i18n.t('bookings.next'),
      timeText: formatClockTime(booking.pickupAt),
      pickupText: booking.pickupAddress,
      dropoffText: booking.dropoffAddress ? `→ ${booking.dropoffAddress}` : '',
      finishedText: i18n.t('reminders.pickupPassed'),
      ...getLockScreenSpan(booking),
      pickupMs: toMillis(booking.pickupAt),
      path: `/booking/${booking.id}`,
      channelId: CHANNEL_ID,
    };
  }

  return {
    async reconcile(nextBooking) {
      if (!nextBooking || clock.now() < getLockScreenSpan(nextBooking).startMs) {
        return liveActivity.end();
      }
      const content = buildContent(nextBooking);
      await notifications.setChannel({ id: CHANNEL_ID, name: content.title, isSilent: true });
      const shown = lastStarted.getState();
      const isSameBooking = shown?.bookingId === nextBooking.id;
      if (isSameBooking && (await liveActivity.update(shown.activityId, content))) return;

      // Each booking gets a new activity: iOS fixes an activity's link, and ends it after 8 hours.
      await liveActivity.end();
      const activityId = await liveActivity.start(content);
      if (activityId) await lastStarted.update(() => ({ activityId, bookingId: nextBooking.id }));
    },
  };
}
