import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { runStatuses, type BillRun, type Tally } from '../../../../domain/billRuns';
import { voidReason } from '../../../../domain/contracts/billFields';
import { formatYuan } from '../../../../domain/money';
import { canMove } from '../../../../domain/status';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Loaded } from '../../../components/Loaded';
import { ReasonButton } from '../../../components/modals/ReasonButton';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { ProgressBar } from '../../../components/ProgressBar';
import { Summary } from '../../../components/Summary';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useLive } from '../../../hooks/useLive';
import { formatDay, formatFullMoment } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { billRunById } from '../../../services/billRuns';
import { call } from '../../../services/call';
import { runRow } from './runRow';
import { SkippedPanel } from './SkippedPanel';

/** Shows a run that is under way, and has it worked on whenever nobody else is at it. */
function Progress({ run }: { run: BillRun }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const idle = run.resumeAt === 0;
  const advance = useEffectEvent(() =>
    call('bills', 'advanceRun', { estateId: run.estateId, runId: run.id }).catch(() =>
      toast(t('billRuns.interrupted'), { tone: 'accent' }),
    ),
  );
  useEffect(() => {
    if (idle) void advance();
  }, [idle]);

  const voiding = run.status === 'voiding';
  const [done, all] = voiding
    ? [run.voided.count, run.issued.count]
    : [run.issued.count, run.planned.count];
  const label = t(voiding ? 'billRuns.voidedSoFar' : 'billRuns.issuedSoFar', { done, all });
  return (
    <Panel>
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} share={all && done / all} />
      <Text variant="caption">{t('billRuns.goesOn')}</Text>
    </Panel>
  );
}

function RunDetails({ run }: { run: BillRun }) {
  const { t } = useTranslation();
  const { issued, voided } = run;
  const ended = run.status === 'void';
  const spared = {
    count: issued.count - voided.count,
    totalFen: issued.totalFen - voided.totalFen,
  };
  const inWords = ({ count, totalFen }: Tally) =>
    `${t('bills.count', { count })} · ${formatYuan(totalFen)}`;

  return (
    <>
      <Summary {...runRow(run)} detail={ended ? t(`billRuns.afterVoid.${run.kind}`) : undefined} />
      {run.resumeAt !== null && <Progress run={run} />}
      <Facts
        facts={[
          [
            t('billRuns.source'),
            t(run.scheduled ? 'billRuns.scheduled' : `billRuns.kinds.${run.kind}`),
          ],
          [t('billRuns.started'), formatFullMoment(run.startedAt)],
          [t('bills.fields.dueDate'), formatDay(run.dueDate)],
          [t('billRuns.issued'), inWords(issued)],
          [t('billRuns.voided'), ended && inWords(voided)],
          [t('billRuns.spared'), ended && spared.count > 0 && inWords(spared)],
          [t('bills.fields.voidReason'), run.voidReason],
        ]}
      />
      <SkippedPanel skipped={run.skipped} />
    </>
  );
}

function RunAction({ run }: { run: BillRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: runId, estateId, kind, planId, title, period, status } = run;

  function runAgain() {
    if (planId) navigation.navigate('RunPlan', { planId, period: period ?? undefined });
    else if (kind === 'sheet')
      navigation.navigate('BillsFromSheet', { title, period: period ?? undefined });
    else navigation.navigate('BillMany', { title, replaces: runId });
  }

  if (status === 'void')
    return <Button icon="replay" label={t('billRuns.again')} onPress={runAgain} />;
  if (!canMove(runStatuses, status, 'voiding')) return null;
  return (
    <ReasonButton
      words={t('billRuns.void', { returnObjects: true })}
      rule={voidReason}
      onConfirm={(reason) => call('bills', 'voidRun', { estateId, runId, reason })}
    />
  );
}

export function BillRunScreen({ route }: ScreenProps<'BillRun'>) {
  const { t } = useTranslation();
  const live = useLive(billRunById(route.params.runId));
  return (
    <Page title={t('billRuns.run')} footer={live.data && <RunAction run={live.data} />}>
      <Loaded live={live}>{(run) => <RunDetails run={run} />}</Loaded>
    </Page>
  );
}
