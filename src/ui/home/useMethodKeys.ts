import { useStore } from 'zustand';

import type { IncomeMethod } from '@/core/contract/shift';
import { DEFAULT_METHOD_KEYS } from '@/core/shifts/methodKeys';
import { useAppServices, useRecords } from '@/hooks/useServices';

export function useMethodKeys(): readonly IncomeMethod[] {
  const chosenKeys = useStore(useAppServices().preferences, (state) => state.methodKeys);
  const driverType = useRecords((state) => state.profile?.driverType ?? 'taxi');
  return chosenKeys ?? DEFAULT_METHOD_KEYS[driverType];
}
