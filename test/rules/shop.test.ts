import { doc, getDocFromServer, setDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { sellerIdOf } from '../../domain/shop';
import { db } from '../../functions/src/shared/firebase';
import { office, signedIn } from '../support/cast';
import { newPerson } from '../support/people';
import { addProduct, paidOrder, placeOrder } from '../support/shop';
import { describeRules, isAllowed, readableBy } from './table';

const ofMerchant = ({ estateId, merchantId }) => [
  where('estateId', '==', estateId),
  where('merchantId', '==', merchantId),
];
const address = { address: '5 Canal Street', phone: '+8613800138000' };

const cast = describeRules({
  merchants: {
    allow: { get: signedIn, list: office },
    sample: ({ merchant, estateId }) => ({
      path: `merchants/${sellerIdOf(merchant)}`,
      filters: [where('estateId', '==', estateId)],
    }),
  },
  'products on sale': {
    allow: readableBy(signedIn),
    sample: async ({ merchant, estateId }) => ({
      path: `products/${(await addProduct(merchant)).productId}`,
      filters: [where('estateId', '==', estateId), where('listed', '==', true)],
      update: { stock: 500 },
    }),
  },
  'products that are hidden': {
    allow: readableBy(['merchant', ...office]),
    sample: async ({ merchant }) => ({
      path: `products/${(await addProduct(merchant, { visible: false })).productId}`,
      filters: ofMerchant(merchant),
      update: { listed: true },
    }),
  },
  'orders that are unpaid': {
    allow: readableBy(['member']),
    sample: async ({ merchant, member }) => ({
      path: `orders/${(await placeOrder(member, await addProduct(merchant))).orderId}`,
      filters: [where('userId', '==', member.uid)],
      update: { status: 'paid' },
    }),
  },
  'orders that are paid': {
    allow: { get: ['member', 'merchant'], list: ['merchant'] },
    sample: async ({ merchant, member }) => ({
      path: `orders/${(await paidOrder(member, await addProduct(merchant))).orderId}`,
      filters: [...ofMerchant(merchant), where('paidAt', '>', 0)],
      update: { status: 'shipped' },
    }),
  },
  sales: {
    allow: readableBy(['merchant', ...office]),
    sample: async ({ merchant, member }) => ({
      path: `sales/${(await paidOrder(member, await addProduct(merchant))).orderId}-sale`,
      filters: ofMerchant(merchant),
    }),
  },
  buyers: {
    allow: {},
    async sample({ merchant, member }) {
      await placeOrder(member, await addProduct(merchant));
      return { path: `buyers/${member.uid}`, update: { orderIds: [] } };
    },
  },
  addresses: {
    allow: {
      ...readableBy(['member']),
      create: ['member'],
      update: ['member'],
      delete: ['member'],
    },
    async sample({ member }) {
      const path = `users/${member.uid}/addresses/0`;
      await setDoc(doc(member.db, path), address);
      return { path };
    },
  },
});

const saves = (person, slot, saved) =>
  isAllowed(setDoc(doc(person.db, `users/${person.uid}/addresses/${slot}`), saved));

test.each([
  ['in an eleventh slot', '10', {}],
  ['that is empty', '1', { address: '' }],
  ['that is too long', '1', { address: '路'.repeat(121) }],
  ['with text for a number', '1', { phone: 'call me' }],
  ['with a field of its own', '1', { padding: 'x' }],
])('an address %s is refused', async (_, slot, change) => {
  expect(await saves(cast().member, slot, { ...address, ...change })).toBe(false);
});

test('the longest address is saved without a number, until the account is deleted', async () => {
  const person = await newPerson();
  const longest = { address: '路'.repeat(120), phone: '' };
  expect(await saves(person, '9', longest)).toBe(true);
  await db.doc(`access/${person.uid}`).delete();
  expect(await saves(person, '9', longest)).toBe(false);
});

test("neither a rival nor a removed merchant's old token reads a shop's records", async () => {
  const { estate, member, merchant: rival } = cast();
  const merchant = await estate.addMerchant();
  const product = await addProduct(merchant);
  const { orderId } = await paidOrder(member, product);
  await estate.manager.at()('shop', 'removeMerchant', product);
  const paths = [`orders/${orderId}`, `sales/${orderId}-sale`, `products/${product.productId}`];
  for (const path of paths) {
    for (const person of [rival, merchant])
      expect(await isAllowed(getDocFromServer(doc(person.db, path))), path).toBe(false);
  }
});
