import { z } from 'zod';
import type { QrBalance } from '../bills';
import { reports } from '../books';
import { because } from '../errors';
import { amountFen, day, freshId, id, language } from '../fields';
import { maxPaymentLines, type Checkout } from '../payments';
import { billFields, settlementFields, voidReason } from './billFields';
import { runOperations, type RunRefusal } from './billRuns';
import { returns, type AreaContract } from './operation';
import { attempt } from './payments';

export type BillRefusal =
  | RunRefusal
  | 'noItems'
  | 'tooManyItems'
  | 'billVoid'
  | 'billPaid'
  | 'qrRetired'
  | 'noBillsChosen'
  | 'owedChanged'
  | 'lastDayFirst'
  | 'reportTooLong';

/** The days bound payments and refunds. Arrears are always as they stand now. */
export const reportFields = z
  .object({ report: z.enum(reports), from: day, to: day })
  .refine(({ report, from, to }) => report === 'arrears' || from <= to, {
    ...because('lastDayFirst'),
    path: ['to'],
  });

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
  /** Records cash or a transfer that the office took for some of a household's bills. */
  settle: {
    who: 'office',
    input: settlementFields.extend({
      estateId: id,
      householdId: id,
      settlementId: freshId,
      billIds: z.array(id).min(1, because('noBillsChosen')).max(maxPaymentLines),
      shownFen: attempt.shape.shownFen,
    }),
  },
  reverseSettlement: {
    who: 'manager',
    input: z.object({ estateId: id, settlementId: id, reason: voidReason }),
  },
  /** A large estate takes several calls: each gives the `after` for the next, and the last null. */
  remind: {
    who: 'office',
    input: z.object({ estateId: id, after: id.nullable() }),
    result: returns<{ reminded: number; after: string | null }>(),
  },
  exportReport: {
    who: 'office',
    input: reportFields.safeExtend({ estateId: id, language }),
    result: returns<{ base64: string; rowCount: number }>(),
  },
  ...runOperations,
} satisfies AreaContract;
