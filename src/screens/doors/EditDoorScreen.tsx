import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { doorFields } from '../../../domain/contracts/doors';
import { doorLimits, type Door } from '../../../domain/doors';
import { everyBuilding } from '../../../domain/notices';
import { defaultThresholdDbm } from '../../../domain/proximity';
import { CheckChipsField } from '../../components/forms/CheckChipsField';
import { SelectField } from '../../components/forms/Select';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Toggle } from '../../components/forms/Toggle';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { UnloadedPage } from '../../components/UnloadedPage';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';
import { useCopy } from '../../hooks/useCopy';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routeTable';
import { call, newId } from '../../services/call';
import { doorById } from '../../services/doors';
import { formatThreshold } from './wording';

const { weakestDbm, strongestDbm } = doorLimits;
const thresholds = Array.from({ length: strongestDbm - weakestDbm + 1 }, (_, step) => ({
  value: strongestDbm - step,
  label: formatThreshold(strongestDbm - step),
}));

function DoorLinks({ doorId }: { doorId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copy = useCopy();
  return (
    <>
      <Row
        icon="history"
        title={t('doors.events.title')}
        onPress={() => navigation.navigate('DoorEvents', { doorId })}
      />
      <Row
        icon="content-copy"
        title={t('doors.office.copyId')}
        detail={t('doors.office.copyIdHint')}
        onPress={() => copy(doorId)}
      />
    </>
  );
}

function DoorForm({ door }: { door?: Door }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const { estateId } = useWorkplace();
  const buildings = useBuildingOptions(estateId);
  const [doorId] = useState(door?.id ?? newId);
  const { control, submit } = useSchemaForm(doorFields, {
    name: door?.name ?? '',
    buildings: door?.buildings ?? [],
    beaconId: door?.beaconId ?? '',
    thresholdDbm: door?.thresholdDbm ?? defaultThresholdDbm,
    inUse: door?.inUse ?? true,
  });
  const leave = useLeaveGuard(control);

  const save = submit(async (fields) => {
    await call('doors', 'save', { ...fields, estateId, doorId });
    toast(t('common.saved'));
    leave(navigation.goBack);
  });

  return (
    <Page
      title={t(door ? 'doors.office.edit' : 'doors.office.add')}
      footer={<SubmitBar control={control} label={t('common.save')} onPress={save} />}
    >
      <Panel>
        <TextField control={control} name="name" label={t('doors.fields.name')} />
        <CheckChipsField
          control={control}
          name="buildings"
          label={t('doors.fields.buildings')}
          all={everyBuilding}
          options={[{ value: everyBuilding, label: t('doors.office.everyBuilding') }, ...buildings]}
        />
        <Controller
          control={control}
          name="inUse"
          render={({ field }) => (
            <Toggle label={t('doors.fields.inUse')} on={field.value} onChange={field.onChange} />
          )}
        />
      </Panel>
      <SectionTitle>{t('doors.auto.name')}</SectionTitle>
      <Panel>
        <TextField
          control={control}
          name="beaconId"
          label={t('common.optional', { label: t('doors.fields.beacon') })}
          hint={t('doors.fields.beaconHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SelectField
          control={control}
          name="thresholdDbm"
          label={t('doors.fields.threshold')}
          hint={t('doors.fields.thresholdHint', { usual: formatThreshold(defaultThresholdDbm) })}
          options={thresholds}
        />
      </Panel>
      {door && <DoorLinks doorId={door.id} />}
    </Page>
  );
}

export function EditDoorScreen({ route }: ScreenProps<'EditDoor'>) {
  const { t } = useTranslation();
  const doorId = route.params?.doorId;
  const live = useLive(doorId ? doorById(doorId) : null);
  if (!doorId) return <DoorForm />;
  if (live.data) return <DoorForm key={doorId} door={live.data} />;
  return <UnloadedPage title={t('doors.office.edit')} live={live} />;
}
