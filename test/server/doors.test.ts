import { FieldPath } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, test } from 'vitest';
import { apply } from '../../dev/demo/enrolment';
import { runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { localSettings } from '../../dev/settings';
import { dayMs, hourMs, minuteMs } from '../../domain/dates';
import { createConnectors } from '../../functions/connectors';
import { sign } from '../../functions/connectors/signing';
import { doors } from '../../functions/src/doors';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { settingsFrom } from '../../functions/src/shared/settings';
import { office, residents, staff } from '../support/cast';
import { addDoor, doorInput, issuePass, passInput } from '../support/doors';
import { newEstate, stored, storedWhere } from '../support/estate';
import { local } from '../support/stack';
import { describePermissions, outcome } from './permissions';

const atADoor = async ({ estate }) => (await addDoor(estate)).request({ reason: 'A delivery' });

async function withAPass({ estate, member }) {
  const door = await addDoor(estate);
  const { householdId, passId, code } = await issuePass(member, door);
  return door.request({ householdId, passId, code });
}

async function anOpening({ estate, member }, at?) {
  const door = await addDoor(estate);
  await member.at(at)('doors', 'open', door.request());
  const [{ id }] = await door.events();
  return door.request({ eventId: id, reason: 'Lost keys', after: null });
}

describePermissions('doors', {
  open: { allow: residents, input: atADoor },
  issuePass: {
    allow: ['member'],
    input: async (cast) => passInput(cast, await addDoor(cast.estate)),
  },
  revokePass: { allow: ['member'], input: withAPass },
  scanPass: { allow: staff, input: withAPass },
  openForCaller: { allow: staff, input: atADoor },
  check: { allow: staff, input: atADoor, reads: true, createsOnly: true },
  save: {
    allow: office,
    input: async ({ estate }) => doorInput(estate, { doorId: (await addDoor(estate)).doorId }),
  },
  listEvents: { allow: office, input: (cast) => anOpening(cast), reads: true, createsOnly: true },
  reveal: { allow: office, input: (cast) => anOpening(cast) },
});

let estate, estateId, manager, member, guard, gate;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
  await estate.addHousehold('2');
  [member, guard, gate] = await Promise.all([
    estate.addResident(),
    estate.addStaff('guard'),
    addDoor(estate),
  ]);
});

const open = (person, request, at?) => outcome(person.at(at)('doors', 'open', request));
const scan = (door, { code }, at?) =>
  outcome(guard.at(at)('doors', 'scanPass', door.request({ code })));
const pageOf = async ({ code }, language = 'en') =>
  (await fetch(code, { headers: { 'accept-language': language } })).text();
const context = () => ({ ...runtime, now: Date.now() });

describe('opening', () => {
  test('names the user, and a repeat opens nothing more', async () => {
    const door = await addDoor(estate, { buildings: ['1'] });
    const request = door.request();
    expect([await open(member, request), await open(member, request)]).toEqual(['ok', 'ok']);
    expect(await door.openings()).toHaveLength(1);
    expect(await door.events()).toMatchObject([
      { result: 'opened', method: 'manual', userId: member.uid },
    ]);
  });

  test.each([
    ["another building's door", { buildings: ['2'] }, 'online', 'doorNotYours', 'denied'],
    ['a door out of use', { inUse: false }, 'online', 'doorOutOfUse', 'denied'],
    ['an offline door', {}, 'offline', 'doorOffline', 'offline'],
  ])('%s stays shut, and its event names no user', async (_, fields, state, refusal, result) => {
    const door = await addDoor(estate, fields);
    await door.setController(state);
    expect(await open(member, door.request())).toBe(refusal);
    expect(await door.openings()).toEqual([]);
    expect(await door.events()).toMatchObject([{ result, userId: null }]);
    expect(JSON.stringify(await door.events())).not.toContain(member.uid);
  });

  test("nothing opens another estate's door", async () => {
    const foreign = await addDoor(await newEstate());
    expect(await open(member, foreign.request({ estateId }))).toBe('notFound');
    expect(await outcome(issuePass(member, foreign))).toBe('doorNotYours');
    const { code } = await issuePass(member, gate);
    expect(await foreign.scan(code)).toEqual({ result: 'denied', reason: 'passUnknown' });
  });

  test('automatic openings are 30 s apart, for each user and door', async () => {
    const [door, other, neighbour] = await Promise.all([
      addDoor(estate),
      addDoor(estate, { beaconId: null }),
      estate.addResident(),
    ]);
    const now = Date.now();
    const auto = (person, { request }, ms) => open(person, request({ method: 'auto' }), now + ms);

    const atOnce = await Promise.all([0, 0, 0].map((ms) => auto(member, door, ms)));
    expect(atOnce.sort()).toEqual(['ok', 'tooOften', 'tooOften']);
    expect(await auto(member, door, 29_999)).toBe('tooOften');
    expect(await auto(member, other, 1)).toBe('ok');
    expect(await auto(neighbour, door, 1)).toBe('ok');
    expect(await open(member, door.request(), now + 1)).toBe('ok');
    expect(await auto(member, door, 30_000)).toBe('ok');
  });

  test('the status message opens nothing', async () => {
    const [up, down] = [await addDoor(estate), await addDoor(estate)];
    await down.setController('offline');
    const { onlineIds } = await guard.at()('doors', 'check', { estateId });
    expect([up, down].map(({ doorId }) => onlineIds.includes(doorId))).toEqual([true, false]);
    expect(await runtime.gateways.door.onlineAmong([])).toEqual([]);
    expect(await up.openings()).toEqual([]);
  });
});

