import { where } from 'firebase/firestore';
import { noFacts } from '../../domain/roster';
import { db } from '../../functions/src/shared/firebase';
import { office, signedIn } from '../support/cast';
import { describeRules, readableBy, serverOnly } from './table';

const inEstate = (estateId) => [where('estateId', '==', estateId)];

describeRules({
  estates: {
    allow: readableBy(signedIn),
    sample: ({ estateId }) => ({ path: `estates/${estateId}` }),
  },
  buildings: {
    allow: { get: signedIn },
    sample: ({ estateId }) => ({ path: `estates/${estateId}/buildings/1` }),
  },
  households: {
    allow: { get: ['member', ...office], list: office },
    sample: ({ estateId, householdId }) => ({
      path: `households/${householdId}`,
      filters: inEstate(estateId),
    }),
  },
  invites: {
    allow: readableBy(office),
    sample: ({ estateId, householdId }) => ({
      path: `invites/${householdId}`,
      filters: inEstate(estateId),
    }),
  },
  roster: {
    allow: readableBy(office),
    async sample({ estateId, household, clerk }) {
      await clerk.call('households', 'editRoster', { ...household, ...noFacts, rateFen: 180 });
      return {
        path: `roster/${household.householdId}`,
        filters: inEstate(estateId),
        update: { rateFen: 0 },
      };
    },
  },
  householdCounts: serverOnly('householdCounts'),
  departures: {
    allow: {},
    async sample({ estateId, householdId }) {
      const { path } = await db
        .collection('departures')
        .add({ estateId, householdId, userIds: [] });
      return { path, filters: inEstate(estateId) };
    },
  },
  'memberships, listed by estate': {
    allow: { get: ['pending', ...office], list: office },
    sample: ({ estateId, pending }) => ({
      path: `memberships/${pending.membershipId}`,
      filters: inEstate(estateId),
      update: { status: 'active' },
    }),
  },
  'memberships, listed by person': {
    allow: { get: ['member', ...office], list: ['member'] },
    sample: ({ member }) => ({
      path: `memberships/${member.membershipId}`,
      filters: [where('userId', '==', member.uid)],
    }),
  },
});
