import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/core/time';

import { usePorts } from './useServices';

/** The current time, refreshed every `intervalMs` and whenever the app resumes. */
export function useNow(intervalMs = 20 * SECOND_MS): number {
  const { clock, lifecycle } = usePorts();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let cancelTimer = clock.schedule(refreshNow, intervalMs);
    function refreshNow(): void {
      setNow(clock.now());
      cancelTimer();
      cancelTimer = clock.schedule(refreshNow, intervalMs);
    }
    const unsubscribe = lifecycle.subscribe(refreshNow);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return now;
}
