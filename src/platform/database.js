import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// FULL, so that a confirmed bill survives a dead battery. This is the only connection, so it keeps the
// lock, which also lets SQLite keep its page cache between transactions.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;`;

export async function openDatabase(name) {
  const database = await openDatabaseAsync(name);
  await database.execAsync(PRAGMAS);
  return {
    exec: (sql) => database.execAsync(sql),
    run: (sql, params) => database.runAsync(sql, params),
    all: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}

export const deleteDatabase = (name) => deleteDatabaseAsync(name);
