import { isKnownTable, SYNCED_TABLES } from '../../core/sync/tables.js';
import { decodeRow } from '../database/rowCodec.js';
import { queueAllImages } from '../media/imageUploads.js';
import { savePosition } from './position.js';

// After the server is restored from a backup, the device sends all that it holds. It queues a slice at
// a time, so that billing goes on, and keeps its place here, so that a restart carries on.
const RESEND = 'syncResend';
const SLICE_ROWS = 500;

// Bills go last, so that no other device sees one before its lines, moves and ledger entry.
const SOURCES = ['unknownRows', ...Object.keys(SYNCED_TABLES).filter((table) => table !== 'bills'), 'bills'];

export const beginResend = (store) =>
  store.write(async (tx) => {
    await savePosition(tx, { mark: null, cursor: null });
    await tx.setLocal(RESEND, { sources: SOURCES, afterRowid: 0 });
    await queueAllImages(tx);
  });

const outgoingOf = (source, { place, ...record }) =>
  isKnownTable(source) ? [source, decodeRow(source, record)] : [record.tableName, JSON.parse(record.payload)];

async function queueSlice(tx) {
  const { sources, afterRowid } = await tx.getLocal(RESEND);
  const [source, ...later] = sources;
  // A rejected row stays in its own group, or it would take the whole slice down with it.
  const records = await tx.all(
    `SELECT rowid AS place, * FROM ${source}
     WHERE rowid > ? AND id NOT IN (SELECT rowId FROM outbox WHERE failed) ORDER BY rowid LIMIT ?`,
    [afterRowid, SLICE_ROWS],
  );
  for (const record of records) tx.queue(...outgoingOf(source, record));
  if (records.length === SLICE_ROWS)
    return tx.setLocal(RESEND, { sources, afterRowid: records.at(-1).place });
  return tx.setLocal(RESEND, later.length > 0 ? { sources: later, afterRowid: 0 } : null);
}

export async function continueResend(store) {
  while (await store.getLocal(RESEND)) await store.write(queueSlice);
}
