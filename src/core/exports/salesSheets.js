import { place } from '../accountant/gstr1Sheets.js';
import { categoryName } from '../expenses/expenseRules.js';
import { entryKind } from '../khata/entries.js';
import { codeCell } from './cells.js';
import {
  amount,
  code,
  day,
  dayAt,
  gstRate,
  quantity,
  TAXES,
  text,
  time,
  mode,
  status,
  yesNo,
} from './columns.js';

const BUYER = {
  customerName: ({ buyer }) => buyer?.name,
  customerPhone: ({ buyer }) => codeCell(buyer?.phone),
  customerGstin: ({ buyer }) => buyer?.gstin,
  customerAddress: ({ buyer }) => buyer?.address,
  placeOfSupply: ({ buyer, seller }) => place({ placeCode: buyer?.stateCode ?? seller.stateCode }),
};

const TOTALS = {
  subtotal: amount('subtotalPaise'),
  discount: amount('discountPaise'),
  ...TAXES,
  roundOff: amount('roundOffPaise'),
  total: amount('totalPaise'),
};

const GOODS = {
  date: day('day'),
  status,
  product: text('name'),
  hsn: code('hsn'),
  quantity: quantity('qtyMilli'),
  unit: ({ packName, unit }) => packName ?? unit,
};

const LINE_AMOUNTS = {
  rate: amount('unitPricePaise'),
  priceIncludesGst: yesNo('priceIncludesGst'),
  gstRate,
  amount: amount('amountPaise'),
  discount: amount('discountPaise'),
  ...TAXES,
  payable: amount('payablePaise'),
};

export const BILL_SHEET = {
  billNo: text('billNo'),
  date: day('day'),
  time: time('createdAt'),
  status,
  ...BUYER,
  ...TOTALS,
  cash: amount('paidCashPaise'),
  upi: amount('paidUpiPaise'),
  credit: amount('creditPaise'),
  upiRef: code('upiRef'),
  paymentChanged: dayAt('paymentChangedAt'),
  duesPaid: amount('duesPaidPaise'),
  note: text('note'),
};

export const BILL_LINE_SHEET = {
  billNo: text('billNo'),
  ...GOODS,
  packHolds: quantity('packFactorMilli'),
  mrp: amount('mrpPaise'),
  ...LINE_AMOUNTS,
  unitCost: amount('unitCostPaise'),
};

export const RETURN_SHEET = {
  returnNo: text('returnNo'),
  date: day('day'),
  time: time('createdAt'),
  status,
  billNo: text('billNo'),
  billDate: day('billDay'),
  ...BUYER,
  ...TOTALS,
  cash: amount('refundCashPaise'),
  upi: amount('refundUpiPaise'),
  toKhata: amount('khataPaise'),
  exchangeBill: text('exchangeBillNo'),
};

export const RETURN_LINE_SHEET = {
  returnNo: text('returnNo'),
  ...GOODS,
  ...LINE_AMOUNTS,
  costValue: amount('costPaise'),
  damaged: yesNo('damaged'),
};

export const KHATA_SHEET = {
  date: day('day'),
  time: time('createdAt'),
  customerName: text('name'),
  customerPhone: code('phone'),
  type: (line, t) => t(`sheets.khataKinds.${entryKind(line)}`, { defaultValue: line.type }),
  amount: amount('amountPaise'),
  mode: mode('mode'),
  billNo: text('billNo'),
  returnNo: text('returnNo'),
  firstAmount: (line) => (line.firstPaise === line.amountPaise ? null : amount('firstPaise')(line)),
  note: text('note'),
};

export const EXPENSE_SHEET = {
  date: day('day'),
  category: ({ category }, t) => categoryName(category, t),
  amount: amount('amountPaise'),
  mode: mode('mode'),
  note: text('note'),
};
