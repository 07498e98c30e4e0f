import { isListed } from '../../../domain/shop';
import type { Context, FollowUp } from '../shared/area';
import { commitPages } from '../shared/bulk';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found } from '../shared/documents';
import { db } from '../shared/firebase';
import { cancelUnshipped } from './cancel';
import { merchants, orders, products, ofSeller } from './store';

/**
 * Makes a merchant's products and open orders follow their appointment or removal. That is too much
 * for one commit, so the merchant stays marked as `changing` until all of it is done.
 */
const followRole = (sellerId: string, context: Context) =>
  retryOnConflict(async () => {
    const snapshot = await merchants.doc(sellerId).get();
    const merchant = found(snapshot);
    const goods = ofSeller(products, merchant).select('visible', 'takenDown', 'listed');
    await commitPages(goods, (batch, page) => {
      for (const product of page) {
        const { visible, takenDown, listed: before } = product.data();
        const listed = isListed({ visible, takenDown }, merchant);
        if (listed !== before) writeIfUnchanged(batch, product, { listed });
      }
    });
    if (!merchant.active) await cancelUnshipped(ofSeller(orders, merchant), 'shopClosed', context);
    await writeIfUnchanged(db.batch(), snapshot, { changing: false }).commit();
  });

export const followMerchant: FollowUp = { name: 'followMerchant', run: followRole };

/** Finishes the appointments and removals that were cut off. */
export async function followMerchants(context: Context) {
  const { docs } = await merchants.where('changing', '==', true).get();
  for (const { id } of docs) await followRole(id, context);
}
