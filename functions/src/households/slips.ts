import { oldestFirst, outstandingStatuses, totalOwedFen, type Bill } from '../../../domain/bills';
import { billsOnSlip } from '../../../domain/slips';
import { bills } from '../bills/store';
import { docsOf, existingOf, pagesOf } from '../shared/documents';
import type { Handlers } from '../shared/operations';
import { households, invites } from './store';

type Households = Handlers<'households'>;
type Place = { estateId: string; building: string };

const householdsIn = ({ estateId, building }: Place) =>
  households
    .where('estateId', '==', estateId)
    .where('building', '==', building)
    .orderBy('sortKey')
    .get()
    .then(docsOf);

export const inviteSlips: Households['inviteSlips'] = async (place) => {
  const all = await householdsIn(place);
  const codes = await existingOf(
    invites,
    all.map(({ id }) => id),
  );
  return all.map(({ id, unit }) => ({ id, unit, code: codes.get(id)?.data()?.code ?? '' }));
};

const noDebt = { totalFen: 0, billCount: 0, oldest: [] as Bill[] };

async function debtsIn({ estateId, building }: Place) {
  const owed = bills
    .where('estateId', '==', estateId)
    .where('building', '==', building)
    .where('status', 'in', outstandingStatuses);
  const debts = new Map<string, typeof noDebt>();
  for await (const page of pagesOf(owed)) {
    for (const bill of page.map((doc) => doc.data())) {
      const { totalFen, billCount, oldest } = debts.get(bill.householdId) ?? noDebt;
      debts.set(bill.householdId, {
        totalFen: totalFen + totalOwedFen([bill]),
        billCount: billCount + 1,
        oldest: [...oldest, bill].sort(oldestFirst).slice(0, billsOnSlip),
      });
    }
  }
  return debts;
}

export const paymentSlips: Households['paymentSlips'] = async (place) => {
  const [all, debts] = await Promise.all([householdsIn(place), debtsIn(place)]);
  return all.map(({ id, unit, payQrToken }) => {
    const { oldest, ...debt } = debts.get(id) ?? noDebt;
    const named = oldest.map(({ title, period, totalFen }) => ({ title, period, totalFen }));
    return { id, unit, payQrToken, ...debt, bills: named };
  });
};
