import { decodeRow } from '../database/rowCodec.js';
import { readReturnsOf } from '../returns/readReturns.js';

export const BILL_TOPICS = ['bills', 'billLines', 'paymentChanges', 'returns', 'returnLines'];

// A bill as it was really paid, with its `lines` and `returns`, or null if this device doesn't hold it.
// `exchange` is the return that paid part of its cash, as { returnId, returnNo, paise }.
export async function readBill(reader, billId) {
  const [record, lines, returns, exchange] = await Promise.all([
    reader.first('SELECT * FROM billsAsPaid WHERE id = ?', [billId]),
    reader.rows('billLines', 'WHERE billId = ? ORDER BY position', [billId]),
    readReturnsOf(reader, billId),
    reader.first(
      `SELECT id AS returnId, returnNo, exchangePaise AS paise FROM returns
       WHERE exchangeBillId = ? AND status = 'active'`,
      [billId],
    ),
  ]);
  return record && { ...decodeRow('bills', record), lines, returns, exchange };
}
