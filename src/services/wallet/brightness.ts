import { createTaskQueue } from '@/db/taskQueue';

import type { DevicePorts, Unsubscribe } from '../ports';

/**
 * Returns a function that holds the screen at full brightness until it is released. The driver's
 * level also returns while the app is in the background, because iOS would leave it raised.
 */
export function createBrightnessHold({
  brightness,
  lifecycle,
}: Pick<DevicePorts, 'brightness' | 'lifecycle'>): () => Unsubscribe {
  // Queued, so that a raised level is never read back as the driver's own.
  const enqueue = createTaskQueue();
  let holdCount = 0;
  let originalLevel: number | null = null;

  async function applyLevel(): Promise<void> {
    const shouldBeRaised = holdCount > 0 && lifecycle.isActive();
    if (shouldBeRaised) {
      originalLevel ??= await brightness.getLevel();
      await brightness.setLevel(1);
    } else if (originalLevel !== null) {
      await brightness.restoreLevel(originalLevel);
      originalLevel = null;
    }
  }

  // A code can still be scanned if the brightness cannot be changed.
  const updateLevel = (): void => void enqueue(applyLevel).catch(() => undefined);

  return () => {
    const unsubscribe = lifecycle.subscribe(() => updateLevel());
    holdCount++;
    updateLevel();
    return () => {
      unsubscribe();
      holdCount--;
      updateLevel();
    };
  };
}
