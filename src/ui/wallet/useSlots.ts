import { useStore } from 'zustand';

import { useDriver } from '@/hooks/useServices';
import type { Slots } from '@/services/wallet/codeStore';

export function useSlots(): Slots {
  return useStore(useDriver().wallet.codes);
}
