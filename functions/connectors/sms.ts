import { z } from 'zod';
import type { SmsGateway } from '../src/accounts/gateway';
import type { Setting } from '../src/shared/settings';
import { askerFor } from './endpoint';

const sendReply = z.object({ outcome: z.enum(['sent', 'throttled']) });

export const smsEndpoint = { url: 'SMS_URL', secret: 'SMS_SECRET', timeoutMs: 8000 } as const;

export function smsConnector(setting: Setting): SmsGateway {
  const ask = askerFor(setting, smsEndpoint);
  return {
    sendCode: async (message) => (await ask('sms.code', message, sendReply)).outcome,
  };
}
