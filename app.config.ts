import type { ExpoConfig } from 'expo/config';

import { privacyManifest } from './config/privacyManifest.ts';

const APP_ID = 'hk.flagfall.driver';

const config: ExpoConfig = {
  name: 'Flagfall 落旗',
  slug: 'flagfall',
  scheme: 'flagfall',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: {
    bundleIdentifier: APP_ID,
    // Lets a booking reminder through a Focus that allows time-sensitive notifications.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // expo-brightness declares this, but the app sets only its own window's brightness.
    blockedPermissions: ['android.permission.WRITE_SETTINGS'],
    googleServicesFile: process.env.FLAGFALL_GOOGLE_SERVICES_FILE,
  },
  locales: {
    'zh-Hant': {
      ios: {
        NSCameraUsageDescription: '落旗需要用相機讀取你的收款二維碼，相片不會保留。',
        NSLocationWhenInUseUsageDescription:
          '落旗用你的位置估算車費，並按距離排列附近的公廁及的士站。位置不會傳出你的手機。',
        NSLocationAlwaysAndWhenInUseUsageDescription:
          '你使用其他程式時，落旗會繼續量度車程，直至你按「停止」。位置不會傳出你的手機。',
        NSPhotoLibraryUsageDescription: '落旗會從你選取的圖片讀取收款二維碼。',
      },
    },
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { color: '#FFC21A' }],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Flagfall uses the camera to read your payment QR code. The photo is not kept.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Flagfall reads your payment QR code from the picture that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Flagfall uses your location to estimate a fare and to sort nearby toilets and stands. It never leaves your phone.',
        locationAlwaysAndWhenInUsePermission:
          'Flagfall keeps measuring a trip while you use another app, until you tap Stop. Your location never leaves your phone.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.FLAGFALL_GOOGLE_MAPS_KEY }],
  ],
  extra: {
    apiUrl: process.env.FLAGFALL_API_URL,
    appleServicesId: process.env.FLAGFALL_APPLE_SERVICES_ID,
    hasGoogleMapsKey: process.env.FLAGFALL_GOOGLE_MAPS_KEY ? 'true' : undefined,
  },
};

export default config;
