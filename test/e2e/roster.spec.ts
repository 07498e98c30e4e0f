import { issueBill } from '../support/bills';
import { deskSize } from '../support/browser';
import { stored } from '../support/estate';
import { newPerson, newPhone } from '../support/people';
import { csvOf } from '../support/rosters';
import { showToCamera } from './camera';
import { button, choose, dialog, expect, flip, see, tap, test, type } from './fixtures';
import { printed, upload } from './paperwork';

test('owners are approved together, slips scan, and a tenant moves out', async ({
  estate,
  open,
}) => {
  const home = await estate.addHousehold('3', '1202');
  const owners = [
    await estate.addApplicant(home, { nickname: 'Lin' }),
    await estate.addApplicant(await estate.addHousehold('3', '801')),
  ];
  const tenant = await estate.addResident(home, { nickname: 'Zhao', relation: 'tenant' });
  await issueBill(estate, home, 12_000, { title: '<b>Water</b>' });

  const page = await open(estate.manager, '/office/import-households');
  await upload(
    page,
    csvOf(
      'Building,Unit,Phone,Notes',
      owners.map(({ unit, phone }) => `3,${unit},${phone}`),
    ),
  );
  await see(page, 'These columns are not read: Notes');
  await tap(page, 'Import 2 households');
  await tap(dialog(page), 'Import');
  await tap(page, 'Print slips');

  const invites = await printed(page, 'Print 2 slips');
  const newcomer = await open(await newPerson(), '/join');
  await showToCamera(newcomer, await invites.locator('svg').last().screenshot());
  await tap(newcomer, 'Scan the invite QR');
  await expect(button(newcomer, 'Unit: 1202')).toBeVisible();

  await choose(page, 'What is owed');
  await flip(page, 'Only households that owe');
  await expect((await printed(page, 'Print 1 slip')).getByRole('article')).toHaveText(
    /Building 3, 1202.*¥120.00.*<b>Water<\/b>/s,
  );

  await page.goto('/office/approvals');
  await tap(page, 'Applicant Lin');
  await expect(dialog(page)).toContainText(/The roster says.*Owner’s phone139/);
  await tap(dialog(page), 'Close');
  await tap(page, '2 applications match the roster');
  await tap(dialog(page), 'Approve all 2 as owners');
  await see(page, 'Nobody is waiting');

  await page.goto(`/office/households/${home.householdId}`);
  await tap(page, 'Move-out');
  await see(page, '¥120.00 is still owed');
  await tap(dialog(page), 'Record the move-out');
  await see(page, 'Leaving: 1. Staying: 1.');
  await tap(page.getByRole('dialog', { name: 'Record a move-out from' }), 'Record the move-out');
  await see(page, 'Move-out recorded');
  expect((await stored(`access/${tenant.uid}`)).homes).toEqual({});
  await see(page, 'Applicant Lin');
});

test('a manager runs the team and the settings, and the audit log tells of it', async ({
  estate,
  open,
}) => {
  const [page, phone] = [
    await open(estate.manager, '/office/team', { viewport: deskSize }),
    newPhone(),
  ];
  await tap(page, 'Manager (you)');
  await tap(page, 'Remove from the team');
  await tap(dialog(page), /^Remove$/);
  await see(page, 'An estate needs a manager');
  await tap(dialog(page), 'Close');

  await tap(page, 'Add a colleague');
  await type(page, 'Mobile number', phone);
  await choose(page, 'Guard');
  await tap(dialog(page), 'Appoint');
  await tap(page.getByRole('dialog', { name: 'as Guard?' }), 'Appoint');
  await tap(page, /Not signed in yet.*Guard/);
  await tap(page, 'Remove from the team');
  await tap(dialog(page), /^Remove$/);
  await expect(button(page, /Not signed in yet/)).toHaveCount(0);

  await tap(page, 'Estate settings');
  await type(page, 'Opening hours', 'Weekdays only');
  await tap(page, 'Save');
  await see(page, /^Saved$/);

  await tap(page, 'Audit log');
  await expect(
    button(page, /Changed the estate’s settings.*Opening hours: Weekdays only.*Manager/),
  ).toBeVisible();
  await tap(page, /Removed a colleague.*Neighbour \d+ · Guard/);
  await expect(dialog(page)).toContainText('Done byManager');
});
