import { useTranslation } from 'react-i18next';
import { appointmentFields } from '../../../../domain/contracts/shop';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { currentLanguage } from '../../../i18n';
import { call } from '../../../services/call';

interface Props {
  /** Those of a merchant who is coming back. */
  name?: string;
  phone?: string;
  onClose: () => void;
}

export function AppointMerchantSheet({ name = '', phone = '', onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const { control, submit } = useSchemaForm(appointmentFields, { name, phone });

  const appoint = submit(async (typed) => {
    await call('shop', 'appointMerchant', { ...typed, estateId, language: currentLanguage() });
    onClose();
    toast(t('merchants.appointed', { name: typed.name }));
  });

  return (
    <Sheet title={t('merchants.appoint')} onClose={onClose}>
      <TextField control={control} name="name" label={t('shop.fields.shopName')} />
      <TextField
        control={control}
        name="phone"
        label={t('shop.fields.signInPhone')}
        hint={t('merchants.phoneHint')}
        inputMode="tel"
        onSubmitEditing={appoint}
      />
      <FormError control={control} />
      <Button needsNetwork label={t('merchants.confirm')} onPress={appoint} />
    </Sheet>
  );
}
