import { bookingMonth, openState, type Bill } from '../../../domain/bills';
import type { Household } from '../../../domain/households';
import { sumFen } from '../../../domain/money';
import { households } from '../households/store';
import { raiseNotice } from '../notices/raise';
import { isConflict } from '../shared/conflicts';
import { foundIn, type Writer } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { refuseIfEdited } from '../shared/repeats';
import { enterArrears } from './arrears';
import { bills } from './store';

export type BillTerms = Pick<Bill, 'id' | 'type' | 'title' | 'period' | 'items' | 'dueDate'>;

type Billed = Pick<Household, 'id' | 'estateId' | 'building' | 'unit'>;

/** One whose due date has passed is overdue at once, so its commit also needs `enterArrears`. */
export const newBill = (household: Billed, terms: BillTerms, now: number): Bill => ({
  ...terms,
  estateId: household.estateId,
  householdId: household.id,
  building: household.building,
  unit: household.unit,
  totalFen: sumFen(terms.items),
  bookedIn: bookingMonth(terms, now),
  issuedAt: now,
  runId: null,
  chargeId: null,
  attemptId: null,
  ...openState(terms.dueDate, now),
});

/** Tells the household of a new bill. The notice takes the bill's id, so there is only one. */
export function announceBill(writer: Writer, bill: Bill) {
  const { id, estateId, householdId, title, totalFen, dueDate } = bill;
  const content = { kind: 'billIssued', values: { billId: id, title, totalFen, dueDate } } as const;
  return raiseNotice(writer, { estateId, householdId }, content, bill.issuedAt, id);
}

/** A batch that stores new bills, with their notices and any arrears that they start in. */
export function batchIssuing(fresh: Bill[]) {
  const batch = db.batch();
  for (const bill of fresh) announceBill(batch.create(bills.doc(bill.id), bill), bill);
  enterArrears(batch, fresh);
  return batch;
}

export const issue: Handlers<'bills'>['issue'] = async (input, { now, audit }) => {
  const { estateId, householdId, billId, ...terms } = input;
  const household = foundIn(estateId, await households.doc(householdId).get());
  const bill = newBill(household, { id: billId, ...terms }, now);

  const batch = batchIssuing([bill]);
  const { building, unit, title, totalFen } = bill;
  audit(batch, { building, unit, title, amountFen: totalFen });
  try {
    await batch.commit();
  } catch (error) {
    const stored = isConflict(error) && (await bills.doc(billId).get()).data();
    if (!stored) throw error;
    refuseIfEdited(stored, { ...terms, householdId });
  }
};
