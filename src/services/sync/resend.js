import { billEntry } from '../../core/khata/entries.js';
import { saleMove } from '../../core/stock/moves.js';
import { isKnownTable, SYNCED_TABLES } from '../../core/sync/tables.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';
import { queueAllImages } from '../media/imageUploads.js';
import { savePosition } from './position.js';

// After the server is restored from a backup, the device sends all that it holds. It queues a slice at
// a time, so that billing goes on, and keeps its place here, so that a restart carries on.
const RESEND = 'syncResend';
const SLICE_ROWS = 200;

// A sale's rows travel in its bill's group. A device that got the bill alone would cancel it
// without putting the stock back.
const SOURCES = ['unknownRows', ...Object.keys(SYNCED_TABLES).filter((table) => table !== 'billLines')];
const NOT_OF_A_SALE = {
  stockMoves: "reason <> 'sale'",
  ledgerEntries: '(billId IS NULL OR reversesId IS NOT NULL)',
};

export const beginResend = (store) =>
  store.write(async (tx) => {
    await savePosition(tx, { mark: null, cursor: null });
    await tx.setLocal(RESEND, { sources: SOURCES, afterRowid: 0 });
    await queueAllImages(tx);
  });

const outgoingOf = (source, { place, ...record }) =>
  isKnownTable(source) ? [source, decodeRow(source, record)] : [record.tableName, JSON.parse(record.payload)];

const versionOf = ({ id, updatedAt, updatedBy }) => `${id}/${updatedAt}/${updatedBy}`;

async function saleRowsOf(tx, bills) {
  const billIds = JSON.stringify(bills.map((bill) => bill.id));
  const billLines = await tx.rows('billLines', `WHERE billId ${IN_LIST}`, [billIds]);
  const moveIds = billLines.map((line) => saleMove(line).id);
  const entryIds = bills.filter((bill) => bill.creditPaise > 0).map((bill) => billEntry(bill).id);
  const tables = {
    billLines,
    stockMoves: await tx.rowsById('stockMoves', moveIds),
    ledgerEntries: await tx.rowsById('ledgerEntries', entryIds),
  };
  return Object.entries(tables).flatMap(([table, rows]) => rows.map((row) => [table, row]));
}

async function queueSlice(tx, rejectedVersions) {
  const { sources, afterRowid } = await tx.getLocal(RESEND);
  const [source, ...later] = sources;
  const records = await tx.all(
    `SELECT rowid AS place, * FROM ${source}
     WHERE rowid > ? AND ${NOT_OF_A_SALE[source] ?? 'true'} ORDER BY rowid LIMIT ?`,
    [afterRowid, SLICE_ROWS],
  );
  const outgoing = records.map((record) => outgoingOf(source, record));
  const saleRows =
    source === 'bills'
      ? await saleRowsOf(
          tx,
          outgoing.map(([, bill]) => bill),
        )
      : [];
  // A rejected row stays in its own group, or it would take the whole slice down with it.
  // A later version of that row, such as a cancellation, must still go.
  for (const [table, row] of [...outgoing, ...saleRows])
    if (!rejectedVersions.has(versionOf(row))) tx.queue(table, row);

  if (records.length === SLICE_ROWS)
    return tx.setLocal(RESEND, { sources, afterRowid: records.at(-1).place });
  return tx.setLocal(RESEND, later.length > 0 ? { sources: later, afterRowid: 0 } : null);
}

export async function continueResend(store) {
  if (!(await store.getLocal(RESEND))) return;
  const rejected =
    await store.all(`SELECT rowId AS id, payload ->> 'updatedAt' AS updatedAt, payload ->> 'updatedBy' AS updatedBy
     FROM outbox WHERE failed`);
  const rejectedVersions = new Set(rejected.map(versionOf));
  while (await store.getLocal(RESEND)) await store.write((tx) => queueSlice(tx, rejectedVersions));
}
