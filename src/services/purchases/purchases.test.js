import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy, copyRows, correct, exchangeRows, shownProduct } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { createProducts } from '../products/products.js';
import { createDelivery } from './delivery.js';
import { readPurchaseRegister } from './purchaseRegister.js';
import { createPurchases } from './purchases.js';
import { readSupplierPayments } from './supplierPayments.js';
import { createSuppliers } from './suppliers.js';

const FIRST_DAY = { from: '2027-01-06', to: '2027-01-06' };

async function openStoreroom() {
  const shop = await openTestShop();
  const [oil, salt] = await shop.addProducts([
    { name: 'Oil', salePricePaise: 17_000, costPaise: 10_000, stockMilli: 8000 },
    { name: 'Salt', salePricePaise: 2600, stockMilli: 0 },
  ]);
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta' });
  async function figures(device = shop) {
    const { stockMilli, costPaise } = await shownProduct(device, oil.id);
    return {
      oil: [stockMilli / 1000, costPaise / 100],
      salt: (await shownProduct(device, salt.id)).stockMilli / 1000,
      owed: (await device.use(createSuppliers).get(supplierId)).balancePaise / 100,
    };
  }
  return {
    shop,
    oil,
    salt,
    supplierId,
    figures,
    purchases: shop.use(createPurchases),
    suppliers: shop.use(createSuppliers),
  };
}

test('what is not paid is the supplier’s khata, and each payment reaches its own day’s cash', async () => {
  const { shop, oil, supplierId, figures, suppliers } = await openStoreroom();
  await suppliers.update(supplierId, { openingPaise: 75_000 });
  await suppliers.update(supplierId, { openingPaise: 57_000 });
  await buy(shop, [[oil, 10, 100]], { supplierId, paidMode: 'cash', paidPaise: 30_000 });
  await buy(shop, [[oil, 1, 100]], { paidMode: 'cash', paidPaise: 10_000 });
  shop.clock.advance(DAY_MS);
  const paid = await suppliers.pay(supplierId, { amountPaise: 50_000, mode: 'cash' });
  await suppliers.correctPayment(paid.id, { amountPaise: 20_000, mode: 'upi', day: FIRST_DAY.from });
  await suppliers.correctPayment(
    paid.id,
    { amountPaise: 50_000, mode: 'cash', note: 'Part' },
    { note: 'Part' },
  );
  assert.equal((await figures()).owed, 1070);
  assert.deepEqual(await readSupplierPayments(shop.store, FIRST_DAY), {
    cashPaise: 40_000,
    upiPaise: 20_000,
    otherPaise: 0,
  });
  await assert.rejects(suppliers.remove(supplierId), { key: 'suppliers.notSettled' });
  await assert.rejects(suppliers.add({ name: 'GUPTA' }), { key: 'suppliers.nameTaken' });
});

test('a correction puts stock, cost and khata right from the day the goods came, and a cancel undoes it all', async () => {
  const { shop, oil, salt, supplierId, figures, purchases } = await openStoreroom();
  const purchase = await buy(
    shop,
    [
      [oil, 20, 13],
      [salt, 5, 20],
    ],
    { supplierId, paidMode: 'cash', paidPaise: 6000 },
  );
  shop.clock.advance(DAY_MS);
  await shop.sell([{ product: oil, qtyMilli: 7000 }]);
  await correct(shop, purchase, [{ qtyMilli: 2000, exactRatePaise: 13_000 }, null]);
  assert.deepEqual(await figures(), { oil: [3, 106], salt: 0, owed: 200 });
  await purchases.cancel(purchase.firstId);
  assert.deepEqual(await figures(), { oil: [1, 100], salt: 0, owed: 0 });
  assert.equal((await readSupplierPayments(shop.store, FIRST_DAY)).cashPaise, 0);
  assert.deepEqual(
    (await purchases.list(FIRST_DAY)).map(({ voided }) => voided),
    [1],
  );
});

