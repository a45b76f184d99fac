import { aboveZero, chosen, required, typed } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { formatCount, formatRupees } from '../money/format.js';
import { scale } from '../money/integers.js';
import { MAX_PAISE, parsePaise, parsePercentBp } from '../money/parse.js';
import { checkAgainstMrp } from './productRules.js';

// As many as one import, so that the change syncs as one group.
const MOST_PRODUCTS = 5000;

export function checkBulkSize(count) {
  if (count > MOST_PRODUCTS)
    throw new InputError('products.bulk.tooMany', { most: formatCount(MOST_PRODUCTS) });
}

const step = typed((text, { by }) => (by === 'percent' ? parsePercentBp(text) : parsePaise(text)));

// The form for each field that can be changed in many products at once.
export const BULK_RULES = {
  category: { category: required(chosen()) },
  gstRateBp: { gstRateBp: required(chosen(), 'products.rateRequired') },
  salePricePaise: {
    direction: chosen(1),
    by: chosen('percent'),
    step: required(aboveZero(step)),
    wholeRupees: chosen(false),
  },
};

function steppedPrice(paise, { direction, by, step: size, wholeRupees }) {
  const exact = by === 'percent' ? scale(paise, 10000 + direction * size, 10000) : paise + direction * size;
  const stepped = wholeRupees ? scale(exact, 1, 100) * 100 : exact;
  if (stepped <= 0 && stepped !== paise) throw new InputError('products.bulk.toNothing');
  if (stepped > MAX_PAISE) throw new InputError('errors.tooLarge', { most: formatRupees(MAX_PAISE) });
  return stepped;
}

/** `change` is a `field` with its form's values. Gives `changes: [{ product, after }]` and `refused: [{ product, error }]`. */
export function planBulkChange(products, change, gstCharged) {
  checkBulkSize(products.length);
  const { field } = change;
  const plan = { changes: [], refused: [] };
  for (const product of products) {
    try {
      const after = field === 'salePricePaise' ? steppedPrice(product[field], change) : change[field];
      if (after === product[field]) continue;
      if (field !== 'category') checkAgainstMrp({ ...product, [field]: after }, gstCharged);
      plan.changes.push({ product, after });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      plan.refused.push({ product, error });
    }
  }
  return plan;
}
