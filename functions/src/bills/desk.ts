import { isOutstanding, oldestFirst, paymentLineOf } from '../../../domain/bills';
import { isRefusal, refuse } from '../../../domain/errors';
import { sumFen } from '../../../domain/money';
import { receiptNumberOf, settledAtTheOffice, type Settlement } from '../../../domain/settlements';
import { raiseNotice } from '../notices/raise';
import { closeOpenAttempts } from '../payments/start';
import { retryOnConflict } from '../shared/conflicts';
import { foundIn, snapshotsOf } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { batchChanging } from './batches';
import { reopenBills } from './payable';
import { bills, settlements } from './store';

type Bills = Handlers<'bills'>;

function detailsOf(settlement: Settlement) {
  const { building, unit, amountFen } = settlement;
  return { building, unit, amountFen, receiptNo: receiptNumberOf(settlement) };
}

export const settle: Bills['settle'] = (input, caller) =>
  retryOnConflict(async () => {
    const { estateId, householdId, settlementId, method, reference, shownFen } = input;
    const { now, audit } = caller;
    const [stored, snapshots] = await Promise.all([
      settlements.doc(settlementId).get(),
      snapshotsOf(bills, input.billIds),
    ]);
    const covered = snapshots.map((snapshot) => foundIn(estateId, snapshot)).sort(oldestFirst);
    if (covered.some((bill) => bill.householdId !== householdId)) refuse('notFound');
    if (stored.exists) {
      const same = stored.get('amountFen') === shownFen && stored.get('method') === method;
      if (same && covered.every((bill) => bill.settlementId === settlementId)) return;
      refuse('alreadySaved');
    }

    const lines = covered.map(paymentLineOf);
    const amountFen = sumFen(lines);
    if (!covered.every(isOutstanding) || amountFen !== shownFen) refuse('owedChanged');
    // Someone may be paying these online. If they have, the commit fails and the next try refuses.
    await closeOpenAttempts(snapshots, caller).catch((error: unknown) => {
      // A provider that is down must not shut the desk. Money that still comes is refunded.
      if (!isRefusal(error, 'providerUnavailable')) throw error;
    });

    const { building, unit } = covered[0] ?? refuse('noBillsChosen');
    const settlement: Settlement = {
      id: settlementId,
      estateId,
      householdId,
      building,
      unit,
      method,
      reference,
      lines,
      amountFen,
      settledAt: now,
      reversedAt: null,
      reversalReason: null,
    };
    const batch = await batchChanging(snapshots, {
      status: 'void',
      voidReason: settledAtTheOffice,
      settlementId,
      settledBy: method,
      closedAt: now,
    });
    batch.create(stored.ref, settlement);
    const values = { settlementId, amountFen };
    raiseNotice(batch, { estateId, householdId }, { kind: 'billsSettled', values }, now);
    audit(batch, detailsOf(settlement));
    await batch.commit();
  });

export const reverseSettlement: Bills['reverseSettlement'] = (input, { now, audit }) =>
  db.runTransaction(async (transaction) => {
    const { estateId, settlementId, reason } = input;
    const ref = settlements.doc(settlementId);
    const settlement = foundIn(estateId, await transaction.get(ref));
    const { householdId, amountFen, reversedAt } = settlement;
    if (reversedAt !== null) return;

    await reopenBills(transaction, settlement, now);
    transaction.update(ref, { reversedAt: now, reversalReason: reason });
    const values = { settlementId, amountFen, reason };
    raiseNotice(
      transaction,
      { estateId, householdId },
      { kind: 'settlementReversed', values },
      now,
    );
    audit(transaction, { ...detailsOf(settlement), reason });
  });
