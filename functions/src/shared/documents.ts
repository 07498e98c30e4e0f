import {
  FieldPath,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Precondition,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Transaction,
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

/** A transaction or a batch. */
export interface AtomicWriter extends Writer {
  update(ref: DocumentReference, fields: DocumentData, precondition?: Precondition): unknown;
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

/** One page of a log, newest first, from behind the last entry of the page before. */
export async function logPage<Entry extends { id: string; at: number }>(
  log: Query<Entry, Entry>,
  size: number,
  after?: Pick<Entry, 'id' | 'at'> | null,
) {
  const newestFirst = log
    .orderBy('at', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(size + 1);
  const read = docsOf(
    await (after ? newestFirst.startAfter(after.at, after.id) : newestFirst).get(),
  );
  return { entries: read.slice(0, size), hasMore: read.length > size };
}

/** A few fields of each document that a query finds, as they arrive. Include any that it is ordered by. */
export async function* fieldsOfEach<Doc extends DocumentData, Field extends keyof Doc & string>(
  query: Query<Doc, Doc>,
  ...fields: Field[]
) {
  // Its type is that of a stream of bytes.
  const stream: AsyncIterable<unknown> = query.select(...fields).stream();
  for await (const doc of stream) yield (doc as QueryDocumentSnapshot<Pick<Doc, Field>>).data();
}

export async function fieldsOfAll<Doc extends DocumentData, Field extends keyof Doc & string>(
  query: Query<Doc, Doc>,
  ...fields: Field[]
) {
  const all: Pick<Doc, Field>[] = [];
  for await (const doc of fieldsOfEach(query, ...fields)) all.push(doc);
  return all;
}

/** Reads any number of documents by id in one round trip. */
export async function snapshotsOf<Doc extends DocumentData>(
  collection: CollectionReference<Doc, Doc>,
  ids: string[],
  transaction?: Transaction,
) {
  const refs = [...new Set(ids)].map((id) => collection.doc(id));
  const snapshots = refs.length > 0 ? await (transaction ?? db).getAll(...refs) : [];
  return snapshots as DocumentSnapshot<Doc, Doc>[];
}

/** Those of the documents that exist, by their id. */
export async function existingOf<Doc extends DocumentData>(
  collection: CollectionReference<Doc, Doc>,
  ids: string[],
) {
  const existing = (await snapshotsOf(collection, ids)).filter(({ exists }) => exists);
  return new Map(existing.map((snapshot) => [snapshot.id, snapshot]));
}
