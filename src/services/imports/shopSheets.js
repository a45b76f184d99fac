import chunk from 'lodash/chunk.js';

import { DRAWER_CLOSE_SHEET, DRAWER_MOVE_SHEET } from '../../core/drawer/drawerSheets.js';
import { CUSTOMER_SHEET, productSheetFor, WORD_SHEET } from '../../core/exports/listSheets.js';
import * as sales from '../../core/exports/salesSheets.js';
import * as stock from '../../core/exports/stockSheets.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';
import { refreshFills } from '../purchases/orderFills.js';
import { readPurchaseRegister } from '../purchases/purchaseRegister.js';
import { keptIdOf } from '../sync/merges.js';
import { readCatalogue, readCustomers } from './records.js';

// Small enough that a bill made meanwhile never waits long.
const PAGE_SIZE = 200;

const linesOf = (lines, documents, parentId, number) => `
  SELECT line.*, document.${number}, document.day, document.status
  FROM ${lines} AS line JOIN ${documents} AS document ON document.id = line.${parentId}
  WHERE document.id ${IN_LIST} ORDER BY document.createdAt, document.id, position`;

const DRAWER_CASH = `(
  SELECT id, day, createdAt, iif(amountPaise > 0, 'putIn', 'takenOut') AS kind, amountPaise, note
  FROM standingDrawerMoves UNION ALL SELECT id, day, 0, 'float', floatPaise, NULL FROM drawerFloats)`;

// Each sheet of documents, with the table that lists them and the query for a page of their ids.
const DOCUMENTS = {
  bills: {
    sheet: sales.BILL_SHEET,
    table: 'bills',
    query: `SELECT * FROM billsAsPaid WHERE id ${IN_LIST} ORDER BY createdAt, id`,
    decode: (record) => decodeRow('bills', record),
  },
  billLines: {
    sheet: sales.BILL_LINE_SHEET,
    table: 'bills',
    query: linesOf('billLines', 'bills', 'billId', 'billNo'),
  },
  returns: {
    sheet: sales.RETURN_SHEET,
    table: 'returns',
    query: `SELECT * FROM returns WHERE id ${IN_LIST} ORDER BY createdAt, id`,
    decode: (record) => decodeRow('returns', record),
  },
  returnLines: {
    sheet: sales.RETURN_LINE_SHEET,
    table: 'returns',
    query: linesOf('returnLines', 'returns', 'returnId', 'returnNo'),
  },
  khata: {
    sheet: sales.KHATA_SHEET,
    table: "khataLines WHERE type NOT GLOB 'supplier_*'",
    query: `
      SELECT line.*, name, phone, bills.billNo, returnNo FROM khataLines AS line
      JOIN customers ON customers.id = partyId
      LEFT JOIN bills ON bills.id = line.billId
      LEFT JOIN returns ON returns.id = line.refId
      WHERE line.id ${IN_LIST} ORDER BY line.createdAt, line.id`,
  },
  expenses: {
    sheet: sales.EXPENSE_SHEET,
    table: 'expenses',
    order: 'day, createdAt',
    query: `SELECT * FROM expenses WHERE id ${IN_LIST} AND NOT deleted ORDER BY day, createdAt, id`,
  },
  drawerMoves: {
    sheet: DRAWER_MOVE_SHEET,
    table: DRAWER_CASH,
    order: 'day, createdAt',
    query: `SELECT * FROM ${DRAWER_CASH} WHERE id ${IN_LIST} ORDER BY day, createdAt, id`,
  },
  drawerCloses: {
    sheet: DRAWER_CLOSE_SHEET,
    table: 'drawerCloses',
    order: 'day',
    query: `SELECT * FROM drawerCloses WHERE id ${IN_LIST} ORDER BY day`,
  },
  stockMoves: {
    sheet: stock.STOCK_MOVE_SHEET,
    table: 'stockMoves',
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
    query: `
      SELECT suppliers.*, coalesce(balancePaise, 0) AS balancePaise FROM suppliers
      LEFT JOIN customerBalances ON customerId = id
      WHERE id ${IN_LIST} AND (NOT deleted OR balancePaise != 0) ORDER BY createdAt, id`,
  },
  supplierKhata: {
    sheet: stock.SUPPLIER_KHATA_SHEET,
    table: "khataLines WHERE type GLOB 'supplier_*' AND amountPaise != 0",
    query: `
      SELECT line.*, name FROM khataLines AS line LEFT JOIN suppliers ON suppliers.id = partyId
      WHERE line.id ${IN_LIST} ORDER BY line.createdAt, line.id`,
  },
  purchases: {
    sheet: stock.PURCHASE_SHEET,
    table: 'standingPurchases GROUP BY day',
    key: 'day',
    order: 'day',
    pageSize: 10,
    read: (store, days) => readPurchaseRegister(store, { from: days[0], to: days.at(-1) }),
  },
  orders: {
    sheet: stock.ORDER_SHEET,
    table: 'orderLines WHERE NOT deleted',
    order: 'orderedAt, orderId, position',
    query: `
      SELECT line.*, products.name, unit, suppliers.name AS supplierName, iif(isOpen, leftMilli, 0) AS leftMilli,
        iif(isOpen, 'onOrder', 'closed') AS status
      FROM orderLines AS line JOIN orders ON orders.id = orderId
      LEFT JOIN orderFills ON lineId = line.id
      LEFT JOIN suppliers ON suppliers.id = supplierId
      LEFT JOIN products ON products.id = ${keptIdOf('line.productId')}
      WHERE line.id ${IN_LIST} ORDER BY orderedAt, orderId, position`,
  },
  words: {
    sheet: WORD_SHEET,
    table: 'learnedWords WHERE NOT deleted',
    order: 'word',
    query: `
      SELECT word, learnedAt, name FROM learnedWords JOIN products ON products.id = ${keptIdOf('productId')}
      WHERE learnedWords.id ${IN_LIST} ORDER BY word`,
  },
};

