// SQL for the products in a JSON list and those merged into them, as `shelf(keptId, productId)`.
export const SHELVES = `
  asked AS (SELECT value AS id FROM json_each(?)),
  shelf AS (
    SELECT id AS keptId, id AS productId FROM asked
    UNION ALL SELECT keptId, gone.id FROM mergedRecords AS gone WHERE keptId IN asked)`;

// Remembers something about each product. Any move makes its product a new object in the catalogue, so what was read
// for an object holds until `scope` changes, and one sale does not have thousands of products read again.
// `read(products, scope)` resolves to a map by id, and the memo to a map by the catalogue's own objects.
export function createProductMemo(read) {
  let kept = { scope: undefined, byProduct: new WeakMap() };
  return async (products, scope) => {
    if (kept.scope !== scope) kept = { scope, byProduct: new WeakMap() };
    const { byProduct } = kept;
    const unread = products.filter((product) => !byProduct.has(product));
    if (unread.length > 0) {
      const byId = await read(unread, scope);
      for (const product of unread) byProduct.set(product, byId.get(product.id));
    }
    return byProduct;
  };
}

export const idsOf = (products) => JSON.stringify(products.map(({ id }) => id));

// Keeps what `read` gave until one of `topics` changes: on the web each read is a trip to the database's thread.
export function keepUntilChanged(store, topics, read) {
  let kept = null;
  const forget = () => void (kept = null);
  return {
    dispose: store.subscribe((changes) => topics.some((topic) => topic in changes) && forget()),
    get() {
      if (!kept) (kept = read()).catch(forget);
      return kept;
    },
  };
}
