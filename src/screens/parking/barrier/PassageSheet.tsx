import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { passageFields } from '../../../../domain/contracts/parking';
import { directions } from '../../../../domain/parking';
import { Button } from '../../../components/Button';
import { ChipsField } from '../../../components/forms/Chips';
import { ClockBox } from '../../../components/forms/ClockBox';
import { FormError } from '../../../components/forms/FormError';
import { Labelled } from '../../../components/forms/Labelled';
import { Toggle } from '../../../components/forms/Toggle';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useWorkplace } from '../../../context/place';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call, newId } from '../../../services/call';
import { PlateField } from '../PlateField';

/** Records an entry or an exit by hand. With `leaving`, it starts as that plate's exit. */
export function PassageSheet({ leaving, onClose }: { leaving?: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { estateId } = useWorkplace();
  const [passageId] = useState(newId);
  const { control, submit } = useSchemaForm(passageFields, {
    direction: leaving ? 'exit' : 'entry',
    plate: leaving ?? '',
    at: null,
  });
  const { field: at, fieldState } = useController({ control, name: 'at' });

  const record = submit(async (passage) => {
    await call('parking', 'recordPassage', { ...passage, estateId, passageId });
    onClose();
    toast(t('barrier.recorded'));
  });

  return (
    <Sheet title={t('barrier.record')} onClose={onClose}>
      <Text tone="muted">{t('barrier.recordBody')}</Text>
      <ChipsField
        control={control}
        name="direction"
        label={t('barrier.direction')}
        options={directions.map((value) => ({
          value,
          label: t(`barrier.directions.${value}`),
        }))}
      />
      <PlateField control={control} name="plate" onSubmit={record} />
      <Toggle
        label={t('barrier.earlier')}
        on={at.value !== null}
        onChange={(on) => at.onChange(on ? Date.now() : null)}
      />
      {at.value !== null && (
        <Labelled label={t('barrier.when')} error={fieldState.error}>
          <ClockBox mode="date" label={t('barrier.day')} value={at.value} onChange={at.onChange} />
          <ClockBox mode="time" label={t('barrier.time')} value={at.value} onChange={at.onChange} />
        </Labelled>
      )}
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={record} />
    </Sheet>
  );
}
