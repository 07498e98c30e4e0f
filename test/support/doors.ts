import { local, steer } from './stack';
import { passLink } from '../../domain/passes';
import { defaultThresholdDbm } from '../../domain/proximity';
import { randomId } from '../../functions/src/shared/ids';
import { stored, storedWhere } from './estate';

export const doorInput = ({ estateId }, fields = {}) => ({
  estateId,
  doorId: randomId(),
  name: 'East gate',
  beaconId: randomId(),
  buildings: ['*'],
  thresholdDbm: defaultThresholdDbm,
  inUse: true,
  ...fields,
});

/** A door, with its stand-in controller and reader. */
export async function addDoor(estate, fields = {}) {
  const input = doorInput(estate, fields);
  const { estateId, doorId } = input;
  const edit = (change) => estate.manager.at()('doors', 'save', { ...input, ...change });
  await edit({});
  return {
    ...input,
    edit,
    request: (more = {}) => ({
      estateId,
      doorId,
      requestId: randomId(),
      method: 'manual',
      ...more,
    }),
    events: () => storedWhere('doorEvents', 'doorId', doorId),
    setController: (state) => steer(`/doors/${doorId}`, { state }),
    /** The times at which the controller released the lock. */
    openings: async () => Object.values((await steer(`/doors/${doorId}`)).openings),
    scan: (code, more = {}) => steer(`/doors/${doorId}/scan`, { code, ...more }),
  };
}

export const passInput = ({ householdId }, door, terms = {}) => ({
  householdId,
  passId: randomId(),
  label: 'Plumber',
  doorIds: [door.doorId],
  hours: 2,
  uses: 1,
  ...terms,
});

export async function issuePass(resident, door, terms = {}, at = undefined) {
  const input = passInput(resident, door, terms);
  await resident.at(at)('doors', 'issuePass', input);
  const read = () => stored(`passes/${input.passId}`);
  return { ...input, read, code: passLink(local.serverUrl, (await read()).token) };
}
