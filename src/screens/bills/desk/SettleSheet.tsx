import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paymentLineOf, totalOwedFen, type Bill } from '../../../../domain/bills';
import { settlementFields } from '../../../../domain/contracts/billFields';
import type { Household } from '../../../../domain/households';
import { formatYuan } from '../../../../domain/money';
import { settlementMethods } from '../../../../domain/settlements';
import { Button } from '../../../components/Button';
import { Amounts } from '../../../components/Facts';
import { ChipsField } from '../../../components/forms/Chips';
import { FormError } from '../../../components/forms/FormError';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/modals/Sheet';
import { useFeedback } from '../../../context/feedback';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call, newId } from '../../../services/call';

interface Props {
  household: Household;
  bills: Bill[];
  onSettled: (settlementId: string) => void;
  onClose: () => void;
}

export function SettleSheet({ household, bills, onSettled, onClose }: Props) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [settlementId] = useState(newId);
  const { control, submit } = useSchemaForm(settlementFields, { method: 'cash', reference: '' });
  const shownFen = totalOwedFen(bills);

  const settle = submit(async (fields) => {
    const { estateId, id: householdId } = household;
    const billIds = bills.map(({ id }) => id);
    await call('bills', 'settle', {
      ...fields,
      estateId,
      householdId,
      settlementId,
      billIds,
      shownFen,
    });
    onClose();
    toast(t('desk.done'));
    onSettled(settlementId);
  });

  return (
    <Sheet title={t('desk.settle')} onClose={onClose}>
      <Amounts lines={bills.map(paymentLineOf)} totalLabel={t('common.total')} />
      <ChipsField
        control={control}
        name="method"
        label={t('desk.method')}
        options={settlementMethods.map((value) => ({ value, label: t(`desk.methods.${value}`) }))}
      />
      <TextField
        control={control}
        name="reference"
        label={t('common.optional', { label: t('desk.reference') })}
        hint={t('desk.referenceHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormError control={control} />
      <Button
        needsNetwork
        label={t('desk.confirm', { amount: formatYuan(shownFen) })}
        onPress={settle}
      />
    </Sheet>
  );
}
