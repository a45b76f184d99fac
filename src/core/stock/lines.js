// An order and a delivery are both lists with one line per product.

export const lineOf = (lines, productId) => lines.find((line) => line.productId === productId);

export const withoutLine = (lines, productId) => lines.filter((line) => line.productId !== productId);

// The top is where the owner is looking.
export const withLineOnTop = (lines, line) => [line, ...withoutLine(lines, line.productId)];

// A line that is only edited keeps its place.
export const withLine = (lines, line) =>
  lineOf(lines, line.productId)
    ? lines.map((held) => (held.productId === line.productId ? line : held))
    : withLineOnTop(lines, line);

// Gives each line its product, and drops those whose product was deleted.
export const withProducts = (lines, productOf) =>
  lines.map((line) => ({ ...line, product: productOf(line.productId) })).filter((line) => line.product);

// For any lines, a cart's too.
export function quantitiesByProduct(lines) {
  const totals = new Map();
  for (const { productId, qtyMilli } of lines) totals.set(productId, (totals.get(productId) ?? 0) + qtyMilli);
  return totals;
}
