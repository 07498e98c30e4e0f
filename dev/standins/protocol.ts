import type { Handler } from 'hono';
import { replyIdOf, sign, verify } from '../../functions/connectors/signing';
import { randomId } from '../../functions/src/shared/ids';

/** Plays one of the estate's endpoints: checks the signature, answers by type, signs the reply. */
export const endpoint =
  (secret: string, answers: Record<string, (data: never) => object | Promise<object>>): Handler =>
  async (c) => {
    const request = { body: await c.req.text(), headers: c.req.header() };
    const { type, data } = verify(secret, request) as { type: string; data: never };
    const answer = type === 'ping' ? () => ({}) : answers[type];
    if (!answer) return c.text(`Unknown message type ${type}`, 400);
    const replyId = replyIdOf(request.headers['webhook-id'] ?? '');
    const { body, headers } = sign(secret, replyId, await answer(data));
    return c.body(body, 200, headers);
  };

/** Sends the server a signed message, as an endpoint would of its own accord. */
export const sendSigned = (
  url: string,
  secret: string,
  type: string,
  data: object,
  id = randomId(),
) => fetch(url, { method: 'POST', ...sign(secret, id, { type, data }) });
