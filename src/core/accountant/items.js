import { required, typed } from '../forms/rules.js';
import { scale, sumOf } from '../money/integers.js';
import { isHsn, parseHsn } from '../products/productRules.js';

export const TAX_FIELDS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];

export const sumTaxes = (rows) => Object.fromEntries(TAX_FIELDS.map((field) => [field, sumOf(rows, field)]));

export const withTaxPaise = (row) => TAX_FIELDS.reduce((sum, field) => sum + row[field], 0);

export const keyOf = (row, fields) => fields.map((field) => row[field]).join('\0');

// The rows that agree in all of `fields`, in the order in which each first came.
export function groupsOf(rows, ...fields) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row, fields);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return [...groups.values()];
}

export const isUnderGst = ({ taxMode }) => taxMode !== 'none';

export const hsnRules = { hsn: required(typed(parseHsn)) };

// How goods that bore no tax may be reported, the default first. A composition shop's bills hold no rates, so there
// the product's present rate decides.
function kindsOf(item) {
  if (isUnderGst(item)) return item.gstRateBp === 0 ? ['exempt', 'nil', 'nonGst'] : [];
  return item.isComposition ? ['taxable', 'exempt'] : [];
}

// A line frozen with no HSN takes its product's present one.
export function describeItem(item) {
  const kinds = kindsOf(item);
  const usualKind = kinds.length > 0 && item.presentRateBp === 0 ? 'exempt' : kinds[0];
  return {
    ...item,
    key: item.productId ?? item.name,
    hsn: [item.frozenHsn, item.presentHsn].find(isHsn) ?? null,
    kinds,
    supplyKind: kinds.includes(item.chosenKind) ? item.chosenKind : usualKind,
  };
}

// One row for each product or quick item, the largest sales first.
export const byProduct = (items) =>
  groupsOf(items, 'key')
    .map((rows) =>
      rows[1] ? { ...rows[0], ...sumTaxes(rows), isB2b: rows.some((row) => row.isB2b) } : rows[0],
    )
    .sort((one, other) => other.taxablePaise - one.taxablePaise || (one.name < other.name ? -1 : 1));

export const paiseOfKind = (items, kind) =>
  sumOf(
    items.filter(({ supplyKind }) => supplyKind === kind),
    'taxablePaise',
  );

// A trader pays 1% of taxable turnover, half to the centre and half to the state.
const HALF_RATE_BP = 50;

export function cmp08Figures(items) {
  const sold = items.filter((item) => item.isComposition && !isUnderGst(item));
  const [taxablePaise, exemptPaise] = ['taxable', 'exempt'].map((kind) => paiseOfKind(sold, kind));
  const halfPaise = scale(taxablePaise, HALF_RATE_BP, 10000);
  return {
    taxablePaise,
    exemptPaise,
    turnoverPaise: taxablePaise + exemptPaise,
    cgstPaise: halfPaise,
    sgstPaise: halfPaise,
  };
}
