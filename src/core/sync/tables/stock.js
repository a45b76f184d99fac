export const STOCK_TABLES = {
  stockMoves: {
    productId: 'text',
    deltaMilli: 'integer',
    countedMilli: 'integer?', // set on a shelf count, which replaces every earlier move
    reason: 'text', // opening, sale, cancel, purchase, damage or correction
    refId: 'text?', // the bill of a sale or cancel
    note: 'text?',
    createdAt: 'integer',
  },
};
