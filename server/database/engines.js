// All that differs between SQLite and PostgreSQL. Every query elsewhere is written once, for both.
import SqliteDatabase from 'better-sqlite3';
import { CamelCasePlugin, Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

const SQLITE_BUSY_TIMEOUT_MS = 10_000;
const CACHED_STATEMENTS = 100;
const POSTGRES_CONNECT_TIMEOUT_MS = 10_000;

const connect = (dialect) =>
  new Kysely({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });

// Kysely prepares a statement for every query, which costs more than running most of them.
function withStatementCache(database) {
  const statements = new Map();
  return {
    prepare(sql) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      // A Map keeps the order of insertion, so its first key is the one used longest ago.
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
      return statement;
    },
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}

export function openSqlite(file) {
  const database = new SqliteDatabase(file, { timeout: SQLITE_BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // In WAL mode the default setting can lose an acknowledged commit in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  const db = connect(new SqliteDialect({ database: withStatementCache(database) }));
  return {
    db,
    bytesType: 'blob',
    readSnapshot: (read) => db.transaction().execute(read),
    // secure_delete clears the database file, but old pages stay in the log until it is emptied.
    forgetDeleted: () => db.connection().execute(async () => database.pragma('wal_checkpoint(TRUNCATE)')),
    async close() {
      await db.destroy();
      database.close();
    },
  };
}

export function openPostgres(url) {
  // pg gives BIGINT as text, and all of ours are safe integers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: POSTGRES_CONNECT_TIMEOUT_MS,
    types,
  });
  // A dropped connection fails its own query and is replaced. Without listeners it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = connect(new PostgresDialect({ pool }));
  return {
    db,
    bytesType: 'bytea',
    readSnapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    // PostgreSQL's own vacuum reuses the space of deleted rows.
    forgetDeleted: async () => {},
    close: () => db.destroy(),
  };
}
