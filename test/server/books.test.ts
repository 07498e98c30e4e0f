import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { runBills } from '../../dev/demo/billRuns';
import { payAtProvider } from '../../dev/demo/payments';
import { runJob } from '../../dev/perform';
import { hourMs, dayMs } from '../../domain/dates';
import { payments } from '../../functions/src/payments';
import { randomId } from '../../functions/src/shared/ids';
import { rowsOfWorkbook, settlementInput, sum, temporarySource, totalOf } from '../support/billing';
import { billInput, inDays, issueBill, payAll } from '../support/bills';
import { newEstate, stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { outcome } from './permissions';

let estate, estateId, perform;
beforeAll(async () => {
  estate = await newEstate();
  [estateId, perform] = [estate.estateId, estate.manager.at()];
});

async function owing(where = estate, terms = {}) {
  const resident = await where.addResident();
  const billId = await issueBill(where, resident, 12_000, { dueDate: inDays(-5), ...terms });
  return {
    resident,
    bill: () => stored(`bills/${billId}`),
    arrears: () => stored(`arrears/${resident.householdId}`),
    cash: await settlementInput(resident, [billId]),
    async payOnline() {
      const checkout = await payAll(resident, 12_000);
      await payAtProvider(checkout, Date.now());
      return { estateId: where.estateId, paymentId: checkout.paymentId, reason: 'Paid by mistake' };
    },
  };
}

describe('the desk', () => {
  test('cash voids a bill as settled at the office, with one receipt however often it is sent', async () => {
    const { resident, bill, arrears, cash } = await owing();
    await Promise.all([perform('bills', 'settle', cash), perform('bills', 'settle', cash)]);
    expect(await bill()).toMatchObject({
      status: 'void',
      voidReason: 'settled at the office',
      settledBy: 'cash',
      paidAt: null,
    });
    expect(await storedWhere('settlements', 'householdId', resident.householdId)).toMatchObject([
      { amountFen: 12_000 },
    ]);
    expect(await arrears()).toBeUndefined();

    const again = (change) => outcome(perform('bills', 'settle', { ...cash, ...change }));
    expect(await again({ method: 'transfer' })).toBe('alreadySaved');
    expect(await again({ settlementId: randomId() })).toBe('owedChanged');
  });

  test("a wrong total and another household's bill are refused", async () => {
    const [{ cash, bill }, other] = [await owing(), await owing()];
    const settle = (change) => outcome(perform('bills', 'settle', { ...cash, ...change }));
    expect(await settle({ shownFen: 11_999 })).toBe('owedChanged');
    expect(await settle({ billIds: [...cash.billIds, ...cash.billIds], shownFen: 24_000 })).toBe(
      'owedChanged',
    );
    expect(await settle({ billIds: other.cash.billIds })).toBe('notFound');
    expect((await bill()).status).toBe('overdue');
  });

  test('it closes an open cashier first, and takes no cash for what was just paid there', async () => {
    const [idle, quick] = [await owing(), await owing()];
    const { paymentId } = await payAll(idle.resident, 12_000);
    await perform('bills', 'settle', idle.cash);
    expect((await provider.trade(paymentId)).state).toBe('closed');

    await provider.pay((await payAll(quick.resident, 12_000)).paymentId, { times: 0 });
    expect(await outcome(perform('bills', 'settle', quick.cash))).toBe('owedChanged');
    expect((await quick.bill()).status).toBe('paid');
  });

  test('it stays open while the provider is down, and money that comes after all goes back', async () => {
    const { resident, cash, bill } = await owing();
    const { paymentId } = await payAll(resident, 12_000);
    await provider.misbehave(paymentId, { down: true });
    await perform('bills', 'settle', cash);
    await provider.misbehave(paymentId, {});
    await payAtProvider({ paymentId }, Date.now());
    expect([(await bill()).settledBy, await provider.refundsOf(paymentId)]).toEqual([
      'cash',
      [12_000],
    ]);
  });

  test('reversing a receipt reopens its bills, once', async () => {
    const { bill, arrears, cash, payOnline } = await owing();
    const reverse = () => perform('bills', 'reverseSettlement', { ...cash, reason: 'Wrong flat' });
    await perform('bills', 'settle', cash);
    await reverse();
    expect(await bill()).toMatchObject({
      status: 'overdue',
      settlementId: null,
      voidReason: null,
      closedAt: null,
    });
    expect((await arrears()).owedFen).toBe(12_000);
    await payOnline();
    await reverse();
    expect((await bill()).status).toBe('paid');
  });
});

describe("a manager's refund", () => {
  test('gives the money back once and reopens the bills', async () => {
    const { bill, arrears, payOnline } = await owing();
    const refund = await payOnline();
    await perform('payments', 'refund', refund);
    await runJob('sweepPayments');
    expect(await stored(`payments/${refund.paymentId}`)).toMatchObject({
      applied: false,
      refund: { status: 'done', reason: refund.reason },
    });
    expect([(await bill()).status, (await arrears()).owedFen]).toEqual(['overdue', 12_000]);

    await payOnline();
    await perform('payments', 'refund', refund);
    expect((await bill()).status).toBe('paid');
    expect(await provider.refundsOf(refund.paymentId)).toEqual([12_000]);
  });

  test('is tried again when the provider is down', async () => {
    const refund = await (await owing()).payOnline();
    await provider.misbehave(refund.paymentId, { down: true });
    await perform('payments', 'refund', refund);
    await runJob('sweepPayments');
    expect(await provider.refundsOf(refund.paymentId)).toEqual([]);
    await provider.misbehave(refund.paymentId, {});
    await runJob('sweepPayments', Date.now() + hourMs);
    expect(await provider.refundsOf(refund.paymentId)).toEqual([12_000]);
  });

  test('needs a reason, and money that was taken', async () => {
    const { paymentId } = await payAll((await owing()).resident, 12_000);
    const refund = (reason) =>
      outcome(perform('payments', 'refund', { estateId, paymentId, reason }));
    expect([await refund(' '), await refund('Mistake')]).toEqual(['required', 'notRefundable']);
  });
});

test('a reminder reaches each household in arrears, once a day', async () => {
  const own = await newEstate();
  const [late] = [await owing(own), await owing(own, { dueDate: inDays(0) }), await owing()];
  const remind = (now) =>
    own.manager.at(now)('bills', 'remind', { estateId: own.estateId, after: null });
  const now = Date.now();
  expect([await remind(now), await remind(now)]).toEqual([
    { reminded: 1, after: null },
    { reminded: 0, after: null },
  ]);
  const sent = (await storedWhere('notices', 'estateId', own.estateId)).filter(
    ({ kind }) => kind === 'arrearsReminder',
  );
  expect(sent).toMatchObject([
    { householdId: late.resident.householdId, values: { owedFen: 12_000, billCount: 1 } },
  ]);
  expect((await remind(now + dayMs)).reminded).toBe(1);
});

describe('exports', () => {
  const formula = '=HYPERLINK("x",1+1)';
  async function exported({ estateId, manager }, report, days = {}) {
    const input = { estateId, report, language: 'en', from: inDays(-1), to: inDays(0), ...days };
    const workbook = Buffer.from(
      (await manager.at()('bills', 'exportReport', input)).base64,
      'base64',
    );
    expect(
      Object.values(unzipSync(workbook))
        .map((part) => strFromU8(part))
        .join(),
    ).not.toMatch(/<f[ >]/);
    return rowsOfWorkbook(workbook);
  }

  test('a debt stays in the arrears report when the last member has left, its title as text', async () => {
    const own = await newEstate();
    const { resident, arrears } = await owing(own, { title: formula });
    await issueBill(own, resident, 1990, { title: 'Water' });
    await resident.call('households', 'leave', { householdId: resident.householdId });

    expect((await arrears()).owedFen).toBe(12_000);
    expect(await exported(own, 'arrears')).toMatchObject([
      {
        Unit: resident.unit,
        Overdue: 120,
        'Not yet due': 19.9,
        'Total owed': 139.9,
        Bills: 2,
        For: `${formula}; Water`,
      },
    ]);
  });

  test("payments and refunds hold the office's receipts too, for the chosen days alone", async () => {
    const own = await newEstate();
    const office = own.manager.at();
    const { payOnline, cash } = await owing(own, { title: formula });
    await office('payments', 'refund', { ...(await payOnline()), reason: '@all' });
    await office('bills', 'settle', cash);
    await runJob('sweepPayments');

    expect(await exported(own, 'payments')).toMatchObject([
      { Method: 'Online', For: formula, Amount: 120, Kept: 0, Status: 'Refunded' },
      { Method: 'Cash at the office', Amount: 120, Kept: 120 },
    ]);
    expect(await exported(own, 'refunds')).toMatchObject([{ Amount: 120, Reason: '@all' }]);
    expect(await exported(own, 'payments', { from: inDays(-9), to: inDays(-2) })).toEqual([]);
    expect(await outcome(exported(own, 'payments', { to: inDays(-9) }))).toBe('lastDayFirst');
  });
});

test('a payer can export their payments, and erasing them leaves the payments whole', async () => {
  const { resident, payOnline } = await owing();
  const refund = await payOnline();
  await perform('payments', 'refund', refund);
  const before = await stored(`payments/${refund.paymentId}`);
  expect(await payments.exportData(resident.uid)).toMatchObject({
    payments: [{ id: before.id, amountFen: 12_000 }],
  });

  await payments.erase(resident.uid);
  expect(await stored(`payments/${before.id}`)).toEqual({ ...before, payerId: null });
  expect(
    (await storedWhere('notices', 'userId', resident.uid)).map(({ kind }) => kind),
  ).not.toContain('paymentRefunded');
});

test('in any order of events, the arrears and the money agree with the bills', async () => {
  const reason = 'Mistake';
  const steps = {
    issueLate: ({ home, pick }) =>
      issueBill(estate, home, 100 + pick, { dueDate: inDays(-1 - pick) }),
    issueFallingDue: ({ home, pick }) =>
      estate.manager.at(Date.parse('2020-01-01'))(
        'bills',
        'issue',
        billInput(home, 200 + pick, { dueDate: '2020-01-10' }),
      ),
    run: ({ home }) =>
      runBills(
        perform,
        estateId,
        temporarySource({ householdIds: [home.householdId], dueDate: inDays(-3) }),
      ),
    nightlyJob: () => runJob('markOverdue', Date.parse('2020-02-01')),
    void: ({ owed }) => owed && perform('bills', 'void', { estateId, billId: owed.id, reason }),
    async voidRun({ any }) {
      if (!any?.runId) return;
      for (const operation of ['voidRun', 'advanceRun'])
        await perform('bills', operation, { ...any, reason });
    },
    settle: async ({ home, owed }) =>
      owed && perform('bills', 'settle', await settlementInput(home, [owed.id])),
    async pay({ home, owed }) {
      if (!owed) return;
      const attempt = { ...owed, billId: owed.id, paymentId: randomId(), shownFen: owed.totalFen };
      await payAtProvider(await home.at()('bills', 'payOne', attempt), Date.now());
    },
    async takeBack({ any }) {
      if (any?.paymentId) await perform('payments', 'refund', { ...any, reason });
      if (any?.settlementId) await perform('bills', 'reverseSettlement', { ...any, reason });
    },
  };
  const stories = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.nat(9)), {
    minLength: 16,
    maxLength: 24,
  });

  await fc.assert(
    fc.asyncProperty(stories, async (story) => {
      const home = await estate.addResident();
      const own = (collection) => storedWhere(collection, 'householdId', home.householdId);
      let bills = [];
      for (const [kind, pick] of story) {
        const open = bills.filter((bill) => bill.closedAt === null);
        await steps[kind]({
          home,
          pick,
          owed: open[pick % open.length],
          any: bills[pick % bills.length],
        });
        bills = (await own('bills')).sort((a, b) => a.totalFen - b.totalFen);
        const overdueFen = totalOf(bills.filter(({ status }) => status === 'overdue'));
        expect((await stored(`arrears/${home.householdId}`))?.owedFen).toBe(
          overdueFen || undefined,
        );
      }
      const kept = [...(await own('payments')), ...(await own('settlements'))].filter(
        ({ applied, reversedAt }) => applied || reversedAt === null,
      );
      expect(sum(kept.map(({ amountFen }) => amountFen))).toBe(
        totalOf(bills.filter((bill) => bill.paymentId || bill.settlementId)),
      );
    }),
    { numRuns: 6 },
  );
});
