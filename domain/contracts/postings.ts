import { z } from 'zod';
import { freshId, id, text } from '../fields';
import { fileIds } from '../files';
import { postingCategories, postingLimits } from '../postings';
import type { AreaContract } from './operation';

export type PostingRefusal = 'alreadyCorrected' | 'resultIsFinal';

export const postingFields = z.object({
  category: z.enum(postingCategories),
  title: text(postingLimits.title),
  body: text(postingLimits.body),
});

/** There is no operation that edits or deletes a posting. */
export const postings = {
  publish: {
    who: 'office',
    input: postingFields.extend({
      estateId: id,
      postingId: freshId,
      fileIds: fileIds(postingLimits.attachments),
      supersedesId: id.nullable(),
    }),
  },
} satisfies AreaContract;
