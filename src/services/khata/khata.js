import { InputError } from '../../core/InputError.js';
import { splitBySign, withRunningBalance } from '../../core/khata/balance.js';
import { canReverse, ledgerEntry, reversalOf } from '../../core/khata/entries.js';
import { sumOf } from '../../core/money/integers.js';
import { readBalancePaise } from './balances.js';

// The order depends on nothing but the rows, so every device shows the same running balance.
// `+day` keeps SQLite on the customer's index, and off the one of every entry by day.
async function readEntries(reader, customerId, { from = '', to = '9999', limit = -1 }) {
  const newestFirst = await reader.all(
    `SELECT entry.*, billNo, EXISTS (SELECT 1 FROM ledgerEntries WHERE reversesId = entry.id) AS reversed
     FROM (
       SELECT id, type, amountPaise, mode, billId, reversesId, note, createdAt, day FROM ledgerEntries
       WHERE customerId = ? AND +day BETWEEN ? AND ?
       ORDER BY createdAt DESC, amountPaise, id DESC LIMIT ?) AS entry
     LEFT JOIN bills ON bills.id = billId
     ORDER BY entry.createdAt DESC, amountPaise, entry.id DESC`,
    [customerId, from, to, limit],
  );
  return newestFirst.map((entry) => ({ ...entry, reversed: entry.reversed === 1 })).reverse();
}

export function createKhata({ store, clock, newId }) {
  const add = (fields) =>
    store.write(async (tx) => {
      const [entry] = await tx.save('ledgerEntries', [ledgerEntry({ ...fields, id: newId() }, clock.now())]);
      return entry;
    });

  const receivePayment = (customerId, { amountPaise, mode, note }) =>
    add({ customerId, type: 'payment', amountPaise: -amountPaise, mode, note });

  const giveUdhar = (customerId, { amountPaise, note }) =>
    add({ customerId, type: 'credit_sale', amountPaise, note });

  const reverse = (entryId) =>
    store.write(async (tx) => {
      const entry = await tx.row('ledgerEntries', entryId);
      const reversal = reversalOf(entry, clock.now());
      const reversed = Boolean(await tx.row('ledgerEntries', reversal.id));
      if (!canReverse({ ...entry, reversed })) throw new InputError('khata.cannotReverse');
      await tx.save('ledgerEntries', [reversal]);
    });

  // The latest `limit` entries, newest first, each with the balance that it left.
  const latestEntries = (customerId, limit) =>
    store.read(async (reader) => {
      const entries = await readEntries(reader, customerId, { limit });
      const openingPaise = (await readBalancePaise(reader, customerId)) - sumOf(entries, 'amountPaise');
      return withRunningBalance(entries, openingPaise).reverse();
    });

  const latestBills = (customerId, limit) =>
    store.all(
      `SELECT id, billNo, createdAt, day, status, totalPaise, paidCashPaise, paidUpiPaise, creditPaise,
         (SELECT group_concat(name, ', ' ORDER BY position) FROM billLines WHERE billId = bills.id) AS items
       FROM bills WHERE customerId = ? ORDER BY createdAt DESC LIMIT ?`,
      [customerId, limit],
    );

  const statement = (customerId, period) =>
    store.read(async (reader) => {
      const { openingPaise } = await reader.first(
        `SELECT coalesce(sum(amountPaise), 0) AS openingPaise FROM ledgerEntries
         WHERE customerId = ? AND +day < ?`,
        [customerId, period.from],
      );
      const entries = withRunningBalance(await readEntries(reader, customerId, period), openingPaise);
      const { upPaise, downPaise } = splitBySign(entries.map((entry) => entry.amountPaise));
      const closingPaise = openingPaise + upPaise - downPaise;
      return { period, openingPaise, entries, upPaise, downPaise, closingPaise };
    });

  return { receivePayment, giveUdhar, reverse, latestEntries, latestBills, statement };
}
