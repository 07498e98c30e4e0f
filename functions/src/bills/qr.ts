import { totalOwedFen, type QrBalance } from '../../../domain/bills';
import type { Attempt } from '../../../domain/contracts/payments';
import { hourMs } from '../../../domain/dates';
import { householdByPayToken } from '../households/payToken';
import { estates } from '../households/store';
import { startPayment } from '../payments/start';
import { checkAllowance } from '../shared/allowances';
import type { Context } from '../shared/area';
import { docsOf, found } from '../shared/documents';
import { db } from '../shared/firebase';
import { idFrom } from '../shared/ids';
import { quoteOutstanding } from './pay';
import { outstandingOf } from './store';

// Anyone who has seen the code can start a payment, and each start closes the one before.
const startsPerCode = [{ max: 30, perMs: hourMs }];

export async function readQr({ token }: { token: string }): Promise<QrBalance> {
  const { id, estateId, building, unit } = await householdByPayToken(token);
  const [estate, owed] = await Promise.all([
    estates.doc(estateId).get().then(found),
    outstandingOf(id).get().then(docsOf),
  ]);
  const totalFen = totalOwedFen(owed);
  return { estateName: estate.name, building, unit, totalFen, billCount: owed.length };
}

export async function payQr(
  input: Attempt & { token: string },
  context: Context & { uid?: string },
) {
  async function quote() {
    const [{ id }, spend] = await Promise.all([
      householdByPayToken(input.token),
      checkAllowance(`qr-${idFrom(input.token)}`, startsPerCode, context.now),
    ]);
    const [outstanding] = await Promise.all([quoteOutstanding(id), spend(db.batch()).commit()]);
    return outstanding;
  }
  return startPayment(input, context.uid ?? null, quote, context);
}
