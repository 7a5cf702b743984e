const { withAndroidManifest } = require('expo/config-plugins');

// USE_EXACT_ALARM exists from API 33 and is granted at install.
const PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/**
 * Without these permissions Android 12 and later can deliver a reminder an hour late.
 * `android.permissions` in the app config cannot express `maxSdkVersion`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSIONS.map((permission) => permission.$['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS];
    return modConfig;
  });
};