// A table's ids, or other keys, oldest first and in pages. One JSON text is far quicker to bring than as many rows.
async function readIdPages(reader, { table, key = 'id', order = 'createdAt', pageSize = PAGE_SIZE }) {
  const { ids } = await reader.first(
    `SELECT json_group_array(${key}) AS ids FROM (SELECT ${key} FROM ${table} ORDER BY ${order}, id)`,
  );
  return chunk(JSON.parse(ids), pageSize);
}

async function readPage(store, { query, decode, read }, ids) {
  if (read) return read(store, ids);
  const records = await store.all(query, [JSON.stringify(ids)]);
  return decode ? records.map(decode) : records;
}

/**
 * The whole shop as `{ name: { sheet, pages } }`, each page being a function that resolves to some records.
 * The ids are taken at one moment, so that the sheets agree though sales go on meanwhile. A kind of document that
 * the shop has never made gets no sheet.
 */
export async function readShopSheets(store) {
  // This writes, and a full disk must not stop an export.
  await refreshFills(store).catch(() => {});
  return store.read(async (reader) => {
    const products = await readCatalogue(reader);
    const customers = (await readCustomers(reader)).filter(({ deleted, keptId }) => !deleted && !keptId);
    const sheets = {
      products: { sheet: productSheetFor(products), pages: [() => products] },
      customers: { sheet: CUSTOMER_SHEET, pages: [() => customers] },
    };
    const idPages = {};
    for (const [name, documents] of Object.entries(DOCUMENTS)) {
      const { sheet, table } = documents;
      idPages[table] ??= await readIdPages(reader, documents);
      const pages = idPages[table].map((ids) => () => readPage(store, documents, ids));
      if (pages.length > 0) sheets[name] = { sheet, pages };
    }
    return sheets;
  });
}
