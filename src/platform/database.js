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

export const deleteDatabase = (name) => deleteDatabaseAsync(name);
