import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/ui/components/ActionButton';
import type { Action } from '@/ui/interaction/useAction';

export function PickPictureButton({ action }: { action: Action<[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionButton
      icon={ImageIcon}
      label={t('walletImport.choosePicture')}
      onPress={action.run}
      isBusy={action.isBusy}
    />
  );
}
