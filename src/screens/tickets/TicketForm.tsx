import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ticketFields } from '../../../domain/contracts/tickets';
import { ticketCategories, ticketLimits, type Side } from '../../../domain/tickets';
import { attachments, AttachmentsField } from '../../components/forms/AttachmentsField';
import { ChipsField } from '../../components/forms/Chips';
import { HouseholdField } from '../../components/forms/HouseholdField';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { call, newId } from '../../services/call';
import { sides } from './sides';

const schema = ticketFields.extend({ photos: attachments });

interface Props {
  side: Side;
  estateId: string;
  householdId?: string;
  /** From a link, so it may be anything. */
  category?: string;
}

export function TicketForm({ side, estateId, householdId = '', category }: Props) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const [ticketId] = useState(newId);
  const { control, submit } = useSchemaForm(schema, {
    householdId,
    category: ticketCategories.find((known) => known === category) ?? 'repair',
    text: '',
    photos: [],
  });
  const leave = useLeaveGuard(control);

  const send = submit(async ({ photos, ...fields }) => {
    const photoIds = photos.map(({ id }) => id);
    await call('tickets', sides[side].open, { ...fields, estateId, ticketId, photoIds });
    toast(t(`tickets.form.${side}.done`));
    leave(() => navigation.dispatch(StackActions.replace(sides[side].route, { ticketId })));
  });

  return (
    <Page
      title={t('tickets.new')}
      footer={<SubmitBar control={control} label={t('tickets.form.submit')} onPress={send} />}
    >
      <Panel>
        {side === 'office' && (
          <HouseholdField control={control} name="householdId" label={t('households.household')} />
        )}
        <ChipsField
          control={control}
          name="category"
          label={t('tickets.category')}
          options={ticketCategories.map((value) => ({
            value,
            label: t(`tickets.categories.${value}`),
          }))}
        />
        <TextField
          multiline
          control={control}
          name="text"
          label={t('tickets.form.text')}
          hint={t(`tickets.form.${side}.hint`)}
        />
        <AttachmentsField
          control={control}
          name="photos"
          label={t('tickets.form.photos', { max: ticketLimits.photos })}
          purpose="ticket"
          max={ticketLimits.photos}
        />
      </Panel>
    </Page>
  );
}
