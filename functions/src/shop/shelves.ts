import { isListed, type Seller } from '../../../domain/shop';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { docsOf, found, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { cancelUnshipped } from './cancel';
import { merchantOf, merchants, orders, products, ofSeller } from './store';

/**
 * Makes a merchant's products and open orders follow their appointment or removal. That is too much
 * for one commit, so the merchant stays marked as `changing` until all of it is done.
 */
export const followMerchant = (seller: Seller, context: Context) =>
  retryOnConflict(async () => {
    const snapshot = await merchantOf(seller).get();
    const merchant = found(snapshot);
    const goods = ofSeller(products, seller).select('visible', 'takenDown', 'listed');
    for await (const page of pagesOf(goods, 500)) {
      const batch = db.batch();
      for (const product of page) {
        const { visible, takenDown, listed: before } = product.data();
        const listed = isListed({ visible, takenDown }, merchant);
        if (listed !== before) writeIfUnchanged(batch, product, { listed });
      }
      await batch.commit();
    }
    if (!merchant.active) await cancelUnshipped(ofSeller(orders, seller), 'shopClosed', context);
    await writeIfUnchanged(db.batch(), snapshot, { changing: false }).commit();
  });

/** Finishes the appointments and removals that were cut off. */
export async function followMerchants(context: Context) {
  for (const merchant of docsOf(await merchants.where('changing', '==', true).get())) {
    await followMerchant(merchant, context);
  }
}
