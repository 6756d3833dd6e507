import type { WalletPorts } from '@/services/wallet/ports';

export function createBrowserWalletPorts(): WalletPorts {
  return {};
}
