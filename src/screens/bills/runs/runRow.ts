import type { BillRun, RunStatus } from '../../../../domain/billRuns';
import type { FeePlan } from '../../../../domain/feePlans';
import { sortNaturally } from '../../../../domain/households';
import { formatYuan } from '../../../../domain/money';
import type { Tone } from '../../../components/tones';
import { i18n } from '../../../i18n';
import { formatBuilding, formatDay, formatMoment } from '../../../i18n/format';

const { t } = i18n;

export const runLooks = {
  plan: { icon: 'event-repeat', tone: 'accent' },
  temporary: { icon: 'groups', tone: 'violet' },
  sheet: { icon: 'table-chart', tone: 'good' },
} as const;

const tones: Record<RunStatus, Tone> = {
  issuing: 'warning',
  issued: 'good',
  voiding: 'warning',
  void: 'muted',
};

export const sizeOf = (run: BillRun) => (run.status === 'issuing' ? run.planned : run.issued);

/** A run as every list shows it. */
export const runRow = (run: BillRun) => ({
  ...runLooks[run.kind],
  title: run.title,
  detail: `${t('bills.count', { count: sizeOf(run).count })} · ${formatMoment(run.startedAt)}`,
  value: formatYuan(sizeOf(run).totalFen),
  tag: { label: t(`billRuns.statuses.${run.status}`), tone: tones[run.status] },
});

/** A plan with its terms in one line, and its next run if it is scheduled. */
export const planRow = ({ title, basis, rateFen, cycle, buildings, nextRunOn }: FeePlan) => ({
  ...runLooks.plan,
  title,
  detail: [
    t(`billRuns.plan.rates.${basis}`, { amount: formatYuan(rateFen) }),
    t(`billRuns.plan.cycles.${cycle}`),
    sortNaturally(buildings).map(formatBuilding).join(t('billRuns.separator')) ||
      t('billRuns.scopes.estate'),
  ].join(' · '),
  tag: nextRunOn
    ? { label: t('billRuns.plan.nextRun', { day: formatDay(nextRunOn) }), tone: runLooks.plan.tone }
    : undefined,
});
