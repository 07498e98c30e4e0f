import type { RefusalCode } from '../../domain/errors';
import { newId } from './call';
import { asRefusal } from './refusals';

const undecided: RefusalCode[] = ['unreachable', 'unexpected', 'busy'];

/** The server may or may not have done what was asked. */
export const isUndecided = ({ code }: { code: RefusalCode }) => undecided.includes(code);

/**
 * Gives each request an id. Asking for the same `subject` within `keepMs` of a failure that decided
 * nothing repeats the id, so the server does it once.
 */
export function createRequestIds(keepMs = Infinity) {
  const unanswered = new Map<string, { id: string; until: number }>();

  return async <Result>(subject: string, send: (id: string) => Promise<Result>) => {
    const earlier = unanswered.get(subject);
    const id = earlier && earlier.until > Date.now() ? earlier.id : newId();
    unanswered.delete(subject);
    try {
      const result = await send(id);
      // After another request has gone through, the same words are meant anew.
      unanswered.clear();
      return result;
    } catch (error) {
      const refusal = asRefusal(error);
      if (isUndecided(refusal)) unanswered.set(subject, { id, until: Date.now() + keepMs });
      throw refusal;
    }
  };
}
