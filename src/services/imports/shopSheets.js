import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';

import { DRAWER_CLOSE_SHEET, DRAWER_MOVE_SHEET } from '../../core/drawer/drawerSheets.js';
import { CUSTOMER_SHEET, productSheetFor, WORD_SHEET } from '../../core/exports/listSheets.js';
import * as sales from '../../core/exports/salesSheets.js';
import * as stock from '../../core/exports/stockSheets.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';
import { LISTED_CUSTOMERS } from '../khata/customers.js';
import { createProductRows } from '../products/productRows.js';
import { refreshFills } from '../purchases/orderFills.js';
import { readPurchaseRegister } from '../purchases/purchaseRegister.js';
import { keptIdOf } from '../sync/merges.js';
import { asCatalogue, JOINED_PHONE } from './records.js';

// A few milliseconds' work, which is the longest that a bill made meanwhile waits.
const PAGE_SIZE = 60;
const PAGE_WITH_LINES = 20;

const BY_DAY = ['day', 'createdAt', 'id'];

const linesOf = (lines, documents, parentId, number) => `
  SELECT line.*, document.${number}, document.day, document.status
  FROM ${lines} AS line JOIN ${documents} AS document ON document.id = line.${parentId}
  WHERE document.id ${IN_LIST} ORDER BY document.day, document.createdAt, document.id, position`;

const DRAWER_CASH = `(
  SELECT id, day, createdAt, iif(amountPaise > 0, 'putIn', 'takenOut') AS kind, amountPaise, note
  FROM standingDrawerMoves UNION ALL SELECT id, day, 0, 'float', floatPaise, NULL FROM drawerFloats)`;

