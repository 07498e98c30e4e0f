import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { forgetOldAttempts, sendCode } from './codes';
import { deleteAccount, eraseAccount, finishErasures } from './erasure';
import { exportData } from './export';
import { changePhone, setAvatar } from './profile';
import { refreshClaims, signIn } from './signIn';

export const accounts: Area = {
  name: 'accounts',
  operations: serve('accounts', {
    sendCode,
    signIn,
    refreshClaims,
    setAvatar,
    changePhone,
    exportData,
    deleteAccount,
  }),
  followUp: eraseAccount,
  jobs: {
    forgetOldAttempts: { schedule: 'every day 03:00', run: forgetOldAttempts },
    finishErasures: { schedule: 'every 10 minutes', run: finishErasures },
  },
};
