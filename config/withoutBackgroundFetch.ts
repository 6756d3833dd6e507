import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always declares the `fetch` background mode, which the app does not use. */
export function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}
