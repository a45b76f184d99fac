import { barcodeKey } from '../../core/search/barcode.js';
import { createProductSearch } from '../../core/search/productSearch.js';
import { createObservable } from '../../utils/observable.js';
import { IN_LIST } from '../database/reader.js';
import { decodeRow } from '../database/rowCodec.js';

const SELECT = `
  SELECT products.*, categories.name AS category,
    coalesce(stockMilli, 0) AS stockMilli, coalesce(salesCount, 0) AS salesCount
  FROM products
  LEFT JOIN categories ON categories.id = categoryId
  LEFT JOIN productStock ON productStock.productId = products.id
  LEFT JOIN productSales ON productSales.productId = products.id`;

const bySales = (a, b) => b.salesCount - a.salesCount;

// Every product on sale, in memory, with `category`, `stockMilli` and `salesCount`.
// A changed product is a new object, so memoised rows redraw only when they must.
export function createCatalogue({ store }) {
  const products = new Map();
  const index = createProductSearch([]);
  // `loaded` is false until every product is searchable. The state is a new object after any change.
  const state = createObservable({ loaded: false, count: 0 });

  async function load(clause = '', params = []) {
    const rows = (await store.all(`${SELECT} ${clause}`, params)).map((row) => decodeRow('products', row));
    const gone = rows.filter((row) => row.deleted).map((row) => row.id);
    const kept = rows.filter((row) => !row.deleted);
    for (const id of gone) products.delete(id);
    for (const product of kept) products.set(product.id, product);
    index.remove(gone);
    index.upsert(kept);
    state.set({ loaded: true, count: products.size });
  }

  let pending = load();
  const dispose = store.subscribe(({ products: edited = [], stockMoves = [], billLines = [] }) => {
    const ids = [
      ...edited.map((row) => row.id),
      ...[...stockMoves, ...billLines].map((row) => row.productId),
    ];
    if (ids.length > 0) pending = load(`WHERE products.id ${IN_LIST}`, [JSON.stringify(ids)]);
  });
  const all = () => [...products.values()];

  return {
    state,
    dispose,
    // Resolves when everything committed so far is in memory.
    settled: () => pending,
    get: (id) => products.get(id),
    all,
    search: (text, limit) => index.search(text, limit),
    async byBarcode(code) {
      await pending;
      return all().filter((product) => product.barcode && barcodeKey(product.barcode) === barcodeKey(code));
    },
    // With a categoryId, only that category's.
    mostSold: (limit, categoryId) =>
      all()
        .filter((product) => !categoryId || product.categoryId === categoryId)
        .sort(bySales)
        .slice(0, limit),
    // Those that hold a product, as { id, name }.
    categories: () =>
      [...new Map(all().map((product) => [product.categoryId, product.category]))]
        .filter(([, name]) => name)
        .map(([id, name]) => ({ id, name }))
        .sort((a, b) => (a.name < b.name ? -1 : 1)),
  };
}
