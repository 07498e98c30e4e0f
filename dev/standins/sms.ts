import { Hono } from 'hono';
import type { CodeMessage } from '../../functions/src/accounts/gateway';
import { localSettings } from '../settings';
import { endpoint } from './protocol';

const lastTo = new Map<string, CodeMessage>();
const throttled = new Set<string>();
let last: CodeMessage | null = null;

export const sms = new Hono()
  .post(
    '/sms',
    endpoint(localSettings.SMS_SECRET, {
      'sms.code'(message: CodeMessage) {
        if (throttled.has(message.phone)) return { outcome: 'throttled' };
        lastTo.set(message.phone, message);
        last = message;
        return { outcome: 'sent' };
      },
    }),
  )
  .get('/inbox', (c) => c.json(last))
  .get('/inbox/:phone', (c) => c.json(lastTo.get(c.req.param('phone')) ?? null))
  .post('/inbox/:phone/throttle', (c) => {
    throttled.add(c.req.param('phone'));
    return c.json(null);
  });
