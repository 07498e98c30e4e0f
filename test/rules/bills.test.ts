import { where } from 'firebase/firestore';
import { db } from '../../functions/src/shared/firebase';
import { issueBill } from '../support/bills';
import { office } from '../support/cast';
import { describeRules, readableBy } from './table';

const bill =
  (change, filter) =>
  async ({ estate, household, estateId, householdId }) => {
    const path = `bills/${await issueBill(estate, household)}`;
    await db.doc(path).update(change);
    const filters = [
      where('estateId', '==', estateId),
      where('householdId', '==', householdId),
      filter,
    ];
    return { path, filters, update: { status: 'paid' } };
  };

describeRules({
  'bills that are outstanding': {
    allow: readableBy(['member', ...office]),
    sample: bill({ issuedAt: -1 }, where('status', 'in', ['unpaid', 'overdue'])),
  },
  'bills that are closed': {
    allow: readableBy(['member', ...office]),
    sample: bill({ status: 'void', closedAt: 1 }, where('closedAt', '>=', 0)),
  },
  'bills that earlier residents closed': {
    allow: readableBy(office),
    sample: bill({ status: 'paid', closedAt: -1 }, where('closedAt', '>=', -1)),
  },
});
