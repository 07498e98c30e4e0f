import { beforeAll, describe, expect, test } from 'vitest';
import { runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { sellerIdOf, shopLimits } from '../../domain/shop';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { shop } from '../../functions/src/shop';
import { office, signedIn } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { storedPicture } from '../support/files';
import { newPerson, newPhone } from '../support/people';
import { provider } from '../support/provider';
import {
  addProduct,
  editOf,
  orderInput,
  paidOrder,
  placeOrder,
  productInput,
  shippedOrder,
  stockOf,
  storedOrder,
  storedProduct,
} from '../support/shop';
import { describePermissions, outcome } from './permissions';

const forBuyer = (input) => ({ allow: ['member'], others: 'notFound', input });
const unpaid = async ({ member, merchant }) => placeOrder(member, await addProduct(merchant));
const toShip = async ({ neighbour, merchant }) => ({
  ...(await paidOrder(neighbour, await addProduct(merchant))),
  cause: 'outOfStock',
});
const onSale = async ({ merchant }) => ({ ...(await addProduct(merchant)), reason: 'Unsafe' });
const sellerOf = ({ estateId, merchantId }) => ({ estateId, merchantId });

describePermissions('shop', {
  cancelOrder: forBuyer(unpaid),
  confirmReceipt: forBuyer(async ({ member, merchant }) =>
    shippedOrder(member, merchant, await addProduct(merchant)),
  ),
  payOrder: forBuyer(unpaid),
  placeOrder: {
    allow: signedIn,
    input: async ({ merchant }) => orderInput(await addProduct(merchant)),
  },
  describeShop: {
    allow: ['merchant'],
    input: ({ estateId }) => ({ estateId, name: 'Fruit', servicePhone: '' }),
  },
  saveProduct: { allow: ['merchant'], input: ({ merchant }) => productInput(merchant) },
  showProduct: { allow: ['merchant'], input: onSale },
  shipOrder: { allow: ['merchant'], input: toShip },
  refundOrder: { allow: ['merchant'], input: toShip },
  appointMerchant: {
    allow: ['manager'],
    createsOnly: true,
    input: ({ estateId }) => ({ estateId, phone: newPhone(), name: 'Bakery', language: 'en' }),
  },
  removeMerchant: {
    allow: ['manager'],
    input: async ({ estate }) => sellerOf(await estate.addMerchant()),
  },
  readMerchantPhone: { allow: office, reads: true, input: ({ merchant }) => sellerOf(merchant) },
  takeDownProduct: { allow: ['manager'], input: onSale },
  restoreProduct: {
    allow: ['manager'],
    async input(cast) {
      const product = await onSale(cast);
      await cast.manager.at()('shop', 'takeDownProduct', product);
      return product;
    },
  },
});

let estate, estateId, manager, merchant, buyer;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
  [merchant, buyer] = await Promise.all([estate.addMerchant(), newPerson()]);
});

const tries = (person, operation, input) => outcome(person.at()('shop', operation, input));
const isListed = async (product) => (await storedProduct(product)).listed;

describe('products', () => {
  test('a stock edit keeps what orders took meanwhile, and counts once if repeated', async () => {
    const product = await addProduct(merchant);
    const edit = editOf(product, { stockChange: 5 });
    await Promise.all([
      placeOrder(buyer, product, 3),
      merchant.at()('shop', 'saveProduct', edit),
      placeOrder(manager, product, 2),
    ]);
    await merchant.at()('shop', 'saveProduct', edit);
    expect(await stockOf(product)).toBe(10);
  });

  test("a merchant can touch neither another's product nor another's order", async () => {
    const product = await addProduct(merchant);
    const order = { ...(await paidOrder(buyer, product)), cause: 'outOfStock' };
    const rival = await estate.addMerchant();
    expect(await tries(rival, 'saveProduct', editOf(product, { priceFen: 1 }))).toBe('notFound');
    expect(await tries(rival, 'showProduct', { ...product, visible: false })).toBe('notFound');
    expect(await tries(rival, 'shipOrder', order)).toBe('notFound');
    expect(await tries(rival, 'refundOrder', order)).toBe('notFound');
  });

  test("photos are the merchant's own, and one that is dropped is withdrawn", async () => {
    const [first, second, foreign] = await Promise.all([
      storedPicture(merchant, 'product'),
      storedPicture(merchant, 'product'),
      storedPicture(buyer, 'avatar'),
    ]);
    const product = await addProduct(merchant, { photos: [first.id, second.id] });
    const save = (photos) => tries(merchant, 'saveProduct', editOf(product, { photos }));
    expect(await save([foreign.id])).toBe('fileGone');
    expect(await save([second.id])).toBe('ok');
    expect(await stored(`files/${first.id}`)).toMatchObject({ state: 'withdrawn' });
    expect(await stored(`files/${second.id}`)).toMatchObject({ state: 'ready', forgetAt: null });
  });

  test('only the manager brings back a product that was taken down', async () => {
    const product = await addProduct(merchant);
    await manager.at()('shop', 'takeDownProduct', { ...product, reason: 'No licence' });
    await merchant.at()('shop', 'showProduct', product);
    await merchant.at()('shop', 'saveProduct', editOf(product, { takenDown: null }));
    expect(await tries(buyer, 'placeOrder', orderInput(product))).toBe('notOnSale');
    await manager.at()('shop', 'restoreProduct', product);
    expect(await isListed(product)).toBe(true);
  });

  test('a full shop can edit, but not add', async () => {
    const full = await estate.addMerchant();
    const product = await addProduct(full);
    await db.doc(`merchants/${sellerIdOf(full)}`).update({ productCount: shopLimits.products });
    expect(await tries(full, 'saveProduct', productInput(full))).toBe('tooManyProducts');
    expect(await tries(full, 'saveProduct', editOf(product, { name: 'Pears' }))).toBe('ok');
  });
});

