import { billEntry } from '../../core/khata/entries.js';
import { mergeRows } from '../../core/sync/merge.js';
import { PUSH_BATCH_ROWS } from '../../core/sync/protocol.js';
import { fieldsOf, isKnownTable, SYNCED_TABLES } from '../../core/sync/tables.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';
import { queueAllImages } from '../media/imageUploads.js';
import { RESEND, savePosition } from './position.js';

// After the server is restored from a backup, the device sends all that it holds. It queues one slice, sends it and
// only then queues the next, so billing goes on and the outbox stays small.
const SLICE_DOCUMENTS = 200;
const LINE_BYTES = 1000;

// A document's lines and moves travel in its group. A device that got a bill alone would cancel it without putting
// the stock back.
const LINES_OF = { bills: ['billLines', 'billId'], returns: ['returnLines', 'returnId'] };
const LINE_TABLES = Object.values(LINES_OF).map(([table]) => table);
const SOURCES = [
  'unknownRows',
  ...Object.keys(SYNCED_TABLES).filter((table) => !LINE_TABLES.includes(table)),
];
const NOT_OF_A_SALE = {
  stockMoves: "reason <> 'sale'",
  ledgerEntries: "NOT (type = 'credit_sale' AND billId IS NOT NULL AND reversesId IS NULL)",
};

const startFromTheTop = (tx) => tx.setLocal(RESEND, { sources: SOURCES, afterRowid: 0 });

export const beginResend = (store) =>
  store.write(async (tx) => {
    await savePosition(tx, { mark: null, cursor: null });
    await startFromTheTop(tx);
    await queueAllImages(tx);
  });

// A change to a whole catalogue, or a slice of release 1.0.0, can be more than one push may hold. Its rows are all in
// the tables, so they go again from there. No slice has this many, so that can't repeat.
const OVERSIZED = `
  SELECT groupId FROM outbox WHERE failed AND lastError = 'too_large'
  GROUP BY groupId HAVING count(*) > ${5 * PUSH_BATCH_ROWS}`;

export async function resendOversizedGroups(store) {
  if (!(await store.first(OVERSIZED))) return;
  await store.write(async (tx) => {
    await tx.run(`DELETE FROM outbox WHERE groupId IN (${OVERSIZED})`);
    await startFromTheTop(tx);
  });
}

const outgoingOf = (source, { place, ...record }) =>
  isKnownTable(source) ? [source, decodeRow(source, record)] : [record.tableName, JSON.parse(record.payload)];

async function partsOf(tx, source, documents) {
  const [lineTable, parentId] = LINES_OF[source];
  const idsOf = (rows) => rows.map(({ id }) => id);
  const lines = await tx.rows(lineTable, `WHERE ${parentId} ${IN_LIST}`, [JSON.stringify(idsOf(documents))]);
  const entries = documents.filter(({ creditPaise }) => creditPaise > 0).map(billEntry);
  const tables = {
    [lineTable]: lines,
    // A line's move shares its id.
    stockMoves: await tx.rowsById('stockMoves', idsOf(lines)),
    ledgerEntries: await tx.rowsById('ledgerEntries', idsOf(entries)),
  };
  return Object.entries(tables).flatMap(([table, rows]) => rows.map((row) => [table, row]));
}

// SQL terms for a document's lines, whether they are rows of their own or, as a purchase's, inside its row.
function lineCounts(source) {
  const inside = fieldsOf(source)
    .filter(({ type }) => type === 'json')
    .map(({ name }) => `coalesce(octet_length(${name}), 0) / ${LINE_BYTES}`);
  const [lineTable, parentId] = LINES_OF[source] ?? [];
  return lineTable ? [`(SELECT count(*) FROM ${lineTable} WHERE ${parentId} = next.id)`] : inside;
}

// A slice is measured in lines, so that long documents make short slices.
function readSlice(tx, source, afterRowid) {
  const next = (limit) => `SELECT rowid AS place, * FROM ${source}
    WHERE rowid > ? AND ${NOT_OF_A_SALE[source] ?? 'true'} ORDER BY rowid LIMIT ${limit}`;
  const lineCount = lineCounts(source).join(' + ');
  if (!lineCount) return tx.all(next(PUSH_BATCH_ROWS), [afterRowid]);
  return tx.all(
    `WITH next AS MATERIALIZED (${next(SLICE_DOCUMENTS)}), sized AS (
       SELECT place, total(${lineCount})
         OVER (ORDER BY place ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS linesBefore
       FROM next)
     SELECT next.* FROM next JOIN sized USING (place) WHERE linesBefore < ${PUSH_BATCH_ROWS} ORDER BY place`,
    [afterRowid],
  );
}

// False when there is nothing more to send.
export async function queueNextSlice(store) {
  if (!(await store.getLocal(RESEND))) return false;
  await store.write(async (tx) => {
    const { sources, afterRowid } = await tx.getLocal(RESEND);
    for (const [at, source] of sources.entries()) {
      const records = await readSlice(tx, source, at === 0 ? afterRowid : 0);
      if (records.length === 0) continue;
      const parts = LINES_OF[source] ? await partsOf(tx, source, records) : [];
      await queueUnlessRejected(tx, [...records.map((record) => outgoingOf(source, record)), ...parts]);
      return tx.setLocal(RESEND, { sources: sources.slice(at), afterRowid: records.at(-1).place });
    }
    return tx.setLocal(RESEND, null);
  });
  return true;
}

// A rejected row stays in its own group, or it would take the whole slice down with it.
// A later version of that row, such as a cancellation, must still go.
async function queueUnlessRejected(tx, outgoing) {
  const failed = await tx.all(
    `SELECT tableName, rowId, payload FROM outbox WHERE failed AND rowId ${IN_LIST} ORDER BY id`,
    [JSON.stringify(outgoing.map(([, row]) => row.id))],
  );
  const rejected = new Map(
    failed.map(({ tableName, rowId, payload }) => [`${tableName}/${rowId}`, JSON.parse(payload)]),
  );
  for (const [table, row] of outgoing) {
    const waiting = rejected.get(`${table}/${row.id}`);
    if (mergeRows(table, waiting, row) !== waiting) tx.queue(table, row);
  }
}
