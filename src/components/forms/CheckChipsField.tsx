import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { Option } from '../modals/OptionSheet';
import { Chip } from './Chips';
import { Labelled, type FieldProps } from './Labelled';

interface Props {
  options: readonly Option<string>[];
  /** An option that stands for all the others, and so is never chosen with them. */
  all?: string;
  /** The label of a first chip, which stands for choosing none. */
  none?: string;
}

/** Picks any number of a few, all in view. */
export function CheckChipsField<Input extends FieldValues, Output>({
  options,
  all,
  none,
  ...props
}: FieldProps<Input, Output> & Props) {
  const { field, fieldState } = useController(props);
  const chosen: string[] = field.value;

  function toggle(value: string) {
    const others = chosen.filter((each) => each !== value && each !== all);
    if (chosen.includes(value)) field.onChange(others);
    else field.onChange(value === all ? [all] : [...others, value]);
  }

  return (
    <Labelled {...props} error={fieldState.error}>
      <View role="group" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {none ? (
          <Chip
            role="checkbox"
            label={none}
            on={chosen.length === 0}
            onPress={() => field.onChange([])}
          />
        ) : null}
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            on={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
