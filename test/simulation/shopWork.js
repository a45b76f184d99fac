// What an owner does, through the app's own services. The tally hears of an action only once it has succeeded.
import { addLine, cartLine, emptyCart } from '../../src/core/billing/cart.js';
import { readProductFile } from '../../src/core/imports/productFile.js';
import { createBills } from '../../src/services/billing/bills.js';
import { createProductImport } from '../../src/services/imports/imports.js';
import { createCustomers } from '../../src/services/khata/customers.js';
import { createKhata } from '../../src/services/khata/khata.js';
import { createImages } from '../../src/services/media/images.js';
import { createAdjustments } from '../../src/services/stock/adjustments.js';
import { createProducts } from '../../src/services/products/products.js';

const SHARED_BARCODE = '8901234567890';
const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

// The first few only, so that devices often act on the same row.
const anyRow = async ({ random }, { store }, table, where = 'NOT deleted', order = 'rowid') =>
  random.pick(await store.rows(table, `WHERE ${where} ORDER BY ${order} LIMIT 4`));

async function addProduct(world, shop) {
  const { random, tally } = world;
  const stockMilli = random.below(50) * 1000;
  const product = await shop.use(createProducts).add({
    name: `Item ${random.below(1e6)}`,
    barcode: random.chance(0.6) ? SHARED_BARCODE : null,
    salePricePaise: (1 + random.below(200)) * 100,
    stockMilli,
  });
  tally.name(product);
  tally.changeStock(product.id, stockMilli);
  if (product.barcode && (world.barcodeUses += 1) > 1) world.saw('sameBarcodeTwice');
}

async function sell(world, shop) {
  const { random, tally } = world;
  const items = [];
  for (let left = 1 + random.below(3); left > 0; left -= 1) {
    const product = await anyRow(world, shop, 'products');
    if (!product || items.some((item) => item.product.id === product.id)) continue;
    items.push({ product, qtyMilli: (1 + random.below(4)) * 1000 });
  }
  if (items.length === 0) return;
  const customerId = random.chance(0.5) ? ((await anyRow(world, shop, 'customers'))?.id ?? null) : null;
  const lines = items.map((item) => cartLine(shop.newId(), item));
  const cart = lines.reduce(addLine, { ...emptyCart(shop.newId()), customerId });
  const confirm = () => shop.use(createBills).confirm(cart, { mode: customerId ? 'credit' : 'cash' });

  const { billNo } = await confirm();
  const totalPaise = items.reduce(
    (sum, item) => sum + (item.product.salePricePaise * item.qtyMilli) / 1000,
    0,
  );
  tally.bills.set(cart.id, {
    billNo,
    totalPaise,
    customerId,
    creditPaise: customerId ? totalPaise : 0,
    items: items.map(({ product, qtyMilli }) => ({ productId: product.id, qtyMilli })),
    cancelled: false,
  });
  if (world.removedCustomers.has(customerId)) world.saw('saleToDeletedCustomer');
  if (random.chance(0.1)) {
    world.saw('doubleTap');
    await confirm();
  }
}

async function cancel(world, shop) {
  const bill = await anyRow(world, shop, 'bills', "status = 'active'", 'billNo DESC');
  if (!bill) return;
  await shop.use(createBills).cancel(bill.id);
  const counted = world.tally.bills.get(bill.id);
  if (counted.cancelled) world.saw('doubleCancel');
  counted.cancelled = true;
}

async function rename(world, shop) {
  const product = await anyRow(world, shop, 'products');
  if (!product) return;
  const name = `Renamed ${world.random.below(1e6)}`;
  const [saved] = await shop.store.write((tx) => tx.save('products', [{ id: product.id, name }]));
  // An edit must beat the row that it edits, whatever the clock says.
  world.tally.name({ ...saved, updatedAt: Math.max(saved.updatedAt, product.updatedAt + 1) });
}

async function adjustStock(world, shop) {
  const product = await anyRow(world, shop, 'products');
  if (!product) return;
  const deltaMilli = (1 + world.random.below(20)) * 1000;
  await shop.use(createAdjustments).adjust({ productId: product.id, deltaMilli, reason: 'purchase' });
  world.tally.changeStock(product.id, deltaMilli);
}

async function addPhoto(world, shop) {
  const base64 = Buffer.from([...JPEG_START, ...world.random.bytes(40)]).toString('base64');
  world.tally.photos.set(await shop.use(createImages).save({ base64, thumbnailBase64: base64 }), base64);
}

const addCustomer = ({ random }, shop) =>
  shop.use(createCustomers).save({ name: `Customer ${random.below(1e6)}` });

async function removeCustomer(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  await shop.use(createCustomers).remove(customer.id);
  world.removedCustomers.add(customer.id);
}

async function receivePayment(world, shop) {
  const customer = await anyRow(world, shop, 'customers');
  if (!customer) return;
  const amountPaise = (1 + world.random.below(300)) * 100;
  await shop.use(createKhata).receivePayment(customer.id, { amountPaise, mode: 'cash' });
  world.tally.changeBalance(customer.id, -amountPaise);
}

export async function importProducts(world, shop, count) {
  const lines = Array.from({ length: count }, (_, at) => `Imported ${at},${10 + (at % 90)},${1 + (at % 7)}`);
  const file = new TextEncoder().encode(['name,price,stock', ...lines].join('\n'));
  await shop.use(createProductImport).run(await readProductFile(file, 'products.csv'), {});
  const products = await shop.store.rows('products', "WHERE name LIKE 'Imported %'");
  if (products.length !== count) throw new Error(`The import made ${products.length} of ${count} products.`);
  for (const product of products) {
    world.tally.name(product);
    world.tally.changeStock(product.id, (1 + (product.name.split(' ')[1] % 7)) * 1000);
  }
}

export const WORK = {
  sell,
  cancel,
  addProduct,
  rename,
  adjustStock,
  addPhoto,
  addCustomer,
  removeCustomer,
  receivePayment,
};

export const WORK_WEIGHTS = {
  sell: 36,
  cancel: 14,
  addProduct: 7,
  rename: 12,
  adjustStock: 4,
  addPhoto: 2,
  addCustomer: 4,
  removeCustomer: 3,
  receivePayment: 5,
};
