import notifee from '@notifee/react-native';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Obstacle } from '.';

const android12 = 31;

const nearbyDevices = () =>
  Number(Platform.Version) >= android12
    ? (['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'] as const)
    : [];

/** Android hands beacons only to an app that may know the precise location. None is ever read. */
export async function androidObstacle(): Promise<Obstacle | null> {
  const nearby = await Promise.all(nearbyDevices().map((name) => PermissionsAndroid.check(name)));
  if (nearby.includes(false)) return 'bluetoothDenied';
  const { granted, android } = await getForegroundPermissionsAsync();
  if (!granted || android?.accuracy !== 'fine') return 'locationDenied';
  return (await hasServicesEnabledAsync()) ? null : 'locationOff';
}

export async function askAndroid() {
  const nearby = [...nearbyDevices()];
  const answers = nearby.length > 0 ? await PermissionsAndroid.requestMultiple(nearby) : {};
  if (Object.values(answers).some((answer) => answer !== 'granted')) return;
  // Without notifications the service still runs, only unseen.
  if ((await requestForegroundPermissionsAsync()).granted) await notifee.requestPermission();
}
