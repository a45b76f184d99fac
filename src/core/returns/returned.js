import { baseQtyMilli } from '../billing/baseQty.js';
import { RETURNED_FIGURES } from '../billing/priceReturn.js';
import { sumOf } from '../money/integers.js';

export const standingReturns = (bill) => bill.returns.filter(({ status }) => status === 'active');

// For each line of a bill, the quantity and the figures that its returns have given back.
export function returnedByLine(bill) {
  const returned = standingReturns(bill).flatMap(({ lines }) => lines);
  return bill.lines.map(({ id }) => {
    const lines = returned.filter(({ billLineId }) => billLineId === id);
    return Object.fromEntries(['qtyMilli', ...RETURNED_FIGURES].map((field) => [field, sumOf(lines, field)]));
  });
}

// For each line of a bill, how much can still come back. It is below zero after a clash.
export const leftByLine = (bill) =>
  returnedByLine(bill).map(({ qtyMilli }, at) => baseQtyMilli(bill.lines[at]) - qtyMilli);

// Two offline devices paid out for the same goods: 'cancelled', 'twice' or null.
export function clashOf(bill) {
  if (bill.status === 'cancelled') return standingReturns(bill).length > 0 ? 'cancelled' : null;
  return leftByLine(bill).some((qtyMilli) => qtyMilli < 0) ? 'twice' : null;
}

export const canReturn = (bill) => bill.status === 'active' && leftByLine(bill).some((left) => left > 0);

// Like a bill, a return can be undone on its day. One in a clash can be undone whenever that is noticed.
export const canVoid = (document, bill, today) =>
  document.status === 'active' && (document.day === today || Boolean(bill && clashOf(bill)));
