import { useController, type FieldValues } from 'react-hook-form';
import { dayOf, startOf } from '../../../domain/dates';
import { ClockBox } from './ClockBox';
import { Labelled, type FieldProps } from './Labelled';

export interface ClockBoxProps {
  /** Which part of the instant it changes. */
  mode: 'date' | 'time';
  label: string;
  value: number;
  onChange: (ms: number) => void;
  invalid?: boolean;
}

/** A field whose value is a `Day`. */
export function DayField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <ClockBox
        mode="date"
        label={label}
        value={startOf(field.value)}
        onChange={(ms) => field.onChange(dayOf(ms))}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}
