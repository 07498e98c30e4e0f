import type { z } from 'zod';
import { because, refuse, type RefusalCode } from '../../../domain/errors';

/** Parses outside input, or refuses with the first thing that is wrong with it. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const parsed = schema.safeParse(input, because('invalidInput'));
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  return refuse(issue?.message as RefusalCode, { field: issue?.path.join('.') ?? '' });
}
