import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { oldestFirst, paymentLineOf, type Bill } from '../../../domain/bills';
import { refuse } from '../../../domain/errors';
import type { Quote } from '../payments/payable';
import { startPayment } from '../payments/start';
import { found } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { bills, outstandingOf } from './store';

type Bills = Handlers<'bills'>;

export function quoteFor(snapshots: DocumentSnapshot<Bill>[]): Quote {
  const covered = snapshots.map(found).sort(oldestFirst);
  const { estateId, householdId, building, unit } = covered[0] ?? refuse('nothingOwed');
  return {
    purpose: 'bills',
    estateId,
    householdId,
    payee: { kind: 'estate', id: estateId },
    reference: `${building} · ${unit}`,
    lines: covered.map(paymentLineOf),
    items: snapshots,
  };
}

export const owedBy = async (householdId: string) => (await outstandingOf(householdId).get()).docs;

export const payAll: Bills['payAll'] = (input, caller) =>
  startPayment(input, caller.uid, () => owedBy(input.householdId).then(quoteFor), caller);

export const payOne: Bills['payOne'] = (input, caller) => {
  async function quote() {
    const snapshot = await bills.doc(input.billId).get();
    const { householdId, status, settlementId } = found(snapshot);
    if (householdId !== input.householdId) refuse('notFound');
    if (status === 'paid' || settlementId) refuse('billPaid');
    if (status === 'void') refuse('billVoid');
    return quoteFor([snapshot]);
  }
  return startPayment(input, caller.uid, quote, caller);
};
