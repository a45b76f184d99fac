import memoize from 'lodash/memoize.js';

/** Remembers what a pure function of a text gave, and starts afresh once it holds `most` answers. */
export function remembering(work, most) {
  const remembered = memoize(work);
  remembered.cache = new Map();
  return (text) => {
    if (remembered.cache.size > most) remembered.cache.clear();
    return remembered(text);
  };
}
