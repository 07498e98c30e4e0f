import { totalOwedFen } from '../../../domain/bills';
import { addDays, dayOf } from '../../../domain/dates';
import { outstandingOf } from '../../../functions/src/bills/store';
import { docsOf } from '../../../functions/src/shared/documents';
import { randomId } from '../../../functions/src/shared/ids';
import { billInput } from '../../support/bills';
import { checkOut } from '../cashier';

/** Half the time it is a household that someone else has just turned to, so that they collide. */
const aboutOwedBills = (errand) => async (world, dice) => {
  const home = (dice.percent(50) && world.latestDebtor) || dice.pick(world.homes);
  world.latestDebtor = home;
  const owed = docsOf(await outstandingOf(home.householdId).get());
  if (owed.length > 0) await errand(world, dice, home, owed);
};

function issueBill({ office, homes, clock, period }, dice) {
  const dueDate = addDays(dayOf(clock.now), dice.below(10) - 2);
  return office(
    'bills',
    'issue',
    billInput(dice.pick(homes), 1 + dice.below(50_000), { period, dueDate }),
  );
}

const payAll = aboutOwedBills((world, dice, { householdId, userIds }, owed) => {
  const input = { paymentId: randomId(), householdId, shownFen: totalOwedFen(owed) };
  return checkOut(world, dice, dice.pick(userIds), 'bills', 'payAll', input);
});

const payOne = aboutOwedBills((world, dice, { householdId, userIds }, owed) => {
  const { id: billId, totalFen: shownFen } = dice.pick(owed);
  const input = { paymentId: randomId(), householdId, billId, shownFen };
  return checkOut(world, dice, dice.pick(userIds), 'bills', 'payOne', input);
});

const payAtTheDesk = aboutOwedBills(async ({ office, clock }, dice, { householdId }, owed) => {
  const settlementId = randomId();
  const cash = { method: 'cash', reference: '', shownFen: totalOwedFen(owed) };
  const billIds = owed.map(({ id }) => id);
  await office('bills', 'settle', { householdId, settlementId, billIds, ...cash });
  const reverse = () => office('bills', 'reverseSettlement', { settlementId, reason: 'Mistake' });
  if (dice.percent(30)) clock.afterMinutes(dice.below(10), reverse);
});

const voidBill = aboutOwedBills(({ office }, dice, _, owed) =>
  office('bills', 'void', { billId: dice.pick(owed).id, reason: 'Mistake' }),
);

/** Of bills, parking or an order. */
async function refundPayment({ office, paymentIds }, dice) {
  const paymentId = dice.pick(paymentIds.slice(-40));
  if (paymentId) await office('payments', 'refund', { paymentId, reason: 'Asked for' });
}

export default [
  [8, issueBill],
  [12, payAll],
  [5, payOne],
  [2, payAtTheDesk],
  [2, voidBill],
  [4, refundPayment],
];
