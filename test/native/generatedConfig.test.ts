import { listLibraryPermissions, listLinkedModules, readGeneratedConfig } from './generatedConfig';

const { ios, android } = readGeneratedConfig();
const { manifest } = android.manifest;
const permissions = manifest['uses-permission'].map(({ $ }) => $);
const androidModules = listLinkedModules('android');

function isLocalModule({ packageName }) {
  return packageName.endsWith('-bridge');
}

describe('iOS', () => {
  const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('declares exactly the purpose strings that the app needs', () => {
    expect([...purposeKeys].sort()).toEqual([
      'NSAppleMusicUsageDescription',
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSContactsUsageDescription',
      'NSFaceIDUsageDescription',
      'NSHomeKitUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  test('keeps no package’s default purpose string', () => {
    expect(purposeKeys.filter((key) => !ios.infoPlist[key].startsWith('Sconce '))).toEqual([]);
  });

  test('has exactly the HomeKit and time-sensitive entitlements', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.homekit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has audio as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('links the four local modules', () => {
    const localModules = listLinkedModules('apple').filter(isLocalModule);

    expect(localModules.flatMap(({ swiftModuleNames }) => swiftModuleNames)).toEqual([
      'CommandBridge',
      'HomeKitBridge',
      'MapKitBridge',
      'MusicKitBridge',
    ]);
  });
});

describe('Android', () => {
  test('declares exactly the permissions that the app needs, with those of its packages', () => {
    const names = new Set(listLibraryPermissions(androidModules));
    for (const { 'android:name': name, 'tools:node': mergeRule } of permissions) {
      if (mergeRule === 'remove') names.delete(name);
      else names.add(name);
    }

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  test('limits the superseded permissions to Android 12', () => {
    const limitedPermissions = permissions.filter(
      (attributes) => attributes['android:maxSdkVersion'] === '32',
    );

    expect(limitedPermissions.map((attributes) => attributes['android:name'])).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ]);
  });

  test('has backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('does not mirror the layout for a right-to-left device language', () => {
    const setting = android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
    );

    expect(setting._).toBe('false');
  });

  test('links the command bridge with its intent listener', () => {
    expect(androidModules.filter(isLocalModule)).toMatchObject([
      { projects: [{ packages: ['app.sconce.commandbridge.CommandBridgePackage'] }] },
    ]);
  });
});
