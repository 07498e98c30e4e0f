import '../support/stack';
import { AggregateField } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { beforeAll, describe, expect, test } from 'vitest';
import { checkRecord } from '../../domain/ballots';
import { tallyOf } from '../../domain/billRuns';
import { outstandingStatuses } from '../../domain/bills';
import { addMonths } from '../../domain/dates';
import { settlementMethods } from '../../domain/settlements';
import { signedFenOf, unitsIn } from '../../domain/shop';
import { sumOf } from '../../domain/votes';
import { accesses } from '../../functions/src/accounts/store';
import { bills } from '../../functions/src/bills/store';
import { readFile } from '../../functions/src/files/store';
import { docsOf, snapshotsOf } from '../../functions/src/shared/documents';
import { db } from '../../functions/src/shared/firebase';
import { sha256 } from '../../functions/src/votes/chain';
import { rollOf } from '../../functions/src/votes/store';
import { simulateMonth } from '../simulation/month';
import { stored, storedWhere } from '../support/estate';
import { provider } from '../support/provider';
import { stockOf } from '../support/shop';

const operations = Number(process.env.SIMULATED_OPERATIONS ?? 300);
const seed = process.env.SIMULATION_SEED ?? '1';

const total = (all, field) => sumOf(all.map((each) => each[field]));
const sorted = (all, field) => all.map((each) => each[field]).sort();

/** Adds amounts up by key, and leaves out the keys that come to nothing. */
function fenBy(all, keyOf, fenOf) {
  const sums = new Map();
  for (const each of all) sums.set(keyOf(each), (sums.get(keyOf(each)) ?? 0) + fenOf(each));
  return Object.fromEntries([...sums].filter(([, fen]) => fen !== 0));
}

const totalsBy = (all, key, field) =>
  fenBy(
    all,
    (each) => each[key],
    (each) => each[field],
  );

