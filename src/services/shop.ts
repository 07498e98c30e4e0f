import {
  count,
  deleteDoc,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  sum,
  where,
} from 'firebase/firestore';
import { refuse } from '../../domain/errors';
import {
  orderStatuses,
  sellerIdOf,
  shopLimits,
  type Merchant,
  type Order,
  type OrderStatus,
  type Product,
  type SalesEntry,
  type SavedAddress,
  type Seller,
} from '../../domain/shop';
import { keywordFor, type Browsing } from '../../domain/shopSearch';
import { collectionAt, docAt } from './backend';
import { call } from './call';
import { livePages } from './live/pages';
import { countOf, fetched, liveDoc, liveList, plainDoc, refetched } from './live/sources';
import { whileOnline } from './network';

const ofSeller = (path: string, { estateId, merchantId }: Seller) =>
  query(
    collectionAt(path),
    where('estateId', '==', estateId),
    where('merchantId', '==', merchantId),
  );

// Merchants

export const merchantOf = (seller: Seller) =>
  liveDoc<Merchant>(`merchants/${sellerIdOf(seller)}`, { mirrored: true });

export const merchantsIn = (estateId: string) =>
  livePages<Merchant>(`merchantsIn:${estateId}`, () =>
    query(
      collectionAt('merchants'),
      where('estateId', '==', estateId),
      orderBy('active', 'desc'),
      orderBy('appointedAt'),
    ),
  );

export const merchantPhone = ({ estateId, merchantId }: Seller) =>
  fetched(`merchantPhone:${estateId}:${merchantId}`, () =>
    call('shop', 'readMerchantPhone', { estateId, merchantId }),
  );

// Products

const onSale = () => query(collectionAt('products'), where('listed', '==', true));
const foundBy = (keyword: string) => [
  where('keywords', 'array-contains', keyword),
  orderBy('createdAt', 'desc'),
];

export function shelfOf(estateId: string, browsing: Browsing) {
  const keyword = keywordFor(browsing);
  return livePages<Product>(
    `shelfOf:${estateId}:${keyword}`,
    () => query(onSale(), where('estateId', '==', estateId), ...foundBy(keyword)),
    { mirrored: !browsing.search, pageSize: 16 },
  );
}

/** A query, so that a product that was hidden is left out, where reading it by id would fail. */
export const stillOnSale = (productIds: string[]) =>
  liveList<Product>(`stillOnSale:${productIds.join()}`, () =>
    query(onSale(), where('id', 'in', productIds)),
  );

export function productsOf(seller: Seller, search: string) {
  const keyword = keywordFor({ category: 'all', search });
  return livePages<Product>(`productsOf:${sellerIdOf(seller)}:${keyword}`, () =>
    query(ofSeller('products', seller), ...foundBy(keyword)),
  );
}

export const productById = (productId: string) => liveDoc<Product>(`products/${productId}`);

// Orders

const boughtBy = (uid: string, statuses: string[]) =>
  query(
    collectionAt('orders'),
    where('userId', '==', uid),
    where('status', 'in', statuses),
    orderBy('createdAt', 'desc'),
  );

export const ordersOf = (uid: string, status: OrderStatus | 'all') =>
  livePages<Order>(
    `ordersOf:${uid}:${status}`,
    () => boughtBy(uid, status === 'all' ? Object.keys(orderStatuses) : [status]),
    { mirrored: status === 'all', pageSize: 15 },
  );

/** The latest orders that wait for the buyer to pay, or to confirm receipt. */
export const ordersAwaiting = (uid: string) =>
  liveList<Order>(
    `ordersAwaiting:${uid}`,
    () => query(boughtBy(uid, ['created', 'shipped']), limit(2)),
    { mirrored: true },
  );

export const orderById = (orderId: string, uid: string) =>
  liveDoc<Order>(`orders/${orderId}`, { listedIn: [ordersOf(uid, 'all'), ordersAwaiting(uid)] });

// The rules show a merchant only the orders that were paid.
const soldBy = (seller: Seller, status: OrderStatus, latest: keyof Order = 'paidAt') =>
  query(
    ofSeller('orders', seller),
    where('status', '==', status),
    where('paidAt', '>', 0),
    orderBy(latest, 'desc'),
  );

export const ordersFor = (seller: Seller, status: OrderStatus) =>
  livePages<Order>(`ordersFor:${sellerIdOf(seller)}:${status}`, () => soldBy(seller, status));

/** An order joins the count with a sale, and leaves it with a refund or a shipment. */
export const unshippedCount = (seller: Seller) =>
  refetched(
    `unshippedCount:${sellerIdOf(seller)}`,
    () => [
      query(ofSeller('sales', seller), orderBy('at', 'desc'), limit(3)),
      query(soldBy(seller, 'shipped', 'shippedAt'), limit(3)),
    ],
    () => countOf(soldBy(seller, 'paid')),
  );

// Statements

/** From the first instant up to, but not including, the second. */
export type Period = [from: number, until: number];

const enteredIn = (seller: Seller, [from, until]: Period) =>
  query(
    ofSeller('sales', seller),
    where('at', '>=', from),
    where('at', '<', until),
    orderBy('at', 'desc'),
  );

export const salesIn = (seller: Seller, period: Period) =>
  livePages<SalesEntry>(`salesIn:${sellerIdOf(seller)}:${period}`, () => enteredIn(seller, period));

export const fetchSalesIn = async (seller: Seller, period: Period) =>
  (await getDocsFromServer(enteredIn(seller, period))).docs.map(plainDoc<SalesEntry>);

export function takingsIn(seller: Seller, period: Period) {
  async function totalOf(kind: SalesEntry['kind']) {
    const entries = query(enteredIn(seller, period), where('kind', '==', kind));
    const totals = await getAggregateFromServer(entries, { count: count(), fen: sum('amountFen') });
    return totals.data();
  }
  return refetched(
    `takingsIn:${sellerIdOf(seller)}:${period}`,
    () => [query(enteredIn(seller, period), limit(3))],
    async () => {
      const [sold, refunded] = await Promise.all([totalOf('sale'), totalOf('refund')]);
      return { sold, refunded };
    },
  );
}

// Addresses

const addressesPath = (uid: string) => `users/${uid}/addresses`;

export const addressesOf = (uid: string) =>
  liveList<SavedAddress>(`addressesOf:${uid}`, () => collectionAt(addressesPath(uid)), {
    mirrored: true,
  });

export function freeSlotAmong(saved: SavedAddress[]) {
  const slots = Array.from({ length: shopLimits.addresses }, (_, slot) => String(slot));
  return slots.find((slot) => saved.every(({ id }) => id !== slot)) ?? refuse('tooManyAddresses');
}

export const saveAddress = (uid: string, { id, address, phone }: SavedAddress) =>
  whileOnline(setDoc(docAt(`${addressesPath(uid)}/${id}`), { address, phone }));

export const deleteAddress = (uid: string, id: string) =>
  whileOnline(deleteDoc(docAt(`${addressesPath(uid)}/${id}`)));
