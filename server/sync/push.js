import { mergeRows } from '../../src/core/sync/merge.js';
import { MAX_PUSH_ROWS, MAX_ROW_BYTES, MAX_ROW_FIELDS } from '../../src/core/sync/protocol.js';
import { updateAccount } from '../accounts/accounts.js';
import { chargeStorage, RECORD_BYTES } from '../accounts/storage.js';
import { inBatches } from '../database/batches.js';
import { lockAccount } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { addCommit, commitAt, findCommit, markOf } from './commits.js';
import { openRowPacking } from './rowPacking.js';
import { rowProblem } from './rowProblem.js';

function rejectionOf({ id, rows }, accountId) {
  const problems = rows.map((row) => rowProblem(row, accountId));
  const problem = problems.find(Boolean);
  if (!problem) return null;
  return { id, accepted: false, results: problems.map((found) => (found ? 'invalid' : 'skipped')), problem };
}

async function readHeld(tx, accountNo, tableName, rowIds) {
  const held = await tx
    .selectFrom('syncedRows')
    .select(['rowId', 'sealed'])
    .where((eb) => eb.and({ accountNo, tableName }))
    .where('rowId', 'in', rowIds)
    .execute();
  return new Map(held.map(({ rowId, sealed }) => [rowId, sealed]));
}

const store = (tx, records) =>
  tx
    .insertInto('syncedRows')
    .values(records)
    .onConflict((conflict) =>
      conflict.columns(['accountNo', 'tableName', 'rowId']).doUpdateSet(({ ref }) => ({
        commitNo: ref('excluded.commitNo'),
        sealed: ref('excluded.sealed'),
      })),
    )
    .execute();

// Versions that are each within the limits could add up to any size.
const outgrown = (table) =>
  new ApiError('too_large', `A merged row of ${table} would be over the limits of a row.`);

// Merges one row's pushed versions in the order sent. Those that change it are added to `applied`.
function mergeVersions(table, held, versions, applied) {
  return versions.reduce((before, version) => {
    // Two devices can each bring a shop to one empty account. The second one's whole push is refused.
    if (table === 'shops' && before && (before.originId ?? null) !== (version.payload.originId ?? null))
      throw new ApiError('other_shop', 'This account has another shop.');
    const merged = mergeRows(table, before, version.payload);
    if (merged !== before) applied.add(version);
    if (before && Object.keys(merged).length > MAX_ROW_FIELDS) throw outgrown(table);
    return merged;
  }, held);
}

// A batch at a time, so that few held rows are open at once. Each row is written once, as PostgreSQL's upsert requires.
async function mergeIn(tx, packing, { accountNo, commitNo, rows, applied }) {
  let [rowCount, addedBytes] = [0, 0];
  for (const [table, tableRows] of Map.groupBy(rows, (row) => row.table)) {
    const versions = Map.groupBy(tableRows, (row) => row.rowId);
    for (const rowIds of inBatches([...versions.keys()])) {
      const stored = await readHeld(tx, accountNo, table, rowIds);
      const records = rowIds.flatMap((rowId) => {
        const before = stored.get(rowId);
        const held = before && packing.open(table, rowId, before);
        const merged = mergeVersions(table, held, versions.get(rowId), applied);
        if (merged === held) return [];
        if (Buffer.byteLength(JSON.stringify(merged)) > MAX_ROW_BYTES) throw outgrown(table);
        const sealed = packing.seal(table, merged);
        addedBytes += sealed.length + (before ? -before.length : RECORD_BYTES);
        return { accountNo, tableName: table, rowId, commitNo, sealed };
      });
      if (records.length > 0) await store(tx, records);
      rowCount += records.length;
    }
  }
  return { rowCount, addedBytes };
}

export async function push(context, accountId, { mark, since, groups }) {
  const { db, masterKey, health } = context;
  const rowCount = groups.reduce((count, group) => count + group.rows.length, 0);
  if (Math.max(rowCount, groups.length) > MAX_PUSH_ROWS) {
    throw new ApiError('too_large', `A push holds at most ${MAX_PUSH_ROWS} rows.`);
  }
  const rejections = groups.map((group) => rejectionOf(group, accountId));
  const soundRows = groups.flatMap((group, index) => (rejections[index] ? [] : group.rows));

  const applied = new Set();
  const reply = await db.transaction().execute(async (tx) => {
    const account = await lockAccount(tx, accountId);
    const previous = await findCommit(tx, accountId, account.lastCommitNo);
    const known = (text) => (text === markOf(previous) ? previous : commitAt(tx, accountId, text));
    await known(mark);
    const pulledTo = await known(since);

    const merging = {
      accountNo: account.accountNo,
      commitNo: previous.commitNo + 1,
      rows: soundRows,
      applied,
    };
    const packing = openRowPacking(masterKey, account);
    const { rowCount, addedBytes } = await mergeIn(tx, packing, merging);
    const newLayouts = packing.changes();
    if (newLayouts) await updateAccount(tx, accountId, newLayouts);
    if (rowCount > 0) await chargeStorage(tx, context, account, addedBytes);
    const newest = rowCount > 0 ? await addCommit(tx, accountId, previous, rowCount) : previous;

    const wasUpToDate = pulledTo.commitNo === previous.commitNo;
    return { mark: markOf(newest), cursor: markOf(wasUpToDate ? newest : pulledTo) };
  });
  if (applied.size > 0) health.noteStored();

  const resultOf = (row) => (applied.has(row) ? 'applied' : 'unchanged');
  const outcomeOf = ({ id, rows }, index) =>
    rejections[index] ?? { id, accepted: true, results: rows.map(resultOf) };
  return { ...reply, groups: groups.map(outcomeOf) };
}
