import { BILLING_TABLES } from './tables/billing.js';
import { DRAWER_TABLES } from './tables/drawer.js';
import { EXPENSES_TABLES } from './tables/expenses.js';
import { KHATA_TABLES } from './tables/khata.js';
import { MERGES_TABLES } from './tables/merges.js';
import { PRINTING_TABLES } from './tables/printing.js';
import { PRODUCTS_TABLES } from './tables/products.js';
import { RETURNS_TABLES } from './tables/returns.js';
import { SEARCH_TABLES } from './tables/search.js';
import { SHOP_TABLES } from './tables/shop.js';
import { STOCK_TABLES } from './tables/stock.js';

// Every synced table, for the device and the server alike. A field is declared as `text`, `integer`, `boolean` or
// `json`. `?` allows null, and fields that end in the same ` @name` make sense only together, so they merge as one.
// Times are milliseconds since 1970, and a `day` is a business day.
const DECLARED = {
  ...SHOP_TABLES,
  ...PRODUCTS_TABLES,
  ...MERGES_TABLES,
  ...KHATA_TABLES,
  ...BILLING_TABLES,
  ...RETURNS_TABLES,
  ...STOCK_TABLES,
  ...EXPENSES_TABLES,
  ...SEARCH_TABLES,
  ...PRINTING_TABLES,
  ...DRAWER_TABLES,
};

const STAMP = { id: 'text', updatedAt: 'integer', updatedBy: 'text' };

export const SYNCED_TABLES = Object.fromEntries(
  Object.entries(DECLARED).map(([table, fields]) => [table, { ...STAMP, ...fields }]),
);

function parseField([name, declared]) {
  const [, type, optional, group = name] = /^(\w+)(\?)?(?: (@\w+))?$/.exec(declared);
  return { name, type, optional: Boolean(optional), group };
}

const FIELDS = new Map(
  Object.entries(SYNCED_TABLES).map(([table, fields]) => [table, Object.entries(fields).map(parseField)]),
);

export const isKnownTable = (table) => FIELDS.has(table);

// A table from a newer app is known only by its stamp.
const STAMP_FIELDS = FIELDS.get('shops').filter(({ name }) => name in STAMP);

export const fieldsOf = (table) => FIELDS.get(table) ?? STAMP_FIELDS;
