import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import { outstandingBills } from '../../services/bills';
import { useCurrentHome, useSession } from '../../stores/session';
import { BalancePanel } from '../bills/BalancePanel';
import { Workplaces } from '../console/Workplaces';
import { HomeTop } from './HomeTop';
import { TileGrid } from './TileGrid';
import { TodoList } from './TodoList';
import { WithoutHome } from './WithoutHome';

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
