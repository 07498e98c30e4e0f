import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Labelled, type FieldProps } from './Labelled';
import { TextBox } from './TextBox';

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Input, Output> & TextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextBox
        ref={ref}
        label={label}
        invalid={invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        className={input.multiline ? 'h-36' : ''}
        {...input}
      />
    </Labelled>
  );
}
