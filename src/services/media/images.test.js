import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networks, onCalls } from '../../../test/fakes/standInServer.js';
import { openSyncedShop } from '../../../test/support/syncedShops.js';
import { createSyncEngine } from '../sync/syncEngine.js';
import { createImages } from './images.js';

const jpeg = (text) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.from(text)]).toString('base64');
const uriOf = (base64) => `data:image/jpeg;base64,${base64}`;
const PHOTO = { base64: jpeg('the whole photo'), thumbnailBase64: jpeg('its thumbnail') };

const photograph = ({ shop }, product, photo = PHOTO) =>
  shop.store.write(async (tx) => {
    const imageId = await shop.use(createImages).saveIn(tx, photo);
    await tx.save('products', [{ id: product.id, imageId }]);
    return imageId;
  });

test('a failed upload keeps the photo and is retried, and other devices keep it for use offline', async (t) => {
  const { device, addDevice, sugar } = await openSyncedShop(t);
  const id = await photograph(device, sugar);
  device.network = onCalls('/media', networks.dropRequest, 1);
  assert.equal((await device.sync()).code, 'unreachable');
  assert.equal(await device.pending(), 1);
  assert.equal(await device.shop.use(createImages).uri(id), uriOf(PHOTO.base64));

  const other = await addDevice();
  const images = other.shop.use(createImages);
  assert.equal(await other.sync(), null, 'a photo that is not uploaded yet is no failure');
  await device.sync();
  assert.equal(await device.pending(), 0);
  await other.sync();

  other.network = networks.dropRequest;
  assert.equal(await images.uri(id, { thumbnail: true }), uriOf(PHOTO.thumbnailBase64));
  assert.equal(await images.uri(id), uriOf(PHOTO.thumbnailBase64));
  await images.download(id).catch(() => {});

  other.network = networks.perfect;
  await images.download(id);
  other.network = networks.dropRequest;
  assert.equal(await images.uri(id), uriOf(PHOTO.base64));
});

test('a captive portal’s page is never kept as a photo', async (t) => {
  const { device } = await openSyncedShop(t);
  const images = device.shop.use(createImages);
  device.network = networks.captivePortal(200);
  await assert.rejects(images.download('photo-1'), { code: 'bad_reply' });
  assert.equal(await images.read('photo-1'), null);
});

test('a photo that the server refuses is shown as failed, and holds up no other', async (t) => {
  const { device, sugar } = await openSyncedShop(t);
  await photograph(device, sugar, { base64: btoa('not an image'), thumbnailBase64: btoa('nor this') });
  await device.shop.use(createImages).save(PHOTO);
  assert.equal(await device.sync(), null);
  assert.equal(await device.pending(), 1);
  const [{ table, name, lastError }] = await device.shop.use(createSyncEngine).readFailed();
  assert.deepEqual([table, name, lastError], ['images', 'Sugar', 'unsupported_type']);
});
