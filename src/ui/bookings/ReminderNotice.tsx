import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDriver, usePorts } from '@/hooks/useServices';
import { Notice } from '@/ui/components/Notice';
import { useAction } from '@/ui/interaction/useAction';

type ReminderObstacle = 'denied' | 'switchedOff' | 'failed' | 'inexact';

/** Why reminders would not ring on time, if there is a reason. */
export function useReminderObstacle(): ReminderObstacle | null {
  const { notificationAccess, areRemindersOn, reconciler } = useDriver().bookings;
  const { permission, hasExactAlarms } = useStore(notificationAccess);
  const isOn = useStore(areRemindersOn);
  const hasFailed = useStore(reconciler, (state) => state.haveRemindersFailed);
  if (permission === 'denied') return 'denied';
  if (!isOn) return 'switchedOff';
  if (hasFailed) return 'failed';
  return hasExactAlarms ? null : 'inexact';
}

/** Says why reminders would not ring on time, and offers the remedy. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { notificationAccess, areRemindersOn, reconciler } = useDriver().bookings;
  const obstacle = useReminderObstacle();
  const remedies: Record<ReminderObstacle, () => Promise<void>> = {
    denied: openSystemSettings,
    switchedOff: () => areRemindersOn.update(() => true),
    failed: reconciler.reconcile,
    inexact: notificationAccess.requestExactAlarms,
  };
  const applyRemedy = useAction((cause: ReminderObstacle) => remedies[cause]());

  if (!obstacle) return null;
  return (
    <Notice
      icon={BellOff}
      message={t(`reminders.obstacles.${obstacle}`)}
      action={{
        label: t(`reminders.remedies.${obstacle}`),
        onPress: () => applyRemedy.run(obstacle),
      }}
    />
  );
}
