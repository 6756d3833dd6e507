import Constants from 'expo-constants';

/** A build setting from `extra` in app.config.ts, or undefined where the build left it unset. */
export function readBuildSetting(name: string): string | undefined {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}
