import { isDeepStrictEqual } from 'node:util';
import { refuse } from '../../../domain/errors';

/** A repeat is harmless, but a repeat with edits must not pass for saved. */
export function refuseIfEdited<Saved extends object>(
  saved: Saved,
  repeated: Partial<NoInfer<Saved>>,
) {
  if (!isDeepStrictEqual({ ...saved, ...repeated }, saved)) refuse('alreadySaved');
}
