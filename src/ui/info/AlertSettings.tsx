import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ALERT_TOPICS, type AlertTopic } from '@/core/contract/alerts';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useDriver } from '@/hooks/useServices';
import { CardList } from '@/ui/components/Card';
import { ToggleItem } from '@/ui/components/ToggleItem';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

export function AlertSettings({
  topics = ALERT_TOPICS,
}: {
  topics?: readonly AlertTopic[];
}): ReactElement {
  const { t } = useTranslation();
  const { alerts, settings } = useDriver().info;
  const subscribedAt = useStore(settings, (state) => state.subscribedAt);
  const { permission, requestPermission } = useNotificationPermission();
  const showSaveError = useSaveErrorPrompt();

  async function setSubscribed(topic: AlertTopic, isOn: boolean): Promise<void> {
    if (isOn && (await requestPermission()) !== 'granted') return;
    await alerts.setSubscribed(topic, isOn);
  }

  return (
    <CardList>
      {topics.map((topic) => (
        <ToggleItem
          key={topic}
          label={t(`alerts.topics.${topic}`)}
          hint={permission === 'denied' ? t('alerts.permissionDenied') : t(`alerts.hints.${topic}`)}
          value={permission === 'granted' && subscribedAt[topic] !== undefined}
          disabled={permission === 'denied'}
          onChange={(isOn) => void setSubscribed(topic, isOn).catch(showSaveError)}
        />
      ))}
    </CardList>
  );
}
