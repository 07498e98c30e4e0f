import { totalOwedFen, type QrBalance } from '../../../domain/bills';
import type { Attempt } from '../../../domain/contracts/payments';
import { hourMs } from '../../../domain/dates';
import { readByPayToken } from '../households/payToken';
import { estates } from '../households/store';
import { startPayment } from '../payments/start';
import { checkAllowance } from '../shared/allowances';
import type { Context } from '../shared/area';
import { found } from '../shared/documents';
import { idFrom } from '../shared/ids';
import { owedBy, quoteFor } from './pay';

// Anyone who has seen the code can start a payment, and each start closes the one before.
const startsPerCode = [{ max: 30, perMs: hourMs }];

export async function readQr({ token }: { token: string }): Promise<QrBalance> {
  const [{ estateId, building, unit }, outstanding] = await readByPayToken(token, owedBy);
  const estate = found(await estates.doc(estateId).get());
  const owed = outstanding.map(found);
  const totalFen = totalOwedFen(owed);
  return { estateName: estate.name, building, unit, totalFen, billCount: owed.length };
}

export async function payQr(
  input: Attempt & { token: string },
  context: Context & { uid?: string },
) {
  async function quote() {
    const [[, outstanding], spend] = await Promise.all([
      readByPayToken(input.token, owedBy),
      checkAllowance(`qr-${idFrom(input.token)}`, startsPerCode, context.now),
    ]);
    return { ...quoteFor(outstanding), alsoWrite: spend };
  }
  return startPayment(input, context.uid ?? null, quote, context);
}
