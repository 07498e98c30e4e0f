import type { z } from 'zod';
import type { EstateRole } from '../access';

/** Who may call decides what the input must name: the household or estate to check them against. */
export type Operation = (
  | { who: 'anyone' | 'signedIn'; input: z.ZodType }
  | { who: 'member'; input: z.ZodType<{ householdId: string }> }
  | { who: EstateRole; input: z.ZodType<{ estateId: string }> }
) & { result?: { type?: unknown } };

export type AreaContract = Record<string, Operation>;

/** Declares an operation's result, which exists only as a type. */
export const returns = <Result>(): { type?: Result } => ({});

export type InputOf<Op> = Op extends { input: infer Schema } ? z.input<Schema> : never;
export type ParsedInputOf<Op> = Op extends { input: infer Schema } ? z.output<Schema> : never;
export type ResultOf<Op> = Op extends { result: { type?: infer Result } } ? Result : void;
