import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';

async function readWithLines(reader, where, id) {
  const documents = await reader.all(
    `SELECT * FROM returnsAsCorrected WHERE ${where} ORDER BY createdAt, id`,
    [id],
  );
  if (documents.length === 0) return [];
  const lines = await reader.rows('returnLines', `WHERE returnId ${IN_LIST} ORDER BY position`, [
    JSON.stringify(documents.map((document) => document.id)),
  ]);
  return documents.map((document) => ({
    ...decodeRow('returns', document),
    lines: lines.filter((line) => line.returnId === document.id),
  }));
}

export const readReturn = async (reader, returnId) =>
  (await readWithLines(reader, 'id = ?', returnId))[0] ?? null;

// Void ones too, the oldest first.
export const readReturnsOf = (reader, billId) => readWithLines(reader, 'billId = ?', billId);