// Each sheet of documents, with the table that lists them and the query for a page of their ids.
// The table's `order` is unique, and begins with an index wherever the table can be long. A short list drawn from
// several tables has a `listing`. The rows of `lines`, or else of the table, measure the progress.
const DOCUMENTS = {
  bills: {
    sheet: sales.BILL_SHEET,
    table: 'bills',
    query: `SELECT * FROM billsAsPaid WHERE id ${IN_LIST} ORDER BY ${BY_DAY}`,
    decode: (record) => decodeRow('bills', record),
  },
  billLines: {
    sheet: sales.BILL_LINE_SHEET,
    table: 'bills',
    lines: 'billLines',
    pageSize: PAGE_WITH_LINES,
    query: linesOf('billLines', 'bills', 'billId', 'billNo'),
  },
  returns: {
    sheet: sales.RETURN_SHEET,
    table: 'returns',
    query: `SELECT * FROM returnsAsCorrected WHERE id ${IN_LIST} ORDER BY ${BY_DAY}`,
    decode: (record) => decodeRow('returns', record),
  },
  returnLines: {
    sheet: sales.RETURN_LINE_SHEET,
    table: 'returns',
    lines: 'returnLines',
    pageSize: PAGE_WITH_LINES,
    query: linesOf('returnLines', 'returns', 'returnId', 'returnNo'),
  },
  khata: {
    sheet: sales.KHATA_SHEET,
    table: 'khataLines',
    query: `
      SELECT line.*, name, phone, bills.billNo, returnNo FROM khataLines AS line
      JOIN customers ON customers.id = partyId
      LEFT JOIN bills ON bills.id = line.billId
      LEFT JOIN returns ON returns.id = line.refId
      WHERE line.id ${IN_LIST} AND type NOT GLOB 'supplier_*' ORDER BY line.day, line.createdAt, line.id`,
  },
  expenses: {
    sheet: sales.EXPENSE_SHEET,
    table: 'expenses',
    query: `SELECT * FROM expenses WHERE id ${IN_LIST} AND NOT deleted ORDER BY day, createdAt, id`,
  },
  drawerMoves: {
    sheet: DRAWER_MOVE_SHEET,
    table: 'drawerMoves',
    listing: DRAWER_CASH,
    query: `SELECT * FROM ${DRAWER_CASH} WHERE id ${IN_LIST} ORDER BY day, createdAt, id`,
  },
  drawerCloses: {
    sheet: DRAWER_CLOSE_SHEET,
    table: 'drawerCloses',
    order: ['day', 'id'],
    query: `SELECT * FROM drawerCloses WHERE id ${IN_LIST} ORDER BY day`,
  },
  stockMoves: {
    sheet: stock.STOCK_MOVE_SHEET,
    table: 'stockMoves',
    order: ['rowid'],
    query: `
      SELECT move.*, name, barcode, coalesce(bills.billNo, returnNo) AS billNo FROM stockMoves AS move
      LEFT JOIN products ON products.id = ${keptIdOf('move.productId')}
      LEFT JOIN bills ON bills.id = refId
      LEFT JOIN returns ON returns.id = refId
      WHERE move.id ${IN_LIST} ORDER BY move.createdAt, move.id`,
  },
  suppliers: {
    sheet: stock.SUPPLIER_SHEET,
    table: 'suppliers',
    order: ['createdAt', 'id'],
    query: `
      SELECT suppliers.*, coalesce(balancePaise, 0) AS balancePaise FROM suppliers
      LEFT JOIN customerBalances ON customerId = id
      WHERE id ${IN_LIST} AND (NOT deleted OR balancePaise != 0) ORDER BY createdAt, id`,
  },
  supplierKhata: {
    sheet: stock.SUPPLIER_KHATA_SHEET,
    table: 'khataLines',
    query: `
      SELECT line.*, name FROM khataLines AS line LEFT JOIN suppliers ON suppliers.id = partyId
      WHERE line.id ${IN_LIST} AND type GLOB 'supplier_*' AND amountPaise != 0
      ORDER BY line.day, line.createdAt, line.id`,
  },
  purchases: {
    sheet: stock.PURCHASE_SHEET,
    table: 'purchases',
    lines: 'purchaseItems',
    key: 'day',
    order: ['day'],
    pageSize: 1,
    read: (store, [day]) => readPurchaseRegister(store, { from: day, to: day }),
  },
  orders: {
    sheet: stock.ORDER_SHEET,
    table: 'orderLines',
    order: ['orderedAt', 'orderId', 'position', 'id'],
    query: `
      SELECT line.*, products.name, unit, suppliers.name AS supplierName, iif(isOpen, leftMilli, 0) AS leftMilli,
        iif(isOpen, 'onOrder', 'closed') AS status
      FROM orderLines AS line JOIN orders ON orders.id = orderId
      LEFT JOIN orderFills ON lineId = line.id
      LEFT JOIN suppliers ON suppliers.id = supplierId
      LEFT JOIN products ON products.id = ${keptIdOf('line.productId')}
      WHERE line.id ${IN_LIST} AND NOT line.deleted ORDER BY orderedAt, orderId, position`,
  },
  words: {
    sheet: WORD_SHEET,
    table: 'learnedWords',
    order: ['word', 'id'],
    query: `
      SELECT word, learnedAt, name FROM learnedWords JOIN products ON products.id = ${keptIdOf('productId')}
      WHERE learnedWords.id ${IN_LIST} AND NOT learnedWords.deleted ORDER BY word`,
  },
};

const TABLES = new Set(Object.values(DOCUMENTS).flatMap(({ table, lines = table }) => [table, lines]));

const LAST_ROWS = `SELECT ${[...TABLES].map((table) => `(SELECT max(rowid) FROM ${table}) AS ${table}`)}`;

const CUSTOMERS = `
  SELECT name, creditLimitPaise, stateCode, gstin, address, coalesce(balancePaise, 0) AS balancePaise,
    coalesce(phone, ${JOINED_PHONE}) AS phone
  FROM customers LEFT JOIN customerBalances ON customerId = id
  WHERE ${LISTED_CUSTOMERS}
  ORDER BY name COLLATE NOCASE`;

