import { hourMs } from '../../domain/dates';
import { everyBuilding } from '../../domain/notices';
import { passLink } from '../../domain/passes';
import { defaultThresholdDbm } from '../../domain/proximity';
import { passes } from '../../functions/src/doors/store';
import { found } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { local } from '../local';
import type { Demo } from './households';

export async function seedDoors({ estateId, now, foundedAt, say, as, householdOf }: Demo) {
  const hoursAgo = (hours: number) => Math.round(now - hours * hourMs);
  const at = (doorId: string) => ({ estateId, doorId, requestId: randomId() });

  async function addDoor(name: string, building: string, beaconId: string | null = randomId()) {
    const doorId = randomId();
    const fields = { name, beaconId, buildings: [building], thresholdDbm: defaultThresholdDbm };
    await as('clerk', foundedAt)('doors', 'save', { estateId, doorId, ...fields, inUse: true });
    return doorId;
  }
  const addLobby = (building: string) =>
    addDoor(say(`${building}栋大堂`, `Building ${building} lobby`), building);

  const gate = await addDoor(say('东门', 'East gate'), everyBuilding);
  const store = await addDoor(say('自行车库', 'Bicycle store'), everyBuilding, null);
  await addLobby('1');
  await addLobby('2');
  const lobby = await addLobby('3');

  const openings = [
    ['resident', store, 'manual', 52.2],
    ['resident', gate, 'auto', 26.4],
    ['resident', lobby, 'auto', 26.3],
    ['elder', gate, 'manual', 21.7],
    ['neighbour', lobby, 'auto', 7.1],
    ['resident', gate, 'auto', 3.6],
  ] as const;
  for (const [role, doorId, method, hours] of openings)
    await as(role, hoursAgo(hours))('doors', 'open', { ...at(doorId), method });
  const delivery = { ...at(gate), reason: say('快递或外卖', 'A delivery') };
  await as('guard', hoursAgo(5.2))('doors', 'openForCaller', delivery);

  const inStore = { estateId, doorId: store, after: null };
  for (const { id: eventId } of (await as('manager')('doors', 'listEvents', inStore)).events) {
    const reason = say('寻找车库里遗落钥匙的失主', 'Finding the owner of keys left in the store');
    await as('manager', hoursAgo(48))('doors', 'reveal', { estateId, eventId, reason });
  }

  const passId = randomId();
  await as('resident', hoursAgo(2))('doors', 'issuePass', {
    householdId: householdOf('resident'),
    passId,
    label: say('快递上门', 'Parcel delivery'),
    doorIds: [gate, lobby],
    hours: 24,
    uses: 3,
  });
  const code = passLink(local.serverUrl, found(await passes.doc(passId).get()).token);
  await as('guard', hoursAgo(0.5))('doors', 'scanPass', { ...at(gate), code });
}
