import { claimsMatch, claimsOf } from '../../../domain/access';
import { auth } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { redeemCode } from './codes';
import { enrol } from './enrol';
import { users } from './store';

type Accounts = Handlers<'accounts'>;

export const signIn: Accounts['signIn'] = async (input, context) => {
  const { phone, language, privacyVersion } = input;
  const { isRepeat } = await redeemCode(input, context);

  const { user, access, customClaims } = await enrol(phone, language, context.now);
  const claims = claimsOf(access);
  const [token] = await Promise.all([
    auth.createCustomToken(user.id),
    claimsMatch(customClaims, access) || auth.setCustomUserClaims(user.id, claims),
    user.privacyVersion >= privacyVersion ||
      users.doc(user.id).update({ privacyVersion, privacyAcceptedAt: context.now }),
  ]);
  // The try whose answer was lost has recorded the acceptance already.
  const isFirst = user.privacyAcceptedAt === null || isRepeat;
  return { token, newcomer: isFirst && claims.estateId === null };
};

/** The app calls this when it sees that its token no longer matches its access document. */
export const refreshClaims: Accounts['refreshClaims'] = (_, { uid, access }) =>
  auth.setCustomUserClaims(uid, claimsOf(access));
