import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { runBills } from '../../dev/demo/billRuns';
import { apply } from '../../dev/demo/enrolment';
import { noFacts } from '../../domain/roster';
import { sheetSource } from '../support/billing';
import { inDays, issueBill } from '../support/bills';
import { newEstate, stored, storedWhere } from '../support/estate';
import { largeRoster, sheetOf } from '../support/rosters';
import { outcome } from './permissions';

let estate, estateId;
beforeEach(async () => {
  estate = await newEstate();
  ({ estateId } = estate);
});

const office = (operation, input = {}) =>
  estate.manager.at()('households', operation, { estateId, ...input });
const all = (collection) => storedWhere(collection, 'estateId', estateId);
const sample = (name) => readFileSync(`test/domain/rosters/${name}`, 'base64');

test('a preview writes nothing, and the GBK file holds the same rows as the UTF-8 one', async () => {
  const sheet = sample('clean.csv');
  expect(await office('previewRoster', { sheet })).toMatchObject({
    added: 5,
    changed: 0,
    problemCount: 0,
  });
  expect(await all('households')).toEqual([]);

  expect(await office('importRoster', { sheet, from: 0 })).toEqual({ done: 5, total: 5 });
  expect((await stored(`estates/${estateId}`)).buildings).toEqual(['1', '2', '10', '东区A']);
  expect(await all('invites')).toHaveLength(5);
  for (const name of ['excel-gbk.csv', 'office.xlsx']) {
    expect(await office('previewRoster', { sheet: sample(name) })).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 5,
    });
  }
});

test('importing again updates, keeps codes, and takes a blank cell for no change', async () => {
  const { householdId } = await estate.addHousehold('1', '101');
  await office('importRoster', { sheet: sheetOf('楼栋,房号,面积,业主', '1,101,80,张伟'), from: 0 });
  const before = await Promise.all([all('households'), all('invites')]);

  const sheet = sheetOf('unit,building,area,owner,colour', '101室,１栋,80.10,,red');
  const preview = await office('previewRoster', { sheet });
  expect(preview).toMatchObject({ changed: 1, ignored: ['colour'] });
  expect(preview.shown[0].changes).toEqual({ areaCentiM2: 8010 });
  await office('importRoster', { sheet, from: 0 });
  expect(await stored(`roster/${householdId}`)).toMatchObject({
    areaCentiM2: 8010,
    ownerName: '张伟',
    rateFen: null,
  });
  expect(await Promise.all([all('households'), all('invites')])).toEqual(before);
});

test('a list whose leading zeros a spreadsheet has dropped names the same households', async () => {
  await estate.addHousehold('01', '0101');
  await office('importRoster', {
    sheet: sheetOf('楼栋,房号,面积', '1,101,80', '1,1102,80'),
    from: 0,
  });
  for (const collection of ['households', 'roster']) {
    const addresses = (await all(collection)).map(({ building, unit }) => `${building} ${unit}`);
    expect(addresses.sort()).toEqual(['01 0101', '01 1102']);
  }
  await runBills(estate.manager.at(), estateId, sheetSource('楼栋,房号,金额\n1,101,46.20'));
  expect(await all('bills')).toMatchObject([{ unit: '0101', totalFen: 4620 }]);
  const { problems } = await office('previewRoster', {
    sheet: sheetOf('楼栋,房号', '1,101', '01,0101'),
  });
  expect(problems).toMatchObject([{ row: 3, kind: 'repeats' }]);
});

test('a file with a problem imports nothing, and one over 5 MB is refused', async () => {
  const sheet = sample('refuse-bad-rows.csv');
  expect((await office('previewRoster', { sheet })).problems.map(({ row }) => row)).toEqual([
    3, 4, 5,
  ]);
  expect(await outcome(office('importRoster', { sheet, from: 0 }))).toBe('sheetHasProblems');
  expect(await outcome(office('importRoster', { sheet: 'A'.repeat(7_000_000), from: 0 }))).toBe(
    'sheetTooLarge',
  );
  expect(await all('households')).toEqual([]);
});

