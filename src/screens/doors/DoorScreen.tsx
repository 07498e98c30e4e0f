import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { endingOf } from '../../../domain/passes';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { myDoors, recentPasses } from '../../services/doors';
import { useAccess } from '../../stores/session';
import { AutoOpenPanel } from './AutoOpenPanel';
import { DoorHelp } from './DoorHelp';
import { DoorRow } from './DoorRow';
import { noDoorsMessage, passTerms, passTitle } from './wording';

function Visitors() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const recent = useLive(recentPasses(useHome()));
  const good = recent.data?.filter((pass) => !endingOf(pass, now));

  return (
    <>
      <SectionTitle>{t('doors.visitors')}</SectionTitle>
      <Loaded live={{ ...recent, data: good }} rows={1}>
        {(passes) =>
          passes.map((pass) => (
            <Row
              key={pass.id}
              icon="qr-code-2"
              title={passTitle(pass)}
              detail={passTerms(pass).join(' · ')}
              onPress={() => navigation.navigate('Pass', { passId: pass.id })}
            />
          ))
        }
      </Loaded>
      {good?.length === 0 && (
        <Text tone="muted" className="px-1">
          {t('doors.pass.none')}
        </Text>
      )}
      <Button
        kind="soft"
        icon="add"
        label={t('doors.pass.new')}
        onPress={() => navigation.navigate('NewPass')}
      />
    </>
  );
}

export function DoorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doors = useLive(myDoors(useAccess(), useHome().estateId));

  return (
    <Page
      title={t('doors.tab')}
      live={doors}
      actions={[
        {
          icon: 'history',
          label: t('doors.history.title'),
          onPress: () => navigation.navigate('DoorHistory'),
        },
      ]}
    >
      {doors.data?.length === 0 ? (
        <>
          <Message {...noDoorsMessage()} />
          <DoorHelp />
        </>
      ) : (
        <>
          <AutoOpenPanel />
          <SectionTitle>{t('doors.yours')}</SectionTitle>
          <Loaded live={doors}>
            {(list) => list.map((door) => <DoorRow key={door.id} door={door} />)}
          </Loaded>
          <Visitors />
        </>
      )}
    </Page>
  );
}
