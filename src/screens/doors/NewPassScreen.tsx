import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passFields } from '../../../domain/contracts/doors';
import { opensFor } from '../../../domain/doors';
import { passLimits } from '../../../domain/passes';
import { CheckChipsField } from '../../components/forms/CheckChipsField';
import { ChipsField } from '../../components/forms/Chips';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useHome } from '../../context/place';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { call, newId } from '../../services/call';
import { myDoors } from '../../services/doors';
import { useAccess } from '../../stores/session';
import { doorOption } from './wording';

const hourChoices = [1, 2, 4, 8, 12, passLimits.hours];
const countChoices = [1, 2, 3, 4, 6, passLimits.uses];

export function NewPassScreen({ navigation }: ScreenProps<'NewPass'>) {
  const { t } = useTranslation();
  const { estateId, householdId, building } = useHome();
  const doors = useLive(myDoors(useAccess(), estateId));
  const [passId] = useState(newId);
  const { control, submit } = useSchemaForm(passFields, {
    label: '',
    doorIds: [],
    hours: 4,
    uses: 2,
  });
  const leave = useLeaveGuard(control);

  const issue = submit(async (terms) => {
    await call('doors', 'issuePass', { ...terms, householdId, passId });
    leave(() => navigation.replace('Pass', { passId }));
  });

  return (
    <Page
      title={t('doors.pass.new')}
      footer={<SubmitBar control={control} label={t('doors.pass.issue')} onPress={issue} />}
    >
      <Panel>
        <Loaded live={doors} rows={1}>
          {(list) => (
            <CheckChipsField
              control={control}
              name="doorIds"
              label={t('doors.pass.doors')}
              options={list.filter((door) => opensFor(door, [building])).map(doorOption)}
            />
          )}
        </Loaded>
        <ChipsField
          control={control}
          name="hours"
          label={t('doors.pass.hours')}
          options={hourChoices.map((count) => ({
            value: count,
            label: t('common.hours', { count }),
          }))}
        />
        <ChipsField
          control={control}
          name="uses"
          label={t('doors.pass.uses')}
          hint={t('doors.pass.usesHint')}
          options={countChoices.map((count) => ({
            value: count,
            label: t('doors.pass.useCount', { count }),
          }))}
        />
        <TextField
          control={control}
          name="label"
          label={t('common.optional', { label: t('doors.pass.label') })}
          hint={t('doors.pass.labelHint')}
        />
      </Panel>
    </Page>
  );
}
