import { ok } from 'node:assert/strict';
import { z } from 'zod';
import { hourMs, minuteMs } from '../../domain/dates';
import { randomId } from '../src/shared/ids';
import type { Setting } from '../src/shared/settings';
import { createConnectors } from '.';
import { doorEndpoint } from './door';
import { askerFor, post, type EndpointSettings } from './endpoint';
import { paymentEndpoint } from './payment';
import { sign } from './signing';
import { smsEndpoint } from './sms';

type Checks = Record<string, () => Promise<unknown>>;

const expectOneOf = (actual: string, ...expected: string[]) =>
  ok(expected.includes(actual), `it said "${actual}", not "${expected.join('" or "')}"`);

/** What every endpoint must do. */
function signingChecks(setting: Setting, endpoint: EndpointSettings): Checks {
  async function refuses(secret: string, at?: Date) {
    const ping = sign(secret, randomId(), { type: 'ping', data: {} }, at);
    const { status } = await post(setting(endpoint.url), ping, endpoint.timeoutMs);
    ok(status >= 400, `it answered HTTP ${status}`);
  }
  return {
    'answers a ping': () => askerFor(setting, endpoint)('ping', {}, z.object({})),
    'refuses a wrong signature': () => refuses(`whsec_${randomId()}`),
    'refuses an old message': async () =>
      refuses(setting(endpoint.secret), new Date(Date.now() - hourMs)),
  };
}

/** The life of a trade for one fen, whose cashier nobody is shown. */
function tradeChecks(setting: Setting): Checks {
  const { payment } = createConnectors(setting);
  const tradeNo = randomId();
  const expiresAt = Date.now() + 2 * minuteMs;
  const create = async () =>
    payment.create({
      tradeNo,
      amountFen: 1,
      payee: { kind: 'estate', id: 'check' },
      expiresAt,
      description: 'Connector check',
      notifyUrl: `${setting('SERVER_URL')}/hooks/payment`,
      returnUrl: `${setting('SERVER_URL')}/return`,
    });
  const stateIs =
    (...states: string[]) =>
    async () =>
      expectOneOf((await payment.query(tradeNo)).state, ...states);
  return {
    'does not find an unknown trade': stateIs('notFound'),
    'creates a trade': create,
    'accepts the same trade again': create,
    'does not call it paid': stateIs('unpaid', 'notFound'),
    'closes it': async () =>
      expectOneOf(await payment.close(tradeNo), 'closed', 'notFound', 'retryLater'),
  };
}

// No trial uses these, so a fault would first show at a sign-in, a vote or the barrier.
const untried = ['SIGN_IN_SECRET', 'BALLOT_SECRET', 'BARRIER_SECRET'] as const;

/** Harmless trials of the protocol, by name, to be run in order. */
export function checksOf(setting: Setting) {
  const byEndpoint: Record<string, Checks> = {
    settings: Object.fromEntries(untried.map((name) => [name, async () => setting(name)])),
    sms: signingChecks(setting, smsEndpoint),
    payment: { ...signingChecks(setting, paymentEndpoint), ...tradeChecks(setting) },
    door: {
      ...signingChecks(setting, doorEndpoint),
      'answers a status query': () => createConnectors(setting).door.onlineAmong([]),
    },
  };
  return Object.entries(byEndpoint).flatMap(([endpoint, checks]) =>
    Object.entries(checks).map(([name, check]) => [`${endpoint}: ${name}`, check] as const),
  );
}
