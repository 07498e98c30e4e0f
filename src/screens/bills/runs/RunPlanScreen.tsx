import { useTranslation } from 'react-i18next';
import { planRunFields } from '../../../../domain/contracts/billRuns';
import { addDays, addMonths, dayOf } from '../../../../domain/dates';
import { monthsIn, periodLabel, periodOf, type FeePlan } from '../../../../domain/feePlans';
import { Button } from '../../../components/Button';
import { DayField } from '../../../components/forms/DateFields';
import { FormError } from '../../../components/forms/FormError';
import { SelectField } from '../../../components/forms/Select';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Panel, SectionTitle } from '../../../components/Panel';
import { Summary } from '../../../components/Summary';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatMonth } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { feePlanById } from '../../../services/billRuns';
import { planRow } from './runRow';
import { useRunPreview } from './useRunPreview';

function RunForm({
  plan: { id: planId, cycle, daysToPay },
  wanted,
}: {
  plan: FeePlan;
  wanted?: string;
}) {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const period = periodOf(cycle, today);
  const { control, submit } = useSchemaForm(planRunFields, {
    planId,
    period: wanted ?? period,
    dueDate: addDays(today, daysToPay),
  });
  const preview = useRunPreview();
  // The next period, this one, and the eleven before it.
  const periods = Array.from({ length: 13 }, (_, index) =>
    addMonths(period, (1 - index) * monthsIn[cycle]),
  ).map((value) => ({
    value,
    label: cycle === 'monthly' ? formatMonth(value) : periodLabel(cycle, value),
  }));

  return (
    <>
      <SectionTitle>{t('billRuns.plan.runNow')}</SectionTitle>
      <Panel>
        <SelectField
          control={control}
          name="period"
          label={t('bills.fields.period')}
          hint={t('billRuns.plan.onceHint')}
          options={periods}
        />
        <DayField control={control} name="dueDate" label={t('bills.fields.dueDate')} />
      </Panel>
      <FormError control={control} />
      <Button
        needsNetwork
        label={t('billRuns.preview.action')}
        onPress={submit((fields) => preview.show({ kind: 'plan', ...fields }))}
      />
      {preview.sheet}
    </>
  );
}

export function RunPlanScreen({ navigation, route }: ScreenProps<'RunPlan'>) {
  const { t } = useTranslation();
  const { planId, period } = route.params;
  const live = useLive(feePlanById(planId));
  const edit = () => navigation.navigate('FeePlan', { planId });

  return (
    <Page
      title={t('billRuns.kinds.plan')}
      actions={live.data ? [{ icon: 'edit', label: t('billRuns.plan.edit'), onPress: edit }] : []}
    >
      <Loaded live={live}>
        {(plan) => (
          <>
            <Summary {...planRow(plan)} />
            <RunForm key={plan.daysToPay} plan={plan} wanted={period} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
