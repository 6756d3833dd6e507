import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openStoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';

/** The amount typed on Home's keypad and not yet logged. */
export interface KeypadText extends StoreApi<string> {
  close(): void;
}

/**
 * The text is stored while the app is in the background, where the system may end it while the
 * driver checks a payment in a bank's app. A key press in the foreground costs no write.
 */
export async function openKeypadText({
  ports,
  accountStorage,
}: DriverContext): Promise<KeypadText> {
  const checkpoint = await openStoredValue(accountStorage, 'keypadText', z.string(), '');
  const store = createStore(checkpoint.getState);
  let checkpointText = checkpoint.getState();

  function saveCheckpoint(text: string): void {
    if (text === checkpointText) return;
    checkpointText = text;
    // The text is still on screen if this write fails.
    checkpoint.update(() => text).catch(() => undefined);
  }

  // A checkpoint that outlived an edit could offer a logged fare for logging again.
  store.subscribe(() => saveCheckpoint(''));
  const unsubscribe = ports.lifecycle.subscribe((isActive) => {
    if (!isActive) saveCheckpoint(store.getState());
  });
  return { ...store, close: unsubscribe };
}
