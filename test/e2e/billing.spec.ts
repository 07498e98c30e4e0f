import '../support/stack';
import { runJob } from '../../dev/perform';
import { db } from '../../functions/src/shared/firebase';
import { inDays, issueBill, payAll } from '../support/bills';
import { deskSize } from '../support/browser';
import { provider } from '../support/provider';
import { csvOf } from '../support/rosters';
import { button, choose, dialog, expect, see, tap, test, tick, type } from './fixtures';
import { printed, upload } from './paperwork';

const atDesk = { viewport: deskSize };

test('opening arrears come from a sheet once, lead the overview, and get a reminder', async ({
  estate,
  open,
}) => {
  const resident = await estate.addResident();
  await estate.addHousehold();
  const office = await open(estate.manager, '/office/bills-from-sheet');
  async function preview(rows) {
    await upload(office, csvOf('Building,Unit,Amount', rows));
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
    for (const unit of ['101', '102']) await tick(office, `Building 1, ${unit}`);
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
  await tick(office, 'Service fee');
  await tap(office, 'Record cash or a transfer');
  await tap(office, 'I have received ¥50.00');
  const receipt = await printed(office, 'Print the receipt');
  await expect(receipt.locator('body')).toHaveText(
    /Settled at the office.*<b>Drain<\/b>.*¥50\.00/s,
  );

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
  // Another test's sweep may send it first.
  await see(office, /Refund under way|The money has gone back/);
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
