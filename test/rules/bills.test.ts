import { where } from 'firebase/firestore';
import { runBills, startRun } from '../../dev/demo/billRuns';
import { db } from '../../functions/src/shared/firebase';
import { savedPlan, settlementInput, temporarySource } from '../support/billing';
import { inDays, issueBill } from '../support/bills';
import { office } from '../support/cast';
import { stored } from '../support/estate';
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

const listedByEstate = (pathOf) => async (cast) => ({
  path: await pathOf(cast),
  filters: [where('estateId', '==', cast.estateId)],
});

const settlementAt = (now) =>
  listedByEstate(async ({ estate, household, manager }) => {
    const input = await settlementInput(household, [await issueBill(estate, household)]);
    await manager.at(now)('bills', 'settle', input);
    return `settlements/${input.settlementId}`;
  });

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
  arrears: {
    allow: readableBy(office),
    sample: listedByEstate(async ({ estate, household }) => {
      await issueBill(estate, household, 100, { dueDate: inDays(-1) });
      return `arrears/${household.householdId}`;
    }),
  },
  feePlans: {
    allow: readableBy(office),
    sample: listedByEstate(async ({ estate }) => `feePlans/${(await savedPlan(estate)).planId}`),
  },
  billRuns: {
    allow: readableBy(office),
    sample: listedByEstate(async ({ estateId, manager }) => {
      const { runId } = await runBills(manager.at(), estateId, temporarySource());
      return `billRuns/${runId}`;
    }),
  },
  "a run's drafts": {
    allow: {},
    async sample({ estateId, manager }) {
      const { runId } = await startRun(manager.at(), estateId, temporarySource());
      const { draftIds } = await stored(`billRuns/${runId}`);
      return { path: `billRuns/${runId}/drafts/${draftIds[0]}` };
    },
  },
  settlements: {
    allow: { get: ['member', ...office], list: office },
    sample: settlementAt(Date.now()),
  },
  'settlements, listed by household': {
    allow: { get: ['member', ...office] },
    sample: async (cast) => ({
      ...(await settlementAt(Date.now())(cast)),
      filters: [where('householdId', '==', cast.householdId), where('settledAt', '>=', 0)],
    }),
  },
  'settlements of earlier residents': { allow: readableBy(office), sample: settlementAt(-1) },
});
