import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';

export function PastBillsRow({ householdId }: { householdId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="history"
      title={t('bills.past.title')}
      detail={t('bills.past.detail')}
      onPress={() => navigation.navigate('PastBills', { householdId })}
    />
  );
}
