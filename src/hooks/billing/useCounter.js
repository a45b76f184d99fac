import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { priceCart } from '../../core/billing/priceCart.js';
import { chargesGst } from '../../core/gst/rates.js';
import { createCounter } from '../../services/billing/counter.js';
import { createSearchText } from '../../services/billing/searchText.js';
import { afterFrame } from '../../utils/afterFrame.js';
import { useObservable } from '../common/useObservable.js';
import { useService } from '../common/useService.js';
import { useShop } from '../common/useShop.js';
import { useCustomer } from '../khata/useCustomer.js';

// These two don't redraw their caller.
export const useCounter = () => useService(createCounter);
export const useSearchText = () => useService(createSearchText);

export const useCounterState = () => useObservable(useCounter().state);

// For lists, which may follow a frame behind so that the total never waits for them.
export function useSettledCounterState() {
  const { state } = useCounter();
  const subscribe = useCallback((listener) => state.subscribe(() => afterFrame(listener)), [state]);
  return useSyncExternalStore(subscribe, state.get);
}

export function usePricedCart(cart) {
  const shop = useShop();
  const customer = useCustomer(cart.customerId);
  const priced = useMemo(() => priceCart(cart, shop, customer), [cart, shop, customer]);
  return { priced, customer, shop, gstCharged: chargesGst(shop) };
}
