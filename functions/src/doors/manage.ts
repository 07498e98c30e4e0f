import { doorLimits } from '../../../domain/doors';
import { refuse } from '../../../domain/errors';
import { checkBuildings } from '../notices/audience';
import { docsOf, foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { doors, doorsOf } from './store';

type Doors = Handlers<'doors'>;

/** Adds a door, or changes it. */
export const save: Doors['save'] = async ({ estateId, doorId, ...fields }, { audit }) => {
  const { name, beaconId, buildings } = fields;
  const [counted] = await Promise.all([
    doorsOf(estateId).count().get(),
    checkBuildings(estateId, buildings),
  ]);

  await db.runTransaction(async (transaction) => {
    const [stored, sameBeacon] = await Promise.all([
      transaction.get(doors.doc(doorId)),
      beaconId
        ? transaction.get(doorsOf(estateId).where('beaconId', '==', beaconId)).then(docsOf)
        : [],
    ]);
    if (stored.exists) foundIn(estateId, stored);
    else if (counted.data().count >= doorLimits.perEstate)
      refuse('tooManyDoors', { max: doorLimits.perEstate });
    // Walking up to one of them would open both.
    const rival = sameBeacon.find((door) => door.id !== doorId);
    if (rival) refuse('beaconTaken', { field: 'beaconId', door: rival.name });

    transaction.set(stored.ref, { id: doorId, estateId, ...fields });
    audit(transaction, { door: name });
  });
};

export const check: Doors['check'] = async ({ estateId }, { gateways }) => {
  const { docs } = await doorsOf(estateId).where('inUse', '==', true).select().get();
  return { onlineIds: await gateways.door.onlineAmong(docs.map((door) => door.id)) };
};
