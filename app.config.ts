import type { ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/buildSettings.ts';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_TEXTS } from './config/permissions.ts';
import { privacyManifest } from './config/privacyManifest.ts';
import { withBackupRules } from './config/withBackupRules.ts';
import { withoutBackgroundFetch } from './config/withoutBackgroundFetch.ts';

const APP_ID = 'hk.flagfall.driver';
const ACCENT_COLOR = '#FFC21A';
const GROUND_COLORS = { light: '#F4F2ED', dark: '#0C1117' };

/** The part that dev/app.config.ts shares. It needs no build setting. */
export const baseConfig: ExpoConfig = {
  name: 'Flagfall 落旗',
  slug: 'flagfall',
  scheme: 'flagfall',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

const PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['expo-router', { sitemap: false }],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  'expo-font',
  // A phone set to Urdu or Arabic would otherwise mirror every screen, the keypad included.
  ['expo-localization', { supportsRTL: false }],
  'expo-web-browser',
  '@react-native-community/datetimepicker',
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 128,
      backgroundColor: GROUND_COLORS.light,
      dark: { image: './assets/splash-dark.png', backgroundColor: GROUND_COLORS.dark },
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
  ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
  [
    'expo-camera',
    { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  ['expo-image-picker', { microphonePermission: false }],
  [
    'expo-location',
    {
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      locationFullAccuracyPermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
];

export default function createConfig(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  const config: ExpoConfig = {
    ...baseConfig,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: settings.FLAGFALL_APPLE_TEAM_ID,
      buildNumber: String(settings.FLAGFALL_BUILD_NUMBER),
      icon: {
        light: './assets/icon.png',
        dark: './assets/icon-dark.png',
        tinted: './assets/icon-tinted.png',
      },
      infoPlist: { ...PERMISSION_TEXTS.en },
      // Lets a booking reminder through a Focus that allows time-sensitive notifications.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      privacyManifests: privacyManifest,
    },
    android: {
      package: APP_ID,
      versionCode: settings.FLAGFALL_BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        // The logo has one colour, and a themed icon uses only its alpha channel.
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: settings.FLAGFALL_GOOGLE_SERVICES_FILE,
    },
    locales: {
      en: {
        ios: { CFBundleDisplayName: 'Flagfall', ...PERMISSION_TEXTS.en },
        android: { app_name: 'Flagfall' },
      },
      'zh-Hant': {
        ios: { CFBundleDisplayName: '落旗', ...PERMISSION_TEXTS.zh },
        android: { app_name: '落旗' },
      },
    },
    plugins: [
      ...PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: settings.FLAGFALL_GOOGLE_MAPS_KEY }],
    ],
    extra: {
      apiUrl: settings.FLAGFALL_API_URL,
      appleServicesId: settings.FLAGFALL_APPLE_SERVICES_ID,
      hasGoogleMapsKey: settings.FLAGFALL_GOOGLE_MAPS_KEY !== undefined,
    },
  };
  return withBackupRules(withoutBackgroundFetch(config));
}
