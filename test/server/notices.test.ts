import { doc, setDoc } from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';
import { runtime } from '../../dev/runtime';
import { notices } from '../../functions/src/notices';
import { allowances } from '../../functions/src/shared/allowances';
import { issueBill } from '../support/bills';
import { office } from '../support/cast';
import { newEstate, stored } from '../support/estate';
import { noticeInput, readNotice, sendNotice } from '../support/notices';
import { describePermissions, outcome } from './permissions';

describePermissions('notices', {
  send: {
    allow: office,
    input: ({ estate, householdId }) => noticeInput(estate, { to: 'household', householdId }),
  },
  readership: { allow: office, reads: true, input: ({ estate }) => sendNotice(estate) },
});

let estate, owner, partner, neighbour;
beforeAll(async () => {
  estate = await newEstate();
  owner = await estate.addResident();
  partner = await estate.addResident(owner);
  neighbour = await estate.addResident(await estate.addHousehold('2'));
  await estate.addApplicant();
});

const readership = (notice) => estate.manager.at()('notices', 'readership', notice);

test.each([
  ['estate', { buildings: ['*'], householdId: null }, 3],
  ['buildings', { buildings: ['2'], householdId: null }, 1],
  ['household', { buildings: [], householdId: expect.any(String) }, 1],
])('a notice to the %s has that audience alone', async (to, audience, households) => {
  const notice = await sendNotice(estate, { to, buildings: ['2'], householdId: owner.householdId });
  expect(await stored(`notices/${notice.noticeId}`)).toMatchObject(audience);
  expect(await readership(notice)).toEqual({ readers: 0, households });
});

test('a household that is added later is counted too', async () => {
  const growing = await newEstate();
  await growing.addHousehold();
  const notice = await sendNotice(growing);
  const counted = async () =>
    (await growing.manager.at()('notices', 'readership', notice)).households;
  expect(await counted()).toBe(1);
  await Promise.all([growing.addHousehold('2'), counted(), growing.addHousehold('3')]);
  expect(await counted()).toBe(3);
});

test('each reader counts once, and only the office’s own notices are counted', async () => {
  const notice = await sendNotice(estate);
  for (const reader of [owner, owner, neighbour]) await readNotice(reader, notice);
  expect(await readership(notice)).toEqual({ readers: 2, households: 3 });
  expect(await outcome(readership({ ...notice, noticeId: await issueBill(estate, owner) }))).toBe(
    'notFound',
  );
});

test('a repeat is harmless, and cannot change the notice', async () => {
  const notice = await sendNotice(estate);
  const sent = await stored(`notices/${notice.noticeId}`);
  expect(await outcome(sendNotice(estate, notice))).toBe('ok');
  expect(await outcome(sendNotice(estate, { ...notice, body: 'All day.' }))).toBe('alreadySaved');
  expect(await stored(`notices/${notice.noticeId}`)).toEqual(sent);
});

test.each([
  [{ to: 'buildings' }, 'noBuildings'],
  [{ to: 'buildings', buildings: ['1', '9'] }, 'unknownBuilding'],
  [{ to: 'household' }, 'required'],
  [{ title: '' }, 'required'],
  [{ body: 'x'.repeat(2001) }, 'tooLong'],
])('bad input %# is refused', async (fields, code) => {
  expect(await outcome(sendNotice(estate, fields))).toBe(code);
});

test('the 121st notice in an hour is refused', async () => {
  const clerk = await estate.addStaff('clerk');
  await allowances
    .doc(`notice-${clerk.uid}`)
    .set({ usedAt: Array(119).fill(Date.now()), forgetAt: 0 });
  const sending = () => outcome(clerk.at()('notices', 'send', noticeInput(estate)));
  expect([await sending(), await sending()]).toEqual(['ok', 'tooOften']);
});

test("a person's own notices and marks are exported, and then erased", async () => {
  const [notice, { uid, db }] = [await sendNotice(estate), partner];
  await readNotice(partner, notice);
  await setDoc(doc(db, `users/${uid}/noticeCutoffs/${uid}`), { id: uid, unreadFrom: 1 });
  const context = { ...runtime, now: Date.now() };
  expect(await notices.exportData(uid, context)).toMatchObject({
    notices: [{ kind: 'membershipApproved' }],
    noticeReads: [{ noticeId: notice.noticeId, readAt: expect.any(Number) }],
    noticeCutoffs: [{ unreadFrom: 1 }],
  });

  await notices.erase(uid, context);
  expect(Object.values(await notices.exportData(uid, context)).flat()).toEqual([]);
  expect(await stored(`notices/${notice.noticeId}`)).toBeDefined();
});
