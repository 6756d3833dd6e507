import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@/services/ports';

export function createSecretStore(
  keychainAccessible: SecureStore.KeychainAccessibilityConstant,
): SecretStore {
  const options = { keychainAccessible };
  return {
    get: (key) => SecureStore.getItemAsync(key, options),
    set: (key, value) => SecureStore.setItemAsync(key, value, options),
    remove: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
