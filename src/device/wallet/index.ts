import type { WalletPorts } from '@/services/wallet/ports';

export function createWalletPorts(): WalletPorts {
  return {};
}
