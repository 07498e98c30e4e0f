import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import notifee from '@notifee/react-native';
import * as location from 'expo-location';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import { eddystoneService } from '../../domain/beacons';
import { minuteMs } from '../../domain/dates';
import { beaconScanner } from '../../src/gateways/beacons/scanner';

// The library's own JavaScript runs, over a mock of its native half.
jest.mock('react-native-ble-plx', () => {
  const methods = [
    'createClient',
    'state',
    'startDeviceScan',
    'stopDeviceScan',
    'addListener',
    'removeListeners',
  ];
  jest.requireActual('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    ...Object.fromEntries(methods.map((name) => [name, jest.fn(() => Promise.resolve())])),
  };
  return jest.requireActual('react-native-ble-plx');
});
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const radio = NativeModules.BlePlx;
const listener = { onReading: jest.fn(), onObstacle: jest.fn() };
const beaconId = 'edd1ebeac04e5defa01700000000000a';
const uidFrame = `00ee${beaconId}0000`;
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
let stop;

async function switchOn({
  state = 'PoweredOn',
  nearby = true,
  accuracy = 'fine',
  locationOn = true,
  version = 34,
} = {}) {
  const permission = { granted: accuracy !== 'none', android: { accuracy } };
  radio.state.mockResolvedValue(state);
  location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  location.hasServicesEnabledAsync.mockResolvedValue(locationOn);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(nearby);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': nearby ? 'granted' : 'denied' });

  await beaconScanner.askPermission();
  stop = beaconScanner.listen(listener);
  await settle();
}

function advertise(hex, rssi = -60) {
  const serviceData = hex && { [eddystoneService]: Buffer.from(hex, 'hex').toString('base64') };
  DeviceEventEmitter.emit('ScanEvent', [null, { id: 'device', rssi, serviceData }]);
  return settle();
}

beforeEach(() => void jest.useFakeTimers().clearAllMocks());
afterEach(() => {
  stop();
  return settle();
});

test('reports Eddystone-UID frames, and no others, until it is stopped', async () => {
  await switchOn();
  expect(radio.startDeviceScan.mock.calls).toEqual([
    [[eddystoneService], { allowDuplicates: true, scanMode: ScanMode.LowLatency }],
  ]);
  const [url, telemetry, cutShort] = [
    `10ee03${'61'.repeat(16)}`,
    `20000bb8${'00'.repeat(10)}`,
    '00eeedd1',
  ];
  for (const frame of [url, telemetry, cutShort, null]) await advertise(frame);
  await advertise(uidFrame, -58);
  await advertise(uidFrame.slice(0, -4), -71);
  stop();
  await advertise(uidFrame);

  expect(listener.onReading.mock.calls.flat()).toEqual(
    [-58, -71].map((rssi) => ({ beaconId, rssi, at: Date.now() })),
  );
  expect(listener.onObstacle).not.toHaveBeenCalled();
});

test('waits for a radio that is still starting, and ends when it is turned off', async () => {
  await switchOn({ state: 'Unknown' });
  expect(radio.startDeviceScan).not.toHaveBeenCalled();
  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
  await settle();
  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');
  await settle(10 * minuteMs);
  expect(radio.startDeviceScan).toHaveBeenCalledTimes(1);
  expect(listener.onObstacle.mock.calls).toEqual([['bluetoothOff']]);
});

test('renews a long scan, and still hears each frame once', async () => {
  await switchOn();
  await settle(9 * minuteMs);
  await advertise(uidFrame);
  expect(radio.startDeviceScan).toHaveBeenCalledTimes(3);
  expect(listener.onReading).toHaveBeenCalledTimes(1);
});

test.each([
  [{ state: 'PoweredOff' }, 'bluetoothOff'],
  [{ state: 'Unauthorized' }, 'bluetoothDenied'],
  [{ state: 'Unsupported' }, 'unsupported'],
  ...Platform.select({
    ios: [],
    android: [
      [{ nearby: false }, 'bluetoothDenied'],
      [{ accuracy: 'none' }, 'locationDenied'],
      [{ accuracy: 'coarse' }, 'locationDenied'],
      [{ locationOn: false }, 'locationOff'],
    ],
  }),
])('does not scan on a phone with %j', async (phone, obstacle) => {
  await switchOn(phone);
  expect(listener.onObstacle.mock.calls).toEqual([[obstacle]]);
  expect(radio.startDeviceScan).not.toHaveBeenCalled();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
  [BleErrorCode.BluetoothUnauthorized, 'bluetoothDenied'],
  [BleErrorCode.ScanStartFailed, 'scanFailed'],
])('a scan that ends in error %i gives %s', async (errorCode, obstacle) => {
  await switchOn();
  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);
  expect(listener.onObstacle.mock.calls).toEqual([[obstacle]]);
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('a foreground service runs for as long as the scan', async () => {
      await switchOn();
      await settle(9 * minuteMs);
      expect(notifee.displayNotification.mock.calls).toMatchObject([
        [{ android: { asForegroundService: true } }],
      ]);
      expect(notifee.stopForegroundService).not.toHaveBeenCalled();
      stop();
      await settle();
      expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    test('version 11 needs only the location permission', async () => {
      await switchOn({ version: 30, nearby: false });
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
      expect(radio.startDeviceScan).toHaveBeenCalled();
    });
  });
} else {
  describe('on iOS', () => {
    test('the location is never asked for', async () => {
      await switchOn({ accuracy: 'none' });
      expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
      expect(radio.startDeviceScan).toHaveBeenCalled();
    });

    test('a frame in the background starts a new scan, a limited number of times', async () => {
      await switchOn();
      AppState.currentState = 'background';
      for (let heard = 0; heard < 100; heard++) await advertise(uidFrame);
      expect(radio.startDeviceScan).toHaveBeenCalledTimes(61);
    });
  });
}
