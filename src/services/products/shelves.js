import { lookupKeys } from '../../core/products/codes.js';

/** Products in memory, arranged so that nothing the counter asks for has to look through them all. */
export function createShelves() {
  const products = new Map();
  const byKey = new Map();
  const byCategory = new Map();
  const sold = new Map();

  function unfile(held, next) {
    const { id, categoryId } = held;
    for (const key of lookupKeys(held)) {
      const others = byKey.get(key).filter((product) => product.id !== id);
      if (others.length > 0) byKey.set(key, others);
      else byKey.delete(key);
    }
    // A product that stays in its category keeps its place there, so the grid doesn't shuffle after an edit.
    if (next?.categoryId !== categoryId) byCategory.get(categoryId).delete(id);
    if (!next?.salesCount) sold.delete(id);
  }

  function put(product) {
    const { id, categoryId } = product;
    if (products.has(id)) unfile(products.get(id), product);
    products.set(id, product);
    for (const key of lookupKeys(product)) byKey.set(key, [...(byKey.get(key) ?? []), product]);
    if (!byCategory.has(categoryId)) byCategory.set(categoryId, new Map());
    byCategory.get(categoryId).set(id, product);
    if (product.salesCount > 0) sold.set(id, product);
  }

  function drop(id) {
    if (products.has(id)) unfile(products.get(id), null);
    products.delete(id);
  }

  const inCategory = (categoryId) => byCategory.get(categoryId)?.values() ?? [];

  function mostSold(limit = Infinity, categoryId) {
    const best = [...sold.values()]
      .filter((product) => !categoryId || product.categoryId === categoryId)
      .sort((one, other) => other.salesCount - one.salesCount)
      .slice(0, limit);
    for (const product of categoryId ? inCategory(categoryId) : products.values()) {
      if (best.length >= limit) break;
      if (product.salesCount === 0) best.push(product);
    }
    return best;
  }

  const categories = () =>
    [...byCategory]
      .map(([id, held]) => ({ id, name: held.values().next().value?.category, count: held.size }))
      .filter(({ name }) => name)
      .sort((one, other) => (one.name < other.name ? -1 : 1));

  return {
    put,
    drop,
    mostSold,
    categories,
    count: () => products.size,
    get: (id) => products.get(id),
    all: () => [...products.values()],
    withKey: (key) => byKey.get(key) ?? [],
  };
}
