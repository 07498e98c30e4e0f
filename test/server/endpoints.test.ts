import { local } from '../support/stack';
import { Webhook } from 'standardwebhooks';
import { beforeAll, describe, expect, test } from 'vitest';
import { runtime } from '../../dev/runtime';
import { sign } from '../../functions/connectors/signing';
import { exitWords } from '../../functions/src/parking/exitWords';
import { pageWords } from '../../functions/src/payments/pageWords';
import { randomId } from '../../functions/src/shared/ids';
import { createWebApp } from '../../functions/src/shared/web';
import { issueBill } from '../support/bills';
import { addDoor, issuePass } from '../support/doors';
import { newEstate, stored } from '../support/estate';
import { samplePicture, storedPicture } from '../support/files';
import { newCarPark } from '../support/parking';
import { writtenBy } from '../support/writtenBy';
import { expectClear, spoilingsOf } from './malformed';

// In this process, so that writes can be seen.
const app = createWebApp(runtime);
const endpoints = [
  ...new Set(
    app.routes
      .filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => `${method} ${path}`),
  ),
];
const named = (endpoint) => endpoint.replace(/{.*?}+/g, '');

/** What each endpoint takes: the `path`'s parts, and a `form`, a `query` or a signed `message`. */
let valid;

beforeAll(async () => {
  const estate = await newEstate();
  const resident = await estate.addResident();
  const [door, carPark, picture] = await Promise.all([
    addDoor(estate),
    newCarPark(estate),
    storedPicture(resident, 'avatar'),
    issueBill(estate, resident, 8000),
  ]);
  const pass = await issuePass(resident, door, { uses: 10 });
  const { plate, sessionId } = await carPark.park(45);
  await carPark.driveOut(plate);
  const { gateId } = carPark;
  const { payQrToken } = await stored(`households/${resident.householdId}`);
  const paymentId = randomId();
  const form = { paymentId, shownFen: '8000' };
  await app.request(`/pay/${payQrToken}`, { method: 'POST', body: new URLSearchParams(form) });
  const signed = (secret, type, data) => ({
    secret: runtime.setting(secret),
    message: { type, data },
  });

  valid = {
    'GET /pay/:token': () => ({ path: { token: payQrToken } }),
    'POST /pay/:token': () => ({ path: { token: payQrToken }, form }),
    'GET /return': () => ({}),
    'GET /payments/:paymentId': () => ({ path: { paymentId } }),
    'GET /pass/:token': () => ({ path: { token: pass.code.slice(-32) } }),
    'GET /exit/:gateId': () => ({ path: { gateId } }),
    'POST /exit/:gateId': () => ({ path: { gateId }, form: { plate } }),
    'GET /exit/:gateId/:sessionId': () => ({ path: { gateId, sessionId } }),
    'POST /exit/:gateId/:sessionId': () => ({
      path: { gateId, sessionId },
      form: { paymentId: randomId(), shownFen: '500' },
    }),
    'GET /files/:id/:size': () => ({ path: { id: picture.id, size: 'full' } }),
    'POST /files': async () => ({
      query: { uploadId: randomId(), purpose: 'avatar', name: 'Me' },
      headers: await resident.headers(),
      body: await samplePicture(),
    }),
    'POST /hooks/payment': async () => {
      const tradeNo = randomId();
      const household = await estate.addResident();
      await issueBill(estate, household, 8000);
      await household.at()('bills', 'payAll', { ...household, shownFen: 8000, paymentId: tradeNo });
      return signed('PAYMENT_SECRET', 'trade.paid', {
        tradeNo,
        providerTradeNo: '42',
        amountFen: 8000,
      });
    },
    'POST /hooks/door': () =>
      signed('DOOR_SECRET', 'pass.scanned', {
        scanId: randomId(),
        doorId: door.doorId,
        code: pass.code,
        scannedAt: Date.now(),
      }),
    'POST /hooks/barrier': () =>
      signed('BARRIER_SECRET', 'barrier.report', carPark.report('entry', '沪B54321')),
  };
});

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const asFields = (fields) =>
  new URLSearchParams(Object.entries(fields).map(([name, value]) => [name, asText(value)]));

function requestFor(endpoint, { path, query = {}, form, secret, message, ...given }) {
  const [method, pattern] = endpoint.split(' ');
  const posted = secret
    ? sign(secret, randomId(), message ?? null)
    : { body: form && asFields(form) };
  const browser = { accept: secret ? '*/*' : 'text/html', 'accept-language': 'en' };
  const headers = { ...browser, ...posted.headers, ...given.headers };
  return [
    `${pattern.replace(/:(\w+)/g, (_, name) => path[name])}?${asFields(query)}`,
    { method, redirect: 'manual', body: posted.body, ...given, headers },
  ];
}

async function send(endpoint, request) {
  let response;
  const written = await writtenBy(async () => {
    response = await app.request(...requestFor(endpoint, request));
  });
  return { status: response.status, text: await response.text(), written };
}

function expectInWords({ status, text }, about) {
  expect(status, about).toBeLessThan(500);
  if (status < 400) return;
  if (text.startsWith('{')) return expectClear(JSON.parse(text).error.code, about);
  expect(text, about).toMatch(/^<!doctype html>/);
  expect(text, about).not.toContain(pageWords.en.refusals.unexpected.slice(0, 20));
}

function expectRefused(reply, about, status?) {
  expectInWords(reply, about);
  expect(reply.status, about).toBeGreaterThanOrEqual(400);
  if (status) expect(reply.status, about).toBe(status);
  expect(reply.written, about).toEqual([]);
}

