import chunk from 'lodash/chunk.js';

import { businessDay } from '../../core/calendar/businessDay.js';
import { csvFile } from '../../core/exports/files.js';
import {
  BILL_LINE_SHEET,
  BILL_SHEET,
  CUSTOMER_SHEET,
  EXPENSE_SHEET,
  LEDGER_SHEET,
  PRODUCT_SHEET,
  productRows,
  sheetRows,
  STOCK_MOVE_SHEET,
} from '../../core/exports/sheets.js';
import { workbookFile } from '../../core/exports/workbook.js';
import { IN_LIST } from '../database/reader.js';
import { readCustomers, readProducts } from './records.js';

const PAGE_SIZE = 500;

const BILL_LINES = `
  SELECT billLines.*, billNo, day, status FROM billLines JOIN bills ON bills.id = billId
  WHERE bills.id ${IN_LIST} ORDER BY bills.createdAt, billId, position`;

const LEDGER = `
  SELECT entry.*, customers.name AS customerName, phone, billNo FROM ledgerEntries AS entry
  LEFT JOIN customers ON customers.id = entry.customerId
  LEFT JOIN bills ON bills.id = entry.billId
  WHERE entry.id ${IN_LIST} ORDER BY entry.createdAt, entry.id`;

const STOCK_MOVES = `
  SELECT move.*, products.name AS productName, barcode, billNo FROM stockMoves AS move
  LEFT JOIN products ON products.id = productId
  LEFT JOIN bills ON bills.id = refId
  WHERE move.id ${IN_LIST} ORDER BY move.createdAt, move.id`;

const TEMPLATES = { products: PRODUCT_SHEET, customers: CUSTOMER_SHEET };

const catalogueRows = async (reader) =>
  productRows((await readProducts(reader)).filter((product) => !product.deleted));

const wholeSheet = ([headings, ...rows]) => ({ headings, pages: [() => rows] });

// A table's ids, oldest first, in pages that each suit IN_LIST.
async function idPages(reader, table) {
  const records = await reader.all(`SELECT id FROM ${table} ORDER BY createdAt, id`);
  return chunk(records, PAGE_SIZE).map((page) => JSON.stringify(page.map(({ id }) => id)));
}

const pagedSheet = (sheet, pages, readPage) => ({
  headings: Object.keys(sheet),
  pages: pages.map((ids) => async () => sheetRows(sheet, await readPage([ids])).slice(1)),
});

// The long tables are read a page at a time. Their ids are taken at one moment, so that the sheets agree
// though sales go on meanwhile.
async function shopSheets(store, reader) {
  const billPages = await idPages(reader, 'bills');
  const query = (sql) => (params) => store.all(sql, params);
  const bills = (params) => store.rows('bills', `WHERE id ${IN_LIST} ORDER BY createdAt, id`, params);
  const customers = (await readCustomers(reader)).filter((customer) => !customer.deleted);
  const expenses = await reader.rows('expenses', 'WHERE NOT deleted ORDER BY day, createdAt');

  // Products come first, so the workbook can be imported as it is.
  return {
    Products: wholeSheet(await catalogueRows(reader)),
    Customers: wholeSheet(sheetRows(CUSTOMER_SHEET, customers)),
    Bills: pagedSheet(BILL_SHEET, billPages, bills),
    'Bill lines': pagedSheet(BILL_LINE_SHEET, billPages, query(BILL_LINES)),
    Ledger: pagedSheet(LEDGER_SHEET, await idPages(reader, 'ledgerEntries'), query(LEDGER)),
    'Stock moves': pagedSheet(STOCK_MOVE_SHEET, await idPages(reader, 'stockMoves'), query(STOCK_MOVES)),
    Expenses: wholeSheet(sheetRows(EXPENSE_SHEET, expenses)),
  };
}

// Each gives a file as { name, mimeType, bytes }.
export function createExports({ store, clock }) {
  const dated = (baseName) => `${baseName}-${businessDay(clock.now())}`;
  return {
    products: async () => csvFile(dated('products'), await catalogueRows(store)),
    shop: async () => workbookFile(dated('shop'), await store.read((reader) => shopSheets(store, reader))),
    template: (kind) => csvFile(`${kind}-template`, sheetRows(TEMPLATES[kind], [])),
    csv: (baseName, rows) => csvFile(dated(baseName), rows),
  };
}