test('of two offline corrections the later wins whole, and two offline purchases give one cost', async () => {
  const { shop, oil, salt, supplierId, figures } = await openStoreroom();
  const purchase = await buy(
    shop,
    [
      [oil, 2, 130],
      [salt, 5, 20],
    ],
    { supplierId },
  );
  const pc = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await copyRows(shop, pc);
  for (const act of [
    () => correct(shop, purchase, [{ qtyMilli: 12_000 }]),
    () => correct(pc, purchase, { 1: { qtyMilli: 10_000, exactRatePaise: 1000 } }),
    () => buy(pc, [[oil, 10, 114]]),
    () => buy(shop, [[oil, 20, 120]]),
  ]) {
    shop.clock.advance(1000);
    await act();
  }
  await exchangeRows(shop, pc);
  for (const device of [shop, pc])
    assert.deepEqual(await figures(device), { oil: [40, 115], salt: 10, owed: 360 });
});

test('goods sent back leave at the average cost, and lower the khata by the credit agreed', async () => {
  const { shop, oil, supplierId, figures, purchases } = await openStoreroom();
  const purchase = await buy(shop, [[oil, 2, 130]], { supplierId });
  const sendBack = (qtyMilli) =>
    purchases.sendBack({
      againstId: purchase.firstId,
      lines: [{ productId: oil.id, qtyMilli }],
      creditPaise: 12_000,
    });
  const sent = await sendBack(1000);
  assert.deepEqual(
    [await figures(), sent.moves[0].valuePaise],
    [{ oil: [9, 106], salt: 0, owed: 140 }, -10_600],
  );

  await assert.rejects(sendBack(1001), { key: 'purchases.back.tooMany' });
  await assert.rejects(purchases.cancel(purchase.firstId), { key: 'purchases.hasReturns' });
  await assert.rejects(correct(shop, purchase, [{ qtyMilli: 500 }]), { key: 'purchases.hasReturns' });
  await purchases.cancel(sent.firstId);
  assert.deepEqual(await figures(), { oil: [10, 106], salt: 0, owed: 260 });
});

test('a supplier added on two offline devices is one supplier', async () => {
  const { shop, suppliers } = await openStoreroom();
  const pc = await openTestShop({ deviceCode: 'B2' });
  await pc.use(createSuppliers).add({ name: 'gupta' });
  await copyRows(pc, shop);
  assert.equal((await suppliers.list()).length, 1);
});

test('the register has each line as it stands, with its supplier’s GSTIN and taxes, less what went back', async () => {
  const { shop, oil, supplierId, purchases, suppliers } = await openStoreroom();
  await suppliers.update(supplierId, { gstin: '27AAPFU0939F1ZV' });
  const purchase = await buy(shop, [[oil, 9, 100, { gstRateBp: 500 }]], { supplierId, billNo: 'GT-41' });
  await correct(shop, purchase, [{ qtyMilli: 10_000 }]);
  shop.clock.advance(1000);
  await purchases.sendBack({ againstId: purchase.firstId, lines: [{ productId: oil.id, qtyMilli: 2000 }] });
  assert.deepEqual(
    (await readPurchaseRegister(shop.store)).map((row) => [
      row.supplierGstin,
      row.billNo,
      row.taxablePaise,
      row.cgstPaise,
      row.totalPaise,
    ]),
    [
      ['27AAPFU0939F1ZV', 'GT-41', 100_000, 2500, 105_000],
      ['27AAPFU0939F1ZV', null, -20_000, -500, -21_000],
    ],
  );
});

test('the latest correction wins, however many came before it on another device, and so does its own correction', async () => {
  const { shop, oil, supplierId, figures } = await openStoreroom();
  const purchase = await buy(shop, [[oil, 2, 100]], { supplierId });
  const pc = await openTestShop({ deviceCode: 'B2', clock: shop.clock });
  await copyRows(shop, pc);
  for (const [device, qtyMilli] of [
    [shop, 3000],
    [shop, 4000],
    [pc, 5000],
  ]) {
    shop.clock.advance(1000);
    await correct(device, purchase, [{ qtyMilli }]);
  }
  await exchangeRows(shop, pc);
  for (const device of [shop, pc])
    assert.deepEqual(await figures(device), { oil: [13, 100], salt: 0, owed: 500 });

  shop.clock.advance(-60_000);
  await correct(shop, purchase, [{ qtyMilli: 6000 }]);
  await exchangeRows(shop, pc);
  assert.deepEqual(await figures(pc), { oil: [14, 100], salt: 0, owed: 600 });
});

