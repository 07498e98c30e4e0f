import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import {
  sellerIdOf,
  type Merchant,
  type Order,
  type Product,
  type SalesEntry,
  type SavedAddress,
  type Seller,
} from '../../../domain/shop';
import { collectionOf, found, foundIn } from '../shared/documents';

export const merchants = collectionOf<Merchant>('merchants');
export const products = collectionOf<Product>('products');
export const orders = collectionOf<Order>('orders');
export const sales = collectionOf<SalesEntry>('sales');

/** The orders that may still be unpaid. Each new one rewrites it, so the limit holds in a race. */
export interface Buyer {
  orderIds: string[];
}

export const buyers = collectionOf<Buyer>('buyers');

export const merchantOf = (seller: Seller) => merchants.doc(sellerIdOf(seller));
export const addressesOf = (uid: string) => collectionOf<SavedAddress>(`users/${uid}/addresses`);

export const ofSeller = <Doc extends Seller>(all: Query<Doc, Doc>, seller: Seller) =>
  all.where('estateId', '==', seller.estateId).where('merchantId', '==', seller.merchantId);

/** Someone else's order is refused just as a missing one is. */
export function boughtBy(uid: string, snapshot: DocumentSnapshot<Order>) {
  const order = found(snapshot);
  return order.userId === uid ? order : refuse('notFound');
}

/** So is another merchant's order or product. */
export function soldBy<Doc extends Seller>(seller: Seller, snapshot: DocumentSnapshot<Doc>) {
  const doc = foundIn(seller.estateId, snapshot);
  return doc.merchantId === seller.merchantId ? doc : refuse('notFound');
}
