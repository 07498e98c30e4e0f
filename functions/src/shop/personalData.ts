import type { Merchant } from '../../../domain/shop';
import type { Context } from '../shared/area';
import { writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { cancelUnshipped } from './cancel';
import { followMerchant } from './shelves';
import {
  addressesOf,
  buyers,
  merchantOf,
  merchants,
  ofSeller,
  orders,
  products,
  sales,
} from './store';

const ordersOf = (uid: string) => orders.where('userId', '==', uid);
const shopsOf = (uid: string) => merchants.where('merchantId', '==', uid);

async function eraseBuyer(uid: string, context: Context) {
  // Without its address an order cannot be delivered, so its money goes back first.
  await cancelUnshipped(ordersOf(uid), 'buyerLeft', context);
  await Promise.all([
    writeEach(ordersOf(uid).select(), (writer, { ref }) =>
      writer.update(ref, { userId: null, delivery: null }),
    ),
    db.recursiveDelete(addressesOf(uid)),
    buyers.doc(uid).delete(),
  ]);
}

async function eraseShop(merchant: Merchant, context: Context) {
  const closed = { name: '', servicePhone: '', active: false, changing: true, productCount: 0 };
  await merchantOf(merchant).update(closed);
  // Open orders return their stock, so they end before the products go.
  await followMerchant.run(merchant.id, context);
  await Promise.all([
    writeEach(ofSeller(products, merchant).select(), (writer, { ref }) => writer.delete(ref)),
    writeEach(ofSeller(orders, merchant), (writer, order) =>
      writer.update(order.ref, {
        lines: order.data().lines.map((line) => ({ ...line, photoId: null })),
      }),
    ),
  ]);
}

export async function erase(uid: string, context: Context) {
  await eraseBuyer(uid, context);
  for (const merchant of docsOf(await shopsOf(uid).get())) await eraseShop(merchant, context);
}

export async function exportData(uid: string) {
  const [bought, deliveryAddresses, shops, offered, sold] = await Promise.all([
    ordersOf(uid).get().then(docsOf),
    addressesOf(uid).get().then(docsOf),
    shopsOf(uid).get().then(docsOf),
    products.where('merchantId', '==', uid).get().then(docsOf),
    sales.where('merchantId', '==', uid).get().then(docsOf),
  ]);
  return { orders: bought, deliveryAddresses, shops, products: offered, sales: sold };
}
