import type { AreaRefusal } from './contracts';

export type CommonRefusal =
  | 'signedOut'
  | 'notAllowed'
  | 'notFound'
  | 'invalidInput'
  | 'required'
  | 'tooLong'
  | 'badAmount'
  | 'amountOutOfRange'
  | 'badDate'
  | 'badPhone'
  | 'alreadySaved'
  | 'statusChanged'
  | 'tooOften'
  | 'busy'
  | 'notConfigured'
  | 'providerUnavailable'
  | 'badSignature'
  | 'unreachable'
  | 'unexpected';

export type RefusalCode = CommonRefusal | AreaRefusal;
export type RefusalValues = Record<string, string | number>;

/** A "no" with a cause. It crosses the wire as a code, which the app translates. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values: RefusalValues = {},
  ) {
    super(code);
  }
}

export function refuse(code: RefusalCode, values?: RefusalValues): never {
  throw new Refusal(code, values);
}

export const isRefusal = (error: unknown, code: RefusalCode) =>
  error instanceof Refusal && error.code === code;

/** Names the refusal that a failed zod check stands for. */
export const because = (code: RefusalCode) => ({ error: () => code });
