import type {
  BulkWriter,
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import { isConflict } from './conflicts';
import { pagesOf } from './documents';
import { db } from './firebase';

/**
 * Makes one write for each document that a query finds, in bounded memory. A write that loses to
 * another writer is counted rather than thrown; any other failure fails the job.
 */
export async function writeEach<Doc extends DocumentData>(
  query: Query<Doc, Doc>,
  write: (writer: BulkWriter, doc: QueryDocumentSnapshot<Doc, Doc>) => Promise<unknown>,
) {
  const writer = db.bulkWriter();
  const tally = { written: 0, conflicts: 0 };
  let failure: unknown;
  let previousPage = Promise.resolve();
  for await (const docs of pagesOf(query)) {
    for (const doc of docs) {
      write(writer, doc).then(
        () => tally.written++,
        (error: unknown) => (isConflict(error) ? tally.conflicts++ : (failure = error)),
      );
    }
    // The next page is read while this one is written.
    const thisPage = writer.flush();
    await previousPage;
    previousPage = thisPage;
  }
  await writer.close();
  if (failure) throw failure;
  return tally;
}

/** One commit for each page that a query finds, for jobs too small to need the bulk writer's ramp. */
export async function commitPages<Doc extends DocumentData>(
  query: Query<Doc, Doc>,
  fill: (batch: WriteBatch, page: QueryDocumentSnapshot<Doc, Doc>[]) => void,
) {
  for await (const page of pagesOf(query, 500)) {
    const batch = db.batch();
    fill(batch, page);
    await batch.commit();
  }
}

export const deleteEach = <Doc extends DocumentData>(query: Query<Doc, Doc>) =>
  writeEach(query, (writer, doc) => writer.delete(doc.ref, { lastUpdateTime: doc.updateTime }));

export async function deleteAll(refs: DocumentReference[]) {
  const writer = db.bulkWriter();
  await Promise.all([...refs.map((ref) => writer.delete(ref)), writer.close()]);
}
