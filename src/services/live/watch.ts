import type { Refusal } from '../../../domain/errors';
import { asRefusal } from '../refusals';
import { mirrorOf } from './mirror';
import type { Source } from './sources';

export interface Reading<Value> {
  /** Undefined until there is something to show. */
  data: Value | undefined;
  error: Refusal | null;
  hasMore: boolean;
  /** When the data was saved, while it comes from the mirror. Null once the server has answered. */
  mirroredAt: number | null;
}

/** Follows a source: its mirror first, if it has one, and then the server. */
export function watch<Value>(
  source: Source<Value>,
  update: (change: Partial<Reading<Value>>) => void,
) {
  const mirror = source.mirrored ? mirrorOf<Value>(source.key) : null;
  let stopped = false;
  let answered = false;

  // The mirror is only a copy, so a phone whose storage fails still works online.
  (mirror?.read() ?? source.borrow?.())?.then((copy) => {
    if (copy && !answered && !stopped) update({ data: copy.value, mirroredAt: copy.savedAt });
  }, console.warn);

  function next(data: Value, hasMore = false) {
    if (stopped) return;
    answered = true;
    update({ data, hasMore, error: null, mirroredAt: null });
    mirror?.write(source.trim?.(data) ?? data).catch(console.warn);
  }

  function error(cause: unknown) {
    if (stopped) return;
    const refusal = asRefusal(cause);
    if (refusal.code === 'unreachable') return update({ error: refusal });
    answered = true;
    update({ data: undefined, error: refusal, mirroredAt: null });
    if (refusal.code === 'notAllowed') mirror?.remove().catch(console.warn);
  }

  let stop = () => {};
  try {
    stop = source.listen({ next, error });
  } catch (cause) {
    // A link can carry an id that is no valid path.
    error(cause);
  }
  return () => {
    stopped = true;
    stop();
  };
}
