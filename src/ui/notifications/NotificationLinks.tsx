import type { ReactElement } from 'react';

export function NotificationLinks(): ReactElement | null {
  return null;
}
