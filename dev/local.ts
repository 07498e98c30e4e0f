import { addressesFrom, projectId } from './addresses';

const firstPort = Number(process.env.TONGYUAN_PORT ?? 8400);
if (!Number.isInteger(firstPort) || firstPort < 1 || firstPort > 65_500) {
  console.error('TONGYUAN_PORT must be a port number, such as 8400.');
  process.exit(1);
}

/** This machine's stack. `TONGYUAN_PORT` moves all ten of its ports. */
export const local = addressesFrom('127.0.0.1', firstPort);

const { host, ports } = local;

// Importing this file keeps a process, and all that it starts, on the emulators and on loopback.
// By default Google's libraries probe a cloud metadata address, and the CLIs call home.
Object.assign(process.env, {
  TONGYUAN_PORT: String(ports.app),
  GCLOUD_PROJECT: projectId,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${host}:${ports.standIns}`,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  npm_config_update_notifier: 'false',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
});
