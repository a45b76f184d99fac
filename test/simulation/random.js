import { createHash } from 'node:crypto';

// Each `stream` of a seed is independent, so that one more draw in one part leaves the others alone.
export function createRandom(seed, stream) {
  let state = createHash('sha256').update(`${seed}/${stream}`).digest().readUInt32LE() || 1;

  // xorshift32
  function next() {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  const below = (count) => Math.floor(next() * count);
  return {
    next,
    below,
    chance: (share) => next() < share,
    pick: (list) => list[below(list.length)],
    bytes: (count) => Uint8Array.from({ length: count }, () => below(256)),
    // `weights` maps each name to how often it should come up.
    weighted(weights) {
      let left = next() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((name) => (left -= weights[name]) < 0);
    },
  };
}
