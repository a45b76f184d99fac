import { useMemo } from 'react';
import { baseQuantities } from '../../core/billing/baseQty.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { NEVER, useCounterState } from './useCounter.js';

// The products, and how much of each is in the cart.
export function useMostSold(limit, categoryId) {
  const { catalogue, state } = useCatalogue();
  const lines = useCounterState(NEVER, ({ priced }) => priced.lines);
  return {
    products: useMemo(
      () => state && catalogue.mostSold(limit, categoryId),
      [catalogue, state, limit, categoryId],
    ),
    inCart: useMemo(() => baseQuantities(lines), [lines]),
  };
}
