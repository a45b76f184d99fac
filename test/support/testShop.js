import { v7 } from 'uuid';
import { addLine, cartLine, emptyCart } from '../../src/core/billing/cart.js';
import { newProduct } from '../../src/core/products/product.js';
import { openingMove } from '../../src/core/stock/moves.js';
import { createBills } from '../../src/services/billing/bills.js';
import { openShopServices } from '../../src/services/openShopServices.js';
import { openDeviceSettings } from '../../src/services/settings/deviceSettings.js';
import { createShopProfile } from '../../src/services/shop/shopProfile.js';
import { saveMoves } from '../../src/services/stock/stockMoves.js';
import { openMigratedDatabase } from './nodeDatabase.js';

export function createTestClock(start = '2027-01-06T10:00:00+05:30') {
  let nowMs = Date.parse(start);
  return {
    now: () => nowMs,
    set: (time) => void (nowMs = new Date(time).getTime()),
    advance: (ms) => void (nowMs += ms),
  };
}

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

// Short ways to fill a shop, through the app's own services.
export function shopActions({ store, clock, newId, use }) {
  // A product that is given a stockMilli is tracked.
  const addProducts = (list) =>
    store.write(async (tx) => {
      const products = list.map((fields) =>
        newProduct({ id: newId(), tracked: fields.stockMilli != null, ...fields }, clock.now()),
      );
      const stocked = products.filter((product) => product.stockMilli);
      await saveMoves(
        tx,
        stocked.map((product) => openingMove(product.id, product.stockMilli)),
        clock.now(),
      );
      return tx.save('products', products);
    });

  const addCustomer = (fields) =>
    store.write(async (tx) => {
      const customer = { id: newId(), createdAt: clock.now(), deleted: false, ...fields };
      return (await tx.save('customers', [customer]))[0];
    });

  // Items are { product, qtyMilli, amountPaise }; the rest of the options are the cart's fields.
  function sell(items, { payment = { mode: 'cash' }, ...fields } = {}) {
    const lines = items.map((item) => cartLine(newId(), item));
    return use(createBills).confirm(lines.reduce(addLine, { ...emptyCart(newId()), ...fields }), payment);
  }

  return { addProducts, addProduct: async (fields) => (await addProducts([fields]))[0], addCustomer, sell };
}

// A device with real services on real SQLite. `shop: null` leaves it before Shop Setup.
export async function openTestShop({ shop = {}, accountId = 'account-1', deviceCode = 'A1', ...more } = {}) {
  const services = await openShopServices({
    database: more.database ?? openMigratedDatabase(),
    clock: createTestClock(),
    newId: () => v7(),
    device: { accountId, deviceCode },
    settings: await openDeviceSettings(createMemoryStorage()),
    ...more,
  });
  if (shop) await services.use(createShopProfile).save({ name: 'Ganesh Kirana', stateCode: '27', ...shop });
  return { ...services, ...shopActions(services) };
}
