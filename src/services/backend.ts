import { getApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import {
  collection,
  doc,
  getFirestore,
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { functionsRegion } from '../../domain/deployment';
import { authPersistence } from './authPersistence';
import { confinePictures } from './confinePictures';

export interface Backend {
  firebase: FirebaseOptions;
  /** The address of the `web` function, which QR codes link to. */
  serverUrl: string;
  /** Called with the Firebase services before their first use. */
  prepare?(services: { auth: Auth; db: Firestore; functions: Functions }): void;
}

let address = '';

export const serverUrl = () => address;
export const functions = () => getFunctions(getApp(), functionsRegion);
export const collectionAt = (path: string) => collection(getFirestore(), path);
export const docAt = (path: string) => doc(getFirestore(), path);

export function connectBackend(backend: Backend) {
  address = backend.serverUrl.replace(/\/$/, '');
  confinePictures(address);
  const app = initializeApp(backend.firebase);
  const auth = initializeAuth(app, { persistence: authPersistence() });
  // Keeping recent queries lets a screen that is opened again fetch only what changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });
  const db = initializeFirestore(app, { localCache });
  backend.prepare?.({ auth, db, functions: functions() });
}
