const { version } = require('./package.json');

const APPLICATION_ID = 'app.coldtrail.mobile';
const INK_COLOR = '#101820';

/**
 * @param {string} repositoryPath The path from the Expo project root to the repository.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig(repositoryPath) {
  return {
    name: 'Coldtrail',
    slug: 'coldtrail',
    scheme: 'coldtrail',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${repositoryPath}/assets/icon.png`,
    locales: { de: `${repositoryPath}/assets/locales/de.json` },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSLocalNetworkUsageDescription: 'Coldtrail uses the local network if your server is on it.',
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${repositoryPath}/assets/adaptive-icon.png`,
        backgroundColor: INK_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      'expo-router',
      'expo-background-task',
      'expo-sqlite',
      `${repositoryPath}/plugins/withBeaconScanning`,
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
      [
        'expo-splash-screen',
        {
          image: `${repositoryPath}/assets/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#F2F4F6',
          dark: { backgroundColor: '#0D1217' },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: 'Coldtrail uses the camera to scan shipment and logger labels.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Coldtrail uses the picture that you choose as the logo on reports.',
          microphonePermission: false,
        },
      ],
      [
        'react-native-ble-plx',
        {
          bluetoothAlwaysPermission:
            'Coldtrail uses Bluetooth to set up temperature loggers and to read them.',
        },
      ],
      [
        'expo-build-properties',
        {
          // react-native-ble-plx ships no keep rules.
          android: { enableMinifyInReleaseBuilds: false },
          // Three Expo packages are older than the versions that the SDK precompiled.
          ios: { usePrecompiledModules: false },
        },
      ],
      // Without a token, the source map upload would fail the release build.
      ['@sentry/react-native/expo', { disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN }],
    ],
  };
}

module.exports = { default: createAppConfig('.'), createAppConfig };
