import { historyKind } from '../stock/history.js';
import { amount, code, dayAt, quantity, text, time } from './columns.js';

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
