import { keptIdOf } from '../sync/merges.js';

const RECENT_LINES = 5000;
const FEWEST_SALES = 5;

/** What an order is weighed against, besides the catalogue. */
export function createShopHabits({ store }) {
  /** By product id, the quantity that a recent bill line has on average. */
  async function usualQuantities() {
    const rows = await store.all(
      `SELECT ${keptIdOf('recent.productId')} AS id, avg(qtyMilli) AS qtyMilli
       FROM (SELECT productId, qtyMilli, packName FROM billLines ORDER BY rowid DESC LIMIT ${RECENT_LINES}) AS recent
       WHERE productId IS NOT NULL AND packName IS NULL GROUP BY 1 HAVING count(*) >= ${FEWEST_SALES}`,
    );
    return new Map(rows.map(({ id, qtyMilli }) => [id, qtyMilli]));
  }

  const customers = () =>
    store.all(
      'SELECT id, name, phone FROM customers WHERE NOT deleted AND id NOT IN (SELECT id FROM mergedRecords)',
    );

  return { usualQuantities, customers };
}
