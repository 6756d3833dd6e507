import { createPortablePorts } from '@/device/portable';
import type { DevicePorts } from '@/services/ports';

import { apiUrl } from './addresses';
import { createBrowserAccountPorts } from './account';
import { createBrowserBookingPorts } from './bookings';
import { createBrowserBooksPorts } from './books';
import { createBrowserFarePorts } from './fares';
import { createBrowserInfoPorts } from './info';
import { createBrowserWalletPorts } from './wallet';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { recordDeviceEvent } from './deviceLog';
import { applyOfflineSwitch } from './offlineSwitch';
import { browserSecrets } from './secrets';

export function createBrowserPorts(): DevicePorts {
  const portablePorts = createPortablePorts(apiUrl);
  return {
    ...portablePorts,
    ...applyOfflineSwitch(portablePorts),
    ...createBrowserAccountPorts(),
    ...createBrowserBookingPorts(portablePorts.clock),
    ...createBrowserBooksPorts(),
    ...createBrowserFarePorts(),
    ...createBrowserInfoPorts(),
    ...createBrowserWalletPorts(),
    secrets: browserSecrets,
    haptics: { signalKeyPress: () => undefined, signalSuccess: () => recordDeviceEvent('haptic') },
    applySystemTheme(_scheme, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
    hideSplashScreen: () => undefined,
    openSystemSettings: async () => recordDeviceEvent('openSettings'),
    openUrl: async (url) => recordDeviceEvent('openUrl', url),
    shareText: async (text) => recordDeviceEvent('shareText', text),
    keepScreenAwake(tag) {
      recordDeviceEvent('keepAwake', `${tag} on`);
      return () => recordDeviceEvent('keepAwake', `${tag} off`);
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
