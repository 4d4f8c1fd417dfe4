// Generates the iOS and Android projects in a scratch folder, and checks what they would ask of a
// phone and of the stores. It needs no SDK and no network.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const APP = resolve('apps/mobile');

// Inside the app, so that its packages resolve. Prebuild rewrites package.json, hence the copy.
const folder = mkdtempSync(join(APP, '.prebuild-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
for (const name of ['app.config.ts', 'package.json', 'assets'])
  cpSync(join(APP, name), join(folder, name), { recursive: true });

const { resolve: resolvePackage } = createRequire(join(APP, 'package.json'));
execFileSync(process.execPath, [resolvePackage('expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: folder,
  stdio: 'inherit',
  env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const read = (path: string): string => readFileSync(join(folder, path), 'utf8');

function found(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, name]) => name).sort();
}

const infoPlist = read('ios/DogOwnerSocial/Info.plist');
assert.deepEqual(found(infoPlist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g), [
  'Camera',
  'LocationWhenInUse',
  'Motion',
  'PhotoLibrary',
]);
assert.match(infoPlist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
assert.match(read('ios/DogOwnerSocial/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
assert.match(infoPlist, /<string>dogownersocial<\/string>/);
assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
assert.doesNotMatch(read('ios/DogOwnerSocial/DogOwnerSocial.entitlements'), /<key>/);

// Gradle later merges in the libraries' own permissions, less those that are marked for removal.
const manifest = read('android/app/src/main/AndroidManifest.xml');
const permission = String.raw`<uses-permission android:name="android\.permission\.(\w+)"`;
assert.deepEqual(found(manifest, new RegExp(`${permission}(?![^>]*"remove")`, 'g')), [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
  // The camera needs it up to Android 9.
  'WRITE_EXTERNAL_STORAGE',
]);
assert.deepEqual(found(manifest, new RegExp(`${permission}[^>]*"remove"`, 'g')), [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
]);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:scheme="dogownersocial"/);
assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
assert.match(read('android/gradle.properties'), /^hermesEnabled=true$/m);

console.log('The native projects are as expected.');