describe('merchants', () => {
  test('removal empties the shelves and refunds what is unshipped; a return restores', async () => {
    const leaver = await estate.addMerchant();
    const [product, hidden] = [
      await addProduct(leaver),
      await addProduct(leaver, { visible: false }),
    ];
    const waiting = await placeOrder(buyer, product);
    const paid = await paidOrder(buyer, product, 2);
    const shipped = await shippedOrder(buyer, leaver, product);

    await manager.at()('shop', 'removeMerchant', sellerOf(leaver));
    expect(await storedProduct(product)).toMatchObject({ listed: false, stock: 9 });
    expect(await Promise.all([waiting, paid, shipped].map(storedOrder))).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled', cancelled: { cause: 'shopClosed' } },
      { status: 'shipped' },
    ]);
    expect(await provider.refundsOf(paid.paymentId)).toEqual([3980]);
    expect(await tries(leaver, 'showProduct', product)).toBe('notAllowed');

    const appointment = { estateId, phone: leaver.phone, name: 'Back again', language: 'en' };
    expect(await tries(manager, 'appointMerchant', appointment)).toBe('ok');
    expect(await tries(manager, 'appointMerchant', appointment)).toBe('ok');
    expect(await tries(manager, 'appointMerchant', { ...appointment, name: 'Another' })).toBe(
      'alreadyMerchant',
    );
    expect([await isListed(product), await isListed(hidden)]).toEqual([true, false]);
  });

  test('the shelves follow a removal by themselves once the call has answered', async () => {
    const product = await addProduct(await estate.addMerchant());
    await manager.call('shop', 'removeMerchant', product);
    await expect.poll(() => isListed(product), { timeout: 20_000 }).toBe(false);
  });

  test('a return that overtakes the removal still has the open orders cancelled', async () => {
    const leaver = await estate.addMerchant();
    const product = await addProduct(leaver);
    const paid = await paidOrder(buyer, product);
    await db.doc(`merchants/${sellerIdOf(product)}`).update({ active: false, changing: true });
    const appointment = { estateId, phone: leaver.phone, name: 'Back again', language: 'en' };
    await manager.at()('shop', 'appointMerchant', appointment);
    expect([(await storedOrder(paid)).status, await isListed(product)]).toEqual([
      'cancelled',
      true,
    ]);
  });

  test('a removal that was cut off takes no orders, and the job finishes it', async () => {
    const product = await addProduct(await estate.addMerchant());
    const path = `merchants/${sellerIdOf(product)}`;
    await db.doc(path).update({ active: false, changing: true });
    expect(await tries(buyer, 'placeOrder', orderInput(product))).toBe('notOnSale');
    await runJob('followMerchants');
    expect([await isListed(product), (await stored(path)).changing]).toEqual([false, false]);
  });
});

describe('a deleted account', () => {
  const context = () => ({ ...runtime, now: Date.now() });

  async function afterErasing({ uid }) {
    await shop.erase(uid, context());
    await shop.erase(uid, context());
    const kept = ['merchants', 'products', 'orders', 'sales', 'payments', 'notices', 'audit'];
    return JSON.stringify(
      await Promise.all(kept.map((name) => storedWhere(name, 'estateId', estateId))),
    );
  }

  test("a buyer's orders stay without the person, and the unshipped are refunded", async () => {
    const leaver = await newPerson();
    const delivery = { address: randomId(), phone: leaver.phone, note: randomId() };
    const product = await addProduct(merchant);
    const paid = await paidOrder(leaver, product, 2, delivery);
    const shipped = await shippedOrder(leaver, merchant, product, delivery);
    await db.doc(`users/${leaver.uid}/addresses/0`).set({ address: delivery.address, phone: '' });
    expect(await shop.exportData(leaver.uid, context())).toMatchObject({
      orders: [{ delivery }, { delivery }],
      deliveryAddresses: [{ address: delivery.address }],
    });

    const left = await afterErasing(leaver);
    for (const trace of Object.values(delivery)) expect(left).not.toContain(trace);
    expect(Object.values(await shop.exportData(leaver.uid, context())).flat()).toEqual([]);
    expect(await stored(`buyers/${leaver.uid}`)).toBeUndefined();
    expect(await storedOrder(shipped)).toMatchObject({ status: 'shipped', totalFen: 1990 });
    expect(await provider.refundsOf(paid.paymentId)).toEqual([3980]);
    expect(await stockOf(product)).toBe(9);
  });

  test("a merchant's goods leave the shop, and their buyers keep their orders", async () => {
    const leaver = await estate.addMerchant();
    const [name, description] = [randomId(), randomId()];
    await leaver.at()('shop', 'describeShop', { estateId, name, servicePhone: leaver.phone });
    const photo = await storedPicture(leaver, 'product');
    const product = await addProduct(leaver, { description, photos: [photo.id] });
    const paid = await paidOrder(buyer, product);
    expect(await shop.exportData(leaver.uid, context())).toMatchObject({
      shops: [{ name }],
      products: [{ description }],
    });

    const left = await afterErasing(leaver);
    for (const trace of [name, description, leaver.phone, photo.id])
      expect(left).not.toContain(trace);
    expect(await storedOrder(paid)).toMatchObject({ status: 'cancelled', userId: buyer.uid });
    expect(await provider.refundsOf(paid.paymentId)).toEqual([1990]);
  });
});
