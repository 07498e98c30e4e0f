import { local } from './stack';
import { randomInt } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { projectId } from '../../dev/addresses';
import { signUp } from '../../dev/demo/enrolment';
import { performAs } from '../../dev/perform';
import { Refusal } from '../../domain/errors';
import { auth as admin } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';

setLogLevel('silent');

export const newPhone = () => `+86139${randomInt(10_000_000, 100_000_000)}`;

/** Calls the real callable over HTTP, and throws its refusal. */
export async function callOver(headers, area, operation, input) {
  const response = await fetch(local.functionUrl(area), {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ data: { operation, input } }),
  });
  const { result, error } = await response.json();
  if (error) throw new Refusal(error.details?.code ?? error.message, error.details?.values);
  return result;
}

/** A phone with the Firebase SDK on it, signed out, at a network address of its own. */
export function newClient() {
  const app = initializeApp({ projectId, apiKey: 'test' }, randomId());
  const [auth, db] = [getAuth(app), getFirestore(app)];
  connectAuthEmulator(auth, `http://${local.host}:${local.ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, local.host, local.ports.firestore);

  async function headers() {
    const token = await auth.currentUser?.getIdToken();
    return { 'x-forwarded-for': app.name, ...(token && { authorization: `Bearer ${token}` }) };
  }
  const call = async (area, operation, input) => callOver(await headers(), area, operation, input);
  return { auth, db, headers, call };
}

/** Someone signed in: `call` goes over HTTP, `db` obeys the rules, and `at(time)` runs in process. */
export async function newPerson(nickname = 'Neighbour', phone = newPhone()) {
  const uid = await signUp(phone, nickname);
  const client = newClient();
  await signInWithCustomToken(client.auth, await admin.createCustomToken(uid));

  async function refreshToken() {
    await performAs(uid)('accounts', 'refreshClaims', {});
    await client.auth.currentUser.getIdToken(true);
  }
  return { ...client, uid, phone, nickname, refreshToken, at: (now?) => performAs(uid, now) };
}
