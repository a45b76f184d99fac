import assert from 'node:assert/strict';
import { addLine, cartLine, emptyCart } from '../../../src/core/billing/cart.js';
import { createBills } from '../../../src/services/billing/bills.js';
import { createBillCorrections } from '../../../src/services/bills/billCorrections.js';
import { createClockWatch } from '../../../src/services/sync/clockWatch.js';
import { anyRow, LISTED } from '../rows.js';
import { expectStockChange } from './shelves.js';

const WEEK_MS = 7 * 86_400_000;
const dayInIndia = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' }).format;

// Once a device has synced, its bills have the true time. Before that, a date far out comes only after a warning.
function checkDate(world, { clock, shop }, bill) {
  const errorMs = Math.abs(bill.createdAt - world.nowMs);
  if (clock.isCorrected) assert.equal(errorMs, 0, 'a bill is misdated, though the server had given the time');
  if (errorMs < WEEK_MS) clock.wasDoubted = false;
  else assert.ok(clock.wasDoubted || !shop.clock.known().serverAt, 'a bill was misdated with no warning');
}

async function sellItems(world, device, items) {
  const { random, tally } = world;
  const { shop } = device;
  const customerId = random.chance(0.5)
    ? ((await anyRow(world, shop, 'customers', LISTED))?.id ?? null)
    : null;
  const grossPaise = items.reduce(
    (sum, item) => sum + (item.product.salePricePaise * item.qtyMilli) / 1000,
    0,
  );
  const discountPaise = random.chance(0.3) ? random.below(grossPaise / 2) : 0;
  const lines = items.map((item) => cartLine(shop.newId(), item));
  const cart = lines.reduce(addLine, { ...emptyCart(shop.newId()), customerId, discountPaise });
  const confirm = () => shop.use(createBills).confirm(cart, { mode: customerId ? 'credit' : 'cash' });

  if (await shop.use(createClockWatch).check()) device.clock.wasDoubted = true;
  const bill = await confirm();
  const totalPaise = Math.round((grossPaise - discountPaise) / 100) * 100;
  tally.bills.set(cart.id, {
    billNo: bill.billNo,
    day: dayInIndia(bill.createdAt),
    totalPaise,
    customerId,
    creditPaise: customerId ? totalPaise : 0,
    items: items.map(({ product, qtyMilli }) => ({ productId: product.id, qtyMilli })),
    cancelled: false,
  });
  checkDate(world, device, bill);
  if (bill.cgstPaise > 0 && discountPaise > 0) world.saw('discountWithGst');
  if (world.removedCustomers.has(customerId)) world.saw('saleToDeletedCustomer');
  if (random.chance(0.1)) {
    world.saw('doubleTap');
    await confirm();
  }
}

async function sell(world, shop, device) {
  const items = [];
  for (let left = 1 + world.random.below(3); left > 0; left -= 1) {
    const product = await anyRow(world, shop, 'products', LISTED);
    if (!product || items.some((item) => item.product.id === product.id)) continue;
    items.push({ product, qtyMilli: (1 + world.random.below(4)) * 1000 });
  }
  if (items.length === 0) return;
  const [{ product, qtyMilli }] = items;
  await expectStockChange(
    shop,
    product.id,
    (before) => before - qtyMilli,
    () => sellItems(world, device, items),
  );
}

// More rows in a row than one push may hold.
export async function sellLongBills(world, device) {
  const list = Array.from({ length: 70 }, (_, at) => ({
    name: `Bulk ${at}`,
    salePricePaise: 900,
    gstRateBp: 500,
    stockMilli: 0,
  }));
  const items = (await device.shop.addProducts(list)).map((product) => ({ product, qtyMilli: 1000 }));
  for (let bill = 0; bill < 200; bill += 1) await sellItems(world, device, items);
  world.saw('longBills');
}

async function cancel(world, shop) {
  const any = await anyRow(world, shop, 'bills', "status = 'active'", 'billNo DESC');
  // Left to chance, two devices too seldom cancel the same bill.
  const todays = await shop.store.rows('bills', "WHERE status = 'active' AND day = ? ORDER BY billNo", [
    dayInIndia(shop.clock.now()),
  ]);
  const bill = todays.find(({ id }) => world.tally.bills.get(id)?.cancelled) ?? any;
  if (!bill) return;
  await shop.use(createBillCorrections).cancel(bill.id);
  const counted = world.tally.bills.get(bill.id);
  if (counted.cancelled) world.saw('doubleCancel');
  counted.cancelled = true;
}

export const work = { sell: { weight: 36, run: sell }, cancel: { weight: 12, run: cancel } };

export async function check({ tally }, { store }) {
  const bills = await store.rows('bills');
  const facts = ({ billNo, day, totalPaise }, cancelled) => [billNo, day, totalPaise, cancelled];
  assert.deepEqual(
    new Map(bills.map((bill) => [bill.id, facts(bill, bill.status === 'cancelled')])),
    new Map([...tally.bills].map(([id, bill]) => [id, facts(bill, bill.cancelled)])),
    'the bills are not the confirmed ones',
  );
  assert.equal(new Set(bills.map((bill) => bill.billNo)).size, bills.length, 'a bill number is repeated');
  const uneven = await store.all(`SELECT billNo FROM bills WHERE totalPaise - roundOffPaise <> (
    SELECT sum(line.taxablePaise + line.cgstPaise + line.sgstPaise + line.igstPaise) FROM billLines AS line WHERE billId = bills.id)`);
  assert.deepEqual(uneven, [], 'a bill’s lines and taxes do not add up to it');
}
