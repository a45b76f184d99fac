// A whole shop as a run of small parts: { table, rows }, { images } and { drafts }. Caches are left out,
// since loading the rows rebuilds them.
import { SYNCED_TABLES } from '../../core/sync/tables.js';
import { decodeRow } from '../database/rowCodec.js';
import { loadDrafts, readDrafts } from './drafts.js';

const PART_ROWS = 1_000;
const PART_IMAGES = 8;

async function* slicesOf(reader, table, size) {
  const sql = `SELECT rowid AS place, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  let records = await reader.all(sql, [0, size]);
  while (records.length > 0) {
    yield records.map(({ place, ...record }) => record);
    records = await reader.all(sql, [records.at(-1).place, size]);
  }
}

export async function* shopParts(reader) {
  for (const table of Object.keys(SYNCED_TABLES)) {
    for await (const records of slicesOf(reader, table, PART_ROWS)) {
      yield { table, rows: records.map((record) => decodeRow(table, record)) };
    }
  }
  for await (const images of slicesOf(reader, 'images', PART_IMAGES)) yield { images };
  yield { drafts: await readDrafts(reader) };
}

// How many parts there will be, and the code of every device that has written to the shop.
export async function surveyShop(reader) {
  const { count: imageCount } = await reader.first('SELECT count(*) AS count FROM images');
  const writers = await reader.all('SELECT DISTINCT deviceId AS code FROM bills');
  let partCount = Math.ceil(imageCount / PART_IMAGES) + 1;
  for (const table of Object.keys(SYNCED_TABLES)) {
    const counts = await reader.all(`SELECT updatedBy AS code, count(*) AS count FROM ${table} GROUP BY 1`);
    writers.push(...counts);
    partCount += Math.ceil(counts.reduce((sum, { count }) => sum + count, 0) / PART_ROWS);
  }
  return { partCount, deviceCodes: [...new Set(writers.map(({ code }) => code))] };
}

export async function loadPart(tx, { table, rows, images = [], drafts }) {
  if (rows) await tx.merge(table, rows);
  for (const { id, type, base64 } of images)
    await tx.run('INSERT OR IGNORE INTO images VALUES (?, ?, ?)', [id, type, base64]);
  if (drafts) await loadDrafts(tx, drafts);
}
