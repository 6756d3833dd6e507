import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config.ts';

/** Native projects are generated from the root project only, so this has no plugins. */
const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(process.env.FLAGFALL_GOOGLE_MAPS_KEY) },
};

export default config;
