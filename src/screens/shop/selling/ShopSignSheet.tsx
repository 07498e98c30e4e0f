import { useTranslation } from 'react-i18next';
import { shopFields } from '../../../../domain/contracts/shop';
import { formatPhone } from '../../../../domain/phone';
import type { Merchant } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call } from '../../../services/call';

export function ShopSignSheet({ merchant, onClose }: { merchant: Merchant; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { control, submit } = useSchemaForm(shopFields, {
    name: merchant.name,
    servicePhone: formatPhone(merchant.servicePhone),
  });

  const save = submit(async (sign) => {
    await call('shop', 'describeShop', { ...sign, estateId: merchant.estateId });
    onClose();
    toast(t('common.saved'));
  });

  return (
    <Sheet title={t('selling.sign')} onClose={onClose}>
      <TextField control={control} name="name" label={t('shop.fields.shopName')} />
      <TextField
        control={control}
        name="servicePhone"
        label={t('common.optional', { label: t('shop.fields.servicePhone') })}
        hint={t('selling.servicePhoneHint')}
        inputMode="tel"
      />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
