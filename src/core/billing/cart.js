import { amountFor } from '../money/integers.js';
import { isAboveMrp } from '../products/product.js';
import { DEFAULT_UNIT } from '../stock/units.js';

// The cart has its bill's id from the start, so a double tap on Confirm saves once.
export const emptyCart = (id) => ({ id, lines: [], discountPaise: 0, discountBp: null, customerId: null });

const perPack = (paise, pack) =>
  paise == null || !pack ? (paise ?? null) : amountFor(paise, pack.factorMilli);

// What a line copies from its product. A pack with no price or MRP of its own has that of the units in it.
function productFacts(product, { packId, atOldPrice }) {
  const pack = product.packs?.find(({ id }) => id === packId);
  const { salePricePaise, mrpPaise } = (atOldPrice && product.oldPrice) || product;
  return {
    productId: product.id ?? null,
    name: product.name,
    unit: product.unit ?? DEFAULT_UNIT,
    packId: pack?.id ?? null,
    packName: pack?.name ?? null,
    packFactorMilli: pack?.factorMilli ?? null,
    hsn: product.hsn ?? null,
    mrpPaise: pack?.mrpPaise ?? perPack(mrpPaise, pack),
    unitPricePaise: pack?.salePricePaise ?? perPack(salePricePaise, pack),
    unitCostPaise: perPack(product.costPaise, pack),
    gstRateBp: product.gstRateBp ?? null,
    taxBasis: product.taxBasis ?? null,
    priceIncludesGst: product.priceIncludesGst ?? true,
  };
}

// A product with no id is a quick item. With `amountPaise` the line is sold by value.
export const cartLine = (
  id,
  { product, pack, atOldPrice = false, qtyMilli = 1000, amountPaise = null, lineDiscountPaise = 0 },
) => ({
  id,
  ...productFacts(pack ? { ...product, packs: [pack] } : product, { packId: pack?.id, atOldPrice }),
  atOldPrice,
  qtyMilli,
  amountPaise,
  lineDiscountPaise,
  lineDiscountBp: null,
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
  (held.packId ?? null) === line.packId &&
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
    const facts = productFacts(product, line);
    if (line.ownPrice) facts.unitPricePaise = line.unitPricePaise;
    return Object.keys(facts).every((name) => facts[name] === line[name]) ? line : { ...line, ...facts };
  });
  return lines.every((line, at) => line === cart.lines[at]) ? cart : { ...cart, lines };
}
