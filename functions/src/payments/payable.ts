import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Payment } from '../../../domain/payments';
import { found } from '../shared/documents';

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

/** "What happens once paid". Both steps run in a transaction that has written nothing yet. */
export interface Payable {
  /** Settles all that the payment covers. If any of it is no longer payable, writes nothing. */
  apply(transaction: Transaction, payment: Payment, now: number): Promise<boolean>;
  /** Takes an applied payment back, since it is being refunded. */
  undo(transaction: Transaction, payment: Payment, now: number): Promise<void>;
}

export async function itemsOf<Item extends DocumentData>(
  transaction: Transaction,
  collection: CollectionReference<Item, Item>,
  { lines }: Pick<Payment, 'lines'>,
) {
  const snapshots = await transaction.getAll(...lines.map(({ itemId }) => collection.doc(itemId)));
  return snapshots.map(found);
}
