import { salesPace, suggestedLevel } from '../../core/stock/demand.js';
import { levelSuggestions, needsOrdering, orderOf, reorderList } from '../../core/stock/reorder.js';
import { createCatalogue } from '../products/catalogue.js';
import { createOrders } from '../purchases/orders.js';
import { createSupplies } from '../purchases/supplies.js';
import { createLowStock } from './lowStock.js';
import { createRecentSales } from './recentSales.js';

export function createReordering({ store, clock, use }) {
  const catalogue = use(createCatalogue);
  const lowStock = use(createLowStock);
  const recentSales = use(createRecentSales);
  const orders = use(createOrders);
  const supplied = use(createSupplies);

  async function factsOf(products) {
    const nowMs = clock.now();
    const [sales, supplies] = await Promise.all([recentSales.of(products, nowMs), supplied.of(products)]);
    return { products, sales, supplies, nowMs };
  }

  async function itemsOf(products) {
    const [facts, onOrder] = await Promise.all([factsOf(products), orders.onOrder()]);
    return reorderList({ ...facts, onOrder });
  }

  async function lowStockItems() {
    await catalogue.settled();
    return itemsOf(lowStock.products());
  }

  // Starts an order of all that this supplier last brought which is low, or won't last until their next visit.
  async function startOrderFor(supplierId) {
    const ids = await supplied.productIdsOf(supplierId);
    await catalogue.settled();
    const products = [...new Set(ids.map((id) => catalogue.get(id)))].filter((product) => product?.tracked);
    const theirs = (await itemsOf(products)).filter(({ supply }) => supply?.supplier.id === supplierId);
    return orders.start({ ...orderOf(theirs.filter(needsOrdering)), supplierId });
  }

  // `unknownCount` products have no level either, but too little history to suggest one.
  async function missingLevels() {
    await catalogue.settled();
    const products = catalogue.all().filter(({ tracked, lowStockMilli }) => tracked && lowStockMilli == null);
    const suggestions = levelSuggestions(await factsOf(products));
    return { suggestions, unknownCount: products.length - suggestions.length };
  }

  async function paceOf(productId) {
    await catalogue.settled();
    const product = catalogue.get(productId);
    if (!product?.tracked) return null;
    const { sales, supplies, nowMs } = await factsOf([product]);
    const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
    return pace && { ...pace, levelMilli: suggestedLevel(pace, supplies.get(product)) };
  }

  const acceptLevels = (suggestions) =>
    store.write((tx) =>
      tx.save(
        'products',
        suggestions.map(({ product, levelMilli }) => ({ id: product.id, lowStockMilli: levelMilli })),
      ),
    );

  return { lowStockItems, startOrderFor, missingLevels, paceOf, acceptLevels };
}
