import assert from 'node:assert/strict';
import { readProductFile } from '../../../src/core/imports/productFile.js';
import { createProductImport } from '../../../src/services/imports/productImport.js';
import { createImages } from '../../../src/services/media/images.js';
import { createProducts } from '../../../src/services/products/products.js';

const SHARED_BARCODE = '8901234567890';
const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

async function addProduct(world, shop) {
  const { random, tally } = world;
  const stockMilli = random.below(50) * 1000;
  const product = await shop.use(createProducts).add({
    name: `Item ${random.below(1e6)}`,
    barcode: random.chance(0.6) ? SHARED_BARCODE : null,
    salePricePaise: (1 + random.below(200)) * 100,
    gstRateBp: random.pick([0, 500, 1800]),
    stockMilli,
  });
  tally.productIds.add(product.id);
  tally.changeStock(product.id, stockMilli);
  if (product.barcode && (world.barcodeUses += 1) > 1) world.saw('sameBarcodeTwice');
}

async function addPhoto(world, shop) {
  const base64 = Buffer.from([...JPEG_START, ...world.random.bytes(40)]).toString('base64');
  world.tally.photos.set(await shop.use(createImages).save({ base64, thumbnailBase64: base64 }), base64);
}

export async function importProducts(world, shop, count) {
  const lines = Array.from(
    { length: count },
    (_, at) => `Imported ${at},${10 + (at % 90)},${1 + (at % 7)},5`,
  );
  const file = new TextEncoder().encode(['name,price,stock,gst', ...lines].join('\n'));
  await shop.use(createProductImport).run(await readProductFile(file, 'products.csv'), {});
  const products = await shop.store.rows('products', "WHERE name LIKE 'Imported %'");
  if (products.length !== count) throw new Error(`The import made ${products.length} of ${count} products.`);
  for (const product of products) {
    world.tally.productIds.add(product.id);
    world.tally.changeStock(product.id, (1 + (product.name.split(' ')[1] % 7)) * 1000);
  }
}

export const work = {
  addProduct: { weight: 7, run: addProduct, readsBack: true },
  addPhoto: { weight: 2, run: addPhoto },
};

export async function check({ tally }, shop) {
  const products = await shop.store.all('SELECT id FROM products');
  assert.partialDeepStrictEqual(new Set(products.map(({ id }) => id)), tally.productIds, 'a product is lost');
  const images = shop.use(createImages);
  for (const [id, base64] of tally.photos) {
    if (!(await images.read(id))) await images.download(id).catch(() => {});
    assert.equal((await images.read(id))?.base64, base64, 'a photo is lost');
  }
}
