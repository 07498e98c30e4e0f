import { hash } from 'node:crypto';
import {
  receiptText,
  tagText,
  termsText,
  type Choice,
  type VoteRecord,
} from '../../../domain/ballots';
import { refuse } from '../../../domain/errors';
import type { Receipt, Vote } from '../../../domain/votes';
import { keysFor } from './keys';

/** It names no household or user, and holds no time. */
export interface Ballot extends Receipt {
  position: number;
  /** The choice and the salt. In the clear, a write time would pair them with a line of the roll. */
  sealed: string;
}

/** The end of the chain. It is signed, so that losing or adding a last ballot shows too. */
export interface Head {
  length: number;
  lastHash: string;
  signature: string;
  keyId: string;
  /** Counting has begun, so no ballot that is still on its way gets in. */
  shut: boolean;
}

export const sha256 = (text: string) => hash('sha256', text);

/** The hash chain of one vote's ballots. It reads and stores nothing. */
export function chainOf(vote: Vote, secret: string) {
  const { keyId, sign, seal, unseal } = keysFor(vote.id, secret);
  const firstHash = sha256(termsText(vote));
  // The signature also freezes the terms that the first hash leaves out.
  const { estateId, description, buildings, voters, showResults, households } = vote;
  const terms = [firstHash, estateId, description, buildings, voters, showResults, households];

  const headAt = (length: number, lastHash: string): Head => ({
    length,
    lastHash,
    signature: sign(JSON.stringify([...terms, length, lastHash])),
    keyId,
    shut: false,
  });

  function isAuthentic(head: Head) {
    if (head.signature === headAt(head.length, head.lastHash).signature) return true;
    // A wrong secret can be put right, whereas a chain that is declared broken stays so.
    return head.keyId === keyId ? false : refuse('notConfigured', { setting: 'BALLOT_SECRET' });
  }

  return {
    start: () => headAt(0, firstHash),

    append(head: Head, choice: Choice) {
      // Signing on top of a forged head would make the forgery good.
      if (!isAuthentic(head)) refuse('chainBroken');
      const { length: position, lastHash: prevHash } = head;
      const receiptHash = sha256(receiptText(vote.id, choice, prevHash));
      const ballot: Ballot = { position, prevHash, receiptHash, sealed: seal(choice) };
      return { ballot, head: headAt(position + 1, receiptHash) };
    },

    choiceOf: (ballot: Ballot) => unseal(ballot.sealed),

    /** Recomputes every link. Gives the record, or null if anything was altered. */
    recount(head: Head, ballots: Ballot[]): VoteRecord | null {
      if (!isAuthentic(head) || ballots.length !== head.length) return null;
      const tags = vote.options.map((): string[] => []);
      let lastHash = firstHash;
      for (const [position, ballot] of ballots.entries()) {
        const choice = unseal(ballot.sealed);
        if (!choice || ballot.position !== position || ballot.prevHash !== lastHash) return null;
        lastHash = sha256(receiptText(vote.id, choice, lastHash));
        if (ballot.receiptHash !== lastHash) return null;
        tags[choice.optionIndex]?.push(sha256(tagText(choice.salt, lastHash)));
      }
      if (lastHash !== head.lastHash) return null;

      const { id: voteId, question, options, opensAt, closesAt } = vote;
      const receipts = ballots.map(({ receiptHash }) => receiptHash);
      tags.forEach((list) => list.sort());
      return { voteId, question, options, opensAt, closesAt, receipts, tags };
    },
  };
}

export type Chain = ReturnType<typeof chainOf>;
