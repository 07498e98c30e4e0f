import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import type { ChatMessage } from '../../../domain/chat';
import { dayOf } from '../../../domain/dates';
import { Aside } from '../../components/conversation/Bubble';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { MoreButton } from '../../components/MoreButton';
import { useColumnClass } from '../../components/Page';
import type { Live } from '../../hooks/useLive';
import { formatNearDay } from '../../i18n/format';
import { useUid } from '../../stores/session';
import { isUnsent, type Line } from './lines';
import { MessageRow, type MessageHandlers } from './MessageRow';
import { useReadMark } from './useReadMark';

// Within this share of a screen from the end, the list follows new messages.
const followWithin = 0.15;
const anchoring = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: followWithin,
  animateAutoScrollToBottom: false,
};

interface Props extends MessageHandlers {
  roomId: string;
  live: Live<ChatMessage[]>;
  lines: Line[];
}

export function Timeline({ roomId, live, lines, ...handlers }: Props) {
  const { t } = useTranslation();
  const uid = useUid();
  const column = useColumnClass();
  const list = useRef<FlashListRef<Line>>(null);
  const newestAt = live.data?.[0]?.sentAt ?? 0;
  // The newest message at the moment of scrolling up. Null while the end is in view.
  const [leftAt, setLeftAt] = useState<number | null>(null);
  const missed = lines.filter(
    ({ message, at }) =>
      at > (leftAt ?? Infinity) && !isUnsent(message) && message.senderId !== uid,
  ).length;
  const confirmedAt = lines.findLast(({ message }) => !isUnsent(message))?.at ?? 0;
  useReadMark(roomId, live.mirroredAt ? null : Math.min(leftAt ?? Infinity, confirmedAt));

  function follow({ contentOffset, contentSize, layoutMeasurement: window }: NativeScrollEvent) {
    const below = contentSize.height - contentOffset.y - window.height;
    setLeftAt((before) => (below > followWithin * window.height ? (before ?? newestAt) : null));
  }

  // A lone page drops its oldest message for each new one. A second page holds it in place.
  const holdPlace = useEffectEvent(live.loadMore);
  const behind = missed > 0;
  useEffect(() => void (behind && holdPlace()), [behind]);

  const last = lines.at(-1);
  const justWrittenId = last && isUnsent(last.message) ? last.id : null;
  useEffect(() => void (justWrittenId && list.current?.scrollToEnd()), [justWrittenId]);

  // The top row gets no date while older ones may come, since losing it would move its text.
  const startsDay = ({ at, previousAt }: Line) =>
    previousAt === undefined ? !live.hasMore : dayOf(at) !== dayOf(previousAt);

  return (
    <View role="log" aria-label={t('chat.messages')} aria-live="off" className="flex-1">
      <FlashList
        ref={list}
        data={lines}
        CellRendererComponent={ListCell}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View key={item.id} role="article" className={`gap-2 pb-3 ${column}`}>
            {startsDay(item) && <Aside marked text={formatNearDay(dayOf(item.at))} />}
            <MessageRow message={item.message} {...handlers} />
          </View>
        )}
        ListHeaderComponent={
          // Its height never changes, or the rows would shift when the last page arrives.
          <View className={`h-20 justify-center ${column}`}>
            <MoreButton live={live} label={t('chat.earlier')} />
          </View>
        }
        maintainVisibleContentPosition={anchoring}
        onStartReached={live.loadMore}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        keyboardShouldPersistTaps="handled"
      />
      {leftAt !== null && (
        <View pointerEvents="box-none" className={`absolute bottom-2 items-end ${column}`}>
          <IconButton
            icon="arrow-downward"
            label={t('chat.toNewest')}
            badge={missed}
            onPress={() => void list.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}
