import { useEffect, useState } from 'react';

import { usePorts } from '@/hooks/useServices';

/** A second tap within this time is accidental. */
export const DOUBLE_TAP_MS = 350;

/** False just after mounting, when the second half of a double tap could hit the new controls. */
export function useIsSettled(): boolean {
  const { clock } = usePorts();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => clock.schedule(() => setIsSettled(true), DOUBLE_TAP_MS), [clock]);
  return isSettled;
}
