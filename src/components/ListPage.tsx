import { LiveList, type LiveListProps } from './LiveList';
import { PageFrame, useBottomRoom, useColumnClass, type PageProps } from './Page';

export type ListPageProps<Item> = Omit<PageProps, 'live'> & LiveListProps<Item>;

/** A screen that is one list. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>) {
  const columnClass = useColumnClass(props.broad);
  const bottomRoom = useBottomRoom(Boolean(props.footer));
  return (
    <PageFrame {...props}>
      <LiveList {...props} columnClass={columnClass} bottomRoom={bottomRoom} />
    </PageFrame>
  );
}
