/** Exports the production bundles, generates the native projects on a copy, and checks both. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];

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
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(path.join(bundleDirectory, mapName), 'utf8'),
    );
    assert(sources.includes('/mobile/index.ts'), `platform=${platform} lacks the entry point`);
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  }
}

function checkNativeProjects(projectDirectory: string): void {
  for (const name of ['app.json', 'package.json', 'mobile']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  const readText = (name: string): string =>
    readFileSync(path.join(projectDirectory, name), 'utf8');

  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/"android\.permission\.(\w+)"(?! tools:node="remove")/g),
  ];
  assert.deepEqual(
    permissions.map((match) => match[1]),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  const infoPlist = readText('ios/Kastl/Info.plist');
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /NS(Microphone|FaceID|Location\w*|UserTracking)UsageDescription/);
  assert.match(readText('ios/Kastl/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kastl-release-'));
try {
  checkBundles('dist');
  checkNativeProjects(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
