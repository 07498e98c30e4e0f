import '../support/stack';
import { readFile } from 'node:fs/promises';
import { runJob } from '../../dev/perform';
import { formatYuan } from '../../domain/money';
import { db } from '../../functions/src/shared/firebase';
import {
  discardBooks,
  fenIn,
  manyFlats,
  rowsOfWorkbook,
  storeRoster,
  sum,
  totalOf,
} from '../support/billing';
import { inDays, issueBill, payAll } from '../support/bills';
import { deskSize } from '../support/browser';
import { storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { atCashier, button, dialog, expect, see, tap, test, type } from './fixtures';

const atDesk = { viewport: deskSize };
const choose = (scope, name, role = 'radio') => scope.getByRole(role, { name }).click();

async function exported(page, report) {
  await tap(page, 'Export');
  await choose(dialog(page), report);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Save as xlsx')]);
  return rowsOfWorkbook(await readFile(await download.path()));
}

test('3,000 households are billed by a plan, one pays, and the overview and the exports agree with the bills', async ({
  estate,
  open,
}) => {
  const flats = manyFlats(3000);
  const resident = await estate.addResident();
  await storeRoster(estate, flats);
  const expectedFen = sum(
    flats.map(({ areaCentiM2 }) => Math.floor((areaCentiM2 * 185 + 50) / 100)),
  );

  const office = await open(await estate.addStaff('clerk'), '/office', atDesk);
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

  const page = await open(resident);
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

test('opening arrears come from a sheet once, lead the overview, and get a reminder', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await estate.addHousehold();
  const office = await open(estate.manager, '/office/bills-from-sheet');
  async function preview(rows) {
    const [chooser] = await Promise.all([
      office.waitForEvent('filechooser'),
      tap(office, /^Choose (a|another) file/),
    ]);
    await chooser.setFiles({
      name: 'arrears.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`Building,Unit,Amount\n${rows}`),
    });
    await type(office, 'Title', 'Opening arrears');
    await office.getByLabel('Due date').fill(inDays(-3));
    await tap(office, 'Preview the bills');
  }

  await preview('1,101,1200.50\n9,999,80');
  await see(office, 'The estate has no household “9 · 999”');
  await tap(dialog(office), /^Close$/);
  await preview('1,101,1200.50\n1,102,80');
  await tap(office, 'Issue 2 bills');
  await see(office, '2 bills · ¥1,280.50');
  await expect(office.getByRole('progressbar')).toHaveCount(0);
  await office.goto('/office/bills-from-sheet');
  await preview('1,102,80\n1,101,1200.50');
  await see(office, 'Already billed: 2');

  await office.goto('/office');
  await expect(button(office, 'overdue, 2 households')).toContainText('¥1,280.50');
  await expect(button(office, /^Building 1, /)).toHaveText([
    /101.*3 days.*¥1,200.50/,
    /102.*¥80.00/,
  ]);
  await tap(office, 'Remind all');
  await tap(office, 'Send reminders');
  await see(office, '2 households reminded');
  await see(await open(resident, '/notices'), 'Reminder: ¥1,200.50 is overdue');
});

test('a one-off bill for many is part settled at the desk, then voided and corrected', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await Promise.all([estate.addHousehold(), estate.addHousehold(), issueBill(estate, resident)]);
  const office = await open(await estate.addStaff('clerk'), '/office/bill-many', atDesk);
  async function preview(amount) {
    await choose(office, 'By household');
    await tap(office, 'Who is billed');
    for (const unit of ['101', '102']) await choose(office, `Building 1, ${unit}`, 'checkbox');
    await tap(office, 'Done · 2 households');
    await type(office, 'Item 1', 'Pipe');
    await type(office, 'Amount 1', amount);
    await tap(office, 'Preview the bills');
  }
  await type(office, 'Title', '<b>Drain</b>');
  await preview('50');
  await tap(office, 'Issue 2 bills');
  await see(office, '2 bills · ¥100.00');
  const runLink = office.url();

  await tap(office, 'Front desk');
  await tap(office, 'Find the household');
  await tap(dialog(office), 'Building 1, 101');
  await choose(office, 'Service fee', 'checkbox');
  await tap(office, 'Record cash or a transfer');
  await tap(office, 'I have received ¥50.00');
  await office.evaluate(() =>
    new MutationObserver(
      () => (globalThis.printed ??= document.querySelector('iframe[srcdoc]')?.srcdoc),
    ).observe(document.body, { childList: true }),
  );
  await tap(office, 'Print the receipt');
  await expect
    .poll(() => office.evaluate(() => globalThis.printed))
    .toMatch(/Settled at the office.*&#60;b&#62;Drain.*¥50\.00/s);

  await office.goto(runLink);
  await tap(office, 'Void this run');
  await type(office, 'Reason', 'Wrong amount');
  await tap(office, 'Void the run');
  await tap(office, 'Correct it and run again');
  await preview('45');
  await see(office, 'Already billed, with another amount: 1');
  await tap(office, 'Issue 1 bill');
  await see(office, '1 bill · ¥45.00');

  const page = await open(resident, '/bills');
  await tap(page, /Drain.*Settled at the office/);
  await tap(page, 'View receipt');
  await see(page, 'Receipt no.');
});

test('a refund reopens its bill, and reconciliation lists whatever does not add up', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  async function paid(amountFen) {
    const billId = await issueBill(estate, resident, amountFen);
    const { paymentId } = await payAll(resident, amountFen);
    await provider.pay(paymentId);
    return { billId, paymentId };
  }
  const [kept, refunded, stuck] = [await paid(10_000), await paid(2000), await paid(300)];
  const office = await open(estate.manager, `/office/payments/${refunded.paymentId}`, atDesk);
  await tap(office, 'Refund this payment');
  await type(office, 'Reason', 'Paid for the wrong flat');
  await tap(dialog(office), /^Refund$/);
  await see(office, 'Refund under way');
  await runJob('sweepPayments');
  await see(office, 'The money has gone back');
  await tap(office, 'Reconciliation');
  await see(office, 'Everything adds up');
  await expect(office.getByRole('main')).toContainText('TotalAll¥123.00¥103.00¥20.00¥0.00');

  await provider.misbehave(stuck.paymentId, { refund: 'failed' });
  await estate.manager.call('payments', 'refund', {
    estateId: estate.estateId,
    ...stuck,
    reason: 'Twice',
  });
  await runJob('sweepPayments');
  await db.doc(`bills/${kept.billId}`).update({ totalFen: 9999 });
  await office.reload();
  await expect(office.getByRole('main')).toContainText(
    /neither applied nor refunded yet.*¥3\.00.*differs from the bills marked paid.*¥0\.01/,
  );
  await expect(button(office, /Refund failed.*¥3\.00/)).toBeVisible();
  await tap(office, 'Overview');
  await expect(office.getByRole('main')).toContainText('Still owed¥23.00');
});
