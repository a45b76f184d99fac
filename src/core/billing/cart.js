import { isAboveMrp } from '../products/product.js';
import { DEFAULT_UNIT } from '../stock/units.js';

// The cart has its bill's id from the start, so a double tap on Confirm saves once.
export const emptyCart = (id) => ({ id, lines: [], discountPaise: 0, discountBp: null, customerId: null });

// What a line copies from its product.
const productFacts = (product) => ({
  productId: product.id ?? null,
  name: product.name,
  unit: product.unit ?? DEFAULT_UNIT,
  hsn: product.hsn ?? null,
  mrpPaise: product.mrpPaise ?? null,
  unitPricePaise: product.salePricePaise,
  unitCostPaise: product.costPaise ?? null,
  gstRateBp: product.gstRateBp ?? null,
  priceIncludesGst: product.priceIncludesGst ?? true,
});

// A product with no id is a quick item. With `amountPaise` the line is sold by value.
export const cartLine = (id, { product, qtyMilli = 1000, amountPaise = null }) => ({
  id,
  ...productFacts(product),
  qtyMilli,
  amountPaise,
  ownPrice: false,
});

// What must be settled before this line can be sold: 'rate', 'mrp' or null.
export function lineProblem(line, gstCharged) {
  if (gstCharged && line.gstRateBp == null) return 'rate';
  return isAboveMrp({ ...line, pricePaise: line.unitPricePaise }, gstCharged) ? 'mrp' : null;
}

const joins = (held, line) =>
  line.productId !== null &&
  held.productId === line.productId &&
  held.amountPaise === null &&
  line.amountPaise === null;

export const changeLine = (cart, lineId, changes) => ({
  ...cart,
  lines: cart.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)),
});

// The line goes last even when it joins one already there, so that the newest is always in view.
export function addLine(cart, line) {
  const held = cart.lines.find((other) => joins(other, line));
  const added = held ? { ...held, qtyMilli: held.qtyMilli + line.qtyMilli } : line;
  return { ...cart, lines: [...cart.lines.filter((other) => other !== held), added] };
}

// Puts a removed line back where it was.
export const restoreLine = (cart, line, position) => ({
  ...cart,
  lines: [...cart.lines.slice(0, position), line, ...cart.lines.slice(position)],
});

export function removeLine(cart, lineId) {
  const lines = cart.lines.filter((line) => line.id !== lineId);
  // With the last line goes the customer's deal, or the next customer would inherit it.
  return lines.length > 0 ? { ...cart, lines } : emptyCart(cart.id);
}

// An open cart follows edits to its products, except for a price set for this bill.
export function followProducts(cart, productOf) {
  const lines = cart.lines.map((line) => {
    const product = line.productId && productOf(line.productId);
    if (!product) return line;
    const facts = productFacts(product);
    if (line.ownPrice) facts.unitPricePaise = line.unitPricePaise;
    return Object.keys(facts).every((name) => facts[name] === line[name]) ? line : { ...line, ...facts };
  });
  return lines.every((line, at) => line === cart.lines[at]) ? cart : { ...cart, lines };
}
