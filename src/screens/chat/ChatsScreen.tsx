import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  directRoomIds,
  parseRoomId,
  peerIn,
  roomIdOf,
  type Knock,
  type Room,
} from '../../../domain/chat';
import { Button } from '../../components/Button';
import { Waiting } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/Panel';
import { useHome } from '../../context/place';
import { useLive, type Live } from '../../hooks/useLive';
import { directChatsPerPage, knocksFor } from '../../services/chat';
import { useUid } from '../../stores/session';
import { RoomRow } from './RoomRow';
import { groupRoomsOf, useChatReader, type ChatReader } from './useUnread';

const rowsOf = (rooms: Room[], reader: ChatReader) =>
  rooms.map((room) => <RoomRow key={roomIdOf(room)} room={room} reader={reader} />);

function DirectChats({ knocks, reader }: { knocks: Live<Knock[]>; reader: ChatReader }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(directChatsPerPage);
  if (!knocks.data) return <Waiting live={knocks} rows={2} />;

  const rooms = directRoomIds(reader.home.estateId, reader.marks, knocks.data)
    .flatMap((roomId) => parseRoomId(roomId) ?? [])
    .filter((room) => !reader.blockedIds.includes(peerIn(room, reader.uid) ?? ''));

  function showMore() {
    knocks.loadMore();
    setShown(shown + directChatsPerPage);
  }

  return (
    <>
      {rowsOf(rooms.slice(0, shown), reader)}
      {rooms.length === 0 && (
        <Message
          icon="waving-hand"
          title={t('chat.noDirect.title')}
          body={t('chat.noDirect.body')}
        />
      )}
      {(knocks.hasMore || rooms.length > shown) && (
        <Button kind="plain" label={t('common.showMore')} onPress={showMore} />
      )}
    </>
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHome();
  const reader = useChatReader();
  const knocks = useLive(knocksFor(home.estateId, useUid()));

  return (
    <Page
      title={t('chat.title')}
      live={knocks}
      actions={[
        {
          icon: 'person-off',
          label: t('chat.blocks.title'),
          onPress: () => navigation.navigate('BlockedPeople'),
        },
      ]}
    >
      {reader ? (
        <>
          {rowsOf(groupRoomsOf(home), reader)}
          <SectionTitle>{t('chat.direct')}</SectionTitle>
          <DirectChats knocks={knocks} reader={reader} />
        </>
      ) : (
        <Waiting live={knocks} />
      )}
    </Page>
  );
}
