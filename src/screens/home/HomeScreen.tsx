import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded, Waiting } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { GradientPanel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { outstandingBills } from '../../services/bills';
import { useCurrentHome, useSession } from '../../stores/session';
import { BalancePanel } from '../bills/BalancePanel';
import { Workplaces } from '../console/Workplaces';
import { useMissingHome } from '../households/useMissingHome';
import { HomeTop } from './HomeTop';
import { TileGrid } from './TileGrid';
import { TodoList } from './TodoList';

function WithoutHome() {
  const { live, missing } = useMissingHome();
  if (!missing) return <Waiting live={live} />;
  return (
    <>
      <Workplaces />
      <GradientPanel tone="accent">
        <Text role="heading" aria-level={2} variant="headline" tone="white">
          {missing.title}
        </Text>
        <Text tone="white">{missing.body}</Text>
        {missing.action && <Button kind="white" {...missing.action} />}
      </GradientPanel>
      <TileGrid missing={missing.inBrief} />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const newcomer = useSession((session) => session.newcomer);
  const owed = useLive(home && outstandingBills(home));

  useEffect(() => {
    if (!newcomer) return;
    useSession.setState({ newcomer: false });
    navigation.navigate('JoinEstate');
  }, [newcomer, navigation]);

  return (
    <Page title={t('home.title')} top={<HomeTop />} live={owed}>
      {home ? (
        <>
          <Loaded live={owed} rows={2}>
            {(bills) => <BalancePanel home={home} bills={bills} withQr />}
          </Loaded>
          <TileGrid />
          <Workplaces />
          <TodoList home={home} />
        </>
      ) : (
        <WithoutHome />
      )}
    </Page>
  );
}
