import { z } from 'zod';
import { parseSignInCode } from '../accounts';
import { language, typed, typedPhone } from '../fields';
import { returns, type AreaContract } from './operation';

export type AccountRefusal = 'badCode' | 'wrongCode' | 'codeExpired' | 'smsThrottled';

export const typedCode = typed(parseSignInCode, 'badCode');

export const accounts = {
  sendCode: {
    who: 'anyone',
    input: z.object({ phone: typedPhone, language }),
  },
  signIn: {
    who: 'anyone',
    input: z.object({
      phone: typedPhone,
      code: typedCode,
      language,
      privacyVersion: z.int().min(1).max(1000),
    }),
    result: returns<{ token: string; newcomer: boolean }>(),
  },
  refreshClaims: { who: 'signedIn', input: z.object({}) },
} satisfies AreaContract;
