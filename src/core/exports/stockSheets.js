import { historyKind } from '../stock/history.js';
import {
  amount,
  code,
  day,
  dayAt,
  gstRate,
  mode,
  quantity,
  status,
  SUPPLIER_BILL,
  TAXES,
  text,
  time,
  worded,
} from './columns.js';

export const STOCK_MOVE_SHEET = {
  date: dayAt('createdAt'),
  time: time('createdAt'),
  product: text('name'),
  barcode: code('barcode'),
  reason: (move, t) => t(`stock.reasons.${historyKind(move)}`, { defaultValue: move.reason }),
  change: quantity('deltaMilli'),
  counted: quantity('countedMilli'),
  costValue: amount('valuePaise'),
  billNo: text('billNo'),
  note: text('note'),
};

export const SUPPLIER_SHEET = {
  name: text('name'),
  phone: code('phone'),
  gstin: text('gstin'),
  toPay: amount('balancePaise'),
};

// A row for each line, corrections applied. Goods sent back are below zero.
export const PURCHASE_SHEET = {
  ...SUPPLIER_BILL,
  product: text('name'),
  hsn: code('hsn'),
  quantity: quantity('receivedMilli'),
  free: quantity('freeMilli'),
  unit: text('unit'),
  expiry: day('expiryDay'),
  gstRate,
  discount: amount('discountPaise'),
  ...TAXES,
  payable: amount('payablePaise'),
  otherCharges: amount('otherPaise'),
  billTotal: amount('totalPaise'),
  paid: amount('paidPaise'),
};

export const SUPPLIER_KHATA_SHEET = {
  date: day('day'),
  supplier: text('name'),
  type: worded((type) => `sheets.khataKinds.${type}`, 'type'),
  amount: amount('amountPaise'),
  mode: (line, t) => (line.mode === 'bank' ? t('purchases.bank') : mode('mode')(line, t)),
  note: text('note'),
};

export const ORDER_SHEET = {
  date: dayAt('orderedAt'),
  supplier: text('supplierName'),
  status,
  product: text('name'),
  quantity: quantity('qtyMilli'),
  toCome: quantity('leftMilli'),
  unit: text('unit'),
};
