import differenceBy from 'lodash/differenceBy.js';
import { chargesGst } from '../../core/gst/rates.js';
import { InputError } from '../../core/InputError.js';
import { codesOf, distinctCodes, holdsCode } from '../../core/products/codes.js';
import { newProduct, oldPriceFields } from '../../core/products/product.js';
import {
  checkAgainstMrp,
  checkCodes,
  checkUnitChange,
  parseBarcode,
} from '../../core/products/productRules.js';
import { barcodeKey } from '../../core/search/barcode.js';
import { costMove, countMove, openingMove } from '../../core/stock/moves.js';
import { createImages } from '../media/images.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { hasMoves, saveMoves } from '../stock/stockMoves.js';
import { createCatalogue } from './catalogue.js';
import { findCategories } from './categories.js';
import { savePacksAndCodes } from './packsAndCodes.js';
import { readProductsById } from './productRows.js';

// A change to any of these can take a price above its MRP.
const MRP_FIELDS = ['salePricePaise', 'mrpPaise', 'priceIncludesGst', 'gstRateBp', 'packs', 'oldPrice'];

const NOTHING = { barcodes: [], packs: [] };

// Besides a product's own fields, these take `category` (a name), `stockMilli` (null for untracked), a newly picked
// `photo`, `moreBarcodes` after the first, `packs` and `oldPrice`. Each resolves to the product in the catalogue.
export function createProducts({ store, clock, newId, use }) {
  const catalogue = use(createCatalogue);
  const shopProfile = use(createShopProfile);
  const read = async (reader, id) => (await readProductsById(reader, [id])).get(id);

  function packsAndCodesAfter(before, edits) {
    const {
      barcode = before.barcodes[0],
      moreBarcodes = before.barcodes.slice(1),
      packs = before.packs,
    } = edits;
    return {
      barcodes: distinctCodes([barcode, ...moreBarcodes].filter(Boolean)),
      packs: packs.map((pack) => ({ barcodes: [], ...pack, id: pack.id ?? newId() })),
    };
  }

  async function checkCodesAreFree(id, before, after) {
    checkCodes(after);
    for (const code of differenceBy(codesOf(after), codesOf(before), barcodeKey)) {
      const other = (await catalogue.holdersOf(code)).find((product) => product.id !== id);
      const field = holdsCode(after, code) ? 'barcode' : undefined;
      if (other) throw new InputError('products.barcodeTaken', { name: other.name, code }, field);
    }
  }

  function movesFor(productId, held, { stockMilli, costPaise }) {
    if (!held) return stockMilli ? [openingMove(productId, stockMilli)] : [];
    return [
      costPaise !== undefined &&
        costPaise !== held.costPaise &&
        costMove({ id: newId(), productId, costPaise }),
      stockMilli != null &&
        countMove({ id: newId(), productId, countedMilli: stockMilli, expectedMilli: held.stockMilli }),
    ].filter(Boolean);
  }

  async function check(tx, held, edits) {
    const product = { ...(held ?? newProduct({})), ...edits };
    if (MRP_FIELDS.some((name) => name in edits))
      checkAgainstMrp(product, chargesGst(await shopProfile.read(tx)));
    if (held && product.unit !== held.unit && (await hasMoves(tx, held.id)))
      checkUnitChange(held.unit, product.unit);
    const isTracked = 'stockMilli' in edits ? edits.stockMilli !== null : product.tracked;
    if (edits.oldPrice && isTracked && product.stockMilli <= 0)
      throw new InputError('products.oldPrice.noStock');
  }

  // `shown` is the product as the owner saw it when they made the edits.
  async function save(id, edits, shown) {
    const { category, stockMilli, photo, barcode, moreBarcodes, packs, oldPrice, costPaise, ...fields } =
      edits;
    const before = shown ?? (await read(store, id)) ?? NOTHING;
    const after = packsAndCodesAfter(before, edits);
    if ([barcode, moreBarcodes, packs].some((edit) => edit !== undefined))
      await checkCodesAreFree(id, before, after);

    await store.write(async (tx) => {
      const nowMs = clock.now();
      const held = await read(tx, id);
      await check(tx, held, edits);
      const patch = held
        ? { ...fields }
        : newProduct({ ...fields, costPaise, barcode: after.barcodes[0] }, nowMs);
      if (category !== undefined)
        patch.categoryId = (await findCategories(tx, category ? [category] : []))(category);
      if (stockMilli !== undefined) patch.tracked = stockMilli !== null;
      if (oldPrice !== undefined) Object.assign(patch, oldPriceFields(oldPrice, nowMs));
      if (photo) patch.imageId = await use(createImages).saveIn(tx, photo);
      await tx.save('products', [{ ...patch, id }]);
      const saved = held ? before : { ...NOTHING, barcodes: after.barcodes.slice(0, 1) };
      await savePacksAndCodes(tx, [{ productId: id, before: saved, after }], nowMs);
      for (const move of movesFor(id, held, edits)) await saveMoves(tx, [move], nowMs);
    });
    await catalogue.settled();
    return catalogue.get(id);
  }

  async function changePack(productId, packId, changeOf) {
    const product = await read(store, productId);
    const packs = product.packs.map((pack) => (pack.id === packId ? { ...pack, ...changeOf(pack) } : pack));
    return save(productId, { packs }, product);
  }

  async function addCode(productId, scanned, { packId } = {}) {
    const withCode = ({ barcodes }) => ({ barcodes: distinctCodes([...barcodes, parseBarcode(scanned)]) });
    if (packId) return changePack(productId, packId, withCode);
    const product = await read(store, productId);
    return save(productId, { moreBarcodes: withCode(product).barcodes }, product);
  }

  // What was merged into it goes too. Bills hold their own copy of all that they print, so they stay whole.
  async function remove(id) {
    await store.write(async (tx) => {
      const twins = await tx.all('SELECT id FROM mergedRecords JOIN products USING (id) WHERE keptId = ?', [
        id,
      ]);
      await tx.save(
        'products',
        [{ id }, ...twins].map((row) => ({ ...row, deleted: true })),
      );
    });
    await catalogue.settled();
  }

  return {
    add: (fields) => save(newId(), fields, NOTHING),
    // A cart may still name a product that has been merged away.
    update: (id, edits, shown) => save(catalogue.get(id)?.id ?? id, edits, shown),
    addCode,
    setPackMrp: (productId, packId, ownMrpPaise) => changePack(productId, packId, () => ({ ownMrpPaise })),
    hasMoves: (id) => hasMoves(store, id),
    remove,
  };
}
