import countBy from 'lodash/countBy.js';

import { businessDay, formatTime } from '../calendar/businessDay.js';
import { stateByCode } from '../gst/states.js';
import { productIdentity } from '../imports/identity.js';
import { amountCell, codeCell, percentCell, qtyCell, yesNoCell } from './cells.js';

// A sheet is { heading: cellOf(record) }. Headings are English in both languages, for other programs' sake.
export const sheetRows = (sheet, records) => {
  const cells = Object.values(sheet);
  return [Object.keys(sheet)].concat(records.map((record) => cells.map((cellOf) => cellOf(record))));
};

const text = (field) => (record) => record[field] ?? null;
const amount = (field) => (record) => amountCell(record[field]);
const quantity = (field) => (record) => qtyCell(record[field]);
const code = (field) => (record) => codeCell(record[field]);
const yesNo = (field) => (record) => yesNoCell(record[field]);
const gstRate = (record) => percentCell(record.gstRateBp);

const WHEN = {
  Date: ({ createdAt }) => businessDay(createdAt),
  Time: ({ createdAt }) => formatTime(createdAt),
};

const TAXES = {
  Discount: amount('discountPaise'),
  Taxable: amount('taxablePaise'),
  CGST: amount('cgstPaise'),
  SGST: amount('sgstPaise'),
  IGST: amount('igstPaise'),
};

export const PRODUCT_SHEET = {
  Name: text('name'),
  'Sale price': amount('salePricePaise'),
  MRP: amount('mrpPaise'),
  'Cost price': amount('costPaise'),
  Stock: (product) => (product.tracked ? qtyCell(product.stockMilli) : null),
  Unit: text('unit'),
  Barcode: code('barcode'),
  Category: text('category'),
  Brand: text('brand'),
  'GST rate': gstRate,
  'Price includes GST': yesNo('priceIncludesGst'),
  HSN: code('hsn'),
  'Low stock level': quantity('lowStockMilli'),
  'Other names': text('otherNames'),
};

// Products that an import could not tell apart get their ids, in a column that is there only for them.
export function productRows(products) {
  const { keyOf } = productIdentity;
  const counts = countBy(products, keyOf);
  const namesakeId = (product) => (counts[keyOf(product)] > 1 ? product.id : null);
  const sheet = products.some(namesakeId) ? { ...PRODUCT_SHEET, 'Namesake ID': namesakeId } : PRODUCT_SHEET;
  return sheetRows(sheet, products);
}

export const CUSTOMER_SHEET = {
  Name: text('name'),
  Phone: code('phone'),
  Balance: amount('balancePaise'),
  'Credit limit': amount('creditLimitPaise'),
  State: ({ stateCode }) => stateByCode(stateCode)?.en ?? null,
  GSTIN: text('gstin'),
  Address: text('address'),
};

export const BILL_SHEET = {
  'Bill no': text('billNo'),
  ...WHEN,
  Status: text('status'),
  'Customer name': ({ buyer }) => buyer?.name ?? null,
  'Customer phone': ({ buyer }) => codeCell(buyer?.phone),
  'Customer GSTIN': ({ buyer }) => buyer?.gstin ?? null,
  'Customer address': ({ buyer }) => buyer?.address ?? null,
  'Place of supply': ({ buyer, seller }) => codeCell(buyer?.stateCode ?? seller.stateCode),
  Subtotal: amount('subtotalPaise'),
  ...TAXES,
  'Round-off': amount('roundOffPaise'),
  Total: amount('totalPaise'),
  Cash: amount('paidCashPaise'),
  UPI: amount('paidUpiPaise'),
  Credit: amount('creditPaise'),
  'UPI reference': code('upiRef'),
};

export const BILL_LINE_SHEET = {
  'Bill no': text('billNo'),
  Date: text('day'),
  Status: text('status'),
  Product: text('name'),
  HSN: code('hsn'),
  Quantity: quantity('qtyMilli'),
  Unit: text('unit'),
  MRP: amount('mrpPaise'),
  Price: amount('unitPricePaise'),
  'Price includes GST': yesNo('priceIncludesGst'),
  'GST rate': gstRate,
  Amount: amount('amountPaise'),
  ...TAXES,
  Payable: amount('payablePaise'),
  'Unit cost': amount('unitCostPaise'),
};

export const LEDGER_SHEET = {
  ...WHEN,
  'Customer name': text('customerName'),
  'Customer phone': code('phone'),
  Type: text('type'),
  Amount: amount('amountPaise'),
  Mode: text('mode'),
  'Bill no': text('billNo'),
  Reversal: yesNo('reversesId'),
  Note: text('note'),
};

export const STOCK_MOVE_SHEET = {
  ...WHEN,
  Product: text('productName'),
  Barcode: code('barcode'),
  Reason: text('reason'),
  Change: quantity('deltaMilli'),
  Counted: quantity('countedMilli'),
  'Bill no': text('billNo'),
  Note: text('note'),
};

export const EXPENSE_SHEET = {
  Date: text('day'),
  Category: text('category'),
  Amount: amount('amountPaise'),
  Mode: text('mode'),
  Note: text('note'),
};
