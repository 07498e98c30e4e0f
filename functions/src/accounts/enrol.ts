import { FirebaseAuthError } from 'firebase-admin/auth';
import { noAccess, withStanding, type Standing } from '../../../domain/access';
import type { Language } from '../../../domain/fields';
import { retryOnConflict } from '../shared/conflicts';
import { found } from '../shared/documents';
import { auth, db } from '../shared/firebase';
import { randomCode } from '../shared/ids';
import { accessOf, users } from './store';

const neighbour = { zh: '邻居', en: 'Neighbour ' };

const failedWith = (error: unknown, code: string) =>
  error instanceof FirebaseAuthError && error.code === `auth/${code}`;

// Auth keeps numbers unique, which settles a race between two first sign-ins.
async function identityOf(phoneNumber: string) {
  try {
    return await auth.getUserByPhoneNumber(phoneNumber);
  } catch (error) {
    if (!failedWith(error, 'user-not-found')) throw error;
  }
  try {
    return await auth.createUser({ phoneNumber });
  } catch (error) {
    if (!failedWith(error, 'phone-number-already-exists')) throw error;
    return auth.getUserByPhoneNumber(phoneNumber);
  }
}

/** The account of a phone number, which is made if there is none. */
export async function enrol(phone: string, language: Language, now: number) {
  const { uid, customClaims } = await identityOf(phone);
  return retryOnConflict(async () => {
    const [stored, access] = await Promise.all([users.doc(uid).get(), accessOf(uid).get()]);
    if (stored.exists && access.exists) {
      return { user: found(stored), access: found(access), customClaims };
    }
    const user = {
      id: uid,
      phone,
      nickname: neighbour[language] + randomCode({ alphabet: '123456789', length: 4 }),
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
