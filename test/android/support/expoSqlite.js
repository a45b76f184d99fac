// The part of expo-sqlite that the app calls, on real SQLite in memory.
// A name opens the same data until it is deleted, as a file would.
import Database from 'better-sqlite3';

const databases = new Map();

// better-sqlite3 binds a number as a float, where expo-sqlite binds a whole one as an integer.
function bindable(value) {
  if (typeof value === 'boolean' || Number.isInteger(value)) return BigInt(value);
  return value ?? null;
}

// Rows made by the native module belong to another realm, which Jest's strict matchers tell apart.
const ownRow = (row) => ({ ...row });

export async function openDatabaseAsync(name) {
  const database = databases.get(name) ?? new Database(':memory:');
  if (name !== ':memory:') databases.set(name, database);

  function execute(sql, params) {
    const statement = database.prepare(sql);
    const values = params.flat().map(bindable);
    // To better-sqlite3, ?1 and ?2 are names.
    const bound = /\?\d/.test(sql) ? [Object.fromEntries(values.map((value, i) => [i + 1, value]))] : values;
    if (statement.reader) return { rows: Array.from(statement.all(...bound), ownRow) };
    const { changes, lastInsertRowid } = statement.run(...bound);
    return { rows: [], outcome: { changes, lastInsertRowId: lastInsertRowid } };
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, ...params) => execute(sql, params).outcome,
    getAllAsync: async (sql, ...params) => execute(sql, params).rows,
    getFirstAsync: async (sql, ...params) => execute(sql, params).rows[0] ?? null,
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => {},
  };
}

export async function deleteDatabaseAsync(name) {
  databases.get(name)?.close();
  databases.delete(name);
}
