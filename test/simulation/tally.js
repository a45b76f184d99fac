// What the owner was told had happened, kept with plain arithmetic and none of the app's code.

const add = (totals, key, amount) => totals.set(key, (totals.get(key) ?? 0) + amount);

export function createTally() {
  // id to { billNo, totalPaise, customerId, creditPaise, items: [{ productId, qtyMilli }], cancelled }
  const bills = new Map();
  const stockChanges = new Map();
  const balanceChanges = new Map();
  // For each product, the name that should win: the one with the greatest time, and then device.
  const names = new Map();
  const photos = new Map();

  return {
    bills,
    names,
    photos,
    changeStock: (productId, deltaMilli) => add(stockChanges, productId, deltaMilli),
    changeBalance: (customerId, amountPaise) => add(balanceChanges, customerId, amountPaise),

    name({ id, name, updatedAt, updatedBy }) {
      const rank = `${String(updatedAt).padStart(16, '0')}/${updatedBy}`;
      if (rank > (names.get(id)?.rank ?? '')) names.set(id, { rank, name });
    },

    totals() {
      const stock = new Map(stockChanges);
      const balances = new Map(balanceChanges);
      for (const { cancelled, items, customerId, creditPaise } of bills.values()) {
        if (cancelled) continue;
        for (const { productId, qtyMilli } of items) add(stock, productId, -qtyMilli);
        if (creditPaise > 0) add(balances, customerId, creditPaise);
      }
      return { stock, balances };
    },
  };
}
