import { readGeneratedConfig } from './generatedConfig';

const { ios, android } = readGeneratedConfig();
const { manifest } = android.manifest;

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS can ask for Apple Music, and keeps playing in the background', () => {
  expect(ios.infoPlist.NSAppleMusicUsageDescription).toMatch(/^Sconce /);
  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
});

test('iOS asks for location only while the app is in use', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('Android declares the exact-alarm permissions', () => {
  expect(manifest['uses-permission'].map(({ $ }) => $)).toEqual(
    expect.arrayContaining([
      { 'android:name': 'android.permission.USE_EXACT_ALARM' },
      { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
    ]),
  );
});

test('iOS has time-sensitive notifications and no push entitlement', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
