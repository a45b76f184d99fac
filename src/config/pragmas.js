// FULL, so that a confirmed bill survives a dead battery. This is the only connection, so it keeps the
// lock, which also lets SQLite keep its page cache between transactions.
export const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;`;
