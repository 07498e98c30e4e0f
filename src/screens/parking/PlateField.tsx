import { useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { provinces, withProvince } from '../../../domain/plate';
import { Button } from '../../components/Button';
import { Chips } from '../../components/forms/Chips';
import { Labelled, type FieldProps } from '../../components/forms/Labelled';
import { TextBox } from '../../components/forms/TextBox';

const provinceOptions = provinces.map((value) => ({ value, label: value }));

/** A plate, with the provinces a tap away for those whose keyboard has no Chinese. */
export function PlateField<Input extends FieldValues, Output>({
  control,
  name,
  onSubmit,
}: Omit<FieldProps<Input, Output>, 'label'> & { onSubmit: () => unknown }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const box = useRef<TextInput>(null);
  const label = t('parking.plate.label');

  function toggleProvinces() {
    Keyboard.dismiss();
    setChoosing(!choosing);
  }

  function choose(province: string) {
    field.onChange(withProvince(province, field.value));
    setChoosing(false);
    box.current?.focus();
  }

  return (
    <Labelled label={label} hint={t('parking.plate.hint')} error={fieldState.error}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="soft"
          icon={choosing ? 'expand-less' : 'expand-more'}
          label={t('parking.plate.province')}
          onPress={toggleProvinces}
        />
        <TextBox
          ref={box}
          label={label}
          placeholder="京A12345"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={20}
          className="min-w-0 grow basis-36"
          invalid={fieldState.invalid}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onSubmitEditing={onSubmit}
        />
      </View>
      {choosing && (
        <Chips
          label={t('parking.plate.province')}
          options={provinceOptions}
          value={field.value[0]}
          onChange={choose}
        />
      )}
    </Labelled>
  );
}
