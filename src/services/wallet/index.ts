import type { DriverContext } from '../context';
import type { WalletPorts } from './ports';

export interface WalletServices {
  close(): Promise<void>;
}

export async function openWalletServices(context: DriverContext): Promise<WalletServices> {
  return { async close() {} };
}

export async function eraseWallet(ports: WalletPorts, storeId: string): Promise<void> {}
