import { useTranslation } from 'react-i18next';
import { estateSettings } from '../../../../domain/contracts/households';
import type { Estate } from '../../../../domain/households';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Panel, SectionTitle } from '../../../components/Panel';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useLive } from '../../../hooks/useLive';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call } from '../../../services/call';
import { estateById } from '../../../services/households';

function SettingsForm({ id: estateId, name, city, officePhone, officeHours }: Estate) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { control, submit, reset } = useSchemaForm(estateSettings, {
    name,
    city,
    officePhone,
    officeHours,
  });
  useLeaveGuard(control);

  const save = submit(async (settings) => {
    await call('households', 'editEstate', { estateId, ...settings });
    reset(settings);
    toast(t('common.saved'));
  });

  return (
    <>
      <Panel>
        <TextField
          control={control}
          name="name"
          label={t('team.settings.name')}
          hint={t('team.settings.nameHint')}
        />
        <TextField control={control} name="city" label={t('auditLog.labels.city')} />
      </Panel>
      <SectionTitle>{t('team.settings.contact')}</SectionTitle>
      <Panel>
        <TextField
          control={control}
          name="officePhone"
          label={t('auditLog.labels.officePhone')}
          inputMode="tel"
        />
        <TextField
          control={control}
          name="officeHours"
          label={t('auditLog.labels.officeHours')}
          hint={t('team.settings.hoursHint')}
          onSubmitEditing={save}
        />
      </Panel>
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
    </>
  );
}

export function EstateSettingsScreen() {
  const { t } = useTranslation();
  // A form filled from the mirror would save old values over a colleague's newer ones.
  const estate = useLive({ ...estateById(useWorkplace().estateId), mirrored: false });
  return (
    <Page title={t('team.settings.title')}>
      <Loaded live={estate}>{(settings) => <SettingsForm {...settings} />}</Loaded>
    </Page>
  );
}
