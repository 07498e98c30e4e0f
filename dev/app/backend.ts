import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import type { Backend } from '../../src/services/backend';
import { projectId } from '../addresses';
import { removeAbandonedListeners } from './abandonedListeners';
import { stack } from './stack';

const { host, ports, serverUrl } = stack;

export const backend: Backend = {
  firebase: { projectId, apiKey: 'stand-in' },
  serverUrl,
  prepare({ auth, db, functions }) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, ports.firestore);
    connectFunctionsEmulator(functions, host, ports.functions);
    if (Platform.OS === 'web') removeAbandonedListeners();
  },
};
