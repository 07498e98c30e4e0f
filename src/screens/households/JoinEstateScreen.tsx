import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { households } from '../../../domain/contracts/households';
import { sortNaturally } from '../../../domain/households';
import { Button } from '../../components/Button';
import { ChipsField } from '../../components/forms/Chips';
import { Labelled } from '../../components/forms/Labelled';
import { SelectField } from '../../components/forms/Select';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/feedback';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { call } from '../../services/call';
import { buildingOf } from '../../services/households';
import { EstatePicker } from './EstatePicker';
import { useRelationOptions } from './useRelationOptions';

const blank = {
  estateId: '',
  building: '',
  unit: '',
  code: '',
  applicantName: '',
  relation: 'owner',
} as const;

export function JoinEstateScreen({
  navigation,
  route: { params: invite },
}: ScreenProps<'JoinEstate'>) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { control, submit, setValue } = useSchemaForm(households.join.input, blank);
  const leave = useLeaveGuard(control);
  const estate = useController({ control, name: 'estateId' });
  const [estateId, building] = useWatch({ control, name: ['estateId', 'building'] });
  const buildings = useBuildingOptions(estateId);
  const units = useLive(estateId && building ? buildingOf(estateId, building) : null).data?.units;

  useEffect(() => {
    for (const field of ['estateId', 'building', 'unit', 'code'] as const) {
      if (invite?.[field]) setValue(field, invite[field], { shouldValidate: true });
    }
  }, [invite, setValue]);

  function chooseEstate(chosen: string) {
    estate.field.onChange(chosen);
    setValue('building', '');
    setValue('unit', '');
  }

  const apply = submit(async (application) => {
    await call('households', 'join', application);
    toast(t('households.join.sent'));
    leave(() => navigation.popTo('Tabs', { screen: 'Home' }));
  });

  return (
    <Page
      title={t('households.join.title')}
      footer={<SubmitBar control={control} label={t('households.join.submit')} onPress={apply} />}
    >
      <Text tone="muted" className="px-1">
        {t('households.join.intro')}
      </Text>
      <Button
        kind="soft"
        icon="qr-code-scanner"
        label={t('households.join.scan')}
        onPress={() => navigation.navigate('Scan')}
      />
      <Panel>
        <Labelled label={t('households.estate')} error={estate.fieldState.error}>
          <EstatePicker
            value={estateId}
            onChange={chooseEstate}
            invalid={estate.fieldState.invalid}
          />
        </Labelled>
        <SelectField
          control={control}
          name="building"
          label={t('households.building')}
          options={buildings}
          disabled={buildings.length === 0}
          onChanged={() => setValue('unit', '')}
        />
        <SelectField
          control={control}
          name="unit"
          label={t('households.unit')}
          options={sortNaturally(units ?? []).map((unit) => ({ value: unit, label: unit }))}
          disabled={!units}
        />
        <TextField
          control={control}
          name="code"
          label={t('households.join.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </Panel>
      <Panel>
        <TextField
          control={control}
          name="applicantName"
          label={t('households.join.name')}
          hint={t('households.join.nameHint')}
          autoComplete="name"
        />
        <ChipsField
          control={control}
          name="relation"
          label={t('households.join.relation')}
          options={useRelationOptions()}
        />
      </Panel>
    </Page>
  );
}
