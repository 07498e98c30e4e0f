import { useFieldArray, useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { billLimits } from '../../../domain/bills';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { IconButton } from '../../components/IconButton';
import { Panel, SectionTitle } from '../../components/Panel';

export const blankItem = { name: '', amountFen: '' };
type WithItems = { title: string; items: (typeof blankItem)[] };

/** Lets a bill's only item go without a name. It takes the title, which is then typed once. */
export const namingSoleItem = <Input extends WithItems, Output>(schema: z.ZodType<Output, Input>) =>
  z.preprocess((typed: Input) => {
    const [item, ...others] = typed.items;
    if (!item || others.length > 0 || item.name.trim()) return typed;
    return { ...typed, items: [{ ...item, name: typed.title }] };
  }, schema);

/** A bill's line items, in any form that has a `title` and `items`. */
export function ItemsField<Input extends FieldValues & WithItems, Output>(props: {
  control: Control<Input, unknown, Output>;
  title: string;
}) {
  const { t } = useTranslation();
  // A `Control` of a wider form cannot be narrowed by assignment.
  const control = props.control as unknown as Control<WithItems, unknown>;
  const items = useFieldArray({ control, name: 'items' });
  const title = useWatch({ control, name: 'title' });
  return (
    <>
      <SectionTitle>{props.title}</SectionTitle>
      {items.fields.map(({ id }, index) => (
        <Panel key={id} className="flex-row flex-wrap">
          <View className="grow-[2] basis-36">
            <TextField
              control={control}
              name={`items.${index}.name`}
              label={t('bills.issue.itemName', { number: index + 1 })}
              placeholder={items.fields.length === 1 ? title : undefined}
            />
          </View>
          <View className="grow basis-28">
            <TextField
              control={control}
              name={`items.${index}.amountFen`}
              label={t('bills.issue.itemAmount', { number: index + 1 })}
              inputMode="decimal"
            />
          </View>
          {items.fields.length > 1 && (
            <View className="justify-end">
              <IconButton
                icon="delete-outline"
                label={t('bills.issue.removeItem', { number: index + 1 })}
                onPress={() => items.remove(index)}
              />
            </View>
          )}
        </Panel>
      ))}
      <Button
        kind="soft"
        icon="add"
        disabled={items.fields.length >= billLimits.items}
        label={t('bills.issue.addItem')}
        onPress={() => items.append(blankItem)}
      />
    </>
  );
}