describe('a visitor pass', () => {
  test.each([
    [{ hours: 25 }, 'badPassHours'],
    [{ hours: 0 }, 'badPassHours'],
    [{ uses: 11 }, 'badPassUses'],
    [{ uses: 1.5 }, 'badPassUses'],
    [{ doorIds: [] }, 'badPassDoors'],
    [{ hours: 24, uses: 10 }, 'ok'],
  ])('of %j: %s', async (terms, expected) => {
    expect(await outcome(issuePass(member, gate, terms))).toBe(expected);
  });

  test('is stored once when sent twice, and a household gets 20 a day', async () => {
    const [door, host] = await Promise.all([addDoor(estate), estate.addResident()]);
    const { passId, code } = await issuePass(host, door);
    expect((await issuePass(host, door, { passId })).code).toBe(code);
    expect(await outcome(issuePass(host, door, { passId, uses: 2 }))).toBe('alreadySaved');
    for (let count = 1; count < 20; count++) await issuePass(host, door);
    expect(await outcome(issuePass(host, door))).toBe('tooOften');
  });

  test('with one use left opens once for 20 scans at once, and the household is told', async () => {
    const [door, host] = await Promise.all([addDoor(estate), estate.addResident()]);
    const pass = await issuePass(host, door);
    const outcomes = await Promise.all(Array.from({ length: 20 }, () => scan(door, pass)));

    expect(outcomes.sort()).toEqual(['ok', ...Array(19).fill('passUsedUp')]);
    expect(await door.openings()).toHaveLength(1);
    expect((await pass.read()).usesLeft).toBe(0);
    expect((await door.events()).filter(({ userId }) => userId)).toMatchObject([
      { result: 'opened', method: 'pass', userId: host.uid },
    ]);
    expect(await storedWhere('notices', 'householdId', host.householdId)).toMatchObject([
      { kind: 'passUsed', values: { doorName: 'East gate', usesLeft: 0 } },
    ]);
  });

  test("takes one use for a reader's scan, however often it is delivered", async () => {
    const door = await addDoor(estate);
    const pass = await issuePass(member, door, { uses: 3 });
    const deliver = () => door.scan(pass.code, { scanId: 'scan-1' });
    await Promise.all([deliver(), deliver()]);
    expect(await deliver()).toEqual({ result: 'opened', reason: null });
    expect((await pass.read()).usesLeft).toBe(2);
    expect(await door.openings()).toHaveLength(1);
  });

  test.each(['offline', 'slow'])('loses no use to a door that is %s', async (state) => {
    const door = await addDoor(estate);
    const pass = await issuePass(member, door);
    await door.setController(state);
    expect(await door.scan(pass.code)).toEqual({ result: 'offline', reason: 'doorOffline' });
    expect(await door.events()).toMatchObject([{ result: 'offline', userId: null }]);
    await door.setController('online');
    expect(await scan(door, pass)).toBe('ok');
  });

  test('loses no use to a connector that is not set up', async () => {
    const input = await withAPass({ estate, member });
    const gateways = createConnectors(settingsFrom({}));
    await expect(
      doors.operations({ ...context(), gateways, uid: guard.uid, operation: 'scanPass', input }),
    ).rejects.toMatchObject({ code: 'notConfigured', values: { setting: 'DOOR_URL' } });
    expect((await stored(`passes/${input.passId}`)).usesLeft).toBe(1);
  });

  test('opens only its own doors, while its issuer may and until it ends', async () => {
    const [door, other] = [await addDoor(estate), await addDoor(estate)];
    const now = Date.now();
    const pass = await issuePass(member, door, { uses: 5 }, now);
    expect(await scan(other, pass)).toBe('passWrongDoor');
    expect(await scan(door, { code: 'WIFI:S:cafe;;' })).toBe('passUnknown');
    expect(await scan(door, pass, now + 2 * hourMs - 1)).toBe('ok');
    expect(await scan(door, pass, now + 2 * hourMs)).toBe('passExpired');

    await door.edit({ buildings: ['2'] });
    expect(await scan(door, pass)).toBe('passWrongDoor');
    expect(await outcome(issuePass(member, door))).toBe('doorNotYours');
    expect((await pass.read()).usesLeft).toBe(4);
  });

  test('is revoked by its own household only', async () => {
    const [door, neighbour] = await Promise.all([addDoor(estate), estate.addResident()]);
    const pass = await issuePass(member, door);
    const revoke = ({ at, householdId }) =>
      outcome(at()('doors', 'revokePass', { householdId, passId: pass.passId }));
    expect([await revoke(neighbour), await revoke(member)]).toEqual(['notFound', 'ok']);
    expect(await scan(door, pass)).toBe('passRevoked');
    expect(await pageOf(pass)).toContain('It was withdrawn');
  });

  test('dies with the membership, and joining again does not bring it back', async () => {
    const [door, host] = await Promise.all([addDoor(estate), estate.addResident()]);
    const pass = await issuePass(host, door);
    const asIssued = await pass.read();
    await host.at()('households', 'leave', { householdId: host.householdId });
    expect(await scan(door, pass)).toBe('passUnknown');
    // As if the departure had been cut off before it deleted the pass.
    await db.doc(`passes/${pass.passId}`).set(asIssued);
    expect(await scan(door, pass)).toBe('passRevoked');

    const { building, unit } = host;
    const application = { estateId, building, unit, relation: 'owner', applicantName: 'Lin' };
    await manager.at()('households', 'approve', await apply(host.uid, application));
    expect(await scan(door, pass)).toBe('passRevoked');
    expect(await pageOf(pass, 'zh')).toContain('通行证已撤销');
  });

  test('has a page that keeps text as text, and names no household', async () => {
    const page = await pageOf(await issuePass(member, await addDoor(estate, { name: '<b>Gate' })));
    expect(page).toContain('Opens: &lt;b&gt;Gate');
    expect(page).toContain('1 use left');
    expect(page).not.toMatch(/Plumber|Building 1|Neighbour/);
  });

  test('is not opened by an unsigned or stale report', async () => {
    const door = await addDoor(estate);
    const { code } = await issuePass(member, door);
    const data = { scanId: randomId(), doorId: door.doorId, code, scannedAt: Date.now() };
    const message = { type: 'pass.scanned', data };
    for (const request of [
      { body: JSON.stringify(message) },
      sign(localSettings.SMS_SECRET, 'id', message),
      sign(localSettings.DOOR_SECRET, 'id', message, new Date(Date.now() - 6 * minuteMs)),
    ]) {
      const reply = await fetch(`${local.serverUrl}/hooks/door`, { method: 'POST', ...request });
      expect([reply.status, (await reply.json()).error.code]).toEqual([401, 'badSignature']);
    }
    const late = await door.scan(code, { scannedAt: Date.now() - minuteMs });
    expect(late.error.values).toEqual({ field: 'data.scannedAt' });
    expect([await door.openings(), await door.events()]).toEqual([[], []]);
  });
});

