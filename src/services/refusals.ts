import { FirebaseError } from 'firebase/app';
import { Refusal, type RefusalCode } from '../../domain/errors';

const known: Record<string, RefusalCode> = {
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  unavailable: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'functions/unauthenticated': 'signedOut',
};

const isServerRefusal = (details: unknown): details is Pick<Refusal, 'code' | 'values'> =>
  typeof details === 'object' && details !== null && 'code' in details;

/** Any error, as a refusal that can be put into words. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof FirebaseError) {
    if ('details' in error && isServerRefusal(error.details)) {
      return new Refusal(error.details.code, error.details.values);
    }
    // Our server words all its own errors, so any other callable error never reached it.
    const code = known[error.code] ?? (error.code.startsWith('functions/') && 'unreachable');
    if (code) return new Refusal(code);
  }
  console.error(error);
  return new Refusal('unexpected');
}
