import { baseQtyMilli } from './baseQty.js';

// The product as the line froze it, priced by the unit sold.
const asFrozen = ({
  name,
  unit,
  hsn,
  mrpPaise,
  gstRateBp,
  priceIncludesGst,
  unitPricePaise,
  taxedOnMrp,
}) => ({
  name,
  unit,
  hsn,
  mrpPaise,
  gstRateBp,
  priceIncludesGst,
  salePricePaise: unitPricePaise,
  taxBasis: taxedOnMrp ? 'mrp' : 'price',
});

const packOf = (line, product) =>
  product.packs?.find((pack) => line.packFactorMilli != null && pack.factorMilli === line.packFactorMilli);

function atTodaysPrice(line, product, bill) {
  // A bill that charged no GST holds no rates.
  const quickItem = { ...asFrozen(line), ...(bill.taxMode === 'none' && { gstRateBp: null }) };
  if (!line.productId) return { product: quickItem, qtyMilli: line.qtyMilli };
  if (!product) return null;
  const pack = packOf(line, product);
  return { product, pack, qtyMilli: pack ? line.qtyMilli : baseQtyMilli(line) };
}

function asItWasBilled(line, product = asFrozen(line)) {
  const { qtyMilli, unitPricePaise, priceIncludesGst, mrpPaise, packName, packFactorMilli } = line;
  const frozenPack = packName && { id: line.id, name: packName, factorMilli: packFactorMilli, mrpPaise };
  return {
    product: { ...product, priceIncludesGst },
    pack: packOf(line, product) ?? frozenPack,
    atOldPrice: Boolean(mrpPaise) && mrpPaise === product.oldPrice?.mrpPaise,
    qtyMilli,
    unitPricePaise,
    lineDiscountPaise: line.lineDiscountPaise ?? 0,
  };
}

// An earlier bill's lines as items for the cart, and the names of those that the shop no longer sells.
export function itemsOfBill(bill, productOf, { asBilled }) {
  const toItem = asBilled ? asItWasBilled : atTodaysPrice;
  const items = bill.lines.map((line) => toItem(line, productOf(line.productId) ?? undefined, bill));
  return {
    items: items.filter(Boolean),
    goneNames: bill.lines.filter((_, at) => !items[at]).map(({ name }) => name),
  };
}
