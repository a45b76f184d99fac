import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { copyRows, shownProduct } from '../../../test/support/stockShop.js';
import { createTestClock, openTestShop } from '../../../test/support/testShop.js';
import { createBills } from '../billing/bills.js';
import { createAdjustments } from './adjustments.js';
import { createDelivery } from './delivery.js';
import { createLowStockNotices } from './lowStockNotices.js';
import { createProducts } from '../products/products.js';
import { createShelfCount } from './shelfCount.js';
import { createStockHistory } from './stockHistory.js';

const PRODUCT_COUNT = 3;
const OPENING_MILLI = 6000;
const HOUR_MS = 3_600_000;

const dayInIndia = (timeMs) => new Date(timeMs).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });

// Each step does one thing to the shop, and the same to `tally`, which knows nothing of moves or times.
// A tally's `counted` is what its stock would be if the open count were applied now.
function shift(tally, deltaMilli) {
  tally.stock += deltaMilli;
  if (tally.counted !== null) tally.counted += deltaMilli;
}

const STEPS = {
  async sell({ shop, product, tally, qtyMilli, bills }) {
    bills.push({ bill: await shop.sell([{ product, qtyMilli }]), tally, qtyMilli });
    shift(tally, -qtyMilli);
  },
  async cancel({ shop, bills }) {
    const sale = bills.pop();
    if (!sale || !shop.use(createBills).canCancel(sale.bill)) return;
    await shop.use(createBills).cancel(sale.bill.id);
    shift(sale.tally, sale.qtyMilli);
  },
  async deliver({ shop, product, tally, qtyMilli }) {
    await shop.use(createDelivery).setLine({ productId: product.id, qtyMilli });
    await shop.use(createDelivery).receive();
    shift(tally, qtyMilli);
  },
  async damage({ shop, product, tally, qtyMilli }) {
    await shop
      .use(createAdjustments)
      .adjust({ productId: product.id, deltaMilli: -qtyMilli, reason: 'damage' });
    shift(tally, -qtyMilli);
  },
  async count({ shop, product, tally, qtyMilli }) {
    await shop.use(createShelfCount).record(product.id, qtyMilli);
    tally.counted = qtyMilli;
  },
  async applyCount({ shop, tallies }) {
    await shop.use(createShelfCount).apply();
    for (const tally of tallies) Object.assign(tally, { stock: tally.counted ?? tally.stock, counted: null });
  },
  async editStock({ shop, product, tally, qtyMilli }) {
    await shop.use(createProducts).update(product.id, { stockMilli: qtyMilli });
    Object.assign(tally, { stock: qtyMilli, counted: null });
  },
  editPrice: ({ shop, product, qtyMilli }) =>
    shop.use(createProducts).update(product.id, { salePricePaise: qtyMilli }),
  async editLevel({ shop, product, tally, qtyMilli }) {
    await shop.use(createProducts).update(product.id, { lowStockMilli: qtyMilli });
    tally.level = qtyMilli;
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  at: fc.nat(PRODUCT_COUNT - 1),
  qtyMilli: fc.integer({ min: 1, max: 9000 }),
  // The clock stands still, runs on, or is put back.
  hours: fc.constantFrom(0, 0, 0, 1, 9, -3),
  restart: fc.boolean(),
});

async function checkHistory(shop, productId, stockMilli) {
  const { entries } = await shop.use(createStockHistory).latest(productId, 1000);
  let running = 0;
  for (const entry of entries.reverse()) {
    const next = entry.countedMilli ?? running + entry.deltaMilli;
    assert.deepEqual([entry.changeMilli, entry.afterMilli], [next - running || 0, next]);
    running = next;
  }
  assert.equal(running, stockMilli);
}

async function run(steps) {
  const options = { database: openNodeDatabase(), clock: createTestClock() };
  let shop = await openTestShop(options);
  const fields = { name: 'Dal', salePricePaise: 100, stockMilli: OPENING_MILLI, lowStockMilli: 3000 };
  const products = await shop.addProducts(Array(PRODUCT_COUNT).fill(fields));
  const tallies = products.map(() => ({ stock: OPENING_MILLI, counted: null, level: 3000 }));
  const bills = [];
  const noticed = new Set();

  for (const { name, at, qtyMilli, hours, restart } of steps) {
    if (restart) shop = await openTestShop(options);
    shop.clock.advance(hours * HOUR_MS);
    await STEPS[name]({ shop, product: products[at], tally: tallies[at], qtyMilli, tallies, bills });

    const today = dayInIndia(shop.clock.now());
    for (const { id } of await shop.use(createLowStockNotices).claimDue()) {
      assert.ok(!noticed.has(today + id), 'a second notice in one day');
      noticed.add(today + id);
    }
    for (const [index, { stock, level }] of tallies.entries()) {
      assert.equal((await shownProduct(shop, products[index].id)).stockMilli, stock);
      if (stock <= level) assert.ok(noticed.has(today + products[index].id), 'a low product with no notice');
    }
  }

  const other = await openTestShop({ deviceCode: 'B2' });
  await copyRows(shop, other);
  for (const [index, { stock }] of tallies.entries()) await checkHistory(other, products[index].id, stock);
}

test('after any run of changes, stock equals an independent tally and no notice repeats in a day', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }), run), {
    seed: 6,
    numRuns: 100,
  }));
