import { FieldValue } from 'firebase-admin/firestore';
import { inviteCode, naturalKey, type Address, type Household } from '../../../domain/households';
import { retryOnConflict } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomCode, randomId } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { buildingsOf, estates, householdIdOf, households, invites } from './store';

type Households = Handlers<'households'>;

export const newHousehold = (estateId: string, { building, unit }: Address): Household => ({
  id: householdIdOf(estateId, { building, unit }),
  estateId,
  building,
  unit,
  sortKey: naturalKey(`${building} ${unit}`),
  payQrToken: randomId(),
  historyFrom: 0,
});

export const newInvite = ({ id, estateId }: Household) => ({
  id,
  estateId,
  code: randomCode(inviteCode),
});

export const add: Households['add'] = ({ estateId, building, unit }, { audit }) =>
  retryOnConflict(async () => {
    const household = newHousehold(estateId, { building, unit });
    const { exists, ref } = await households.doc(household.id).get();
    if (!exists) {
      const units = FieldValue.arrayUnion(unit);
      const batch = db
        .batch()
        .create(ref, household)
        .create(invites.doc(household.id), newInvite(household))
        .set(buildingsOf(estateId).doc(building), { id: building, units }, { merge: true })
        .update(estates.doc(estateId), { buildings: FieldValue.arrayUnion(building) });
      audit(batch, { building, unit });
      await batch.commit();
    }
    return { householdId: household.id, existed: exists };
  });

export const renewInvite: Households['renewInvite'] = async (input, { audit }) => {
  const household = foundIn(input.estateId, await households.doc(input.householdId).get());
  const batch = db.batch().set(invites.doc(household.id), newInvite(household));
  audit(batch, { building: household.building, unit: household.unit });
  await batch.commit();
};

export const rotatePayQr: Households['rotatePayQr'] = async (input, { audit }) => {
  const household = foundIn(input.estateId, await households.doc(input.householdId).get());
  const batch = db.batch().update(households.doc(household.id), { payQrToken: randomId() });
  audit(batch, { building: household.building, unit: household.unit });
  await batch.commit();
};
