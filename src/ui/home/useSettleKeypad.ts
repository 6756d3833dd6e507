import { useTranslation } from 'react-i18next';

import type { IncomeMethod } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { usePrompts } from '@/ui/components/Prompt';

import { useLogKeypadFare } from './useLogKeypadFare';
import { useMethodKeys } from './useMethodKeys';

/**
 * Has the driver log or discard an amount left on the keypad, which would otherwise miss its shift.
 * The returned function resolves to false if the driver cancels.
 */
export function useSettleKeypad(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { ask } = usePrompts();
  const { keypadText } = useDriver().fares;
  const methods = useMethodKeys();
  const logKeypadFare = useLogKeypadFare();

  return async () => {
    const amountHkd = Number(keypadText.getState());
    const answer =
      amountHkd === 0
        ? 'discard'
        : await ask<IncomeMethod | 'discard'>({
            title: t('home.unloggedTitle', { amount: formatHkd(amountHkd) }),
            choices: [
              ...methods.map((method) => ({
                answer: method,
                label: t(`shifts.methods.${method}`),
              })),
              { answer: 'discard', label: t('home.discardAmount'), variant: 'danger' },
            ],
          });
    if (answer === null) return false;
    if (answer !== 'discard') return logKeypadFare(answer);
    keypadText.setState('');
    return true;
  };
}
