import { z } from 'zod';
import { parseSignInCode } from '../accounts';
import { freshId, language, typed, typedPhone } from '../fields';
import { fileId, type StoredFile } from '../files';
import { returns, type AreaContract } from './operation';

export type AccountRefusal =
  'badCode' | 'wrongCode' | 'codeExpired' | 'smsThrottled' | 'phoneTaken';

export const typedCode = typed(parseSignInCode, 'badCode');

/** A code works once. Only a repeat with the same `requestId` may show it again. */
const proof = z.object({ phone: typedPhone, code: typedCode, requestId: freshId.optional() });
export type Proof = z.output<typeof proof>;

export const accounts = {
  sendCode: {
    who: 'anyone',
    input: z.object({ phone: typedPhone, language }),
  },
  signIn: {
    who: 'anyone',
    input: proof.extend({ language, privacyVersion: z.int().min(1).max(1000) }),
    result: returns<{ token: string; newcomer: boolean }>(),
  },
  refreshClaims: { who: 'signedIn', input: z.object({}) },
  setAvatar: { who: 'signedIn', input: z.object({ avatarId: fileId.nullable() }) },
  /** With the code that was sent to the new number. */
  changePhone: { who: 'signedIn', input: proof },
  exportData: {
    who: 'signedIn',
    input: z.object({}),
    result: returns<{ exportedAt: number; files: StoredFile[]; [records: string]: unknown }>(),
  },
  deleteAccount: { who: 'signedIn', input: z.object({ code: typedCode }) },
} satisfies AreaContract;
