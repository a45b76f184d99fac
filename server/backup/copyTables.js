import { sql } from 'kysely';

// Each table that a backup holds, with its primary key and how many rows to copy at a time.
const TABLES = {
  accounts: { key: ['id'], batchRows: 1_000 },
  tokens: { key: ['hash'], batchRows: 1_000 },
  commits: { key: ['accountId', 'commitNo'], batchRows: 1_000 },
  syncedRows: { key: ['accountNo', 'tableName', 'rowId'], batchRows: 1_000 },
  images: { key: ['accountId', 'id'], batchRows: 20 },
};

async function copyTable(from, to, table, { key, batchRows }, beforeBatch) {
  const inKeyOrder = key.reduce((query, column) => query.orderBy(column), from.selectFrom(table).selectAll());
  const isAfter = (row) =>
    sql`(${sql.join(key.map(sql.ref))}) > (${sql.join(key.map((column) => row[column]))})`;

  let rows = await inKeyOrder.limit(batchRows).execute();
  while (rows.length > 0) {
    beforeBatch?.();
    await to
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.columns(key).doNothing())
      .execute();
    rows = await inKeyOrder
      .where(isAfter(rows.at(-1)))
      .limit(batchRows)
      .execute();
  }
}

// Copies a server's data between any two databases, still encrypted, and in bounded memory.
export async function copyTables(from, to, beforeBatch) {
  const { keyCheck } = await from.selectFrom('server').select('keyCheck').executeTakeFirst();
  await to.updateTable('server').set({ keyCheck, ownerSecretHash: null }).execute();
  for (const [table, layout] of Object.entries(TABLES)) await copyTable(from, to, table, layout, beforeBatch);
}
