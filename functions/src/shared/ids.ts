import { createHash, randomBytes, randomInt } from 'node:crypto';

/** 128 random bits: an id, or a token that nobody can guess. */
export const randomId = () => randomBytes(16).toString('hex');

export const randomCode = ({ alphabet, length }: { alphabet: string; length: number }) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** The same parts always give the same id, so what they name cannot be stored twice. */
export const idFrom = (...parts: (string | number)[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);

/** For a collection where callers make ids too. Theirs hold no hyphen, so none can take this first. */
export const reservedId = (kind: string, ...parts: (string | number)[]) =>
  `${kind}-${idFrom(...parts)}`;
