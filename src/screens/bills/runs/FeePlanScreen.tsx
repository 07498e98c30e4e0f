import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usualDaysToPay } from '../../../../domain/bills';
import { daysToPay, planFields } from '../../../../domain/contracts/billRuns';
import { dayOf } from '../../../../domain/dates';
import {
  feeBases,
  feeCycles,
  nextIssueDay,
  planLimits,
  type FeePlan,
} from '../../../../domain/feePlans';
import { typed, typedYuan } from '../../../../domain/fields';
import { plainYuan } from '../../../../domain/money';
import { ChipsField } from '../../../components/forms/Chips';
import { SelectField } from '../../../components/forms/Select';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { TextField } from '../../../components/forms/TextField';
import { Toggle } from '../../../components/forms/Toggle';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { UnloadedPage } from '../../../components/UnloadedPage';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatDay } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { feePlanById } from '../../../services/billRuns';
import { call, newId } from '../../../services/call';
import { BuildingsField } from './BuildingsField';

function parseDays(text: string) {
  const digits = /^(\d+)\s*(天|days?)?$/i.exec(text.normalize('NFKC'))?.[1];
  return digits ? Number(digits) : null;
}

const schema = planFields.extend({
  rateFen: typedYuan,
  daysToPay: typed(parseDays, 'badDaysToPay').pipe(daysToPay),
});

function PlanForm({ plan }: { plan?: FeePlan }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const navigation = useNavigation();
  const today = dayOf(useNow());
  const [planId] = useState(() => plan?.id ?? newId());
  const { control, setValue, submit } = useSchemaForm(schema, {
    title: '',
    basis: 'area',
    cycle: 'monthly',
    buildings: [],
    followsRoster: true,
    issueDay: null,
    ...plan,
    rateFen: plan ? plainYuan(plan.rateFen) : '',
    daysToPay: String(plan?.daysToPay ?? usualDaysToPay),
  });
  const leave = useLeaveGuard(control);
  const [basis, cycle, issueDay, followsRoster] = useWatch({
    control,
    name: ['basis', 'cycle', 'issueDay', 'followsRoster'],
  });
  const nextRun = nextIssueDay({ cycle, issueDay }, today);
  const issueDays = Array.from({ length: planLimits.issueDay }, (_, index) => ({
    value: index + 1,
    label: t(`billRuns.plan.issueDays.${cycle}`, { day: index + 1 }),
  }));

  const save = submit(async (fields) => {
    await call('bills', 'savePlan', { ...fields, estateId, planId });
    toast(t('common.saved'));
    leave(() => navigation.dispatch(StackActions.popTo('RunPlan', { planId }, { merge: true })));
  });

  async function remove() {
    await call('bills', 'deletePlan', { estateId, planId });
    leave(() => navigation.dispatch(StackActions.popTo('BillRuns')));
  }

  return (
    <Page
      title={t(plan ? 'billRuns.plan.edit' : 'billRuns.plan.new')}
      footer={<SubmitBar control={control} label={t('common.save')} onPress={save} />}
    >
      <Panel>
        <TextField
          control={control}
          name="title"
          label={t('bills.fields.title')}
          hint={t('billRuns.plan.titleHint')}
        />
        <ChipsField
          control={control}
          name="basis"
          label={t('billRuns.plan.basis')}
          options={feeBases.map((value) => ({ value, label: t(`billRuns.plan.bases.${value}`) }))}
        />
        <TextField
          control={control}
          name="rateFen"
          label={t(`billRuns.plan.rateLabels.${basis}`)}
          inputMode="decimal"
        />
        <ChipsField
          control={control}
          name="cycle"
          label={t('billRuns.plan.cycle')}
          hint={plan && t('refusals.cycleFrozen')}
          options={(plan ? [plan.cycle] : feeCycles).map((value) => ({
            value,
            label: t(`billRuns.plan.cycles.${value}`),
          }))}
        />
      </Panel>
      <Panel>
        <BuildingsField control={control} name="buildings" label={t('billRuns.scope')} />
        <Toggle
          label={t('billRuns.plan.followsRoster')}
          on={followsRoster}
          onChange={(on) => setValue('followsRoster', on, { shouldDirty: true })}
        />
        {followsRoster && <Text variant="caption">{t(`billRuns.plan.rosterHints.${basis}`)}</Text>}
      </Panel>
      <Panel>
        <SelectField
          control={control}
          name="issueDay"
          label={t('billRuns.plan.schedule')}
          hint={nextRun ? t('billRuns.plan.scheduleHint', { day: formatDay(nextRun) }) : undefined}
          options={[{ value: null, label: t('billRuns.plan.byHand') }, ...issueDays]}
        />
        <TextField
          control={control}
          name="daysToPay"
          label={t('billRuns.plan.daysToPay')}
          inputMode="numeric"
        />
      </Panel>
      {plan && (
        <ConfirmButton
          danger
          words={t('billRuns.plan.delete', { returnObjects: true })}
          onConfirm={remove}
        />
      )}
    </Page>
  );
}

export function FeePlanScreen({ route }: ScreenProps<'FeePlan'>) {
  const { t } = useTranslation();
  const planId = route.params?.planId;
  const live = useLive(planId ? feePlanById(planId) : null);
  if (!planId || live.data) return <PlanForm plan={live.data ?? undefined} />;
  return <UnloadedPage title={t('billRuns.plan.edit')} live={live} />;
}
