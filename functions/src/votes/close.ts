import { move } from '../../../domain/status';
import { phaseAt, voteStatuses, type Vote, type VoteResult } from '../../../domain/votes';
import { storeFile } from '../files/store';
import { raiseNotice } from '../notices/raise';
import { postResult } from '../postings/publish';
import type { Context } from '../shared/area';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { found, pagesOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { chainOf, sha256, type Ballot } from './chain';
import { ballotsOf, headOf, rollOf, votes } from './store';

/** Once this is stored the chain cannot grow, so a count that is run again finds the same record. */
async function shutChain(voteId: string) {
  const stored = await headOf(voteId).get();
  const head = stored.data();
  if (head && !head.shut) await writeIfUnchanged(db.batch(), stored, { shut: true }).commit();
  return head;
}

async function readBallots(voteId: string) {
  const ballots: Ballot[] = [];
  for await (const page of pagesOf(ballotsOf(voteId), 5000)) ballots.push(...page.map(found));
  return ballots;
}

async function count(vote: Vote, secret: string): Promise<VoteResult> {
  const head = await shutChain(vote.id);
  const [ballots, roll] = await Promise.all([readBallots(vote.id), rollOf(vote.id).count().get()]);
  const record = head && chainOf(vote, secret).recount(head, ballots);
  // A household that was struck off the roll could have voted twice.
  if (!record || roll.data().count !== ballots.length) return { state: 'broken' };

  const text = JSON.stringify(record, null, 1);
  const name = `vote-${vote.id.slice(0, 8)}.json`;
  return {
    state: 'counted',
    counts: record.tags.map(({ length }) => length),
    lastHash: head.lastHash,
    recordHash: sha256(text),
    record: await storeFile(
      vote.id,
      { kind: 'record', name, width: 0, height: 0, full: Buffer.from(text) },
      { ownerId: null, purpose: 'record', forgetAt: null },
    ),
  };
}

/** Counts a vote whose time is up, and publishes the result. It can be cut off and run again. */
export const closeVote = (voteId: string, { now, setting }: Context) =>
  retryOnConflict(async () => {
    const stored = await votes.doc(voteId).get();
    const vote = found(stored);
    if (phaseAt(vote, now) !== 'counting') return;

    const { estateId, buildings, question } = vote;
    const result = await count(vote, setting('BALLOT_SECRET'));
    const status = move(voteStatuses, vote.status, 'closed');
    const batch = writeIfUnchanged(db.batch(), stored, { status, result });
    postResult(batch, vote, result, now);
    const values = { voteId, question };
    raiseNotice(batch, { estateId, buildings }, { kind: 'voteClosed', values }, now);
    await batch.commit();
  });
