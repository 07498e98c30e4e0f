import { refuse } from '../../../domain/errors';
import { parkingLimits } from '../../../domain/parking';
import { retryOnConflict } from '../shared/conflicts';
import { foundIn } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { carParks, gates } from './store';

type Parking = Handlers<'parking'>;

export const configure: Parking['configure'] = async (input, { audit }) => {
  const { estateId, spaces, ...tariff } = input;
  const batch = db.batch();
  batch.set(carParks.doc(estateId), { id: estateId, spaces, tariff }, { merge: true });
  audit(batch, { spaces, ...tariff });
  await batch.commit();
};

export const saveGate: Parking['saveGate'] = ({ estateId, gateId, name }, { audit }) =>
  retryOnConflict(async () => {
    const [gate, all] = await Promise.all([
      gates.doc(gateId).get(),
      gates.where('estateId', '==', estateId).count().get(),
    ]);
    const batch = db.batch();
    if (gate.exists) {
      if (foundIn(estateId, gate).name === name) return;
      batch.update(gate.ref, { name });
    } else {
      const max = parkingLimits.gates;
      if (all.data().count >= max) refuse('tooManyGates', { max });
      batch.create(gate.ref, { id: gateId, estateId, name, waiting: null });
    }
    audit(batch, { name });
    await batch.commit();
  });

export const removeGate: Parking['removeGate'] = async ({ estateId, gateId }, { audit }) => {
  const gate = await gates.doc(gateId).get();
  if (!gate.exists) return;
  const batch = db.batch().delete(gate.ref);
  audit(batch, { name: foundIn(estateId, gate).name });
  await batch.commit();
};
