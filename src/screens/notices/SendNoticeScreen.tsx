import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noticeFields } from '../../../domain/contracts/notices';
import { audienceKinds } from '../../../domain/notices';
import { CheckChipsField } from '../../components/forms/CheckChipsField';
import { ChipsField } from '../../components/forms/Chips';
import { HouseholdField } from '../../components/forms/HouseholdField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatAddress } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTable';
import { call, newId } from '../../services/call';
import { householdById } from '../../services/households';
import { formatBuildings } from './audience';

export function SendNoticeScreen({ navigation }: ScreenProps<'SendNotice'>) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { estateId } = useWorkplace();
  const buildings = useBuildingOptions(estateId);
  const [noticeId] = useState(newId);
  const { control, submit } = useSchemaForm(noticeFields, {
    to: 'estate',
    buildings: [],
    householdId: null,
    title: '',
    body: '',
  });
  const leave = useLeaveGuard(control);
  const [to, householdId] = useWatch({ control, name: ['to', 'householdId'] });
  const household = useLive(householdId ? householdById(householdId) : null).data;

  const send = submit(async (notice) => {
    const audience = {
      estate: t('notices.audiences.estate'),
      buildings: formatBuildings(notice.buildings),
      household: household ? formatAddress(household) : t('notices.audiences.household'),
    }[notice.to];
    const question = {
      title: t('notices.send.confirmTitle'),
      body: t('notices.send.confirmBody', { title: notice.title, audience }),
      action: t('notices.send.submit'),
    };
    if (!(await confirm(question))) return;
    await call('notices', 'send', { ...notice, estateId, noticeId });
    toast(t('notices.send.done'));
    leave(() => navigation.replace('OfficeNotice', { noticeId }));
  });

  return (
    <Page
      title={t('notices.send.title')}
      footer={<SubmitBar control={control} label={t('notices.send.submit')} onPress={send} />}
    >
      <Panel>
        <ChipsField
          control={control}
          name="to"
          label={t('notices.fields.to')}
          options={audienceKinds.map((value) => ({
            value,
            label: t(`notices.audiences.${value}`),
          }))}
        />
        {to === 'buildings' && (
          <CheckChipsField
            control={control}
            name="buildings"
            label={t('notices.fields.buildings')}
            options={buildings}
          />
        )}
        {to === 'household' && (
          <HouseholdField control={control} name="householdId" label={t('households.household')} />
        )}
      </Panel>
      <Panel>
        <TextField control={control} name="title" label={t('notices.fields.title')} />
        <TextField control={control} name="body" label={t('notices.fields.body')} multiline />
      </Panel>
    </Page>
  );
}
