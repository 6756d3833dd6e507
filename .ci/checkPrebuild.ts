/** Generates the native projects in a temporary directory, and checks what the plugins wrote. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** What `expo prebuild` reads. It also rewrites package.json, so it runs on a copy. */
const INPUT_PATHS = ['package.json', 'app.config.ts', 'config', 'src', 'assets'];

const EXPECTED_CONTENTS: Record<string, RegExp[]> = {
  'ios/Flagfall.xcodeproj/project.pbxproj': [
    /ExpoWidgetsTarget\.appex/,
    /com\.apple\.product-type\.app-extension/,
  ],
  'ios/ExpoWidgetsTarget/index.swift': [/WidgetLiveActivity\(\)/],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [/group\.hk\.flagfall\.driver/],
  'ios/Flagfall/Info.plist': [/<key>NSSupportsLiveActivities<\/key>\s*<true\/>/],
  'ios/Flagfall/Flagfall.entitlements': [
    /group\.hk\.flagfall\.driver/,
    /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  ],
  'android/app/src/main/AndroidManifest.xml': [
    /<uses-permission android:name="android\.permission\.SCHEDULE_EXACT_ALARM"\s*\/>/,
  ],
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'flagfall-prebuild-'));
try {
  for (const inputPath of INPUT_PATHS.filter(existsSync)) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (const [filePath, patterns] of Object.entries(EXPECTED_CONTENTS)) {
    const contents = readFileSync(path.join(projectDirectory, filePath), 'utf8');
    const missing = patterns.filter((pattern) => !pattern.test(contents));
    if (missing.length > 0) throw new Error(`${filePath} does not match ${missing.join(', ')}`);
    console.log(`${filePath}: as expected`);
  }
} finally {
  rmSync(projectDirectory, { recursive: true });
}
