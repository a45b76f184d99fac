// The part of expo-sqlite that the app calls, on real SQLite in memory.
// A name opens the same data until it is deleted, as a file would.
import { openNodeDatabase } from '../../support/nodeDatabase.js';

const databases = new Map();
export const openNames = new Set();

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, openNodeDatabase());
  const database = databases.get(name);
  openNames.add(name);
  return {
    execAsync: database.exec,
    prepareAsync: async (sql) => ({
      async executeAsync(params) {
        if (!database.sqlite.prepare(sql).reader) return database.run(sql, params);
        // The native module makes rows in another realm, which Jest's strict matchers tell apart.
        const rows = Array.from(await database.all(sql, params), (row) => ({ ...row }));
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => void openNames.delete(name),
  };
}

export async function deleteDatabaseAsync(name) {
  await databases.get(name)?.close();
  databases.delete(name);
}
