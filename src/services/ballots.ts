import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';
import {
  checkRecord,
  recomputes,
  type Evidence,
  type Findings,
  type VoteRecord,
} from '../../domain/ballots';
import { refuse } from '../../domain/errors';
import type { Count, Receipt, Vote } from '../../domain/votes';
import { keepBallot, keptBallot, type BallotKey } from '../stores/ballots';
import { call } from './call';
import { downloadText } from './files';
import { fetched } from './live/sources';
import { asRefusal } from './refusals';
import { resending } from './resend';

const sha256 = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

const newSalt = () =>
  Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');

/**
 * Settles a ballot that this phone sent, by the household's receipt: it is that ballot's if it
 * recomputes, and otherwise another member was first.
 */
export async function settleBallot(key: BallotKey, { receiptHash, prevHash }: Receipt) {
  const sent = keptBallot(key);
  if (!sent?.choice || sent.receipt) return;
  const receipt = { receiptHash, prevHash };
  const ours = await recomputes(sha256, key.voteId, sent.choice, receipt);
  if (keptBallot(key) === sent) await keepBallot(key, ours ? { ...sent, receipt } : { receipt });
}

/** Stores the choice and its salt, then sends them. Once stored, they are all that is ever sent. */
export async function castBallot(vote: Vote, householdId: string, optionIndex: number) {
  const key = { voteId: vote.id, householdId };
  const words = {
    question: vote.question,
    option: vote.options[optionIndex] ?? refuse('noSuchOption'),
  };
  const choice = keptBallot(key)?.choice ?? { ...words, optionIndex, salt: newSalt() };
  await keepBallot(key, { choice });

  const input = { ...key, optionIndex: choice.optionIndex, salt: choice.salt };
  try {
    const receipt = await resending(() => call('votes', 'cast', input));
    // It is gone if the person has signed out in the meantime.
    if (keptBallot(key)) await keepBallot(key, { choice, receipt });
  } catch (error) {
    const { code, values } = asRefusal(error);
    if (code === 'alreadyVoted') {
      await settleBallot(key, {
        receiptHash: `${values.receiptHash}`,
        prevHash: `${values.prevHash}`,
      });
    }
    // Even when every reply was lost, the roll may have brought the receipt.
    const kept = keptBallot(key);
    if (!kept?.receipt || !kept.choice) throw error;
  }
}

const countOf = ({ result }: Vote) => (result?.state === 'counted' ? result : null);

/** The published record, refused unless it is the one whose hash was posted. */
async function downloadRecord({ record, recordHash }: Count) {
  const text = await downloadText(record.id);
  return (await sha256(text)) === recordHash ? text : refuse('chainBroken');
}

/** Looks in the published record. Until there is one, it takes the server's word. */
export async function findReceipt(vote: Vote, receiptHash: string) {
  const count = countOf(vote);
  if (count)
    return (JSON.parse(await downloadRecord(count)) as VoteRecord).receipts.includes(receiptHash);
  const { estateId, id: voteId } = vote;
  return (await call('votes', 'findReceipt', { estateId, voteId, receiptHash })).found;
}

async function checkBallot(vote: Vote, evidence: Evidence): Promise<Findings> {
  const { receipt, choice } = evidence;
  const own = receipt && choice && { receipt: await recomputes(sha256, vote.id, choice, receipt) };
  const count = countOf(vote);
  if (!count)
    return { ...own, ...(receipt && { stored: await findReceipt(vote, receipt.receiptHash) }) };
  const text = await downloadText(count.record.id);
  return { ...own, ...(await checkRecord(sha256, { vote, count, text }, evidence)) };
}

export const ballotCheck = (vote: Vote, evidence: Evidence) =>
  fetched(
    `ballotCheck:${vote.id}:${vote.status}:${evidence.receipt?.receiptHash}:${Boolean(evidence.choice)}`,
    () => checkBallot(vote, evidence),
  );
