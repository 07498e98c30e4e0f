import { beforeAll, describe, expect, test } from 'vitest';
import { contracts } from '../../domain/contracts';
import { everyone, newCast } from '../support/cast';
import { storedWhere } from '../support/estate';
import { expectWordsFor } from './auditWords';
import { expectClear, expectNoHarmFrom } from './malformed';

/** The code that a call was refused with, or 'ok'. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/**
 * Calls each of an area's operations as every kind of person. A row has:
 * - `allow`: who may call it. They must succeed; all others must be refused.
 * - `input(cast, person)`: a valid input, made afresh for each person who is allowed.
 * - `reads`: true for a staff operation that changes nothing, and so leaves no audit entry.
 * - `createsOnly`: true for a staff operation whose input names no stored document.
 * - `usesUpCast`: true for an operation after which its callers are gone.
 * - `others`: the code that the signed-in others get, where it is not `notAllowed`.
 */
export function describePermissions(area, rows) {
  describe(`who may call ${area}`, () => {
    let cast;
    beforeAll(async () => {
      cast = await newCast();
    });

    test('every operation has a row', () => {
      expect(Object.keys(rows).sort()).toEqual(Object.keys(contracts[area]).sort());
    });

    test.each(Object.keys(rows))('%s', async (operation) => {
      const { allow, input, reads, others = 'notAllowed' } = rows[operation];
      const attempt = (name, given) => outcome(cast[name].call(area, operation, given));
      const forStaff = ['staff', 'office', 'manager'].includes(contracts[area][operation].who);

      const valid = await input(cast, cast[allow[0]]);
      for (const name of everyone.filter((each) => !allow.includes(each))) {
        expect(await attempt(name, valid), name).toBe(name === 'signedOut' ? 'signedOut' : others);
      }
      if (forStaff && !rows[operation].createsOnly) {
        const asOwn = { ...valid, estateId: cast.otherEstate.estateId };
        expect(await attempt('otherEstateStaff', asOwn), "under the caller's own estate").toBe(
          'notFound',
        );
      }
      for (const name of allow)
        expect(await attempt(name, await input(cast, cast[name])), name).toBe('ok');

      if (rows[operation].usesUpCast) cast = await newCast();
      if (!forStaff) return;
      const entries = await storedWhere('audit', 'action', `${area}.${operation}`);
      entries.forEach(expectWordsFor);
      if (reads) return;
      const actors = entries
        .filter(({ estateId }) => estateId === cast.estateId)
        .map(({ actorId }) => actorId);
      expect(actors).toEqual(expect.arrayContaining(allow.map((name) => cast[name].uid)));
    });

    test.each(Object.keys(rows))('%s, with malformed input', async (operation) => {
      const { allow, input } = rows[operation];
      const person = cast[allow.at(-1)];
      await expectNoHarmFrom(person, area, operation, await input(cast, person));
      expectClear(await outcome(person.call(area, operation, ['x'])), 'over HTTP');
    });
  });
}
