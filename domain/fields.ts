import { z } from 'zod';
import { because, type RefusalCode } from './errors';
import { maxAmountFen, parseYuan } from './money';
import { parsePhone } from './phone';

/** The id of a stored document. Firestore reserves ids that start with underscores. */
export const id = z
  .string(because('required'))
  .regex(/^[A-Za-z0-9][\w-]{0,99}$/, because('required'));

/** An id that the caller made for what it creates. It also fits providers' trade numbers. */
export const freshId = z.string().regex(/^[A-Za-z0-9]{16,32}$/);

/** Counts code points, so a rare Chinese character or a simple emoji is one. */
export const lengthOf = (value: string) => [...value].length;

export const optionalText = (max: number) =>
  z
    .string(because('required'))
    .trim()
    .refine((value) => value.length <= 2 * max && lengthOf(value) <= max, because('tooLong'));

export const text = (max: number) => optionalText(max).min(1, because('required'));

/** A short typed field, read by one of the domain's forgiving parsers. */
export const typed = <Value>(parse: (text: string) => Value | null, code: RefusalCode) =>
  text(100).transform((input, context) => {
    const value = parse(input);
    if (value === null) context.addIssue({ code: 'custom', message: code, input });
    return value ?? z.NEVER;
  });

export const amountFen = z
  .int(because('badAmount'))
  .min(1, because('amountOutOfRange'))
  .max(maxAmountFen, because('amountOutOfRange'));

export const typedYuan = typed(parseYuan, 'badAmount').pipe(amountFen);
export const typedPhone = typed(parsePhone, 'badPhone');
export const day = z.iso.date(because('badDate')).regex(/^20/, because('badDate'));
export const month = z
  .string(because('badDate'))
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, because('badDate'));

export const language = z.enum(['zh', 'en']);
export type Language = z.infer<typeof language>;
