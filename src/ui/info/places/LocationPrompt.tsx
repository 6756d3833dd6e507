import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition } from '@/hooks/usePosition';
import { useDriver, usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';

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
      <TextScaleLimit maxScale={1.25}>
        <ActionButton
          icon={LocateFixed}
          label={t('places.useLocation')}
          onPress={() => void positionTracker.requestPermission()}
        />
      </TextScaleLimit>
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
