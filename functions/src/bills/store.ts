import { outstandingStatuses, type Bill } from '../../../domain/bills';
import { collectionOf } from '../shared/documents';

export const bills = collectionOf<Bill>('bills');

export const outstandingOf = (householdId: string) =>
  bills.where('householdId', '==', householdId).where('status', 'in', outstandingStatuses);
