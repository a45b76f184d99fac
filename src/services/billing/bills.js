import { billNumber } from '../../core/billing/billNumber.js';
import { makeBill } from '../../core/billing/makeBill.js';
import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { billEntry, ledgerEntry, reversalOf } from '../../core/khata/entries.js';
import { cancelMove, saleMove } from '../../core/stock/moves.js';
import { derivedId } from '../../core/sync/derivedId.js';
import { IN_LIST } from '../database/reader.js';
import { readBalancePaise } from '../khata/balances.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { saveMoves } from '../stock/stockMoves.js';

export const OPEN_CART = 'openCart';

export async function readBill(reader, billId) {
  const bill = await reader.row('bills', billId);
  if (!bill) return null;
  return { ...bill, lines: await reader.rows('billLines', 'WHERE billId = ? ORDER BY position', [billId]) };
}

async function readCustomer(reader, customerId) {
  const customer = customerId && (await reader.row('customers', customerId));
  return customer ? { ...customer, balancePaise: await readBalancePaise(reader, customerId) } : null;
}

async function readTrackedIds(reader, lines) {
  const tracked = await reader.all(`SELECT id FROM products WHERE tracked AND id ${IN_LIST}`, [
    JSON.stringify(lines.map((line) => line.productId)),
  ]);
  return new Set(tracked.map(({ id }) => id));
}

// A khata payment like any other: it can be corrected, and it stands if the bill is cancelled.
const duesEntry = ({ id, billNo, customerId, duesPaidPaise, duesMode, createdAt }) =>
  ledgerEntry(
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

export function createBills({ store, clock, device, use }) {
  const shopProfile = use(createShopProfile);
  const counterKey = `billCounter:${device.deviceCode}`;

  // Saving one cart again gives the bill that it already made.
  async function saveBill(tx, cart, payment) {
    const [saved, shop, customer, lastRunning, trackedIds] = await Promise.all([
      readBill(tx, cart.id),
      shopProfile.read(tx),
      readCustomer(tx, cart.customerId),
      tx.getLocal(counterKey),
      readTrackedIds(tx, cart.lines),
    ]);
    if (saved) return saved;
    const running = (lastRunning ?? 0) + 1;
    const bill = makeBill({
      cart,
      shop,
      customer,
      payment,
      billNo: billNumber(shop.billPrefix, device.deviceCode, running),
      deviceId: device.deviceCode,
      nowMs: clock.now(),
    });
    const [row] = await tx.save('bills', [bill]);
    const lines = await tx.save('billLines', bill.lines);
    const tracked = lines.filter((line) => trackedIds.has(line.productId));
    await saveMoves(tx, tracked.map(saleMove), bill.createdAt);
    if (bill.creditPaise > 0) await tx.save('ledgerEntries', [billEntry(bill)]);
    if (bill.duesPaidPaise > 0) await tx.save('ledgerEntries', [duesEntry(bill)]);
    await tx.setLocal(counterKey, running);
    return { ...row, lines };
  }

  const confirm = (cart, payment) =>
    store.write(async (tx) => {
      const bill = await saveBill(tx, cart, payment);
      await tx.setLocal(OPEN_CART, null);
      return bill;
    });

  const canCancel = (bill) => bill.status === 'active' && bill.day === businessDay(clock.now());

  const cancel = (billId) =>
    store.write(async (tx) => {
      const bill = await readBill(tx, billId);
      if (bill.status === 'cancelled') return bill;
      if (!canCancel(bill)) throw new InputError('bills.tooLateToCancel');
      const nowMs = clock.now();
      const saleIds = bill.lines.map((line) => saleMove(line).id);
      await saveMoves(tx, (await tx.rowsById('stockMoves', saleIds)).map(cancelMove), nowMs);
      if (bill.creditPaise > 0) await tx.save('ledgerEntries', [reversalOf(billEntry(bill), nowMs)]);
      const [row] = await tx.save('bills', [{ id: billId, status: 'cancelled', cancelledAt: nowMs }]);
      return { ...row, lines: bill.lines };
    });

  return {
    saveBill,
    confirm,
    canCancel,
    cancel,
    get: (billId) => store.read((reader) => readBill(reader, billId)),
  };
}
