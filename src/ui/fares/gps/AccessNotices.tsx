import { useFocusEffect } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDriver, usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';

/** Says why tracking cannot start. Checks again when the driver returns from the settings. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { lifecycle, openSystemSettings } = usePorts();
  const { locationAccess } = useDriver().fares;
  const obstacle = useStore(locationAccess, (state) => state.obstacle);

  useFocusEffect(
    useCallback(() => {
      // Start checks again, and reports a failure.
      const refreshAccess = (): void => void locationAccess.refresh().catch(() => undefined);
      refreshAccess();
      return lifecycle.subscribe(refreshAccess);
    }, [lifecycle, locationAccess]),
  );

  if (!obstacle) return null;
  return (
    <Notice
      icon={MapPinOff}
      message={t(`gps.obstacles.${obstacle}`)}
      action={{ label: t('common.openSettings'), onPress: () => void openSystemSettings() }}
    />
  );
}

export function BackgroundOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { locationAccess } = useDriver().fares;
  const permission = useStore(locationAccess, (state) => state.backgroundPermission);
  const allow = useAction(
    permission === 'denied' ? openSystemSettings : locationAccess.requestBackground,
    () => void openSystemSettings(),
  );

  if (permission === null || permission === 'granted') return null;
  return (
    <Card>
      <Typography color="quiet">{t('gps.backgroundOffer')}</Typography>
      <ActionButton variant="secondary" label={t('gps.allowBackground')} onPress={allow.run} />
    </Card>
  );
}
