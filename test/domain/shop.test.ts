import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { typedStock } from '../../domain/contracts/shop';
import { objectionTo, restocked, shopLimits } from '../../domain/shop';
import { keywordFor, keywordsOf, matches } from '../../domain/shopSearch';

describe('search', () => {
  const finds = (name, search) =>
    keywordsOf({ name, category: 'fresh' }).includes(keywordFor({ category: 'drinks', search })) &&
    matches(name, search);

  test.each([
    ['烟台红富士苹果 1.5kg', '苹果', true],
    ['烟台红富士苹果 1.5kg', '苹果　烟台', true],
    ['烟台红富士苹果 1.5kg', '烟台红富士梨', false],
    ['鲜牛奶950ml', '９５０ＭＬ', true],
    ['Free-range eggs, 15', 'EGG ran', true],
    ['Free-range eggs, 15', 'eggs duck', false],
    ['Antibacterial wipes', 'antibacterial', true],
  ])('%s, by %s: %s', (name, search, found) => expect(finds(name, search)).toBe(found));

  test('any stretch of a Chinese name finds it, with few keywords', () => {
    const names = fc.array(fc.constantFrom(...'红富士苹果鲜牛奶𠮷'), {
      minLength: 1,
      maxLength: shopLimits.name,
      size: 'max',
    });
    fc.assert(
      fc.property(names, fc.nat(), fc.nat(8), (characters, pick, length) => {
        const [name, from] = [characters.join(''), pick % characters.length];
        expect(finds(name, characters.slice(from, from + length + 1).join(''))).toBe(true);
        expect(keywordsOf({ name, category: 'fresh' }).length).toBeLessThan(4 * shopLimits.name);
      }),
    );
  });
});

describe('stock', () => {
  test.each([
    ['１２ ', 12],
    ['0', 0],
    ['1.5', undefined],
    ['-1', undefined],
    ['100000', undefined],
    ['', undefined],
  ])('typed as "%s" is %s', (typed, stock) => expect(typedStock.safeParse(typed).data).toBe(stock));

  test('an edit never makes it negative, and repeating it changes nothing', () => {
    fc.assert(
      fc.property(fc.nat(100), fc.integer({ min: -100, max: 100 }), (stock, stockChange) => {
        const edit = { editId: 'new', stockChange };
        const after = restocked(edit, { stock, recentEdits: [{ editId: 'old', stockChange: 7 }] });
        expect(after.stock).toBe(Math.max(stock + stockChange, 0));
        expect(restocked(edit, after)).toEqual(after);
      }),
    );
  });

  test('an edit that is corrected and sent again adds only the correction', () => {
    const saved = restocked({ editId: 'a', stockChange: 5 });
    expect(restocked({ editId: 'a', stockChange: 8 }, saved).stock).toBe(8);
  });

  test('an edit that is sent again after another counts once', () => {
    const first = { editId: 'a', stockChange: 5 };
    const saved = restocked({ editId: 'b', stockChange: 1 }, restocked(first));
    expect(restocked(first, saved).stock).toBe(6);
  });

  test('edits cannot add up to more than the limit', () => {
    const brimming = { stock: shopLimits.stock + 2, recentEdits: [] };
    expect(() => restocked({ editId: 'a', stockChange: 1 }, brimming)).toThrow('badStock');
    expect(restocked({ editId: 'a', stockChange: 0 }, brimming).stock).toBe(brimming.stock);
  });
});

test.each([
  [{}, undefined],
  [{ listed: false }, 'notOnSale'],
  [{ stock: 0, priceFen: 1 }, 'soldOut'],
  [{ stock: 2 }, 'fewLeft'],
  [{ priceFen: 499 }, 'priceChanged'],
])('a line whose product became %o meets %s', (change, code) => {
  const product = { listed: true, stock: 3, priceFen: 500, ...change };
  expect(objectionTo({ name: 'Pears', qty: 3, priceFen: 500 }, product)?.code).toBe(code);
});
