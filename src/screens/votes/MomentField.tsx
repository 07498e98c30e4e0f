import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockBox } from '../../components/forms/ClockBox';
import { Labelled, type FieldProps } from '../../components/forms/Labelled';

/** A field whose value is an instant, picked as a date and a time at the estate. */
export function MomentField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error}>
      <View className="flex-row flex-wrap gap-2">
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} className="grow basis-44">
            <ClockBox
              mode={mode}
              label={t(`votes.draft.${mode}`, { label })}
              value={field.value}
              onChange={field.onChange}
              invalid={fieldState.invalid}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}
