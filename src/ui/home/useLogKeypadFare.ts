import type { IncomeMethod } from '@/core/contract/shift';
import { useDriver } from '@/hooks/useServices';
import { useLogFare } from '@/ui/shifts/useLogFare';

/** Logs the keypad's amount, and resolves to whether it did. The amount stays unless it is logged. */
export function useLogKeypadFare(): (method: IncomeMethod) => Promise<boolean> {
  const { keypadText } = useDriver().fares;
  const logFare = useLogFare();

  return async (method) => {
    const text = keypadText.getState();
    const amountHkd = Number(text);
    if (amountHkd === 0) return false;
    // Cleared before the write, so that a double tap finds no amount to log again.
    keypadText.setState('');
    let isLogged = false;
    try {
      isLogged = await logFare({ amountHkd, method });
    } finally {
      if (!isLogged) keypadText.setState(text);
    }
    return isLogged;
  };
}
