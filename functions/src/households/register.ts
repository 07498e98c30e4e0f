import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { addressKey, inviteCode, type Address, type Household } from '../../../domain/households';
import { retryOnConflict } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import { randomCode } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { newPayToken } from './payToken';
import { buildingsOf, estates, householdCounts, householdIdOf, households, invites } from './store';

type Households = Handlers<'households'>;

export function newHousehold(estateId: string, { building, unit }: Address): Household {
  const id = householdIdOf(estateId, { building, unit });
  const sortKey = addressKey({ building, unit });
  return { id, estateId, building, unit, sortKey, payQrToken: newPayToken(id), historyFrom: 0 };
}

export const newInvite = ({ id, estateId }: Household) => ({
  id,
  estateId,
  code: randomCode(inviteCode),
});

/** Adds households with their invite codes, and lists them for applicants to pick from. */
export function register(batch: WriteBatch, estateId: string, addresses: Address[]) {
  for (const address of addresses) {
    const household = newHousehold(estateId, address);
    batch
      .create(households.doc(household.id), household)
      .create(invites.doc(household.id), newInvite(household));
  }
  const buildings = new Set(addresses.map(({ building }) => building));
  for (const id of buildings) {
    const added = addresses.filter(({ building }) => building === id).map(({ unit }) => unit);
    batch.set(
      buildingsOf(estateId).doc(id),
      { id, units: FieldValue.arrayUnion(...added) },
      { merge: true },
    );
  }
  if (buildings.size === 0) return;
  batch
    .update(estates.doc(estateId), { buildings: FieldValue.arrayUnion(...buildings) })
    .delete(householdCounts.doc(estateId));
}

export const add: Households['add'] = ({ estateId, building, unit }, { audit }) =>
  retryOnConflict(async () => {
    const { exists, id } = await households.doc(householdIdOf(estateId, { building, unit })).get();
    if (!exists) {
      const batch = db.batch();
      register(batch, estateId, [{ building, unit }]);
      audit(batch, { building, unit });
      await batch.commit();
    }
    return { householdId: id, existed: exists };
  });

export const renewInvite: Households['renewInvite'] = async (input, { audit }) => {
  const household = foundIn(input.estateId, await households.doc(input.householdId).get());
  const batch = db.batch().set(invites.doc(household.id), newInvite(household));
  audit(batch, { building: household.building, unit: household.unit });
  await batch.commit();
};

export const rotatePayQr: Households['rotatePayQr'] = async (input, { audit }) => {
  const household = foundIn(input.estateId, await households.doc(input.householdId).get());
  const batch = db
    .batch()
    .update(households.doc(household.id), { payQrToken: newPayToken(household.id) });
  audit(batch, { building: household.building, unit: household.unit });
  await batch.commit();
};