describe('the office', () => {
  test.each([
    [{ beaconId: 'edd1' }, 'badBeacon'],
    [{ buildings: [] }, 'badDoorBuildings'],
    [{ buildings: ['9'] }, 'unknownBuilding'],
    [{ thresholdDbm: -20 }, 'badThreshold'],
    [{ beaconId: '' }, 'ok'],
  ])('saves a door with %j: %s', async (fields, expected) => {
    expect(await outcome(addDoor(estate, fields))).toBe(expected);
  });

  test('cannot give two doors one beacon', async () => {
    const { beaconId } = await addDoor(estate);
    const twin = doorInput(estate, { beaconId: beaconId.toUpperCase() });
    expect(await outcome(manager.at()('doors', 'save', twin))).toBe('beaconTaken');
  });

  test('pages through events that name nobody, even those of one instant', async () => {
    const { eventId, doorId } = await anOpening({ estate, member });
    const event = await stored(`doorEvents/${eventId}`);
    const batch = db.batch();
    for (const id of Array.from({ length: 40 }, randomId))
      batch.create(db.doc(`doorEvents/${id}`), { ...event, id });
    await batch.commit();

    const list = (input) => manager.at()('doors', 'listEvents', { estateId, doorId, ...input });
    const first = await list({ after: null });
    const second = await list({ after: first.events.at(-1) });
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(new Set([...first.events, ...second.events].map(({ id }) => id)).size).toBe(41);
    expect(JSON.stringify(await list({ doorId: null, after: null }))).not.toContain(member.uid);

    const other = await newEstate();
    const across = { estateId: other.estateId, doorId, after: null };
    expect((await other.manager.at()('doors', 'listEvents', across)).events).toEqual([]);
  });

  test('learns a name for a reason, which the resident gets to see', async () => {
    const input = await anOpening({ estate, member });
    const reveal = (change?) => manager.at()('doors', 'reveal', { ...input, ...change });
    expect(await outcome(reveal({ reason: ' ' }))).toBe('required');
    expect(await reveal()).toEqual({
      name: 'Applicant Neighbour',
      addresses: [{ building: member.building, unit: member.unit }],
    });
    const { reveals } = await stored(`doorEvents/${input.eventId}`);
    expect(reveals).toMatchObject([{ reason: 'Lost keys' }]);
  });
});

