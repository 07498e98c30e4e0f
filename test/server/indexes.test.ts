import { expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { missingIndexes, unindexed } from '../support/indexes';

// Every run on the emulator ends with `checkIndexes`. This shows that it can fail.
test('a query with no entry in firestore.indexes.json is noticed', async () => {
  await db.collection(unindexed).where('estateId', '==', 'any').orderBy('at', 'desc').get();
  expect(await missingIndexes()).toContainEqual({
    collectionGroup: unindexed,
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'estateId', order: 'ASCENDING' },
      { fieldPath: 'at', order: 'DESCENDING' },
    ],
  });
});
