import type { ReactElement } from 'react';

export function AlertPanel(): ReactElement | null {
  return null;
}
