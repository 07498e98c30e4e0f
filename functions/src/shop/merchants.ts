import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import { sellerIdOf, type Merchant } from '../../../domain/shop';
import { changeStanding, enrol } from '../accounts/enrol';
import { users } from '../accounts/store';
import { raiseNotice } from '../notices/raise';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, Handlers } from '../shared/operations';
import { followMerchant } from './shelves';
import { merchantOf } from './store';

type Shop = Handlers<'shop'>;

/** Stores a merchant who was just appointed or removed, together with their role. */
async function changeRole(
  transaction: Transaction,
  changed: Omit<Merchant, 'changing'>,
  { now, audit }: Caller,
) {
  const { estateId, merchantId: userId, active } = changed;
  const merchant = { ...changed, changing: changed.productCount > 0 };
  await changeStanding(transaction, userId, estateId, { merchant: active });
  transaction.set(merchantOf(merchant), merchant);
  raiseNotice(transaction, { estateId, userId }, { kind: 'merchantRole', values: { active } }, now);
  audit(transaction, { userId });
  return merchant;
}

export const appointMerchant: Shop['appointMerchant'] = async (input, caller) => {
  const { estateId, phone, name, language } = input;
  const { user } = await enrol(phone, language, caller.now);
  const seller = { estateId, merchantId: user.id };

  const merchant = await db.runTransaction(async (transaction) => {
    const before = (await transaction.get(merchantOf(seller))).data();
    if (before?.changing && !before.active) return null;
    if (before?.active) {
      const taken = { field: 'phone', name: before.name };
      return before.name === name ? before : refuse('alreadyMerchant', taken);
    }
    const blank = { id: sellerIdOf(seller), ...seller, servicePhone: '', productCount: 0 };
    const appointed = { ...blank, appointedAt: caller.now, ...before, name, active: true };
    return changeRole(transaction, appointed, caller);
  });
  if (!merchant) {
    // Their removal promised to cancel the open orders, so it ends first.
    await followMerchant.run(sellerIdOf(seller), caller);
    return appointMerchant(input, caller);
  }
  if (merchant.changing) await caller.handOver(followMerchant, merchant.id, caller);
  return { merchantId: user.id };
};

export const removeMerchant: Shop['removeMerchant'] = async (seller, caller) => {
  const merchant = await db.runTransaction(async (transaction) => {
    const before = found(await transaction.get(merchantOf(seller)));
    return before.active ? changeRole(transaction, { ...before, active: false }, caller) : before;
  });
  if (merchant.changing) await caller.handOver(followMerchant, merchant.id, caller);
};

/** The number that a merchant signs in with. Their record is public, so it does not hold this. */
export const readMerchantPhone: Shop['readMerchantPhone'] = async (seller) => {
  const [user] = await Promise.all([
    users.doc(seller.merchantId).get(),
    merchantOf(seller).get().then(found),
  ]);
  return { phone: user.data()?.phone ?? '' };
};

export const describeShop: Shop['describeShop'] = async ({ estateId, ...sign }, { uid }) => {
  await merchantOf({ estateId, merchantId: uid }).update(sign);
};
