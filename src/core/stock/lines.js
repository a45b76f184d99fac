import { baseQtyMilli } from '../billing/baseQty.js';

// An order and a count are lists with one line per product.

export const lineOf = (lines, productId) => lines.find((line) => line.productId === productId);

export const withoutLine = (lines, productId) => lines.filter((line) => line.productId !== productId);

// Gives each line its product, and drops those whose product was deleted.
export const withProducts = (lines, productOf) =>
  lines.map((line) => ({ ...line, product: productOf(line.productId) })).filter((line) => line.product);

// In each product's own unit.
export function quantitiesByProduct(cartLines) {
  const totals = new Map();
  for (const line of cartLines)
    totals.set(line.productId, (totals.get(line.productId) ?? 0) + baseQtyMilli(line));
  return totals;
}
