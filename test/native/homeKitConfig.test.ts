import { readGeneratedConfig } from './generatedConfig';

const { ios, android } = readGeneratedConfig();

test('iOS has the HomeKit entitlement', () => {
  expect(ios.entitlements['com.apple.developer.homekit']).toBe(true);
});

test.each(['NSHomeKitUsageDescription', 'NSMicrophoneUsageDescription'])(
  'iOS has the app’s own %s',
  (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Sconce /);
  },
);

test('Android, which has no Talk, does not ask for the microphone', () => {
  const names = android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name']);

  expect(names).not.toContain('android.permission.RECORD_AUDIO');
});
