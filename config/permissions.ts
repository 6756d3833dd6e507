const en = {
  NSCameraUsageDescription:
    'Flagfall uses the camera to read your payment QR code. The photo is not kept.',
  NSLocationWhenInUseUsageDescription:
    'Flagfall uses your location to estimate a fare and to sort nearby toilets and stands. It never leaves your phone.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'Flagfall keeps measuring a trip while you use another app, until you tap Stop. Your location never leaves your phone.',
  NSPhotoLibraryUsageDescription:
    'Flagfall reads your payment QR code from the picture that you choose.',
};

const zh: typeof en = {
  NSCameraUsageDescription: '落旗需要用相機讀取你的收款二維碼，相片不會保留。',
  NSLocationWhenInUseUsageDescription:
    '落旗用你的位置估算車費，並按距離排列附近的公廁及的士站。位置不會傳出你的手機。',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    '你使用其他程式時，落旗會繼續量度車程，直至你按「停止」。位置不會傳出你的手機。',
  NSPhotoLibraryUsageDescription: '落旗會從你選取的圖片讀取收款二維碼。',
};

/** The reasons that iOS shows in its permission prompts. Android writes its own. */
export const PERMISSION_TEXTS = { en, zh };

/** Declared by Expo's template or by a library, for a feature that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo picker and share sheet need no storage permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-brightness. The app sets only its own window's brightness.
  'android.permission.WRITE_SETTINGS',
  // expo-network
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application, through Play's install referrer
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through ShortcutBadger
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
