import type { Query } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import { everyBuilding } from '../../../domain/notices';
import { estates } from '../households/store';
import { found } from '../shared/documents';

export async function checkBuildings(estateId: string, buildings: string[]) {
  if (buildings.includes(everyBuilding)) return;
  const estate = found(await estates.doc(estateId).get());
  if (!buildings.every((building) => estate.buildings.includes(building))) {
    refuse('unknownBuilding', { field: 'buildings' });
  }
}

export const sizeOf = async (query: Query) => (await query.count().get()).data().count;

/** Counts an estate's households or memberships in the given buildings, without reading them. */
export async function sizeIn(buildings: string[], inEstate: Query) {
  if (buildings.includes(everyBuilding)) return sizeOf(inEstate);
  const sizes = buildings.map((building) => sizeOf(inEstate.where('building', '==', building)));
  return (await Promise.all(sizes)).reduce((total, size) => total + size, 0);
}
