import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { writeTemplate } from './rosterSheet';
import { households, roster } from './store';

type Households = Handlers<'households'>;

export const rosterTemplate: Households['rosterTemplate'] = async ({ language }) => ({
  sheet: (await writeTemplate(language)).toString('base64'),
});

export const editRoster: Households['editRoster'] = async (
  { estateId, householdId, ...facts },
  { audit },
) => {
  const { id, building, unit } = foundIn(estateId, await households.doc(householdId).get());
  const batch = db.batch().set(roster.doc(id), { id, estateId, building, unit, ...facts });
  // What decides the fees is recorded. The owner is not.
  const { areaCentiM2, rateFen, paidThrough } = facts;
  audit(batch, {
    building,
    unit,
    areaCentiM2: areaCentiM2 ?? '',
    rateFen: rateFen ?? '',
    paidThrough: paidThrough ?? '',
  });
  await batch.commit();
};
