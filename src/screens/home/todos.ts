import type { RowProps } from '../../components/Row';
import type { Live } from '../../hooks/useLive';

/** Something that an area wants from the resident. */
export type Todo = RowProps & { id: string };

/** An area's to-dos: undefined while they load, and none if they fail, so the others still show. */
export function todosFrom<Value>({ data, error }: Live<Value>, pick: (data: Value) => Todo[]) {
  if (data !== undefined) return pick(data);
  return error ? [] : undefined;
}
