import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { everyBuilding } from '../../../domain/notices';
import { Chip } from '../../components/forms/Chips';
import { Labelled, type FieldProps } from '../../components/forms/Labelled';
import { useWorkplace } from '../../context/place';
import { useBuildingOptions } from '../../hooks/useBuildingOptions';

/** A field for some of the estate's buildings. With `orAll`, it also offers the whole estate. */
export function BuildingChoice<Input extends FieldValues, Output>({
  control,
  name,
  label,
  orAll,
}: FieldProps<Input, Output> & { orAll?: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const chosen: string[] = field.value;
  const options = [
    ...(orAll ? [{ value: everyBuilding, label: t('notices.audiences.estate') }] : []),
    ...useBuildingOptions(useWorkplace().estateId),
  ];

  function toggled(value: string) {
    if (value === everyBuilding) return [value];
    const others = chosen.filter((each) => each !== value && each !== everyBuilding);
    return chosen.includes(value) ? others : [...others, value];
  }

  return (
    <Labelled label={label} error={fieldState.error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            on={chosen.includes(option.value)}
            onPress={() => field.onChange(toggled(option.value))}
          />
        ))}
      </View>
    </Labelled>
  );
}
