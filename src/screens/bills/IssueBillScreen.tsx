import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { billTypes, usualDaysToPay } from '../../../domain/bills';
import { billFields } from '../../../domain/contracts/billFields';
import { addDays, dayOf, monthOf } from '../../../domain/dates';
import { typedYuan } from '../../../domain/fields';
import { formatYuan, sumFen } from '../../../domain/money';
import { ChipsField } from '../../components/forms/Chips';
import { DayField } from '../../components/forms/DateFields';
import { HouseholdField } from '../../components/forms/HouseholdField';
import { SelectField } from '../../components/forms/Select';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { call, newId } from '../../services/call';
import { blankItem, ItemsField, namingSoleItem } from './ItemsField';
import { periodsAround } from './periods';

const schema = namingSoleItem(billFields(typedYuan));

export function IssueBillScreen({ navigation, route }: ScreenProps<'IssueBill'>) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { estateId } = useWorkplace();
  const now = useNow();
  const [billId] = useState(newId);
  const { control, submit } = useSchemaForm(schema, {
    householdId: route.params?.householdId ?? '',
    type: 'regular',
    title: '',
    period: monthOf(now),
    dueDate: addDays(dayOf(now), usualDaysToPay),
    items: [blankItem],
  });
  const leave = useLeaveGuard(control);
  const regular = useWatch({ control, name: 'type' }) === 'regular';

  const issue = submit(async (bill) => {
    const title = t('bills.issue.confirmTitle', { amount: formatYuan(sumFen(bill.items)) });
    if (
      !(await confirm({
        title,
        body: t('bills.issue.confirmBody'),
        action: t('bills.issue.submit'),
      }))
    )
      return;
    await call('bills', 'issue', {
      ...bill,
      period: regular ? bill.period : null,
      estateId,
      billId,
    });
    toast(t('bills.issue.done'));
    leave(navigation.goBack);
  });

  return (
    <Page
      title={t('bills.issue.title')}
      footer={<SubmitBar control={control} label={t('bills.issue.submit')} onPress={issue} />}
    >
      <Panel>
        <HouseholdField control={control} name="householdId" label={t('households.household')} />
        <ChipsField
          control={control}
          name="type"
          label={t('bills.fields.type')}
          options={billTypes.map((value) => ({ value, label: t(`bills.types.${value}`) }))}
        />
        <TextField control={control} name="title" label={t('bills.fields.title')} />
        {regular && (
          <SelectField
            control={control}
            name="period"
            label={t('bills.fields.period')}
            options={periodsAround(now)}
          />
        )}
        <DayField control={control} name="dueDate" label={t('bills.fields.dueDate')} />
      </Panel>
      <ItemsField control={control} title={t('bills.fields.items')} />
    </Page>
  );
}
