import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config.ts';

/** Native projects are generated from the root project only, so this has no plugins. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    ...baseConfig,
    platforms: ['ios', 'android', 'web'],
    // Expo would resolve a relative path from the working directory.
    web: { output: 'single', favicon: path.join(projectRoot, '../assets/favicon.png') },
    extra: { hasGoogleMapsKey: Boolean(process.env.FLAGFALL_GOOGLE_MAPS_KEY) },
  };
}
