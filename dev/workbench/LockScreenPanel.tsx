import type { ReactElement } from 'react';

export function LockScreenPanel(): ReactElement | null {
  return null;
}
