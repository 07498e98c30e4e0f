import {
  endAt,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { listenToQuery, plainDoc, type Observer, type Source, type SourceOptions } from './sources';

interface Page<Doc> {
  /** The most rows that it reads. */
  size: number;
  after?: QueryDocumentSnapshot;
  /** Set once a later page starts here. Fixed edges keep rows from slipping between pages. */
  until?: QueryDocumentSnapshot;
  last?: QueryDocumentSnapshot;
  docs?: Doc[];
  stop?: () => void;
}

// The first page and the latest few stay live. Those between keep what they last showed.
const maxLivePages = 6;
// How far a page with fixed edges may grow, as a multiple of the page size.
const pageGrowth = 5;

/** A list that keeps growing, read a page at a time. Each further page costs the same. */
export function livePages<Doc extends { id: string }>(
  key: string,
  ordered: () => Query,
  { pageSize = 20, ...options }: SourceOptions & { pageSize?: number } = {},
): Source<Doc[]> {
  let pages: Page<Doc>[] = [{ size: pageSize }];
  let observer: Observer<Doc[]> | undefined;
  const isFull = (page: Page<Doc>) => page.docs?.length === page.size;

  function publish() {
    const last = pages.at(-1);
    // A row that moves between pages is in both for a moment.
    const byId = new Map(pages.flatMap((page) => page.docs ?? []).map((doc) => [doc.id, doc]));
    observer?.next([...byId.values()], !last?.docs || isFull(last));
  }

  function attach(page: Page<Doc>) {
    page.stop?.();
    const edges = [
      ...(page.after ? [startAfter(page.after)] : []),
      ...(page.until ? [endAt(page.until)] : []),
    ];
    page.stop = listenToQuery(query(ordered(), ...edges, limit(page.size)), {
      next(snapshots) {
        page.docs = snapshots.map(plainDoc<Doc>);
        page.last = snapshots.at(-1);
        if (page.until && isFull(page)) dropPagesAfter(page);
        publish();
      },
      error: (error) => observer?.error(error),
    });
  }

  /** A page that outgrew its limit no longer meets the next one, so paging goes on from it. */
  function dropPagesAfter(page: Page<Doc>) {
    const kept = pages.indexOf(page) + 1;
    pages.slice(kept).forEach((later) => later.stop?.());
    pages = pages.slice(0, kept);
    page.until = undefined;
    attach(page);
  }

  const isLive = (_: Page<Doc>, index: number) =>
    index === 0 || index > pages.length - maxLivePages;

  return {
    ...options,
    key,
    trim: (docs) => docs.slice(0, pageSize * pageGrowth),
    listen(listener) {
      observer = listener;
      pages.filter(isLive).forEach(attach);
      return () => {
        observer = undefined;
        pages.forEach((page) => page.stop?.());
      };
    },
    loadMore() {
      const last = pages.at(-1);
      if (!observer || !last || !isFull(last)) return;
      const next = { size: pageSize, after: last.last };
      last.until = last.last;
      last.size += pageSize * (pageGrowth - 1);
      pages.push(next);
      [last, next].forEach(attach);
      pages.forEach((page, index) => isLive(page, index) || page.stop?.());
    },
  };
}
