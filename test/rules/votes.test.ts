import { collection, collectionGroup, getDocsFromServer, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { dayMs } from '../../domain/dates';
import { office, residents } from '../support/cast';
import { castAs, draftVote, openVote } from '../support/votes';
import { describeRules, isAllowed, readableBy } from './table';

const listed =
  (status, make) =>
  async ({ estate, estateId }) => ({
    path: `votes/${(await make(estate)).voteId}`,
    filters: [where('estateId', '==', estateId), where('status', 'in', status)],
  });

const afterABallot =
  (under) =>
  async ({ estate, member }) => {
    const vote = await openVote(estate);
    await castAs(member, vote);
    return { path: `votes/${vote.voteId}/${under(member)}` };
  };

const cast = describeRules({
  votes: {
    allow: readableBy([...residents, ...office]),
    sample: listed(['open', 'closed'], openVote),
  },
  'draft votes': { allow: readableBy(office), sample: listed(['draft'], draftVote) },
  'scheduled votes': {
    allow: readableBy(office),
    sample: listed(['scheduled'], (estate) =>
      openVote(estate, { timed: true, opensAt: Date.now() + dayMs }),
    ),
  },
  turnout: { allow: { get: [...residents, ...office] }, sample: afterABallot(() => 'turnout/now') },
  roll: {
    allow: readableBy(['member']),
    sample: async (people) => ({
      ...(await afterABallot(({ householdId }) => `roll/${householdId}`)(people)),
      filters: [where('id', '==', people.householdId)],
    }),
  },
  ballots: { allow: {}, sample: afterABallot(() => 'ballots/00000000') },
  chain: { allow: {}, sample: afterABallot(() => 'chain/head') },
});

test('the office, and a member approved after the opening, cannot tell whether a household voted', async () => {
  const { estate, household, member, manager } = cast();
  const vote = await openVote(estate);
  const late = await estate.addResident(household);
  const roll = ({ db }) => collection(db, `votes/${vote.voteId}/roll`);
  const asks = (person) =>
    isAllowed(getDocsFromServer(query(roll(person), where('id', '==', household.householdId))));
  const whoReads = () => Promise.all([member, late, manager].map(asks));

  expect(await whoReads()).toEqual([true, false, false]);
  await castAs(member, vote);
  expect(await whoReads()).toEqual([true, false, false]);
  expect(await isAllowed(getDocsFromServer(roll(member)))).toBe(false);
  for (const name of ['roll', 'ballots', 'chain']) {
    expect(await isAllowed(getDocsFromServer(collectionGroup(manager.db, name)))).toBe(false);
  }
});
