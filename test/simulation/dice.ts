import { idFrom } from '../../functions/src/shared/ids';

/** Random choices that follow from the seed alone. */
export function diceFor(...seed) {
  let thrown = 0;
  const below = (limit) => parseInt(idFrom(...seed, thrown++).slice(0, 12), 16) % limit;
  return {
    below,
    percent: (share) => below(100) < share,
    pick: (options) => options[below(options.length)],
  };
}
