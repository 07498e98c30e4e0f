import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import { isListed, restocked, shopLimits, type Product } from '../../../domain/shop';
import { keywordsOf } from '../../../domain/shopSearch';
import { claimFiles, prepareWithdrawal } from '../files/attach';
import { raiseNotice } from '../notices/raise';
import { found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { merchantOf, products, soldBy } from './store';

type Shop = Handlers<'shop'>;

const without = (ids: string[], others: string[]) => ids.filter((id) => !others.includes(id));

export const saveProduct: Shop['saveProduct'] = (input, { uid, now }) =>
  db.runTransaction(async (transaction) => {
    const { estateId, productId, editId, stockChange, ...fields } = input;
    const seller = { estateId, merchantId: uid };
    const [snapshot, merchant] = await Promise.all([
      transaction.get(products.doc(productId)),
      transaction.get(merchantOf(seller)).then(found),
    ]);
    if (!merchant.active) refuse('notAllowed');
    const before = snapshot.exists ? soldBy(seller, snapshot) : undefined;
    const productCount = merchant.productCount + 1;
    if (!before && productCount > shopLimits.products) {
      refuse('tooManyProducts', { max: shopLimits.products });
    }

    const shown = before?.photos ?? [];
    const [added, withdrawDropped] = await Promise.all([
      claimFiles(transaction, without(fields.photos, shown), { uid, purpose: 'product' }),
      prepareWithdrawal(transaction, without(shown, fields.photos)),
    ]);
    added.keep();
    withdrawDropped();

    const edited = { id: productId, takenDown: null, createdAt: now, ...before, ...fields };
    transaction.set(snapshot.ref, {
      ...edited,
      ...seller,
      ...restocked({ editId, stockChange }, before),
      listed: isListed(edited, merchant),
      keywords: keywordsOf(edited),
    });
    if (!before) transaction.update(merchantOf(seller), { productCount });
  });

async function changeListing(
  transaction: Transaction,
  product: Product,
  change: Partial<Pick<Product, 'visible' | 'takenDown'>>,
) {
  const merchant = found(await transaction.get(merchantOf(product)));
  const listed = isListed({ ...product, ...change }, merchant);
  transaction.update(products.doc(product.id), { ...change, listed });
}

export const showProduct: Shop['showProduct'] = ({ estateId, productId, visible }, { uid }) =>
  db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(products.doc(productId));
    await changeListing(transaction, soldBy({ estateId, merchantId: uid }, snapshot), { visible });
  });

export const takeDownProduct: Shop['takeDownProduct'] = (input, { now, audit }) =>
  db.runTransaction(async (transaction) => {
    const { estateId, productId, reason } = input;
    const product = foundIn(estateId, await transaction.get(products.doc(productId)));
    if (product.takenDown) return;
    await changeListing(transaction, product, { takenDown: { reason, at: now } });

    const { merchantId: userId, name } = product;
    const values = { productId, name, reason };
    raiseNotice(transaction, { estateId, userId }, { kind: 'productTakenDown', values }, now);
    audit(transaction, { userId, title: name, reason });
  });

export const restoreProduct: Shop['restoreProduct'] = ({ estateId, productId }, { audit }) =>
  db.runTransaction(async (transaction) => {
    const product = foundIn(estateId, await transaction.get(products.doc(productId)));
    if (!product.takenDown) return;
    await changeListing(transaction, product, { takenDown: null });
    audit(transaction, { userId: product.merchantId, title: product.name });
  });
