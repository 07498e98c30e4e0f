import { beforeAll, describe, expect, test } from 'vitest';
import { apply } from '../../dev/demo/enrolment';
import { runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { checkRecord } from '../../domain/ballots';
import { dayMs, hourMs } from '../../domain/dates';
import { db } from '../../functions/src/shared/firebase';
import { sha256 } from '../../functions/src/votes/chain';
import { closeVote } from '../../functions/src/votes/close';
import { ballotAt, headOf, rollOf } from '../../functions/src/votes/store';
import { resending } from '../../src/services/resend';
import { office, residents } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { fetchFile } from '../support/files';
import { addVoters, ballot, castAs, closeOnTime, draftVote, openVote } from '../support/votes';
import { describePermissions, outcome } from './permissions';

const aDraft = ({ estate }) => draftVote(estate);

describePermissions('votes', {
  saveDraft: { allow: office, input: aDraft },
  discardDraft: { allow: office, input: aDraft },
  open: { allow: office, input: aDraft },
  cast: { allow: ['member'], input: async (cast) => ballot(await openVote(cast.estate), cast) },
  findReceipt: {
    allow: residents,
    input: async ({ estate }) => ({ ...(await openVote(estate)), receiptHash: sha256('') }),
  },
});

let estate, manager, voters;
beforeAll(async () => {
  estate = await newEstate();
  manager = estate.manager;
  voters = await addVoters(estate, 16);
});

const voteOf = ({ voteId }) => stored(`votes/${voteId}`);
const turnoutOf = ({ voteId }) => stored(`votes/${voteId}/turnout/now`);
const casting = (voter, vote, at?, optionIndex = 0) =>
  outcome(voter.at(at)('votes', 'cast', ballot(vote, voter, optionIndex)));
const asOffice = (operation, input, at?) => outcome(manager.at(at)('votes', operation, input));

describe('drafts', () => {
  const tomorrow = Date.now() + dayMs;
  test.each([
    ['one option', { options: ['Yes'] }, 'tooFewOptions'],
    ['eleven options', { options: [...'abcdefghijk'] }, 'tooManyOptions'],
    ['a repeated option', { options: ['Yes', 'No', 'Yes'] }, 'repeatedOption'],
    [
      'options that only look different',
      { options: ['Plan A', 'ｐｌａｎ\u200bａ'] },
      'repeatedOption',
    ],
    ['a blank option', { options: ['Yes', ' '] }, 'required'],
    [
      'a close before the opening',
      { timed: true, opensAt: tomorrow, closesAt: tomorrow },
      'closesBeforeOpening',
    ],
    ['a close in the past', { closesAt: Date.now() - 1 }, 'closesInPast'],
    ['a close in a mistyped year', { closesAt: tomorrow + 365 * dayMs }, 'voteTooLong'],
    [
      'a far close behind an opening time that is not used',
      { opensAt: tomorrow + 364 * dayMs, closesAt: tomorrow + 365 * dayMs },
      'voteTooLong',
    ],
    ['no buildings', { buildings: [] }, 'noBuildings'],
    ['a building that is not there', { buildings: ['99'] }, 'unknownBuilding'],
  ])('%s is refused', async (_, terms, code) => {
    expect(await outcome(draftVote(estate, terms))).toBe(code);
  });

  test('a draft that a colleague has changed does not open unseen', async () => {
    const draft = await draftVote(estate);
    await asOffice('saveDraft', { ...draft, question: 'Another?' }, draft.savedAt + 1);
    expect(await asOffice('open', draft)).toBe('statusChanged');
    expect([await asOffice('discardDraft', draft), await asOffice('discardDraft', draft)]).toEqual([
      'ok',
      'ok',
    ]);
    expect(await voteOf(draft)).toBeUndefined();
  });

  test('once open, a vote cannot be changed, closed early, reopened or deleted', async () => {
    const vote = await openVote(estate);
    async function tryEverything() {
      const before = await voteOf(vote);
      expect(await asOffice('saveDraft', { ...vote, closesAt: vote.closesAt + 1 })).toBe(
        'voteFrozen',
      );
      expect(await asOffice('discardDraft', vote)).toBe('voteFrozen');
      await asOffice('open', vote);
      await closeVote(vote.voteId, { ...runtime, now: vote.closesAt - 1 });
      expect(await voteOf(vote)).toEqual(before);
      return before;
    }
    expect(await tryEverything()).toMatchObject({
      status: 'open',
      showResults: 'afterClose',
      households: 16,
    });
    await closeOnTime(vote);
    expect(await tryEverything()).toMatchObject({
      status: 'closed',
      result: { counts: [0, 0, 0] },
    });
  });
});

describe('times', () => {
  test('the job opens and closes a vote on time, and ballots outside its times are refused', async () => {
    const opensAt = Date.now() + hourMs;
    const vote = await openVote(estate, { timed: true, opensAt, closesAt: opensAt + hourMs });
    await runJob('advanceVotes', opensAt - 1);
    expect(await casting(voters[0], vote, opensAt - 1)).toBe('voteNotOpen');

    await runJob('advanceVotes', opensAt + 30_000);
    expect(await voteOf(vote)).toMatchObject({ status: 'open', opensAt });
    expect(await casting(voters[0], vote, vote.closesAt - 1)).toBe('ok');
    expect(await casting(voters[1], vote, vote.closesAt), 'before the job has run').toBe(
      'voteClosed',
    );

    await Promise.all([1, 2].map(() => runJob('advanceVotes', vote.closesAt)));
    expect((await voteOf(vote)).result.counts).toEqual([1, 0, 0]);
    const notices = await storedWhere('notices', 'values.voteId', vote.voteId);
    expect(notices.map(({ kind }) => kind).sort()).toEqual(['voteClosed', 'voteOpened']);
  });

  test('a scheduled vote that is edited, or whose time was missed, is a draft again', async () => {
    const opensAt = Date.now() + hourMs;
    const times = { timed: true, opensAt, closesAt: opensAt + hourMs };
    const [edited, missed] = [await openVote(estate, times), await openVote(estate, times)];
    await asOffice('saveDraft', edited);
    expect((await voteOf(edited)).status).toBe('draft');
    await runJob('advanceVotes', times.closesAt);
    expect((await voteOf(missed)).status).toBe('draft');
  });

  test('a ballot that is still on its way when counting begins is refused', async () => {
    const vote = await openVote(estate);
    await headOf(vote.voteId).update({ shut: true });
    expect(await casting(voters[0], vote)).toBe('voteClosed');
  });
});

describe('ballots', () => {
  test('an option out of range is refused', async () => {
    const vote = await openVote(estate);
    for (const option of [3, -1, 0.5, '0'])
      expect(await casting(voters[0], vote, undefined, option), `${option}`).toBe('noSuchOption');
  });

  test('a repeat gets the same receipt, even after the close; any other attempt is refused with it', async () => {
    const owner = await estate.addResident();
    const partner = await estate.addResident(owner);
    const vote = await openVote(estate);
    const first = ballot(vote, owner, 1);
    const receipt = await owner.call('votes', 'cast', first);
    const refusal = { code: 'alreadyVoted', values: { receiptHash: receipt.receiptHash } };

    expect(await owner.call('votes', 'cast', first)).toEqual(receipt);
    await expect(owner.call('votes', 'cast', { ...first, optionIndex: 0 })).rejects.toMatchObject(
      refusal,
    );
    await expect(partner.call('votes', 'cast', ballot(vote, partner, 1))).rejects.toMatchObject(
      refusal,
    );
    const finds = async (receiptHash) =>
      (await voters[0].at()('votes', 'findReceipt', { ...vote, receiptHash })).found;
    expect([await finds(receipt.receiptHash), await finds(receipt.prevHash)]).toEqual([
      true,
      false,
    ]);

    expect((await closeOnTime(vote)).result.counts).toEqual([0, 1, 0]);
    expect(await owner.at(vote.closesAt)('votes', 'cast', first)).toEqual(receipt);
  });

  test('of ballots sent at once, two from each household, exactly one each is counted', async () => {
    const vote = await openVote(estate, { showResults: 'live' });
    const twice = voters
      .slice(0, 11)
      .flatMap((voter) => [0, 1].map((index) => ({ voter, input: ballot(vote, voter, index) })));
    const outcomes = await Promise.all(
      twice.map(({ voter, input }) => outcome(resending(() => voter.at()('votes', 'cast', input)))),
    );
    const taken = (option) =>
      twice.filter(({ input }, at) => outcomes[at] === 'ok' && input.optionIndex === option).length;
    expect(outcomes.filter((each) => each === 'alreadyVoted')).toHaveLength(11);
    expect((await closeOnTime(vote)).result.counts).toEqual([0, 1, 2].map(taken));
    expect((await turnoutOf(vote)).ballots).toBe(11);
  });

  test('live counts move with every fifth ballot, and the result does not expose the last voter', async () => {
    const vote = await openVote(estate, { showResults: 'live' });
    const seen = [];
    for (const [turn, voter] of voters.slice(0, 16).entries()) {
      await castAs(voter, vote, turn % 3);
      const { ballots, counts } = await turnoutOf(vote);
      expect(ballots).toBe(turn + 1);
      seen.push(String(counts));
    }
    expect(seen).toEqual([...Array(9).fill('null'), ...Array(5).fill('2,2,1'), '4,3,3', '4,3,3']);
    expect((await closeOnTime(vote)).result.counts).toEqual([6, 5, 5]);
  });
});

describe('who may vote', () => {
  test('only the chosen buildings, and in an owners’ vote only owners', async () => {
    const owner = await estate.addResident(await estate.addHousehold('7'));
    const tenant = await estate.addResident(owner, { relation: 'tenant' });
    const vote = await openVote(estate, { buildings: ['7'], voters: 'owners' });
    expect((await voteOf(vote)).households).toBe(1);
    expect(await casting(voters[0], vote)).toBe('otherBuildings');
    expect(await casting(tenant, vote)).toBe('ownersOnly');
    expect(await casting(owner, vote)).toBe('ok');
    expect(await casting(tenant, vote)).toBe('alreadyVoted');
  });

  test('nobody from another estate', async () => {
    const other = await newEstate();
    const [[stranger], vote] = [await addVoters(other, 1), await openVote(estate)];
    expect(await casting(stranger, vote)).toBe('notFound');
    const search = { ...vote, estateId: other.estateId, receiptHash: sha256('') };
    expect(await outcome(stranger.at()('votes', 'findReceipt', search))).toBe('notFound');
  });

  test('when a household’s members change, its ballot stands and newcomers neither cast nor see it', async () => {
    const [seller, silent] = [
      await estate.addResident(),
      await estate.addResident(undefined, { relation: 'tenant' }),
    ];
    const vote = await openVote(estate, { voters: 'owners' });
    const later = (await voteOf(vote)).opensAt + 1;
    await castAs(seller, vote, 1);

    await seller.at()('households', 'leave', seller);
    const buyer = await estate.addApplicant(seller);
    await manager.at(later)('households', 'approve', buyer.approval);
    // Nor does leaving and coming back turn a tenant into an owner.
    await silent.at()('households', 'leave', silent);
    const asOwner = await apply(silent.uid, {
      ...silent,
      applicantName: 'Again',
      relation: 'owner',
    });
    await manager.at(later)('households', 'approve', asOwner);

    expect(await casting(seller, vote)).toBe('notAllowed');
    expect([await casting(buyer, vote), await casting(silent, vote)]).toEqual([
      'joinedLate',
      'joinedLate',
    ]);

    for (const area of runtime.areas)
      await area.erase?.(seller.uid, { ...runtime, now: Date.now() });
    expect((await closeOnTime(vote)).result).toMatchObject({ state: 'counted', counts: [0, 1, 0] });
  });
});

describe('the close', () => {
  async function threeBallots() {
    const [vote, kept] = [await openVote(estate), []];
    for (const [turn, optionIndex] of [0, 1, 0].entries())
      kept.push(await castAs(voters[turn], vote, optionIndex));
    return { vote, kept };
  }

  test('publishes a record that every voter’s phone verifies, and posts its hash for good', async () => {
    const { vote, kept } = await threeBallots();
    const closed = await closeOnTime(vote);
    const count = closed.result;
    expect(count).toMatchObject({ counts: [2, 1, 0], lastHash: kept[2].receipt.receiptHash });
    expect((await stored(`postings/vote-${vote.voteId}`)).vote.result).toEqual(count);

    await runJob('forgetFiles', Date.now() + 365 * dayMs);
    const text = await (await fetchFile(count.record.id)).text();
    for (const evidence of kept) {
      const findings = await checkRecord(
        async (each) => sha256(each),
        { vote: closed, count, text },
        evidence,
      );
      expect(findings).toEqual({ record: true, listed: true, choice: true, totals: true });
    }
  });

  test.each([
    ['the last ballot is removed', (voteId) => ballotAt(voteId, 2).delete()],
    [
      'a ballot is added',
      async (voteId) => ballotAt(voteId, 3).set((await ballotAt(voteId, 2).get()).data()),
    ],
    ['the head is removed', (voteId) => headOf(voteId).delete()],
    [
      'a household is struck off the roll',
      (voteId) => rollOf(voteId).doc(voters[0].householdId).delete(),
    ],
    [
      'the options are swapped',
      (voteId) => db.doc(`votes/${voteId}`).update({ options: ['No', 'Yes', 'Abstain'] }),
    ],
  ])('shows no result when %s', async (_, tamper) => {
    const { vote } = await threeBallots();
    await tamper(vote.voteId);
    expect((await closeOnTime(vote)).result).toEqual({ state: 'broken' });
    expect((await stored(`postings/vote-${vote.voteId}`)).vote.result).toEqual({ state: 'broken' });
  });

  test('waits for the right secret rather than declare the chain broken', async () => {
    const { vote } = await threeBallots();
    const misconfigured = { ...runtime, now: vote.closesAt, setting: () => 'another secret' };
    expect(await outcome(closeVote(vote.voteId, misconfigured))).toBe('notConfigured');
    expect((await closeOnTime(vote)).result.counts).toEqual([2, 1, 0]);
  });
});
