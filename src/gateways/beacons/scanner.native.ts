import { toUint8Array } from 'js-base64';
import { AppState, Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Device,
} from 'react-native-ble-plx';
import { beaconIdIn, eddystoneService } from '../../../domain/beacons';
import { minuteMs } from '../../../domain/dates';
import type { BeaconGateway, BeaconListener, Obstacle } from '.';
import { androidObstacle, askAndroid } from './androidPermissions';
import { startForegroundService, stopForegroundService } from './foregroundService';

const onAndroid = Platform.OS === 'android';

const obstacleOf: Partial<Record<State | BleErrorCode, Obstacle>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'unsupported',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

// Android quietly demotes a scan that has run for long.
const renewEveryMs = 4 * minuteMs;
// In the background, iOS reports a beacon once a scan, so only a new scan gives the next reading.
// Each wakes the app, which would drain a phone that lies within reach of a beacon all night.
const rescansPerRenewal = 60;

// The phone has one scan and one service, so each start and stop waits for the one before.
let lastStep = Promise.resolve();

function listen({ onReading, onObstacle }: BeaconListener) {
  // A singleton. iOS asks for Bluetooth when it is first made, so that waits until now.
  const manager = new BleManager();
  let stopped = false;
  let serviceStarted = false;
  let renewedAt = Date.now();
  let rescans = 0;

  function stop() {
    if (stopped) return;
    stopped = true;
    clearInterval(renewal);
    radio.remove();
    lastStep = lastStep.then(async () => {
      await Promise.allSettled([
        manager.stopDeviceScan(),
        serviceStarted && stopForegroundService(),
      ]);
    });
  }

  function giveUp(obstacle: Obstacle | null | undefined) {
    if (!obstacle || stopped) return;
    stop();
    onObstacle(obstacle);
  }

  const fail = (error: unknown) =>
    giveUp((error instanceof BleError && obstacleOf[error.errorCode]) || 'scanFailed');

  function hear(error: BleError | null, device: Device | null) {
    if (error) return fail(error);
    const frame = device?.serviceData?.[eddystoneService];
    if (!frame || stopped) return;
    const [beaconId, at] = [beaconIdIn(toUint8Array(frame)), Date.now()];
    if (beaconId && device.rssi !== null) onReading({ beaconId, rssi: device.rssi, at });

    if (onAndroid || AppState.currentState !== 'background') return;
    // Timers do not run while iOS has the app suspended.
    if (at - renewedAt > renewEveryMs) [renewedAt, rescans] = [at, 0];
    if (rescans++ < rescansPerRenewal) scanAfresh();
  }

  async function startScan() {
    if (onAndroid) giveUp(await androidObstacle());
    if (stopped) return;
    if (onAndroid && !serviceStarted) {
      serviceStarted = true;
      await startForegroundService();
    }
    await manager.stopDeviceScan();
    // Both systems pause a scan that names no service once the screen is off.
    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    await manager.startDeviceScan([eddystoneService], options, hear);
  }

  function scanAfresh() {
    lastStep = lastStep.then(startScan).catch(fail);
  }

  const renewal = setInterval(scanAfresh, renewEveryMs);
  const radio = manager.onStateChange(
    (state) => (state === State.PoweredOn ? scanAfresh() : giveUp(obstacleOf[state])),
    true,
  );
  return stop;
}

/** Hears Eddystone-UID beacons through the phone's Bluetooth. */
export const beaconScanner: BeaconGateway = {
  inBackground: onAndroid ? 'steadily' : 'sparsely',
  async askPermission() {
    // iOS needs no location for this, and asks for Bluetooth by itself.
    if (onAndroid) await askAndroid();
  },
  listen,
};
