import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { duties } from '../../../../domain/access';
import { appointment } from '../../../../domain/contracts/households';
import { formatPhone } from '../../../../domain/phone';
import type { Colleague } from '../../../../domain/team';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { ChipsField } from '../../../components/forms/Chips';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { currentLanguage } from '../../../i18n';
import { call } from '../../../services/call';

interface Props {
  /** Left out to appoint someone new. */
  colleague?: Colleague;
  onChanged: () => void;
  onClose: () => void;
}

export function ColleagueSheet({ colleague, onChanged, onClose }: Props) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { estateId } = useWorkplace();
  const { control, submit } = useSchemaForm(appointment, {
    phone: colleague?.phone ?? '',
    duty: colleague?.duty ?? 'clerk',
  });
  const chosenDuty = useWatch({ control, name: 'duty' });

  function finish(message: string) {
    onChanged();
    onClose();
    toast(message);
  }

  const appoint = submit(async ({ phone, duty }) => {
    if (duty === colleague?.duty) return onClose();
    const words = {
      name: colleague?.nickname ?? formatPhone(phone),
      duty: t(`console.roles.${duty}`),
    };
    const question = {
      title: t('team.appointTitle', words),
      body: t(`team.duties.${duty}`),
      action: t('team.appoint'),
    };
    if (!(await confirm(question))) return;
    await call('households', 'appoint', { estateId, phone, duty, language: currentLanguage() });
    finish(t('team.appointed', words));
  });

  async function dismiss({ id: userId, nickname: name }: Colleague) {
    const question = { title: t('team.dismissTitle', { name }), body: t('team.dismissBody') };
    if (!(await confirm({ ...question, action: t('households.members.remove'), danger: true })))
      return;
    await call('households', 'dismiss', { estateId, userId });
    finish(t('households.members.removed', { name }));
  }

  return (
    <Sheet title={colleague?.nickname ?? t('team.add')} onClose={onClose}>
      {colleague ? (
        <Facts facts={[[t('team.phone'), formatPhone(colleague.phone)]]} />
      ) : (
        <TextField
          control={control}
          name="phone"
          label={t('team.phone')}
          hint={t('team.phoneHint')}
          inputMode="tel"
          onSubmitEditing={appoint}
        />
      )}
      <ChipsField
        control={control}
        name="duty"
        label={t('team.duty')}
        hint={t(`team.duties.${chosenDuty}`)}
        options={duties.map((value) => ({ value, label: t(`console.roles.${value}`) }))}
      />
      <FormError control={control} />
      <Button
        needsNetwork
        label={t(colleague ? 'common.save' : 'team.appoint')}
        onPress={appoint}
      />
      {colleague && (
        <Button
          kind="softDanger"
          needsNetwork
          label={t('team.dismiss')}
          onPress={() => dismiss(colleague)}
        />
      )}
    </Sheet>
  );
}
