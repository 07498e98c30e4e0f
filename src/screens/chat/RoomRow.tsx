import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roomIdOf, type Room } from '../../../domain/chat';
import { dayOf } from '../../../domain/dates';
import { TintedIcon } from '../../components/Icon';
import { Portrait } from '../../components/Portrait';
import { CountBadge } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatNearDay, formatTime } from '../../i18n/format';
import { unreadIn } from '../../services/chat';
import { useDrafts } from '../../stores/drafts';
import { useOutbox } from '../../stores/outbox';
import { useRoomName } from './useRoomName';
import { useGlance, type ChatReader } from './useUnread';
import { contentInWords, traceOf } from './wording';

export function RoomRow({ room, reader }: { room: Room; reader: ChatReader }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = dayOf(useNow());
  const roomId = roomIdOf(room);
  const { last, unreadAfter } = useGlance(room, reader);
  const { name, peerId, peer } = useRoomName(room, last === null ? [] : last && [last]);
  const draft = useDrafts((drafts) => drafts[roomId]?.trim());
  const unsent = useOutbox((outbox) =>
    outbox.unsent.find((each) => roomIdOf(each.room) === roomId),
  );

  const senders = peerId ? { only: peerId } : { except: [reader.uid, ...reader.blockedIds] };
  const counted = useLive(
    unreadAfter === null ? null : unreadIn(roomId, unreadAfter, senders),
  ).data;
  // The last message is known to be unread even while nothing can be counted.
  const unread = unreadAfter === null ? 0 : Math.max(counted ?? 1, 1);

  function preview() {
    if (unsent) return t('chat.preview.unsent', { text: contentInWords(unsent) });
    if (draft) return t('chat.preview.draft', { text: draft });
    if (!last) return last === null ? t('chat.empty.title') : ' ';
    const text = contentInWords(last);
    const named = !peerId && last.senderId !== reader.uid;
    return (
      traceOf(last, reader.uid) ||
      (named ? t('chat.preview.from', { name: last.nickname, text }) : text)
    );
  }

  return (
    <Tappable
      role="button"
      aria-label={`${unread ? t('common.badge', { label: name, count: unread }) : name}. ${preview()}`}
      onPress={() => navigation.navigate('Room', { roomId })}
      className="flex-row items-center gap-3 rounded-panel border border-line bg-surface p-4 active:opacity-70"
    >
      {room.kind === 'estate' && <TintedIcon name="groups" />}
      {room.kind === 'building' && <TintedIcon name="apartment" tone="good" />}
      {peerId ? (
        <Portrait userId={peerId} nickname={peer?.nickname ?? ''} avatarId={peer?.avatarId} />
      ) : null}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {last && (
            <Text variant="tag" tone="muted">
              {dayOf(last.sentAt) === today
                ? formatTime(last.sentAt)
                : formatNearDay(dayOf(last.sentAt))}
            </Text>
          )}
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <Text
            variant="caption"
            tone={unsent?.refusal ? 'bad' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview()}
          </Text>
          <CountBadge count={unread} />
        </View>
      </View>
    </Tappable>
  );
}
