import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { contextOf, type Call, type Runtime } from './area';
import { parseInput } from './input';
import { originOf } from './origin';
import { toHttpsError } from './refusals';

const envelope = z.object({ operation: z.string(), input: z.unknown() });

/** Answers one callable request. Whatever goes wrong leaves as a refusal that the app can word. */
export async function answerCall(
  operations: (call: Call) => Promise<unknown>,
  { data, auth, rawRequest }: CallableRequest<unknown>,
  runtime: Runtime,
) {
  try {
    return await operations({
      ...contextOf(runtime),
      ...parseInput(envelope, data),
      uid: auth?.uid,
      origin: originOf(rawRequest.header('x-forwarded-for')),
    });
  } catch (error) {
    throw toHttpsError(error);
  }
}
