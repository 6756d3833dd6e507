import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver } from '@/hooks/useServices';
import type { Slot } from '@/services/wallet/codeStore';
import { BlankSlate, LoadFailure, Spinner } from '@/ui/components/BlankSlate';

/** Says why a slot has no code to show. */
export function MissingCode({ status }: Pick<Slot, 'status'>): ReactElement {
  const { t } = useTranslation();
  const { codes } = useDriver().wallet;
  if (status === 'loading') return <Spinner />;
  if (status === 'unreadable')
    return <LoadFailure message={t('wallet.unreadableMessage')} onRetry={codes.load} />;
  return <BlankSlate icon={QrCodeIcon} title={t('wallet.noCodes')} />;
}
