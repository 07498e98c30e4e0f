import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { anyBill, anyHousehold, anyResident } from '../../services/firstSteps';

const steps = [
  { name: 'households', icon: 'groups', route: 'Households' },
  { name: 'residents', icon: 'print', route: 'Slips' },
  { name: 'bills', icon: 'receipt-long', route: 'BillRuns' },
] as const;

/** Leads a new estate to its first bills, and goes once every step is taken. */
export function FirstSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { estateId } = useWorkplace();
  const found = {
    households: useLive(anyHousehold(estateId)).data?.length,
    residents: useLive(anyResident(estateId)).data?.length,
    bills: useLive(anyBill(estateId)).data?.length,
  };
  const counts = Object.values(found);
  if (counts.includes(undefined) || !counts.includes(0)) return null;

  return (
    <>
      <SectionTitle>{t('console.firstSteps.title')}</SectionTitle>
      {steps.map(({ name, icon, route }) => {
        const { title, detail } = t(`console.firstSteps.${name}`, { returnObjects: true });
        return found[name] ? (
          <Row
            key={name}
            icon="check"
            tone="good"
            title={title}
            tag={{ label: t('console.firstSteps.done'), tone: 'good' }}
          />
        ) : (
          <Row
            key={name}
            icon={icon}
            title={title}
            detail={detail}
            onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          />
        );
      })}
    </>
  );
}
