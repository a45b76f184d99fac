import { businessDay } from '../../core/calendar/businessDay.js';
import { csvFile, workbookFile } from '../../core/exports/files.js';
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
import { readCustomers, readProducts } from './records.js';

const BILL_LINES = `
  SELECT billLines.*, billNo, day, status FROM billLines JOIN bills ON bills.id = billId
  ORDER BY bills.createdAt, billId, position`;

const LEDGER = `
  SELECT entry.*, customers.name AS customerName, phone, billNo FROM ledgerEntries AS entry
  LEFT JOIN customers ON customers.id = entry.customerId
  LEFT JOIN bills ON bills.id = entry.billId
  ORDER BY entry.createdAt, entry.id`;

const STOCK_MOVES = `
  SELECT move.*, products.name AS productName, barcode, billNo FROM stockMoves AS move
  LEFT JOIN products ON products.id = productId
  LEFT JOIN bills ON bills.id = refId
  ORDER BY move.createdAt, move.id`;

const TEMPLATES = { products: PRODUCT_SHEET, customers: CUSTOMER_SHEET };

const catalogueRows = async (reader) =>
  productRows((await readProducts(reader)).filter((product) => !product.deleted));

// Products come first, so the workbook can be imported as it is.
const shopSheets = async (reader) => ({
  Products: await catalogueRows(reader),
  Customers: sheetRows(
    CUSTOMER_SHEET,
    (await readCustomers(reader)).filter((customer) => !customer.deleted),
  ),
  Bills: sheetRows(BILL_SHEET, await reader.rows('bills', 'ORDER BY createdAt, id')),
  'Bill lines': sheetRows(BILL_LINE_SHEET, await reader.all(BILL_LINES)),
  Ledger: sheetRows(LEDGER_SHEET, await reader.all(LEDGER)),
  'Stock moves': sheetRows(STOCK_MOVE_SHEET, await reader.all(STOCK_MOVES)),
  Expenses: sheetRows(
    EXPENSE_SHEET,
    await reader.rows('expenses', 'WHERE NOT deleted ORDER BY day, createdAt'),
  ),
});

// Each gives a file as { name, mimeType, bytes }.
export function createExports({ store, clock }) {
  const dated = (baseName) => `${baseName}-${businessDay(clock.now())}`;
  return {
    products: async () => csvFile(dated('products'), await catalogueRows(store)),
    shop: async () => workbookFile(dated('shop'), await store.read(shopSheets)),
    template: (kind) => csvFile(`${kind}-template`, sheetRows(TEMPLATES[kind], [])),
    csv: (baseName, rows) => csvFile(dated(baseName), rows),
  };
}
