import type { DocumentData, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';

/** Reads documents in one round trip, and gives those that exist by their id. */
export async function readAll<Doc extends DocumentData>(refs: DocumentReference<Doc, Doc>[]) {
  const snapshots = (refs.length ? await db.getAll(...refs) : []) as DocumentSnapshot<Doc, Doc>[];
  return new Map(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot]),
  );
}
