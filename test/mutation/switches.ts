import { Refusal } from '../../domain/errors';

/** The mutant in force, and how often each of the others would have made a difference. */
export const state = { active: null, differences: new Map() };

function isActive(name, differs = true) {
  if (differs) state.differences.set(name, (state.differences.get(name) ?? 0) + 1);
  return state.active === name;
}

const whoseverItIs = (...args) => {
  if (!args.at(-1).exists) throw new Refusal('notFound');
  return args.at(-1).data();
};

/** Whom a token names, whether or not it is good. */
export const bearerOf = (token) => ({
  uid: JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).sub,
});

const lenient = {
  foundIn: whoseverItIs,
  boughtBy: whoseverItIs,
  soldBy: whoseverItIs,
  verify: (_, { body }) => JSON.parse(body),
  'auth.verifyIdToken': async (token) => bearerOf(token),
};

// What `serverMutants.ts` puts in the place of each check.
globalThis.mutation = {
  value: (name, strict, loose) => (isActive(name) ? loose : strict),
  condition: (name, value, forced) => (isActive(name, Boolean(value) !== forced) ? forced : value),
  filter: (name, query) => (isActive(name) ? () => query : query.where.bind(query)),
  checker:
    (name, checker, strict) =>
    (...args) => {
      if (state.active === name) return lenient[checker]?.(...args);
      function noteRefusal(error) {
        isActive(name);
        throw error;
      }
      try {
        const result = strict(...args);
        return result instanceof Promise ? result.catch(noteRefusal) : result;
      } catch (error) {
        noteRefusal(error);
      }
    },
};
