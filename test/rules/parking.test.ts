import { where } from 'firebase/firestore';
import { vehicleOf } from '../../functions/src/parking/store';
import { db } from '../../functions/src/shared/firebase';
import { office, residents, staff } from '../support/cast';
import { newCarPark } from '../support/parking';
import { describeRules, readableBy, serverOnly } from './table';

const stay =
  (entryAt) =>
  async ({ estate, estateId, member, householdId }) => {
    const carPark = await newCarPark(estate);
    const { sessionId } = await carPark.park(100, (await carPark.register(member)).plate);
    const path = `parkingSessions/${sessionId}`;
    await db.doc(path).update({ entryAt });
    const filters = [
      where('estateId', '==', estateId),
      where('householdId', '==', householdId),
      where('entryAt', '>=', entryAt),
    ];
    return { path, filters, update: { status: 'paid' } };
  };

describeRules({
  carParks: {
    allow: { get: [...residents, ...staff] },
    async sample({ estate, estateId }) {
      await newCarPark(estate);
      return { path: `carParks/${estateId}`, update: { spaces: 1 } };
    },
  },
  parkingGates: {
    allow: readableBy(staff),
    sample: async ({ estate, estateId }) => ({
      path: `parkingGates/${(await newCarPark(estate)).gateId}`,
      filters: [where('estateId', '==', estateId)],
    }),
  },
  "parkingSessions of a household's car": {
    allow: readableBy(['member', ...office]),
    sample: stay(1),
  },
  'parkingSessions of earlier residents': { allow: readableBy(office), sample: stay(-1) },
  'parkingSessions of a plate that a household has only applied for': {
    allow: readableBy(office),
    async sample({ estate, estateId, member }) {
      const carPark = await newCarPark(estate);
      const { sessionId } = await carPark.park(0, (await carPark.apply(member)).plate);
      return { path: `parkingSessions/${sessionId}`, filters: [where('estateId', '==', estateId)] };
    },
  },
  vehicles: {
    allow: readableBy(['member', ...office]),
    sample: async ({ estate, estateId, member, householdId }) => ({
      path: vehicleOf(await (await newCarPark(estate)).apply(member)).path,
      filters: [where('estateId', '==', estateId), where('householdId', '==', householdId)],
      update: { status: 'approved' },
    }),
  },
  parkingReports: serverOnly('parkingReports'),
  plateTurns: serverOnly('plateTurns'),
});
