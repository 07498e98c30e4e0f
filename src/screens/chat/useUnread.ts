import type { Home } from '../../../domain/access';
import { roomIdOf, type Room } from '../../../domain/chat';
import { useLive } from '../../hooks/useLive';
import { chatMarksOf, lastMessageIn, newestKnocksFor } from '../../services/chat';
import { useCurrentHome, useUid } from '../../stores/session';
import { useBlockedIds } from './useBlocks';

export const groupRoomsOf = ({ estateId, building }: Home): Room[] => [
  { kind: 'estate', estateId },
  { kind: 'building', estateId, building },
];

/** What decides which messages are new to this person. Null until it is known. */
export function useChatReader() {
  const uid = useUid();
  const home = useCurrentHome();
  const marks = useLive(home && chatMarksOf(uid)).data;
  const blockedIds = useBlockedIds();
  return home && blockedIds && marks !== undefined
    ? { uid, home, blockedIds, marks: marks?.rooms ?? {} }
    : null;
}

export type ChatReader = NonNullable<ReturnType<typeof useChatReader>>;

/** A room's last message, and the time to count from if that message is unread. */
export function useGlance(room: Room | undefined, reader: ChatReader | null) {
  const last = useLive(
    room && reader ? lastMessageIn(roomIdOf(room), reader.blockedIds) : null,
  ).data;
  if (!room || !reader || !last) return { last, unreadAfter: null };
  // What a group said before someone moved in is not news to them.
  const readAt =
    reader.marks[roomIdOf(room)]?.readAt ?? (room.kind === 'direct' ? 0 : reader.home.since);
  return {
    last,
    unreadAfter: last.senderId !== reader.uid && last.sentAt > readAt ? readAt : null,
  };
}

/** How many chats have something unread. Counting their messages would cost Home too many reads. */
export function useChatBadge() {
  const reader = useChatReader();
  const [estateRoom, buildingRoom] = reader ? groupRoomsOf(reader.home) : [];
  const groups = [useGlance(estateRoom, reader), useGlance(buildingRoom, reader)];
  const knocks = useLive(reader && newestKnocksFor(reader.home.estateId, reader.uid)).data ?? [];
  const unanswered = knocks.filter(
    ({ roomId, senderId, sentAt }) =>
      !reader?.blockedIds.includes(senderId) && sentAt > (reader?.marks[roomId]?.readAt ?? 0),
  );
  return groups.filter(({ unreadAfter }) => unreadAfter !== null).length + unanswered.length;
}
