import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import type { voteFields } from '../../../domain/contracts/votes';
import { voteLimits } from '../../../domain/votes';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';

type Form = UseFormReturn<z.input<typeof voteFields>, unknown, z.output<typeof voteFields>>;

export function OptionFields({ form: { control, setValue, clearErrors } }: { form: Form }) {
  const { t } = useTranslation();
  const options = useWatch({ control, name: 'options' });

  function change(next: string[]) {
    // Errors are kept by position, so they would end up beside the wrong option.
    clearErrors('options');
    setValue('options', next, { shouldDirty: true });
  }

  return (
    <>
      {options.map((_, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="flex-1">
            <TextField
              control={control}
              name={`options.${index}`}
              label={t('votes.draft.option', { number: index + 1 })}
            />
          </View>
          {options.length > 2 && (
            <View className="pt-7">
              <IconButton
                icon="delete-outline"
                label={t('votes.draft.removeOption', { number: index + 1 })}
                onPress={() => change(options.filter((_, other) => other !== index))}
              />
            </View>
          )}
        </View>
      ))}
      <Button
        kind="soft"
        icon="add"
        disabled={options.length >= voteLimits.options}
        label={t('votes.draft.addOption')}
        onPress={() => change([...options, ''])}
      />
    </>
  );
}
