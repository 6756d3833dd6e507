import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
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
import { createPortablePorts } from './portable';
import { createSecretStore } from './secrets';
import { readBuildSetting } from './settings';

export function createDevicePorts(apiUrl = readBuildSetting('apiUrl')): DevicePorts {
  if (!apiUrl) throw new Error('FLAGFALL_API_URL was not set when this app was built');
  return {
    ...createPortablePorts(apiUrl),
    ...createAccountPorts(),
    ...createBookingPorts(),
    ...createBooksPorts(),
    ...createFarePorts(),
    ...createInfoPorts(),
    ...createWalletPorts(),
    // A background launch on a locked phone must still be able to read the session token.
    secrets: createSecretStore(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY),
    haptics: {
      signalKeyPress: () => void Haptics.selectionAsync(),
      signalSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    },
    applySystemTheme(scheme, backgroundColor) {
      Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
      void setBackgroundColorAsync(backgroundColor);
    },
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
