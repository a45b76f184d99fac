import { useMemo, useState } from 'react';
import { reviewLine } from '../../core/search/order/review.js';
import { readTypedOrder } from '../../core/search/typedOrder.js';
import { useCatalogue } from '../common/useCatalogue.js';

/**
 * What the search box's text orders, with the owner's corrections, or null when it is a plain search.
 * `items` are `[{ product, qtyMilli, amountPaise? }]` for the cart, and are empty while any line has an error.
 */
export function useTypedOrder(text) {
  const { catalogue, state } = useCatalogue();
  const heard = useMemo(() => state && readTypedOrder(text, catalogue), [text, catalogue, state]);
  const [edits, setEdits] = useState({});
  if (!heard) {
    if (Object.keys(edits).length > 0) setEdits({});
    return null;
  }

  // A correction holds while its item's words stay the same, so more can be typed after it.
  const lines = heard.flatMap((item, at) => {
    const key = `${at} ${item.name} ${JSON.stringify(item.asked)}`;
    const { isRemoved, productId, typed } = edits[key] ?? {};
    return isRemoved ? [] : { key, ...reviewLine(item, { product: catalogue.get(productId), typed }) };
  });
  const edit = (key, changes) => setEdits((held) => ({ ...held, [key]: { ...held[key], ...changes } }));
  const isWaiting = !state.loaded && lines.some(({ product }) => !product);

  return {
    lines,
    items: isWaiting || lines.some(({ error }) => error) ? [] : lines.flatMap(({ item }) => item ?? []),
    // Null when tax may be added to a price, since the bill would then show another figure.
    totalPaise: lines.some(({ product }) => product?.priceIncludesGst === false)
      ? null
      : lines.reduce((sum, { totalPaise = 0 }) => sum + totalPaise, 0),
    isLoading: !state.loaded,
    setProduct: (key, product) => edit(key, { productId: product.id, typed: undefined }),
    setQuantity: (key, typed) => edit(key, { typed }),
    remove: (key) => edit(key, { isRemoved: true }),
  };
}
