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
