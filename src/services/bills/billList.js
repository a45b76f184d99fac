import { toAsciiDigits } from '../../core/money/parse.js';

const PARTS_USED = '((paidCashPaise > 0) + (paidUpiPaise > 0) + (creditPaise > 0))';

// A split bill also shows under each mode that it used, so that every rupee of UPI can be traced.
const BY_MODE = {
  cash: `(paidCashPaise > 0 OR ${PARTS_USED} = 0)`,
  upi: 'paidUpiPaise > 0',
  credit: 'creditPaise > 0',
  split: `${PARTS_USED} > 1`,
};

// The buyer as printed, and the customer as now named. Spaces don't count: a phone is shown with one.
const BY_TEXT = `(
  instr(lower(replace(concat_ws('|', billNo, upiRef, buyer ->> 'name', buyer ->> 'phone'), ' ', '')), lower(?))
  OR customerId IN (SELECT id FROM customers WHERE instr(lower(name), lower(?))))`;

export function createBillList({ store }) {
  // The newest first. A search looks through every day, since one seldom knows a lost bill's date.
  return function list({ from, to, mode, text, limit }) {
    const [where, params] = text
      ? [BY_TEXT, [toAsciiDigits(text).replace(/ /g, ''), text]]
      : ['day BETWEEN ? AND ?', [from, to]];
    const clause = `WHERE ${where} AND ${BY_MODE[mode] ?? 'true'} ORDER BY day DESC, createdAt DESC LIMIT ?`;
    return store.rows('bills', clause, [...params, limit]);
  };
}
