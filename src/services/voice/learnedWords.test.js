import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestShop } from '../../../test/support/testShop.js';
import { parseSpokenOrder } from '../../core/search/spokenOrder.js';
import { createLock } from '../lock/lock.js';
import { createCatalogue } from '../products/catalogue.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createProducts } from '../products/products.js';
import { mergeRecords } from '../sync/merges.js';
import { createLearnedWords } from './learnedWords.js';
import { createShopHabits } from './shopHabits.js';

async function openSaltShop() {
  const shop = await openTestShop();
  await shop.addProducts([
    { name: 'Tata Salt 1 kg', salePricePaise: 2800 },
    { name: 'Rock Salt', unit: 'kg', salePricePaise: 5000 },
    { name: 'Lahori Crystals', unit: 'kg', salePricePaise: 6000 },
  ]);
  const [catalogue, words] = [shop.use(createCatalogue), shop.use(createLearnedWords)];
  await catalogue.settled();
  const [rock, lahori] = ['rock', 'lahori'].map((text) => catalogue.search(text)[0]);

  async function expectNamak(name) {
    await Promise.all([catalogue.settled(), words.settled()]);
    const [item] = parseSpokenOrder('do kilo namak', catalogue.index());
    assert.deepEqual(
      [catalogue.search('Namak')[0].name, item.product.name, item.qtyMilli],
      [name, name, 2000],
    );
  }
  const teach = (product) => words.learn([{ text: 'NAMAK ', productId: product.id }]);
  return { shop, words, rock, lahori, teach, expectNamak };
}

test('a word means the chosen product in search and in orders, until that is undone or forgotten', async () => {
  const { words, rock, lahori, teach, expectNamak } = await openSaltShop();
  await (await teach(rock)).undo();
  await expectNamak('Tata Salt 1 kg');
  await teach(rock);
  assert.deepEqual((await teach(rock)).words, []);
  const { undo } = await teach(lahori);
  await expectNamak('Lahori Crystals');
  await undo();
  await expectNamak('Rock Salt');
  assert.deepEqual(
    (await words.list()).map(({ word, productName }) => [word, productName]),
    [['namak', 'Rock Salt']],
  );
  await words.forget('namak');
  await expectNamak('Tata Salt 1 kg');
});

test('a word follows its product into a merge, and lapses when the product is deleted', async () => {
  const { shop, words, rock, lahori, teach, expectNamak } = await openSaltShop();
  await teach(rock);
  await shop.store.write((tx) => mergeRecords(tx, 'products', { goneId: rock.id, keptId: lahori.id }, 1));
  await expectNamak('Lahori Crystals');
  await shop.use(createProducts).remove(lahori.id);
  await expectNamak('Tata Salt 1 kg');
  assert.deepEqual(await words.list(), []);
});

test('a number, a letter or a whole sentence is not learned', async () => {
  const { words, rock } = await openSaltShop();
  await words.learn(['', '500', 'n', 'namak '.repeat(20)].map((text) => ({ text, productId: rock.id })));
  assert.deepEqual(await words.list(), []);
});

test('a usual quantity is known after five sales', async () => {
  const { shop, rock } = await openSaltShop();
  const known = [];
  for (const qtyMilli of [100, 200, 300, 400, 500]) {
    await shop.sell([{ product: rock, qtyMilli }]);
    known.push((await shop.use(createShopHabits).usualQuantities()).get(rock.id));
  }
  assert.deepEqual(known, [undefined, undefined, undefined, undefined, 300]);
});

test('a locked device learns, undoes and forgets a word without asking for the PIN', async () => {
  const { shop, words, rock, teach, expectNamak } = await openSaltShop();
  await shop.use(createShopProfile).save({ pinHash: 'pin', recoveryHash: 'code' });
  const lock = shop.use(createLock);
  lock.request.subscribe(() => queueMicrotask(() => lock.request.get()?.answer(false)));
  await assert.rejects(shop.addProducts([{ name: 'Lux', salePricePaise: 100 }]), { key: 'lock.refused' });
  await (await teach(rock)).undo();
  await teach(rock);
  await expectNamak('Rock Salt');
  await words.forget('namak');
  await expectNamak('Tata Salt 1 kg');
});
