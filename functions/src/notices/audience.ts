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
