import { isDeepStrictEqual } from 'node:util';
import { billStatuses, owingStatus, type Bill } from '../../../domain/bills';
import { refuse } from '../../../domain/errors';
import type { Household } from '../../../domain/households';
import { sumFen } from '../../../domain/money';
import { move } from '../../../domain/status';
import { households } from '../households/store';
import { raiseNotice } from '../notices/raise';
import { isConflict } from '../shared/conflicts';
import { foundIn, type Writer } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { bills } from './store';

type Bills = Handlers<'bills'>;
export type BillTerms = Pick<Bill, 'id' | 'type' | 'title' | 'period' | 'items' | 'dueDate'>;

export const newBill = (household: Household, terms: BillTerms, now: number): Bill => ({
  ...terms,
  estateId: household.estateId,
  householdId: household.id,
  building: household.building,
  unit: household.unit,
  totalFen: sumFen(terms.items),
  status: owingStatus(terms.dueDate, now),
  issuedAt: now,
  attemptId: null,
  paymentId: null,
  paidAt: null,
  voidReason: null,
  closedAt: null,
});

/** Tells the household of a new bill. The notice takes the bill's id, so there is only one. */
export function announceBill(writer: Writer, bill: Bill) {
  const { id, estateId, householdId, title, totalFen, dueDate } = bill;
  const content = { kind: 'billIssued', values: { billId: id, title, totalFen, dueDate } } as const;
  return raiseNotice(writer, { estateId, householdId }, content, bill.issuedAt, id);
}

export const issue: Bills['issue'] = async (input, { now, audit }) => {
  const { estateId, householdId, billId, ...terms } = input;
  const household = foundIn(estateId, await households.doc(householdId).get());
  const bill = newBill(household, { id: billId, ...terms }, now);

  const batch = db.batch().create(bills.doc(billId), bill);
  announceBill(batch, bill);
  const { building, unit, title, totalFen } = bill;
  audit(batch, { building, unit, title, amountFen: totalFen });
  try {
    await batch.commit();
  } catch (error) {
    const stored = isConflict(error) && (await bills.doc(billId).get()).data();
    if (!stored) throw error;
    // A repeat is harmless, but a repeat with edits must not pass for saved.
    if (!isDeepStrictEqual({ ...stored, ...terms, householdId }, stored)) refuse('alreadySaved');
  }
};

export const voidBill: Bills['void'] = ({ estateId, billId, reason }, { now, audit }) =>
  db.runTransaction(async (transaction) => {
    const bill = foundIn(estateId, await transaction.get(bills.doc(billId)));
    if (bill.status === 'void') return;
    if (bill.status === 'paid') refuse('billPaid');

    const { householdId, building, unit, title } = bill;
    const status = move(billStatuses, bill.status, 'void');
    transaction.update(bills.doc(billId), { status, voidReason: reason, closedAt: now });
    const values = { billId, title, reason };
    raiseNotice(transaction, { estateId, householdId }, { kind: 'billVoided', values }, now);
    audit(transaction, { building, unit, title, amountFen: bill.totalFen, reason });
  });
