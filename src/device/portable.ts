import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { DevicePorts } from '@/services/ports';

import { createNetwork } from './network';

type PortablePorts = Pick<
  DevicePorts,
  | 'clock'
  | 'uuid'
  | 'random'
  | 'openStorage'
  | 'http'
  | 'network'
  | 'lifecycle'
  | 'systemLocale'
  | 'appVersion'
>;

/** The ports whose libraries work on every platform. */
export function createPortablePorts(apiUrl: string): PortablePorts {
  return {
    clock: {
      now: () => Date.now(),
      schedule(task, delayMs) {
        const timer = setTimeout(task, delayMs);
        return () => clearTimeout(timer);
      },
    },
    uuid: randomUUID,
    random: Math.random,
    openStorage: createAsyncStorage,
    http: axios.create({ baseURL: apiUrl }),
    network: createNetwork(),
    lifecycle: {
      isActive: () => AppState.currentState === 'active',
      isOnScreen: () => AppState.currentState !== 'background',
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    systemLocale: ['zh', 'yue'].includes(getLocales()[0].languageCode ?? 'zh') ? 'zh-Hant' : 'en',
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
