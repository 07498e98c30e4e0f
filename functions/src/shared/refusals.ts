import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { Refusal, type RefusalCode } from '../../../domain/errors';
import { isConflict } from './conflicts';

const statuses: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  badSignature: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  tooOften: 'resource-exhausted',
  busy: 'aborted',
  notConfigured: 'unavailable',
  providerUnavailable: 'unavailable',
  unexpected: 'internal',
};

/** What a caller is told of an error. Faults of our own are logged, and never described. */
export function toRefusal(error: unknown): Refusal {
  if (isConflict(error)) return new Refusal('busy');
  if (!(error instanceof Refusal)) {
    logger.error('Unexpected error', error);
    return new Refusal('unexpected');
  }
  if (error.code === 'notConfigured')
    logger.error('A setting is missing or malformed', error.values);
  return error;
}

export function toHttpsError(error: unknown) {
  const { code, values } = toRefusal(error);
  const status = statuses[code] ?? ('field' in values ? 'invalid-argument' : 'failed-precondition');
  return new HttpsError(status, code, { code, values });
}
