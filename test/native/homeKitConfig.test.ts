import { readGeneratedConfig } from './generatedConfig';

const { ios } = readGeneratedConfig();

test('iOS has the HomeKit entitlement', () => {
  expect(ios.entitlements['com.apple.developer.homekit']).toBe(true);
});

test.each(['NSHomeKitUsageDescription', 'NSMicrophoneUsageDescription'])(
  'iOS has the app’s own %s',
  (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Sconce /);
  },
);
