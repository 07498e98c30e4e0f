import { beforeAll, describe, expect, test } from 'vitest';
import { runBills, startRun } from '../../dev/demo/billRuns';
import { runJob } from '../../dev/perform';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { planInput, savedPlan, settlementInput, temporarySource } from '../support/billing';
import { billInput, inDays, issueBill, payAll } from '../support/bills';
import { office, signedIn } from '../support/cast';
import { newEstate, stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { steer } from '../support/stack';
import { describePermissions, outcome } from './permissions';

async function oneBill({ estate, household }) {
  return {
    ...household,
    billId: await issueBill(estate, household, 8000),
    paymentId: randomId(),
    shownFen: 8000,
    reason: 'Wrong flat',
  };
}

async function allThatIsOwed(cast) {
  const input = await oneBill(cast);
  const { payQrToken: token } = await stored(`households/${cast.householdId}`);
  return {
    ...input,
    token,
    shownFen: (await cast.member.at()('bills', 'readQr', { token })).totalFen,
  };
}

const cash = async ({ estate, household }) =>
  settlementInput(household, [await issueBill(estate, household)]);
const editedPlan = async ({ estate }) =>
  planInput(estate, { planId: (await savedPlan(estate)).planId });
const inEstate =
  (fields) =>
  ({ estateId }) => ({ estateId, language: 'en', ...fields });
const runForOne = ({ estateId, householdId }) => ({
  estateId,
  runId: randomId(),
  source: temporarySource({ householdIds: [householdId] }),
  shown: { count: 1, totalFen: 5000 },
});

describePermissions('bills', {
  issue: { allow: office, input: ({ household }) => billInput(household) },
  void: { allow: office, input: oneBill },
  payOne: { allow: ['member'], input: oneBill },
  payAll: { allow: ['member'], input: allThatIsOwed },
  readQr: { allow: signedIn, input: allThatIsOwed },
  payQr: { allow: signedIn, input: allThatIsOwed },
  settle: { allow: office, input: cash },
  reverseSettlement: {
    allow: ['manager'],
    async input(cast) {
      const input = await cash(cast);
      await cast.clerk.at()('bills', 'settle', input);
      return { ...input, reason: 'Wrong flat' };
    },
  },
  remind: { allow: office, createsOnly: true, input: inEstate({ after: null }) },
  exportReport: {
    allow: office,
    createsOnly: true,
    input: inEstate({ report: 'arrears', from: inDays(0), to: inDays(0) }),
  },
  savePlan: { allow: office, input: editedPlan },
  deletePlan: { allow: office, input: editedPlan },
  sheetTemplate: { allow: office, reads: true, createsOnly: true, input: inEstate({}) },
  previewRun: { allow: office, reads: true, input: runForOne },
  startRun: { allow: office, input: runForOne },
  // It only carries out a start or a voiding, each of which is audited.
  advanceRun: {
    allow: office,
    reads: true,
    input: ({ manager, estateId }) => startRun(manager.at(), estateId, temporarySource()),
  },
  voidRun: {
    allow: office,
    input: async ({ manager, estateId }) => ({
      ...(await runBills(manager.at(), estateId, temporarySource())),
      reason: 'Wrong amount',
    }),
  },
});

let estate, estateId, manager;
beforeAll(async () => {
  estate = await newEstate();
  ({ estateId, manager } = estate);
});

const statusOf = async (billId) => (await stored(`bills/${billId}`)).status;
const payOne = ({ call, householdId }, billId, shownFen = 8000) =>
  call('bills', 'payOne', { paymentId: randomId(), householdId, billId, shownFen });

describe('issuing', () => {
  test('the total is the sum of the items, and a repeat makes no second bill or notice', async () => {
    const household = await estate.addHousehold();
    const items = [
      { name: 'Key', amountFen: 1 },
      { name: 'Roof', amountFen: 10_000_000 },
    ];
    const input = billInput(household, 0, { items, totalFen: 1, status: 'paid' });
    await Promise.all([
      manager.call('bills', 'issue', input),
      manager.call('bills', 'issue', input),
    ]);
    expect(await storedWhere('bills', 'householdId', household.householdId)).toMatchObject([
      { totalFen: 10_000_001, status: 'unpaid' },
    ]);
    expect(await storedWhere('notices', 'householdId', household.householdId)).toMatchObject([
      { kind: 'billIssued' },
    ]);
  });

  test('a repeat that was edited is not passed off as saved', async () => {
    const input = billInput(await estate.addHousehold());
    await manager.call('bills', 'issue', input);
    expect(await outcome(manager.call('bills', 'issue', { ...input, title: 'Other' }))).toBe(
      'alreadySaved',
    );
  });

  const costing = (amountFen) => ({ items: [{ name: 'Key', amountFen }] });
  test.each([
    ['0 fen', costing(0), 'amountOutOfRange'],
    ['10,000,001 fen', costing(10_000_001), 'amountOutOfRange'],
    ['1.5 fen', costing(1.5), 'badAmount'],
    ['an amount as text', costing('500'), 'badAmount'],
    ['no items', { items: [] }, 'noItems'],
    ['21 items', { items: Array(21).fill({ name: 'Key', amountFen: 1 }) }, 'tooManyItems'],
    ['a blank title', { title: '　 ' }, 'required'],
    ['a title of 61 characters', { title: '费'.repeat(61) }, 'tooLong'],
    ['30 February', { dueDate: '2027-02-30' }, 'badDate'],
  ])('%s is refused and stores nothing', async (_, terms, code) => {
    const input = billInput(await estate.addHousehold(), 500, terms);
    expect(await outcome(manager.call('bills', 'issue', input))).toBe(code);
    expect(await stored(`bills/${input.billId}`)).toBeUndefined();
  });
});

describe('the overdue job', () => {
  test('a bill due on 31 January is unpaid at 15:59:59Z and overdue from 16:00:00Z', async () => {
    const input = billInput(await estate.addHousehold(), 500, { dueDate: '2021-01-31' });
    await manager.at(Date.parse('2021-01-10'))('bills', 'issue', input);
    await runJob('markOverdue', Date.parse('2021-01-31T15:59:59Z'));
    expect(await statusOf(input.billId)).toBe('unpaid');
    await runJob('markOverdue', Date.parse('2021-01-31T16:00:00Z'));
    expect(await statusOf(input.billId)).toBe('overdue');
  });

  test('it runs as a scheduled function, and spares a bill that is paid meanwhile', async () => {
    const resident = await estate.addResident();
    const [late, paid] = [await issueBill(estate, resident), await issueBill(estate, resident)];
    for (const billId of [late, paid])
      await db.doc(`bills/${billId}`).update({ dueDate: inDays(-1) });
    const { paymentId } = await payOne(resident, paid);
    await Promise.all([steer('/jobs/markOverdue', {}), provider.pay(paymentId)]);
    expect([await statusOf(late), await statusOf(paid)]).toEqual(['overdue', 'paid']);
  });
});

describe('paying', () => {
  test('Pay all covers 120 bills in one payment, oldest first', async () => {
    const resident = await estate.addResident();
    const billIds = await Promise.all(
      Array.from({ length: 120 }, (_, age) =>
        issueBill(estate, resident, 101, { dueDate: inDays(5 - age) }),
      ),
    );
    const { paymentId } = await payAll(resident, 12_120);
    await provider.pay(paymentId);

    const payment = await stored(`payments/${paymentId}`);
    expect(payment).toMatchObject({ status: 'paid', applied: true, amountFen: 12_120 });
    expect(payment.lines.map((line) => line.itemId)).toEqual(billIds.reverse());
    const settled = await storedWhere('bills', 'paymentId', paymentId);
    expect(settled.filter((bill) => bill.status === 'paid')).toHaveLength(120);
  });

  test('a single bill is paid alone, and only on the word of the provider', async () => {
    const resident = await estate.addResident();
    const [one, other] = [await issueBill(estate, resident), await issueBill(estate, resident)];
    const { paymentId } = await payOne(resident, one);
    expect(await statusOf(one)).toBe('unpaid');
    await provider.pay(paymentId);
    expect([await statusOf(one), await statusOf(other)]).toEqual(['paid', 'unpaid']);
    expect(await outcome(payOne(resident, one))).toBe('billPaid');
    expect(
      await outcome(manager.call('bills', 'void', { estateId, billId: one, reason: 'Oops' })),
    ).toBe('billPaid');
  });

  test("a stale total, a void bill and another household's bill start no payment", async () => {
    const resident = await estate.addResident();
    expect(await outcome(payAll(resident, 0))).toBe('nothingOwed');
    const [voided] = [await issueBill(estate, resident), await issueBill(estate, resident)];
    await manager.call('bills', 'void', { estateId, billId: voided, reason: 'Issued twice' });

    expect(await outcome(payAll(resident, 16_000))).toBe('totalChanged');
    expect(await outcome(payOne(resident, voided))).toBe('billVoid');
    expect(
      await outcome(payOne(resident, await issueBill(estate, await estate.addHousehold()))),
    ).toBe('notFound');
    expect(await storedWhere('payments', 'payerId', resident.uid)).toEqual([]);
  });
});
