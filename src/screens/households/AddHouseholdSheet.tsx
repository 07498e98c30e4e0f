import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { address } from '../../../domain/contracts/households';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/modals/Sheet';
import { useFeedback } from '../../context/feedback';
import { useWorkplace } from '../../context/place';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatAddress } from '../../i18n/format';
import { call } from '../../services/call';

export function AddHouseholdSheet({
  building,
  onClose,
}: {
  building: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const { estateId } = useWorkplace();
  const { control, submit } = useSchemaForm(address, { building, unit: '' });

  const add = submit(async (typed) => {
    const { householdId, existed } = await call('households', 'add', { estateId, ...typed });
    onClose();
    toast(
      t(existed ? 'households.list.existed' : 'households.list.added', {
        address: formatAddress(typed),
      }),
    );
    navigation.navigate('Household', { householdId });
  });

  return (
    <Sheet title={t('households.list.add')} onClose={onClose}>
      <TextField
        control={control}
        name="building"
        label={t('households.building')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="unit"
        label={t('households.unit')}
        autoCorrect={false}
        onSubmitEditing={add}
      />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={add} />
    </Sheet>
  );
}
