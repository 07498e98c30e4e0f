import { addDays, dayOf } from '../../domain/dates';
import { randomId } from '../../functions/src/shared/ids';

export const inDays = (days) => addDays(dayOf(Date.now()), days);

export const billInput = ({ estateId, householdId }, amountFen = 8000, terms = {}) => ({
  estateId,
  householdId,
  billId: randomId(),
  type: 'regular',
  title: 'Service fee',
  period: null,
  dueDate: inDays(10),
  items: [{ name: 'Services', amountFen }],
  ...terms,
});

export async function issueBill(estate, household, amountFen?, terms?) {
  const input = billInput(household, amountFen, terms);
  await estate.manager.at()('bills', 'issue', input);
  return input.billId;
}

export const payAll = (resident, shownFen, paymentId = randomId()) =>
  resident.call('bills', 'payAll', { paymentId, householdId: resident.householdId, shownFen });
