import assert from 'node:assert/strict';
import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { pairs } from './rows.js';

// At every moment, a bill that a device shows is whole. Only a move that was dated again may come later.
export async function checkBillsAreWhole({ tally, redatedIds }, { store }) {
  const held = await store.all(
    `SELECT id, billNo, status, creditPaise,
       (SELECT count(*) FROM billLines WHERE billId = bills.id) AS lineCount,
       (SELECT count(*) FROM billLines WHERE billId = bills.id
         AND (id IN (SELECT id FROM stockMoves) OR id IN (SELECT value FROM json_each(?)))) AS moveCount,
       (SELECT count(*) FROM ledgerEntries WHERE billId = bills.id AND reversesId IS NULL) AS entryCount
     FROM bills`,
    [JSON.stringify([...redatedIds])],
  );
  for (const bill of held) {
    const counted = tally.bills.get(bill.id);
    assert.ok(counted, `${bill.billNo} exists, but was never confirmed`);
    // A cancellation carries the bill's row, and can arrive while the sale's own group waits for Retry.
    if (bill.status === 'cancelled') continue;
    assert.deepEqual(
      [bill.lineCount, bill.moveCount, bill.entryCount],
      [counted.items.length, counted.items.length, bill.creditPaise > 0 ? 1 : 0],
      `${bill.billNo} lacks a line, a stock move or its ledger entry`,
    );
  }
}

// Once the network is sound, nothing is left waiting out of the owner's sight.
export async function checkOutboxIsEmptyOrFailed({ store }, shownAsFailed) {
  const waiting = await pairs(store, 'SELECT DISTINCT groupId FROM outbox');
  const shown = new Set(shownAsFailed.map(({ id }) => id));
  assert.ok(
    waiting.every(([groupId]) => shown.has(groupId)),
    'a change is stuck in the outbox, and Settings does not show it',
  );
}

export async function checkSameRows(shops) {
  for (const table of Object.keys(SYNCED_TABLES)) {
    const [first, ...others] = await Promise.all(shops.map(({ store }) => store.rows(table, 'ORDER BY id')));
    for (const other of others) assert.deepEqual(other, first, `devices disagree on ${table}`);
  }
}
