import pMap from 'p-map';
import {
  addDays,
  addMonths,
  dayMs,
  dayOf,
  hourMs,
  monthOf,
  startOf,
  wallClock,
} from '../../domain/dates';
import type { BillTerms } from '../../functions/src/bills/issue';
import { payQr, readQr } from '../../functions/src/bills/qr';
import { households } from '../../functions/src/households/store';
import { found } from '../../functions/src/shared/documents';
import { randomId } from '../../functions/src/shared/ids';
import { runtime } from '../runtime';
import type { Demo } from './households';
import { payAtProvider } from './payments';

const monthsOfHistory = 6;
/** For each household in turn, how many of the latest months it has left unpaid. */
const monthsBehind = [0, 0, 4, 0, 1, 0, 0, 2, 0, 0, 0, 1, 0, 0, 0, 3, 0, 0];

async function payWhatIsOwed(householdId: string, now: number) {
  const { payQrToken: token } = found(await households.doc(householdId).get());
  const attempt = { token, paymentId: randomId(), shownFen: (await readQr({ token })).totalFen };
  await payAtProvider(await payQr(attempt, { ...runtime, now }), now);
}

export async function seedBills({ as, say, now, estateId, householdIds, householdOf }: Demo) {
  const issue = (householdId: string, terms: Omit<BillTerms, 'id'>, at: number) =>
    as('clerk', at)('bills', 'issue', { ...terms, estateId, householdId, billId: randomId() });

  function serviceFee(period: string, scale: number): Omit<BillTerms, 'id'> {
    const month = wallClock(startOf(period));
    return {
      type: 'regular',
      title: say(month.format('M月物业费'), `${month.format('MMMM')} service fee`),
      period,
      dueDate: month.endOf('month').format('YYYY-MM-DD'),
      items: [
        { name: say('物业服务费', 'Estate services'), amountFen: 9600 + scale * 2240 },
        { name: say('电梯维护', 'Lift upkeep'), amountFen: 2400 },
      ],
    };
  }

  async function liveThrough(householdId: string, index: number) {
    const own = householdId === householdOf('resident');
    for (let ago = monthsOfHistory - 1; ago >= (own ? 1 : 0); ago--) {
      const period = addMonths(monthOf(now), -ago);
      await issue(householdId, serviceFee(period, own ? 0 : index % 4), startOf(period));
      const paidAt = Math.min(
        startOf(period) + (index + 2) * dayMs + 10 * hourMs,
        now - index * hourMs,
      );
      const behind = own ? 2 : (monthsBehind[index] ?? 0);
      if (ago >= behind && paidAt > startOf(period)) await payWhatIsOwed(householdId, paidAt);
    }
  }
  await pMap(householdIds, liveThrough, { concurrency: 6 });

  await issue(
    householdOf('resident'),
    {
      type: 'temporary',
      title: say('公摊水电费', 'Water and lighting'),
      period: null,
      dueDate: addDays(dayOf(now), 8),
      items: [
        { name: say('绿化用水', 'Garden water'), amountFen: 3250 },
        { name: say('楼道照明', 'Stair lighting'), amountFen: 4750 },
      ],
    },
    now - 2 * hourMs,
  );
}
