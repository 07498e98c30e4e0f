import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkRecord } from '../../domain/ballots';
import { chainOf, sha256 } from '../../functions/src/votes/chain';

const secret = 'a secret of at least thirty-two characters';
const vote = {
  id: 'vote1',
  estateId: 'estate1',
  question: '是否加装充电棚？',
  description: '',
  options: ['Yes', 'No', 'Abstain'],
  buildings: ['*'],
  voters: 'members',
  showResults: 'afterClose',
  households: 30,
  opensAt: 1000,
  closesAt: 2000,
};
const chain = chainOf(vote, secret);

const salt = fc.nat().map((seed) => sha256(String(seed)));
const choice = fc.record({ optionIndex: fc.nat(2), salt }, { noNullPrototype: true });
const choices = fc.array(choice, { minLength: 2, maxLength: 12 });

function castAll(cast, on = chain) {
  let head = on.start();
  const ballots = cast.map((each) => {
    const appended = on.append(head, each);
    head = appended.head;
    return appended.ballot;
  });
  return { head, ballots };
}

const flipped = (hex, seed) => {
  const at = seed % hex.length;
  return hex.slice(0, at) + (hex[at] === '0' ? '1' : '0') + hex.slice(at + 1);
};

test('a receipt and a tag are the documented hashes', () => {
  const own = { optionIndex: 1, salt: 'ab'.repeat(32) };
  const { head, ballots } = castAll([own]);
  const first = sha256('["是否加装充电棚？",["Yes","No","Abstain"],1000,2000]');
  const receipt = sha256(`["vote1",1,"${own.salt}","${first}"]`);
  expect(chain.recount(head, ballots)).toMatchObject({
    receipts: [receipt],
    tags: [[], [sha256(own.salt + receipt)], []],
  });
});

test('an untouched chain counts every ballot for its option, and all are sealed to one length', () => {
  fc.assert(
    fc.property(choices, (cast) => {
      const { head, ballots } = castAll(cast);
      expect(chain.recount(head, ballots).tags.map(({ length }) => length)).toEqual(
        [0, 1, 2].map((index) => cast.filter(({ optionIndex }) => optionIndex === index).length),
      );
      expect(new Set(ballots.map(({ sealed }) => sealed.length)).size).toBe(1);
    }),
  );
});

describe('tampering with any stored ballot, the last included, is detected', () => {
  /** Even with a seal that opens, and a receipt that is right for its place. */
  const forged = (cast, at, other) => castAll([...cast.slice(0, at), other]).ballots[at];
  const changing =
    (field) =>
    ({ ballots, at, seed }) =>
      ballots.with(at, { ...ballots[at], [field]: flipped(ballots[at][field], seed) });

  const tamperings = {
    'changing its seal': changing('sealed'),
    'changing its receipt': changing('receiptHash'),
    'changing its link': changing('prevHash'),
    'changing its place': ({ ballots, at }) =>
      ballots.with(at, { ...ballots[at], position: at + 1 }),
    'dropping its fields': ({ ballots, at }) => ballots.with(at, {}),
    "giving it another's seal": ({ ballots, at }) =>
      ballots.with(at, { ...ballots[at], sealed: ballots.at(at - 1).sealed }),
    'changing its choice': ({ ballots, cast, at }) =>
      ballots.with(
        at,
        forged(cast, at, { ...cast[at], optionIndex: (cast[at].optionIndex + 1) % 3 }),
      ),
    'removing it': ({ ballots, at }) => ballots.toSpliced(at, 1),
    'removing it and all after it': ({ ballots, at }) => ballots.slice(0, at),
    'adding a copy': ({ ballots, at }) => ballots.toSpliced(at, 0, ballots[at]),
    'adding one after it': ({ ballots, cast, at, other }) =>
      ballots.toSpliced(at + 1, 0, forged(cast, at + 1, other)),
    'swapping it with another': ({ ballots, at }) =>
      ballots.with(at, ballots.at(at - 1)).with(at - 1, ballots[at]),
  };

  test.each(Object.entries(tamperings))('%s', (name, tamper) => {
    fc.assert(
      fc.property(choices, choice, fc.nat(), (cast, other, seed) => {
        const { head, ballots } = castAll(cast);
        for (const at of [seed % cast.length, cast.length - 1]) {
          const altered = tamper({ ballots, cast, at, other, seed });
          expect(chain.recount(head, altered)).toBeNull();
          if (name === 'changing its place') continue;
          // The forger also puts right all that needs no secret.
          const renumbered = altered.map((ballot, position) => ({ ...ballot, position }));
          const fitted = {
            ...head,
            length: altered.length,
            lastHash: altered.at(-1)?.receiptHash ?? ballots[0].prevHash,
          };
          expect(chain.recount(fitted, renumbered)).toBeNull();
        }
      }),
      { numRuns: 100 },
    );
  });
});

