// A released migration never changes: add another. `bytes` is the engine's type for binary data.

const required = (column) => column.notNull();
const primary = (column) => column.notNull().primaryKey();

async function createTables(db, bytes) {
  const { schema } = db;

  // One row, for the server as a whole.
  await schema
    .createTable('server')
    .addColumn('id', 'integer', primary)
    .addColumn('keyCheck', bytes)
    .addColumn('ownerSecretHash', 'text')
    .execute();
  await db.insertInto('server').values({ id: 1 }).execute();

  // A deleted account keeps its row, with no usable identity and no key, so that its id stays retired.
  await schema
    .createTable('accounts')
    .addColumn('id', 'text', primary)
    .addColumn('identity', 'text', (column) => column.unique())
    .addColumn('wrappedKey', bytes)
    .addColumn('devicesIssued', 'integer', required)
    .addColumn('lastCommitNo', 'bigint', required)
    .addColumn('deletedAt', 'bigint')
    .execute();

  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('accountId', 'text', required)
    .addColumn('sessionId', 'text', required)
    .addColumn('parentHash', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('tokensBySession').on('tokens').columns(['accountId', 'sessionId']).execute();

  await schema
    .createTable('nonces')
    .addColumn('hash', 'text', primary)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('commits')
    .addColumn('accountId', 'text', required)
    .addColumn('commitNo', 'bigint', required)
    .addColumn('tag', 'text', required)
    .addColumn('rowsSoFar', 'bigint', required)
    .addPrimaryKeyConstraint('commitsKey', ['accountId', 'commitNo'])
    .execute();

  await schema
    .createTable('syncedRows')
    .addColumn('accountId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('rowId', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('updatedBy', 'text', required)
    .addColumn('commitNo', 'bigint', required)
    .addColumn('sealed', bytes, required)
    .addPrimaryKeyConstraint('syncedRowsKey', ['accountId', 'tableName', 'rowId'])
    .execute();
  await schema
    .createIndex('syncedRowsByCommit')
    .on('syncedRows')
    .columns(['accountId', 'commitNo', 'tableName'])
    .execute();

  await schema
    .createTable('images')
    .addColumn('accountId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('contentType', 'text', required)
    .addColumn('sealed', bytes, required)
    .addPrimaryKeyConstraint('imagesKey', ['accountId', 'id'])
    .execute();
}

const STEPS = { '001-create-tables': createTables };

// Kysely runs migrations in a transaction on PostgreSQL only, and a half-made SQLite schema could not resume.
const inTransaction = (db, step) => (db.isTransaction ? step(db) : db.transaction().execute(step));

export const migrationsFor = (bytes) =>
  Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [
      name,
      { up: (db) => inTransaction(db, (tx) => step(tx, bytes)) },
    ]),
  );
