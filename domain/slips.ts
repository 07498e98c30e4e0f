import type { Bill } from './bills';

/** How many bills a slip has room to name. */
export const billsOnSlip = 4;

interface Addressed {
  /** The household's. */
  id: string;
  unit: string;
}

export interface InviteSlip extends Addressed {
  code: string;
}

export interface PaymentSlip extends Addressed {
  payQrToken: string;
  totalFen: number;
  billCount: number;
  /** The oldest few. */
  bills: Pick<Bill, 'title' | 'period' | 'totalFen'>[];
}

export type Slip = InviteSlip | PaymentSlip;
