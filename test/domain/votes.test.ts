import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatHash, liveStep, parseReceipt, shownLive } from '../../domain/votes';

test('wherever a live vote ends, any two counts that were shown are at least five ballots apart', () => {
  for (let last = 0; last < 60; last++) {
    const live = Array.from({ length: last + 1 }, (_, ballots) => shownLive(ballots));
    const shown = [...new Set([...live, last])];
    const steps = shown.slice(1).map((size, index) => size - shown[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(Math.min(liveStep, last));
    expect(Math.max(...steps)).toBeLessThan(2 * liveStep);
  }
});

test('a receipt is read as it is shown, in capitals or in full width', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{64}$/), (hash) => {
      const wide = [...hash]
        .map((mark) => String.fromCharCode(mark.charCodeAt(0) + 0xfee0))
        .join('');
      for (const typed of [formatHash(hash), hash.toUpperCase(), wide])
        expect(parseReceipt(typed)).toBe(hash);
      expect(parseReceipt(hash.slice(1))).toBeNull();
    }),
  );
});
