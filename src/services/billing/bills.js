import { billNumber } from '../../core/billing/billNumber.js';
import { makeBill } from '../../core/billing/makeBill.js';
import { billEntry, khataEntry } from '../../core/khata/entries.js';
import { saleMove } from '../../core/stock/moves.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { IN_LIST } from '../database/reader.js';
import { readCustomer } from '../khata/customers.js';
import { notePrintWanted } from '../printing/printStates.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { saveMoves } from '../stock/stockMoves.js';
import { createRunningNumbers } from '../sync/runningNumbers.js';

export const OPEN_CART = 'openCart';

const readLines = (reader, billId) =>
  reader.rows('billLines', 'WHERE billId = ? ORDER BY position', [billId]);

async function readTrackedIds(reader, lines) {
  const tracked = await reader.all(`SELECT id FROM products WHERE tracked AND id ${IN_LIST}`, [
    JSON.stringify(lines.map((line) => line.productId)),
  ]);
  return new Set(tracked.map(({ id }) => id));
}

// A khata payment like any other: it can be corrected, and it stands if the bill is cancelled.
const duesEntry = ({ id, billNo, customerId, duesPaidPaise, duesMode, createdAt }) =>
  khataEntry(
    {
      id: derivedId('dues', id),
      customerId,
      type: 'payment',
      amountPaise: -duesPaidPaise,
      mode: duesMode,
      note: billNo,
    },
    createdAt,
  );

export function createBills({ store, clock, device, settings, use }) {
  const shopProfile = use(createShopProfile);
  const runningNumbers = use(createRunningNumbers);

  // Saving one cart again gives the bill that it already made.
  async function saveBill(tx, cart, payment) {
    const [saved, shop, customer, trackedIds, running] = await Promise.all([
      tx.row('bills', cart.id),
      shopProfile.read(tx),
      readCustomer(tx, cart.customerId),
      readTrackedIds(tx, cart.lines),
      runningNumbers.next(tx, 'bill'),
    ]);
    if (saved) return { ...saved, lines: await readLines(tx, cart.id) };
    const bill = makeBill({
      cart,
      shop,
      customer,
      payment,
      billNo: billNumber(shop.billPrefix, device.deviceCode, await runningNumbers.take(tx, 'bill', running)),
      deviceId: device.deviceCode,
      nowMs: clock.now(),
    });
    const [row] = await tx.save('bills', [bill]);
    const lines = await tx.save('billLines', bill.lines);
    const tracked = lines.filter((line) => trackedIds.has(line.productId));
    await saveMoves(tx, tracked.map(saleMove), bill.createdAt);
    const entries = [bill.creditPaise > 0 && billEntry(bill), bill.duesPaidPaise > 0 && duesEntry(bill)];
    await tx.save('ledgerEntries', entries.filter(Boolean));
    await notePrintWanted(tx, settings, { kind: 'bill', id: bill.id });
    return { ...row, lines };
  }

  const confirm = (cart, payment) =>
    store.write(async (tx) => {
      const bill = await saveBill(tx, cart, payment);
      await tx.setLocal(OPEN_CART, null);
      return bill;
    });

  return { saveBill, confirm };
}
