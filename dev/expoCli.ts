import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

/** Without these, Expo's CLI tries to reach its own servers and to download DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(args: string[], output: 'inherit' | 'ignore'): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', output, 'inherit'],
  });
}
