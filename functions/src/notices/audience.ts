import { refuse } from '../../../domain/errors';
import { coversBuilding, everyBuilding } from '../../../domain/notices';
import { buildingsOf, estates } from '../households/store';
import { docsOf, found } from '../shared/documents';

export async function checkBuildings(estateId: string, buildings: string[]) {
  if (buildings.includes(everyBuilding)) return;
  const estate = found(await estates.doc(estateId).get());
  if (!buildings.every((building) => estate.buildings.includes(building))) {
    refuse('unknownBuilding', { field: 'buildings' });
  }
}

/** From the buildings' lists of units, so that it reads no household. */
export async function householdsIn(estateId: string, buildings: string[]) {
  return docsOf(await buildingsOf(estateId).get())
    .filter(({ id }) => coversBuilding(buildings, id))
    .reduce((total, { units }) => total + units.length, 0);
}
