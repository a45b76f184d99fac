// An order and a count are lists with one line per product.

export const lineOf = (lines, productId) => lines.find((line) => line.productId === productId);

export const withoutLine = (lines, productId) => lines.filter((line) => line.productId !== productId);

// Gives each line its product, and drops those whose product was deleted.
export const withProducts = (lines, productOf) =>
  lines.map((line) => ({ ...line, product: productOf(line.productId) })).filter((line) => line.product);
