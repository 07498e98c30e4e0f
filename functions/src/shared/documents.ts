import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import { db } from './firebase';

/** A collection of one domain type. Documents hold their own `id`, so they need no converter. */
export const collectionOf = <Doc extends DocumentData>(path: string) =>
  db.collection(path) as CollectionReference<Doc, Doc>;

/** A transaction, a batch or a bulk writer. */
export interface Writer {
  create<Doc extends DocumentData>(ref: DocumentReference<Doc, Doc>, data: Doc): unknown;
}

export const found = <Doc>(snapshot: DocumentSnapshot<Doc>): Doc =>
  snapshot.data() ?? refuse('notFound');

/** Another estate's document is refused just as a missing one is, so nothing crosses over. */
export function foundIn<Doc extends { estateId: string }>(
  estateId: string,
  snapshot: DocumentSnapshot<Doc>,
): Doc {
  const doc = found(snapshot);
  return doc.estateId === estateId ? doc : refuse('notFound');
}

export const docsOf = <Doc>(snapshot: QuerySnapshot<Doc>) => snapshot.docs.map((doc) => doc.data());

/** Walks a query of any size in bounded memory. */
export async function* pagesOf<Doc extends DocumentData>(query: Query<Doc, Doc>, size = 1000) {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < size) return;
    page = await query.startAfter(page.docs.at(-1)).limit(size).get();
  }
}
