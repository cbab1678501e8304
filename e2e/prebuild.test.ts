import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;
let manifest;
let infoPlist;

beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'coldtrail-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
  });

  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ));
  infoPlist = readFileSync(path.join(projectDirectory, 'ios/Coldtrail/Info.plist'), 'utf8');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function listDeclaredPermissions() {
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(({ $ }) => $);
}

function listPermissionNames(filter) {
  return listDeclaredPermissions()
    .filter(filter)
    .map((permission) => permission['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android requests only the permissions that the app uses', () => {
  expect(listPermissionNames((permission) => permission['tools:node'] !== 'remove')).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android removes the microphone, storage and overlay permissions that libraries add', () => {
  expect(listPermissionNames((permission) => permission['tools:node'] === 'remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android drops the neverForLocation flag, which hides beacons', () => {
  expect(listDeclaredPermissions()).toContainEqual({
    'android:name': 'android.permission.BLUETOOTH_SCAN',
    'tools:remove': 'android:usesPermissionFlags',
  });
});

test('Android backups are off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has a usage text for each capability that the app uses, and for no other', () => {
  const usageTexts = [
    ...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g),
  ];

  expect(Object.fromEntries(usageTexts.map(([, key, text]) => [key, text]))).toEqual({
    BluetoothAlways: expect.stringMatching(/^Coldtrail uses Bluetooth/),
    Camera: expect.stringMatching(/^Coldtrail uses the camera/),
    LocalNetwork: expect.stringMatching(/^Coldtrail uses the local network/),
    PhotoLibrary: expect.stringMatching(/^Coldtrail uses the picture/),
  });
});

test('iOS shows the Documents directory in the Files app', () => {
  expect(infoPlist).toMatch(/<key>UIFileSharingEnabled<\/key>\s*<true\/>/);
  expect(infoPlist).toMatch(/<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<true\/>/);
});

test('iOS allows the background upload task', () => {
  expect(infoPlist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  expect(infoPlist).toContain('<string>processing</string>');
});
