import type { Language } from '../../../domain/fields';
import type { Estate } from '../../../domain/households';
import { changeStanding, enrol } from '../accounts/enrol';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import { estates } from './store';

export interface Founding extends Pick<Estate, 'name' | 'city' | 'officePhone' | 'officeHours'> {
  managerPhone: string;
  language: Language;
}

/** Creates an estate with its first manager. For an estate that exists, it adds the manager. */
export async function foundEstate({ managerPhone, language, ...details }: Founding, now: number) {
  const estate = estates.doc(idFrom(details.city, details.name));
  const { user } = await enrol(managerPhone, language, now);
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
