import { coversBuilding } from '../../../domain/notices';
import { docsOf } from '../shared/documents';
import { db } from '../shared/firebase';
import { buildingsOf, householdCounts } from './store';

/** In a transaction, so that a household added meanwhile is either counted or clears the count. */
const recount = (estateId: string) =>
  db.runTransaction(async (transaction) => {
    const lists = docsOf(await transaction.get(buildingsOf(estateId)));
    const counts = { buildings: lists.map(({ id, units }) => ({ id, households: units.length })) };
    transaction.set(householdCounts.doc(estateId), counts);
    return counts;
  });

export async function householdsIn(estateId: string, buildings: string[]) {
  const counts = (await householdCounts.doc(estateId).get()).data() ?? (await recount(estateId));
  return counts.buildings
    .filter(({ id }) => coversBuilding(buildings, id))
    .reduce((total, { households }) => total + households, 0);
}
