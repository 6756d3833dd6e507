import { createStore } from 'zustand';

import { SECOND_MS } from '@/core/time';
import type { Fix } from '@/core/trip/fix';

interface ReplayProgress {
  elapsedS: number;
  durationS: number;
}

declare global {
  /** Lets browser tests deliver a trace at once, with its own timestamps and speeds. */
  var emitGpsFixes: (fixes: Fix[]) => void;
}

export const replayedFix = createStore<Fix | null>(() => null);
export const replayProgress = createStore<ReplayProgress | null>(() => null);

/** The workbench's stand-in for the phone's location setting. `browser` leaves it to the browser. */
export const LOCATION_SETTINGS = ['browser', 'while using', 'always', 'never'] as const;
export const locationSetting = createStore<(typeof LOCATION_SETTINGS)[number]>(() => 'browser');

globalThis.emitGpsFixes = (fixes) => fixes.forEach((fix) => replayedFix.setState(fix, true));

let timer: ReturnType<typeof setInterval> | undefined;

export function stopReplay(): void {
  clearInterval(timer);
  replayProgress.setState(null, true);
}

/** Plays a trace that starts at time 0. Its timestamps keep their real spacing at any `speedFactor`. */
export function startReplay(fixes: readonly Fix[], speedFactor: number): void {
  stopReplay();
  const startMs = Math.max(Date.now(), (replayedFix.getState()?.timeMs ?? 0) + SECOND_MS);
  const durationS = (fixes.at(-1)?.timeMs ?? 0) / SECOND_MS;
  let elapsedS = 0;
  timer = setInterval(() => {
    const dueFixes = fixes.filter((fix) => fix.timeMs === elapsedS * SECOND_MS);
    globalThis.emitGpsFixes(dueFixes.map((fix) => ({ ...fix, timeMs: startMs + fix.timeMs })));
    replayProgress.setState({ elapsedS, durationS }, true);
    elapsedS += 1;
    if (elapsedS > durationS) stopReplay();
  }, SECOND_MS / speedFactor);
}