describe('records', () => {
  test.each([
    [89, true],
    [91, false],
  ])(
    'of %i days ago are kept, with the notice of a visit and its read mark: %s',
    async (days, kept) => {
      const at = Date.now() - days * dayMs;
      const [door, host] = await Promise.all([addDoor(estate), estate.addResident()]);
      await db
        .doc(`access/${host.uid}`)
        .update(new FieldPath('homes', host.householdId, 'since'), at);
      const pass = await issuePass(host, door, {}, at);
      expect(await scan(door, pass, at)).toBe('ok');
      const [[event], [notice]] = await Promise.all([
        door.events(),
        storedWhere('notices', 'householdId', host.householdId),
      ]);
      const mark = `users/${host.uid}/noticeReads/${notice.id}`;
      await db.doc(mark).set({ noticeId: notice.id });

      await runJob('forgetDoorRecords');
      const paths = [
        `doorEvents/${event.id}`,
        `passes/${pass.passId}`,
        `notices/${notice.id}`,
        mark,
      ];
      for (const path of paths) expect(Boolean(await stored(path)), path).toBe(kept);
    },
  );

  test('a departure ends the passes of those who leave, and no others', async () => {
    const [door, leaver] = await Promise.all([addDoor(estate), estate.addResident(member)]);
    const [theirs, kept] = [await issuePass(leaver, door), await issuePass(member, door)];
    const { householdId } = member;
    await doors.depart({ estateId, householdId, userIds: [leaver.uid], movedOut: false });
    expect([await scan(door, theirs), await scan(door, kept)]).toEqual(['passUnknown', 'ok']);
  });

  test('are exported without tokens, and erased', async () => {
    const person = await estate.addResident();
    const opening = await anOpening({ estate, member: person });
    const { code } = await issuePass(person, opening, { label: 'Aunt Mei' });
    await guard.at()('doors', 'scanPass', { ...opening, code });
    await manager.at()('doors', 'reveal', opening);

    const exported = await doors.exportData(person.uid, context());
    expect(exported).toMatchObject({
      doorOpenings: [{}, {}],
      visitorPasses: [{ label: 'Aunt Mei' }],
    });
    expect(JSON.stringify(exported)).not.toContain(code.slice(-32));

    await doors.erase(person.uid, context());
    const left = await Promise.all([
      storedWhere('doorEvents', 'doorId', opening.doorId),
      storedWhere('passes', 'householdId', person.householdId),
      storedWhere('notices', 'householdId', person.householdId),
    ]);
    expect(left[0]).toHaveLength(2);
    expect(JSON.stringify(left)).not.toMatch(new RegExp(`Aunt Mei|Lost keys|${person.uid}`));
  });
});
