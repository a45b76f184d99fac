import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../test/support/nodeDatabase.js';
import { pngOf } from '../../../test/support/pngOf.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { openTestShop } from '../../../test/support/testShop.js';
import { createLetterhead } from './letterhead.js';
import { readPrintState, savePrintState } from './printStates.js';

const RELEASED = new URL('../../../test/device/releases/1.0.0-ae4bcf3/shop.db', import.meta.url);

test('bills from before an upgrade count as printed on any device, and a new one does not, whatever its date', async () => {
  const shop = await openTestShop({ database: openNodeDatabase(readFileSync(RELEASED)) });
  const earlier = await shop.store.rows('bills');
  shop.clock.set(earlier[0].createdAt - 1000);
  const bill = await shop.sell([
    { product: await shop.addProduct({ name: 'Pen', salePricePaise: 500, gstRateBp: 0 }) },
  ]);
  const added = await openTestShop();
  const pulled = await shop.store.rows('bills');
  await added.store.write((tx) => tx.merge('bills', pulled));
  for (const { store } of [shop, added]) {
    for (const each of earlier) assert.equal(await readPrintState(store, each), 'sent');
    assert.equal(await readPrintState(store, bill), 'never');
  }
});

test('a print state and the logo reach the shop’s other device', async (t) => {
  const { device, addDevice, sugar } = await openSyncedShop(t);
  const bill = await device.shop.sell([{ product: sugar }]);
  await device.shop.store.write((tx) => savePrintState(tx, { kind: 'bill', id: bill.id }, 'sent'));
  await device.shop.use(createLetterhead).saveLogo(pngOf(16, 8, () => [0, 0, 0, 255]).toString('base64'));
  await device.sync();
  const other = await addDevice();
  await other.sync();
  assert.equal(await readPrintState(other.shop.store, bill), 'sent');
  assert.equal((await other.shop.use(createLetterhead).read()).logo.dots.height, 8);
});
