import type { Arrears } from '../../../domain/arrears';
import type { BillRun } from '../../../domain/billRuns';
import { outstandingStatuses, type Bill } from '../../../domain/bills';
import type { FeePlan } from '../../../domain/feePlans';
import type { Settlement } from '../../../domain/settlements';
import { collectionOf } from '../shared/documents';

export const bills = collectionOf<Bill>('bills');
export const arrears = collectionOf<Arrears>('arrears');
export const settlements = collectionOf<Settlement>('settlements');
export const feePlans = collectionOf<FeePlan>('feePlans');
export const billRuns = collectionOf<BillRun>('billRuns');

/** The bills that a run has yet to issue, a batch to a document. As JSON, so that none is indexed. */
export const draftsOf = (runId: string) =>
  collectionOf<{ json: string }>(`billRuns/${runId}/drafts`);

export const outstandingOf = (householdId: string) =>
  bills.where('householdId', '==', householdId).where('status', 'in', outstandingStatuses);
