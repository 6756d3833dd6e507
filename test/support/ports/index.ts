import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createManualClock } from '../manualClock';
import { createMemorySecrets, createMemoryStorage } from '../memoryStorage';
import { createTestAccountPorts } from './account';
import { createTestBookingPorts } from './bookings';
import { createTestBooksPorts } from './books';
import { createTestFarePorts } from './fares';
import { createTestInfoPorts } from './info';
import { createTestWalletPorts } from './wallet';

/** DevicePorts in memory. Without an `http` override the backend is unreachable. */
export function createTestPorts(overrides = {}) {
  const clock = overrides.clock ?? createManualClock();
  const databases = new Map();
  const isOnline = createStore(() => true);
  const isActive = createStore(() => true);
  return {
    databases,
    clock,
    uuid: randomUUID,
    random: () => 0.5,
    openStorage(name) {
      if (!databases.has(name)) databases.set(name, createMemoryStorage());
      return databases.get(name);
    },
    secrets: createMemorySecrets(),
    http: { request: () => Promise.reject(new Error('No network')) },
    network: {
      isOnline: isOnline.getState,
      subscribe: isOnline.subscribe,
      setOnline: isOnline.setState,
    },
    lifecycle: {
      isActive: isActive.getState,
      isOnScreen: isActive.getState,
      subscribe: isActive.subscribe,
      setActive: isActive.setState,
    },
    haptics: { signalKeyPress() {}, signalSuccess() {} },
    systemLocale: 'en',
    appVersion: '1.0.0',
    applySystemTheme() {},
    hideSplashScreen() {},
    async openSystemSettings() {},
    async openUrl() {},
    async shareText() {},
    keepScreenAwake: () => () => {},
    DateTimePicker: ({ children }) => children,
    ...createTestAccountPorts(),
    ...createTestBookingPorts(clock),
    ...createTestBooksPorts(),
    ...createTestFarePorts(),
    ...createTestInfoPorts(),
    ...createTestWalletPorts(),
    ...overrides,
  };
}
