import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Shift } from '@/core/contract/shift';
import { toInstant, type Instant } from '@/core/time';
import { useDriver, usePorts } from '@/hooks/useServices';

/** When the screen regains focus, calls `onSaved` with a shift added or edited in the meantime. */
export function useSavedShiftEffect(onSaved: (shift: Shift) => void): void {
  const { clock } = usePorts();
  const { records } = useDriver();
  const isFocused = useIsFocused();
  const reportSaved = useEffectEvent(onSaved);
  /** By the server's clock, as `updatedAt` is. */
  const blurredAtRef = useRef<Instant | null>(null);

  useEffect(() => {
    const blurredAt = blurredAtRef.current;
    if (!isFocused) {
      blurredAtRef.current = toInstant(clock.now() + records.getCheckpoint().clockOffsetMs);
    } else if (blurredAt) {
      const saved = records.getState().shifts.find((shift) => shift.updatedAt >= blurredAt);
      if (saved) reportSaved(saved);
    }
  }, [clock, records, isFocused]);
}
