import { z } from 'zod';
import { because } from '../errors';
import { freshId, id, optionalText, text, typed } from '../fields';
import {
  parseReceipt,
  resultRules,
  voteLimits,
  voterKinds,
  type Exclusion,
  type Receipt,
} from '../votes';
import { buildingList } from './notices';
import { returns, type AreaContract } from './operation';

export type VoteRefusal =
  | Exclusion
  | 'tooFewOptions'
  | 'tooManyOptions'
  | 'repeatedOption'
  | 'closesBeforeOpening'
  | 'closesInPast'
  | 'voteTooLong'
  | 'voteFrozen'
  | 'noSuchOption'
  | 'voteNotOpen'
  | 'voteClosed'
  | 'alreadyVoted'
  | 'chainBroken'
  | 'badReceipt';

const instant = z
  .int(because('badDate'))
  .min(Date.UTC(2000, 0), because('badDate'))
  .max(Date.UTC(2100, 0), because('badDate'));

/** Options that differ only in width, case, spacing or invisible marks read as the same. */
const asRead = (option: string) =>
  option
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase();

const options = z
  .array(text(voteLimits.option))
  .min(2, because('tooFewOptions'))
  .max(voteLimits.options, { ...because('tooManyOptions'), abort: true })
  .superRefine((all, context) =>
    all.map(asRead).forEach((option, index, read) => {
      if (read.indexOf(option) === index) return;
      context.addIssue({ code: 'custom', message: 'repeatedOption', path: [index] });
    }),
  );

export const voteFields = z
  .object({
    question: text(voteLimits.question),
    description: optionalText(voteLimits.description),
    options,
    buildings: buildingList.refine(({ length }) => length > 0, because('noBuildings')),
    voters: z.enum(voterKinds),
    showResults: z.enum(resultRules).default('afterClose'),
    timed: z.boolean(),
    opensAt: instant,
    closesAt: instant,
  })
  .refine(({ timed, opensAt, closesAt }) => !timed || closesAt > opensAt, {
    ...because('closesBeforeOpening'),
    path: ['closesAt'],
  });

export const receiptFields = z.object({ receiptHash: typed(parseReceipt, 'badReceipt') });

const vote = z.object({ estateId: id, voteId: id });

export const votes = {
  saveDraft: { who: 'office', input: voteFields.safeExtend({ estateId: id, voteId: freshId }) },
  discardDraft: { who: 'office', input: vote },
  /** `savedAt` is that of the draft on the caller's screen, so nobody opens words they never saw. */
  open: { who: 'office', input: vote.extend({ savedAt: instant }) },
  cast: {
    who: 'member',
    input: z.object({
      householdId: id,
      voteId: id,
      optionIndex: z.int(because('noSuchOption')).min(0, because('noSuchOption')),
      salt: z.string().regex(/^[0-9a-f]{64}$/),
    }),
    result: returns<Receipt>(),
  },
  findReceipt: {
    who: 'resident',
    input: vote.extend(receiptFields.shape),
    result: returns<{ found: boolean }>(),
  },
} satisfies AreaContract;
