import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Share } from 'react-native';

import type { DevicePorts } from '@/services/ports';

import { createAccountPorts } from './account';
import { createBookingPorts } from './bookings';
import { createBooksPorts } from './books';
import { createFarePorts } from './fares';
import { createInfoPorts } from './info';
import { createWalletPorts } from './wallet';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { haptics } from './haptics';
import { createPortablePorts } from './portable';
import { createSecretStore } from './secrets';
import { buildSettings } from './settings';

/** Call while the bundle loads: it holds the splash screen and defines the background task. */
export function createDevicePorts(apiUrl = buildSettings.apiUrl): DevicePorts {
  if (!apiUrl) throw new Error('Set FLAGFALL_API_URL, or load this debug build from npm run dev');
  void SplashScreen.preventAutoHideAsync();
  return {
    ...createPortablePorts(apiUrl),
    ...createAccountPorts(apiUrl),
    ...createBookingPorts(),
    ...createBooksPorts(),
    ...createFarePorts(),
    ...createInfoPorts(),
    ...createWalletPorts(),
    // A background launch on a locked phone must still be able to read the session token.
    secrets: createSecretStore(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY),
    haptics,
    applySystemTheme(scheme, backgroundColor) {
      Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
      void setBackgroundColorAsync(backgroundColor);
    },
    hideSplashScreen: SplashScreen.hide,
    openSystemSettings: Linking.openSettings,
    async openUrl(url) {
      await Linking.openURL(url);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    keepScreenAwake(tag) {
      const activation = activateKeepAwakeAsync(tag);
      return () => void activation.then(() => deactivateKeepAwake(tag));
    },
    DateTimePicker: SystemDateTimePicker,
  };
}