test('an import that stopped halfway and is then started twice makes each household once', async () => {
  const run = (count) =>
    office('importRoster', { sheet: largeRoster(count).toString('base64'), from: 0 });
  await run(150);
  await Promise.all([run(170), run(170)]);
  for (const collection of ['households', 'invites', 'roster'])
    expect(await all(collection)).toHaveLength(170);
  expect((await stored(`estates/${estateId}/buildings/2`)).units).toHaveLength(50);
});

test("only applications from the number of that flat's owner are approved together", async () => {
  const [one, two, three] = [
    await estate.addHousehold(),
    await estate.addHousehold('2'),
    await estate.addHousehold(),
  ];
  const owner = await estate.addApplicant(one, { relation: 'family' });
  const applyTo = (person, home) =>
    apply(person.uid, { ...home, applicantName: 'Lin', relation: 'owner' });
  const second = await applyTo(owner, two);
  const others = [
    await applyTo(owner, three),
    await estate.addApplicant(one),
    await applyTo(estate.manager, three),
  ];
  for (const [home, { phone }] of [
    [one, owner],
    [two, owner],
    [three, estate.manager],
  ]) {
    await office('editRoster', { ...home, ...noFacts, ownerPhone: phone });
  }

  expect((await office('rosterMatches')).map(({ id }) => id)).toEqual([
    owner.membershipId,
    second.membershipId,
  ]);
  const membershipIds = [owner, second, ...others].map(({ membershipId }) => membershipId);
  expect(await office('approveMatches', { membershipIds })).toEqual({ count: 2 });
  expect(await office('approveMatches', { membershipIds })).toEqual({ count: 0 });
  const { homes } = await stored(`access/${owner.uid}`);
  expect(Object.values(homes).map(({ relation }) => relation)).toEqual(['owner', 'owner']);
  expect(JSON.stringify(await all('audit'))).not.toContain(owner.phone);
});

test('a seller whom the roster still names is not approved with the owners', async () => {
  const home = await estate.addHousehold();
  const seller = await estate.addResident(home);
  await office('editRoster', { ...home, ...noFacts, ownerPhone: seller.phone });
  await office('moveOut', { ...home, userIds: [seller.uid], historyFrom: 0 });
  const applyAgain = () => apply(seller.uid, { ...home, applicantName: 'Lin', relation: 'owner' });
  await applyAgain();
  await seller.at()('households', 'leave', home);
  await applyAgain();

  expect(await office('rosterMatches')).toEqual([]);
  expect(await office('approveMatches', { membershipIds: [seller.membershipId] })).toEqual({
    count: 0,
  });
  await office('approve', seller.approval);
  expect(await all('memberships')).toMatchObject([{ status: 'active', ended: null }]);
});

test("a building's slips hold each household's own code, and all that it owes", async () => {
  const [upper, lower] = [
    await estate.addHousehold('1', '1001'),
    await estate.addHousehold('1', '201'),
  ];
  await issueBill(estate, await estate.addHousehold('2', '201'), 999);
  for (const late of [1, 2, 3, 4, 5])
    await issueBill(estate, lower, late * 100, { dueDate: inDays(-late) });
  await estate.manager.at()('bills', 'void', {
    estateId,
    billId: await issueBill(estate, upper),
    reason: 'Mistake',
  });

  const { code } = await stored(`invites/${lower.householdId}`);
  expect(await office('inviteSlips', { building: '1' })).toMatchObject([
    { unit: '201', code },
    { unit: '1001' },
  ]);
  const [owing, settled] = await office('paymentSlips', { building: '1' });
  expect(owing).toMatchObject({
    totalFen: 1500,
    billCount: 5,
    payQrToken: (await stored(`households/${lower.householdId}`)).payQrToken,
  });
  expect(owing.bills.map(({ totalFen }) => totalFen)).toEqual([500, 400, 300, 200]);
  expect(settled).toMatchObject({ totalFen: 0, bills: [] });
});
