import { chargesGst } from '../../core/gst/rates.js';
import { writePacks } from '../../core/imports/packsCell.js';
import { productHeadings } from '../../core/imports/productColumns.js';
import { readProductFile, readProductRows } from '../../core/imports/productFile.js';
import { planProductImport, PRODUCT_FIELDS } from '../../core/imports/productPlan.js';
import { oldPriceFields } from '../../core/products/product.js';
import { costMove, countMove, openingMove } from '../../core/stock/moves.js';
import { createCatalogue } from '../products/catalogue.js';
import { findCategories } from '../products/categories.js';
import { savePacksAndCodes } from '../products/packsAndCodes.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { saveMoves } from '../stock/stockMoves.js';
import { createImporter } from './importer.js';
import { readProducts } from './records.js';

// A product that exists keeps the code and cost that it was made with. Later ones are rows and moves.
function rowOf({ id, held, patch }, categoryIdOf, nowMs) {
  const categoryId = patch.category === undefined ? undefined : categoryIdOf(patch.category);
  if (!held) return { ...patch, id, categoryId, createdAt: nowMs };
  const { costPaise, oldPrice, ...fields } = patch;
  return { ...fields, id, categoryId, ...(oldPrice !== undefined && oldPriceFields(oldPrice, nowMs)) };
}

function packsAndCodesOf({ id, held, patch }) {
  const before = held ?? { barcodes: patch.barcodes.slice(0, 1), packs: [] };
  const { barcodes = before.barcodes, packs = before.packs } = patch;
  return { productId: id, before, after: { barcodes, packs } };
}

const hasPacksOrCodes = ({ held, patch: { barcodes, packs } }) =>
  held ? barcodes || packs : barcodes.length > 1 || packs.length > 0;

function stateOf(product, isAdded) {
  const { barcodes, packs, tracked, stockMilli = 0, salesCount = 0, imageId } = product;
  const lists = [...barcodes, ...packs.map((pack) => writePacks([pack]))].sort();
  const use = isAdded ? [stockMilli, salesCount, imageId] : [];
  return [...PRODUCT_FIELDS.map((name) => product[name]), tracked, ...lists, ...use].join('|').toLowerCase();
}

export function createProductImport(services) {
  const { clock, newId, use } = services;

  const costMovesOf = ({ id, held, patch: { costPaise } }) =>
    held && costPaise !== undefined ? costMove({ id: newId(), productId: id, costPaise }) : [];

  function stockMovesOf({ id, held, patch: { stockMilli } }, nowMs) {
    if (!held) return stockMilli ? { ...openingMove(id, stockMilli), createdAt: nowMs } : [];
    if (stockMilli === undefined) return [];
    return countMove({
      id: newId(),
      productId: id,
      countedMilli: stockMilli,
      expectedMilli: held.stockMilli,
    });
  }

  async function save(tx, items, reachStep = () => {}) {
    const nowMs = clock.now();
    const categoryIdOf = await findCategories(tx, items.map(({ patch }) => patch.category).filter(Boolean));
    reachStep();
    await tx.save(
      'products',
      items.map((item) => rowOf(item, categoryIdOf, nowMs)),
    );
    await savePacksAndCodes(tx, items.filter(hasPacksOrCodes).map(packsAndCodesOf), nowMs);
    reachStep();
    await saveMoves(tx, items.flatMap(costMovesOf), nowMs);
    await saveMoves(
      tx,
      items.flatMap((item) => stockMovesOf(item, nowMs)),
      nowMs,
    );
    reachStep();
  }

  // A count is taken back by the difference that it made, so sales since then stand. So does a later count.
  async function undo(tx, entries) {
    const counts = await tx.all(
      'SELECT own.productId, countedMilli FROM productStock AS own JOIN stockMoves ON stockMoves.id = own.countId',
    );
    const lastCounted = new Map(counts.map(({ productId, countedMilli }) => [productId, countedMilli]));
    const items = entries.map(({ id, held, before, after }) => {
      if (!before) return { id, held, patch: { deleted: true } };
      const { stockMilli, tracked, ...patch } = before;
      if (stockMilli === undefined || lastCounted.get(id) !== after.stockMilli) return { id, held, patch };
      return {
        id,
        held,
        patch: { ...patch, tracked, stockMilli: held.stockMilli + stockMilli - after.stockMilli },
      };
    });
    await save(tx, items);
  }

  return createImporter(services, {
    name: 'products',
    fields: productHeadings.fields,
    readFile: readProductFile,
    readRows: readProductRows,
    watch: ['shops', 'products', 'productCodes', 'packs', 'categories', 'merges', 'stockMoves'],
    readRecords: readProducts,
    async plan(reader, reading, products, choices) {
      const gstCharged = chargesGst(await use(createShopProfile).read(reader));
      return planProductImport(reading, { products, gstCharged }, choices);
    },
    getReady: (items) =>
      use(createCatalogue)
        .index()
        .readAhead(items.filter(({ held }) => !held).map(({ result }) => result)),
    stepCount: 3,
    save,
    stateOf,
    undo,
    afterWrite: () => use(createCatalogue).settled(),
  });
}
