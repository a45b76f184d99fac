import MiniSearch from 'minisearch';

/** Finds products by name, brand, category, other names or barcode. Results are the records given, best first. */
export function createProductSearch(products = []) {
  const held = new Map();
  const index = new MiniSearch({
    fields: ['name', 'brand', 'category', 'otherNames', 'barcode'],
    searchOptions: { prefix: true, fuzzy: 0.2, combineWith: 'AND' },
  });

  function remove(ids) {
    for (const id of ids) if (held.delete(id)) index.discard(id);
  }

  function upsert(changed) {
    for (const product of changed) {
      remove([product.id]);
      held.set(product.id, product);
      index.add(product);
    }
  }

  const search = (text, limit = 20) =>
    index
      .search(text)
      .slice(0, limit)
      .map(({ id }) => held.get(id));

  upsert(products);
  return { search, upsert, remove };
}
