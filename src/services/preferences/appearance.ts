import { createStore } from 'zustand/vanilla';

import type { Profile } from '@/core/contract/profile';
import type { ReadableState } from '@/db/storedValue';

import type { PhoneContext } from '../context';
import type { Unsubscribe } from '../ports';
import type { Session } from '../session/session';

type AppearanceState = Pick<Profile, 'locale' | 'theme'>;

/** The language and theme in force: this phone's choice, else the profile's, else the system's. */
export interface Appearance extends ReadableState<AppearanceState> {
  choose(choice: Partial<AppearanceState>): Promise<void>;
}

export function createAppearance(
  { ports, preferences, i18n }: PhoneContext,
  session: Session,
): Appearance {
  const getProfile = (): Profile | null | undefined =>
    session.getState().driver?.records.getState().profile;

  function resolveAppearance(): AppearanceState {
    const { locale, theme } = preferences.getState();
    return {
      locale: locale ?? getProfile()?.locale ?? ports.systemLocale,
      theme: theme ?? getProfile()?.theme ?? 'system',
    };
  }

  const { setState, ...readable } = createStore(resolveAppearance);
  let unsubscribeRecords: Unsubscribe | undefined;

  function publishAppearance(): void {
    const appearance = resolveAppearance();
    if (i18n.language !== appearance.locale) void i18n.changeLanguage(appearance.locale);
    setState(appearance);
  }

  function followDriver(): void {
    unsubscribeRecords?.();
    unsubscribeRecords = session.getState().driver?.records.subscribe(publishAppearance);
    publishAppearance();
  }

  preferences.subscribe(publishAppearance);
  session.subscribe(followDriver);
  followDriver();

  return {
    ...readable,
    async choose(choice) {
      await preferences.update((current) => ({ ...current, ...choice }));
      if (getProfile()) await session.getState().driver?.logbook.profile.update(choice);
    },
  };
}
