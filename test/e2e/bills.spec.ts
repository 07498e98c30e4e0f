import { apply } from '../../dev/demo/enrolment';
import { db } from '../../functions/src/shared/firebase';
import { inDays, issueBill } from '../support/bills';
import { stored, storedWhere } from '../support/estate';
import { newPerson } from '../support/people';
import { local } from '../support/stack';
import { showToCamera } from './camera';
import {
  atCashier,
  button,
  choose,
  dialog,
  expect,
  restartOffline,
  see,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

const paymentsOf = ({ householdId }) => storedWhere('payments', 'householdId', householdId);
const onPhone = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 3: arrears add up, and Pay all makes one payment for them', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident, 12_000, { title: 'November fee', dueDate: inDays(-38) });
  await issueBill(estate, resident, 8000, { title: 'Water' });
  const page = await open(resident, '/bills');
  await see(page, '¥200.00');
  await expect(button(page, /November fee.*38 days late/)).toBeVisible();

  await atCashier(page, 'Pay all');
  await see(page, 'The payment service has confirmed it');
  const payments = await paymentsOf(resident);
  expect(payments).toMatchObject([{ amountFen: 20_000, status: 'paid' }]);

  await tap(page, 'Done');
  await see(page, 'Nothing is owed');
  await tap(page, 'Payment history');
  await tap(page, 'November fee and 1 more');
  await see(page, payments[0].providerTradeNo);
  await see(page, `Building 1, ${resident.unit}`);
});

test('acceptance 4: a payment cancelled at the cashier fails, and the bill stays unpaid', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const billId = await issueBill(estate, resident, 8000);
  const page = await open(resident, `/bills/${billId}`);
  await atCashier(page, 'Pay ¥80.00', 'Cancel');
  await see(page, 'No money was taken');
  expect(await paymentsOf(resident)).toMatchObject([{ status: 'failed' }]);
  await tap(page, 'Done');
  await see(page, 'Unpaid');
});

test('acceptance 5: a temporary bill of 500 fen reaches Bills, and a notice is pushed', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  const page = await open(resident, '/bills');
  await see(page, 'No bills yet');

  const office = await open(
    await estate.addStaff('clerk'),
    `/office/households/${resident.householdId}`,
  );
  await tap(office, 'Issue a bill');
  await choose(office, 'One-off');
  await type(office, 'Title', 'Spare door card');
  await type(office, 'Item 1', 'Card');
  await type(office, 'Amount 1', '5');
  await tapAndConfirm(office, 'Issue bill');
  await see(office, 'Bill issued');

  await expect(button(page, /Spare door card.*One-off.*¥5.00/)).toBeVisible({ timeout: 5000 });
  await tap(page, 'New bill: Spare door card');
  await tap(page, 'Open the bill');
  await expect(button(page, 'Pay ¥5.00')).toBeVisible();
});

test('the unread count is exact past the first page, and falls as notices are read', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  for (let count = 1; count <= 20; count++)
    await issueBill(estate, resident, 100, { title: `Fee ${count}.` });
  const page = await open(resident);
  await tap(page, 'Notices, 21 new');
  await tap(page, /Fee 19\..*Unread/);
  await see(page, '¥1.00, due');
  await tap(page, 'Back');
  await expect(button(page, 'Fee 19.')).not.toContainText('Unread');
  await tap(page, 'Back');
  await expect(button(page, 'Notices, 20 new')).toBeVisible();
});

