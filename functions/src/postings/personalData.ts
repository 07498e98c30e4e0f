import { writeEach } from '../shared/bulk';
import { docsOf } from '../shared/documents';
import { postings } from './store';

const writtenBy = (uid: string) => postings.where('authorId', '==', uid);

/** Postings are the estate's record, so they stay and lose only their tie to the person. */
export async function erase(uid: string) {
  await writeEach(writtenBy(uid), (writer, { ref }) => writer.update(ref, { authorId: null }));
}

export const exportData = async (uid: string) => ({ postings: docsOf(await writtenBy(uid).get()) });
