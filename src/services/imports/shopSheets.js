import chunk from 'lodash/chunk.js';

import { CUSTOMER_SHEET, productSheetFor } from '../../core/exports/listSheets.js';
import * as sales from '../../core/exports/salesSheets.js';
import * as stock from '../../core/exports/stockSheets.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';
import { keptIdOf } from '../sync/merges.js';
import { readCatalogue, readCustomers } from './records.js';

// Small enough that a bill made meanwhile never waits long.
const PAGE_SIZE = 200;

const linesOf = (lines, documents, parentId, number) => `
  SELECT line.*, document.${number}, document.day, document.status
  FROM ${lines} AS line JOIN ${documents} AS document ON document.id = line.${parentId}
  WHERE document.id ${IN_LIST} ORDER BY document.createdAt, document.id, position`;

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
    table: 'khataLines',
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
};

// A table's ids, oldest first, in pages that each suit IN_LIST.
async function readIdPages(reader, { table, order = 'createdAt' }) {
  const records = await reader.all(`SELECT id FROM ${table} ORDER BY ${order}, id`);
  return chunk(records, PAGE_SIZE).map((page) => JSON.stringify(page.map(({ id }) => id)));
}

/**
 * The whole shop as `{ name: { sheet, pages } }`, each page being a function that resolves to some records.
 * The ids are taken at one moment, so that the sheets agree though sales go on meanwhile. A kind of document that
 * the shop has never made gets no sheet.
 */
export const readShopSheets = (store) =>
  store.read(async (reader) => {
    const products = await readCatalogue(reader);
    const customers = (await readCustomers(reader)).filter(({ deleted, keptId }) => !deleted && !keptId);
    const sheets = {
      products: { sheet: productSheetFor(products), pages: [() => products] },
      customers: { sheet: CUSTOMER_SHEET, pages: [() => customers] },
    };
    const idPages = {};
    for (const [name, documents] of Object.entries(DOCUMENTS)) {
      const { sheet, table, query, decode = (record) => record } = documents;
      idPages[table] ??= await readIdPages(reader, documents);
      const pages = idPages[table].map((ids) => async () => (await store.all(query, [ids])).map(decode));
      if (pages.length > 0) sheets[name] = { sheet, pages };
    }
    return sheets;
  });
