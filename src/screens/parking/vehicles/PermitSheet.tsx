import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { permitFields } from '../../../../domain/contracts/parking';
import { dayOf, wallClock } from '../../../../domain/dates';
import { typedYuan } from '../../../../domain/fields';
import type { Vehicle } from '../../../../domain/parking';
import { formatPlate } from '../../../../domain/plate';
import { Button } from '../../../components/Button';
import { DayField } from '../../../components/forms/DateFields';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useNow } from '../../../hooks/useNow';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call, newId } from '../../../services/call';

const schema = permitFields(typedYuan);

export function PermitSheet({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId, householdId, plate, permits } = vehicle;
  const [billId] = useState(newId);
  // One month, from today or from where the last permit ends.
  const startsAt = Math.max(useNow(), ...permits.map(({ endsAt }) => endsAt));
  const { control, submit } = useSchemaForm(schema, {
    title: t('vehicles.permits.defaultTitle'),
    firstDay: dayOf(startsAt),
    lastDay: wallClock(startsAt).add(1, 'month').subtract(1, 'day').format('YYYY-MM-DD'),
    amountFen: '',
  });

  const grant = submit(async (permit) => {
    await call('parking', 'grantPermit', { ...permit, estateId, householdId, plate, billId });
    onClose();
    toast(t('vehicles.permits.granted'));
  });

  return (
    <Sheet
      title={t('vehicles.permits.grantTitle', { plate: formatPlate(plate) })}
      onClose={onClose}
    >
      <Text tone="muted">{t('vehicles.permits.grantBody')}</Text>
      <DayField control={control} name="firstDay" label={t('vehicles.permits.firstDay')} />
      <DayField control={control} name="lastDay" label={t('vehicles.permits.lastDay')} />
      <TextField
        control={control}
        name="amountFen"
        label={t('vehicles.permits.price')}
        inputMode="decimal"
      />
      <TextField control={control} name="title" label={t('vehicles.permits.billTitle')} />
      <FormError control={control} />
      <Button needsNetwork label={t('vehicles.permits.confirm')} onPress={grant} />
    </Sheet>
  );
}
