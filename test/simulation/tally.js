// What the owner was told had happened, kept with plain arithmetic and none of the app's code.
import memoize from 'lodash/memoize.js';

const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

export function createTally() {
  // id to { billNo, day, totalPaise, customerId, creditPaise, items: [{ productId, qtyMilli }], cancelled }
  const bills = new Map();
  const stockChanges = new Map();
  const photos = new Map();

  return {
    bills,
    productIds: new Set(),
    photos,
    changeStock: (productId, deltaMilli) => add(stockChanges, productId, deltaMilli),

    // An area's own notes, by any name.
    of: memoize(() => new Map()),

    totals() {
      const stock = new Map(stockChanges);
      const balances = new Map();
      for (const { cancelled, items, customerId, creditPaise } of bills.values()) {
        if (cancelled) continue;
        for (const { productId, qtyMilli } of items) add(stock, productId, -qtyMilli);
        if (creditPaise > 0) add(balances, customerId, creditPaise);
      }
      return { stock, balances };
    },
  };
}
