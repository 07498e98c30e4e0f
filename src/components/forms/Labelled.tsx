import type { PropsWithChildren } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RefusalCode } from '../../../domain/errors';
import { Text } from '../Text';

/** What every field of a `useSchemaForm` form takes. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

/** The words for a field's error. A schema's message is a refusal code; the server's is worded. */
export function useErrorText(error: Partial<Pick<FieldError, 'type' | 'message'>> | undefined) {
  const { t } = useTranslation();
  if (!error?.message || error.type === 'worded') return error?.message;
  const key = `refusals.${error.message as RefusalCode}` as const;
  return t([key, 'refusals.invalidInput']);
}

interface Props {
  label: string;
  hint?: string;
  error?: FieldError;
}

/** A control with its label above, and its hint or error below. */
export function Labelled({ label, hint, error, children }: PropsWithChildren<Props>) {
  const errorText = useErrorText(error);
  return (
    <View className="gap-1.5">
      <Text variant="label" tone="muted" className="px-1">
        {label}
      </Text>
      {children}
      {errorText ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="bad" className="px-1">
          {errorText}
        </Text>
      ) : null}
      {hint && !errorText ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
