import { describe, expect, test } from 'vitest';
import { runBills, startRun } from '../../dev/demo/billRuns';
import { runJob } from '../../dev/perform';
import { hourMs, minuteMs, startOf } from '../../domain/dates';
import { takeTurn } from '../../functions/src/bills/runs/advance';
import { batchStarting, prepareRun } from '../../functions/src/bills/runs/start';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import {
  manyFlats,
  planInput,
  savedPlan,
  settlementInput,
  sheetSource,
  storeRoster,
  temporarySource,
  totalOf,
} from '../support/billing';
import { inDays, payAll } from '../support/bills';
import { newEstate, stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { outcome } from './permissions';

/** An estate with the given flats, and its office's steps. */
async function officeOf(flats) {
  const estate = await newEstate();
  const { estateId, manager } = estate;
  const perform = manager.at();
  return {
    ...estate,
    perform,
    homes: await storeRoster(estate, flats),
    preview: (source) => perform('bills', 'previewRun', { estateId, runId: randomId(), source }),
    run: (source) => runBills(perform, estateId, source),
    bills: async () =>
      (await storedWhere('bills', 'estateId', estateId)).sort(
        (a, b) => a.unit - b.unit || a.issuedAt - b.issuedAt,
      ),
    async voidRun(run) {
      await perform('bills', 'voidRun', { ...run, reason: 'Wrong rate' });
      await perform('bills', 'advanceRun', run);
    },
    settle: async (bill) => perform('bills', 'settle', await settlementInput(bill, [bill.id])),
  };
}

const storedRun = ({ runId }) => stored(`billRuns/${runId}`);
const skips = ({ skipped }) =>
  Object.fromEntries(skipped.map(({ reason, count }) => [reason, count]));
const inBrief = (bills) =>
  bills.map(({ unit, status, totalFen }) => `${unit} ${status} ${totalFen}`);

describe('a fee plan', () => {
  test('shows its count and total first, honours the roster, and tells each household', async () => {
    const flat = (unit, facts) => ({ building: '1', unit, areaCentiM2: 8010, ...facts });
    const office = await officeOf([
      flat('101'),
      flat('102', { rateFen: 120 }),
      flat('103', { paidThrough: inDays(400) }),
      flat('104', { rateFen: 0 }),
      flat('105', { areaCentiM2: 9_000_000 }),
      flat('106', { building: '2' }),
    ]);
    await office.addHousehold('1', '107');
    const source = await savedPlan(office, { buildings: ['1'] });

    const preview = await office.preview(source);
    expect(preview).toMatchObject({ count: 2, totalFen: 24_030 });
    expect(skips(preview)).toEqual({ paidThrough: 1, nothingDue: 1, tooLarge: 1, noArea: 1 });
    expect(await office.bills()).toEqual([]);

    const run = await office.run(source);
    expect(inBrief(await office.bills())).toEqual(['101 unpaid 14418', '102 unpaid 9612']);
    expect(await storedRun(run)).toMatchObject({
      status: 'issued',
      issued: { count: 2, totalFen: 24_030 },
    });
    expect(await storedWhere('notices', 'estateId', office.estateId)).toHaveLength(2);
    expect(await outcome(office.run(source))).toBe('nothingToBill');
  });

  test('starts only at the total that was shown, and a repeated start is harmless', async () => {
    const office = await officeOf(manyFlats(2));
    const order = { estateId: office.estateId, runId: randomId(), source: await savedPlan(office) };
    const { count, totalFen } = await office.preview(order.source);
    const start = (fen) =>
      outcome(office.perform('bills', 'startRun', { ...order, shown: { count, totalFen: fen } }));

    expect(await start(totalFen - 1)).toBe('runChanged');
    expect(await Promise.all([start(totalFen), start(totalFen)])).toEqual(['ok', 'ok']);
    expect(await start(1)).toBe('alreadySaved');
    expect(await outcome(office.run(order.source))).toBe('runUnderWay');
    await Promise.all([1, 2, 3].map(() => office.perform('bills', 'advanceRun', order)));
    expect(totalOf(await office.bills())).toBe(totalFen);
  });

  test('two runs that start at the same moment bill each household once', async () => {
    const office = await officeOf(manyFlats(30));
    const { estateId } = office;
    const source = await savedPlan(office);
    const twins = await Promise.all(
      [1, 2].map(() => prepareRun({ estateId, runId: randomId(), source }, Date.now())),
    );
    for (const twin of twins) await (await batchStarting(twin)).commit();
    await Promise.all(twins.map(({ run }) => takeTurn(run, Date.now())));

    const [one, other] = await storedWhere('billRuns', 'estateId', estateId);
    expect(one.issued.count + other.issued.count).toBe(30);
    expect(await office.bills()).toHaveLength(30);
  });

  test('a run that is cut off halfway is finished by the job, once its claim has lapsed', async () => {
    // The job takes four runs at a time, so those that other tests left idle would crowd this out.
    const idle = await db.collection('billRuns').where('resumeAt', '>=', 0).get();
    await Promise.all(idle.docs.map(({ ref }) => ref.update({ resumeAt: null })));

    const office = await officeOf(manyFlats(230));
    const { estateId, perform } = office;
    const run = await startRun(perform, estateId, await savedPlan(office));
    const now = Date.now();
    await takeTurn({ estateId, id: run.runId }, now, 0);
    await db.doc(`billRuns/${run.runId}`).update({ resumeAt: now + minuteMs });

    await runJob('resumeBillRuns', now);
    expect(await storedRun(run)).toMatchObject({ status: 'issuing', issued: { count: 200 } });
    await runJob('resumeBillRuns', now + minuteMs);
    const [{ planned, issued }, bills] = [await storedRun(run), await office.bills()];
    expect([issued, { count: bills.length, totalFen: totalOf(bills) }]).toEqual([planned, planned]);
    expect(new Set(bills.map((bill) => bill.householdId)).size).toBe(230);
  });

  test('a run that is voided halfway issues no more', async () => {
    const office = await officeOf(manyFlats(210));
    const run = await startRun(office.perform, office.estateId, temporarySource());
    await takeTurn({ ...run, id: run.runId }, Date.now(), 0);
    await office.voidRun(run);
    expect((await office.bills()).map(({ status }) => status)).toEqual(Array(200).fill('void'));
    expect(await db.collection(`billRuns/${run.runId}/drafts`).listDocuments()).toEqual([]);
  });

  test('voiding spares what was paid, and a new rate or area changes only the new bills', async () => {
    const office = await officeOf([]);
    const resident = await office.addResident();
    const flats = ['101', '102', '103'].map((unit) => ({
      building: '1',
      unit,
      areaCentiM2: 10_000,
    }));
    await storeRoster(office, flats);
    const source = { ...(await savedPlan(office)), dueDate: inDays(-1) };
    const run = await office.run(source);
    const { paymentId } = await payAll(resident, 18_000);
    await provider.pay(paymentId);
    await office.settle((await office.bills())[1]);
    const history = async () => [
      (await office.bills()).slice(0, 2),
      await stored(`payments/${paymentId}`),
    ];
    const before = await history();

    await office.voidRun(run);
    expect(await storedRun(run)).toMatchObject({
      status: 'void',
      voided: { count: 1, totalFen: 18_000 },
    });
    expect(await storedWhere('arrears', 'estateId', office.estateId)).toEqual([]);
    await savedPlan(office, { planId: source.planId, rateFen: 150 });
    await storeRoster(
      office,
      flats.map((flat) => ({ ...flat, areaCentiM2: 9000 })),
    );
    await office.run(source);

    expect(await history()).toEqual(before);
    expect(inBrief(await office.bills())).toEqual([
      '101 paid 18000',
      '102 void 18000',
      '103 void 18000',
      '103 overdue 13500',
    ]);
  });

  test('any month of a quarter is the same period, and the cycle cannot change', async () => {
    const office = await officeOf(manyFlats(1));
    const source = await savedPlan(office, { cycle: 'quarterly' });
    await office.run({ ...source, period: '2027-05' });
    expect(await office.bills()).toMatchObject([
      { period: '2027-04', title: 'Service fee 2027 Q2', totalFen: 32_400 },
    ]);
    expect(await outcome(office.run({ ...source, period: '2027-06' }))).toBe('nothingToBill');
    expect(await outcome(savedPlan(office, { planId: source.planId }))).toBe('cycleFrozen');
  });

  test('runs by itself on its day, once, and leaves a period that the office has handled', async () => {
    const office = await officeOf(manyFlats(1));
    const plan = planInput(office, { issueDay: 5 });
    await office.manager.at(startOf('2022-01-02'))('bills', 'savePlan', plan);
    async function periodsAfter(day) {
      for (const job of ['runFeePlans', 'runFeePlans', 'resumeBillRuns'])
        await runJob(job, startOf(day) + 9 * hourMs);
      return (await office.bills()).map(({ period, status }) => `${period} ${status}`).sort();
    }

    expect(await periodsAfter('2022-01-04')).toEqual([]);
    expect(await periodsAfter('2022-01-05')).toEqual(['2022-01 unpaid']);
    expect(await office.bills()).toMatchObject([{ dueDate: '2022-01-19' }]);
    await office.voidRun(
      await office.run({
        kind: 'plan',
        planId: plan.planId,
        period: '2022-02',
        dueDate: inDays(1),
      }),
    );
    expect(await periodsAfter('2022-02-05')).toEqual(['2022-01 unpaid', '2022-02 void']);
    expect(await periodsAfter('2022-03-09')).toContain('2022-03 unpaid');
    await office.perform('bills', 'deletePlan', plan);
    expect(await periodsAfter('2022-04-05')).toHaveLength(3);
  });
});

describe('a temporary bill for many', () => {
  test('reaches the chosen buildings or households, and none of another estate', async () => {
    const office = await officeOf(
      ['1', '2', '3'].map((building) => ({ building, unit: building })),
    );
    await office.run(temporarySource({ buildings: ['1', '2'] }));
    const { householdId } = office.homes[1];
    await office.run(temporarySource({ householdIds: [householdId, householdId] }));
    expect((await office.bills()).map(({ building, type }) => `${building} ${type}`)).toEqual([
      '1 temporary',
      '2 temporary',
      '2 temporary',
    ]);

    const elsewhere = await officeOf([]);
    expect(await outcome(elsewhere.run(temporarySource({ householdIds: [householdId] })))).toBe(
      'notFound',
    );
  });

  test('when voided and corrected, spares those who paid', async () => {
    const office = await officeOf(manyFlats(2));
    const run = await office.run(temporarySource());
    await office.settle((await office.bills())[0]);
    await office.voidRun(run);
    await office.run(
      temporarySource({ items: [{ name: 'Roof', amountFen: 500 }], replaces: run.runId }),
    );
    expect(inBrief(await office.bills())).toEqual([
      '101 void 5000',
      '102 void 5000',
      '102 unpaid 500',
    ]);
  });
});

describe('bills from a spreadsheet', () => {
  const water = 'Building,Unit,Amount\n1,101,19.90\n1,102,0\n1,103,46.20';

  test('uploading a sheet twice bills nobody twice, and a longer one bills only its new rows', async () => {
    const office = await officeOf(manyFlats(4));
    await office.run(sheetSource(water));
    expect(
      await outcome(office.run(sheetSource(water, { title: ' WATER', dueDate: inDays(30) }))),
    ).toBe('nothingToBill');

    const longer = sheetSource('房号;楼栋;金额\n104;1;5\n103;1;50\n101;1;19.9');
    expect(skips(await office.preview(longer))).toEqual({ alreadyBilled: 1, billedOtherwise: 1 });
    await office.run(longer);
    expect(inBrief(await office.bills())).toEqual([
      '101 unpaid 1990',
      '103 unpaid 4620',
      '104 unpaid 500',
    ]);
  });

  test('the same rows under another title or period are billed only on purpose', async () => {
    const office = await officeOf(manyFlats(3));
    await office.run(sheetSource(water));
    expect(await outcome(office.run(sheetSource(water, { title: 'Water bill' })))).toBe(
      'sheetBilledBefore',
    );

    const source = sheetSource(water, { period: '2030-01' });
    const shown = await office.preview(source);
    expect(shown.twin).toMatchObject({ title: 'Water' });
    const order = {
      estateId: office.estateId,
      runId: randomId(),
      source,
      shown,
      despiteTwin: true,
    };
    expect(await outcome(office.perform('bills', 'startRun', order))).toBe('ok');
  });

  test('opening arrears are overdue at once, and count towards their own months', async () => {
    const office = await officeOf(manyFlats(1));
    await office.run(
      sheetSource(
        'Building,Unit,Amount,Period,Due date\n1,101,120,2025-11,2025-11-30\n1,101,130,2025-12,2025-12-31',
      ),
    );
    expect((await office.bills()).map(({ bookedIn }) => bookedIn).sort()).toEqual([
      '2025-11',
      '2025-12',
    ]);
    expect(await stored(`arrears/${office.homes[0].householdId}`)).toMatchObject({
      owedFen: 25_000,
    });
  });

  test('a sheet with a problem names its row and bills nobody', async () => {
    const office = await officeOf(manyFlats(2));
    const source = sheetSource(water);
    expect((await office.preview(source)).problems).toMatchObject([
      { row: 4, kind: 'unknownHousehold', value: '1 · 103' },
    ]);
    expect(await outcome(office.run(source))).toBe('sheetHasProblems');
    expect(await office.bills()).toEqual([]);
  });

  test.each(['zh', 'en'])(
    'the %s template reads back, and bills nobody as it is',
    async (language) => {
      const { estateId, perform, preview } = await officeOf(manyFlats(2));
      const { base64 } = await perform('bills', 'sheetTemplate', { estateId, language });
      const shown = await preview(sheetSource('', { base64 }));
      expect([shown.problems, skips(shown)]).toEqual([[], { nothingDue: 2 }]);
    },
  );
});
