import { sql } from 'kysely';
import { accountDeleted } from '../database/locks.js';
import { commitAt, findCommit, markOf } from './commits.js';
import { openRowPacking } from './rowPacking.js';

// A page ends with the commit that takes it past this size, or past its limit of rows.
const PAGE_BYTES = 8 * 1024 * 1024;

// The last commit of a full page, or undefined when all that is left fits.
async function fullPageEnd(changed, limit) {
  const sizes = changed.select(['commitNo', sql`length(sealed)`.as('bytes')]).orderBy('commitNo');
  const rows = await sizes.limit(limit).execute();
  let pageBytes = 0;
  return rows.find(({ bytes }, index) => (pageBytes += bytes) >= PAGE_BYTES || index + 1 === limit)?.commitNo;
}

function pageJson(packing, rows, facts) {
  const tables = [...Map.groupBy(rows, (row) => row.tableName)].map(([table, tableRows]) => [
    table,
    tableRows.map(({ rowId, sealed }) => packing.open(table, rowId, sealed)),
  ]);
  return JSON.stringify({ tables: Object.fromEntries(tables), ...facts });
}

// `account` is as it stood when the request arrived. Later commits are left for the next pull.
export async function pull({ db, masterKey }, account, { mark, since, tables, limit }) {
  const { id: accountId, accountNo, lastCommitNo } = account;
  await commitAt(db, accountId, mark);
  const start = await commitAt(db, accountId, since);

  const changedUpTo = (commitNo) =>
    db
      .selectFrom('syncedRows')
      .where('accountNo', '=', accountNo)
      .where('commitNo', '>', start.commitNo)
      .where('commitNo', '<=', commitNo)
      .$if(tables !== undefined, (query) => query.where('tableName', 'in', tables));

  const endNo = (await fullPageEnd(changedUpTo(lastCommitNo), limit)) ?? lastCommitNo;
  const rows = await changedUpTo(endNo)
    .select(['tableName', 'rowId', 'sealed'])
    .orderBy('commitNo')
    .execute();
  const end = await findCommit(db, accountId, endNo);
  const newest = await findCommit(db, accountId, lastCommitNo);
  if (!newest) throw accountDeleted();

  const more = endNo < lastCommitNo;
  return pageJson(openRowPacking(masterKey, account), rows, {
    cursor: markOf(end),
    more,
    progress: more ? end.rowsSoFar / newest.rowsSoFar : 1,
    mark: markOf(newest),
  });
}
