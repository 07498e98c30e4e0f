import { useTranslation } from 'react-i18next';
import { peerIn, roomIdOf, type Card, type ChatMessage, type Room } from '../../../domain/chat';
import { useLive } from '../../hooks/useLive';
import { formatBuilding } from '../../i18n/format';
import { directRoomById } from '../../services/chat';
import { estateById } from '../../services/households';
import { useUid } from '../../stores/session';

/** A room's name, and in a direct chat the other person. Their newest message has their newest card. */
export function useRoomName(room: Room, newestFirst: ChatMessage[] | undefined) {
  const { t } = useTranslation();
  const peerId = peerIn(room, useUid());
  const theirs = newestFirst?.find(({ senderId }) => senderId === peerId);
  const direct = useLive(
    peerId && newestFirst && !theirs ? directRoomById(roomIdOf(room)) : null,
  ).data;
  const estate = useLive(room.kind === 'estate' ? estateById(room.estateId) : null).data;
  const peer: Card | undefined = theirs ?? direct?.cards[peerId ?? ''];

  const name =
    room.kind === 'building'
      ? t('chat.buildingRoom', { building: formatBuilding(room.building) })
      : (estate?.name ?? peer?.nickname ?? t(direct ? 'chat.formerNeighbour' : 'chat.title'));
  return { name, peerId, peer };
}
