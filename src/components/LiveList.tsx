import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Live } from '../hooks/useLive';
import { ListCell } from './ListCell';
import { Waiting } from './Loaded';
import { Message, type MessageProps } from './Message';
import { MoreButton } from './MoreButton';

export interface LiveListProps<Item> {
  live: Live<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: MessageProps;
  /** Scrolls with the list, above its first row. */
  header?: ReactNode;
  /** Rows meet with no gap, as a table's do. */
  joined?: boolean;
}

interface Layout {
  columnClass?: string;
  bottomRoom?: number;
}

/** A list with all its states, which draws only the rows in view and reads on as it is scrolled. */
export function LiveList<Item extends { id: string }>(props: LiveListProps<Item> & Layout) {
  const { live, renderItem, empty, header, joined, columnClass = '', bottomRoom = 0 } = props;
  return (
    <FlashList
      data={live.data ?? []}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        // The key keeps a recycled row from inheriting another item's state.
        <View key={item.id} className={`${columnClass} ${joined ? '' : 'pb-3'}`}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header ? <View className={`gap-3 pb-3 ${columnClass}`}>{header}</View> : null
      }
      ListEmptyComponent={
        <View className={columnClass}>
          {live.data ? <Message {...empty} /> : <Waiting live={live} />}
        </View>
      }
      ListFooterComponent={
        <View className={columnClass} style={{ paddingBottom: bottomRoom }}>
          <MoreButton live={live} />
        </View>
      }
      onEndReached={live.loadMore}
      onEndReachedThreshold={0.2}
      // A row that arrives at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A keyboard can scroll it even when no row is a control.
      tabIndex={0}
    />
  );
}
