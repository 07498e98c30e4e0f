import { Webhook } from 'standardwebhooks';
import { refuse } from '../../domain/errors';
import type { SignedRequest } from '../src/gateways';

/** A JSON body with its Standard Webhooks headers. */
export function sign(secret: string, id: string, payload: unknown, at = new Date()): SignedRequest {
  const body = JSON.stringify(payload);
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, at, body),
    },
  };
}

/** The payload of a message that was signed with this secret within the last five minutes. */
export function verify(secret: string, { body, headers }: SignedRequest): unknown {
  try {
    return new Webhook(secret).verify(body, headers);
  } catch (error) {
    // The body is parsed only once its signature holds.
    return error instanceof SyntaxError
      ? refuse('invalidInput', { field: 'body' })
      : refuse('badSignature');
  }
}

/** A reply is signed under this id, so it cannot pass for the reply to another request. */
export const replyIdOf = (requestId: string) => `re_${requestId}`;
