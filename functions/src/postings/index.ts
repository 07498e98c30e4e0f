import type { Area } from '../shared/area';
import { writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { serve } from '../shared/operations';
import { publish } from './publish';
import { postings as published } from './store';

const writtenBy = (uid: string) => published.where('authorId', '==', uid);

export const postings: Area = {
  name: 'postings',
  operations: serve('postings', { publish }),
  // Postings are the estate's record, so they stay and lose only their tie to the person.
  async erase(uid) {
    await writeEach(writtenBy(uid), (writer, { ref }) => writer.update(ref, { authorId: null }));
  },
  exportData: async (uid) => ({ postings: docsOf(await writtenBy(uid).get()) }),
};
