import Database from 'better-sqlite3';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { MIGRATIONS } from '../../src/services/database/migrations/index.js';

// better-sqlite3 would bind whole numbers as floats, and refuses booleans, unlike expo-sqlite.
const bind = (params) =>
  params.map((value) => (Number.isInteger(value) || typeof value === 'boolean' ? BigInt(value) : value));

// The interface of src/platform/database.js, on real SQLite in Node.
export function openNodeDatabase(file = ':memory:') {
  const sqlite = new Database(file);
  // A statement's memory waits for the garbage collector, which in a long run means gigabytes.
  const prepare = memoize((sql) => sqlite.prepare(sql));
  return {
    sqlite,
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => prepare(sql).run(bind(params)),
    all: async (sql, params) => prepare(sql).all(bind(params)),
    close: async () => void sqlite.close(),
  };
}

const migratedBytes = once(() =>
  new Database().exec(`${MIGRATIONS.join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`).serialize(),
);

// An empty shop's database. Copying one is far quicker than migrating it.
export const openMigratedDatabase = () => openNodeDatabase(migratedBytes());
