import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../Message';

/** Why a form was not saved, when the cause is not one field. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner icon="error-outline" tone="bad" text={message} /> : null;
}
