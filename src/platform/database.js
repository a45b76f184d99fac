import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { PRAGMAS } from '../config/pragmas.js';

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

// An app that was killed leaves a journal full of old rows beside the database, and deleting would miss it.
// Any write made without PRAGMAS ends by removing that journal.
export async function deleteDatabase(name) {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA application_id = 1').finally(() => database.closeAsync());
  await deleteDatabaseAsync(name);
}
