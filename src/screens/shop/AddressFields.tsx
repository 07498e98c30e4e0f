import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { useLive } from '../../hooks/useLive';
import { userById } from '../../services/accounts';
import { useUid } from '../../stores/session';

interface Props<Input extends { address: string; phone: string }, Output> {
  control: Control<Input, unknown, Output>;
  addressHint?: string;
}

/** An address and a contact number. The buyer's own number is filled in only when they ask. */
export function AddressFields<Input extends { address: string; phone: string }, Output>({
  control,
  addressHint,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const user = useLive(userById(useUid())).data;
  const phone = useController({ control, name: 'phone' as Path<Input> }).field;
  return (
    <>
      <TextField
        control={control}
        name={'address' as Path<Input>}
        label={t('shop.fields.address')}
        hint={addressHint}
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name={phone.name}
        label={t('common.optional', { label: t('shop.fields.phone') })}
        hint={t('shop.checkout.phoneHint')}
        inputMode="tel"
      />
      {user && !phone.value && (
        <Button
          kind="soft"
          icon="smartphone"
          label={t('shop.checkout.useMyNumber')}
          onPress={() => void phone.onChange(formatPhone(user.phone))}
        />
      )}
    </>
  );
}
