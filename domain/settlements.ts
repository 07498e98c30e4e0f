import { wallClock } from './dates';
import type { Address } from './households';
import type { PaymentLine } from './payments';

export const settlementMethods = ['cash', 'transfer'] as const;
export type SettlementMethod = (typeof settlementMethods)[number];

/** Only the provider's word makes a bill paid, so money taken at the desk voids it with this reason. */
export const settledAtTheOffice = 'settled at the office';

/** The receipt for cash or a bank transfer that the office took. */
export interface Settlement extends Address {
  id: string;
  estateId: string;
  householdId: string;
  method: SettlementMethod;
  /** The bank's reference for a transfer, or the number of a paper voucher. */
  reference: string;
  lines: PaymentLine[];
  amountFen: number;
  settledAt: number;
  /** Set when a manager took it back, which reopened its bills. */
  reversedAt: number | null;
  reversalReason: string | null;
}

/** Short enough to read out over the phone. */
export const receiptNumberOf = ({ id, settledAt }: Pick<Settlement, 'id' | 'settledAt'>) =>
  `${wallClock(settledAt).format('YYYYMMDD')}-${id.slice(0, 8).toUpperCase()}`;
