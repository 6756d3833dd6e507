import { createMemorySecrets } from '../memoryStorage';

export function createTestWalletPorts() {
  const brightness = {
    level: 0.2,
    getLevel: async () => brightness.level,
    setLevel: async (level) => void (brightness.level = level),
    restoreLevel: (level) => brightness.setLevel(level),
  };
  const camera = {
    permission: 'granted',
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    Preview: () => null,
  };
  return {
    walletSecrets: createMemorySecrets(),
    imageFiles: {
      pickFromLibrary: async () => null,
      open: (uri) => Promise.reject(new Error(`No image at ${uri}`)),
      deleteCopy() {},
    },
    camera,
    brightness,
  };
}
