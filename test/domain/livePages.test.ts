import { expect, test, vi } from 'vitest';
import { livePages } from '../../src/services/live/pages';

// A collection whose rows are numbered from 1, newest first.
const store = vi.hoisted(() => ({ newest: 0, listeners: new Set() }));

vi.mock('firebase/firestore', () => ({
  query: (...parts) => Object.assign({ after: Infinity, until: 0 }, ...parts),
  startAfter: ({ id }) => ({ after: id }),
  endAt: ({ id }) => ({ until: id }),
  limit: (size) => ({ size }),
}));
vi.mock('../../src/services/live/sources', () => ({
  plainDoc: (doc) => doc,
  listenToQuery({ after, until, size }, { next }) {
    const answer = (rows) =>
      next(rows.filter(({ id }) => id < after && id >= until).slice(0, size));
    store.listeners.add(answer);
    return () => store.listeners.delete(answer);
  },
}));

const allRows = () =>
  Array.from({ length: store.newest }, (_, index) => ({ id: store.newest - index }));
const answerAll = () => store.listeners.forEach((answer) => answer(allRows()));

test.each([0, 7, 8, 50])('paging reaches every row, with %i arriving on the way', (arriving) => {
  store.newest = 30;
  const source = livePages('rows', () => ({}), { pageSize: 2 });
  let shown;
  const stop = source.listen({ next: (rows, hasMore) => (shown = { rows, hasMore }) });

  for (let step = 0; step < 60; step++) {
    if (step === 3) store.newest += arriving;
    answerAll();
    expect(shown.rows).toEqual(allRows().slice(0, shown.rows.length));
    expect(store.listeners.size).toBeLessThanOrEqual(6);
    source.loadMore();
  }
  stop();
  expect(shown).toEqual({ rows: allRows(), hasMore: false });
  expect(store.listeners.size).toBe(0);
});
