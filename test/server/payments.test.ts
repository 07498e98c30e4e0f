import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { runJob } from '../../dev/perform';
import { localSettings } from '../../dev/settings';
import { sendSigned } from '../../dev/standins/protocol';
import { hourMs, minuteMs } from '../../domain/dates';
import { sign } from '../../functions/connectors/signing';
import { randomId } from '../../functions/src/shared/ids';
import { issueBill } from '../support/bills';
import { newEstate, stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { local } from '../support/stack';
import { describePermissions, outcome } from './permissions';

async function startedPayment({ estate, member, householdId }) {
  const billId = await issueBill(estate, member, 100);
  return member.at()('bills', 'payOne', {
    householdId,
    billId,
    paymentId: randomId(),
    shownFen: 100,
  });
}

describePermissions('payments', {
  check: { allow: ['member'], others: 'notFound', input: startedPayment },
  refund: {
    allow: ['manager'],
    async input(cast) {
      const { paymentId } = await startedPayment(cast);
      await provider.pay(paymentId);
      return { estateId: cast.estateId, paymentId, reason: 'Paid by mistake' };
    },
  },
});

let estate;
beforeAll(async () => {
  estate = await newEstate();
});

// In this process, since the table above has tried the callables.
const payAll = ({ at, householdId }, shownFen, paymentId = randomId()) =>
  at()('bills', 'payAll', { paymentId, householdId, shownFen });

/** A resident at the cashier, with one bill of 8,000 fen. */
async function atCashier() {
  const resident = await estate.addResident();
  const billId = await issueBill(estate, resident, 8000);
  const { paymentId } = await payAll(resident, 8000);
  return {
    resident,
    paymentId,
    bill: () => stored(`bills/${billId}`),
    payment: () => stored(`payments/${paymentId}`),
    comeBack: () => resident.at()('payments', 'check', { paymentId }),
    voidBill: () =>
      estate.manager.call('bills', 'void', {
        estateId: estate.estateId,
        billId,
        reason: 'Mistake',
      }),
  };
}

const sweepIn = (ms) => runJob('sweepPayments', Date.now() + ms);

describe('notifications', () => {
  test('the same one five times, two at once, settles once and is acknowledged each time', async () => {
    const { paymentId, payment, bill } = await atCashier();
    const { statuses } = await provider.pay(paymentId, { times: 2 });
    const settled = await payment();
    for (let repeat = 0; repeat < 3; repeat++) statuses.push(...(await provider.notify(paymentId)));

    expect(statuses).toEqual(Array(5).fill(204));
    expect(settled).toMatchObject({
      status: 'paid',
      applied: true,
      refund: null,
      checkAt: null,
      cashierUrl: null,
    });
    expect(await payment()).toEqual(settled);
    expect(await bill()).toMatchObject({ status: 'paid', paymentId, paidAt: settled.paidAt });
  });

  const secret = localSettings.PAYMENT_SECRET;
  test.each([
    ['no signature', (message) => ({ body: JSON.stringify(message) }), 401, 'badSignature'],
    [
      "another endpoint's signature",
      (message) => sign(localSettings.SMS_SECRET, 'id', message),
      401,
      'badSignature',
    ],
    [
      'an old signature',
      (message) => sign(secret, 'id', message, new Date(Date.now() - 6 * minuteMs)),
      401,
      'badSignature',
    ],
    [
      'another amount',
      (message) => sign(secret, 'id', { ...message, data: { ...message.data, amountFen: 1 } }),
      400,
      'wrongAmount',
    ],
    [
      'another trade',
      (message) =>
        sign(secret, 'id', { ...message, data: { ...message.data, tradeNo: randomId() } }),
      404,
      'notFound',
    ],
    [
      'another type',
      (message) => sign(secret, 'id', { ...message, type: 'trade.refund' }),
      400,
      'invalidInput',
    ],
  ])('one with %s is refused and settles nothing', async (_, forge, status, code) => {
    const { paymentId, payment, bill } = await atCashier();
    const before = [await payment(), await bill()];
    const message = {
      type: 'trade.paid',
      data: { tradeNo: paymentId, providerTradeNo: '42', amountFen: 8000 },
    };
    const response = await fetch(`${local.serverUrl}/hooks/payment`, {
      method: 'POST',
      ...forge(message),
    });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
    // The provider's own word on another amount is noted, for the office to look into.
    if (code === 'wrongAmount') before[0].reportedFen = 1;
    expect([await payment(), await bill()]).toEqual(before);
  });

  test.each([
    ['the payer comes back', (visit) => visit.comeBack()],
    ['the sweep runs', () => sweepIn(2 * minuteMs)],
  ])('a lost one is made up for when %s', async (_, recover) => {
    const visit = await atCashier();
    await provider.pay(visit.paymentId, { times: 0 });
    expect((await visit.bill()).status).toBe('unpaid');
    await recover(visit);
    expect((await visit.bill()).status).toBe('paid');
  });
});

describe('giving up', () => {
  test('a cancel fails the payment, closes the trade and leaves the bill unpaid', async () => {
    const { paymentId, payment, bill, comeBack } = await atCashier();
    await comeBack();
    expect(await payment()).toMatchObject({ status: 'failed', checkAt: null });
    expect((await provider.trade(paymentId)).state).toBe('closed');
    expect((await bill()).status).toBe('unpaid');
  });

  test('the sweep leaves a payer their fifteen minutes, and then closes the trade', async () => {
    const { paymentId, payment } = await atCashier();
    await sweepIn(10 * minuteMs);
    expect((await payment()).status).toBe('created');
    await sweepIn(16 * minuteMs);
    expect(await payment()).toMatchObject({ status: 'closed', checkAt: null });
    expect((await provider.trade(paymentId)).state).toBe('closed');
  });

  test.each([{ close: 'retryLater' }, { unknownUntilPaid: true }])(
    'the sweep goes on asking about a trade that would not close: %o',
    async (fault) => {
      const { paymentId, payment, bill, comeBack } = await atCashier();
      await provider.misbehave(paymentId, fault);
      await comeBack();
      expect((await payment()).status).toBe('failed');
      await provider.pay(paymentId, { times: 0 });
      await sweepIn(2 * minuteMs);
      expect(await bill()).toMatchObject({ status: 'paid', paymentId });
    },
  );

  test('a trade that the provider never knew is dropped once it has long expired', async () => {
    const { paymentId, payment } = await atCashier();
    await provider.misbehave(paymentId, { unknownUntilPaid: true });
    await sweepIn(20 * minuteMs);
    expect(await payment()).toMatchObject({ status: 'closed', checkAt: expect.any(Number) });
    await sweepIn(2 * hourMs);
    expect((await payment()).checkAt).toBeNull();
  });

  test('a trade that is called paid with nothing is set aside, and bars no later payment', async () => {
    const { resident, paymentId, payment, bill, comeBack } = await atCashier();
    await provider.alter(paymentId, { amountFen: 0 });
    await provider.pay(paymentId, { times: 0 });
    expect(await outcome(comeBack())).toBe('wrongAmount');
    expect(await payment()).toMatchObject({ status: 'closed', applied: false, reportedFen: 0 });

    const second = await payAll(resident, 8000);
    await provider.pay(second.paymentId);
    expect(await bill()).toMatchObject({ status: 'paid', paymentId: second.paymentId });

    await provider.alter(paymentId, { amountFen: 8000 });
    await sweepIn(2 * minuteMs);
    expect(await provider.refundsOf(paymentId)).toEqual([8000]);
  });

  test('a provider that is down fails the payment clearly, and the next try works', async () => {
    const [resident, paymentId] = [await estate.addResident(), randomId()];
    await issueBill(estate, resident, 8000);
    await provider.misbehave(paymentId, { down: true });
    expect(await outcome(payAll(resident, 8000, paymentId))).toBe('providerUnavailable');
    expect(await stored(`payments/${paymentId}`)).toMatchObject({
      status: 'failed',
      checkAt: expect.any(Number),
    });
    expect(await outcome(payAll(resident, 8000))).toBe('ok');
  });
});

describe('two payers', () => {
  test('repeating one attempt gives the same cashier, and none once it is paid', async () => {
    const { resident, paymentId, payment } = await atCashier();
    expect((await payAll(resident, 8000, paymentId)).cashierUrl).toBe((await payment()).cashierUrl);
    await provider.pay(paymentId);
    expect(await payAll(resident, 8000, paymentId)).toEqual({ paymentId, cashierUrl: null });
  });

  test('the second closes the trade of the first', async () => {
    const first = await atCashier();
    const second = await payAll(await estate.addResident(first.resident), 8000);
    expect((await first.payment()).status).toBe('closed');
    expect((await provider.pay(first.paymentId)).paid).toBe(false);
    await provider.pay(second.paymentId);
    expect(await first.bill()).toMatchObject({ status: 'paid', paymentId: second.paymentId });
  });

  test('starts at the same moment leave one payment open', async () => {
    const { resident } = await atCashier();
    await Promise.all([1, 2, 3, 4].map(() => payAll(resident, 8000)));
    const payments = await storedWhere('payments', 'payerId', resident.uid);
    expect(payments.map(({ status }) => status).sort()).toEqual([
      ...Array(4).fill('closed'),
      'created',
    ]);
  });

  test('the second is stopped when the first has paid unheard, or is in mid-payment', async () => {
    const { resident, paymentId, bill } = await atCashier();
    await provider.alter(paymentId, { state: 'paying' });
    expect(await outcome(payAll(resident, 8000))).toBe('paymentInProgress');
    await provider.pay(paymentId, { times: 0 });
    expect(await outcome(payAll(resident, 8000))).toBe('nothingOwed');
    expect(await bill()).toMatchObject({ status: 'paid', paymentId });
  });

  test('when both get through the cashier, the later money goes back and its payer is told', async () => {
    const first = await atCashier();
    await provider.misbehave(first.paymentId, { close: 'retryLater' });
    const second = await payAll(await estate.addResident(first.resident), 8000);
    await provider.pay(second.paymentId);
    await provider.pay(first.paymentId);
    await provider.notify(first.paymentId);

    expect((await first.bill()).paymentId).toBe(second.paymentId);
    expect(await first.payment()).toMatchObject({
      status: 'paid',
      applied: false,
      refund: { status: 'done' },
    });
    expect(await provider.refundsOf(first.paymentId)).toEqual([8000]);
    const notices = await storedWhere('notices', 'userId', first.resident.uid);
    expect(notices.filter(({ kind }) => kind === 'paymentRefunded')).toHaveLength(1);
  });
});

describe('another amount than was asked', () => {
  test.each([
    [7999, 'its notification', ({ paymentId }) => provider.notify(paymentId, { times: 2 })],
    [8001, 'the payer coming back', ({ comeBack }) => comeBack()],
    [1, 'the sweep', () => sweepIn(2 * minuteMs)],
  ])('%i fen for 8,000 go back once, after %s', async (amountFen, _, hear) => {
    const visit = await atCashier();
    const { resident, paymentId, payment, bill } = visit;
    await provider.alter(paymentId, { amountFen });
    await provider.pay(paymentId, { times: 0 });
    await hear(visit);

    expect(await provider.refundsOf(paymentId)).toEqual([amountFen]);
    expect(await provider.notify(paymentId)).toEqual([204]);
    expect(await payment()).toMatchObject({
      status: 'paid',
      applied: false,
      amountFen,
      reportedFen: null,
      refund: { cause: 'wrongAmount', status: 'done' },
    });
    expect((await bill()).status).toBe('unpaid');
    const notices = await storedWhere('notices', 'userId', resident.uid);
    expect(notices.filter(({ kind }) => kind === 'paymentRefunded')).toMatchObject([
      { values: { amountFen } },
    ]);
    expect(await payAll(resident, 8000, paymentId)).toEqual({ paymentId, cashierUrl: null });
    expect(await outcome(payAll(resident, 8000))).toBe('ok');
  });

  test('in a notification alone, it yields to what the provider says when asked', async () => {
    const { paymentId, payment } = await atCashier();
    await provider.pay(paymentId, { times: 0 });
    const data = { tradeNo: paymentId, providerTradeNo: '42', amountFen: 80 };
    const url = `${local.serverUrl}/hooks/payment`;
    await sendSigned(url, localSettings.PAYMENT_SECRET, 'trade.paid', data);
    expect(await payment()).toMatchObject({ applied: true, amountFen: 8000, reportedFen: null });
  });

  test('after the payment was applied, it is only put before the office', async () => {
    const { paymentId, payment } = await atCashier();
    await provider.pay(paymentId);
    await provider.alter(paymentId, { amountFen: 7999 });
    expect(await provider.notify(paymentId)).toEqual([400]);
    expect(await payment()).toMatchObject({ applied: true, amountFen: 8000, reportedFen: 7999 });
  });
});

describe('refunds', () => {
  test('a payment is refunded whole when one of its bills was voided', async () => {
    const { resident, voidBill } = await atCashier();
    const otherId = await issueBill(estate, resident, 500);
    const { paymentId } = await payAll(resident, 8500);
    await voidBill();
    await provider.pay(paymentId);
    expect(await provider.refundsOf(paymentId)).toEqual([8500]);
    expect((await stored(`bills/${otherId}`)).status).toBe('unpaid');
  });

  test.each([{ down: true }, { refund: 'processing' }, { refund: 'failed' }])(
    'the sweep finishes one that was cut off: %o',
    async (fault) => {
      const { paymentId, payment, voidBill } = await atCashier();
      await voidBill();
      await provider.misbehave(paymentId, fault);
      expect((await provider.pay(paymentId)).statuses).toEqual([204]);
      expect((await payment()).refund.status).toBe(fault.refund ?? 'processing');

      await provider.misbehave(paymentId, {});
      await sweepIn(2 * minuteMs);
      expect(await payment()).toMatchObject({ refund: { status: 'done' }, checkAt: null });
      expect(await provider.refundsOf(paymentId)).toEqual([8000]);
    },
  );
});

test('in any order of events, every fen taken is applied once or refunded', async () => {
  const kinds = ['start', 'startUnclosable', 'pay', 'payUnheard', 'comeBack', 'void', 'issue'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(9)), {
    minLength: 8,
    maxLength: 14,
  });
  const total = (amounts) => amounts.reduce((sum, fen) => sum + fen, 0);

  await fc.assert(
    fc.asyncProperty(steps, async (story) => {
      const resident = await estate.addResident();
      const { estateId, householdId } = resident;
      const billsWith = async (status) =>
        (await storedWhere('bills', 'householdId', householdId)).filter(
          (bill) => bill.status === status,
        );
      const paymentIds = [];
      await issueBill(estate, resident, 700);

      for (const [kind, pick] of story) {
        const owed = await billsWith('unpaid');
        const paymentId = paymentIds[pick % paymentIds.length];
        if (kind === 'issue') await issueBill(estate, resident, 100 + pick);
        if (kind === 'void' && owed.length) {
          await estate.manager.at()('bills', 'void', {
            estateId,
            billId: owed[pick % owed.length].id,
            reason: 'Mistake',
          });
        }
        if (kind.startsWith('start') && owed.length) {
          const id = randomId();
          if (kind === 'startUnclosable') await provider.misbehave(id, { close: 'retryLater' });
          const started = await outcome(
            payAll(resident, total(owed.map((bill) => bill.totalFen)), id),
          );
          // Starting can bring to light that an earlier attempt was paid.
          expect(['ok', 'nothingOwed', 'totalChanged']).toContain(started);
          if (started === 'ok') paymentIds.push(id);
        }
        if (kind.startsWith('pay') && paymentId)
          await provider.pay(paymentId, { times: kind === 'pay' ? 1 : 0 });
        if (kind === 'comeBack' && paymentId)
          await resident.at()('payments', 'check', { paymentId });
      }
      await Promise.all(paymentIds.map((id) => provider.misbehave(id, {})));
      await sweepIn(hourMs);

      const taken = (await Promise.all(paymentIds.map(provider.trade))).filter(
        ({ state }) => state === 'paid',
      );
      const kept = taken.map((trade) => trade.amountFen - total(Object.values(trade.refunds)));
      expect(total(kept)).toBe(total((await billsWith('paid')).map((bill) => bill.totalFen)));
    }),
    { numRuns: 10 },
  );
});
