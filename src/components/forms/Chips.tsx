import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../Icon';
import type { Option } from '../modals/OptionSheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useTargetClass } from '../tones';
import { Labelled, type FieldProps } from './Labelled';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  on: boolean;
  onPress: () => void;
}

export function Chip({ label, role, on, onPress }: ChipProps) {
  return (
    <Tappable
      role={role}
      aria-checked={on}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-[14px] border border-line px-3 active:opacity-70 ${useTargetClass()} ${on ? 'bg-filled' : 'bg-accent-tint'}`}
    >
      {role === 'checkbox' && (
        <Icon
          name={on ? 'check-box' : 'check-box-outline-blank'}
          tone={on ? 'white' : 'muted'}
          size={16}
        />
      )}
      <Text variant="label" tone={on ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few, all in view. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          on={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChipsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Input, Output> & Pick<Props<unknown>, 'options'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
