/** Exports the production bundles, generates the native projects on a copy, and checks both. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-client adds this key, and a build phase that removes it from a release.
const DEVELOPMENT_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

function runExpo(args: string[], cwd = '.'): void {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://kastl.example',
  };
  execFileSync(path.resolve('node_modules/.bin/expo'), args, { cwd, env, stdio: 'inherit' });
}

function checkBundles(outputDirectory: string): void {
  // The Hermes compiler is not available for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArgs]);
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map')) ?? '';
    const { sources }: { sources: string[] } = JSON.parse(readText(bundleDirectory, mapName));
    assert(sources.includes('/mobile/index.ts'), `platform=${platform} lacks the entry point`);
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  }
}

function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'mobile', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

/** Merges the manifests of the npm packages as Gradle does. Those of Maven artifacts are missing. */
function listAndroidPermissions(appManifest: string): string[] {
  const libraryManifests = Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map((packageDirectory) => path.join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath));
  const names = [appManifest, ...libraryManifests].flatMap(
    (manifest) => manifest.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
  );
  return [...new Set(names)]
    .filter((name) => !appManifest.includes(`"${name}" tools:node="remove"`))
    .sort();
}

function checkAndroidProject(sourceDirectory: string): void {
  const manifest = readText(sourceDirectory, 'AndroidManifest.xml');
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  // A transfer to a new phone ignores `allowBackup`. These rules include no file and no database.
  assert.match(manifest, /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function listIosPermissions(propertyList: string): string[] {
  const keys = propertyList.match(/NS\w+UsageDescription/g) ?? [];
  return keys.filter((key) => key !== DEVELOPMENT_IOS_PERMISSION);
}

function checkIosProject(sourceDirectory: string): void {
  const infoPlist = readText(sourceDirectory, 'Info.plist');
  const germanTexts = readText(sourceDirectory, 'Supporting/de.lproj/InfoPlist.strings');
  assert.deepEqual(listIosPermissions(infoPlist), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(listIosPermissions(germanTexts), EXPECTED_IOS_PERMISSIONS);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<false\/>/);
  assert.doesNotMatch(readText(sourceDirectory, 'Kastl.entitlements'), /<key>/);
  assert.match(
    readText(sourceDirectory, 'PrivacyInfo.xcprivacy'),
    /NSPrivacyTracking<\/key>\s*<false\/>/,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kastl-release-'));
try {
  checkBundles('dist');
  generateNativeProjects(temporaryDirectory);
  checkAndroidProject(path.join(temporaryDirectory, 'android/app/src/main'));
  checkIosProject(path.join(temporaryDirectory, 'ios/Kastl'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
