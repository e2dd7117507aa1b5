import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

/** The manifest and Info.plist as Expo's plugins would write them. */
function introspect(mapsKey: string) {
  const cli = require.resolve('expo/bin/cli');
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      [cli, 'config', '--type', 'introspect', '--json'],
      {
        cwd: join(__dirname, '..'),
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_DOTENV: '1',
          GOOGLE_MAPS_API_KEY: mapsKey,
        },
        encoding: 'utf8',
      },
    ),
  );
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const mapsEntry = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  const key =
    Platform.OS === 'ios'
      ? ios.infoPlist.GMSApiKey
      : mapsEntry?.$['android:value'];
  return { config, manifest, application, plist: ios.infoPlist, key };
}

const { config, manifest, application, plist, key } = introspect('');

test('the map is switched on by a key in the environment, and only then', () => {
  expect([config.extra.hasMapsKey, key]).toEqual([false, undefined]);
  const keyed = introspect('made-up-key');
  expect([keyed.config.extra.hasMapsKey, keyed.key]).toEqual([
    true,
    'made-up-key',
  ]);
});

if (Platform.OS === 'android') {
  const permissions = (isBlocked: boolean) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android asks for what the app uses, and no more', () => {
    expect(permissions(false)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(permissions(true)).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']),
    );
  });

  test('Android backs nothing up', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });
} else {
  test('iOS explains every question in English and in Gujarati', () => {
    // The development launcher's own entry is stripped from a release build.
    const questions = Object.keys(plist).filter(
      (name) =>
        name.endsWith('UsageDescription') &&
        name !== 'NSLocalNetworkUsageDescription',
    );
    expect(questions.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const name of questions) {
      expect(plist[name]).toBe(config.locales.en.ios[name]);
      expect(config.locales.gu.ios[name]).toMatch(/^[^A-Za-z]{20,}$/);
    }
  });

  test('iOS lets tracking and the inbox check run in the background', () => {
    expect(plist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['location', 'processing']),
    );
    expect(plist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  });
}
