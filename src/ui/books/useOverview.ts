import { useMemo } from 'react';

import { buildOverview, type Overview } from '@/core/books/overview';
import { getPeriod, type Period } from '@/core/periods';
import { toMillis } from '@/core/time';
import { useRecords } from '@/hooks/useServices';

/**
 * Null until the shifts of `period` and of the period before are in memory. For the current week
 * and month they always are, so those do not wait for the history.
 */
export function useOverview(period: Period, now: number): Overview | null {
  const shifts = useRecords((state) => state.shifts);
  const previous = getPeriod(period.unit, period.startAt, -1);
  const isLoaded = useRecords((state) => state.completeSince <= toMillis(previous.startAt));
  return useMemo(
    () => (isLoaded ? buildOverview(shifts, period, now) : null),
    [isLoaded, shifts, period, now],
  );
}
