import type { ReactElement } from 'react';

export function GpsPanel(): ReactElement | null {
  return null;
}
