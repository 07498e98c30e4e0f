import { CommonActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingRows } from '../../components/LoadingRows';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useWorkplace } from '../../context/place';
import { isAwaited, useLive, type Live } from '../../hooks/useLive';
import { anyBill, anyHousehold, anyResident } from '../../services/firstSteps';
import { useIsOffline } from '../../stores/connection';

const steps = [
  { name: 'households', icon: 'groups', route: 'Households' },
  { name: 'residents', icon: 'print', route: 'Slips' },
  { name: 'bills', icon: 'receipt-long', route: 'BillRuns' },
] as const;

type Name = (typeof steps)[number]['name'];

function Steps({ found }: { found: Record<Name, Live<unknown[]>> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('console.firstSteps.title')}</SectionTitle>
      {steps.map(({ name, icon, route }) => {
        const { title, detail } = t(`console.firstSteps.${name}`, { returnObjects: true });
        return found[name].data?.length ? (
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

/**
 * Leads a new estate to its first bills, and goes once every step is taken. What stands below it
 * waits until that is known, or it would move from under a finger.
 */
export function FirstSteps({ children }: PropsWithChildren) {
  const { estateId } = useWorkplace();
  const offline = useIsOffline();
  const found = {
    households: useLive(anyHousehold(estateId)),
    residents: useLive(anyResident(estateId)),
    bills: useLive(anyBill(estateId)),
  };
  const all = Object.values(found);
  if (!offline && all.some(isAwaited)) return <LoadingRows count={2} />;

  const unfinished = all.every(({ data }) => data) && all.some(({ data }) => data?.length === 0);
  return (
    <>
      {unfinished && <Steps found={found} />}
      {children}
    </>
  );
}
