import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/hooks/useServices';
import { RuleError } from '@/repositories/parts';
import { usePrompts } from '@/ui/components/Prompt';

import { DOUBLE_TAP_MS } from './useIsSettled';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isBusy: boolean;
}

/** Returns the message that tells the driver why a write failed. */
export function useSaveErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    error instanceof RuleError ? t(`ruleErrors.${error.code}`) : t('common.saveFailedMessage');
}

export function useSaveErrorPrompt(): (error: unknown) => void {
  const { t } = useTranslation();
  const { ask } = usePrompts();
  const getMessage = useSaveErrorMessage();
  return (error) => void ask({ title: t('common.saveFailedTitle'), message: getMessage(error) });
}

/** Wraps a button's work: a double tap runs it once, and a failure is shown as "Not saved". */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Args> {
  const { clock } = usePorts();
  const showSaveError = useSaveErrorPrompt();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runOnce(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    const cooldown = new Promise<void>((resolve) => clock.schedule(resolve, DOUBLE_TAP_MS));
    await work(...args).catch(onError ?? showSaveError);
    await cooldown;
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run: (...args) => void runOnce(...args), isBusy };
}
