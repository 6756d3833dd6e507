import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useServices';
import type { Preferences } from '@/services/preferences/preferences';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';

/** One of this phone's preferences and its setter, which reports a failed write. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useAppServices();
  const showSaveError = useSaveErrorPrompt();
  return [
    useStore(preferences, (state) => state[name]),
    (value) =>
      void preferences.update((current) => ({ ...current, [name]: value })).catch(showSaveError),
  ];
}
