import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config.ts';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  // Native projects are generated from the root project only.
  plugins: [],
};

export default config;
