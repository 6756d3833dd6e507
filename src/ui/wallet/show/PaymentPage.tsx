import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { useLogKeypadFare } from '@/ui/home/useLogKeypadFare';
import { useAction } from '@/ui/interaction/useAction';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { goBack } from '@/ui/shell/goBack';

import { CodePage } from './CodePage';

/** The last-used code under the amount on Home's keypad, which stays there until it is received. */
export function PaymentPage(): ReactElement {
  const { t } = useTranslation();
  const { fares, wallet } = useDriver();
  const [amountHkd] = useState(() => Number(fares.keypadText.getState()));
  const [scheme] = useState(wallet.lastUsedScheme.getState);
  const isSettled = useIsSettled();
  const logKeypadFare = useLogKeypadFare();
  const receiveFare = useAction(async () => {
    if (await logKeypadFare('qr')) goBack();
  });

  if (amountHkd === 0) return <CodePage scheme={scheme} />;
  const receivedButton = (
    <ActionButton
      icon={Check}
      label={t('wallet.received', { amount: formatAmount(amountHkd) })}
      onPress={receiveFare.run}
      isBusy={receiveFare.isBusy || !isSettled}
    />
  );
  return <CodePage scheme={scheme} amountHkd={amountHkd} action={receivedButton} />;
}
