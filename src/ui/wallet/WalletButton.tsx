import type { ReactElement } from 'react';

export function WalletButton(): ReactElement | null {
  return null;
}
