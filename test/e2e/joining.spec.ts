import { newPerson, newPhone } from '../support/people';
import { deskSize } from '../support/browser';
import { steer } from '../support/stack';
import { showToCamera } from './camera';
import {
  atCashier,
  button,
  choose,
  dialog,
  enterCode,
  expect,
  see,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

async function askForCode(page, phone) {
  await tap(page, 'Accept and continue');
  await type(page, 'Mobile number', phone.slice(3));
  await tap(page, 'Send code');
}

test('acceptance 1: a first launch shows the privacy statement, and a new number lands on Join Estate', async ({
  open,
}) => {
  const [page, phone] = [await open(null, '/bills'), newPhone()];
  await expect(page.getByRole('heading', { name: 'Privacy statement' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await askForCode(page, phone);
  await enterCode(page, phone, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Join Estate' })).toBeVisible();

  await page.reload();
  await tap(page, 'Back');
  await see(page, 'Join your household first');
});

test('acceptance 2: a pending member is kept out of Bills until approval unlocks it', async ({
  estate,
  open,
}) => {
  const applicant = await estate.addApplicant();
  const page = await open(applicant);
  await tap(page, 'Bills Waiting for approval');
  await expect(page).toHaveURL('/bills');
  await see(page, 'Waiting for approval');

  await estate.manager.call('households', 'approve', applicant.approval);
  await see(page, 'No bills yet');
});

test('a newcomer signs in, joins, is approved, is billed and pays', async ({ estate, open }) => {
  const office = await open(estate.manager, '/office', {
    viewport: deskSize,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(office, 'Add the households');
  await tap(office, /^Add household$/);
  await type(office, 'Building', '３栋');
  await type(office, 'Unit', '1202');
  await tap(office, 'Save');
  await tap(office, 'Copy invite code');
  await see(office, 'Copied');

  const [page, phone] = [await open(), newPhone()];
  await askForCode(page, phone);
  await enterCode(page, phone, 'Sign in');
  await tap(page, 'Estate:');
  await page.getByRole('searchbox').fill(estate.name.toUpperCase());
  await tap(page, estate.name);
  await tap(page, 'Building:');
  await choose(page, 'Building 3');
  await tap(page, 'Unit:');
  await choose(page, '1202');
  await type(page, 'Your name', 'Lin');
  await type(page, 'Invite code', 'AAAA-AAAA');
  await tap(page, 'Apply to join');
  await see(page, 'not the invite code for that unit');
  await type(page, 'Invite code', await office.evaluate(() => navigator.clipboard.readText()));
  await tap(page, 'Apply to join');
  await see(page, 'Waiting for approval');

  await tap(office, 'Approvals');
  await tap(office, 'Lin');
  await tap(dialog(office), 'Approve');
  await see(page, 'Nothing is owed');

  await tap(office, 'Overview');
  await expect(office.getByRole('main')).toContainText(
    /Add the householdsDone.*Invite the residentsDone/,
  );
  await expect(button(office, 'Issue the first bills')).toBeVisible();
  await tap(office, /^Bills$/);
  await tap(office, 'Issue bills');
  await tap(office, 'One bill');
  await tap(office, 'Household:');
  await tap(dialog(office), 'Building 3, 1202');
  await type(office, 'Title', 'Service fee');
  await type(office, 'Amount 1', '0');
  await tap(office, 'Issue bill');
  await see(office, 'must be from ¥0.01');
  await type(office, 'Amount 1', '￥１９.９０');
  await tapAndConfirm(office, 'Issue bill');
  await expect(button(office, /Building 3, 1202.*¥19.90/)).toBeVisible();

  await see(page, '¥19.90');
  await atCashier(page, 'Pay all');
  await see(page, 'The payment service has confirmed it');
  await tap(page, 'Done');
  await see(page, 'Nothing is owed');

  await tap(office, /Building 3, 1202.*Paid/);
  await tap(office, 'Open the household');
  await tap(office, 'Past bills');
  await tap(office, /Service fee.*Paid.*¥19.90/);
  // The item was given no name of its own.
  await expect(office.getByRole('main')).toContainText('ItemsService fee¥19.90');
  await tap(office, 'Overview');
  await see(office, 'Collection rate');
  await expect(office.getByRole('heading', { name: 'First steps' })).toBeHidden();
});

test('an invite QR fills in Join Estate', async ({ estate, open }) => {
  const { householdId } = await estate.addHousehold('7', '301');
  const office = await open(estate.manager, `/office/households/${householdId}`);
  await tap(office, 'Invite QR');

  const page = await open(await newPerson(), '/join');
  await showToCamera(page, await office.getByRole('img', { name: 'Invite QR' }).screenshot());
  await type(page, 'Your name', 'Lin');
  await tap(page, 'Scan the invite QR');
  await expect(button(page, 'Unit: 301')).toBeVisible();
  await tap(page, 'Apply to join');
  await see(page, 'your application for Building 7, 301');

  await tap(office, 'Close');
  await tap(office, 'Lin');
  await tap(dialog(office), 'Decline');
  await type(office, 'Reason', 'Not on the lease');
  await tap(dialog(office), 'Decline');
  await tap(page, 'was declined');
  await see(page, 'Not on the lease');
});

test('a failed send keeps the number, and a wrong code says how many tries are left', async ({
  open,
}) => {
  const [page, phone] = [await open(), newPhone()];
  await page.route('**/tongyuan-accounts', (route) => route.abort(), { times: 1 });
  await askForCode(page, phone);
  await see(page, 'try again');
  await expect(page.getByRole('textbox')).toHaveValue(phone.slice(3));

  await tap(page, 'Send code');
  await see(page, 'We sent a code');
  const { code } = await steer(`/inbox/${phone}`);
  await type(page, '6-digit code', code === '000000' ? '111111' : '000000');
  await tap(page, 'Sign in');
  await see(page, 'Tries left: 4');
});

test("the first screen follows the device's language, and switches language and text size", async ({
  open,
}) => {
  const page = await open(null, '/', { locale: 'zh-CN' });
  await see(page, '隐私声明');
  await page.getByRole('radio', { name: 'English' }).press('Space');
  await page.getByRole('switch', { name: 'Large text' }).press('Space');
  await page.reload();
  await expect(page.getByText('Accept and continue')).toHaveCSS('font-size', '19px');
  expect((await button(page, 'Accept and continue').boundingBox()).height).toBeGreaterThanOrEqual(
    60,
  );
});

test('typed text is not lost without a question', async ({ open }) => {
  const page = await open(await newPerson(), '/join');
  await type(page, 'Your name', 'Lin');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Lin');
});
