import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { buy, copyRows, correct, sendOrder, shownProduct } from '../../../test/support/stockShop.js';
import { createTestClock, openTestShop } from '../../../test/support/testShop.js';
import { createBillCorrections } from '../bills/billCorrections.js';
import { createAdjustments } from './adjustments.js';
import { createLowStockNotices } from './lowStockNotices.js';
import { createProducts } from '../products/products.js';
import { createOrders } from '../purchases/orders.js';
import { createPurchases } from '../purchases/purchases.js';
import { createSuppliers } from '../purchases/suppliers.js';
import { createShelfCount } from './shelfCount.js';
import { createStockHistory } from './stockHistory.js';

const PRODUCT_COUNT = 2;
const FIRST_COST_PAISE = 70;
const OPENING_MILLI = 6000;
const HOUR_MS = 3_600_000;

const dayInIndia = (timeMs) => new Date(timeMs).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });

// Each step does one thing to the shop, and adds the same to the product's `tally`, which knows nothing of moves or
// times: its events are in the order that they happened. A count that is not applied yet is there, but `waits`.
function replayed({ events }) {
  let [stock, cost] = [OPENING_MILLI, FIRST_COST_PAISE];
  for (const { delta = 0, paise, typedCost, counted, waits } of events) {
    if (paise !== undefined && delta > 0)
      cost = (Math.max(stock, 0) * cost + paise * 1000) / (Math.max(stock, 0) + delta);
    cost = typedCost ?? cost;
    stock = counted === undefined || waits ? stock + delta : counted;
  }
  const onOrder = events.reduce(
    (left, { ordered = 0, came, delta }) => Math.max(left + ordered - (came ? delta : 0), 0),
    0,
  );
  return { stock, cost, onOrder };
}

