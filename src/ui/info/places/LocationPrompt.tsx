import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition } from '@/hooks/usePosition';
import { useDriver, usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';

import { DetailLine } from '../list/ItemCard';

/** Says why a list is not sorted by distance, and offers the step that would sort it. */
export function LocationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  const { positionTracker } = useDriver().info;
  const { status } = usePosition();

  if (status === 'located') return null;
  if (status === 'undetermined') {
    return (
      <ActionButton
        icon={LocateFixed}
        label={t('places.useLocation')}
        onPress={() => void positionTracker.requestPermission()}
      />
    );
  }
  return (
    <Inline spread wrap>
      <DetailLine parts={[t(`places.locationStatus.${status}`)]} />
      {status === 'denied' && (
        <ActionButton
          variant="link"
          label={t('common.openSettings')}
          onPress={() => void openSystemSettings()}
        />
      )}
    </Inline>
  );
}
