import assert from 'node:assert/strict';
import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { createImages } from '../../src/services/media/images.js';

const nonZero = (entries) => new Map([...entries].filter(([, amount]) => amount !== 0));
const pairs = async (store, sql) => (await store.all(sql)).map(Object.values);

// At every moment, a bill that a device shows is whole.
export async function checkBillsAreWhole({ tally }, { store }) {
  const held = await store.all(
    `SELECT id, billNo, status, creditPaise,
       (SELECT count(*) FROM billLines WHERE billId = bills.id) AS lineCount,
       (SELECT count(*) FROM stockMoves WHERE refId = bills.id AND reason = 'sale') AS moveCount,
       (SELECT count(*) FROM ledgerEntries WHERE billId = bills.id AND reversesId IS NULL) AS entryCount
     FROM bills`,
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

export async function checkAgainstTally(world, shop) {
  const { tally } = world;
  const { store } = shop;
  await checkBillsAreWhole(world, shop);

  const bills = await store.rows('bills');
  assert.deepEqual(
    new Map(bills.map((bill) => [bill.id, [bill.billNo, bill.totalPaise, bill.status === 'cancelled']])),
    new Map([...tally.bills].map(([id, bill]) => [id, [bill.billNo, bill.totalPaise, bill.cancelled]])),
    'the bills are not the confirmed ones',
  );
  assert.equal(new Set(bills.map((bill) => bill.billNo)).size, bills.length, 'a bill number is repeated');

  const { stock, balances } = tally.totals();
  const heldStock = await pairs(store, 'SELECT productId, stockMilli FROM productStock');
  assert.deepEqual(nonZero(heldStock), nonZero(stock), 'stock differs from the tally');
  const heldBalances = await pairs(store, 'SELECT customerId, balancePaise FROM customerBalances');
  assert.deepEqual(nonZero(heldBalances), nonZero(balances), 'balances differ from the tally');
  assert.deepEqual(
    new Map(await pairs(store, 'SELECT id, name FROM products')),
    new Map([...tally.names].map(([id, { name }]) => [id, name])),
    'a product lost its latest edit',
  );

  const images = shop.use(createImages);
  for (const [id, base64] of tally.photos) {
    if (!(await images.read(id))) await images.download(id).catch(() => {});
    assert.equal((await images.read(id))?.base64, base64, 'a photo is lost');
  }
}

export async function checkSameRows(shops) {
  for (const table of Object.keys(SYNCED_TABLES)) {
    const copies = await Promise.all(
      shops.map(({ store }) => store.all(`SELECT * FROM ${table} ORDER BY id`)),
    );
    assert.equal(new Set(copies.map((rows) => JSON.stringify(rows))).size, 1, `devices disagree on ${table}`);
  }
}
