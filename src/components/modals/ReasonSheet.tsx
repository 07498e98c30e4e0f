import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../Button';
import { FormError } from '../forms/FormError';
import { TextField } from '../forms/TextField';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  action: string;
  /** The contract's rule for the reason. */
  rule: z.ZodType<string, string>;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms something that cannot be undone, and takes the reason for it. */
export function ReasonSheet({ title, body, action, rule, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const { control, submit } = useSchemaForm(z.object({ reason: rule }), { reason: '' });
  const label = t('common.reason');

  const confirm = submit(async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{body}</Text>
      <TextField
        control={control}
        name="reason"
        label={rule.safeParse('').success ? t('common.optional', { label }) : label}
      />
      <FormError control={control} />
      <Button kind="danger" needsNetwork label={action} onPress={confirm} />
    </Sheet>
  );
}
