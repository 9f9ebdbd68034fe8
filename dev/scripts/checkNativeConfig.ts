/** Fails when a release build would request an unlisted permission or allow cleartext traffic. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { EXPO_CLI, ROOT_DIRECTORY } from '../stack/paths';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> } };
}

function introspectReleaseConfig(): NativeConfig {
  const args = [EXPO_CLI, 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges each library's manifest into the app's, which introspection does not do. */
function listLibraryPermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((file) => fs.existsSync(file))
    .flatMap(
      (file) =>
        fs.readFileSync(file, 'utf8').match(/(?<=<uses-permission\s[^>]*android:name=")[^"]+/g) ??
        [],
    );
}

function listAndroidPermissions(elements: ManifestElement[]): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const {
    $: { 'android:name': name = '', 'tools:node': mergeRule },
  } of elements) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

const { ios, android } = introspectReleaseConfig();
const { manifest } = android.manifest;
const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

assert.deepEqual(listAndroidPermissions(manifest['uses-permission']), EXPECTED_ANDROID_PERMISSIONS);
assert.equal(manifest.application[0]?.$['android:usesCleartextTraffic'], 'false');
assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
  NSAllowsArbitraryLoads: false,
  NSAllowsLocalNetworking: false,
});
console.log('The release configuration has the expected permissions and allows no cleartext.');
