import { noAccess, withStanding, type Standing } from '../../../domain/access';
import { stockNicknames } from '../../../domain/accounts';
import type { Language } from '../../../domain/fields';
import { retryOnConflict } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomCode } from '../shared/ids';
import { deleteIdentity, identityOf } from './identity';
import { accessOf, erasures, users } from './store';

async function lookUp(phone: string) {
  const { uid, customClaims } = await identityOf(phone);
  const [stored, access] = await Promise.all([users.doc(uid).get(), accessOf(uid).get()]);
  return { uid, customClaims, stored, access };
}

/** A deletion that was cut off may still hold the number, whose owner is a stranger by now. */
async function lookUpLiving(phone: string) {
  const account = await lookUp(phone);
  const halfGone = account.stored.exists && !account.access.exists;
  if (!halfGone || !(await erasures.doc(account.uid).get()).exists) return account;
  await deleteIdentity(account.uid);
  return lookUp(phone);
}

/** The account of a phone number, which is made if there is none. */
export function enrol(phone: string, language: Language, now: number) {
  return retryOnConflict(async () => {
    const { uid, customClaims, stored, access } = await lookUpLiving(phone);
    if (stored.exists && access.exists) {
      return { user: found(stored), access: found(access), customClaims };
    }
    const user = {
      id: uid,
      phone,
      nickname: stockNicknames[language] + randomCode({ alphabet: '123456789', length: 4 }),
      avatarId: null,
      privacyVersion: 0,
      privacyAcceptedAt: null,
      createdAt: now,
    };
    await db.batch().create(stored.ref, user).create(access.ref, noAccess).commit();
    return { user, access: noAccess, customClaims };
  });
}

/** Gives or takes a duty or the merchant role, inside the caller's transaction. */
export async function changeStanding(
  transaction: FirebaseFirestore.Transaction,
  uid: string,
  estateId: string,
  change: Partial<Pick<Standing, 'duty' | 'merchant'>>,
) {
  const access = found(await transaction.get(accessOf(uid)));
  transaction.set(accessOf(uid), withStanding(access, estateId, change));
}
