// 'untracked', 'ok', 'low', 'out' or 'negative', for a product with its stockMilli.
export function stockLevel({ tracked, stockMilli, lowStockMilli }) {
  if (!tracked) return 'untracked';
  if (stockMilli < 0) return 'negative';
  if (stockMilli === 0) return 'out';
  return lowStockMilli != null && stockMilli <= lowStockMilli ? 'low' : 'ok';
}

// A blank level means no alert, however little is left.
export const isLowStock = ({ tracked, stockMilli, lowStockMilli }) =>
  tracked && lowStockMilli != null && stockMilli <= lowStockMilli;
