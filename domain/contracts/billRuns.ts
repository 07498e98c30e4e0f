import { z } from 'zod';
import { runLimits, type RunPreview } from '../billRuns';
import { billLimits } from '../bills';
import { because } from '../errors';
import { feeBases, feeCycles, planLimits } from '../feePlans';
import { amountFen, day, freshId, id, language, month, text } from '../fields';
import { sheetBase64 } from '../sheets';
import { billFields, voidReason } from './billFields';
import { returns, type AreaContract } from './operation';

export type RunRefusal =
  | 'badDaysToPay'
  | 'cycleFrozen'
  | 'noHouseholds'
  | 'nothingToBill'
  | 'runChanged'
  | 'runUnderWay'
  | 'sheetBilledBefore'
  | 'tooManyBillsForOne'
  | 'tooManyHouseholds'
  | 'tooManyPlans';

const buildings = z.array(text(20)).max(runLimits.buildings);

export const daysToPay = z
  .int(because('badDaysToPay'))
  .min(0, because('badDaysToPay'))
  .max(planLimits.daysToPay, because('badDaysToPay'));

export const planFields = z.object({
  title: text(planLimits.title),
  basis: z.enum(feeBases),
  rateFen: amountFen,
  cycle: z.enum(feeCycles),
  buildings,
  followsRoster: z.boolean(),
  daysToPay,
  issueDay: z.int().min(1).max(planLimits.issueDay).nullable(),
});

export const planRunFields = z.object({ planId: id, period: month, dueDate: day });

export const temporaryRunFields = <Amount extends z.ZodType<number>>(amount: Amount) =>
  billFields(amount)
    .pick({ title: true, dueDate: true, items: true })
    .extend({
      /** Empty for the whole estate. */
      buildings,
      /** When given, these households alone are billed. */
      householdIds: z
        .array(id)
        .min(1, because('noHouseholds'))
        .max(runLimits.chosenHouseholds, because('tooManyHouseholds'))
        .nullable(),
    });

/** What a sheet's bills take where their rows do not say. */
export const sheetRunFields = z.object({
  title: text(billLimits.title),
  period: month,
  dueDate: day,
});

const source = z.discriminatedUnion('kind', [
  planRunFields.extend({ kind: z.literal('plan') }),
  temporaryRunFields(amountFen).extend({
    kind: z.literal('temporary'),
    /** A voided run that this one corrects. Those who paid its bill get no other. */
    replaces: id.nullable().default(null),
  }),
  sheetRunFields.extend({ kind: z.literal('sheet'), base64: sheetBase64 }),
]);
export type RunSource = z.output<typeof source>;

const order = z.object({ estateId: id, runId: freshId, source });
export type RunOrder = z.output<typeof order>;

export const runOperations = {
  savePlan: { who: 'office', input: planFields.extend({ estateId: id, planId: freshId }) },
  deletePlan: { who: 'office', input: z.object({ estateId: id, planId: id }) },
  sheetTemplate: {
    who: 'office',
    input: z.object({ estateId: id, language }),
    result: returns<{ base64: string }>(),
  },
  previewRun: { who: 'office', input: order, result: returns<RunPreview>() },
  /** Fixes a run's bills, provided that they are what the preview showed. `advanceRun` issues them. */
  startRun: {
    who: 'office',
    input: order.extend({
      shown: z.object({ count: z.int(), totalFen: z.int() }),
      despiteTwin: z.boolean().default(false),
    }),
  },
  /** Works on a run for as long as one call may last. */
  advanceRun: { who: 'office', input: z.object({ estateId: id, runId: id }) },
  voidRun: { who: 'office', input: z.object({ estateId: id, runId: id, reason: voidReason }) },
} satisfies AreaContract;
