// A released migration never changes: add another. `bytes` is the engine's type for binary data.
import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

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

async function addLimitsAndBackups(db, bytes) {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();

  // The id is in the name of each daily backup, and a restore leaves it as it is.
  await add('server', 'databaseId', 'text');
  await add('server', 'backupTriedAt', 'bigint');
  await add('server', 'backedUpAt', 'bigint');
  await add('server', 'backupFile', 'text');
  await add('server', 'backupFailedAt', 'bigint');
  await db
    .updateTable('server')
    .set({ databaseId: randomBytes(6).toString('hex') })
    .execute();

  await db.schema.createTable('healthProbe').addColumn('filler', bytes).execute();
  await db.insertInto('healthProbe').values({ filler: null }).execute();

  await add('accounts', 'createdAt', 'bigint');
  await add('accounts', 'rowLayouts', bytes);
  await add('accounts', 'originId', 'text');
  await add('accounts', 'storedBytes', 'bigint', (column) => column.notNull().defaultTo(0));
  const bytesIn = (table) =>
    sql`(select coalesce(sum(length(sealed)), 0) from ${sql.table(table)} where account_id = accounts.id)`;
  await db
    .updateTable('accounts')
    .set({ storedBytes: sql`${bytesIn('syncedRows')} + ${bytesIn('images')}` })
    .execute();
}

// A row names its account three times over, counting its indexes, so it does so by a small number.
async function numberAccounts(db, bytes) {
  const { schema } = db;
  await schema.alterTable('accounts').addColumn('accountNo', 'integer').execute();
  await sql`update accounts set account_no = numbered.n
    from (select id, row_number() over (order by id) as n from accounts) as numbered
    where numbered.id = accounts.id`.execute(db);
  await schema.createIndex('accountsByNumber').unique().on('accounts').column('accountNo').execute();

  await schema.dropIndex('syncedRowsByCommit').execute();
  await schema.alterTable('syncedRows').renameTo('earlierRows').execute();
  await schema
    .createTable('syncedRows')
    .addColumn('accountNo', 'integer', required)
    .addColumn('tableName', 'text', required)
    .addColumn('rowId', 'text', required)
    .addColumn('commitNo', 'bigint', required)
    .addColumn('sealed', bytes, required)
    .addPrimaryKeyConstraint('syncedRowsByNumber', ['accountNo', 'tableName', 'rowId'])
    .execute();
  await sql`insert into synced_rows select account_no, table_name, row_id, commit_no, sealed
    from earlier_rows join accounts on accounts.id = account_id`.execute(db);
  await schema.dropTable('earlierRows').execute();
  await schema
    .createIndex('syncedRowsByCommit')
    .on('syncedRows')
    .columns(['accountNo', 'commitNo', 'tableName'])
    .execute();
}

const STEPS = {
  '001-create-tables': createTables,
  '002-limits-and-backups': addLimitsAndBackups,
  '003-number-accounts': numberAccounts,
};

// Kysely runs migrations in a transaction on PostgreSQL only, and a half-made SQLite schema could not resume.
const inTransaction = (db, step) => (db.isTransaction ? step(db) : db.transaction().execute(step));

export const migrationsFor = (bytes) =>
  Object.fromEntries(
    Object.entries(STEPS).map(([name, step]) => [
      name,
      { up: (db) => inTransaction(db, (tx) => step(tx, bytes)) },
    ]),
  );
