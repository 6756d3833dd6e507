import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Alert } from '@/core/contract/alerts';
import { useDriver } from '@/hooks/useServices';

/** The alert whose tap opened this route, if any. */
export function useOpenedAlert(): Alert | undefined {
  const { alert: alertId } = useLocalSearchParams<{ alert?: string }>();
  const { recent, poller } = useDriver().info.alerts;
  const alert = useStore(recent, (alerts) => alerts.find(({ id }) => id === alertId));
  const isMissing = alertId !== undefined && alert === undefined;
  // A push can arrive before the app has fetched its alert.
  useEffect(() => {
    if (isMissing) void poller.poll();
  }, [isMissing, poller]);
  return alert;
}
