import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { db as admin } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { everyone, newCast } from '../support/cast';

export const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/**
 * Tries get, list, create, update and delete as every kind of person. A row has:
 * - `allow`: who may do each. Whoever is not named must be refused.
 * - `sample(cast)`: stores a document and gives `{ path, filters?, create?, update? }`: the
 *   filters that the app lists it with, and the best write that a client could try.
 */
export function describeRules(rows) {
  let cast;
  beforeAll(async () => {
    cast = await newCast();
  });

  describe.each(Object.entries(rows))('%s', (_, { allow, sample }) => {
    let people, target, original;
    beforeAll(async () => {
      people = cast;
      target = await sample(people);
      original = (await admin.doc(target.path).get()).data();
      expect(original).toBeDefined();
    });

    const attempts = {
      get: (ref) => getDocFromServer(ref),
      list: (ref) =>
        getDocsFromServer(
          query(collection(ref.firestore, ref.parent.path), ...(target.filters ?? []), limit(20)),
        ),
      async create(ref) {
        await admin.doc(target.path).delete();
        await setDoc(ref, target.create ?? original);
      },
      update: (ref) => updateDoc(ref, target.update ?? original),
      delete: (ref) => deleteDoc(ref),
    };

    test.for(Object.keys(attempts))('%s', async (action, { task }) => {
      // For test/mutation, which runs only the tries that a loosened rule bears on.
      Object.assign(task.meta, { collection: admin.doc(target.path).parent.id, method: action });
      const allowed = [];
      for (const name of everyone) {
        if (await isAllowed(attempts[action](doc(people[name].db, target.path))))
          allowed.push(name);
        if (action === 'create' || allowed.includes(name))
          await admin.doc(target.path).set(original);
      }
      expect(allowed.sort()).toEqual([...(allow[action] ?? [])].sort());
    });
  });

  return () => cast;
}

export const readableBy = (people) => ({ get: people, list: people });

export const serverOnly = (collection) => ({
  allow: {},
  async sample({ estateId }) {
    const path = `${collection}/${randomId()}`;
    await admin.doc(path).set({ estateId });
    return { path };
  },
});
