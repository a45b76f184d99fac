import { costWithoutGst } from '../gst/costTax.js';

const HALF_A_PAISA = 0.5;
const RUPEE = 100;

// Under this a whole rupee is too coarse a step, as for a toffee or a gram.
const SMALL_PRICE_PAISE = 500;

// What a new unit cost does to a product's margin: the share of its price, before GST, that is not cost.
// When the cost has risen, `offerPaise` is the price that keeps the old margin, as far as the MRP allows.
// `prices` are those that the delivery is about to change.
export function marginOf({ product, prices, costPaise, lastCostPaise, gstCharged }) {
  const { salePricePaise, mrpPaise } = { ...product, ...prices };
  if (costPaise === null || !(salePricePaise > 0)) return null;
  const withTax = gstCharged ? 1 + (product.gstRateBp ?? 0) / 10000 : 1;
  const goods = gstCharged ? { ...product, mrpPaise } : {};
  const netOf = (pricePaise) =>
    costWithoutGst(product.priceIncludesGst ? pricePaise : pricePaise * withTax, goods);
  const percentAt = (pricePaise, cost) => Math.round(100 - (100 * cost) / netOf(pricePaise)) || 0;
  const margin = {
    costPaise,
    percent: percentAt(salePricePaise, costPaise),
    isLoss: costPaise - netOf(salePricePaise) > HALF_A_PAISA,
    hasRisen: lastCostPaise > 0 && product.salePricePaise > 0 && costPaise > lastCostPaise * 1.001,
    offerPaise: null,
  };
  if (!margin.hasRisen) return margin;
  const step = product.salePricePaise < SMALL_PRICE_PAISE && product.salePricePaise % RUPEE ? 1 : RUPEE;
  const keepingPaise =
    Math.ceil(Math.round((product.salePricePaise * costPaise) / lastCostPaise) / step) * step;
  const mostPaise =
    mrpPaise > 0 ? Math.floor(product.priceIncludesGst ? mrpPaise : mrpPaise / withTax) : Infinity;
  const offerPaise = Math.min(keepingPaise, mostPaise);
  return {
    ...margin,
    lastCostPaise,
    lastPercent: percentAt(product.salePricePaise, lastCostPaise),
    offerPaise: offerPaise > salePricePaise ? offerPaise : null,
    isHeldByMrp: keepingPaise > mostPaise,
  };
}
