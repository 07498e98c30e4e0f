import { z } from 'zod';
import { because } from '../errors';
import { amountFen, freshId, id, language, optionalText, text, typed, typedPhone } from '../fields';
import { fileIds } from '../files';
import { maxAmountFen } from '../money';
import type { Checkout } from '../payments';
import { parsePhone } from '../phone';
import { categories, merchantCauses, parseCount, shopLimits, totalFenOf } from '../shop';
import { returns, type AreaContract } from './operation';
import { attempt } from './payments';

export type ShopRefusal =
  | 'badQuantity'
  | 'badStock'
  | 'emptyOrder'
  | 'cartFull'
  | 'repeatedProduct'
  | 'orderTooLarge'
  | 'mixedMerchants'
  | 'notOnSale'
  | 'soldOut'
  | 'fewLeft'
  | 'priceChanged'
  | 'tooManyUnpaid'
  | 'orderPaid'
  | 'orderCancelled'
  | 'tooManyProducts'
  | 'tooManyAddresses'
  | 'alreadyMerchant';

const optionalPhone = optionalText(100)
  .refine((phone) => !phone || parsePhone(phone), because('badPhone'))
  .transform((phone) => parsePhone(phone) ?? '');

export const addressFields = z.object({ address: text(shopLimits.address), phone: optionalPhone });
export const deliveryFields = addressFields.extend({ note: optionalText(shopLimits.note) });
export const shopFields = z.object({ name: text(shopLimits.name), servicePhone: optionalPhone });
export const appointmentFields = z.object({ name: text(shopLimits.name), phone: typedPhone });
export const takeDownReason = text(shopLimits.note);
export const merchantCause = z.enum(merchantCauses, because('required'));

/** The form adds price, stock and photos as they are typed, and the call as they are stored. */
export const productFields = z.object({
  name: text(shopLimits.name),
  description: optionalText(shopLimits.description),
  category: z.enum(categories, because('required')),
  visible: z.boolean(),
});

const between = (min: number, max: number, code: ShopRefusal) =>
  z.int(because(code)).min(min, because(code)).max(max, because(code));

export const typedStock = typed(parseCount, 'badStock').pipe(
  between(0, shopLimits.stock, 'badStock'),
);

const quantity = between(1, shopLimits.quantity, 'badQuantity');

/** Each line carries the price that the buyer was shown, which the server only compares. */
const lines = z
  .array(z.object({ productId: id, qty: quantity, priceFen: amountFen }))
  .min(1, because('emptyOrder'))
  .max(shopLimits.lines, because('cartFull'))
  .refine(
    (all) => new Set(all.map((line) => line.productId)).size === all.length,
    because('repeatedProduct'),
  )
  .refine((all) => totalFenOf(all) <= maxAmountFen, because('orderTooLarge'));

const seller = z.object({ estateId: id, merchantId: id });
const product = z.object({ estateId: id, productId: id });
const ownOrder = z.object({ orderId: id });
const soldOrder = ownOrder.extend({ estateId: id });

export const shop = {
  placeOrder: {
    who: 'signedIn',
    input: seller.extend({ orderId: freshId, lines, ...deliveryFields.shape }),
  },
  payOrder: {
    who: 'signedIn',
    input: attempt.extend(ownOrder.shape),
    result: returns<Checkout>(),
  },
  cancelOrder: { who: 'signedIn', input: ownOrder },
  confirmReceipt: { who: 'signedIn', input: ownOrder },

  describeShop: { who: 'merchant', input: shopFields.extend({ estateId: id }) },
  saveProduct: {
    who: 'merchant',
    input: productFields.extend({
      estateId: id,
      productId: freshId,
      priceFen: amountFen,
      photos: fileIds(shopLimits.photos),
      editId: freshId,
      stockChange: between(-shopLimits.stock, shopLimits.stock, 'badStock'),
    }),
  },
  showProduct: { who: 'merchant', input: product.extend({ visible: z.boolean() }) },
  shipOrder: { who: 'merchant', input: soldOrder },
  refundOrder: { who: 'merchant', input: soldOrder.extend({ cause: merchantCause }) },

  appointMerchant: {
    who: 'manager',
    input: appointmentFields.extend({ estateId: id, language }),
    result: returns<{ merchantId: string }>(),
  },
  removeMerchant: { who: 'manager', input: seller },
  readMerchantPhone: { who: 'office', input: seller, result: returns<{ phone: string }>() },
  takeDownProduct: { who: 'manager', input: product.extend({ reason: takeDownReason }) },
  restoreProduct: { who: 'manager', input: product },
} satisfies AreaContract;
