import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Refusal } from '../../../domain/errors';
import { typedPhone } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendCode } from '../../services/accounts';

const schema = z.object({ phone: typedPhone });

/** Takes a phone number and has a code sent to it. */
export function PhoneStep({ hint, onSent }: { hint: string; onSent: (phone: string) => void }) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm(schema, { phone: '' });
  // Someone who left the app to read the text may be back here with a code that still works.
  const [mayHaveCode, setMayHaveCode] = useState(false);

  const send = submit(async ({ phone }) => {
    await sendCode(phone).catch((error: unknown) => {
      setMayHaveCode(error instanceof Refusal && error.code === 'tooOften');
      throw error;
    });
    onSent(phone);
  });

  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('accounts.phone')}
        hint={hint}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={send}
      />
      <FormError control={control} />
      <Button label={t('accounts.sendCode')} onPress={send} />
      {mayHaveCode && (
        <Button
          kind="soft"
          label={t('accounts.haveCode')}
          onPress={submit(({ phone }) => onSent(phone))}
        />
      )}
    </>
  );
}
