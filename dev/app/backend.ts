import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import type { Backend } from '../../src/services/backend';
import { projectId } from '../addresses';
import { stack } from './stack';

const { host, ports, serverUrl } = stack;

export const backend: Backend = {
  firebase: { projectId, apiKey: 'stand-in' },
  serverUrl,
  prepare({ auth, db, functions }) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
    // The emulator would keep a closed page's listeners, and run them again on every write.
    if (Platform.OS === 'web') addEventListener('beforeunload', () => void disableNetwork(db));
  },
};
