import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { billLimits, billTypes } from '../../../domain/bills';
import { billFields } from '../../../domain/contracts/bills';
import { addDays, addMonths, dayOf, monthOf } from '../../../domain/dates';
import { typedYuan } from '../../../domain/fields';
import { formatYuan, sumFen } from '../../../domain/money';
import { Button } from '../../components/Button';
import { ChipsField } from '../../components/forms/Chips';
import { DayField } from '../../components/forms/DateFields';
import { FormError } from '../../components/forms/FormError';
import { HouseholdField } from '../../components/forms/HouseholdField';
import { SelectField } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatMonth } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call, newId } from '../../services/call';

const schema = billFields(typedYuan);
const blankItem = { name: '', amountFen: '' };
const daysToPay = 14;

/** Three months ahead, back to two years ago. */
const periodsAround = (now: number) =>
  Array.from({ length: 28 }, (_, index) => addMonths(monthOf(now), 3 - index)).map((value) => ({
    value,
    label: formatMonth(value),
  }));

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
    dueDate: addDays(dayOf(now), daysToPay),
    items: [blankItem],
  });
  const leave = useLeaveGuard(control);
  const items = useFieldArray({ control, name: 'items' });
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
      footer={
        <>
          <FormError control={control} />
          <Button needsNetwork label={t('bills.issue.submit')} onPress={issue} />
        </>
      }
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
      <SectionTitle>{t('bills.fields.items')}</SectionTitle>
      {items.fields.map(({ id }, index) => (
        <Panel key={id} className="flex-row flex-wrap">
          <View className="grow-[2] basis-36">
            <TextField
              control={control}
              name={`items.${index}.name`}
              label={t('bills.issue.itemName', { number: index + 1 })}
            />
          </View>
          <View className="grow basis-28">
            <TextField
              control={control}
              name={`items.${index}.amountFen`}
              label={t('bills.issue.itemAmount', { number: index + 1 })}
              inputMode="decimal"
            />
          </View>
          {items.fields.length > 1 && (
            <View className="justify-end">
              <IconButton
                icon="delete-outline"
                label={t('bills.issue.removeItem', { number: index + 1 })}
                onPress={() => items.remove(index)}
              />
            </View>
          )}
        </Panel>
      ))}
      <Button
        kind="soft"
        icon="add"
        disabled={items.fields.length >= billLimits.items}
        label={t('bills.issue.addItem')}
        onPress={() => items.append(blankItem)}
      />
    </Page>
  );
}
