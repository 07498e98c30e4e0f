import { local } from '../support/stack';
import { EventEmitter } from 'node:events';
import { auth } from '../../functions/src/shared/firebase';

const signInUrl = `http://${local.host}:${local.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`;
const tokens = new Map();

async function signIn(uid) {
  const response = await fetch(signInUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: await auth.createCustomToken(uid), returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

/** A phone keeps its token, also after its account is deleted. */
function tokenOf(uid) {
  if (!tokens.has(uid)) tokens.set(uid, signIn(uid));
  return tokens.get(uid);
}

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** Hands a callable the request that a phone would send, and gives the `code` and the `result`. */
export async function invoke(callable, uid, data) {
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${await tokenOf(uid)}`,
    'x-forwarded-for': uid,
  };
  const header = (name) => headers[name.toLowerCase()];
  let reply;
  const response = Object.assign(new EventEmitter(), {
    getHeader() {},
    setHeader() {},
    status: () => response,
    send: (body) => (reply = overTheWire(body)),
  });
  await callable({ method: 'POST', headers, header, body: overTheWire({ data }) }, response);

  const { result, error } = reply;
  if (!error) return { code: 'ok', result };
  return {
    code: error.details?.code ?? (error.status === 'UNAUTHENTICATED' ? 'signedOut' : 'unexpected'),
  };
}
