import { useTranslation } from 'react-i18next';

import { parseFpsCode } from '@/core/wallet/fps';

/** Why the code will not suit every fare, or an empty string. */
export function useCodeWarning(payload: string): string {
  const { t } = useTranslation();
  const { isSingleUse, fixedAmount } = parseFpsCode(payload) ?? {};
  return [
    fixedAmount && t('wallet.fixedAmount', { amount: fixedAmount }),
    isSingleUse && t('wallet.singleUse'),
  ]
    .filter(Boolean)
    .join(' ');
}
