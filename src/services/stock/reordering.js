import { salesPace } from '../../core/stock/demand.js';
import { quantitiesByProduct } from '../../core/stock/lines.js';
import { levelSuggestions, lowStockList } from '../../core/stock/reorder.js';
import { createCatalogue } from '../products/catalogue.js';
import { createLowStock } from './lowStock.js';
import { createOrders } from './orders.js';
import { createRecentSales } from './recentSales.js';

export function createReordering({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  const lowStock = use(createLowStock);
  const recentSales = use(createRecentSales);

  async function lowStockItems() {
    await catalogue.settled();
    const nowMs = clock.now();
    const products = lowStock.products();
    const [sales, orders] = await Promise.all([recentSales.of(products, nowMs), use(createOrders).list()]);
    const onOrderMilli = quantitiesByProduct(orders.flatMap(({ draft, lines }) => (draft ? [] : lines)));
    return lowStockList({ products, sales, onOrderMilli, nowMs });
  }

  // `unknownCount` products have no level either, but too little history to suggest one.
  async function missingLevels() {
    await catalogue.settled();
    const nowMs = clock.now();
    const products = catalogue.all().filter(({ tracked, lowStockMilli }) => tracked && lowStockMilli == null);
    const suggestions = levelSuggestions({ products, sales: await recentSales.of(products, nowMs), nowMs });
    return { suggestions, unknownCount: products.length - suggestions.length };
  }

  async function paceOf(productId) {
    await catalogue.settled();
    const product = catalogue.get(productId);
    if (!product?.tracked) return null;
    const nowMs = clock.now();
    return salesPace(product.stockMilli, (await recentSales.of([product], nowMs)).get(product), nowMs);
  }

  const acceptLevels = (suggestions) =>
    store.write((tx) =>
      tx.save(
        'products',
        suggestions.map(({ product, levelMilli }) => ({ id: product.id, lowStockMilli: levelMilli })),
      ),
    );

  return { lowStockItems, missingLevels, paceOf, acceptLevels };
}
