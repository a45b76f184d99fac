import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { createCatalogue } from '../../src/services/products/catalogue.js';
import { createDelivery } from '../../src/services/purchases/delivery.js';
import { createOrders } from '../../src/services/purchases/orders.js';
import { followCorrections } from '../../src/services/purchases/purchaseRecords.js';

// The product as screens see it, once all that is committed has reached the catalogue.
export async function shownProduct(shop, productId) {
  const catalogue = shop.use(createCatalogue);
  await catalogue.settled();
  return catalogue.get(productId);
}

export const stockOf = async (shop, productId) => (await shownProduct(shop, productId)).stockMilli;

// What a sync does to the rows, with no server between.
export async function copyRows(from, to) {
  for (const table of Object.keys(SYNCED_TABLES)) {
    const rows = await from.store.rows(table);
    await to.store.write((tx) => tx.merge(table, rows));
  }
  await to.store.write(followCorrections);
}

export async function exchangeRows(one, other) {
  await copyRows(one, other);
  await copyRows(other, one);
}

// Receives a delivery. A line is [product, quantity, rate in rupees, more fields].
export async function buy(shop, lines, { supplierId, wasCounted, paidMode, paidPaise, ...bill } = {}) {
  const delivery = shop.use(createDelivery);
  for (const [product, quantity, rupees, more] of [...lines].reverse()) {
    const exactRatePaise = rupees && rupees * 100;
    await delivery.setLine({
      productId: product.id,
      qtyMilli: Math.round(quantity * 1000),
      exactRatePaise,
      ...more,
    });
  }
  if (supplierId) await delivery.setSupplier(supplierId);
  await delivery.setBill(bill);
  return delivery.receive({ wasCounted, paidMode, paidPaise });
}

// Changes the lines of a saved purchase, by their place in it. Null removes one.
export async function correct(shop, { firstId }, changes) {
  const delivery = shop.use(createDelivery);
  await delivery.startCorrection(firstId);
  const { lines } = await delivery.draft();
  for (const [at, fields] of Object.entries(changes)) {
    const { id, productId } = lines[at];
    await (fields ? delivery.setLine({ id, productId, ...fields }) : delivery.removeLine(id));
  }
  return delivery.receive();
}

// A line is [product, quantity].
export async function sendOrder(shop, lines, supplierId) {
  const orders = shop.use(createOrders);
  const order = await orders.start({
    supplierId,
    lines: lines.map(([product, quantity]) => ({
      productId: product.id,
      qtyMilli: Math.round(quantity * 1000),
    })),
  });
  await orders.markSent(order.id);
  return order;
}
