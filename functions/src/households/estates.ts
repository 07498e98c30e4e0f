import { refuse } from '../../../domain/errors';
import type { Language } from '../../../domain/fields';
import type { Estate } from '../../../domain/households';
import { changeStanding, enrol } from '../accounts/enrol';
import { db } from '../shared/firebase';
import { idFrom, randomId } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { estates } from './store';

export interface Founding extends Pick<Estate, 'name' | 'city' | 'officePhone' | 'officeHours'> {
  managerPhone: string;
  language: Language;
}

async function estateCalled({ name, city }: Pick<Estate, 'name' | 'city'>) {
  const { docs } = await estates.where('name', '==', name).where('city', '==', city).limit(1).get();
  return docs[0]?.ref;
}

async function placeFor(details: Pick<Estate, 'name' | 'city'>) {
  const [existing, usual] = await Promise.all([
    estateCalled(details),
    estates.doc(idFrom(details.city, details.name)).get(),
  ]);
  // The usual id may belong to an estate that has since been renamed.
  return existing ?? (usual.exists ? estates.doc(randomId()) : usual.ref);
}

/** Creates an estate with its first manager. For an estate that exists, it adds the manager. */
export async function foundEstate({ managerPhone, language, ...details }: Founding, now: number) {
  const [estate, { user }] = await Promise.all([
    placeFor(details),
    enrol(managerPhone, language, now),
  ]);
  const existed = await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(estate);
    await changeStanding(transaction, user.id, estate.id, { duty: 'manager' });
    const searchName = details.name.toLowerCase();
    if (!exists)
      transaction.create(estate, { id: estate.id, ...details, searchName, buildings: [] });
    return exists;
  });
  return { estateId: estate.id, managerId: user.id, existed };
}

export const editEstate: Handlers<'households'>['editEstate'] = async (
  { estateId, ...settings },
  { audit },
) => {
  const namesake = await estateCalled(settings);
  if (namesake && namesake.id !== estateId) refuse('estateNameTaken', { field: 'name' });
  const batch = db
    .batch()
    .update(estates.doc(estateId), { ...settings, searchName: settings.name.toLowerCase() });
  audit(batch, settings);
  await batch.commit();
};
