import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Bill } from '../../../domain/bills';
import { refuse } from '../../../domain/errors';
import { raiseNotice } from '../notices/raise';
import { retryOnConflict } from '../shared/conflicts';
import { found, foundIn } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { batchChanging } from './batches';
import { bills } from './store';

/** A batch that voids outstanding bills, and tells each household why. */
export async function batchVoiding(
  snapshots: DocumentSnapshot<Bill>[],
  reason: string,
  now: number,
) {
  const batch = await batchChanging(snapshots, {
    status: 'void',
    voidReason: reason,
    closedAt: now,
  });
  for (const { id: billId, estateId, householdId, title } of snapshots.map(found)) {
    const values = { billId, title, reason };
    raiseNotice(batch, { estateId, householdId }, { kind: 'billVoided', values }, now);
  }
  return batch;
}

export const voidBill: Handlers<'bills'>['void'] = ({ estateId, billId, reason }, { now, audit }) =>
  retryOnConflict(async () => {
    const snapshot = await bills.doc(billId).get();
    const { status, settlementId, building, unit, title, totalFen } = foundIn(estateId, snapshot);
    if (status === 'paid' || settlementId) refuse('billPaid');
    if (status === 'void') return;

    const batch = await batchVoiding([snapshot], reason, now);
    audit(batch, { building, unit, title, amountFen: totalFen, reason });
    await batch.commit();
  });
