import { z } from 'zod';
import { typedPlate } from '../../../domain/contracts/parking';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { PlateField } from './PlateField';

interface Props {
  title: string;
  body: string;
  action: string;
  plate?: string | null;
  onSave: (plate: string) => Promise<unknown>;
  onClose: () => void;
}

const schema = z.object({ plate: typedPlate });

/** Asks for one plate. */
export function PlateSheet({ title, body, action, plate, onSave, onClose }: Props) {
  const { control, submit } = useSchemaForm(schema, { plate: plate ?? '' });
  const save = submit(async (typed) => {
    await onSave(typed.plate);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{body}</Text>
      <PlateField control={control} name="plate" onSubmit={save} />
      <FormError control={control} />
      <Button needsNetwork label={action} onPress={save} />
    </Sheet>
  );
}
