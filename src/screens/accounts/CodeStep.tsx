import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInCode } from '../../../domain/accounts';
import { typedCode } from '../../../domain/contracts/accounts';
import { secondMs } from '../../../domain/dates';
import { formatPhone } from '../../../domain/phone';
import { Button, type ButtonProps } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { sendCode } from '../../services/accounts';

const schema = z.object({ code: typedCode });

interface Props {
  phone: string;
  action: Pick<ButtonProps, 'label' | 'kind'>;
  onCode: (code: string) => Promise<unknown>;
}

/** Takes the code that was just sent to a number. */
export function CodeStep({ phone, action, onCode }: Props) {
  const { t } = useTranslation();
  const { control, submit, reset } = useSchemaForm(schema, { code: '' });
  const now = useNow(secondMs);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft = Math.ceil((signInCode.resendMs - Math.max(now - sentAt, 0)) / secondMs);

  const enter = submit(({ code }) => onCode(code));

  async function resend() {
    await sendCode(phone);
    setSentAt(Date.now());
    reset();
  }

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('accounts.code')}
        hint={t('accounts.codeSent', { phone: formatPhone(phone) })}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={enter}
      />
      <FormError control={control} />
      <Button {...action} onPress={enter} />
      <Button
        kind="soft"
        disabled={secondsLeft > 0}
        label={
          secondsLeft > 0 ? t('accounts.resendIn', { count: secondsLeft }) : t('accounts.resend')
        }
        onPress={resend}
      />
    </>
  );
}
