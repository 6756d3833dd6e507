import * as Brightness from 'expo-brightness';
import { File, Paths } from 'expo-file-system';
import { WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { WalletPorts } from '@/services/wallet/ports';

import { createSecretStore } from '../secrets';
import { camera } from './camera';
import { createImageFiles } from './imageFiles';

/** Touches nothing outside the app's cache, so that the driver's own picture is safe. */
function removeCachedFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createWalletPorts(): WalletPorts {
  return {
    walletSecrets: createSecretStore(WHEN_UNLOCKED_THIS_DEVICE_ONLY),
    imageFiles: createImageFiles({
      readBytes: (uri) => new File(uri).bytes(),
      remove: removeCachedFile,
    }),
    camera,
    brightness: {
      getLevel: Brightness.getBrightnessAsync,
      setLevel: Brightness.setBrightnessAsync,
      // On Android, setting any level would keep automatic brightness off for the app's window.
      restoreLevel:
        Platform.OS === 'android'
          ? Brightness.restoreSystemBrightnessAsync
          : Brightness.setBrightnessAsync,
    },
  };
}