test('taking out a purchase’s only line and adding the right one corrects it, and makes no second purchase', async () => {
  const { shop, oil, salt, supplierId, figures } = await openStoreroom();
  const delivery = shop.use(createDelivery);
  await delivery.startCorrection((await buy(shop, [[oil, 5, 20]], { supplierId })).firstId);
  await delivery.removeLine((await delivery.draft()).lines[0].id);
  await buy(shop, [[salt, 5, 20]]);
  assert.deepEqual(await figures(), { oil: [8, 100], salt: 5, owed: 100 });
});

test('a correction waits only once it is begun, and never brings back a purchase cancelled meanwhile', async () => {
  const { shop, oil, salt, supplierId, purchases } = await openStoreroom();
  const delivery = shop.use(createDelivery);
  const { firstId } = await buy(shop, [[oil, 2, 100]], { supplierId });
  await delivery.startCorrection(firstId);
  await delivery.leave();
  assert.notEqual((await buy(shop, [[salt, 5, 20]])).firstId, firstId);

  await delivery.startCorrection(firstId);
  await delivery.addScanned(salt.id);
  await delivery.leave();
  await purchases.cancel(firstId);
  await assert.rejects(delivery.receive(), { key: 'stock.correction.wasCancelled' });
});

test('a correction leaves untracked a product that the owner has stopped tracking', async () => {
  const { shop, oil } = await openStoreroom();
  const purchase = await buy(shop, [[oil, 2, 100]]);
  await shop.use(createProducts).update(oil.id, { stockMilli: null });
  await correct(shop, purchase, [{ exactRatePaise: 9000 }]);
  assert.equal((await shownProduct(shop, oil.id)).tracked, false);
});

test('a supplier’s GST on tobacco is worked out from the MRP, and goes back as it came', async () => {
  const shop = await openTestShop({ shop: { gstRegistered: true } });
  const tobacco = { salePricePaise: 9500, gstRateBp: 4000, hsn: '2402', stockMilli: 0 };
  const [kings, loose] = await shop.addProducts([
    { ...tobacco, name: 'Kings', mrpPaise: 10_000 },
    { ...tobacco, name: 'Unmarked' },
  ]);
  const figuresOf = ({ taxablePaise, cgstPaise, totalPaise }) => [taxablePaise, cgstPaise, totalPaise];

  const first = await buy(shop, [[kings, 10, 90, { costIncludesGst: true }]]);
  assert.deepEqual(figuresOf(first), [61_428, 14_286, 90_000]);
  assert.equal((await shownProduct(shop, kings.id)).costPaise, 6143);
  await shop.use(createDelivery).addScanned(kings.id);
  assert.equal((await shop.use(createDelivery).draft()).lines[0].margin.percent, 8);
  const second = await buy(shop, [[kings, 10, 60, { costIncludesGst: false, freeMilli: 10_000 }]]);
  assert.deepEqual(figuresOf(second), [60_000, 14_286, 88_572]);
  const dearer = await buy(shop, [[kings, 1, 70, { costIncludesGst: false, prices: { mrpPaise: 14_000 } }]]);
  assert.deepEqual(figuresOf(dearer), [7000, 2000, 11_000]);

  const lines = [{ productId: kings.id, qtyMilli: 10_000 }];
  const back = await shop.use(createPurchases).sendBack({ againstId: second.firstId, lines });
  assert.deepEqual(figuresOf(back), [30_000, 7143, 44_286]);
  assert.deepEqual(figuresOf(await correct(shop, first, { 0: { qtyMilli: 1000 } })), [6142, 1429, 9000]);
  await assert.rejects(buy(shop, [[loose, 1, 60]]), { key: 'billing.refused.noMrp' });
});
