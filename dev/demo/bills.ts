import pMap from 'p-map';
import { totalOwedFen } from '../../domain/bills';
import { addDays, addMonths, dayMs, dayOf, hourMs, monthOf, startOf } from '../../domain/dates';
import { payQr } from '../../functions/src/bills/qr';
import { outstandingOf } from '../../functions/src/bills/store';
import { households } from '../../functions/src/households/store';
import { sendRefund } from '../../functions/src/payments/refunds';
import { payments } from '../../functions/src/payments/store';
import { docsOf, found } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { runtime } from '../runtime';
import { runBills } from './billRuns';
import type { Demo } from './households';
import { payAtProvider } from './payments';

const monthsOfHistory = 6;
/** For each household in turn, how many of the latest months it has left unpaid. */
const monthsBehind = [0, 0, 4, 0, 1, 0, 0, 2, 0, 5, 0, 1, 0, 0, 0, 3, 0, 2];

async function payOnline(householdId: string, now: number) {
  const [household, owed] = await Promise.all([
    households.doc(householdId).get(),
    outstandingOf(householdId).get(),
  ]);
  const { payQrToken: token } = found(household);
  const attempt = { token, paymentId: randomId(), shownFen: totalOwedFen(docsOf(owed)) };
  await payAtProvider(await payQr(attempt, { ...runtime, now }), now);
  return attempt.paymentId;
}

async function payAtTheDesk({ as, estateId }: Demo, householdId: string, now: number) {
  const owed = docsOf(await outstandingOf(householdId).get());
  await as('clerk', now)('bills', 'settle', {
    estateId,
    householdId,
    settlementId: randomId(),
    billIds: owed.map(({ id }) => id),
    shownFen: totalOwedFen(owed),
    method: owed.length > 1 ? 'transfer' : 'cash',
    reference: '',
  });
}

/** One plan with half a year behind it, and one that is still to be tried. */
async function seedPlans({ as, say, estateId }: Demo) {
  const planId = randomId();
  const usual = { estateId, buildings: [], daysToPay: 20, followsRoster: false };
  await as('clerk')('bills', 'savePlan', {
    ...usual,
    planId,
    title: say('物业费', 'Service fee'),
    basis: 'fixed',
    rateFen: 12_000,
    cycle: 'monthly',
    issueDay: 1,
  });
  await as('clerk')('bills', 'savePlan', {
    ...usual,
    planId: randomId(),
    title: say('电梯维护费', 'Lift upkeep'),
    basis: 'area',
    rateFen: 35,
    cycle: 'quarterly',
    issueDay: null,
  });
  return planId;
}

export async function seedBills(demo: Demo) {
  const { as, say, now, estateId, householdIds, householdOf } = demo;
  const planId = await seedPlans(demo);

  for (let ago = monthsOfHistory - 1; ago >= 0; ago--) {
    const period = addMonths(monthOf(now), -ago);
    const terms = { period, dueDate: addDays(addMonths(period, 1), -1) };
    await runBills(as('clerk', startOf(period)), estateId, { kind: 'plan', planId, ...terms });
    if (ago === 1) {
      const csv =
        'Building,Unit,Amount\n1,101,46.20\n1,801,63.80\n2,102,29.70\n3,101,38.50\n3,802,71.50';
      const sheet = { title: say('水费', 'Water'), base64: Buffer.from(csv).toString('base64') };
      await runBills(as('clerk', startOf(period) + 10 * hourMs), estateId, {
        kind: 'sheet',
        ...sheet,
        ...terms,
      });
    }

    async function pay(householdId: string, index: number) {
      const inTurn = Math.min(
        startOf(period) + (index + 2) * dayMs + 10 * hourMs,
        now - (index * 7 + 4) * hourMs,
      );
      if (ago < (monthsBehind[index] ?? 0) || inTurn < startOf(period)) return;
      const inPerson =
        householdId === householdOf('elder') ||
        (householdId === householdOf('resident') && ago === 3);
      await (inPerson ? payAtTheDesk(demo, householdId, inTurn) : payOnline(householdId, inTurn));
    }
    await pMap(householdIds, pay, { concurrency: 6 });
  }

  await runBills(as('clerk', now - 3 * hourMs), estateId, {
    kind: 'temporary',
    title: say('公摊水电费', 'Water and lighting'),
    dueDate: addDays(dayOf(now), 8),
    items: [
      { name: say('绿化用水', 'Garden water'), amountFen: 3250 },
      { name: say('楼道照明', 'Stair lighting'), amountFen: 4750 },
    ],
    buildings: ['3'],
    householdIds: null,
    replaces: null,
  });
  const paymentId = await payOnline(householdOf('neighbour'), now - 2 * hourMs);
  await as('manager', now - hourMs)('payments', 'refund', {
    estateId,
    paymentId,
    reason: say('付款人扫错了别家的缴费码', 'The payer scanned another household’s code'),
  });
  await sendRefund(found(await payments.doc(paymentId).get()), { ...runtime, now: now - hourMs });
}
