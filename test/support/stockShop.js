import { SYNCED_TABLES } from '../../src/core/sync/tables.js';
import { createCatalogue } from '../../src/services/products/catalogue.js';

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
}

export async function exchangeRows(one, other) {
  await copyRows(one, other);
  await copyRows(other, one);
}
