import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { localSettings } from '../../dev/settings';
import { createConnectors } from '../../functions/connectors';
import { checksOf } from '../../functions/connectors/checks';
import { askerFor } from '../../functions/connectors/endpoint';
import { sign } from '../../functions/connectors/signing';
import { settingsFrom } from '../../functions/src/shared/settings';
import { outcome } from './permissions';

const { SMS_SECRET, PAYMENT_SECRET } = localSettings;

async function askEndpointThat(reply, timeoutMs = 20_000) {
  const server = createServer((request, response) => {
    const answer = reply(request.headers['webhook-id']);
    if (answer) response.writeHead(200, answer.headers).end(answer.body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const setting = settingsFrom({
    SMS_SECRET,
    SMS_URL: `http://127.0.0.1:${server.address().port}/`,
  });
  const ask = askerFor(setting, { url: 'SMS_URL', secret: 'SMS_SECRET', timeoutMs });
  return outcome(ask('sms.code', {}, z.object({ outcome: z.literal('sent') })));
}

const sent = { outcome: 'sent' };

test.each([
  ['a signed reply', (id) => sign(SMS_SECRET, `re_${id}`, sent), 'ok'],
  [
    'an unsigned reply',
    (id) => ({ headers: { 'webhook-id': `re_${id}` }, body: JSON.stringify(sent) }),
    'providerUnavailable',
  ],
  [
    'a reply under another secret',
    (id) => sign(PAYMENT_SECRET, `re_${id}`, sent),
    'providerUnavailable',
  ],
  [
    'the reply to another request',
    () => sign(SMS_SECRET, 're_earlier', sent),
    'providerUnavailable',
  ],
  ['a reply of the wrong shape', (id) => sign(SMS_SECRET, `re_${id}`, {}), 'providerUnavailable'],
])('%s', async (_, reply, expected) => {
  expect(await askEndpointThat(reply)).toBe(expected);
});

test('a silent endpoint times out', async () => {
  expect(await askEndpointThat(() => null, 100)).toBe('providerUnavailable');
});

test.each([
  [{}, 'PAYMENT_URL'],
  [{ PAYMENT_URL: 'not an address', PAYMENT_SECRET }, 'PAYMENT_URL'],
  [{ PAYMENT_URL: localSettings.PAYMENT_URL, PAYMENT_SECRET: 'short' }, 'PAYMENT_SECRET'],
])('a connector that is not configured names the setting: %j', async (values, setting) => {
  const query = createConnectors(settingsFrom(values)).payment.query('trade');
  await expect(query).rejects.toMatchObject({ code: 'notConfigured', values: { setting } });
});

test('the check names a malformed secret that no endpoint uses', async () => {
  const checks = new Map(checksOf(settingsFrom({ ...localSettings, BALLOT_SECRET: 'short' })));
  expect(await outcome(checks.get('settings: SIGN_IN_SECRET')())).toBe('ok');
  expect(await outcome(checks.get('settings: BALLOT_SECRET')())).toBe('notConfigured');
});
