import groupBy from 'lodash/groupBy.js';

const UNSENT = `IN (SELECT rowId FROM outbox WHERE tableName = 'bills')`;

// The bills that the server has not acknowledged, each with its lines.
export const readUnsentBills = (store) =>
  store.read(async (reader) => {
    const bills = await reader.rows('bills', `WHERE id ${UNSENT} ORDER BY createdAt`);
    const lines = groupBy(
      await reader.rows('billLines', `WHERE billId ${UNSENT} ORDER BY position`),
      'billId',
    );
    return bills.map((bill) => ({ ...bill, lines: lines[bill.id] ?? [] }));
  });
