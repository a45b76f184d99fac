export const STOCK_TABLES = {
  stockMoves: {
    productId: 'text',
    deltaMilli: 'integer @goods',
    countedMilli: 'integer? @goods', // set on a shelf count, which replaces every earlier move
    valuePaise: 'integer? @goods', // what deltaMilli is worth at cost; on a `cost` move, what one unit is
    reason: 'text', // opening, sale, cancel, return, purchase, damage, correction or cost
    refId: 'text?', // the bill, return or purchase
    note: 'text?',
    createdAt: 'integer',
  },
  suppliers: {
    name: 'text',
    phone: 'text?',
    gstin: 'text?',
    leadDays: 'integer?', // from order to delivery; null is learned from their deliveries
    everyDays: 'integer?', // between one order and the next
    createdAt: 'integer',
    deleted: 'boolean',
  },
  // Which product a name on a supplier's bill stands for. A `pack` is { name, factorMilli }.
  supplierMatches: { supplierId: 'text', name: 'text', productId: 'text @match', pack: 'json? @match' },
  // An order is synced from the moment that it is sent.
  orders: { supplierId: 'text?', closedAt: 'integer?' },
  orderLines: {
    orderId: 'text',
    productId: 'text',
    position: 'integer',
    qtyMilli: 'integer?', // in the product's own unit
    pack: 'json?',
    orderedAt: 'integer',
    deleted: 'boolean',
  },
  // A delivery, or goods sent back. A row never changes: a correction is the next version, and the highest stands.
  purchases: {
    firstId: 'text', // the id of version 1, by which all else refers to it
    version: 'integer', // 1, and then the time of each correction
    kind: 'text', // purchase or return
    voided: 'boolean',
    supplierId: 'text?',
    supplierGstin: 'text?',
    orderId: 'text?',
    againstId: 'text?', // the purchase that a return's goods came in
    billNo: 'text?',
    billDay: 'text?',
    day: 'text', // when the goods came or went
    taxMode: 'text',
    lines: 'json',
    moves: 'json', // what it does to stock, one for each product
    billDiscountPaise: 'integer',
    taxablePaise: 'integer',
    cgstPaise: 'integer',
    sgstPaise: 'integer',
    igstPaise: 'integer',
    otherPaise: 'integer', // round-off and charges
    totalPaise: 'integer',
    paidPaise: 'integer', // on a return, what the supplier paid back
    paidMode: 'text?',
    note: 'text?',
    createdAt: 'integer',
  },
};
