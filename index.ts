import { phoneAlerts } from './src/gateways/phoneAlerts';
import { beaconScanner } from './src/gateways/beacons/scanner';
import { start } from './src/start';

function required(name: string, value = '', shape = /^\S+$/) {
  if (shape.test(value)) return value;
  throw new Error(`${name} was missing or malformed when this app was built. See .env.example.`);
}

start({
  firebase: {
    apiKey: required('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    appId: required('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    projectId: required(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  },
  serverUrl: required(
    'EXPO_PUBLIC_SERVER_URL',
    process.env.EXPO_PUBLIC_SERVER_URL,
    /^https?:\/\/\S+$/,
  ),
  gateways: { alerts: phoneAlerts, beacons: beaconScanner },
});
