import { doc, getDocFromServer, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { db } from '../../functions/src/shared/firebase';
import { residents, staff } from '../support/cast';
import { addDoor, issuePass } from '../support/doors';
import { describeRules, isAllowed, readableBy } from './table';

const door =
  (building, inUse = true) =>
  async ({ estate, estateId }) => ({
    path: `doors/${(await addDoor(estate, { buildings: [building], inUse })).doorId}`,
    filters: [
      where('estateId', '==', estateId),
      where('inUse', '==', inUse),
      where('buildings', 'array-contains-any', [...new Set(['*', building])]),
    ],
    update: { buildings: ['*'] },
  });

const event =
  (controller) =>
  async ({ estate, estateId, member }) => {
    const gate = await addDoor(estate);
    await gate.setController(controller);
    await Promise.allSettled([member.at()('doors', 'open', gate.request())]);
    const [{ id, userId }] = await gate.events();
    const filters = [where('estateId', '==', estateId), where('userId', '==', userId)];
    return { path: `doorEvents/${id}`, filters, update: { reveals: [] } };
  };

const pass =
  (createdAt) =>
  async ({ estate, member, householdId }) => {
    const path = `passes/${(await issuePass(member, await addDoor(estate))).passId}`;
    await db.doc(path).update({ createdAt });
    const filters = [where('householdId', '==', householdId), where('createdAt', '>=', createdAt)];
    return { path, filters, update: { usesLeft: 10 } };
  };

const cast = describeRules({
  'doors of one building': { allow: readableBy(['member', ...staff]), sample: door('1') },
  'doors for every building': { allow: readableBy([...residents, ...staff]), sample: door('*') },
  'doors out of use': { allow: readableBy(staff), sample: door('*', false) },
  'doorEvents that opened': { allow: readableBy(['member']), sample: event('online') },
  'doorEvents that name nobody': { allow: {}, sample: event('offline') },
  passes: { allow: readableBy(['member']), sample: pass(0) },
  'passes of earlier residents': { allow: {}, sample: pass(-1) },
});

test('only someone who is signed in learns that a pass is gone', async () => {
  const asks = (name) => isAllowed(getDocFromServer(doc(cast()[name].db, 'passes/gone')));
  expect([await asks('member'), await asks('signedOut')]).toEqual([true, false]);
});
