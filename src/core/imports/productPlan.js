import { costWithGst, costWithoutGst } from '../gst/costTax.js';
import { withoutGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { formatQty } from '../money/format.js';
import { scale } from '../money/integers.js';
import { MAX_QTY_MILLI } from '../money/parse.js';
import { categoryId, mayKeepOldPrice, newProduct, priceAsOld, priceWithGst } from '../products/product.js';
import { areOneMeasure, checkAgainstMrp, checkCodes } from '../products/productRules.js';
import { DEFAULT_UNIT, isLoose } from '../stock/units.js';
import { productIdentity } from './identity.js';
import { AS_NEW, changedFields, planRows, SKIP, statedFields, statusOf } from './plan.js';
import { createCodePlanner } from './productCodes.js';
import { byRow } from './rows.js';
import { isSameUnit, unitsInMeasure } from './units.js';

export const PRODUCT_FIELDS = [
  'name',
  'salePricePaise',
  'mrpPaise',
  'costPaise',
  'unit',
  'gstRateBp',
  'priceIncludesGst',
  'category',
  'brand',
  'hsn',
  'lowStockMilli',
  'otherNames',
];

const STATED_FIELDS = [...PRODUCT_FIELDS, 'stockMilli'];

export const RENAME_UNIT = 'rename';

// A figure that the file gives by the dozen or the box, in the product's own unit. Null if that isn't known.
function converted({ field, measure, value }, product, ask) {
  const { unit } = product;
  const factorMilli =
    unitsInMeasure(measure, product) ?? ask({ kind: 'size', topic: `size ${measure}`, measure, unit });
  if (!Number.isInteger(factorMilli)) return null;
  if (field.endsWith('Paise')) return scale(value, 1000, factorMilli);
  const qtyMilli = scale(value, factorMilli, 1000);
  if (Math.abs(qtyMilli) > MAX_QTY_MILLI)
    throw new InputError('errors.tooLarge', { most: formatQty(MAX_QTY_MILLI) });
  return qtyMilli;
}

// With no price in the row, what sold at its MRP follows the new one, and nothing stays above it.
function priceForMrp(product, held, gstCharged) {
  const paidFor = (pricePaise) => priceWithGst({ ...product, pricePaise }, gstCharged);
  function highestUnder(mrpPaise) {
    const nearest = paidFor(mrpPaise) === mrpPaise ? mrpPaise : withoutGst(mrpPaise, product.gstRateBp);
    return paidFor(nearest) > mrpPaise ? nearest - 1 : nearest;
  }
  const soldAtMrp = held.mrpPaise > 0 && held.salePricePaise >= highestUnder(held.mrpPaise);
  return Math.min(
    soldAtMrp || !held.salePricePaise ? Infinity : held.salePricePaise,
    highestUnder(product.mrpPaise),
  );
}

function withUnitFor(held, row) {
  if (!held?.unit || held.unit === row.unit) return row;
  if (row.unit) return isSameUnit(row.unit, held.unit) ? { ...row, unit: held.unit } : row;
  return row.inPieces && isLoose(held.unit) ? { ...row, unit: DEFAULT_UNIT } : row;
}

function planWith(reading, { products, gstCharged }, choices) {
  const planCodes = createCodePlanner(reading.rows, products);
  const facts = {
    withoutRate: 0,
    withCost: 0,
    otherStock: 0,
    free: 0,
    unpriced: 0,
    newMrps: 0,
    codesLeftOut: [],
  };
  // How many of the shop's costs are the file's as they stand, and how many are the file's less GST.
  const costsAgreeing = { plain: 0, lessGst: 0 };

  // A cost is kept without GST in a shop that charges it, and with GST in any other.
  function costOf(row, fields, held) {
    const { costPaise } = fields;
    const costBy = (convert) => Math.round(convert(costPaise, { ...held, ...fields }));
    if (!gstCharged) return row.costIncludesGst === false ? costBy(costWithGst) : costPaise;
    const lessGstPaise = costBy(costWithoutGst);
    if (row.costIncludesGst == null) {
      facts.withCost += 1;
      costsAgreeing.plain += held?.costPaise === costPaise;
      costsAgreeing.lessGst += held?.costPaise === lessGstPaise;
    }
    return (row.costIncludesGst ?? choices.costIncludesGst) ? lessGstPaise : costPaise;
  }

  function fieldsOf(row, held, packs, ask) {
    const fields = statedFields(row, STATED_FIELDS);
    const unit = row.unit ?? held?.unit ?? DEFAULT_UNIT;
    const takesStock = row.tracked !== false && (!held || choices.recount);
    for (const figure of row.measured) {
      const isUsed = figure.field !== 'stockMilli' || takesStock;
      const value = converted(figure, { unit, packs }, isUsed ? ask : () => null);
      if (value !== null) fields[figure.field] = value;
    }
    const hasStock = row.stockMilli != null || row.measured.some(({ field }) => field === 'stockMilli');
    if (
      held &&
      hasStock &&
      row.tracked !== false &&
      !(held.tracked && held.stockMilli === fields.stockMilli)
    ) {
      facts.otherStock += 1;
    }
    if (!takesStock) delete fields.stockMilli;

    const ownRateBp = row.gstRateBp ?? held?.gstRateBp;
    if (gstCharged && ownRateBp == null) facts.withoutRate += 1;
    const gstRateBp = ownRateBp ?? (gstCharged ? choices.gstRateBp : null);
    if (gstRateBp != null) fields.gstRateBp = gstRateBp;
    if (fields.costPaise != null) fields.costPaise = costOf(row, fields, held);
    return fields;
  }

  function changesTo(held, row, fields, keepsName) {
    if (!row.statesPrice) {
      // Whether the file's prices include GST says nothing of the price that is kept.
      delete fields.priceIncludesGst;
      delete fields.salePricePaise;
      if (fields.mrpPaise) fields.salePricePaise = priceForMrp({ ...held, ...fields }, held, gstCharged);
    }
    const patch = changedFields(fields, held, keepsName);
    // The owner has renamed the category since.
    if (patch.category && categoryId(patch.category) === held.categoryId) delete patch.category;
    if (fields.stockMilli != null && !held.tracked)
      Object.assign(patch, { stockMilli: fields.stockMilli, tracked: true });
    if (mayKeepOldPrice(held, patch.mrpPaise)) {
      facts.newMrps += 1;
      if (choices.keepsOldPrices) patch.oldPrice = priceAsOld(held);
    }
    return patch;
  }

  function asNew(row, fields) {
    if (!row.statesPrice && !row.lacksPrice) fields.salePricePaise ??= fields.mrpPaise;
    if (fields.salePricePaise == null) {
      facts.unpriced += 1;
      if (!choices.addsUnpriced) throw new InputError('imports.row.missingPrice');
      fields.salePricePaise = fields.mrpPaise ?? 0;
    }
    fields.tracked = row.tracked ?? fields.stockMilli != null;
    return newProduct(fields);
  }

  function planItem({ row: written, held, keepsName, newId }, ask) {
    const row = withUnitFor(held, written);
    if (held && row.unit && row.unit !== (held.unit ?? DEFAULT_UNIT)) {
      const mayRename = !areOneMeasure(held.unit, row.unit);
      const question = { kind: 'unit', held, unit: row.unit, mayRename };
      const answer = ask(question, (given) => mayRename || given !== RENAME_UNIT) ?? SKIP;
      if (answer === AS_NEW) return planItem({ row, newId }, ask);
      if (answer === SKIP) return { id: held.id, status: 'skipped', held, result: held };
    }
    const idOf = held ? () => held.id : newId;
    const codes = planCodes(row, held, idOf);
    const fields = fieldsOf(row, held, codes.patch.packs ?? held.packs, ask);
    const patch = Object.assign(
      held ? changesTo(held, row, fields, keepsName) : asNew(row, fields),
      codes.patch,
    );
    const status = statusOf(held, patch);
    const result = held ? { ...held, ...patch } : patch;
    result.barcode = result.barcodes[0] ?? null;
    if (status !== 'unchanged') checkAgainstMrp(result, gstCharged);
    if (patch.barcodes || patch.packs) checkCodes(result);
    if (patch.salePricePaise === 0) facts.free += 1;
    if (codes.isLeftOut) facts.codesLeftOut.push(row.row);
    // A new id is a hash, which the preview need not wait for.
    return {
      get id() {
        return idOf();
      },
      status,
      held,
      patch,
      result,
    };
  }

  const plan = planRows(
    reading,
    { records: products, identity: productIdentity, answers: choices.answers },
    planItem,
  );
  return {
    ...plan,
    ...facts,
    costsAgreeing,
    costIncludesGst: Boolean(choices.costIncludesGst),
    needsRate: facts.withoutRate > 0 && choices.gstRateBp == null,
  };
}

const withLists = (product) =>
  product.packs ? product : { barcodes: product.barcode ? [product.barcode] : [], packs: [], ...product };

/**
 * `products` is the whole catalogue, each with its `stockMilli`. The owner's `choices` are their `answers`,
 * `gstRateBp` for rows with no rate, `costIncludesGst`, `recount`, which takes the file's stock as a fresh count,
 * `keepsOldPrices` for stock whose MRP changes, and `addsUnpriced`.
 */
export function planProductImport({ rows, errors }, { products, gstCharged }, choices = {}) {
  // A row with no price is an error only if the shop doesn't have the product.
  const reading = {
    rows: byRow([...rows, ...errors.flatMap(({ record }) => record ?? [])]),
    errors: errors.filter(({ record }) => !record),
  };
  const shop = { products: products.map(withLists), gstCharged };
  const plan = planWith(reading, shop, choices);
  // The shop's costs show that this list was taken with GST before, perhaps on another device.
  const includedGst =
    choices.costIncludesGst == null && plan.costsAgreeing.lessGst > plan.costsAgreeing.plain;
  return includedGst ? planWith(reading, shop, { ...choices, costIncludesGst: true }) : plan;
}