const awkwardIds = [
  ...['a%2Fb', 'a/b', '..%2Faccess', '...', 'a.b', '__x__', '__proto__', '%00', '%20', '%3Cb%3E'],
  ...['%', '%zz', '%E4%B8', '%ED%A0%80', 'x'.repeat(1501), '林'.repeat(600), randomId()],
];

const awkwardBodies = [
  ...['', ' ', 'null', '[]', '{', '"x"', '%zz=%', '{"type":1}', '{"__proto__":{"data":1}}'],
  `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  'x'.repeat(1_100_000),
];

const contentTypes = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'text/plain',
  'application/octet-stream',
];

// The first is noted for the office, and the others count against their sender's allowance.
const wellFormedButInVain = [
  'wrongAmount',
  pageWords.en.refusals.totalChanged,
  pageWords.en.refusals.alreadySaved,
  exitWords.en.refusals.notWaiting,
];

function signedAsItIs(secret, body) {
  const at = new Date();
  const { headers } = sign(secret, 'id', null, at);
  return { ...headers, 'webhook-signature': new Webhook(secret).sign('id', at, body) };
}

test('every endpoint has a valid request here', () => {
  expect(Object.keys(valid).sort()).toEqual(endpoints.map(named).sort());
});

describe.each(endpoints.map(named))('%s', (endpoint) => {
  const [method, pattern] = endpoint.split(' ');
  let request;
  beforeAll(async () => {
    request = await valid[endpoint]();
  });

  test('other methods are refused', async () => {
    const others = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].filter(
      (other) => !valid[`${other} ${pattern}`],
    );
    for (const other of others) {
      const reply = await send(endpoint, { ...request, method: other, body: undefined });
      expect(reply, other).toMatchObject({ status: 405, written: [] });
    }
  });

  if (pattern.includes(':')) {
    test('an awkward or unknown id is refused', async () => {
      // A payment that was started before would be answered whatever the address.
      const form = request.form && { ...request.form, paymentId: randomId() };
      for (const name of Object.keys(request.path)) {
        for (const id of awkwardIds) {
          const reply = await send(endpoint, {
            ...request,
            form,
            path: { ...request.path, [name]: id },
          });
          expectRefused(reply, `${name} = ${id.slice(0, 40)}`);
        }
      }
    });
  }

  if (pattern.startsWith('/hooks/')) {
    test('a bad body is refused, signed or not', async () => {
      const { secret } = request;
      for (const body of awkwardBodies) {
        const about = body.slice(0, 40);
        expectRefused(await send(endpoint, { body }), about, 401);
        expectRefused(await send(endpoint, { ...request, body }), about, 401);
        const headers = signedAsItIs(secret, body);
        expectRefused(await send(endpoint, { secret, body, headers }), about, 400);
      }
    });

    test('a spoilt signature is refused', async () => {
      for (const name of ['webhook-id', 'webhook-timestamp', 'webhook-signature']) {
        for (const value of ['', 'v1,', 'v1,%%%', '-1', '1e999', 'x'.repeat(8000)]) {
          const reply = await send(endpoint, { ...request, headers: { [name]: value } });
          expectRefused(reply, `${name} = ${value.slice(0, 40)}`, 401);
        }
      }
    });
  } else if (method === 'POST') {
    test('a bad body is refused', async () => {
      const starts = [
        'ffd8ff',
        '89504e470d0a1a0a',
        '504b0304',
        '49492a00',
        '1a45dfa3',
        '494433',
        '1f8b08',
      ];
      const cutShort = starts.flatMap((start) =>
        [0, 5, 40].map((length) => Buffer.from(start + 'f0'.repeat(length), 'hex')),
      );
      for (const body of [...awkwardBodies, ...cutShort]) {
        const reply = await send(endpoint, { ...request, body });
        // An upload is counted before its bytes are looked at, since looking is what costs.
        const written = reply.written.filter((path) => !path.startsWith('allowances/upload-'));
        expectRefused({ ...reply, written }, body.toString('hex').slice(0, 40), 400);
      }
    });
  }

  if (method === 'POST') {
    test('a spoilt field is refused before any write, or else does no harm', async () => {
      const part = ['message', 'form', 'query'].find((name) => request[name]);
      for (const { spoilt, place, about } of spoilingsOf(request[part])) {
        if (part !== 'message' && place.length === 0) continue;
        const reply = await send(endpoint, { ...request, [part]: spoilt });
        expectInWords(reply, about);
        const inVain = wellFormedButInVain.some((words) => reply.text.includes(words));
        if (reply.status >= 400 && !inVain) expect(reply.written, about).toEqual([]);
      }
    });

    test('the deployed function refuses a body of any type that is not what it takes', async () => {
      for (const type of contentTypes) {
        const headers = { ...request.headers, 'content-type': type };
        const [path, init] = requestFor(endpoint, { ...request, headers, body: '{"a":1}' });
        const response = await fetch(local.serverUrl + path, init);
        const reply = { status: response.status, text: await response.text() };
        expectInWords(reply, type);
        expect(reply.status, type).toBeGreaterThanOrEqual(400);
      }
    });
  }

  test('the valid request is answered, whatever its sender says of itself', async () => {
    const fresh = await valid[endpoint]();
    const values = ['', ';;;q=', ',', '1:2:3:4:5:6:7:8%a:b', 'x'.repeat(8000)];
    for (const value of values) {
      const own = { accept: value, 'accept-language': value, 'x-forwarded-for': value };
      const reply = await send(endpoint, { ...fresh, headers: { ...fresh.headers, ...own } });
      expect(reply.status, value.slice(0, 40)).toBeLessThan(400);
    }
  });
});