// Leaves out the rows made since the export began. A khata line is written anew when it is corrected, so there its
// time tells. The + keeps SQLite on the index of the order.
function wasThere({ table, listing }, { lastRows, nowMs }) {
  if (listing) return ['true'];
  if (table === 'khataLines') return ['(+rowid <= ? OR createdAt < ?)', lastRows[table], nowMs];
  return ['+rowid <= ?', lastRows[table]];
}

function isAfter(order, place) {
  if (place) return [`(${order}) > (${order.map(() => '?')})`, ...place];
  // With no test of the day, SQLite would sort the whole table.
  return [order === BY_DAY ? "day >= ''" : 'true'];
}

// The `keys` of the page that follows `place`, and the place of its `last` row.
async function readKeys(store, documents, start, place) {
  const { table, listing = table, key = 'id', order = BY_DAY, pageSize = PAGE_SIZE } = documents;
  const tests = [wasThere(documents, start), isAfter(order, place)];
  const { rows } = await store.first(
    `SELECT json_group_array(json(row)) AS rows FROM (
       SELECT json_array(${key}, ${order}) AS row FROM ${listing}
       WHERE ${tests.map(([sql]) => sql).join(' AND ')} ORDER BY ${order} LIMIT ${pageSize})`,
    tests.flatMap(([, ...params]) => params),
  );
  const page = JSON.parse(rows);
  return { keys: page.map(([first]) => first), last: page.at(-1)?.slice(1) };
}

async function readPage(store, { query, decode, read }, keys) {
  if (read) return read(store, keys);
  const records = await store.all(query, [JSON.stringify(keys)]);
  return decode ? records.map(decode) : records;
}

async function readProductsInPages(store) {
  const products = [];
  for (let page = { lastRowId: 0 }; page.lastRowId !== null;) {
    page = await createProductRows(store).after(page.lastRowId, PAGE_SIZE);
    products.push(...page.products);
  }
  return asCatalogue(products);
}

/**
 * Gives the whole shop to `take({ name, sheet, records, share })`, a page at a time, where `share` says how much is
 * done. Documents and balances are those of the moment at which it began, though sales go on meanwhile. A page of
 * documents with nothing to show has no `records`, so a kind that the shop has never made gets no sheet.
 */
export async function walkShop({ store, clock }, take) {
  // This writes, and a full disk must not stop an export.
  await refreshFills(store).catch(() => {});
  const start = await store.read(async (reader) => ({
    nowMs: clock.now(),
    lastRows: await reader.first(LAST_ROWS),
    customers: await reader.all(CUSTOMERS),
  }));
  const products = await readProductsInPages(store);
  const sizeOf = ({ table, lines = table }) => start.lastRows[lines] ?? 0;
  const total = products.length + start.customers.length + sumBy(Object.values(DOCUMENTS), sizeOf);
  let done = 0;
  const shareAfter = (count) => Math.min((done += count) / (total || 1), 1);

  for (const [name, sheet, list] of [
    ['products', productSheetFor(products), products],
    ['customers', CUSTOMER_SHEET, start.customers],
  ]) {
    for (const records of [[], ...chunk(list, PAGE_SIZE)]) {
      // A trip to the database's thread leaves this one free for a tap.
      await store.first('SELECT 1');
      await take({ name, sheet, records, share: shareAfter(records.length) });
    }
  }

  for (const [name, documents] of Object.entries(DOCUMENTS)) {
    let page = await readKeys(store, documents, start);
    for (; page.last; page = await readKeys(store, documents, start, page.last)) {
      const records = await readPage(store, documents, page.keys);
      const share = shareAfter((documents.lines ? records : page.keys).length);
      await take({ name, sheet: documents.sheet, records: records.length > 0 ? records : null, share });
    }
  }
}
