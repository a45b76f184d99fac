/** One bit for each letter in a word. Comparing these rules out most pairs before any distance is worked out. */
export function letterBits(word) {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 29);
  return bits;
}

export function hasAtMostBits(bits, most) {
  let rest = bits;
  for (let dropped = 0; dropped < most; dropped++) rest &= rest - 1;
  return rest === 0;
}

/** Slips of the finger between what was typed and a word (`whole`), or the word's beginning (`start`). */
export function typoDistance(typed, word, most) {
  let beforeLast = [];
  let last = [];
  for (let column = 0; column <= word.length; column++) last[column] = column;
  for (let row = 1; row <= typed.length; row++) {
    const current = [row];
    let least = row;
    for (let column = 1; column <= word.length; column++) {
      let cost = last[column - 1];
      if (typed[row - 1] !== word[column - 1]) {
        if (last[column] < cost) cost = last[column];
        if (current[column - 1] < cost) cost = current[column - 1];
        const isSwap = typed[row - 1] === word[column - 2] && typed[row - 2] === word[column - 1];
        if (isSwap && beforeLast[column - 2] < cost) cost = beforeLast[column - 2];
        cost += 1;
      }
      current[column] = cost;
      if (cost < least) least = cost;
    }
    if (least > most) return { whole: Infinity, start: Infinity };
    beforeLast = last;
    last = current;
  }
  return { whole: last[word.length], start: Math.min(...last) };
}

// Costs in tenths of a wholly different sound.
const DIFFERENT = 10;
const SWAP_COSTS = {};
for (const [cost, pairs] of [
  [3, 'ae ei ou ao au sj'],
  [5, 'ai eo eu io iu jg Ck Cs Ct vb dr lr nm fp uv ov'],
]) {
  for (const [one, other] of pairs.split(' ')) {
    (SWAP_COSTS[one] ??= {})[other] = cost;
    (SWAP_COSTS[other] ??= {})[one] = cost;
  }
}
const GAP_COSTS = { a: 3, e: 4, i: 4, o: 4, u: 4, h: 4, v: 6, n: 7, r: 8, s: 8 };
const NO_SWAPS = {};

/**
 * How unlike two sounds are. Vowels count for little, since English spelling says little about them.
 * With `asStart`, `one` is compared with the beginning of `other` that is most like it.
 */
export function soundDistance(one, other, most, asStart = false) {
  let last = [0];
  for (let column = 1; column <= other.length; column++) {
    last[column] = last[column - 1] + (GAP_COSTS[other[column - 1]] ?? DIFFERENT);
  }
  for (let row = 0; row < one.length; row++) {
    const letter = one[row];
    const gap = GAP_COSTS[letter] ?? DIFFERENT;
    const swaps = SWAP_COSTS[letter] ?? NO_SWAPS;
    const current = [last[0] + gap];
    let least = current[0];
    for (let column = 1; column <= other.length; column++) {
      const facing = other[column - 1];
      const cost = Math.min(
        last[column - 1] + (facing === letter ? 0 : (swaps[facing] ?? DIFFERENT)),
        last[column] + gap,
        current[column - 1] + (GAP_COSTS[facing] ?? DIFFERENT),
      );
      current[column] = cost;
      if (cost < least) least = cost;
    }
    if (least > most) return Infinity;
    last = current;
  }
  return asStart ? Math.min(...last) : last[other.length];
}
