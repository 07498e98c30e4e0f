import pMap from 'p-map';
import type { BillRun, SkipReason } from '../../../../domain/billRuns';
import type { Bill } from '../../../../domain/bills';
import { inChunks } from '../../../../domain/chunks';
import { mostValuesInAFilter } from '../../../../domain/filters';
import type { Address, Household } from '../../../../domain/households';
import { maxAmountFen, sumFen } from '../../../../domain/money';
import type { RowProblem } from '../../../../domain/sheets';
import { households } from '../../households/store';
import { fieldsOfAll } from '../../shared/documents';
import { reservedId } from '../../shared/ids';
import type { BillTerms } from '../issue';
import { bills } from '../store';

export type Payer = Pick<Household, 'id' | 'building' | 'unit'>;

export const payerOf = ({ id, building, unit }: Payer): Payer => ({ id, building, unit });

/** Something that a household should be billed for, once. */
export interface Charge extends Omit<BillTerms, 'id'> {
  household: Payer;
  chargeId: string;
}

export type Draft = Charge & Pick<Bill, 'id' | 'totalFen'>;

export interface Skip {
  household: Address;
  reason: SkipReason;
}

/** What a plan, a form or a sheet asks for, whatever has been billed already. */
export interface Demand extends Pick<BillRun, 'sourceId' | 'title' | 'period'> {
  charges: Charge[];
  skips: Skip[];
  problems: RowProblem[];
}

/** An estate's households in the order of their addresses. No buildings means all of them. */
export async function payersIn(estateId: string, buildings: string[] = []): Promise<Payer[]> {
  const inOrder = households.where('estateId', '==', estateId).orderBy('sortKey');
  return (await fieldsOfAll(inOrder, 'id', 'building', 'unit', 'sortKey'))
    .filter(({ building }) => buildings.length === 0 || buildings.includes(building))
    .map(payerOf);
}

/** For each charge and household, how many bills it has had, and the total of the one that stands. */
async function historyOf(charges: Charge[]) {
  const history = new Map<string, { bills: number; standingFen?: number }>();
  const chargeIds = [...new Set(charges.map(({ chargeId }) => chargeId))];
  const fields = ['chargeId', 'householdId', 'status', 'settlementId', 'totalFen'] as const;
  const billsFor = (some: string[]) => fieldsOfAll(bills.where('chargeId', 'in', some), ...fields);
  const earlier = await pMap(inChunks(chargeIds, mostValuesInAFilter), billsFor, {
    concurrency: 8,
  });
  for (const bill of earlier.flat()) {
    const key = `${bill.chargeId}/${bill.householdId}`;
    const { bills: count = 0, standingFen } = history.get(key) ?? {};
    const stands = bill.status !== 'void' || bill.settlementId !== null;
    history.set(key, { bills: count + 1, standingFen: stands ? bill.totalFen : standingFen });
  }
  return history;
}

/**
 * The bills that a demand still needs. An id follows from the charge, the household and the number
 * of voided bills before it, so two runs that race draft the same ids, and only one can store each.
 */
export async function draftBills({ charges, skips: known }: Demand) {
  const history = await historyOf(charges);
  const drafts: Draft[] = [];
  const skips = [...known];
  for (const charge of charges) {
    const { chargeId, household, items } = charge;
    const { bills: earlier = 0, standingFen } = history.get(`${chargeId}/${household.id}`) ?? {};
    const totalFen = sumFen(items);
    const skip = (reason: SkipReason) => skips.push({ household, reason });

    if (standingFen) skip(standingFen === totalFen ? 'alreadyBilled' : 'billedOtherwise');
    else if (totalFen === 0) skip('nothingDue');
    else if (items.some(({ amountFen }) => amountFen > maxAmountFen)) skip('tooLarge');
    else
      drafts.push({ ...charge, totalFen, id: reservedId('run', chargeId, household.id, earlier) });
  }
  return { drafts, skips };
}
