import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { forgetOldAttempts, sendCode } from './codes';
import { refreshClaims, signIn } from './signIn';

export const accounts: Area = {
  name: 'accounts',
  operations: serve('accounts', { sendCode, signIn, refreshClaims }),
  jobs: { forgetOldAttempts: { schedule: 'every day 03:00', run: forgetOldAttempts } },
};
