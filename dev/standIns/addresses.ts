import Constants from 'expo-constants';

import { API_PORT, STAND_INS_PORT } from '../defaults';

interface DevAddresses {
  apiUrl: string;
  standInsUrl: string;
}

declare global {
  /** Set before the bundle loads by a browser test, whose servers take free ports. */
  var devAddresses: DevAddresses | undefined;
}

/** On a development build, the computer that serves the bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const { apiUrl, standInsUrl }: DevAddresses = globalThis.devAddresses ?? {
  apiUrl: `http://${host}:${API_PORT}`,
  standInsUrl: `http://${host}:${STAND_INS_PORT}`,
};
