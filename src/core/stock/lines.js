// An order and a delivery are both lists with one line per product.

// A new line goes on top, where the owner is looking.
export const withLine = (lines, line) =>
  lines.some(({ productId }) => productId === line.productId)
    ? lines.map((held) => (held.productId === line.productId ? line : held))
    : [line, ...lines];

export const withoutLine = (lines, productId) => lines.filter((line) => line.productId !== productId);

// Gives each line its product, and drops those whose product was deleted.
export const withProducts = (lines, productOf) =>
  lines.map((line) => ({ ...line, product: productOf(line.productId) })).filter((line) => line.product);

export function quantitiesByProduct(lines) {
  const totals = new Map();
  for (const { productId, qtyMilli } of lines) totals.set(productId, (totals.get(productId) ?? 0) + qtyMilli);
  return totals;
}
