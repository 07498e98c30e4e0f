import { z } from 'zod';
import { billLimits, billTypes } from '../bills';
import { because } from '../errors';
import { day, id, month, optionalText, text } from '../fields';
import { settlementMethods } from '../settlements';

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

export const settlementFields = z.object({
  method: z.enum(settlementMethods),
  reference: optionalText(billLimits.reference),
});
