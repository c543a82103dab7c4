// Fails when the app asks for a permission or an entitlement that is not listed here, or lacks one that is.
// Gradle also merges the manifests of Maven libraries, which are not in node_modules; app.json blocks their permissions.
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../package-lock.json';

const REASONS_BY_PERMISSION: Record<string, string> = {
  'android.permission.ACCESS_NETWORK_STATE': 'sync and queued requests resume on reconnecting',
  'android.permission.CAMERA': 'photographing report pages',
  'android.permission.DETECT_SCREEN_CAPTURE': 'expo-screen-capture registers its callback at launch on Android 14',
  'android.permission.INTERNET': 'the API',
  'android.permission.POST_NOTIFICATIONS': 'reminders and nudges',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'reminders are scheduled again after a restart',
  'android.permission.USE_BIOMETRIC': 'the app lock',
  'android.permission.USE_FINGERPRINT': 'the app lock before Android 9',
  'android.permission.VIBRATE': 'haptic feedback',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'expo-image-picker requires it for the camera before Android 10',
  NSCameraUsageDescription: 'photographing report pages',
  NSFaceIDUsageDescription: 'the app lock',
  NSPhotoLibraryUsageDescription: 'choosing photos of report pages',
};

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: object; entitlements: object };
}

function introspectConfig(): NativeConfig {
  const json = execFileSync('expo', ['config', '--type', 'introspect', '--json'], { encoding: 'utf8' });
  return JSON.parse(json)._internal.modResults;
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function listAndroidPermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const blockedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries.map((entry) => entry['android:name']).filter((name) => !blockedNames.includes(name));
}

async function checkPermissions(): Promise<void> {
  const { android, ios } = introspectConfig();
  const requestedNames = new Set([
    ...listAndroidPermissions([android.manifest, ...(await readLibraryManifests())]),
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes'),
    ...Object.keys(ios.entitlements),
  ]);
  const failures = [
    ...[...requestedNames]
      .filter((name) => !(name in REASONS_BY_PERMISSION))
      .map((name) => `permission=${name} has no reason: remove it in app.json, or add it to REASONS_BY_PERMISSION`),
    ...Object.entries(REASONS_BY_PERMISSION)
      .filter(([name]) => !requestedNames.has(name))
      .map(([name, reason]) => `permission=${name} is missing (${reason})`),
  ];
  console.log(`Permissions: ${requestedNames.size}`);
  failures.forEach((failure) => console.error(failure));
  if (failures.length > 0) process.exit(1);
}

void checkPermissions();
