import type { Control, FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../Button';
import { FormError } from './FormError';

/** A page's footer: the button that sends its form, under the reason that it last failed. */
export function SubmitBar<Input extends FieldValues, Output>({
  control,
  ...button
}: ButtonProps & { control: Control<Input, unknown, Output> }) {
  return (
    <>
      <FormError control={control} />
      <Button needsNetwork {...button} />
    </>
  );
}
