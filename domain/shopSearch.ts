import type { Category, Product } from './shop';

// Firestore has no text search, so a product stores the keywords that find it.

const han = '\\u3400-\\u9fff\\u{20000}-\\u{323af}';
const hanRuns = new RegExp(`[${han}]+`, 'gu');
const hanStart = new RegExp(`^[${han}]`, 'u');

const wordsOf = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(hanRuns, ' $& ')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** A word's beginnings, shortest first. */
function prefixesOf(word: string) {
  const letters = [...word].slice(0, hanStart.test(word) ? 4 : 12);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/** Chinese has no spaces, so a word may begin at any character. */
const startsIn = (word: string) =>
  hanStart.test(word) ? [...word].map((_, index, all) => all.slice(index).join('')) : [word];

export interface Browsing {
  category: Category | 'all';
  /** A search looks through every category. */
  search: string;
}

/** Categories are keywords too, so one index serves every list. */
export const keywordsOf = ({ name, category }: Pick<Product, 'name' | 'category'>) => [
  '#all',
  `#${category}`,
  ...new Set(wordsOf(name).flatMap(startsIn).flatMap(prefixesOf)),
];

/** The one keyword to ask the server for. `matches` then narrows what it sends. */
export function keywordFor({ category, search }: Browsing) {
  const [longest] = wordsOf(search)
    .flatMap(prefixesOf)
    .sort((a, b) => b.length - a.length);
  return longest ?? `#${category}`;
}

export function matches(name: string, search: string) {
  const clean = wordsOf(name).join(' ');
  return wordsOf(search).every((word) => clean.includes(word));
}
