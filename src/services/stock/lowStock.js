import { isLowStock } from '../../core/stock/level.js';
import { createCatalogue } from '../products/catalogue.js';

// The products at or below their level. Badges, notices and the list share one pass per change.
export function createLowStock({ use }) {
  const catalogue = use(createCatalogue);
  let latest = { state: null, products: [] };

  function products() {
    const state = catalogue.state.get();
    if (latest.state !== state) latest = { state, products: catalogue.all().filter(isLowStock) };
    return latest.products;
  }

  return { products, count: () => products().length, subscribe: catalogue.state.subscribe };
}
