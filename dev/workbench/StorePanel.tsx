import type { ReactElement } from 'react';

export function StorePanel(): ReactElement | null {
  return null;
}
