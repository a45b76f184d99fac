import groupBy from 'lodash/groupBy.js';

export const UNSENT = 'IN (SELECT rowId FROM outbox WHERE tableName = ?)';

// The bills that the server has not acknowledged, each with its lines.
export async function readUnsentBills(reader) {
  const bills = await reader.rows('bills', `WHERE id ${UNSENT} ORDER BY createdAt`, ['bills']);
  const lines = groupBy(
    await reader.rows('billLines', `WHERE billId ${UNSENT} ORDER BY position`, ['bills']),
    'billId',
  );
  return bills.map((bill) => ({ ...bill, lines: lines[bill.id] ?? [] }));
}
