import { router } from 'expo-router';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/ui/components/ActionButton';

export function WalletButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="pill"
      icon={QrCodeIcon}
      label={t('wallet.title')}
      onPress={() => router.navigate('/wallet')}
    />
  );
}
