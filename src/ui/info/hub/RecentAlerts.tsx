import { router, useFocusEffect } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getAlertPath } from '@/core/info/alerts';
import { toMillis } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';

import { useInfoFormats } from '../useInfoFormats';

/** More would push the cards off the first screen. */
const COLLAPSED_ALERT_COUNT = 1;

export function RecentAlerts(): ReactElement | null {
  const { t } = useTranslation();
  const { localize, formatDatedTime } = useInfoFormats();
  const { recent, poller } = useDriver().info.alerts;
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  useFocusEffect(poller.watch);

  const alerts = useStore(recent).filter(({ expiresAt }) => toMillis(expiresAt) > now);
  if (alerts.length === 0) return null;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, COLLAPSED_ALERT_COUNT);
  return (
    <CardList>
      {visibleAlerts.map((alert) => (
        <MenuItem
          key={alert.id}
          testID="recent-alert"
          icon={BellRing}
          title={localize(alert.title)}
          detail={t('alerts.raisedAt', { time: formatDatedTime(alert.createdAt, now) })}
          onPress={() => router.navigate(getAlertPath(alert.id, alert.path))}
        />
      ))}
      {visibleAlerts.length < alerts.length && (
        <ActionButton
          variant="link"
          label={t('alerts.showAll', { count: alerts.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </CardList>
  );
}
