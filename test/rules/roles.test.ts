import { doc, getDocFromServer } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { appoint } from '../../dev/demo/enrolment';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { newEstate } from '../support/estate';
import { isAllowed } from './table';

let estateId, managerElsewhere, justAppointed;
beforeAll(async () => {
  const estate = await newEstate();
  ({ estateId } = estate);
  [managerElsewhere, justAppointed] = await Promise.all([
    estate.addResident(),
    estate.addResident(),
  ]);
  await appoint(managerElsewhere.uid, randomId(), { duty: 'manager' });
  await managerElsewhere.refreshToken();
  await appoint(justAppointed.uid, estateId, { duty: 'manager', merchant: true });
});

async function reads(person, collection) {
  const record = db.collection(collection).doc();
  await record.set({ estateId, merchantId: person.uid, paidAt: 1 });
  const allowed = await isAllowed(getDocFromServer(doc(person.db, record.path)));
  await record.delete();
  return allowed;
}

test.each(['parkingGates', 'invites', 'audit'])(
  'a resident who manages another estate reads no %s of this one',
  async (collection) => expect(await reads(managerElsewhere, collection)).toBe(false),
);

test.each(['invites', 'orders'])(
  'a new role gives no %s until the token holds it too',
  async (collection) => expect(await reads(justAppointed, collection)).toBe(false),
);
