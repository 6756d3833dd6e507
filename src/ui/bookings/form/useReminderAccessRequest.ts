import { useTranslation } from 'react-i18next';

import { getReminderTime } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { toMillis } from '@/core/time';
import { useDriver, usePorts } from '@/hooks/useServices';
import { usePrompts } from '@/ui/components/Prompt';

type SavedBooking = Pick<Booking, 'pickupAt' | 'reminderMin'>;

/** Asks for whatever a saved booking's reminder still needs from the system. It never rejects. */
export function useReminderAccessRequest(): (booking: SavedBooking) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { notificationAccess, areRemindersOn } = useDriver().bookings;
  const { confirm } = usePrompts();

  async function requestAccess(booking: SavedBooking): Promise<void> {
    if (!areRemindersOn.getState() || toMillis(getReminderTime(booking)) <= clock.now()) return;
    const permission = await notificationAccess.requestPermission();
    if (permission !== 'granted' || notificationAccess.getState().hasExactAlarms) return;
    const shouldOpenSetting = await confirm({
      title: t('reminders.savedInexact'),
      message: t('reminders.obstacles.inexact'),
      label: t('reminders.remedies.inexact'),
      dismissLabel: t('reminders.notNow'),
    });
    if (shouldOpenSetting) await notificationAccess.requestExactAlarms();
  }

  // The booking is saved by now. `ReminderNotice` goes on showing whatever is still missing.
  return (booking) => requestAccess(booking).catch(() => undefined);
}
