// `extra` holds, as JSON, the stamps of edited fields, and the fields of a newer app that this one does not know.
export const STAMP = 'id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, updatedBy TEXT NOT NULL, extra TEXT';

export const tables = `
CREATE TABLE shops (${STAMP},
  name TEXT, address TEXT, phone TEXT, gstin TEXT, gstRegistered INTEGER, composition INTEGER,
  stateCode TEXT, billPrefix TEXT, upiId TEXT, footer TEXT, createdAt INTEGER);

CREATE TABLE categories (${STAMP}, name TEXT, deleted INTEGER);

CREATE TABLE products (${STAMP},
  name TEXT, otherNames TEXT, barcode TEXT, categoryId TEXT, brand TEXT, unit TEXT, mrpPaise INTEGER,
  salePricePaise INTEGER, costPaise INTEGER, gstRateBp INTEGER, priceIncludesGst INTEGER, hsn TEXT,
  tracked INTEGER, lowStockMilli INTEGER, imageId TEXT, createdAt INTEGER, deleted INTEGER);
CREATE INDEX productsByBarcode ON products (barcode) WHERE barcode IS NOT NULL;

CREATE TABLE customers (${STAMP},
  name TEXT, phone TEXT, creditLimitPaise INTEGER, stateCode TEXT, gstin TEXT, createdAt INTEGER,
  deleted INTEGER);

CREATE TABLE bills (${STAMP},
  billNo TEXT, deviceId TEXT, customerId TEXT, createdAt INTEGER, day TEXT, title TEXT, taxMode TEXT,
  seller TEXT, buyer TEXT, subtotalPaise INTEGER, discountPaise INTEGER, taxablePaise INTEGER,
  cgstPaise INTEGER, sgstPaise INTEGER, igstPaise INTEGER, roundOffPaise INTEGER, totalPaise INTEGER,
  paidCashPaise INTEGER, paidUpiPaise INTEGER, creditPaise INTEGER, changePaise INTEGER,
  previousBalancePaise INTEGER, upiRef TEXT, status TEXT, cancelledAt INTEGER);
CREATE INDEX billsByDay ON bills (day, createdAt);
CREATE INDEX billsByCustomer ON bills (customerId, createdAt) WHERE customerId IS NOT NULL;

CREATE TABLE billLines (${STAMP},
  billId TEXT, position INTEGER, productId TEXT, name TEXT, unit TEXT, hsn TEXT, mrpPaise INTEGER,
  qtyMilli INTEGER, unitPricePaise INTEGER, priceIncludesGst INTEGER, gstRateBp INTEGER,
  amountPaise INTEGER, discountPaise INTEGER, taxablePaise INTEGER, cgstPaise INTEGER, sgstPaise INTEGER,
  igstPaise INTEGER, payablePaise INTEGER, unitCostPaise INTEGER);
CREATE INDEX billLinesByBill ON billLines (billId);

CREATE TABLE ledgerEntries (${STAMP},
  customerId TEXT, type TEXT, amountPaise INTEGER, mode TEXT, billId TEXT, reversesId TEXT, note TEXT,
  createdAt INTEGER, day TEXT);
CREATE INDEX ledgerByCustomer ON ledgerEntries (customerId, createdAt);
CREATE INDEX ledgerByDay ON ledgerEntries (day);

CREATE TABLE stockMoves (${STAMP},
  productId TEXT, deltaMilli INTEGER, countedMilli INTEGER, reason TEXT, refId TEXT, note TEXT,
  createdAt INTEGER);
CREATE INDEX movesByProduct ON stockMoves (productId, createdAt, deltaMilli);

CREATE TABLE expenses (${STAMP},
  day TEXT, category TEXT, amountPaise INTEGER, mode TEXT, note TEXT, createdAt INTEGER, deleted INTEGER);
CREATE INDEX expensesByDay ON expenses (day);

-- Rows of tables that only a newer app knows.
CREATE TABLE unknownRows (
  tableName TEXT NOT NULL, id TEXT NOT NULL, updatedAt INTEGER NOT NULL, updatedBy TEXT NOT NULL,
  payload TEXT NOT NULL, PRIMARY KEY (tableName, id));

-- AUTOINCREMENT, so that a late reply can't clear a newer row under a reused id.
CREATE TABLE outbox (
  id INTEGER PRIMARY KEY AUTOINCREMENT, groupId TEXT NOT NULL, tableName TEXT NOT NULL,
  rowId TEXT NOT NULL, op TEXT NOT NULL, payload TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT, failed INTEGER NOT NULL DEFAULT 0);

-- What belongs to this device alone: the bill counter, the sync cursor, carts and drafts.
CREATE TABLE localValues (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
