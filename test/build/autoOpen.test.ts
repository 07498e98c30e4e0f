import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import chinese from '../../assets/locales/zh.json';
import '../support/stack';

let manifest, gradleProperties, infoPlist;

// Runs every config plugin as a native build would, and needs no native SDK.
beforeAll(async () => {
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)('npx', command);
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  [manifest, gradleProperties] = [android.manifest.manifest, android.gradleProperties];
  ({ infoPlist } = ios);
});

const named = (elements, name) =>
  elements.map(({ $ }) => $).filter((each) => each['android:name'] === name);
const permission = (name) => named(manifest['uses-permission'], `android.permission.${name}`);

test('Android may scan for beacons, but not locate in the background', () => {
  expect(manifest.$['xmlns:tools']).toBeDefined();
  expect(permission('BLUETOOTH_SCAN')).toMatchObject([
    { 'tools:remove': 'android:usesPermissionFlags' },
  ]);
  expect(permission('BLUETOOTH_CONNECT')).toHaveLength(1);
  expect(permission('ACCESS_FINE_LOCATION')).toHaveLength(1);
  expect(JSON.stringify(manifest)).not.toMatch(/neverForLocation|BACKGROUND_LOCATION/);
});

test('Android may run the foreground service, and finds its library', () => {
  expect(permission('FOREGROUND_SERVICE')).toHaveLength(1);
  expect(permission('FOREGROUND_SERVICE_LOCATION')).toHaveLength(1);
  expect(
    named(manifest.application[0].service, 'app.notifee.core.ForegroundService'),
  ).toMatchObject([{ 'android:foregroundServiceType': 'location', 'android:exported': 'false' }]);
  expect(JSON.stringify(gradleProperties)).toContain('@notifee/react-native/android/libs');
});

test('iOS may scan in the background, and says why in both languages', () => {
  expect(infoPlist.UIBackgroundModes).toContain('bluetooth-central');
  expect(infoPlist.UIBackgroundModes).not.toContain('location');
  const usages = Object.keys(infoPlist).filter((key) => /^NS(Bluetooth|Location|Motion)/.test(key));
  expect(usages.sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  for (const key of usages) {
    expect(infoPlist[key]).toContain('door');
    expect(chinese.ios[key]).toContain('门');
  }
});
