import '../local';
import type { Standing } from '../../domain/access';
import { privacyVersion } from '../../domain/accounts';
import { membershipIdOf, type Address, type Relation } from '../../domain/households';
import { changeStanding, enrol } from '../../functions/src/accounts/enrol';
import { users } from '../../functions/src/accounts/store';
import { householdIdOf, invites } from '../../functions/src/households/store';
import { found } from '../../functions/src/shared/documents';
import { db } from '../../functions/src/shared/firebase';
import { performAs } from '../perform';

/** An account as it is after a first sign-in. */
export async function signUp(phone: string, nickname: string, now = Date.now()) {
  const { user } = await enrol(phone, 'en', now);
  await users.doc(user.id).update({ nickname, privacyVersion, privacyAcceptedAt: now });
  return user.id;
}

export const appoint = (
  uid: string,
  estateId: string,
  role: Partial<Pick<Standing, 'duty' | 'merchant'>>,
) => db.runTransaction((transaction) => changeStanding(transaction, uid, estateId, role));

export interface Applying extends Address {
  estateId: string;
  applicantName: string;
  relation: Relation;
}

/** Applies with the household's real invite code, and gives what approving it takes. */
export async function apply(uid: string, application: Applying, now?: number) {
  const { estateId, relation } = application;
  const { code } = found(await invites.doc(householdIdOf(estateId, application)).get());
  const { householdId } = await performAs(uid, now)('households', 'join', { ...application, code });
  return { estateId, relation, membershipId: membershipIdOf(householdId, uid) };
}
