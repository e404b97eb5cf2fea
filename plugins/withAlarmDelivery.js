const { withAndroidManifest, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

// Android 13 grants USE_EXACT_ALARM at install. Android 12 has only SCHEDULE_EXACT_ALARM.
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

function addExactAlarmPermissions(config) {
  const { manifest } = config.modResults;
  const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
  manifest['uses-permission'] = [
    ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
    ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
  ];
  return config;
}

function setNotificationEntitlements(config) {
  config.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
  delete config.modResults['aps-environment'];
  return config;
}

/** Must precede expo-notifications in `plugins`: mods run in reverse order, and that one adds the push entitlement. */
module.exports = function withAlarmDelivery(config) {
  return withPlugins(config, [
    [withAndroidManifest, addExactAlarmPermissions],
    [withEntitlementsPlist, setNotificationEntitlements],
  ]);
};
