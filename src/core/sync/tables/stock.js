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
};
