import {
  getAggregateFromServer,
  getCountFromServer,
  onSnapshot,
  sum,
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { docAt } from '../backend';
import { findInMirrors, type Mirrored } from './mirror';

export interface Observer<Value> {
  next(value: Value, hasMore?: boolean): void;
  error(error: unknown): void;
}

export interface SourceOptions {
  /** Keep the last value on the phone, to show at once and while offline. */
  mirrored?: boolean;
}

/** Something that `useLive` can show. Making one reads nothing. */
export interface Source<Value> extends SourceOptions {
  /** Equal keys mean the same data. */
  key: string;
  listen(observer: Observer<Value>): () => void;
  loadMore?(): void;
  /** The part of a value that is worth mirroring. */
  trim?(value: Value): Value;
  /** Finds a copy on the phone, for a source that keeps none of its own. */
  borrow?(): Promise<Mirrored<Value> | null>;
}

/** A document as its domain type: plain JSON, with times in milliseconds. */
export function plainDoc<Doc>(snapshot: DocumentSnapshot): Doc {
  const fields = Object.entries<unknown>(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id } as Doc;
}

/**
 * Drops snapshots until the server has answered. Firestore's cache can be empty or partial, and
 * would then show a wrong total or overwrite the mirror.
 */
function onceConfirmed<Snapshot extends { metadata: SnapshotMetadata }>(
  next: (snapshot: Snapshot) => void,
) {
  let confirmed = false;
  return (snapshot: Snapshot) => {
    confirmed ||= !snapshot.metadata.fromCache;
    if (confirmed) next(snapshot);
  };
}

export const listenToQuery = (query: Query, observer: Observer<QueryDocumentSnapshot[]>) =>
  onSnapshot(
    query,
    { includeMetadataChanges: true },
    onceConfirmed((snapshot) => observer.next(snapshot.docs)),
    observer.error,
  );

interface DocOptions<Doc> extends SourceOptions {
  /** Mirrored lists that may hold the document, so that it opens from them while offline. */
  listedIn?: Source<Doc[]>[];
}

/** One document, or null when there is none. */
export const liveDoc = <Doc extends { id: string }>(
  path: string,
  { listedIn = [], ...options }: DocOptions<Doc> = {},
): Source<Doc | null> => ({
  ...options,
  key: path,
  borrow: () =>
    findInMirrors<Doc>(
      listedIn.map((list) => list.key),
      path.split('/').at(-1),
    ),
  listen: (observer) =>
    onSnapshot(
      docAt(path),
      { includeMetadataChanges: true },
      onceConfirmed<DocumentSnapshot>((snapshot) =>
        observer.next(snapshot.exists() ? plainDoc<Doc>(snapshot) : null),
      ),
      observer.error,
    ),
});

/** A whole query. For a list that keeps growing, give it a limit or use `livePages`. */
export const liveList = <Doc>(
  key: string,
  query: () => Query,
  options?: SourceOptions,
): Source<Doc[]> => ({
  ...options,
  key,
  listen: ({ next, error }) =>
    listenToQuery(query(), { next: (docs) => next(docs.map(plainDoc<Doc>)), error }),
});

/** An answer that has no listener, such as a callable's. It is asked each time its screen shows. */
export const fetched = <Value>(
  key: string,
  fetch: () => Promise<Value>,
  options?: SourceOptions,
): Source<Value> => ({
  ...options,
  key,
  listen({ next, error }) {
    fetch().then(next, error);
    return () => {};
  },
});

export const countOf = async (query: Query) => (await getCountFromServer(query)).data().count;

export const sumOf = async (field: string, query: Query) =>
  (await getAggregateFromServer(query, { total: sum(field) })).data().total;

/** An answer that is asked again whenever one of a few small queries changes. */
export const refetched = <Value>(
  key: string,
  triggers: () => Query[],
  fetch: () => Promise<Value>,
  options?: SourceOptions,
): Source<Value> => ({
  ...options,
  key,
  listen({ next, error }) {
    const queries = triggers();
    const seen = new Map<Query, string>();
    let latest = 0;
    const onChange = (query: Query) => (docs: QueryDocumentSnapshot[]) => {
      // The server cannot count a write that has not reached it.
      if (docs.some((doc) => doc.metadata.hasPendingWrites)) return;
      const state = JSON.stringify(docs.map(plainDoc));
      if (seen.get(query) === state || seen.set(query, state).size < queries.length) return;
      const turn = ++latest;
      fetch().then((value) => turn === latest && next(value), error);
    };
    const stops = queries.map((query) => listenToQuery(query, { next: onChange(query), error }));
    return () => stops.forEach((stop) => stop());
  },
});
