import type { ExpoConfig } from 'expo/config';

const APP_ID = 'hk.flagfall.driver';

const config: ExpoConfig = {
  name: 'Flagfall 落旗',
  slug: 'flagfall',
  scheme: 'flagfall',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.FLAGFALL_API_URL },
};

export default config;
