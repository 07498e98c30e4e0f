import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { refuse } from '../../domain/errors';
import type { SignedRequest } from '../src/gateways';
import { randomId } from '../src/shared/ids';
import { parseInput } from '../src/shared/input';
import type { Setting, SettingName } from '../src/shared/settings';
import { replyIdOf, sign, verify } from './signing';

export interface EndpointSettings {
  url: SettingName;
  secret: SettingName;
  timeoutMs: number;
}

export const post = (url: string, message: SignedRequest, timeoutMs: number) =>
  fetch(url, {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
    ...message,
  });

/** Asks one of the estate's endpoints. Anything but a signed, well-formed, timely reply refuses. */
export const askerFor =
  (setting: Setting, endpoint: EndpointSettings) =>
  async <Reply>(type: string, data: object, reply: z.ZodType<Reply>): Promise<Reply> => {
    const [url, secret] = [setting(endpoint.url), setting(endpoint.secret)];
    const id = randomId();
    try {
      const response = await post(url, sign(secret, id, { type, data }), endpoint.timeoutMs);
      const body = await response.text();
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      const headers = Object.fromEntries(response.headers);
      if (headers['webhook-id'] !== replyIdOf(id)) throw new Error('A reply to another request');
      return reply.parse(verify(secret, { body, headers }));
    } catch (error) {
      logger.warn('An endpoint gave no usable reply', { type, cause: String(error) });
      return refuse('providerUnavailable');
    }
  };

/** The data of a signed message that an endpoint sent of its own accord. */
export function readMessage<Data>(
  secret: string,
  request: SignedRequest,
  type: string,
  data: z.ZodType<Data>,
): Data {
  return parseInput(z.object({ type: z.literal(type), data }), verify(secret, request)).data;
}
