import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { buy } from '../../../test/support/stockShop.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { DAY_MS } from '../../core/calendar/businessDay.js';
import { createI18n } from '../../locales/createI18n.js';
import { noticeText } from '../../utils/noticeText.js';
import { FILLING } from '../sync/position.js';
import { createLowStock } from './lowStock.js';
import { createLowStockNotices } from './lowStockNotices.js';

const SUGAR = { name: 'Sugar', salePricePaise: 4800, stockMilli: 4000, lowStockMilli: 3000 };

const dueNames = async (shop) =>
  (await shop.use(createLowStockNotices).claimDue()).map(({ product }) => product.name);

test('going from 4 to 3 with a level of 3 is low, and is noticed once that business day', async () => {
  const database = openNodeDatabase();
  const shop = await openTestShop({ database });
  const product = await shop.addProduct(SUGAR);
  await shop.addProduct({ name: 'No level', salePricePaise: 100, stockMilli: 0 });
  assert.deepEqual(await dueNames(shop), []);

  await shop.sell([{ product }]);
  assert.deepEqual((await Promise.all([dueNames(shop), dueNames(shop)])).flat(), ['Sugar']);
  assert.equal(shop.use(createLowStock).count(), 1);
  await shop.sell([{ product }]);
  assert.deepEqual(await dueNames(shop), []);

  const restarted = await openTestShop({ database });
  restarted.clock.set('2027-01-06T23:59:59+05:30');
  assert.deepEqual(await dueNames(restarted), []);
  restarted.clock.advance(1000);
  assert.deepEqual(await dueNames(restarted), ['Sugar']);
});

test('a clock that jumps ahead and is put right repeats nothing, and old days are dropped', async () => {
  const shop = await openTestShop();
  await shop.addProduct({ ...SUGAR, stockMilli: 1000 });
  for (const jumpDays of [0, 400]) {
    shop.clock.advance(jumpDays * DAY_MS);
    assert.deepEqual(await dueNames(shop), ['Sugar']);
  }
  shop.clock.advance(-400 * DAY_MS);
  assert.deepEqual(await dueNames(shop), []);

  for (let day = 0; day < 30; day++) {
    shop.clock.advance(DAY_MS);
    assert.deepEqual(await dueNames(shop), ['Sugar']);
  }
  assert.ok((await shop.store.all('SELECT * FROM stockNotices')).length < 10);
});

test('a new device gives no notice until its stock moves have all arrived', async () => {
  const shop = await openTestShop();
  await shop.store.write((tx) => tx.setLocal(FILLING, { share: 0.5 }));
  await shop.addProduct({ ...SUGAR, stockMilli: 0 });
  assert.deepEqual(await dueNames(shop), []);
  await shop.store.write((tx) => tx.setLocal(FILLING, null));
  assert.deepEqual(await dueNames(shop), ['Sugar']);
});

test('a notice loses each product that is restocked, keeps what is expiring, and goes with the last', async () => {
  const shop = await openTestShop();
  const [sugar, salt, curd] = await shop.addProducts([
    { ...SUGAR, stockMilli: 1000 },
    { ...SUGAR, name: 'Salt', stockMilli: 1000 },
    { name: 'Curd', salePricePaise: 3000, stockMilli: 0 },
  ]);
  let tray = null;
  const notifier = {
    show: (words) => (tray = words),
    dismiss: () => (tray = null),
    isShown: () => tray !== null,
  };
  const { t } = createI18n('en');
  async function trayAfter(action) {
    await action;
    await shop.use(createLowStockNotices).update(notifier, (concerns) => noticeText(t, concerns, 0));
    return tray && `${tray.title}: ${tray.body}`;
  }

  assert.equal(
    await trayAfter(buy(shop, [[curd, 2, 25, { expiryDay: '2027-01-09' }]])),
    '2 products are running low: Sugar, Salt · Check the expiry: Curd',
  );
  assert.equal(
    await trayAfter(buy(shop, [[sugar, 10]])),
    'Salt is running low: 1 pcs left · Check the expiry: Curd',
  );
  assert.match(await trayAfter(buy(shop, [[salt, 1]])), /2 pcs left/);
  assert.equal(await trayAfter(buy(shop, [[salt, 9]])), 'Check the expiry: Curd: 2 pcs · expiry 9 Jan 2027');
  assert.equal(await trayAfter(shop.sell([{ product: curd, qtyMilli: 2000 }])), null);
});
