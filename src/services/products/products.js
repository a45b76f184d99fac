import { codeRow } from '../../core/products/codes.js';
import { readScan } from '../../core/products/scannedCode.js';
import { categoryNamed, newProduct } from '../../core/products/product.js';
import { checkAgainstMrp, parseBarcode } from '../../core/products/productRules.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { countMove, openingMove } from '../../core/stock/moves.js';
import { createCatalogue } from './catalogue.js';
import { createImages } from '../media/images.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { readStock, saveMoves } from '../stock/stockMoves.js';

// A change to any of these can take the price above the MRP.
const MRP_FIELDS = ['salePricePaise', 'mrpPaise', 'priceIncludesGst', 'gstRateBp'];

// Finds or makes the category of that name.
export async function categoryIdFor(tx, name) {
  if (name === null) return null;
  const category = categoryNamed(name);
  const held = await tx.row('categories', category.id);
  if (!held || held.deleted) await tx.save('categories', [category]);
  return category.id;
}

// Besides a product's own fields, these take `category` (a name), `stockMilli` (null for untracked)
// and a newly picked `photo`. Each resolves to the product as the catalogue then holds it.
export function createProducts({ store, clock, newId, use }) {
  const catalogue = use(createCatalogue);
  const shopProfile = use(createShopProfile);

  async function checkBarcodeIsFree(barcode, id) {
    const other = (await catalogue.byBarcode(barcode)).find((product) => product.id !== id);
    if (other) throw new InputError('products.barcodeTaken', { name: other.name }, 'barcode');
  }

  async function stockMovesFor(tx, productId, stockMilli, isNew) {
    if (stockMilli == null) return [];
    if (isNew) return stockMilli === 0 ? [] : [openingMove(productId, stockMilli)];
    const expectedMilli = (await readStock(tx, [productId])).get(productId)?.stockMilli ?? 0;
    return [countMove({ id: newId(), productId, countedMilli: stockMilli, expectedMilli })];
  }

  async function save(id, { category, stockMilli, photo, ...fields }) {
    if (fields.barcode) await checkBarcodeIsFree(fields.barcode, id);
    await store.write(async (tx) => {
      const held = await tx.row('products', id);
      const product = { ...(held ?? newProduct({}, clock.now())), ...fields, id };
      if (MRP_FIELDS.some((name) => name in fields)) {
        checkAgainstMrp(product, chargesGst(await shopProfile.read(tx)));
      }
      if (category !== undefined) product.categoryId = await categoryIdFor(tx, category);
      if (stockMilli !== undefined) product.tracked = stockMilli !== null;
      if (photo) product.imageId = await use(createImages).saveIn(tx, photo);
      await tx.save('products', [product]);
      await saveMoves(tx, await stockMovesFor(tx, id, stockMilli, !held), clock.now());
    });
    await catalogue.settled();
    return catalogue.get(id);
  }

  async function addCode(productId, scanned, { packId } = {}) {
    const code = parseBarcode(readScan(scanned).code);
    await checkBarcodeIsFree(code, productId);
    await store.write((tx) => tx.save('productCodes', [codeRow({ productId, code, packId }, clock.now())]));
    await catalogue.settled();
    return catalogue.get(productId);
  }

  return {
    addCode,
    add: (fields) => save(newId(), fields),
    update: save,
    // Bills hold their own copy of all that they print, so they stay whole.
    remove: (id) => save(id, { deleted: true }),
  };
}
