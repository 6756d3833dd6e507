import { useTranslation } from 'react-i18next';

import { findIncomeShift } from '@/core/bookings/income';
import type { Booking } from '@/core/contract/booking';
import { formatHkd } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { usePrompts } from '@/ui/components/Prompt';
import { useMethodKeys } from '@/ui/home/useMethodKeys';
import { useLogFare } from '@/ui/shifts/useLogFare';

/** Offers to log a booking's price as income, unless it has none or a shift already holds it. */
export function useIncomeOffer(): (booking: Booking) => Promise<void> {
  const { t } = useTranslation();
  const { records } = useDriver();
  const { ask } = usePrompts();
  const methods = useMethodKeys();
  const logFare = useLogFare();

  return async ({ id, priceHkd }) => {
    const isLogged = (): boolean => findIncomeShift(records.getState().shifts, id) !== undefined;
    if (!priceHkd || isLogged()) return;
    const method = await ask({
      title: t('bookings.logIncomeTitle', { amount: formatHkd(priceHkd) }),
      message: t('bookings.logIncomeMessage'),
      choices: methods.map((answer) => ({ answer, label: t(`shifts.methods.${answer}`) })),
      dismissLabel: t('bookings.skipIncome'),
    });
    if (!method) return;
    // The line may be in an old shift, or may have synced in while the prompt was open.
    await records.loadHistory();
    if (!isLogged()) await logFare({ amountHkd: priceHkd, method }, id);
  };
}
