import { useMemo } from 'react';
import { quantitiesByProduct } from '../../core/billing/cart.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useSettledCounterState } from './useCounter.js';

// The products, and how much of each is in the cart.
export function useMostSold(limit, categoryId) {
  const { catalogue, state } = useCatalogue();
  const { cart } = useSettledCounterState();
  return {
    products: useMemo(
      () => state && catalogue.mostSold(limit, categoryId),
      [catalogue, state, limit, categoryId],
    ),
    inCart: useMemo(() => quantitiesByProduct(cart), [cart]),
  };
}
