import { doc, getDocFromServer } from 'firebase/firestore';
import { beforeAll, expect, test, vi } from 'vitest';
import { runtime } from '../../dev/runtime';
import { minuteMs } from '../../domain/dates';
import { households } from '../../functions/src/households';
import { db } from '../../functions/src/shared/firebase';
import { isAllowed } from '../rules/table';
import { issueBill, payAll } from '../support/bills';
import { newEstate, stored, storedWhere } from '../support/estate';
import { outcome } from './permissions';

let estate, estateId, manager;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
});

/** The server with one more area, whose `depart` is watched. */
function watchDepartures() {
  const depart = vi.fn(async () => {});
  const context = (now = Date.now()) => ({
    ...runtime,
    areas: [...runtime.areas, { name: 'watcher', depart }],
    now,
  });
  const call = ({ uid }, operation, input) =>
    households.operations({ ...context(), uid, operation, input, origin: 'test' });
  return { depart, context, call, seen: () => depart.mock.calls.map(([departure]) => departure) };
}

test('after a move-out the landlord and the debt stay, and the next tenant sees only what is owed', async () => {
  const home = await estate.addHousehold();
  const { householdId } = home;
  const landlord = await estate.addResident(home);
  const tenant = await estate.addResident(home, { relation: 'tenant' });
  const [owedId, closedId] = [await issueBill(estate, home, 12_000), await issueBill(estate, home)];
  await manager.call('bills', 'void', { estateId, billId: closedId, reason: 'Mistake' });
  const { paymentId } = await payAll(tenant, 12_000);
  const [notice] = await storedWhere('notices', 'householdId', householdId);
  const secrets = async () => [
    (await stored(`invites/${householdId}`)).code,
    (await stored(`households/${householdId}`)).payQrToken,
  ];
  const [code, token] = await secrets();

  const { call, seen } = watchDepartures();
  const input = { ...home, userIds: [tenant.uid], historyFrom: 0 };
  await call(manager, 'moveOut', input);
  const rotated = await secrets();
  await call(manager, 'moveOut', input);
  expect(await secrets()).toEqual(rotated);
  expect(await outcome(call(manager, 'moveOut', { ...input, userIds: [landlord.uid] }))).toBe(
    'statusChanged',
  );
  expect(seen()).toEqual([{ estateId, householdId, userIds: [tenant.uid], movedOut: true }]);
  expect(rotated[0]).not.toBe(code);
  expect(await outcome(tenant.call('bills', 'readQr', { token }))).toBe('qrRetired');
  expect(await stored(`bills/${owedId}`)).toMatchObject({ status: 'unpaid', totalFen: 12_000 });

  const next = await estate.addResident(home, { relation: 'tenant' });
  const paths = [
    `bills/${owedId}`,
    `bills/${closedId}`,
    `payments/${paymentId}`,
    `notices/${notice.id}`,
  ];
  const sees = (person) =>
    Promise.all(paths.map((path) => isAllowed(getDocFromServer(doc(person.db, path)))));
  expect(await sees(next)).toEqual([true, false, false, false]);
  expect(await sees(landlord)).toEqual([true, true, true, true]);
  expect(await sees(tenant)).toEqual([false, false, true, false]);
});

test('removal and leaving run the steps too, and the job finishes one that failed', async () => {
  const [removed, leaver, applicant] = await Promise.all([
    estate.addResident(),
    estate.addResident(),
    estate.addApplicant(),
  ]);
  const { depart, call, context, seen } = watchDepartures();
  await call(applicant, 'leave', applicant);
  await call(leaver, 'leave', leaver);
  depart.mockRejectedValueOnce(new Error('Cut off'));
  await call(manager, 'removeMember', { ...removed.approval, reason: '' });
  expect(await storedWhere('departures', 'estateId', estateId)).toHaveLength(1);

  await households.jobs.finishDepartures.run(context(Date.now() + 5 * minuteMs));
  expect(seen().filter((each) => each.estateId === estateId)).toMatchObject(
    [leaver, removed, removed].map(({ uid }) => ({ userIds: [uid], movedOut: false })),
  );
  expect(await storedWhere('departures', 'estateId', estateId)).toEqual([]);
});

test("housemates see each other's nickname and relation, and no applicant or phone number", async () => {
  const home = await estate.addHousehold();
  const lin = await estate.addResident(home, { nickname: 'Lin' });
  const may = await estate.addResident(home, { nickname: 'May', relation: 'family' });
  await estate.addApplicant(home);
  expect(await may.call('households', 'housemates', home)).toEqual([
    { id: lin.uid, nickname: 'Lin', avatarId: null, relation: 'owner' },
    { id: may.uid, nickname: 'May', avatarId: null, relation: 'family' },
  ]);
});

test("a person's memberships are exported, and go with their account", async () => {
  const { uid, phone, householdId } = await estate.addResident();
  const { context, seen } = watchDepartures();
  expect(await households.exportData(uid, context())).toMatchObject({
    memberships: [{ phone }],
    duties: [],
    rosterEntries: [],
  });

  await db.doc(`access/${uid}`).delete();
  await households.erase(uid, context());
  await households.erase(uid, context());
  expect(await storedWhere('memberships', 'userId', uid)).toEqual([]);
  expect(seen()).toEqual([{ estateId, householdId, userIds: [uid], movedOut: false }]);
});
