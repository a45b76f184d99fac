import assert from 'node:assert/strict';
import { createCatalogue } from '../../../src/services/products/catalogue.js';
import { createCategories } from '../../../src/services/products/categories.js';
import { createProductMerges } from '../../../src/services/products/productMerges.js';
import { createProductRows } from '../../../src/services/products/productRows.js';
import { createProducts } from '../../../src/services/products/products.js';
import { anyRow, LISTED } from '../rows.js';

const CATEGORIES = ['Oils', 'Snacks', 'Soaps'];

async function anyProduct(world, shop) {
  const row = await anyRow(world, shop, 'products', LISTED);
  await shop.use(createCatalogue).settled();
  return row && shop.use(createCatalogue).get(row.id);
}

// The tally holds, by code, its { productId, packName }, or null once it has been taken away.
async function giveCode(world, shop) {
  const product = await anyProduct(world, shop);
  if (!product) return;
  const codes = world.tally.of('codes');
  const code = `CODE-${codes.size}`;
  const packName = world.random.chance(0.4) ? `Box ${codes.size}` : undefined;
  const packs = [...product.packs, { name: packName, factorMilli: 6000, barcodes: [code] }];
  const products = shop.use(createProducts);
  await (packName ? products.update(product.id, { packs }, product) : products.addCode(product.id, code));
  codes.set(code, { productId: product.id, packName });
}

async function takeCode(world, shop) {
  const product = await anyProduct(world, shop);
  const codes = world.tally.of('codes');
  const code = product?.barcodes.find((each) => codes.has(each));
  if (!code) return;
  const moreBarcodes = product.barcodes.filter((each) => each !== code);
  await shop.use(createProducts).update(product.id, { barcode: null, moreBarcodes }, product);
  codes.set(code, null);
}

async function mergeProducts(world, shop) {
  const merges = shop.use(createProductMerges);
  const [gone, kept] = [await anyProduct(world, shop), await anyProduct(world, shop)];
  const [joined] = kept ? await merges.mergedInto(kept.id) : [];
  if (joined && world.random.chance(0.5)) await merges.undo(joined.id);
  else if (gone?.id !== kept?.id) await merges.merge({ goneId: gone.id, keptId: kept.id });
}

async function tidyCategories(world, shop) {
  const { random } = world;
  const categories = shop.use(createCategories);
  const product = await anyProduct(world, shop);
  const [one, other] = [
    await anyRow(world, shop, 'categories', LISTED),
    await anyRow(world, shop, 'categories', LISTED),
  ];
  if (!product) return;
  if (!one || random.chance(0.6))
    await shop.use(createProducts).update(product.id, { category: random.pick(CATEGORIES) });
  else if (one.id !== other.id) await categories.merge(one.id, other.id);
  else await (random.chance(0.7) ? categories.rename(one, `${one.name} 2`) : categories.remove(one.id));
}

export const work = {
  giveCode: { weight: 3, run: giveCode, readsBack: true },
  takeCode: { weight: 1, run: takeCode, readsBack: true },
  mergeProducts: { weight: 2, run: mergeProducts, readsBack: true },
  tidyCategories: { weight: 3, run: tidyCategories, readsBack: true },
};

export async function check({ tally }, shop) {
  const catalogue = shop.use(createCatalogue);
  await catalogue.settled();
  for (const [code, given] of tally.of('codes')) {
    const found = (await catalogue.readCode(code)).map(({ product, pack }) => [product.id, pack?.name]);
    const expected = given ? [[catalogue.get(given.productId).id, given.packName]] : [];
    assert.deepEqual(found, expected, 'a barcode finds the wrong product');
  }
  const { products } = await createProductRows(shop.store).all();
  const byId = (list) => new Map(list.map((product) => [product.id, product]));
  assert.deepEqual(
    byId(catalogue.all()),
    byId(products.filter(({ deleted, keptId }) => !deleted && !keptId)),
    'the catalogue in memory differs from the database',
  );
}
