import { join } from 'node:path';
import { categoryId } from '../../../src/core/products/product.js';
import { openDeviceSettings } from '../../../src/services/settings/deviceSettings.js';
import { createShopProfile } from '../../../src/services/shop/shopProfile.js';
import { openNodeDatabase } from '../../support/nodeDatabase.js';
import { createTestClock, openTestShop } from '../../support/testShop.js';
import { copyDatabaseIn, copyDatabaseOut } from './deviceDatabaseFile.js';

const PRODUCTS_PER_WRITE = 5000;

export const waitForShopSetup = (page) => page.getByRole('textbox', { name: /shop name/i }).waitFor();

// Leaves the page on the app's origin, with the app stopped and its new database closed.
async function signIn(page, server) {
  // Sync is held back, so that the app is not in the middle of a write when it is stopped.
  await page.context().route('**/sync/**', () => {});
  const reply = page.waitForResponse('**/auth/link');
  await page.goto(server.ownerLink);
  const { account, deviceCode } = await (await reply).json();
  await waitForShopSetup(page);
  await page.goto('/health');
  await page.context().unroute('**/sync/**');
  return { accountId: account.id, deviceCode };
}

async function addProducts(shop, list) {
  const categoryNames = new Set(list.map(({ category }) => category).filter(Boolean));
  const categories = new Map(
    [...categoryNames].map((name) => [name, { id: categoryId(name), name, deleted: false }]),
  );
  await shop.store.write((tx) => tx.save('categories', [...categories.values()]));

  const rows = list.map((product) => ({ categoryId: categories.get(product.category)?.id, ...product }));
  const products = [];
  for (let start = 0; start < rows.length; start += PRODUCTS_PER_WRITE) {
    products.push(...(await shop.addProducts(rows.slice(start, start + PRODUCTS_PER_WRITE))));
  }
  return products;
}

async function fillDatabase(
  file,
  identity,
  { shop = {}, products = [], customers = [], fill, pushes = true },
) {
  const database = openNodeDatabase(file);
  await database.exec('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -500000');
  if (!pushes) {
    await database.exec('CREATE TEMP TRIGGER noPush BEFORE INSERT ON outbox BEGIN SELECT RAISE(IGNORE); END');
  }
  const clock = createTestClock(new Date().toISOString());
  const services = await openTestShop({ ...identity, database, clock, shop });
  try {
    const saved = {
      products: await addProducts(services, products),
      customers: await Promise.all(customers.map(services.addCustomer)),
    };
    const filled = await fill?.(services, saved);
    return { ...identity, ...saved, filled, shop: await services.use(createShopProfile).read() };
  } finally {
    await services.close();
  }
}

const storageOf = (page) => ({
  getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
  setItem: (...item) => page.evaluate(([name, value]) => localStorage.setItem(name, value), item),
});

/**
 * Signs a device in, fills its database in Node through the app's own services, and opens Billing.
 *
 * `contents` may have `shop` (profile fields), `products` (a `category` is a name), `customers`, device
 * `settings` such as the language, and `fill(testShop, { products, customers })` for anything else.
 * The rows then sync like any others, unless `pushes` is false.
 */
export async function openShop({ device: { page }, server, folder }, { settings, ...contents } = {}) {
  const identity = await signIn(page, server);
  const file = join(folder, `device-${identity.deviceCode}.db`);
  await copyDatabaseOut(page, file);
  const opened = await fillDatabase(file, identity, contents);
  await copyDatabaseIn(page, file);
  if (settings) await (await openDeviceSettings(storageOf(page))).set(settings);

  await page.goto('/');
  await page.getByText(opened.shop.name).first().waitFor({ timeout: 60_000 });
  return opened;
}
