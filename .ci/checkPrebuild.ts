/** Generates the native projects in a temporary directory, and checks what the plugins wrote. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

/** What `expo prebuild` reads. It also rewrites package.json, so it runs on a copy. */
const INPUT_PATHS = ['package.json', 'app.config.ts', 'config', 'assets'];
const INFO_PLIST = 'ios/Flagfall/Info.plist';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
/** Gradle merges these into the app's manifest, along with those of their Maven dependencies. */
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_CONTENTS: Record<string, RegExp[]> = {
  'ios/Flagfall.xcodeproj/project.pbxproj': [
    /ExpoWidgetsTarget\.appex/,
    /com\.apple\.product-type\.app-extension/,
    /Strip Local Network Keys for Release/,
  ],
  'ios/ExpoWidgetsTarget/index.swift': [/WidgetLiveActivity\(\)/],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [/group\.hk\.flagfall\.driver/],
  [INFO_PLIST]: [
    /NSSupportsLiveActivities<\/key>\s*<true\/>/,
    /ExpoLocalization_supportsRTL<\/key>\s*<false\/>/,
    /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  ],
  'ios/Flagfall/Flagfall.entitlements': [
    /group\.hk\.flagfall\.driver/,
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  ],
  'ios/Flagfall/Images.xcassets/AppIcon.appiconset/Contents.json': [/"dark"/, /"tinted"/],
  'ios/Flagfall/Images.xcassets/SplashScreenLogo.imageset/Contents.json': [/"dark"/],
  'ios/Flagfall/Supporting/zh-Hant.lproj/InfoPlist.strings': [/"CFBundleDisplayName" = "落旗"/],
  [APP_MANIFEST]: [
    /allowBackup="false"/,
    /dataExtractionRules="@xml\/data_extraction_rules"/,
    /supportsRtl="false"/,
    /@drawable\/notification_icon/,
  ],
  [`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`]: [/<device-transfer>/],
  [`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`]: [/<foreground/, /<monochrome/],
  [`${ANDROID_RESOURCES}/values-night/colors.xml`]: [/splashscreen_background/],
  [`${ANDROID_RESOURCES}/values-b+zh+Hant/strings.xml`]: [/"app_name">落旗</],
  'android/gradle.properties': [/^edgeToEdgeEnabled=true$/m, /^hermesEnabled=true$/m],
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'flagfall-prebuild-'));

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function listUsageKeys(filePath: string): Set<string> {
  return new Set(readGeneratedFile(filePath).match(/NS\w+UsageDescription\w*/g));
}

before(() => {
  for (const inputPath of INPUT_PATHS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });
});

after(() => rmSync(projectDirectory, { recursive: true }));

for (const [filePath, patterns] of Object.entries(EXPECTED_CONTENTS)) {
  test(`${filePath} has the expected contents`, () => {
    for (const pattern of patterns) assert.match(readGeneratedFile(filePath), pattern);
  });
}

test('Android declares only the permissions that the app uses', async () => {
  const manifestPaths = [path.join(projectDirectory, APP_MANIFEST), ...globSync(LIBRARY_MANIFESTS)];
  const manifests = await Promise.all(
    manifestPaths.map((filePath) => AndroidConfig.Manifest.readAndroidManifestAsync(filePath)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), ANDROID_PERMISSIONS);
});

for (const language of ['en', 'zh-Hant']) {
  test(`iOS declares only the permissions that have a text in ${language}`, () => {
    const declaredKeys = listUsageKeys(INFO_PLIST);
    // expo-dev-client strips this one from a release build.
    declaredKeys.delete('NSLocalNetworkUsageDescription');
    const stringsPath = `ios/Flagfall/Supporting/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(declaredKeys, listUsageKeys(stringsPath));
  });
}
