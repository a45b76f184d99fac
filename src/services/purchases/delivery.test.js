import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy, shownProduct, stockOf } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { createProducts } from '../products/products.js';
import { createStockValue } from '../stock/stockValue.js';
import { OPEN_DELIVERY } from '../stock/unfinishedWork.js';
import { createDelivery } from './delivery.js';
import { createSuppliers } from './suppliers.js';

const GST_SHOP = { gstRegistered: true, gstin: '27AAPFU0939F1ZV' };
const BOX = { name: 'box', factorMilli: 24_000 };

async function openStoreroom(profile) {
  const shop = await openTestShop({ shop: profile });
  const [oil, salt] = await shop.addProducts([
    {
      name: 'Oil',
      salePricePaise: 12_000,
      mrpPaise: 17_500,
      costPaise: 10_000,
      gstRateBp: 500,
      stockMilli: 8000,
    },
    { name: 'Salt', salePricePaise: 2600, stockMilli: -1000 },
  ]);
  return { shop, oil, salt, delivery: shop.use(createDelivery) };
}

const worthOf = async (shop) => (await shop.use(createStockValue).read()).all.valuePaise;
const costOf = async (shop, { id }) => (await shownProduct(shop, id)).costPaise;

test('a delivery saves its stock and new prices once, as one group', async () => {
  const { shop, oil, salt, delivery } = await openStoreroom();
  await delivery.setLine({ productId: oil.id, qtyMilli: 12_000, prices: { mrpPaise: 18_000 } });
  await Promise.all([delivery.addScanned(salt.id), delivery.addScanned(salt.id, { pack: BOX })]);
  assert.equal(await stockOf(shop, oil.id), 8000);
  await shop.store.write((tx) => tx.run('DELETE FROM outbox'));

  const [first, second] = await Promise.all([delivery.receive(), delivery.receive()]);
  assert.deepEqual([first.totalPaise, second], [120_000, null]);
  const { stockMilli, costPaise, mrpPaise } = await shownProduct(shop, oil.id);
  assert.deepEqual([stockMilli, costPaise, mrpPaise], [20_000, 10_000, 18_000]);
  assert.deepEqual([await stockOf(shop, salt.id), await costOf(shop, salt)], [24_000, null]);
  assert.equal((await shop.store.all('SELECT DISTINCT groupId FROM outbox')).length, 1);
});

test('8 at 100 and 2 more at 130 cost 106 and are worth 1,060, and the next delivery starts from 130', async () => {
  const { shop, oil, delivery } = await openStoreroom();
  await buy(shop, [[oil, 2, 130]]);
  assert.deepEqual([await costOf(shop, oil), await worthOf(shop)], [10_600, 106_000]);
  const usualRate = async () => (await delivery.termsOf(await shownProduct(shop, oil.id))).exactRatePaise;
  assert.equal(await usualRate(), 13_000);
  await shop.use(createProducts).update(oil.id, { costPaise: 11_000 });
  assert.equal(await usualRate(), 11_000);
});

test('boxes, free goods and discounts all go into the cost, and with no stock the new cost stands', async () => {
  const { shop, salt } = await openStoreroom();
  await buy(shop, [[salt, 10, 110, { freeMilli: 1000 }]]);
  assert.equal(await costOf(shop, salt), 10_000);
  await shop.sell([{ product: salt, qtyMilli: 10_000 }]);
  const { totalPaise } = await buy(
    shop,
    [[salt, 2, 600, { pack: BOX, freeMilli: 2000, lineDiscountBp: 1000 }]],
    {
      billDiscountPaise: 8000,
    },
  );
  assert.deepEqual(
    [totalPaise, await stockOf(shop, salt.id), await costOf(shop, salt)],
    [100_000, 50_000, 2000],
  );
});

test('25 kg for 1,110 is worth 1,110 even in grams', async () => {
  const shop = await openTestShop();
  const sugar = await shop.addProduct({ name: 'Sugar', unit: 'g', salePricePaise: 5 });
  await buy(shop, [[sugar, 25, 44.4, { pack: { name: 'kg', factorMilli: 1_000_000 } }]]);
  assert.equal(await worthOf(shop), 111_000);
});

test('GST stays out of the cost only in a shop that charges it, and another state’s supplier charges IGST', async () => {
  const figures = async (profile, gstin, bill) => {
    const { shop, salt } = await openStoreroom(profile);
    const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta', gstin });
    const saved = await buy(shop, [[salt, 10, 40, { gstRateBp: 500 }]], { supplierId, ...bill });
    return [await costOf(shop, salt), saved.cgstPaise, saved.igstPaise, saved.otherPaise, saved.totalPaise];
  };
  assert.deepEqual(await figures(GST_SHOP), [4000, 1000, 0, 0, 42_000]);
  assert.deepEqual(
    await figures(GST_SHOP, '24AAACC1206D1ZM', { billTotalPaise: 45_000 }),
    [4000, 0, 2000, 3000, 45_000],
  );
  assert.deepEqual(await figures(GST_SHOP, null, { untaxed: true }), [4000, 0, 0, 0, 40_000]);
  assert.deepEqual(await figures({}), [4200, 1000, 0, 0, 42_000]);
});

