import { useCallback, useMemo, useState } from 'react';
import {
  byName,
  countByStock,
  narrowed,
  rowsByCategory,
  STOCK_FILTERS,
} from '../../core/products/productList.js';
import { useCatalogue } from '../common/useCatalogue.js';

const PAGE = 60;
const MOST_FOUND_IN_TABLE = 500;

// The rows of the Products tab: grouped by category, or best first while searching.
// A table sorts and chooses among them all, so it gets them at once, by name and with no headings.
export function useProductList({ query, stock, category, brand }, { isTable }) {
  const { catalogue, state } = useCatalogue();
  const view = JSON.stringify([query, stock, category, brand]);
  const [paging, setPaging] = useState({});
  const limit = Math.max(paging.view === view ? paging.limit : 0, isTable ? MOST_FOUND_IN_TABLE : PAGE);

  const products = useMemo(
    () => (state.loaded ? narrowed(catalogue.all(), { category, brand }) : []),
    [catalogue, state, category, brand],
  );
  const counts = useMemo(() => countByStock(products), [products]);

  const rows = useMemo(() => {
    const matches = STOCK_FILTERS[stock];
    if (query.trim() === '') {
      const shown = products.filter(matches);
      return isTable ? byName(shown) : rowsByCategory(shown, limit);
    }
    const isFiltered = stock !== 'all' || category || brand;
    const found = catalogue.search(query, isFiltered ? Infinity : limit);
    return narrowed(found, { category, brand }).filter(matches).slice(0, limit);
  }, [catalogue, products, query, stock, category, brand, limit, isTable]);

  const isFull = rows.length >= limit;
  const showMore = useCallback(() => isFull && setPaging({ view, limit: limit * 2 }), [isFull, view, limit]);

  return {
    view,
    rows,
    counts,
    loaded: state.loaded,
    isEmptyShop: state.loaded && state.count === 0,
    showMore,
  };
}
