import { amount, checked, quantity, required, typed } from '../forms/rules.js';
import { InputError } from '../InputError.js';
import { hasCheckDigit } from '../search/barcode.js';
import { derivedId } from '../sync/derivedId.js';

// A layout is { pattern, measure }. The pattern is a label with `i` for each digit of the item's number, `v` for
// each of its value and `c` for a check digit, after the scale's own prefix: `21iiiiivvvvvc`.
// The measure is what the value counts: `grams`, `paise` or `rupees`.

const LABEL = /^([A-Z]{0,3})\d{6,20}$/;
const USUAL_VALUE_DIGITS = 5;
const USUAL_ITEM_DIGITS = 5;

export const itemNumber = (digits) => digits.replace(/^0+(?=\d)/, '');

const prefixOf = (pattern) => pattern.slice(0, pattern.indexOf('i'));

const partOf = (label, pattern, mark) => label.slice(pattern.indexOf(mark), pattern.lastIndexOf(mark) + 1);

/** `{ item, grams }` or `{ item, amountPaise }`, or null if the code is not a label of this layout. */
function readScaleLabel(code, { pattern, measure }) {
  const label = code.toUpperCase();
  const prefix = prefixOf(pattern);
  if (label.length !== pattern.length || !label.startsWith(prefix)) return null;
  if (!/^\d+$/.test(label.slice(prefix.length))) return null;
  if (pattern.endsWith('c') && /^\d{12,13}$/.test(label) && !hasCheckDigit(label)) return null;
  const item = itemNumber(partOf(label, pattern, 'i'));
  const value = Number(partOf(label, pattern, 'v'));
  if (measure === 'grams') return { item, grams: value };
  return { item, amountPaise: measure === 'rupees' ? value * 100 : value };
}

/** The reading by the first of the `layouts` that fits, with that `layout`, or null. */
export function findScaleLabel(code, layouts) {
  const layout = layouts.find((each) => readScaleLabel(code, each));
  return layout ? { layout, ...readScaleLabel(code, layout) } : null;
}

// The weight is typed in kg, whose thousandths are grams.
export const scaleLabelRules = {
  code: required(typed(String)),
  grams: checked(quantity(), (grams, form) => {
    if (!grams && form.amountPaise.trim() === '') throw new InputError('products.scale.valueNeeded');
  }),
  amountPaise: amount(),
};

// GS1 keeps the codes that start with 2 for a shop's own use, and some scales start theirs with a letter.
export const looksLikeScaleLabel = (code) => /^(2\d{11,17}|[A-Z]\d{8,17})$/i.test(code);

/**
 * Works a scale's layout out from one label and the `grams` or `amountPaise` printed on it.
 * Gives `{ layout, item }`. The layout's id follows its prefix and length, so a scale that is set again has one.
 */
export function learnScaleLabel(code, { grams, amountPaise }) {
  const label = code.toUpperCase();
  const letters = LABEL.exec(label)?.[1];
  if (letters === undefined) throw new InputError('products.scale.notALabel', {}, 'code');
  const values = { grams, paise: amountPaise, rupees: Math.round(amountPaise / 100) };
  const isEan = /^\d{12,13}$/.test(label) && hasCheckDigit(label);
  const prefix =
    letters || (/^(2\d|02)\d{10}/.test(label) ? label.slice(0, isEan ? label.length - 11 : 2) : '');

  for (const check of isEan ? ['c', ''] : ['', 'c']) {
    const body = label.slice(prefix.length, label.length - check.length);
    for (const [measure, value] of Object.entries(values)) {
      if (!value) continue;
      // Zeros before the value may as well end the item's number, so the usual widths are tried first.
      const widths = [Math.min(body.length - USUAL_ITEM_DIGITS, 6), USUAL_VALUE_DIGITS, 6, 4, 7];
      if (widths[0] < USUAL_VALUE_DIGITS) widths.shift();
      const width = widths.find((each) => each < body.length && Number(body.slice(-each)) === value);
      if (!width) continue;
      const pattern = prefix + 'i'.repeat(body.length - width) + 'v'.repeat(width) + check;
      const layout = { id: derivedId('scale', `${prefix}/${label.length}`), pattern, measure };
      const reading = readScaleLabel(label, layout);
      if (reading) return { layout, item: reading.item };
    }
  }
  throw new InputError('products.scale.notInLabel', {}, grams ? 'grams' : 'amountPaise');
}
