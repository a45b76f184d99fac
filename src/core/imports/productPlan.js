import memoize from 'lodash/memoize.js';

import { categoryId, newProduct } from '../products/product.js';
import { checkAgainstMrp } from '../products/productRules.js';
import { withoutGst } from '../gst/rates.js';
import { InputError } from '../InputError.js';
import { productIdentity } from './identity.js';
import { changedFields, statedFields } from './matching.js';
import { planRows, statusOf } from './plan.js';

const FIELDS = [
  'name',
  'otherNames',
  'barcode',
  'brand',
  'unit',
  'mrpPaise',
  'salePricePaise',
  'costPaise',
  'gstRateBp',
  'priceIncludesGst',
  'hsn',
  'lowStockMilli',
];

// `products` is the whole catalogue, each with its `stockMilli`. The owner's `choices` are `gstRateBp` for
// rows with no rate, `costIncludesGst`, and `recount`, which takes the file's stock as a fresh count.
export function planProductImport(reading, { products, gstCharged }, choices = {}) {
  const categoryOf = memoize((name) => ({ id: categoryId(name), name, deleted: false }));
  const facts = { withoutRate: 0, withCost: 0, otherStock: 0, free: 0 };

  function fieldsOf(row, held) {
    const fields = statedFields(row, FIELDS);
    if (held && row.sellsAtMrp) delete fields.salePricePaise;
    if (row.category) fields.categoryId = categoryOf(row.category).id;
    const gstRateBp = row.gstRateBp ?? held?.gstRateBp ?? (gstCharged ? choices.gstRateBp : null);
    if (gstRateBp != null) fields.gstRateBp = gstRateBp;
    if (gstCharged && choices.costIncludesGst && row.costPaise != null) {
      fields.costPaise = withoutGst(row.costPaise, gstRateBp ?? 0);
    }
    return fields;
  }

  function planItem(match) {
    const { row, held } = match;
    const hasStock = row.stockMilli != null && row.tracked !== false;
    const otherStock = Boolean(held) && hasStock && (!held.tracked || held.stockMilli !== row.stockMilli);
    const recounted = otherStock && Boolean(choices.recount);

    const fields = fieldsOf(row, held);
    const patch = held
      ? { ...changedFields(fields, match, productIdentity, 'barcode'), ...(recounted && { tracked: true }) }
      : newProduct({ ...fields, tracked: row.tracked ?? hasStock });
    const result = held ? { ...held, ...patch } : patch;
    const changed = !held || Object.keys(patch).length > 0;
    if (result.salePricePaise == null) throw new InputError('imports.row.missingPrice');
    if (changed) checkAgainstMrp(result, gstCharged);

    if (gstCharged && (row.gstRateBp ?? held?.gstRateBp) == null) facts.withoutRate += 1;
    if (gstCharged && row.costPaise != null) facts.withCost += 1;
    if (otherStock) facts.otherStock += 1;
    if (patch.salePricePaise === 0) facts.free += 1;
    return {
      id: held?.id ?? match.id,
      status: statusOf(held, changed),
      patch,
      result,
      category: patch.categoryId && categoryOf(row.category),
      openingMilli: !held && hasStock ? row.stockMilli : null,
      countedMilli: recounted ? row.stockMilli : null,
    };
  }

  const plan = planRows(reading, products, productIdentity, planItem);
  return { ...plan, ...facts, needsRate: facts.withoutRate > 0 && choices.gstRateBp == null };
}
