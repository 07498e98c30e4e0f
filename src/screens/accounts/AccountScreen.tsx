import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/accounts';
import { formatPhone } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { userById } from '../../services/accounts';
import { downloadMyData } from '../../services/myData';
import { useUid } from '../../stores/session';
import { AvatarPanel } from './AvatarPanel';
import { NicknameSheet } from './NicknameSheet';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const me = useLive(userById(useUid()));
  const [renaming, setRenaming] = useState<User | null>(null);

  return (
    <Page title={t('accounts.profile')} live={me}>
      <Loaded live={me}>
        {(user) => (
          <>
            <AvatarPanel user={user} />
            <Row
              icon="edit"
              title={t('accounts.editNickname')}
              detail={user.nickname}
              onPress={() => setRenaming(user)}
            />
            <Row
              icon="smartphone"
              tone="sky"
              title={t('accounts.changePhone.title')}
              detail={formatPhone(user.phone)}
              onPress={() => navigation.navigate('ChangePhone')}
            />
          </>
        )}
      </Loaded>
      <SectionTitle>{t('accounts.myData.title')}</SectionTitle>
      <Panel>
        <Text tone="muted">{t('accounts.myData.body')}</Text>
        <Button
          needsNetwork
          kind="soft"
          icon="download"
          label={t('accounts.myData.download')}
          onPress={downloadMyData}
        />
      </Panel>
      <Row
        icon="delete-forever"
        tone="bad"
        title={t('accounts.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {renaming && <NicknameSheet user={renaming} onClose={() => setRenaming(null)} />}
    </Page>
  );
}
