import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { belongsIn, parseRoomId, roomIdOf, type Room } from '../../../domain/chat';
import { PictureViewer } from '../../components/files/PictureViewer';
import { Waiting } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { Page, PageFrame, useColumnClass } from '../../components/Page';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { messagesIn } from '../../services/chat';
import { useOutbox } from '../../stores/outbox';
import { useAccess, useUid } from '../../stores/session';
import { isUnsent, linesOf, type Line } from './lines';
import { NeighbourSheet } from './NeighbourSheet';
import { OwnMessageSheet } from './OwnMessageSheet';
import { RoomComposer } from './RoomComposer';
import { Timeline } from './Timeline';
import { useBlockedIds } from './useBlocks';
import { useRoomName } from './useRoomName';

function LineSheet({ room, line, onClose }: { room: Room; line: Line; onClose: () => void }) {
  const uid = useUid();
  const { message } = line;
  if (isUnsent(message) || message.senderId === uid) {
    return <OwnMessageSheet roomId={roomIdOf(room)} message={message} onClose={onClose} />;
  }
  return (
    <NeighbourSheet
      room={room}
      userId={message.senderId}
      card={message}
      message={message}
      onClose={onClose}
    />
  );
}

function Conversation({ room }: { room: Room }) {
  const { t } = useTranslation();
  const column = useColumnClass();
  const roomId = roomIdOf(room);
  const live = useLive(messagesIn(roomId));
  const blockedIds = useBlockedIds();
  const unsent = useOutbox((outbox) => outbox.unsent);
  const { name, peerId, peer } = useRoomName(room, live.data);
  const [chosenId, setChosenId] = useState('');
  const [pictureId, setPictureId] = useState('');
  const [showingPeer, setShowingPeer] = useState(false);

  const visible = useMemo(
    () => blockedIds && live.data?.filter(({ senderId }) => !blockedIds.includes(senderId)),
    [live.data, blockedIds],
  );
  const lines = useMemo(
    () =>
      linesOf(
        visible ?? [],
        unsent.filter((each) => roomIdOf(each.room) === roomId),
      ),
    [visible, unsent, roomId],
  );
  const chosen = lines.find(({ id }) => id === chosenId);

  return (
    <PageFrame
      title={name}
      live={live}
      actions={
        peer && [
          {
            icon: 'more-horiz',
            label: t('chat.cardOf', { name }),
            onPress: () => setShowingPeer(true),
          },
        ]
      }
      footer={<RoomComposer room={room} />}
    >
      {lines.length > 0 || (visible && live.hasMore) ? (
        <Timeline
          roomId={roomId}
          live={live}
          lines={lines}
          onChoose={setChosenId}
          onView={setPictureId}
        />
      ) : (
        <View className={`flex-1 justify-center overflow-hidden ${column}`}>
          {visible ? (
            <Message icon="forum" title={t('chat.empty.title')} body={t('chat.empty.body')} />
          ) : (
            <Waiting live={live} />
          )}
        </View>
      )}
      {chosen && <LineSheet room={room} line={chosen} onClose={() => setChosenId('')} />}
      {showingPeer && peer && peerId ? (
        <NeighbourSheet
          room={room}
          userId={peerId}
          card={peer}
          onClose={() => setShowingPeer(false)}
        />
      ) : null}
      {pictureId ? <PictureViewer fileIds={[pictureId]} onClose={() => setPictureId('')} /> : null}
    </PageFrame>
  );
}

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { t } = useTranslation();
  const [uid, access] = [useUid(), useAccess()];
  const { roomId } = route.params;
  const room = parseRoomId(roomId);
  if (room && belongsIn(room, uid, access)) return <Conversation key={roomId} room={room} />;
  return (
    <Page title={t('chat.title')}>
      <Message icon="lock" title={t('chat.closed.title')} body={t('chat.closed.body')} />
    </Page>
  );
}