const STEPS = {
  async sell({ shop, product, tally, qtyMilli, bills }) {
    bills.push({ bill: await shop.sell([{ product, qtyMilli }]), tally, qtyMilli });
    tally.events.push({ delta: -qtyMilli });
  },
  async cancel({ shop, bills }) {
    const sale = bills.pop();
    if (sale?.bill.day !== dayInIndia(shop.clock.now())) return;
    await shop.use(createBillCorrections).cancel(sale.bill.id);
    sale.tally.events.push({ delta: sale.qtyMilli });
  },
  async order({ shop, product, tally, qtyMilli }) {
    await sendOrder(shop, [[product, qtyMilli / 1000]]);
    tally.events.push({ ordered: qtyMilli });
  },
  async deliver({ shop, product, tally, qtyMilli, paise, khata }) {
    const line = [product, qtyMilli / 1000, null, { exactRatePaise: (paise * 1000) / qtyMilli }];
    const purchase = await buy(shop, [line], { supplierId: khata.id });
    tally.events.push({ delta: qtyMilli, paise, came: true, purchase });
    khata.owed += paise;
  },
  async correctPurchase({ shop, tally, qtyMilli, paise, khata }) {
    const event = tally.events.find(({ purchase }) => purchase);
    if (!event) return;
    await correct(shop, event.purchase, [{ qtyMilli, exactRatePaise: (paise * 1000) / qtyMilli }]);
    khata.owed += paise - event.paise;
    Object.assign(event, { delta: qtyMilli, paise });
  },
  async cancelPurchase({ shop, tally, khata }) {
    const event = tally.events.findLast(({ purchase }) => purchase);
    if (!event) return;
    await shop.use(createPurchases).cancel(event.purchase.firstId);
    khata.owed -= event.paise;
    Object.assign(event, { delta: 0, purchase: null });
  },
  async sendBack({ shop, product, tally, qtyMilli, paise, khata }) {
    const lines = [{ productId: product.id, qtyMilli }];
    await shop.use(createPurchases).sendBack({ supplierId: khata.id, lines, creditPaise: paise });
    tally.events.push({ delta: -qtyMilli });
    khata.owed -= paise;
  },
  async pay({ shop, paise, khata }) {
    await shop.use(createSuppliers).pay(khata.id, { amountPaise: paise, mode: 'cash' });
    khata.owed -= paise;
  },
  async damage({ shop, product, tally, qtyMilli }) {
    await shop
      .use(createAdjustments)
      .adjust({ productId: product.id, deltaMilli: -qtyMilli, reason: 'damage' });
    tally.events.push({ delta: -qtyMilli });
  },
  async count({ shop, product, tally, qtyMilli }) {
    await shop.use(createShelfCount).record(product.id, qtyMilli);
    tally.events = [...tally.events.filter(({ waits }) => !waits), { counted: qtyMilli, waits: true }];
  },
  async applyCount({ shop, tallies }) {
    await shop.use(createShelfCount).apply();
    for (const event of tallies.flatMap(({ events }) => events)) event.waits = false;
  },
  async editStock({ shop, product, tally, qtyMilli }) {
    await shop.use(createProducts).update(product.id, { stockMilli: qtyMilli });
    tally.events.push({ counted: qtyMilli });
  },
  async editCost({ shop, product, tally, paise }) {
    await shop.use(createProducts).update(product.id, { costPaise: paise });
    tally.events.push({ typedCost: paise });
  },
  async editLevel({ shop, product, tally, qtyMilli }) {
    await shop.use(createProducts).update(product.id, { lowStockMilli: qtyMilli });
    tally.level = qtyMilli;
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'deliver'),
  at: fc.nat(PRODUCT_COUNT - 1),
  qtyMilli: fc.integer({ min: 1, max: 9000 }),
  paise: fc.integer({ min: 100, max: 500_000 }),
  // The clock stands still, runs on, or is put back.
  hours: fc.constantFrom(0, 0, 0, 1, 9, -3),
  restart: fc.constantFrom(false, false, false, true),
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

async function checkAgainstTally(shop, products, tallies, khata) {
  const awaited = await shop.use(createOrders).onOrder();
  for (const [index, { id }] of products.entries()) {
    const { stock, cost, onOrder } = replayed(tallies[index]);
    const { stockMilli, exactCostPaise } = await shownProduct(shop, id);
    assert.deepEqual([stockMilli, awaited.get(id) ?? 0], [stock, onOrder]);
    assert.ok(Math.abs(exactCostPaise / cost - 1) < 1e-9, `the cost is ${exactCostPaise}, not ${cost}`);
  }
  assert.equal((await shop.use(createSuppliers).get(khata.id)).balancePaise, khata.owed);
}

async function run(steps) {
  const options = { database: openNodeDatabase(), clock: createTestClock() };
  let shop = await openTestShop(options);
  const fields = {
    name: 'Dal',
    salePricePaise: 100,
    costPaise: FIRST_COST_PAISE,
    stockMilli: OPENING_MILLI,
    lowStockMilli: 3000,
  };
  const products = await shop.addProducts(Array(PRODUCT_COUNT).fill(fields));
  const tallies = products.map(() => ({ events: [], level: 3000 }));
  const khata = { id: (await shop.use(createSuppliers).add({ name: 'Gupta' })).id, owed: 0 };
  const bills = [];
  const noticed = new Set();

  for (const { name, at, hours, restart, ...figures } of steps) {
    if (restart) shop = await openTestShop(options);
    shop.clock.advance(hours * HOUR_MS);
    await STEPS[name]({ shop, product: products[at], tally: tallies[at], ...figures, tallies, bills, khata });

    const today = dayInIndia(shop.clock.now());
    for (const { key: id } of await shop.use(createLowStockNotices).claimDue()) {
      assert.ok(!noticed.has(today + id), 'a second notice in one day');
      noticed.add(today + id);
    }
    await checkAgainstTally(shop, products, tallies, khata);
    const low = products.filter((_, index) => replayed(tallies[index]).stock <= tallies[index].level);
    assert.ok(
      low.every(({ id }) => noticed.has(today + id)),
      'a low product with no notice',
    );
  }

  const other = await openTestShop({ deviceCode: 'B2' });
  await copyRows(shop, other);
  await checkAgainstTally(other, products, tallies, khata);
  for (const [index, tally] of tallies.entries())
    await checkHistory(other, products[index].id, replayed(tally).stock);
}

test('after any run of changes, stock, cost, orders and the khata equal an independent tally, and no notice repeats in a day', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }), run), {
    seed: 6,
    numRuns: 40,
  }));
