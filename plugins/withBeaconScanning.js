const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * RxAndroidBle's manifest declares the scan permission as `neverForLocation`, with which Android 12
 * and later hide beacon advertisements. This makes the manifest merger drop that flag.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withBeaconScanning(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    const scanPermission = {
      $: { 'android:name': SCAN_PERMISSION, 'tools:remove': 'android:usesPermissionFlags' },
    };
    manifest['uses-permission'] = [...otherPermissions, scanPermission];
    return config;
  });
}

module.exports = withBeaconScanning;
