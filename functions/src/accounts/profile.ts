import { claimFiles, prepareWithdrawal } from '../files/attach';
import { memberships } from '../households/store';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { redeemCode } from './codes';
import { moveIdentity } from './identity';
import { users } from './store';

type Accounts = Handlers<'accounts'>;

export const setAvatar: Accounts['setAvatar'] = ({ avatarId }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const earlierId = found(await transaction.get(users.doc(uid))).avatarId;
    if (earlierId === avatarId) return;
    const [{ keep }, withdraw] = await Promise.all([
      claimFiles(transaction, avatarId ? [avatarId] : [], { uid, purpose: 'avatar' }),
      prepareWithdrawal(transaction, earlierId ? [earlierId] : []),
    ]);
    keep();
    withdraw();
    transaction.update(users.doc(uid), { avatarId });
  });

export const changePhone: Accounts['changePhone'] = async (proof, caller) => {
  const [{ phone }, { uid }] = [proof, caller];
  const [held] = await Promise.all([
    memberships.where('userId', '==', uid).get(),
    redeemCode(proof, caller),
  ]);
  await moveIdentity(uid, phone);
  const batch = db.batch().update(users.doc(uid), { phone });
  for (const { ref } of held.docs) batch.update(ref, { phone });
  await batch.commit();
};
