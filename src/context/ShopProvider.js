import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Activity, createContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';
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

const BLANK_SHOP = { name: '' };

// A browser spends much of a first render on running modules and compiling styles. This does that while the first
// reads are awaited. It shows nothing, runs no effects, gives way to any other work and is then thrown away.
const Rehearsal = ({ children }) =>
  Platform.OS === 'web' && (
    <Activity mode="hidden">
      <ShopContext value={BLANK_SHOP}>{children}</ShopContext>
    </Activity>
  );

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

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        {started && shop !== undefined ? (
          <ShopContext value={shop}>{children}</ShopContext>
        ) : (
          <Rehearsal>{children}</Rehearsal>
        )}
      </QueryClientProvider>
    </ServicesContext>
  );
}
