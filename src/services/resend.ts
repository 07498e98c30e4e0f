import { backOff } from 'exponential-backoff';
import { Refusal } from '../../domain/errors';

// A busy chain clears in seconds. A dead network may not, and the person should then be told.
const triesFor: Partial<Record<Refusal['code'], number>> = { busy: 12, unreachable: 3 };

/** Sends again, by itself, a call that is safe to repeat. */
export const resending = <Result>(send: () => Promise<Result>) =>
  backOff(send, {
    numOfAttempts: Infinity,
    startingDelay: 500,
    maxDelay: 5000,
    jitter: 'full',
    retry: (error: unknown, tried) =>
      error instanceof Refusal && tried < (triesFor[error.code] ?? 0),
  });
