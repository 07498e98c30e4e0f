import type { DocumentSnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import type { Payment } from '../../../domain/payments';

/** "How much": what an area says is owed right now. */
export interface Quote extends Pick<
  Payment,
  'purpose' | 'estateId' | 'householdId' | 'payee' | 'reference' | 'lines'
> {
  /** The documents behind the lines, as they were read. The payment starts only if they still are. */
  items: DocumentSnapshot<{ attemptId: string | null }>[];
  /** When the offer ends, if that is sooner than a payment's usual life. */
  expiresAt?: number;
  /** Adds to the commit that starts the payment. */
  alsoWrite?: (batch: WriteBatch) => unknown;
}

/** "What happens once paid". */
export interface Payable {
  /**
   * The batch that settles all that the payment covers, provided that it is still as it was read.
   * Null if any of it is no longer payable.
   */
  apply(payment: Payment, now: number): Promise<WriteBatch | null>;
  /** Takes an applied payment back, in a transaction that has written nothing yet. */
  undo(transaction: Transaction, payment: Payment, now: number): Promise<void>;
}

/** The id of the order or the stay that every line of a payment names. */
export const soleItemOf = ({ lines }: Payment) => lines[0]?.itemId ?? refuse('notFound');
