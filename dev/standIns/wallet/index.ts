import { camera } from '@/device/wallet/camera';
import { createImageFiles } from '@/device/wallet/imageFiles';
import type { Brightness, WalletPorts } from '@/services/wallet/ports';

import { recordDeviceEvent } from '../deviceLog';
import { browserSecrets } from '../secrets';

const NIGHT_BRIGHTNESS = 0.2;

function createBrowserBrightness(): Brightness {
  let currentLevel = NIGHT_BRIGHTNESS;
  async function setLevel(level: number): Promise<void> {
    currentLevel = level;
    recordDeviceEvent('brightness', String(level));
  }
  return { getLevel: async () => currentLevel, setLevel, restoreLevel: setLevel };
}

export function createBrowserWalletPorts(): WalletPorts {
  return {
    walletSecrets: browserSecrets,
    imageFiles: createImageFiles({
      readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      remove: (uri) => URL.revokeObjectURL(uri),
    }),
    camera,
    brightness: createBrowserBrightness(),
  };
}
