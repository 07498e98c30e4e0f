import { refuse } from '../../../domain/errors';
import type { Quote } from '../payments/payable';
import { startPayment } from '../payments/start';
import type { Handlers } from '../shared/operations';
import { boughtBy, orders } from './store';

export const payOrder: Handlers<'shop'>['payOrder'] = (input, caller) => {
  async function quote(): Promise<Quote> {
    const snapshot = await orders.doc(input.orderId).get();
    const { id, estateId, merchantId, number, lines, status, dueAt } = boughtBy(
      caller.uid,
      snapshot,
    );
    if (status !== 'created') refuse(status === 'cancelled' ? 'orderCancelled' : 'orderPaid');
    // The deadline holds whether or not the expiry job has come by.
    if (dueAt === null || dueAt <= caller.now) refuse('orderCancelled');
    return {
      purpose: 'order',
      estateId,
      // What someone buys is not their household's business.
      householdId: null,
      payee: { kind: 'merchant', id: merchantId },
      reference: number,
      lines: lines.map(({ name, qty, priceFen }) => ({
        itemId: id,
        title: `${name} × ${qty}`,
        amountFen: qty * priceFen,
      })),
      items: [snapshot],
      expiresAt: dueAt,
    };
  }
  return startPayment(input, caller.uid, quote, caller);
};
