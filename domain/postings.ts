import type { StoredFile } from './files';
import type { Vote, VoteResult } from './votes';

export const postingCategories = ['accounts', 'works', 'decisions', 'other'] as const;
export type PostingCategory = (typeof postingCategories)[number];

export const postingLimits = { title: 80, body: 5000, attachments: 9 };

/** What the server posts when a vote closes: figures, which each reader sees in their language. */
export interface PostedVote extends Pick<Vote, 'id' | 'options' | 'households'> {
  result: VoteResult;
}

export interface Posting {
  id: string;
  estateId: string;
  category: PostingCategory;
  title: string;
  body: string;
  attachments: StoredFile[];
  vote: PostedVote | null;
  supersedesId: string | null;
  /** Set once, by the correction that follows it. */
  correctedById: string | null;
  /** Null for a vote's result, and once the author's account is deleted. No name is ever copied. */
  authorId: string | null;
  publishedAt: number;
}

/** Why the office may not correct a posting, or null when it may. */
export function barToCorrecting({ vote, correctedById }: Posting) {
  if (vote) return 'resultIsFinal';
  return correctedById ? 'alreadyCorrected' : null;
}
