import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { addressesFrom } from '../addresses';
import { steererFor } from '../steer';

const servedFrom = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);

/** The stack that served this app. */
export const stack = addressesFrom(
  // QR links must match the server's own idea of its address.
  servedFrom.hostname.replace('localhost', '127.0.0.1'),
  Number(servedFrom.port),
);

export const steer = steererFor(stack.standInsUrl);
