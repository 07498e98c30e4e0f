import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsWideConsole } from '../context/place';
import { ListPage, type ListPageProps } from './ListPage';
import { Row, type RowProps } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => string | ReactElement;
  /** Its share of the width. The default is 1. */
  share?: number;
  /** For amounts. */
  alignEnd?: boolean;
}

interface CellsProps<Item> {
  columns: Column<Item>[];
  draw: (column: Column<Item>, index: number) => ReactElement;
}

function Cells<Item>({ columns, draw }: CellsProps<Item>) {
  return columns.map((column, index) => (
    <View
      key={column.title}
      className={column.alignEnd ? 'items-end' : 'items-start'}
      style={{ flex: column.share ?? 1 }}
    >
      {draw(column, index)}
    </View>
  ));
}

interface TableRowProps<Item> {
  item: Item;
  columns: Column<Item>[];
  first: boolean;
  last: boolean;
  onPress?: () => unknown;
  /** Without a frame, for a table inside a panel. */
  bare?: boolean;
}

/** The first row carries the headings, so a list can draw a table one row at a time. */
export function TableRow<Item>({ item, columns, first, last, onPress, bare }: TableRowProps<Item>) {
  const cells = (
    <Cells
      columns={columns}
      draw={({ cell }, index) => {
        const content = cell(item);
        if (typeof content !== 'string') return content;
        return (
          <Text variant={index === 0 ? 'strong' : 'body'} className="max-w-full">
            {content}
          </Text>
        );
      }}
    />
  );
  const layout = 'min-h-14 flex-row items-center gap-4 border-t border-line py-2';
  const frame = `border-x border-line bg-surface px-6 ${first ? 'rounded-t-panel border-t' : ''} ${last ? 'rounded-b-panel border-b pb-2' : ''}`;

  return (
    <View className={bare ? 'px-2' : frame}>
      {first && (
        <View className="flex-row gap-4 pb-3 pt-5">
          <Cells
            columns={columns}
            draw={({ title }) => (
              <Text variant="label" tone="muted">
                {title}
              </Text>
            )}
          />
        </View>
      )}
      {onPress ? (
        <Tappable role="button" onPress={onPress} className={`active:opacity-70 ${layout}`}>
          {cells}
        </Tappable>
      ) : (
        <View className={layout}>{cells}</View>
      )}
    </View>
  );
}

interface Props<Item> extends Omit<ListPageProps<Item>, 'renderItem'> {
  columns: Column<Item>[];
  /** The same item on a phone. Its `onPress` serves the table too. */
  row: (item: Item) => RowProps;
}

/** A console list: cards on a phone, and a table in a wide window. */
export function TablePage<Item extends { id: string }>({ columns, row, ...list }: Props<Item>) {
  const wide = useIsWideConsole();
  const lastIndex = (list.live.data?.length ?? 0) - 1;
  return (
    <ListPage
      {...list}
      broad
      joined={wide}
      renderItem={(item, index) =>
        wide ? (
          <TableRow
            item={item}
            columns={columns}
            first={index === 0}
            last={index === lastIndex}
            onPress={row(item).onPress}
          />
        ) : (
          <Row {...row(item)} />
        )
      }
    />
  );
}
