import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function runExpoCommand(executable, ...commandArguments) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...commandArguments, '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

// Introspection applies the config plugins as prebuild does, and writes no file.
const { ios, android } = runExpoCommand('cli', 'config', '--type', 'introspect')._internal
  .modResults;
const appleLinking = runExpoCommand('autolinking', 'resolve', '--platform', 'apple');
const androidLinking = runExpoCommand('autolinking', 'resolve', '--platform', 'android');
const androidProjects = androidLinking.modules.flatMap(({ projects = [] }) => projects);

function isLocalDirectory(directory) {
  return directory.startsWith(path.resolve('modules'));
}

function readLibraryPermissions({ sourceDir }) {
  const manifestPath = path.join(sourceDir, 'src/main/AndroidManifest.xml');
  const manifest = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(([, name]) => name);
}

/** The app's and the Expo modules' permissions, as Gradle merges them. It omits Maven artifacts. */
function listAndroidPermissions() {
  const permissions = new Set(androidProjects.flatMap(readLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('iOS', () => {
  it('has a usage description for exactly the permissions in use', () => {
    const actual = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(actual.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      // expo-dev-client adds this one, and removes it from a release build.
      'NSLocalNetworkUsageDescription',
      // Without this one, Save Image in the share sheet terminates the app.
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('links every local module', () => {
    const actual = appleLinking.modules
      .filter(({ pods }) => isLocalDirectory(pods[0].podspecDir))
      .flatMap(({ modules }) => modules.map((nativeModule) => nativeModule.class));

    expect(actual).toEqual([
      'CameraControlModule',
      'RoomScannerModule',
      'StoreKitBillingModule',
      'WallArModule',
    ]);
  });
});

describe('Android', () => {
  it('requests exactly the permissions in use', () => {
    expect(listAndroidPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
      // expo-image-picker requires it to take a photo before Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables the cloud backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['AsyncStorage_db_size_in_MB', '256'],
    ['expo.camera.barcode-scanner-enabled', 'false'],
  ])('sets the Gradle property %s to %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key, value });
  });

  it('links every local module', () => {
    const actual = androidProjects
      .filter(({ sourceDir }) => isLocalDirectory(sourceDir))
      .flatMap(({ modules }) => modules.map(({ classifier }) => classifier));

    expect(actual).toEqual([
      'com.swatchlight.cameracontrol.CameraControlModule',
      'com.swatchlight.storebilling.PlayBillingModule',
    ]);
  });

  it('builds expo-camera from source, since camera-control depends on its project', () => {
    expect(androidLinking.configuration.buildFromSource).toContain('expo-camera');
  });
});
