import { doc, setDoc, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { raiseNotice } from '../../functions/src/notices/raise';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { office, residents } from '../support/cast';
import { markFor, sendNotice } from '../support/notices';
import { describeRules, isAllowed, readableBy } from './table';

async function noticeTo(recipients, sentAt = Date.now()) {
  const [batch, id] = [db.batch(), randomId()];
  raiseNotice(
    batch,
    recipients,
    { kind: 'membershipApproved', values: { building: '1', unit: '101' } },
    sentAt,
    id,
  );
  await batch.commit();
  return `notices/${id}`;
}

const toBuildings =
  (buildings) =>
  async ({ estateId }) => ({
    path: await noticeTo({ estateId, buildings }),
    filters: [
      where('estateId', '==', estateId),
      where('buildings', 'array-contains-any', buildings),
    ],
  });

const toHousehold =
  (sentAt) =>
  async ({ estateId, householdId }) => ({
    path: await noticeTo({ estateId, householdId }, sentAt),
    filters: [where('householdId', '==', householdId), where('sentAt', '>=', sentAt)],
  });

const cast = describeRules({
  'notices to the estate': { allow: readableBy(residents), sample: toBuildings(['*']) },
  'notices to a building': { allow: readableBy(['member']), sample: toBuildings(['1']) },
  'notices to a household': { allow: readableBy(['member']), sample: toHousehold(1) },
  'notices to its earlier residents': { allow: {}, sample: toHousehold(-1) },
  'notices to a person': {
    allow: readableBy(['removed']),
    sample: async ({ estateId, removed }) => ({
      path: await noticeTo({ estateId, userId: removed.uid }),
      filters: [where('userId', '==', removed.uid)],
    }),
  },
  "the office's own notices": {
    allow: { get: ['member', ...office], list: office },
    sample: async ({ estate, estateId, householdId }) => ({
      path: `notices/${(await sendNotice(estate, { to: 'household', householdId })).noticeId}`,
      filters: [where('estateId', '==', estateId), where('kind', '==', 'announcement')],
    }),
  },
  noticeCutoffs: {
    allow: { ...readableBy(['member']), create: ['member'], update: ['member'] },
    async sample({ householdId, member }) {
      const path = `users/${member.uid}/noticeCutoffs/${householdId}`;
      await setDoc(doc(member.db, path), { id: householdId, unreadFrom: 1 });
      return { path };
    },
  },
  noticeReads: {
    allow: { ...readableBy(['member']), create: ['member'], update: ['member'] },
    async sample({ estateId, member }) {
      const mark = await markFor(await noticeTo({ estateId, buildings: ['*'] }));
      const path = `users/${member.uid}/noticeReads/${mark.noticeId}`;
      await setDoc(doc(member.db, path), mark);
      return { path, create: mark, update: mark };
    },
  },
});

test.each([
  ["for another building's notice", ['2'], {}],
  ['with a forged time', ['1'], { readAt: 1 }],
  ['under the id of another notice', ['1'], { noticeId: 'other' }],
  ['with a forged audience', ['1'], { buildings: ['*'] }],
  ['with a field of its own', ['1'], { padding: 'x' }],
])('a read mark %s is refused', async (_, buildings, change) => {
  const { estateId, member } = cast();
  const mark = await markFor(await noticeTo({ estateId, buildings }));
  const ref = doc(member.db, `users/${member.uid}/noticeReads/${mark.noticeId}`);
  expect(await isAllowed(setDoc(ref, { ...mark, ...change }))).toBe(false);
});

test.each([
  ["for another's home", ({ neighbour }) => neighbour.householdId, {}],
  ['under another id', ({ member }) => member.uid, { id: 'other' }],
  ['that is no time', ({ member }) => member.uid, { unreadFrom: 'now' }],
  ['with a field of its own', ({ member }) => member.uid, { padding: 'x' }],
])('a cutoff %s is refused', async (_, idOf, change) => {
  const [{ member }, id] = [cast(), idOf(cast())];
  const ref = doc(member.db, `users/${member.uid}/noticeCutoffs/${id}`);
  expect(await isAllowed(setDoc(ref, { id, unreadFrom: 1, ...change }))).toBe(false);
});

test("a cutoff among someone else's is refused", async () => {
  const { member, neighbour } = cast();
  const ref = doc(neighbour.db, `users/${member.uid}/noticeCutoffs/${member.uid}`);
  expect(await isAllowed(setDoc(ref, { id: member.uid, unreadFrom: 1 }))).toBe(false);
});
