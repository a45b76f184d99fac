import chunk from 'lodash/chunk.js';
import { daysLeft, salesPace, suggestedLevel } from '../../core/stock/demand.js';
import { isLowStock } from '../../core/stock/level.js';
import {
  levelSuggestions,
  needsOrdering,
  orderOf,
  reorderList,
  runsOutFirst,
} from '../../core/stock/reorder.js';
import { createCatalogue } from '../products/catalogue.js';
import { createOrders } from '../purchases/orders.js';
import { createSupplies } from '../purchases/supplies.js';
import { createLowStock } from './lowStock.js';
import { createRecentSales } from './recentSales.js';

// Few enough that a bill never waits long behind one reading.
const PRODUCTS_PER_READ = 2000;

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

  async function trackedAmong(ids) {
    await catalogue.settled();
    return [...new Set(ids.map((id) => catalogue.get(id)))].filter((product) => product?.tracked);
  }

  // Suppliers' goods that are not low, but would not outlast the slowest supplier. That leaves few to look up.
  async function endingSoon() {
    const [ids, mostDays] = await Promise.all([supplied.allProductIds(), supplied.longestLeadDays()]);
    const products = (await trackedAmong(ids)).filter((product) => !isLowStock(product));
    const nowMs = clock.now();
    const ending = [];
    for (const some of chunk(products, PRODUCTS_PER_READ)) {
      const sales = await recentSales.of(some, nowMs);
      for (const product of some) {
        const pace = salesPace(product.stockMilli, sales.get(product), nowMs);
        if (pace && daysLeft(product.stockMilli, pace) <= mostDays) ending.push(product.id);
      }
    }
    // A sale may have made one low meanwhile.
    return (await trackedAmong(ending)).filter((product) => !isLowStock(product));
  }

  // What is at or below its level, and what will run out before its supplier can bring more.
  async function lowStockItems() {
    const items = await itemsOf([...(await endingSoon()), ...lowStock.products()]);
    return items.filter((item) => isLowStock(item.product) || runsOutFirst(item));
  }

  // Starts an order of all that this supplier last brought which is low, or won't last until their next visit.
  async function startOrderFor(supplierId) {
    const products = await trackedAmong(await supplied.productIdsOf(supplierId));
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
