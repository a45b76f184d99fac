import pick from 'lodash/pick.js';
import { sumOf } from '../money/integers.js';
import { lineOf } from '../stock/lines.js';
import { rateIn, withQuantity } from './packs.js';
import { unitCostOf } from './pricePurchase.js';

// The delivery being entered. A line is { id, productId, qtyMilli } and whatever else the owner gave: a pack, a rate,
// free goods, a discount, an expiryDay, and in `prices` the sale price or MRP that is to change.
export const EMPTY_DELIVERY = { supplierId: null, orderId: null, note: null, lines: [] };

// The released app's lines had no id, and kept a new cost among their prices.
export function withLineId({ prices: { costPaise, ...prices } = {}, ...line }) {
  return { id: line.productId, exactRatePaise: costPaise, ...line, prices };
}

// The terms that a product comes on until the owner types others: as it was last `paid` for, or else at its cost.
export function usualTerms(product, paid, gstCharged) {
  const gstRateBp = (gstCharged && product.gstRateBp) || 0;
  const habits = { pack: paid?.pack ?? null, hadExpiry: Boolean(paid?.expiryDay) };
  if (!paid || paid.isRetyped) {
    const lastCostPaise = product.exactCostPaise ?? null;
    const exactRatePaise = rateIn(habits.pack, { exactRatePaise: lastCostPaise });
    return { ...habits, exactRatePaise, gstRateBp, costIncludesGst: false, lastCostPaise };
  }
  // A shop that charges no GST thinks of a price with its tax, however the supplier's file showed it.
  const addedTax = gstCharged || paid.costIncludesGst ? 1 : paid.payablePaise / paid.taxablePaise || 1;
  return {
    ...habits,
    exactRatePaise: paid.exactRatePaise * addedTax,
    gstRateBp,
    costIncludesGst: gstCharged && Boolean(paid.costIncludesGst),
    lastCostPaise: unitCostOf(paid),
  };
}

export const onTerms = (line, usual) => ({
  ...line,
  gstRateBp: line.gstRateBp ?? usual.gstRateBp,
  ...(line.exactRatePaise === undefined && {
    exactRatePaise: rateIn(line.pack, usual),
    costIncludesGst: usual.costIncludesGst,
  }),
});

// Fills a delivery with what is left of an order. Done again, it takes in only what has changed in the order since.
export function followOrder(draft, order) {
  const awaited = order.lines
    .map((line) => ({ ...line, qtyMilli: line.leftMilli ?? line.qtyMilli }))
    .filter(({ qtyMilli }) => qtyMilli > 0);
  const isChanged = ({ productId, qtyMilli }) => draft.awaited?.[productId] !== qtyMilli;
  const kept = draft.lines.flatMap((line) => {
    const ordered = lineOf(awaited, line.productId);
    if (!line.ordered) return line;
    if (!ordered) return [];
    return isChanged(ordered) ? withQuantity(line, ordered.qtyMilli, ordered.pack) : line;
  });
  const added = awaited
    .filter((line) => isChanged(line) && !lineOf(kept, line.productId))
    .map(({ productId, qtyMilli, pack }) =>
      withQuantity({ id: productId, productId, ordered: true }, qtyMilli, pack),
    );
  return {
    orderId: order.id,
    supplierId: order.supplierId ?? draft.supplierId,
    awaited: Object.fromEntries(awaited.map(({ productId, qtyMilli }) => [productId, qtyMilli])),
    lines: [...kept, ...added],
  };
}

export const draftOfPurchase = (purchase) => ({
  ...pick(purchase, ['supplierId', 'orderId', 'billNo', 'billDay', 'day', 'note', 'paidPaise', 'paidMode']),
  correctsId: purchase.firstId,
  untaxed: purchase.taxMode === 'none',
  billDiscountPaise: purchase.billDiscountPaise || null,
  billTotalPaise: purchase.totalPaise === sumOf(purchase.lines, 'payablePaise') ? null : purchase.totalPaise,
  lines: purchase.lines.map((line, at) => ({ exactRatePaise: null, ...line, id: String(at) })),
});
