import { FieldValue, type Transaction, type WriteBatch } from 'firebase-admin/firestore';
import { tallyOf } from '../../../domain/billRuns';
import type { Bill } from '../../../domain/bills';
import { snapshotsOf } from '../shared/documents';
import { arrears } from './store';

// Every commit in which a bill becomes overdue, or stops being so, takes one of these two steps.

/** Adds those of the bills that are overdue. The commit must be the one that makes them so. */
export function enterArrears(writer: Transaction | WriteBatch, bills: Bill[]) {
  const overdue = bills.filter(({ status }) => status === 'overdue');
  const households = new Map(overdue.map((bill) => [bill.householdId, bill]));
  for (const [householdId, { estateId, building, unit }] of households) {
    const own = overdue
      .filter((bill) => bill.householdId === householdId)
      .map(({ id, totalFen, dueDate }) => ({ id, totalFen, dueDate }));
    const added = {
      bills: FieldValue.arrayUnion(...own),
      owedFen: FieldValue.increment(tallyOf(own).totalFen),
    };
    const fields = { id: householdId, estateId, building, unit, ...added };
    // A transaction takes the same writes as a batch.
    (writer as WriteBatch).set(arrears.doc(householdId), fields, { merge: true });
  }
}

/** Reads households' arrears, and gives the step that takes bills out of them. */
export async function readArrears(householdIds: string[]) {
  const snapshots = await snapshotsOf(arrears, householdIds);

  return function leaveArrears(batch: WriteBatch, closed: Bill[]) {
    const closedIds = new Set(closed.map(({ id }) => id));
    for (const snapshot of snapshots) {
      const bills = snapshot.data()?.bills.filter(({ id }) => !closedIds.has(id));
      const asRead = { lastUpdateTime: snapshot.updateTime };
      if (bills?.length)
        batch.update(snapshot.ref, { bills, owedFen: tallyOf(bills).totalFen }, asRead);
      else if (bills) batch.delete(snapshot.ref, asRead);
    }
  };
}
