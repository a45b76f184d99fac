import { taxBasisOf } from '../gst/taxBasis.js';
import { amountFor, scale } from '../money/integers.js';
import { packPrice } from '../products/packs.js';
import { isAboveMrp, priceWithGst } from '../products/product.js';
import { DEFAULT_UNIT, isLoose } from '../stock/units.js';

const CUT_TO_ORDER = ['m', 'dozen'];

export const isWeighed = (line) => !line.packId && isLoose(line.unit);

export const isDivisible = (line) => isWeighed(line) || (!line.packId && CUT_TO_ORDER.includes(line.unit));

function costOf({ costPaise, exactCostPaise = costPaise }, pack) {
  if (costPaise == null) return null;
  return pack ? Math.round((exactCostPaise * pack.factorMilli) / 1000) : costPaise;
}

// What a line copies from its product, by the unit sold.
export function productFacts({ product, pack, atOldPrice }) {
  const oldPrice = atOldPrice && (pack ? packPrice(pack, product.oldPrice) : product.oldPrice);
  const { salePricePaise, mrpPaise } = oldPrice || pack || product;
  return {
    productId: product.id ?? null,
    name: product.name,
    unit: product.unit ?? DEFAULT_UNIT,
    packId: pack?.id ?? null,
    packName: pack?.name ?? null,
    packFactorMilli: pack?.factorMilli ?? null,
    atOldPrice: Boolean(atOldPrice),
    hsn: product.hsn ?? null,
    mrpPaise: mrpPaise ?? null,
    unitPricePaise: salePricePaise,
    unitCostPaise: costOf(product, pack),
    gstRateBp: product.gstRateBp ?? null,
    taxBasis: product.taxBasis ?? null,
    priceIncludesGst: product.priceIncludesGst ?? true,
  };
}

// An item is { product, pack, atOldPrice, qtyMilli }. A product with no id is a quick item. With `amountPaise`
// the line is sold by value, and with `unitPricePaise` at a price for this bill alone.
export function cartLine(id, item) {
  const { qtyMilli = 1000, amountPaise = null, lineDiscountPaise = 0, unitPricePaise = null } = item;
  const facts = productFacts(item);
  return {
    id,
    ...facts,
    unitPricePaise: unitPricePaise ?? facts.unitPricePaise,
    ownPrice: unitPricePaise !== null,
    qtyMilli,
    amountPaise,
    lineDiscountPaise,
    lineDiscountBp: null,
  };
}

// What must be settled before this line can be sold, or null.
export function lineProblem(line, gstCharged) {
  if (gstCharged && line.gstRateBp == null) return 'rate';
  if (gstCharged && taxBasisOf(line) === null) return 'taxBasis';
  if (gstCharged && taxBasisOf(line) === 'mrp' && !line.mrpPaise) return 'noMrp';
  if (isAboveMrp({ ...line, pricePaise: line.unitPricePaise }, gstCharged)) return 'mrp';
  // A lower quantity can leave a discount in rupees larger than the line, which would then be free.
  const amountPaise = line.amountPaise ?? Math.ceil((line.unitPricePaise * line.qtyMilli) / 1000);
  return line.lineDiscountPaise > amountPaise ? 'discount' : null;
}

// A packet can't be cut, so a value buys the nearest number of whole ones, and what it falls short by is a discount.
export function inWholePieces(line, gstCharged) {
  if (line.amountPaise === null || isDivisible(line)) return line;
  const pricePaise = priceWithGst({ ...line, pricePaise: line.unitPricePaise }, gstCharged);
  const count = Math.max(1, pricePaise && scale(line.amountPaise, 1, pricePaise));
  const shortPaise = Math.max(0, amountFor(pricePaise, count * 1000) - line.amountPaise);
  // A discount comes before any tax that is added on top.
  const lineDiscountPaise = shortPaise && scale(shortPaise, line.unitPricePaise, pricePaise);
  return { ...line, qtyMilli: count * 1000, amountPaise: null, lineDiscountPaise, lineDiscountBp: null };
}

// The items that one may stand for, the likeliest first. With `anyPack`, the packs that have a price of their own
// are offered: a pack with none may be only how the shop buys.
export function waysToSell({ anyPack, ...item }) {
  const { product } = item;
  const packs = anyPack ? (product.packs ?? []).filter((pack) => pack.ownPricePaise != null) : [];
  return [item, ...packs.map((pack) => ({ ...item, pack }))].flatMap((way) => {
    if (!product.oldPrice || way.unitPricePaise != null || way.atOldPrice != null) return way;
    const old = { ...way, atOldPrice: true };
    // The old stock sells first, and a slip then never charges above the printed MRP.
    return productFacts(old).mrpPaise === productFacts(way).mrpPaise
      ? way
      : [old, { ...way, atOldPrice: false }];
  });
}

// A scale's label on something that is counted is one piece at the label's price.
export function scannedItem(match) {
  const { amountPaise, ...item } = match;
  if (amountPaise == null || isDivisible(productFacts(match))) return match;
  return {
    ...item,
    product: { ...match.product, priceIncludesGst: true },
    qtyMilli: 1000,
    unitPricePaise: amountPaise,
  };
}
