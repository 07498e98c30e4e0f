import type { Source } from './sources';

/**
 * Several lists read as one, in which a row shows only the first time. A list shows once those
 * before it have ended, so a further page only ever adds rows at the bottom.
 */
export function joinedLists<Doc extends { id: string }>(lists: Source<Doc[]>[]): Source<Doc[]> {
  let unfinished: Source<Doc[]> | undefined;

  return {
    key: lists.map(({ key }) => key).join('+'),
    listen({ next, error }) {
      const answers = new Map<Source<Doc[]>, { docs: Doc[]; hasMore?: boolean }>();
      function publish() {
        if (answers.size < lists.length) return;
        unfinished = lists.find((list) => answers.get(list)?.hasMore);
        const shown = unfinished ? lists.slice(0, lists.indexOf(unfinished) + 1) : lists;
        const byId = new Map<string, Doc>();
        for (const doc of shown.flatMap((list) => answers.get(list)?.docs ?? [])) {
          if (!byId.has(doc.id)) byId.set(doc.id, doc);
        }
        next([...byId.values()], Boolean(unfinished));
      }
      const stops = lists.map((list) =>
        list.listen({
          next(docs, hasMore) {
            answers.set(list, { docs, hasMore });
            publish();
          },
          error,
        }),
      );
      return () => stops.forEach((stop) => stop());
    },
    loadMore: () => unfinished?.loadMore?.(),
  };
}

/** The same list, with its rows as `convert` makes them. */
export const convertedList = <Doc, Row>(
  list: Source<Doc[]>,
  convert: (docs: Doc[]) => Row[],
): Source<Row[]> => ({
  key: list.key,
  listen: ({ next, error }) =>
    list.listen({ next: (docs, hasMore) => next(convert(docs), hasMore), error }),
  loadMore: list.loadMore,
});
