import { useMemo } from 'react';
import { priceCart } from '../../core/billing/priceCart.js';
import { quantitiesByProduct } from '../../core/stock/lines.js';
import { useCatalogue } from '../common/useCatalogue.js';
import { useShop } from '../common/useShop.js';
import { useSettledCounterState } from './useCounter.js';

// Only pricing gives the quantity of a line sold by value, and most carts are spared it.
const measuredLines = (cart, shop) =>
  cart.lines.some((line) => line.amountPaise !== null) ? priceCart(cart, shop, null).lines : cart.lines;

// The products, and how much of each is in the cart.
export function useMostSold(limit, categoryId) {
  const { catalogue, state } = useCatalogue();
  const { cart } = useSettledCounterState();
  const shop = useShop();
  return {
    products: useMemo(
      () => state && catalogue.mostSold(limit, categoryId),
      [catalogue, state, limit, categoryId],
    ),
    inCart: useMemo(() => quantitiesByProduct(measuredLines(cart, shop)), [cart, shop]),
  };
}
