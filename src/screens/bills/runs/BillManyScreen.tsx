import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usualDaysToPay } from '../../../../domain/bills';
import { temporaryRunFields } from '../../../../domain/contracts/billRuns';
import { addDays, dayOf } from '../../../../domain/dates';
import { typedYuan } from '../../../../domain/fields';
import { Chips } from '../../../components/forms/Chips';
import { DayField } from '../../../components/forms/DateFields';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { TextField } from '../../../components/forms/TextField';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routeTable';
import { blankItem, ItemsField, namingSoleItem } from '../ItemsField';
import { BuildingsField } from './BuildingsField';
import { HouseholdsField } from './HouseholdsField';
import { useRunPreview } from './useRunPreview';

const schema = namingSoleItem(temporaryRunFields(typedYuan));

export function BillManyScreen({ route }: ScreenProps<'BillMany'>) {
  const { t } = useTranslation();
  const { title = '', replaces = null } = route.params ?? {};
  const { control, setValue, submit } = useSchemaForm(schema, {
    title,
    dueDate: addDays(dayOf(useNow()), usualDaysToPay),
    items: [blankItem],
    buildings: [],
    householdIds: null,
  });
  const preview = useRunPreview(useLeaveGuard(control));
  const byHousehold = useWatch({ control, name: 'householdIds' }) !== null;

  return (
    <Page
      title={t('billRuns.ways.temporary.title')}
      footer={
        <SubmitBar
          control={control}
          label={t('billRuns.preview.action')}
          onPress={submit((fields) => preview.show({ kind: 'temporary', ...fields, replaces }))}
        />
      }
    >
      <Panel>
        <Chips
          label={t('billRuns.scope')}
          options={[
            { value: false, label: t('billRuns.scopes.byBuilding') },
            { value: true, label: t('billRuns.scopes.byHousehold') },
          ]}
          value={byHousehold}
          onChange={(wanted) =>
            wanted !== byHousehold && setValue('householdIds', wanted ? [] : null)
          }
        />
        {byHousehold ? (
          <HouseholdsField control={control} name="householdIds" label={t('billRuns.scope')} />
        ) : (
          <BuildingsField control={control} name="buildings" label={t('billRuns.scope')} />
        )}
      </Panel>
      <Panel>
        <TextField control={control} name="title" label={t('bills.fields.title')} />
        <DayField control={control} name="dueDate" label={t('bills.fields.dueDate')} />
      </Panel>
      <ItemsField control={control} title={t('billRuns.itemsForEach')} />
      {preview.sheet}
    </Page>
  );
}