describe(`after a month of ${operations} operations with seed ${seed}`, () => {
  let month, payments, deleted;
  const all = (collection) => storedWhere(collection, 'estateId', month.estateId);
  const appliedTo = (purpose) =>
    payments.filter((each) => each.applied && each.purpose === purpose);
  const appliedByItem = (purpose) =>
    totalsBy(
      appliedTo(purpose).flatMap(({ lines }) => lines),
      'itemId',
      'amountFen',
    );

  beforeAll(
    async () => {
      month = await simulateMonth({ operations, seed });
      payments = await all('payments');
      const accounts = await snapshotsOf(accesses, [...month.leavers]);
      deleted = accounts.filter(({ exists }) => !exists).map(({ id }) => id);
      console.info(Object.fromEntries(Object.entries(month.server.tally).sort()));
    },
    90_000 + operations * 300,
  );

  test('people got things done, though messages went astray and calls were cut off', () => {
    expect(Object.keys(month.server.tally)).toEqual(
      expect.arrayContaining([
        'bills.payAll: ok',
        'bills.startRun: ok',
        'accounts.deleteAccount: ok',
        'shop.payOrder: ok',
        'votes.cast: ok',
        'households.moveOut: ok',
        'barrier.report: ok',
        'trade.paid: ok',
        'notification dropped',
        'notification delayed',
        'request repeated at once',
        'cut off before a commit',
        'cut off after a commit',
        expect.stringMatching(/cut off \w+ a provider call/),
      ]),
    );
  });

  test('no call failed with anything but a refusal', () => expect(month.errors).toEqual([]));

  test('every fen that the provider took is applied or refunded', async () => {
    const trades = await pMap(month.server.tradeNos, provider.trade, { concurrency: 20 });
    const taken = trades.filter(({ state }) => state === 'paid');
    const paid = payments.filter(({ status }) => status === 'paid');
    const refunded = paid.filter(({ refund }) => refund?.status === 'done');
    const refunds = trades.map(({ tradeNo, refunds }) => ({
      tradeNo,
      amountFen: sumOf(Object.values(refunds)),
    }));

    expect(totalsBy(paid, 'id', 'amountFen')).toEqual(totalsBy(taken, 'tradeNo', 'amountFen'));
    expect(totalsBy(refunded, 'id', 'amountFen')).toEqual(
      totalsBy(refunds, 'tradeNo', 'amountFen'),
    );
    expect(paid.filter((each) => each.applied === refunded.includes(each))).toEqual([]);
    expect(payments.filter(({ status, checkAt }) => status === 'created' || checkAt)).toEqual([]);
  });

  test('what is applied stands once against a bill, an order or a stay', async () => {
    const paidBills = (await all('bills')).filter(({ status }) => status === 'paid');
    const standing = (await all('orders')).filter(({ status }) => status !== 'cancelled');
    const statements = fenBy(await all('sales'), ({ orderId }) => orderId, signedFenOf);

    expect(totalsBy(paidBills, 'id', 'totalFen')).toEqual(appliedByItem('bills'));
    expect(totalsBy(standing, 'id', 'totalFen')).toEqual(appliedByItem('order'));
    expect(statements).toEqual(appliedByItem('order'));
    expect(totalsBy(await all('parkingSessions'), 'id', 'paidFen')).toEqual(
      appliedByItem('parking'),
    );
  });

  test('every unit that was supplied is in stock or in an order', async () => {
    const sold = (await all('orders'))
      .filter(({ status, shippedAt }) => status !== 'cancelled' || shippedAt)
      .flatMap(({ lines }) => lines);
    for (const product of month.shops.flatMap(({ products }) => products)) {
      const stock = await stockOf(product);
      const lines = sold.filter(({ productId }) => productId === product.productId);
      expect(stock).toBeGreaterThanOrEqual(0);
      expect(stock + unitsIn(lines)).toBe(product.supplied);
    }
  });

  test('the open stays and the occupied spaces are those of the cars that are inside', async () => {
    const open = (await all('parkingSessions')).filter(
      ({ status, plate }) => status === 'open' && plate,
    );
    // A deleted account's car loses its plate where it stands, and is a visitor's when it returns.
    const erased = sorted(
      month.cars.filter(({ ownerId }) => deleted.includes(ownerId)),
      'plate',
    );
    const known = (cars) => sorted(cars, 'plate').filter((plate) => !erased.includes(plate));
    expect(known(open)).toEqual(known(month.cars.filter((car) => car.inside)));
    expect((await stored(`carParks/${month.estateId}`)).occupied).toBe(open.length);
  });

  test('each household has at most one ballot, and every receipt verifies', async () => {
    for (const { voteId, kept } of month.votes) {
      const vote = await stored(`votes/${voteId}`);
      const count = vote.result;
      expect(count).toMatchObject({ state: 'counted' });
      const text = String((await readFile(count.record.id, 'full')).content);
      const roll = docsOf(await rollOf(voteId).get());

      expect(JSON.parse(text).receipts.sort()).toEqual(sorted(roll, 'receiptHash'));
      expect((await stored(`votes/${voteId}/turnout/now`)).ballots).toBe(roll.length);
      for (const { householdId, ...evidence } of kept) {
        expect(roll.find(({ id }) => id === householdId)).toMatchObject(evidence.receipt);
        const findings = await checkRecord(sha256, { vote, count, text }, evidence);
        expect(findings).toEqual({ record: true, listed: true, choice: true, totals: true });
      }
    }
  });

  test("the overview's sums equal the bills, the payments and the receipts", async () => {
    // A bill may be due before the month, and a run that was cut off may end after it.
    const months = [-1, 0, 1].map((offset) => addMonths(month.period, offset));
    async function sumWhere(...filter) {
      const counted = bills
        .where('estateId', '==', month.estateId)
        .where(...filter)
        .where('bookedIn', 'in', months);
      return (await counted.aggregate({ fen: AggregateField.sum('totalFen') }).get()).data().fen;
    }
    const [issued, receipts, arrears] = await Promise.all(
      ['bills', 'settlements', 'arrears'].map(all),
    );
    const billed = issued.filter(({ status, settlementId }) => status !== 'void' || settlementId);
    const paidFen = total(appliedTo('bills'), 'amountFen');
    const settledFen = total(
      receipts.filter(({ reversedAt }) => !reversedAt),
      'amountFen',
    );
    const owedFen = total(billed, 'totalFen') - paidFen - settledFen;
    const overdue = issued.filter(({ status }) => status === 'overdue');

    expect({
      paidFen: await sumWhere('status', '==', 'paid'),
      settledFen: await sumWhere('settledBy', 'in', settlementMethods),
      owedFen: await sumWhere('status', 'in', outstandingStatuses),
    }).toEqual({ paidFen, settledFen, owedFen });
    expect(Object.fromEntries(arrears.map(({ id, owedFen }) => [id, owedFen]))).toEqual(
      totalsBy(overdue, 'householdId', 'totalFen'),
    );
  });

  test('every run has ended with the bills that it counts, and none is charged twice', async () => {
    const issued = (await all('bills')).filter(({ runId }) => runId);
    const standing = issued.filter(({ status, settlementId }) => status !== 'void' || settlementId);
    const charges = standing.map(({ chargeId, householdId }) => `${chargeId} ${householdId}`);
    expect(new Set(charges).size).toBe(charges.length);

    for (const run of await all('billRuns')) {
      const own = issued.filter(({ runId }) => runId === run.id);
      expect(run).toMatchObject({ resumeAt: null, draftIds: [], issued: tallyOf(own) });
    }
  });

  test('nothing names a deleted account', async () => {
    const kinds = ['memberships', 'notices', 'orders', 'parkingSessions', 'payments', 'vehicles'];
    const records = (await Promise.all(kinds.map(all))).flat();
    expect(records.filter(({ userId, payerId }) => deleted.includes(userId ?? payerId))).toEqual(
      [],
    );
    for (const uid of deleted) {
      for (const kind of ['users', 'buyers', 'erasures'])
        expect(await stored(`${kind}/${uid}`)).toBeUndefined();
    }
  });

  test('whoever moved out has no home and no vehicle left', async () => {
    const people = await all('memberships');
    const accounts = await db.getAll(...people.map(({ userId }) => db.doc(`access/${userId}`)));
    const housed = people.filter(({ householdId }, at) => householdId in accounts[at].get('homes'));
    const active = sorted(
      people.filter(({ status }) => status === 'active'),
      'userId',
    );

    expect(sorted(housed, 'userId')).toEqual(active);
    expect((await all('vehicles')).filter(({ userId }) => !active.includes(userId))).toEqual([]);
    expect(await all('departures')).toEqual([]);
  });
});
