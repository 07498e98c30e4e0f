import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { Portrait } from '../../components/Portrait';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { blockedPeople } from '../../services/chat';
import { useBlocks } from './useBlocks';

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const live = useLive(blockedPeople());
  const { unblock } = useBlocks();

  return (
    <ListPage
      title={t('chat.blocks.title')}
      live={live}
      header={
        Boolean(live.data?.length) && (
          <Text tone="muted" className="px-1">
            {t('chat.blocks.effect')}
          </Text>
        )
      }
      empty={{
        icon: 'person-off',
        title: t('chat.blocks.emptyTitle'),
        body: t('chat.blocks.emptyBody'),
      }}
      renderItem={({ id, nickname, avatarId }) => {
        const name = nickname || t('chat.formerNeighbour');
        return (
          <Row
            title={name}
            leading={<Portrait userId={id} nickname={name} avatarId={avatarId} />}
            trailing={
              <Button
                kind="soft"
                needsNetwork
                label={t('chat.blocks.unblock')}
                spokenLabel={`${t('chat.blocks.unblock')} ${name}`}
                onPress={() => unblock(id).then(live.retry)}
              />
            }
          />
        );
      }}
    />
  );
}
