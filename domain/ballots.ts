import { sumOf, type Count, type Receipt, type Vote } from './votes';

export interface Choice {
  optionIndex: number;
  /** 32 random bytes from the voter's phone, in hex. */
  salt: string;
}

type Hashed = Pick<Vote, 'question' | 'options' | 'opensAt' | 'closesAt'>;

/** The file that is published at close. */
export interface VoteRecord extends Hashed {
  voteId: string;
  /** In the order of the chain. */
  receipts: string[];
  /** For each option. Sorted, so that their order says nothing of who voted when. */
  tags: string[][];
}

// The texts whose hex SHA-256 are the first `prevHash`, a receipt and a tag.
export const termsText = ({ question, options, opensAt, closesAt }: Hashed) =>
  JSON.stringify([question, options, opensAt, closesAt]);

export const receiptText = (voteId: string, { optionIndex, salt }: Choice, prevHash: string) =>
  JSON.stringify([voteId, optionIndex, salt, prevHash]);

export const tagText = (salt: string, receiptHash: string) => salt + receiptHash;

export type Sha256 = (text: string) => Promise<string>;

/** What the casting phone keeps. It has the words that were voted on, so changing them shows. */
export interface OwnChoice extends Choice {
  question: string;
  option: string;
}

/** What a phone can check a vote against. */
export interface Evidence {
  receipt?: Receipt;
  choice?: OwnChoice;
}

export type Check = 'receipt' | 'stored' | 'record' | 'listed' | 'choice' | 'totals';

/** Whether each check passed. One that this phone could not make is absent. */
export type Findings = Partial<Record<Check, boolean>>;

export const recomputes = async (sha256: Sha256, voteId: string, choice: Choice, held: Receipt) =>
  (await sha256(receiptText(voteId, choice, held.prevHash))) === held.receiptHash;

const allDiffer = (hashes: string[]) => new Set(hashes).size === hashes.length;

const addsUp = ({ receipts, tags }: VoteRecord, counts: number[]) =>
  String(tags.map(({ length }) => length)) === String(counts) &&
  sumOf(counts) === receipts.length &&
  allDiffer(receipts) &&
  allDiffer(tags.flat());

/** Holds a published record against the published count, and against what this phone knows. */
export async function checkRecord(
  sha256: Sha256,
  { vote, count, text }: { vote: Vote; count: Count; text: string },
  { receipt, choice }: Evidence,
): Promise<Findings> {
  if ((await sha256(text)) !== count.recordHash) return { record: false };
  const record = JSON.parse(text) as VoteRecord;
  const chain = [await sha256(termsText(record)), ...record.receipts];

  const findings: Findings = {
    record:
      record.voteId === vote.id &&
      record.question === (choice ?? vote).question &&
      termsText(record) === termsText(vote) &&
      chain.at(-1) === count.lastHash,
  };
  if (receipt) findings.listed = chain[chain.indexOf(receipt.receiptHash) - 1] === receipt.prevHash;
  if (receipt && choice) {
    const tag = await sha256(tagText(choice.salt, receipt.receiptHash));
    findings.choice = record.tags[record.options.indexOf(choice.option)]?.includes(tag) ?? false;
  }
  return { ...findings, totals: addsUp(record, count.counts) };
}
