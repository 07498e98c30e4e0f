import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { contracts } from '../../domain/contracts';
import { Refusal } from '../../domain/errors';
import { db } from '../../functions/src/shared/firebase';
import { stringsIn } from '../../src/i18n/strings';

const nested = (depth) => (depth === 0 ? [] : { in: [nested(depth - 1)] });

export const awkwardValue = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a/b',
    '../access',
    '.',
    '__proto__',
    '__x__',
    'constructor',
    'a.b',
    '\0',
    '\ud800',
    '=1+1',
    '<b>',
  ),
  fc.constantFrom(undefined, null, true, 0, -1, 1.5, 2 ** 53, 1e308, '1', [], {}, [null], [[]]),
  fc.constantFrom('x'.repeat(1_100_000), '林'.repeat(600), Array(60_000).fill('x'), nested(500)),
  fc.jsonValue({ maxDepth: 2 }),
);

const placesIn = (value, above = []) => [
  above,
  ...Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner, [...above, key]),
  ),
];

const withAt = (value, [key, ...deeper], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(structuredClone(value), { [key]: withAt(value[key], deeper, replacement) });

const runs = Number(process.env.MALFORMED_RUNS ?? 12);

/** Copies of a valid input, each with an awkward value in one place. */
export const spoilingsOf = (valid) =>
  fc
    .sample(fc.tuple(fc.constantFrom(...placesIn(valid)), awkwardValue), runs)
    .map(([place, value]) => ({
      place,
      spoilt: withAt(valid, place, value),
      about: `${place.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
    }));

const worded = Object.keys(stringsIn('en').refusals).filter((code) => code !== 'unexpected');
export const expectClear = (code, about) => expect(worded, about).toContain(code);

/**
 * Spoils one place of a valid input at a time. What the contract rejects must be refused in words
 * before any write; what it lets through must not end in an internal error.
 */
export async function expectNoHarmFrom(person, area, operation, valid) {
  const writes = [
    vi.spyOn(WriteBatch.prototype, 'commit'),
    vi.spyOn(db, 'runTransaction'),
    vi.spyOn(db, 'bulkWriter'),
  ];
  try {
    for (const { spoilt: input, about } of spoilingsOf(valid)) {
      writes.forEach((spy) => spy.mockClear());
      const failure = await person
        .at()(area, operation, input)
        .then(
          () => null,
          (error) => error,
        );
      if (failure) expectClear(failure instanceof Refusal ? failure.code : String(failure), about);
      if (contracts[area][operation].input.safeParse(input).success) continue;
      expect(failure, about).not.toBeNull();
      for (const spy of writes) expect(spy, about).not.toHaveBeenCalled();
    }
  } finally {
    writes.forEach((spy) => spy.mockRestore());
  }
}
