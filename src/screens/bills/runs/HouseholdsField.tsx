import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { toggled } from '../../../components/forms/CheckRow';
import { HouseholdChoices } from '../../../components/forms/HouseholdField';
import { Labelled, type FieldProps } from '../../../components/forms/Labelled';
import { PickerBox } from '../../../components/forms/PickerBox';
import { Sheet } from '../../../components/modals/Sheet';

/** Picks several of the estate's households. The value is their ids. */
export function HouseholdsField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: string[] = field.value ?? [];
  const counted = t('billRuns.households', { count: chosen.length });

  return (
    <Labelled label={label} error={fieldState.error}>
      <PickerBox
        label={label}
        shown={chosen.length > 0 ? counted : undefined}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <HouseholdChoices
            ticked={chosen}
            onChoose={(id) => field.onChange(toggled(chosen, id))}
          />
          <Button label={`${t('common.done')} · ${counted}`} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </Labelled>
  );
}
