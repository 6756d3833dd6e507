import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useDriver } from '@/hooks/useServices';
import { TEST_DELAY_SECONDS } from '@/services/bookings/reminders';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { ToggleItem } from '@/ui/components/ToggleItem';
import { useAction, useSaveErrorPrompt } from '@/ui/interaction/useAction';

import { ReminderNotice, useReminderObstacle } from './ReminderNotice';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { areRemindersOn, reconciler } = useDriver().bookings;
  const { permission, requestPermission } = useNotificationPermission();
  const obstacle = useReminderObstacle();
  const showSaveError = useSaveErrorPrompt();
  const [isTestSent, setIsTestSent] = useState(false);
  const isDenied = permission === 'denied';
  const isOn = useStore(areRemindersOn) && !isDenied;

  async function switchReminders(shouldBeOn: boolean): Promise<void> {
    await areRemindersOn.update(() => shouldBeOn);
    if (shouldBeOn) await requestPermission();
  }

  const sendTest = useAction(async () => {
    if ((await requestPermission()) !== 'granted') return;
    await reconciler.scheduleTestReminder();
    setIsTestSent(true);
  });

  return (
    <>
      {obstacle !== 'switchedOff' && <ReminderNotice />}
      <CardList>
        <ToggleItem
          label={t('reminders.toggle')}
          hint={t(isDenied ? 'reminders.toggleDenied' : 'reminders.toggleHint')}
          value={isOn}
          disabled={isDenied}
          onChange={(shouldBeOn) => void switchReminders(shouldBeOn).catch(showSaveError)}
        />
        {isOn && (
          <MenuItem
            icon={BellRing}
            title={t('reminders.sendTest')}
            detail={
              isTestSent ? t('reminders.testSent', { seconds: TEST_DELAY_SECONDS }) : undefined
            }
            onPress={sendTest.run}
          />
        )}
      </CardList>
    </>
  );
}
