import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggled } from '../../../components/forms/CheckRow';
import { Chip } from '../../../components/forms/Chips';
import { Labelled, type FieldProps } from '../../../components/forms/Labelled';
import { useWorkplace } from '../../../context/place';
import { useBuildingOptions } from '../../../hooks/useBuildingOptions';

/** Picks some buildings. None stands for the whole estate. */
export function BuildingsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const options = useBuildingOptions(useWorkplace().estateId);
  const chosen: string[] = field.value;
  return (
    <Labelled label={label} error={fieldState.error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label={t('billRuns.scopes.estate')}
          on={chosen.length === 0}
          onPress={() => field.onChange([])}
        />
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            on={chosen.includes(option.value)}
            onPress={() => field.onChange(toggled(chosen, option.value))}
          />
        ))}
      </View>
    </Labelled>
  );
}
