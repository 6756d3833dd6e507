import { z } from 'zod';

import { SCHEMES, type Scheme } from '@/core/wallet/qrCode';
import { openStoredValue, type StoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import type { Unsubscribe } from '../ports';
import { createBrightnessHold } from './brightness';
import { createCodeStore, getSecretKey, type CodeStore } from './codeStore';
import type { WalletPorts } from './ports';

export interface WalletServices {
  codes: CodeStore;
  lastUsedScheme: StoredValue<Scheme>;
  holdFullBrightness(): Unsubscribe;
  close(): Promise<void>;
}

export async function openWalletServices(context: DriverContext): Promise<WalletServices> {
  const { accountStorage, ports } = context;
  const lastUsedScheme = await openStoredValue<Scheme>(
    accountStorage,
    'lastUsedScheme',
    z.enum(SCHEMES),
    'fps',
  );
  const codes = createCodeStore(context);
  void codes.load();
  // A launch in the background on a locked phone cannot read the codes.
  const unsubscribe = ports.lifecycle.subscribe((isActive) => {
    if (isActive) void codes.load();
  });

  return {
    codes,
    lastUsedScheme,
    holdFullBrightness: createBrightnessHold(ports),
    async close() {
      unsubscribe();
      await codes.flush();
    },
  };
}

export async function eraseWallet(ports: WalletPorts, storeId: string): Promise<void> {
  for (const scheme of SCHEMES) await ports.walletSecrets.remove(getSecretKey(storeId, scheme));
}
