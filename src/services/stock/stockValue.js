import { idleSinceMs, isOnShelf, shelfLine, totalValue } from '../../core/stock/valuation.js';
import { createCatalogue } from '../products/catalogue.js';

const IDLE = `
  SELECT json_group_array(json_array(id, nullif(soldAt, 0))) AS list FROM (
    SELECT coalesce(keptId, productId) AS id, max(lastSaleAt) AS soldAt
    FROM productStock LEFT JOIN mergedRecords ON mergedRecords.id = productId
    GROUP BY 1 HAVING sum(stockMilli) > 0 AND max(min(firstMoveAt), max(lastSaleAt)) <= ?)`;

export function createStockValue({ store, clock, use }) {
  const catalogue = use(createCatalogue);

  // What is on the shelves at cost, and the part of it that has not sold lately, dearest first.
  async function read() {
    const { list } = await store.first(IDLE, [idleSinceMs(clock.now())]);
    const lastSaleOfIdle = new Map(JSON.parse(list));
    await catalogue.settled();
    const lines = catalogue.all().filter(isOnShelf).map(shelfLine);
    const idleLines = lines
      .filter(({ product }) => lastSaleOfIdle.has(product.id))
      .map((line) => ({ ...line, lastSaleAt: lastSaleOfIdle.get(line.product.id) }))
      .sort((a, b) => (b.valuePaise ?? 0) - (a.valuePaise ?? 0));
    return {
      all: { ...totalValue(lines), count: lines.length },
      idle: { ...totalValue(idleLines), lines: idleLines },
    };
  }

  return { read };
}
