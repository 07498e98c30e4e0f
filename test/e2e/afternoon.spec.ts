import '../support/stack';
import { readFile } from 'node:fs/promises';
import { formatYuan } from '../../domain/money';
import { db } from '../../functions/src/shared/firebase';
import { discardBooks, fenIn, rowsOfWorkbook, sum, totalOf } from '../support/billing';
import { deskSize } from '../support/browser';
import { storedWhere } from '../support/estate';
import { flatAt, largeRoster } from '../support/rosters';
import {
  atCashier,
  button,
  choose,
  dialog,
  downloaded,
  expect,
  see,
  tap,
  test,
  type,
} from './fixtures';
import { upload } from './paperwork';

// At ¥1.85 for each m², with the one area that the office corrects.
const expectedFen = sum(
  Array.from({ length: 3000 }, (_, index) => {
    const { building, unit, areaCentiM2 } = flatAt(index);
    const area = building === '7' && unit === '1202' ? 9150 : areaCentiM2;
    return Math.floor((area * 185 + 50) / 100);
  }),
);

async function exported(page, report) {
  await tap(page, 'Export');
  await choose(dialog(page), report);
  const download = await downloaded(page, 'Save as xlsx');
  return rowsOfWorkbook(await readFile(await download.path()));
}

test('an empty estate imports 3,000 households and bills them, one pays, and the books agree to the fen', async ({
  estate,
  open,
}) => {
  test.slow();
  const office = await open(await estate.addStaff('clerk'), '/office/households', {
    viewport: deskSize,
  });
  const households = db.collection('households').where('estateId', '==', estate.estateId).count();
  await tap(office, 'Import households');
  const template = await downloaded(office, 'Get the template');
  expect(template.suggestedFilename()).toBe('Households template.xlsx');

  await upload(office, Buffer.alloc(5 * 2 ** 20 + 1));
  await see(office, 'over 5 MB');
  await upload(office, await readFile('test/domain/rosters/refuse-bad-rows.csv'));
  await expect(office.getByRole('listitem')).toHaveText([
    /Row 3.*Row 2/,
    /Row 4.*is empty/,
    /Row 5.*not a number/,
  ]);

  await upload(office, largeRoster(3000));
  await tap(office, 'Import 3,000 households');
  expect((await households.get()).data().count).toBe(0);
  let calls = 0;
  await office.route('**/tongyuan-households', (route) =>
    ++calls === 2 ? route.abort() : route.continue(),
  );
  await tap(dialog(office), 'Import');
  await see(office, '0 of 3,000 rows done');
  await button(office, 'Go on importing').click({ timeout: 60_000 });
  await see(office, '3,000 households imported', { timeout: 60_000 });
  expect((await households.get()).data().count).toBe(3000);

  await tap(office, 'See the households');
  await office.getByRole('searchbox').fill('137 0000 2999');
  await expect(button(office, /Building 25, 3004.*业主2999/)).toBeVisible();
  await office.getByRole('searchbox').fill('７栋1202');
  await tap(office, 'Building 7, 1202');
  await tap(office, 'Edit the entry');
  await type(office, 'Floor area', '九十');
  await tap(office, 'Save');
  await see(office, 'Type an area');
  await type(office, 'Floor area', '９１.５㎡');
  await tap(office, 'Save');
  await see(office, '91.50 m²');

  await tap(office, 'Overview');
  await see(office, 'collected of ¥0.00');
  await tap(office, 'Issue bills');
  await tap(office, 'Run a fee plan');
  await tap(office, 'New fee plan');
  await type(office, 'Title', '=Service fee');
  await type(office, 'Rate for each m²', '１．８５元');
  await tap(office, 'Save');
  await tap(office, 'Preview the bills');
  await see(dialog(office), formatYuan(expectedFen));
  await tap(office, 'Issue 3,000 bills');
  await expect(office.getByRole('progressbar', { name: /of 3,000 issued/ })).toBeVisible();
  await see(office, `3,000 bills · ${formatYuan(expectedFen)}`, { timeout: 90_000 });

  const page = await open(await estate.addResident(await estate.addHousehold('1', '101')));
  await see(page, '¥111.00');
  await atCashier(page, 'Pay all');
  await see(page, 'The payment service has confirmed it');

  const bills = await storedWhere('bills', 'estateId', estate.estateId);
  expect(new Set(bills.map((bill) => bill.householdId)).size).toBe(3000);
  expect([totalOf(bills), totalOf(bills.filter(({ status }) => status === 'paid'))]).toEqual([
    expectedFen,
    11_100,
  ]);

  await tap(office, 'Overview');
  await expect(button(office, 'collected of')).toContainText(
    `¥111.00collected of ${formatYuan(expectedFen)}`,
  );
  const arrears = await exported(office, 'Arrears');
  expect([arrears.length, fenIn(arrears, 'Total owed')]).toEqual([2999, expectedFen - 11_100]);
  expect(arrears[0].For).toMatch(/^=Service fee /);
  expect(fenIn(await exported(office, 'Payments'), 'Kept')).toBe(11_100);

  await Promise.all([office, page].map((each) => each.goto('about:blank')));
  await discardBooks(estate);
});
