import type { RunOrder, RunSource } from '../../../../domain/contracts/billRuns';
import type { Month } from '../../../../domain/dates';
import { feeFor, periodLabel, periodOf } from '../../../../domain/feePlans';
import { households, roster } from '../../households/store';
import { fieldsOfAll, foundIn, snapshotsOf } from '../../shared/documents';
import { idFrom } from '../../shared/ids';
import { billRuns, feePlans } from '../store';
import { payerOf, payersIn, type Demand } from './draft';
import { sheetDemand } from './sheet';

export const planChargeId = (planId: string, period: Month) => idFrom('plan', planId, period);

async function planDemand(estateId: string, source: RunSource & { kind: 'plan' }) {
  const plan = foundIn(estateId, await feePlans.doc(source.planId).get());
  const entries = roster.where('estateId', '==', estateId);
  const [payers, facts] = await Promise.all([
    payersIn(estateId, plan.buildings),
    fieldsOfAll(entries, 'id', 'areaCentiM2', 'rateFen', 'paidThrough'),
  ]);
  const factsOf = new Map(facts.map((entry) => [entry.id, entry]));
  const period = periodOf(plan.cycle, source.period);
  const title = `${plan.title} ${periodLabel(plan.cycle, period)}`;
  const chargeId = planChargeId(plan.id, period);
  const terms = { type: 'regular', chargeId, title, period, dueDate: source.dueDate } as const;

  const demand: Demand = {
    sourceId: chargeId,
    title,
    period,
    charges: [],
    skips: [],
    problems: [],
  };
  for (const household of payers) {
    const fee = feeFor(plan, period, factsOf.get(household.id));
    if (typeof fee === 'string') demand.skips.push({ household, reason: fee });
    else demand.charges.push({ ...terms, household, items: [fee] });
  }
  return demand;
}

async function chosenPayers(estateId: string, householdIds: string[]) {
  const snapshots = await snapshotsOf(households, householdIds);
  return snapshots.map((snapshot) => payerOf(foundIn(estateId, snapshot)));
}

async function temporaryDemand(
  estateId: string,
  runId: string,
  source: RunSource & { kind: 'temporary' },
) {
  const { title, items, dueDate, buildings, householdIds, replaces } = source;
  const payers = await (householdIds
    ? chosenPayers(estateId, householdIds)
    : payersIn(estateId, buildings));
  const replaced = replaces ? foundIn(estateId, await billRuns.doc(replaces).get()) : null;
  const chargeId =
    replaced?.kind === 'temporary' ? replaced.sourceId : idFrom('temporary', estateId, runId);
  const terms = { type: 'temporary', chargeId, title, period: null, items, dueDate } as const;
  const charges = payers.map((household) => ({ ...terms, household }));
  return { sourceId: chargeId, title, period: null, charges, skips: [], problems: [] };
}

export function demandOf({ estateId, runId, source }: RunOrder): Promise<Demand> {
  if (source.kind === 'plan') return planDemand(estateId, source);
  if (source.kind === 'sheet') return sheetDemand(estateId, source);
  return temporaryDemand(estateId, runId, source);
}