test('a price above the MRP is refused, whichever of them changes while the delivery waits', async () => {
  const refusal = { key: 'stock.delivery.aboveMrp', field: 'salePricePaise' };
  for (const [prices, meanwhile] of [
    [{ salePricePaise: 15_000 }, { mrpPaise: 14_000 }],
    [{ mrpPaise: 14_000 }, { salePricePaise: 15_000 }],
  ]) {
    const { shop, oil, delivery } = await openStoreroom();
    await assert.rejects(
      delivery.setLine({ productId: oil.id, qtyMilli: 1000, prices: { ...prices, ...meanwhile } }),
      refusal,
    );
    await delivery.setLine({ productId: oil.id, qtyMilli: 1000, prices });
    await shop.use(createProducts).update(oil.id, meanwhile);
    await assert.rejects(delivery.receive(), refusal);
    assert.deepEqual([await stockOf(shop, oil.id), (await delivery.draft()).lines.length], [8000, 1]);
  }
});

test('a price set on one batch of a product is not undone by its other batch', async () => {
  const { shop, oil } = await openStoreroom();
  await buy(shop, [
    [oil, 1, 130, { id: 'first', prices: { mrpPaise: 19_000, salePricePaise: 18_000 } }],
    [oil, 1, 130, { id: 'second', prices: { mrpPaise: 19_000 } }],
  ]);
  assert.equal((await shownProduct(shop, oil.id)).salePricePaise, 18_000);
});

test('a dearer cost offers the price that keeps the margin, up to the MRP, and a loss is asked about', async () => {
  const { oil, delivery } = await openStoreroom();
  async function marginAt(exactRatePaise, prices = {}) {
    await delivery.setLine({ productId: oil.id, qtyMilli: 1000, exactRatePaise, prices });
    const { percent, offerPaise } = (await delivery.draft()).lines[0].margin;
    return [percent, offerPaise, ...(await delivery.doubts()).atLoss];
  }
  assert.deepEqual(await marginAt(10_000), [17, null]);
  assert.deepEqual(await marginAt(11_000), [8, 13_200]);
  assert.deepEqual(await marginAt(16_000), [-33, 17_500, 'Oil']);
  assert.deepEqual(await marginAt(13_000, { salePricePaise: 15_600 }), [17, null]);
});

test('goods that came before a count are asked about, and added only if it did not include them', async () => {
  for (const [day, wasCounted, stockMilli] of [
    ['2027-01-07', true, 18_000],
    ['2027-01-07', false, 28_000],
    ['2027-01-09', true, 18_000],
  ]) {
    const { shop, oil, delivery } = await openStoreroom();
    shop.clock.advance(3 * DAY_MS);
    await shop.use(createProducts).update(oil.id, { stockMilli: 18_000 });
    await delivery.setLine({ productId: oil.id, qtyMilli: 10_000 });
    await delivery.setBill({ day });
    assert.deepEqual((await delivery.doubts()).counted, ['Oil']);
    await delivery.receive({ wasCounted });
    assert.equal(await stockOf(shop, oil.id), stockMilli);
  }
});

test('a bill that was entered before is pointed out', async () => {
  const { shop, oil, delivery } = await openStoreroom();
  const { id: supplierId } = await shop.use(createSuppliers).add({ name: 'Gupta' });
  await buy(shop, [[oil, 1]], { supplierId, billNo: 'GT-41' });
  await delivery.addScanned(oil.id);
  await delivery.setBill({ billNo: 'gt-41' });
  assert.equal((await delivery.doubts()).enteredOn, null);
  await delivery.setSupplier(supplierId);
  assert.equal((await delivery.doubts()).enteredOn, '2027-01-06');
});

test('an untracked product starts from what arrived, and a deleted one is left out', async () => {
  const { shop, oil, salt, delivery } = await openStoreroom();
  await shop.use(createProducts).update(oil.id, { stockMilli: null });
  await delivery.setLine({ productId: oil.id, qtyMilli: 5000, exactRatePaise: 11_000 });
  await delivery.addScanned(salt.id);
  await shop.use(createProducts).remove(salt.id);
  assert.equal((await delivery.receive()).lines.length, 1);
  const { tracked, stockMilli, costPaise } = await shownProduct(shop, oil.id);
  assert.deepEqual([tracked, stockMilli, costPaise], [true, 5000, 11_000]);
});

test('a delivery that the released app left half entered keeps its costs and prices', async () => {
  const { shop, oil, delivery } = await openStoreroom();
  const lines = [
    { productId: oil.id, qtyMilli: 2000, prices: { costPaise: 13_000, salePricePaise: 15_000 } },
  ];
  await shop.store.write((tx) => tx.setLocal(OPEN_DELIVERY, { orderId: null, note: 'Gupta 41', lines }));
  assert.equal((await delivery.receive()).note, 'Gupta 41');
  const { costPaise, salePricePaise } = await shownProduct(shop, oil.id);
  assert.deepEqual([costPaise, salePricePaise], [10_600, 15_000]);
});

test('a draft that is already too long can be cut down and received', async () => {
  const { shop, oil, delivery } = await openStoreroom();
  const lines = Array.from({ length: 302 }, (_, at) => ({
    id: `line-${at}`,
    productId: oil.id,
    qtyMilli: 1000,
  }));
  await shop.store.write((tx) =>
    tx.setLocal(OPEN_DELIVERY, { lines: lines.map((line) => ({ ...line, prices: {} })) }),
  );
  await assert.rejects(delivery.receive(), { key: 'purchases.full' });
  await delivery.removeLine('line-0');
  await delivery.removeLine('line-1');
  await delivery.receive();
  assert.equal((await shownProduct(shop, oil.id)).stockMilli, 308_000);
});

test('a quantity or an amount past the limits is refused', async () => {
  const { oil, delivery } = await openStoreroom();
  for (const more of [{ pack: BOX }, { exactRatePaise: 99_99_99_999_99 }]) {
    await assert.rejects(delivery.setLine({ productId: oil.id, qtyMilli: 999_999_000, ...more }), {
      key: 'errors.tooLarge',
    });
  }
});