test('paid bills load a page at a time, down to the oldest', async ({ estate, open }) => {
  const resident = await estate.addResident();
  for (let age = 1; age <= 50; age++) {
    const billId = await issueBill(estate, resident, 100, { title: `Fee ${age}.` });
    await db.doc(`bills/${billId}`).update({ status: 'paid', closedAt: Date.now() - age * 1e6 });
  }
  const page = await open(resident, '/bills');
  await button(page, 'Fee 1.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await see(page, 'Fee 50.', { timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('offline, even after a restart, bills and notices show and paying is off', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident, 8000, { title: 'Water' });
  const page = await open(resident, '/notices');
  await see(page, 'New bill: Water');
  await page.goto('/bills');
  await expect(button(page, 'Pay all')).toBeEnabled();

  const reconnect = await restartOffline(page);
  await see(page, 'You are offline. Last updated');
  await expect(button(page, 'Pay all')).toBeDisabled();
  await page.goto('/notices');
  await tap(page, 'New bill: Water');
  await tap(page, 'Open the bill');
  await expect(button(page, 'Pay ¥80.00')).toBeDisabled();

  await reconnect();
  await expect(button(page, 'Pay ¥80.00')).toBeEnabled();
});

test('a removal locks the screens and wipes the mirror; so does signing out', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident, 8000, { title: 'Water' });
  const page = await open(resident, '/bills');
  await expect.poll(() => onPhone(page)).toContain('Water');

  const office = await open(estate.manager, `/office/households/${resident.householdId}`);
  await tap(office, 'Remove Applicant');
  await tap(dialog(office), /^Remove$/);
  await see(page, 'Join your household first');
  expect(await onPhone(page)).not.toContain('Water');

  await page.goto('/me');
  await tapAndConfirm(page, 'Sign out');
  await see(page, 'Accept and continue');
  await expect.poll(() => onPhone(page)).not.toContain(resident.uid);
});

test('the switcher moves Home to another household', async ({ estate, open }) => {
  const resident = await estate.addResident();
  const second = await estate.addHousehold('8', '502');
  await estate.manager.call(
    'households',
    'approve',
    await apply(resident.uid, { ...second, applicantName: 'Lin', relation: 'owner' }),
  );
  await issueBill(estate, second, 4200);
  const page = await open(resident);
  await see(page, 'Nothing is owed');
  await tap(page, 'Switch household');
  await tap(dialog(page), 'Building 8, 502');
  await page.reload();
  await see(page, '¥42.00');
});

test('a voided bill leaves the total, and shows its reason', async ({ estate, open }) => {
  const resident = await estate.addResident();
  const billId = await issueBill(estate, resident);
  const [page, office] = [
    await open(resident, '/bills'),
    await open(estate.manager, `/office/bills/${billId}`),
  ];
  await tap(office, 'Void this bill');
  await type(office, 'Reason', 'Issued twice');
  await tap(dialog(office), /^Void$/);
  await see(page, 'Nothing is owed');
  await tap(page, /^Service fee.*Void/);
  await see(page, 'Issued twice');
});

test("the household's QR opens its payment in the app's scanner, until it is replaced", async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await issueBill(estate, resident, 8000);
  const page = await open(resident);
  await tap(page, 'Show QR');

  const relative = await open(await newPerson());
  await showToCamera(relative, await page.getByRole('img', { name: 'Payment QR' }).screenshot());
  await tap(relative, 'Scan');
  await atCashier(relative, 'Pay ¥80.00');
  await see(relative, 'The payment service has confirmed it');

  const office = await open(estate.manager, `/office/households/${resident.householdId}`);
  await tap(office, 'Show QR');
  await tap(office, 'Replace the code');
  await tap(office.getByRole('dialog', { name: 'Replace the payment QR?' }), 'Replace the code');
  await see(office, 'Payment QR replaced');
  await relative.goto('/scan');
  await see(relative, 'no longer in use');
});

test('someone without the app pays on the page that the QR opens', async ({ estate, open }) => {
  const household = await estate.addHousehold();
  const billId = await issueBill(estate, household, 8000);
  const { payQrToken } = await stored(`households/${household.householdId}`);
  const page = await open(null, `${local.serverUrl}/pay/${payQrToken}`);
  await see(page, '¥80.00');
  await tap(page, 'Pay');
  await see(page, 'Stand-in cashier');
  await tap(page, 'Pay');
  await see(page, 'Receipt no.');
  expect((await stored(`bills/${billId}`)).status).toBe('paid');
});