test.each(
  Object.entries({
    question: 'Another?',
    description: 'More',
    options: ['No', 'Yes', 'Abstain'],
    buildings: ['1'],
    voters: 'owners',
    showResults: 'live',
    households: 3,
    opensAt: 1001,
    closesAt: 1999,
  }),
)("a change of the vote's %s breaks the chain, and no ballot is added to it", (field, value) => {
  const own = { optionIndex: 0, salt: 'ab'.repeat(32) };
  const { head, ballots } = castAll([own]);
  const changed = chainOf({ ...vote, [field]: value }, secret);
  expect(changed.recount(head, ballots)).toBeNull();
  expect(() => changed.append(head, own)).toThrow('chainBroken');
});

test('another secret opens no ballot, and is told apart from a broken chain', () => {
  const { head, ballots } = castAll([{ optionIndex: 0, salt: 'ab'.repeat(32) }]);
  const wrong = chainOf(vote, `not ${secret}`);
  expect(wrong.choiceOf(ballots[0])).toBeNull();
  expect(() => wrong.recount(head, ballots)).toThrow('notConfigured');
});

describe("the voter's own check, against a server that cheats with the secret in hand", () => {
  const cast = [0, 1, 0, 2].map((optionIndex, turn) => ({
    optionIndex,
    salt: sha256(String(turn)),
  }));
  const { head, ballots } = castAll(cast);
  const honest = chain.recount(head, ballots);
  const own = {
    receipt: ballots[1],
    choice: { ...cast[1], question: vote.question, option: 'No' },
  };

  function check(record, evidence = own, published = {}) {
    const text = JSON.stringify(record);
    const count = {
      counts: record.tags.map(({ length }) => length),
      lastHash: record.receipts.at(-1),
      recordHash: sha256(text),
      ...published,
    };
    return checkRecord(
      async (each) => sha256(each),
      { vote: { ...vote, ...record }, count, text },
      evidence,
    );
  }

  test('an honest record passes, as far as each phone can tell', async () => {
    expect(await check(honest)).toEqual({ record: true, listed: true, choice: true, totals: true });
    expect(await check(honest, { receipt: ballots[0] })).toEqual({
      record: true,
      listed: true,
      totals: true,
    });
    expect(await check(honest, {})).toEqual({ record: true, totals: true });
  });

  const [yes, no, abstain] = honest.tags;
  test.each([
    ['a ballot moved to another option', { tags: [[...yes, ...no], [], abstain] }, {}, 'choice'],
    ['two options swapped', { options: ['No', 'Yes', 'Abstain'] }, {}, 'choice'],
    ['a receipt left out', { receipts: honest.receipts.toSpliced(1, 1) }, {}, 'listed'],
    ['receipts reordered', { receipts: honest.receipts.toReversed() }, {}, 'listed'],
    ['a tag with no receipt', { tags: [[...yes, sha256('x')], no, abstain] }, {}, 'totals'],
    ['a tag under two options', { tags: [yes, no, no] }, {}, 'totals'],
    ['other totals', {}, { counts: [3, 0, 1] }, 'totals'],
    ['another question', { question: 'Another?' }, {}, 'record'],
    ['another file', {}, { recordHash: sha256('x') }, 'record'],
    ['another last hash', {}, { lastHash: sha256('x') }, 'record'],
  ])('%s fails', async (_, change, published, failing) => {
    expect((await check({ ...honest, ...change }, own, published))[failing]).toBe(false);
  });
});
