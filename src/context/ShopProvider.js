import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { createCounter } from '../services/billing/counter.js';
import { createCatalogue } from '../services/products/catalogue.js';
import { createShopChoices } from '../services/shop/shopChoices.js';
import { createShopProfile } from '../services/shop/shopProfile.js';
import { afterFrame } from '../utils/afterFrame.js';
import { notIdleUntil } from '../utils/whenIdle.js';

export const ServicesContext = createContext(null);
export const ShopContext = createContext(null);

// By default a result waits for a timer, and so for a frame that shows nothing new.
notifyManager.setScheduler(queueMicrotask);

// The database is local and says when it changes. Nothing is kept once its screen has closed,
// so a form never starts from an old row.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });

async function refreshQueries(queryClient, changes) {
  const filter = { predicate: (query) => query.meta.watch.some((topic) => topic in changes) };
  // A first read in flight would otherwise be kept, though it began before the change.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export function ShopProvider({ services, children }) {
  const [queryClient] = useState(createQueryClient);
  const [shop, setShop] = useState(undefined);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    const readShop = () => services.use(createShopProfile).read().then(setShop);
    // Billing is drawn once, with its products and cart, which is quicker than drawing it as each arrives.
    const firstReads = [
      readShop(),
      // A new device takes its language from the shop.
      services.settings.get('language') ?? services.use(createShopChoices).ready(),
      services.use(createCatalogue).started(),
      services.use(createCounter).ready(),
    ];
    notIdleUntil(
      Promise.allSettled(firstReads).then(() => {
        setStarted(true);
        services.use(createShopChoices);
        return new Promise(afterFrame);
      }),
    );
    return services.store.subscribe((changes) => {
      if (changes.shops) readShop();
      refreshQueries(queryClient, changes);
    });
  }, [services, queryClient]);

  if (!started || shop === undefined) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ShopContext value={shop}>{children}</ShopContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
