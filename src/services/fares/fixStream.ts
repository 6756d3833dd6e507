import { createTaskQueue } from '@/db/taskQueue';

import type { PhoneContext } from '../context';
import type { Unsubscribe } from '../ports';
import { createPauseWarning } from './pauseWarning';
import type { FixListener } from './ports';

const KEEP_AWAKE_TAG = 'gps-fare';

interface FixStreamListener {
  onFix: FixListener;
  /** The app has left the screen without background permission. No fix follows until it returns. */
  onPause(): void;
}

/** Delivers fixes with the screen kept awake, and in the background where that is permitted. */
export async function openFixStream(
  context: PhoneContext,
  listener: FixStreamListener,
): Promise<Unsubscribe> {
  const { ports, i18n } = context;
  const { location, backgroundLocation, lifecycle } = ports;
  const enqueue = createTaskQueue();
  const setPauseWarning = createPauseWarning(context);
  let stopBackground: Unsubscribe | null = null;
  let isPaused = false;
  let isClosed = false;

  const forwardFix: FixListener = (fix) => {
    if (!isPaused && !isClosed) listener.onFix(fix);
  };

  /** The driver can grant or withdraw the permission in the system's settings during a trip. */
  function syncBackgroundWatch(): Promise<void> {
    const sync = enqueue(async () => {
      if (!isClosed && (await backgroundLocation.getPermission()) === 'granted') {
        stopBackground ??= await backgroundLocation.watchFixes(forwardFix, {
          title: i18n.t('gps.notificationTitle'),
          body: i18n.t('gps.notificationBody'),
        });
      } else {
        stopBackground?.();
        stopBackground = null;
      }
    });
    // Where the system refuses the service, the trip pauses and warns as it does without permission.
    return sync.catch(() => undefined);
  }

  const stopForeground = await location.watchFixes(forwardFix);
  const releaseScreen = ports.keepScreenAwake(KEEP_AWAKE_TAG);
  const stopLifecycle = lifecycle.subscribe((isActive) => {
    if (isActive) void syncBackgroundWatch();
    const wasPaused = isPaused;
    isPaused = !lifecycle.isOnScreen() && stopBackground === null;
    if (isPaused === wasPaused) return;
    setPauseWarning(isPaused);
    if (isPaused) listener.onPause();
  });
  await syncBackgroundWatch();

  return () => {
    isClosed = true;
    if (isPaused) setPauseWarning(false);
    stopLifecycle();
    releaseScreen();
    stopForeground();
    void syncBackgroundWatch();
  };
}
