import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type Option } from '../modals/OptionSheet';
import { Labelled, type FieldProps } from './Labelled';
import { PickerBox } from './PickerBox';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  invalid?: boolean;
  disabled?: boolean;
}

export function Select<Value>({ options, value, onChange, ...box }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerBox {...box} shown={shown} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={box.label}
          options={options}
          chosen={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface SelectFieldProps extends Pick<Props<unknown>, 'options' | 'disabled'> {
  /** Called after a different option was chosen. */
  onChanged?: () => void;
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChanged,
  ...select
}: FieldProps<Input, Output> & SelectFieldProps) {
  const { field, fieldState } = useController({ control, name });

  function choose(value: unknown) {
    if (value === field.value) return;
    field.onChange(value);
    onChanged?.();
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <Select
        {...select}
        label={label}
        value={field.value}
        onChange={choose}
        invalid={fieldState.invalid}
      />
    </Labelled>
  );
}
