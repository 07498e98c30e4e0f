import { z } from 'zod';
import { billLimits, billTypes, type QrBalance } from '../bills';
import { because } from '../errors';
import { amountFen, day, freshId, id, month, text } from '../fields';
import type { Checkout } from '../payments';
import { returns, type AreaContract } from './operation';
import { attempt } from './payments';

export type BillRefusal = 'noItems' | 'tooManyItems' | 'billVoid' | 'billPaid' | 'qrRetired';

/** A bill's fields. The form reads amounts as typed yuan, and the call as fen. */
export const billFields = <Amount extends z.ZodType<number>>(amount: Amount) =>
  z.object({
    householdId: id,
    type: z.enum(billTypes),
    title: text(billLimits.title),
    period: month.nullable(),
    dueDate: day,
    items: z
      .array(z.object({ name: text(billLimits.title), amountFen: amount }))
      .min(1, because('noItems'))
      .max(billLimits.items, because('tooManyItems')),
  });

export const voidReason = text(billLimits.reason);
export const payQrToken = z.string().regex(/^[\w-]{1,64}$/, because('qrRetired'));

export const bills = {
  issue: {
    who: 'office',
    input: billFields(amountFen).extend({ estateId: id, billId: freshId }),
  },
  void: {
    who: 'office',
    input: z.object({ estateId: id, billId: id, reason: voidReason }),
  },
  payOne: {
    who: 'member',
    input: attempt.extend({ householdId: id, billId: id }),
    result: returns<Checkout>(),
  },
  payAll: {
    who: 'member',
    input: attempt.extend({ householdId: id }),
    result: returns<Checkout>(),
  },
  readQr: {
    who: 'signedIn',
    input: z.object({ token: payQrToken }),
    result: returns<QrBalance>(),
  },
  payQr: {
    who: 'signedIn',
    input: attempt.extend({ token: payQrToken }),
    result: returns<Checkout>(),
  },
} satisfies AreaContract;
