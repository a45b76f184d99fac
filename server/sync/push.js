import { isNewer } from '../../src/core/sync/merge.js';
import { MAX_PUSH_ROWS } from '../../src/core/sync/protocol.js';
import { inBatches } from '../database/batches.js';
import { lockAccount } from '../database/locks.js';
import { accountCipher } from '../encryption/accountKeys.js';
import { ApiError } from '../errors.js';
import { addCommit, commitAt, findCommit, markOf } from './commits.js';
import { rowProblem } from './rowProblem.js';

const keyOf = ({ table, rowId }) => `${table}/${rowId}`;

function rejectionOf({ id, rows }, accountId) {
  const problems = rows.map((row) => rowProblem(row, accountId));
  const problem = problems.find(Boolean);
  if (!problem) return null;
  return { id, accepted: false, results: problems.map((found) => (found ? 'invalid' : 'skipped')), problem };
}

async function heldStamps(tx, accountId, rows) {
  const stamps = new Map();
  for (const [table, tableRows] of Map.groupBy(rows, (row) => row.table)) {
    for (const rowIds of inBatches(tableRows.map((row) => row.rowId))) {
      const held = await tx
        .selectFrom('syncedRows')
        .select(['rowId', 'updatedAt', 'updatedBy'])
        .where((eb) => eb.and({ accountId, tableName: table }))
        .where('rowId', 'in', rowIds)
        .execute();
      for (const stamp of held) stamps.set(keyOf({ table, rowId: stamp.rowId }), stamp);
    }
  }
  return stamps;
}

// Merges rows in the order sent. Each row wins at most once, as PostgreSQL's upsert requires.
function createMerge(stamps) {
  const winners = new Map();
  return {
    offer(row) {
      const key = keyOf(row);
      if (!isNewer(row.payload, winners.get(key)?.payload ?? stamps.get(key))) return 'unchanged';
      winners.set(key, row);
      return 'applied';
    },
    winners: () => [...winners.values()],
  };
}

async function storeRows(tx, cipher, accountId, commitNo, rows) {
  for (const batch of inBatches(rows)) {
    const values = batch.map(({ table, rowId, payload }) => ({
      accountId,
      tableName: table,
      rowId,
      updatedAt: payload.updatedAt,
      updatedBy: payload.updatedBy,
      commitNo,
      sealed: cipher.sealRow(table, rowId, JSON.stringify(payload)),
    }));
    await tx
      .insertInto('syncedRows')
      .values(values)
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'tableName', 'rowId']).doUpdateSet(({ ref }) => ({
          updatedAt: ref('excluded.updatedAt'),
          updatedBy: ref('excluded.updatedBy'),
          commitNo: ref('excluded.commitNo'),
          sealed: ref('excluded.sealed'),
        })),
      )
      .execute();
  }
}

export function push({ db, masterKey }, accountId, { mark, since, groups }) {
  const rowCount = groups.reduce((count, group) => count + group.rows.length, 0);
  if (Math.max(rowCount, groups.length) > MAX_PUSH_ROWS) {
    throw new ApiError('too_large', `A push holds at most ${MAX_PUSH_ROWS} rows.`);
  }
  const rejections = groups.map((group) => rejectionOf(group, accountId));
  const soundRows = groups.flatMap((group, index) => (rejections[index] ? [] : group.rows));

  return db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const previous = await findCommit(tx, accountId, account.lastCommitNo);
    const known = (text) => (text === markOf(previous) ? previous : commitAt(tx, accountId, text));
    await known(mark);
    const pulledTo = await known(since);

    const merge = createMerge(await heldStamps(tx, accountId, soundRows));
    const outcomes = groups.map(
      ({ id, rows }, index) => rejections[index] ?? { id, accepted: true, results: rows.map(merge.offer) },
    );

    const winners = merge.winners();
    const newest = winners.length > 0 ? await addCommit(tx, accountId, previous, winners.length) : previous;
    await storeRows(tx, accountCipher(masterKey, account), accountId, newest.commitNo, winners);

    const wasUpToDate = pulledTo.commitNo === previous.commitNo;
    return { mark: markOf(newest), cursor: markOf(wasUpToDate ? newest : pulledTo), groups: outcomes };
  });
}
