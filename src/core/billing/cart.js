import { productFacts } from './cartLine.js';

export { cartLine } from './cartLine.js';

// The cart has its bill's id from the start, so a double tap on Confirm saves once.
// `payment` is as typed, and stays with the cart while a forgotten item is added or the bill is on hold.
export const emptyCart = (id) => ({
  id,
  lines: [],
  discountPaise: 0,
  discountBp: null,
  customerId: null,
  note: null,
  payment: { mode: 'cash', cashPaise: '', upiPaise: '', upiRef: '', withDues: false },
  isPaying: false,
});

// A cart from the database, which an earlier release may have stored. An older copy of the database can hold one that
// has been sold since, so it takes new ids: the sale must be a new bill.
export const storedCart = (cart, newId) => ({
  ...emptyCart(),
  ...cart,
  id: newId(),
  lines: cart.lines.map((line) => ({ packId: null, atOldPrice: false, ...line, id: newId() })),
});

const joins = (held, line) =>
  line.productId !== null &&
  ['productId', 'packId', 'atOldPrice'].every((name) => held[name] === line[name]) &&
  held.amountPaise === null &&
  line.amountPaise === null &&
  !line.lineDiscountPaise &&
  (!line.ownPrice || held.unitPricePaise === line.unitPricePaise);

export const replaceLine = (cart, line) => ({
  ...cart,
  lines: cart.lines.map((held) => (held.id === line.id ? line : held)),
});

// The line goes last even when it joins one already there, so that the newest is always in view.
export function addLine(cart, line) {
  const held = cart.lines.find((other) => joins(other, line));
  const added = held ? { ...held, qtyMilli: held.qtyMilli + line.qtyMilli } : line;
  return { ...cart, lines: [...cart.lines.filter((other) => other !== held), added] };
}

export function removeLine(cart, lineId) {
  const lines = cart.lines.filter((line) => line.id !== lineId);
  // With the last line goes the customer's deal, or the next customer would inherit it.
  return lines.length > 0 ? { ...cart, lines } : emptyCart(cart.id);
}

// Undo changes what is sold, not who pays or how, unless it empties the cart or refills an empty one.
export function undoneTo(cart, before) {
  if (cart.lines.length === 0 || before.lines.length === 0) return { ...before, isPaying: false };
  return { ...before, customerId: cart.customerId, payment: cart.payment, isPaying: cart.isPaying };
}

// The line as its product stands now. One whose pack or old price is gone stays as it was sold.
function followProduct(line, product) {
  const pack = product?.packs?.find(({ id }) => id === line.packId);
  if (!product || (line.packId && !pack) || (line.atOldPrice && !product.oldPrice)) return line;
  const facts = productFacts({ product, pack, atOldPrice: line.atOldPrice });
  if (line.ownPrice) {
    Object.assign(facts, { unitPricePaise: line.unitPricePaise, priceIncludesGst: line.priceIncludesGst });
  }
  return Object.keys(facts).every((name) => facts[name] === line[name]) ? line : { ...line, ...facts };
}

// An open cart follows edits to its products, except for a price set for this bill.
export function followProducts(cart, productOf) {
  const lines = cart.lines.map((line) => followProduct(line, line.productId && productOf(line.productId)));
  return lines.every((line, at) => line === cart.lines[at]) ? cart : { ...cart, lines };
}
