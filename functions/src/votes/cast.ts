import { homeIn } from '../../../domain/access';
import { receiptText, type Choice } from '../../../domain/ballots';
import { refuse } from '../../../domain/errors';
import {
  exclusionOf,
  isPublic,
  liveStep,
  phaseAt,
  seesRoll,
  shownLive,
  type Receipt,
  type Turnout,
  type Vote,
} from '../../../domain/votes';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { chainOf, sha256, type Chain } from './chain';
import { ballotAt, ballotsOf, headOf, rollOf, turnoutOf, votes } from './store';

type Votes = Handlers<'votes'>;

/** The same ballot again gets its receipt. Without its salt, every guess gets the same refusal. */
function answerRepeat(voteId: string, choice: Choice, { receiptHash, prevHash }: Receipt) {
  const same = sha256(receiptText(voteId, choice, prevHash)) === receiptHash;
  return same ? { receiptHash, prevHash } : refuse('alreadyVoted', { receiptHash, prevHash });
}

/** What may be shown once the chain is `ballots` long. */
async function turnoutAt(ballots: number, vote: Vote, chain: Chain): Promise<Partial<Turnout>> {
  const from = shownLive(ballots - 1);
  if (vote.showResults !== 'live' || shownLive(ballots) === from) return { ballots };

  const [before, ...step] = await Promise.all([
    turnoutOf(vote.id).get().then(found),
    ...Array.from({ length: liveStep }, (_, offset) => ballotAt(vote.id, from + offset).get()),
  ]);
  const chosen = step.map(
    (ballot) => (ballot.exists && chain.choiceOf(found(ballot))) || refuse('chainBroken'),
  );
  const added = (index: number) => chosen.filter(({ optionIndex }) => optionIndex === index).length;
  return { ballots, counts: vote.options.map((_, at) => (before.counts?.[at] ?? 0) + added(at)) };
}

/** It writes no audit entry, allowance, notice or log line: each would tell who voted when. */
export const cast: Votes['cast'] = ({ householdId, voteId, ...choice }, { access, now, setting }) =>
  retryOnConflict(async () => {
    const home = homeIn(access, householdId) ?? refuse('notAllowed');
    const [storedVote, storedHead, entry] = await Promise.all([
      votes.doc(voteId).get(),
      headOf(voteId).get(),
      rollOf(voteId).doc(householdId).get(),
    ]);
    const vote = foundIn(home.estateId, storedVote);
    if (!isPublic(vote) || now < vote.opensAt) refuse('voteNotOpen');
    if (entry.exists && seesRoll(home, vote)) return answerRepeat(voteId, choice, found(entry));

    const exclusion = exclusionOf(home, vote);
    if (exclusion) refuse(exclusion);
    if (phaseAt(vote, now) !== 'open' || storedHead.data()?.shut) refuse('voteClosed');
    if (choice.optionIndex >= vote.options.length) refuse('noSuchOption', { field: 'optionIndex' });

    const chain = chainOf(vote, setting('BALLOT_SECRET'));
    const { ballot, head } = chain.append(storedHead.data() ?? refuse('chainBroken'), choice);
    const receipt = { receiptHash: ballot.receiptHash, prevHash: ballot.prevHash };
    await writeIfUnchanged(db.batch(), storedHead, head)
      .create(ballotAt(voteId, ballot.position), ballot)
      .create(entry.ref, { id: householdId, ...receipt })
      .update(turnoutOf(voteId), await turnoutAt(head.length, vote, chain))
      .commit();
    return receipt;
  });

/** Says only whether a receipt is in the chain. Its place there would tell when it was cast. */
export const findReceipt: Votes['findReceipt'] = async ({ estateId, voteId, receiptHash }) => {
  const [vote, matches] = await Promise.all([
    votes.doc(voteId).get(),
    ballotsOf(voteId).where('receiptHash', '==', receiptHash).limit(1).get(),
  ]);
  if (!isPublic(foundIn(estateId, vote))) refuse('notFound');
  return { found: !matches.empty };
};
