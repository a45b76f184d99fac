import { InputError } from '../InputError.js';
import { parseQtyMilli } from '../money/parse.js';
import { DEFAULT_UNIT, isLoose, MEASURED_UNITS } from '../stock/units.js';
import { readWords } from './cells.js';
import { withBrackets } from './headings.js';
import { keywords } from './text.js';

const MAX_UNIT_LENGTH = 20;

export const knownUnit = keywords({
  pcs: 'pcs, pc, piece, pieces, no, nos, number, numbers, unit, units, each, नग, पीस',
  kg: 'kg, kgs, kilo, kilogram, kilograms, किलो, किग्रा',
  g: 'g, gm, gms, gram, grams, grammes, ग्राम',
  l: 'l, lt, ltr, ltrs, litre, litres, liter, liters, लीटर',
  ml: 'ml, mlt, millilitre, millilitres, mililitre, milliliter, मिली',
  pack: 'pack, packs, pac, packet, packets, pkt, pkts, पैक, पैकेट',
  box: 'box, boxes, डिब्बा',
  dozen: 'dozen, dozens, doz, dzn, दर्जन',
  m: 'm, mtr, meter, meters, metre, metres, मीटर',
});

// Other apps write these after a quantity, as in 10 BTL. Each becomes a unit of the shop's own.
const tradeUnit = keywords({
  bag: 'bag, bags, sack, sacks, बोरी',
  bottle: 'bottle, bottles, btl, btls, बोतल',
  bundle: 'bundle, bundles, bdl',
  can: 'can, cans',
  carton: 'carton, cartons, ctn, ctns, peti, पेटी',
  case: 'case, cases',
  crate: 'crate, crates',
  jar: 'jar, jars',
  pair: 'pair, pairs, prs',
  quintal: 'quintal, quintals, qtl, क्विंटल',
  roll: 'roll, rolls, rol',
  set: 'set, sets',
  strip: 'strip, strips, पत्ता',
  tin: 'tin, tins',
});

const measureNamed = (text) => knownUnit(text) ?? tradeUnit(text);

export const isUnit = (text) => Boolean(measureNamed(text));

const plainUnit = (unit) =>
  measureNamed(unit.replace(/\((.*)\)/, (all, short) => (isUnit(short) ? '' : all))) ?? unit.toLowerCase();

// BTL is the bottle, and Tin the tin.
export const isSameUnit = (one, other) => one === other || plainUnit(one) === plainUnit(other);

// The kg of "Stock (kg)", the dozen of "Cost per dozen", and whatever else follows "per". "Per unit" says nothing.
export function measureInHeading(heading = '') {
  for (const [, inside] of withBrackets(heading).matchAll(/[([]([^()[\]]*)[)\]]/g)) {
    const [, per, text] = /^(?:in |(?:no\.?|number) of |(.*\bper |प्रति |.*\/ ?))?([^,]*)/i.exec(inside);
    const measure = measureNamed(text) ?? measureNamed(text.replace(/ (incl|excl|with).*/i, ''));
    if (measure) return measure === DEFAULT_UNIT && !/^(p|पीस)/i.test(text) ? null : measure;
    if (/per|प्रति/i.test(per) || (/\d/.test(text) && (per || / of \d|^\d+ ?(pcs|nos)$/i.test(text))))
      return text.toLowerCase();
  }
  return null;
}

/** How many thousandths of a product's unit one `measure` holds, or null if only the owner knows. */
export function unitsInMeasure(measure, { unit, packs }) {
  const isIt = (name) => isSameUnit(name, measure);
  if (isIt(unit)) return 1000;
  const [from, to] = [
    isIt('quintal') ? { base: 'g', size: 100_000 } : MEASURED_UNITS[measure],
    MEASURED_UNITS[unit],
  ];
  if (from?.base && from.base === to?.base) return (1000 * from.size) / to.size;
  const pieces = isIt('dozen') ? 12 : /^(?:[a-z]+ of )?([1-9]\d{0,4})(?: ?(?:pcs?|nos))?$/.exec(measure)?.[1];
  if (pieces && unit === DEFAULT_UNIT) return pieces * 1000;
  return packs.find(({ name }) => isIt(name))?.factorMilli ?? null;
}

// 48/kg and "48 per kg" are an `amount` of 48 by the `measure` kg.
export function splitRate(text) {
  const [, amount, unit] =
    /^(.*?[\d०-९](?:\/-| ?(?:rs|रु)\.?)?) ?(?:\/-?|per |प्रति ) ?(?:1 ?)?([a-z\u0900-\u0963]+)\.?$/i.exec(
      text,
    ) ?? [];
  return unit && isUnit(unit) ? { amount, measure: measureNamed(unit) } : { amount: text, measure: null };
}

// "KILOGRAMS (Kg)" is kg. A unit of the shop's own stays as it is, unless it is all in capitals.
export function readUnit(text) {
  const unit = readWords(text, MAX_UNIT_LENGTH);
  if (/\d/.test(unit)) return unit;
  return knownUnit(unit.replace(/\(.*\)/, '')) ?? (unit === unit.toUpperCase() ? unit.toLowerCase() : unit);
}

// 12, or 12 kg, as { value, measure, unit }. `unit` is the row's own, and `measure` the one in the column's heading.
// A row with no unit is sold by the one in its cell. Stock counted in boxes says nothing of how it is sold.
export function readQuantity(text, { unit, measure, signed = false }) {
  const [, number = text, suffix] = /^(.*[\d०-९]) ?([a-z\u0900-\u0963]+)\.?$/i.exec(text) ?? [];
  const value = parseQtyMilli(number, { signed });
  if (suffix ? suffix.toLowerCase() === unit?.toLowerCase() : !measure) return { value };
  if (suffix && !isUnit(suffix)) throw new InputError('errors.badQuantity');
  const written = suffix ? readUnit(suffix) : measure;
  // "500 g" is more likely a pack's size than its stock, and would make the price one per gram.
  if (written !== unit && (unit ? isLoose(written) : ['g', 'ml'].includes(written))) {
    throw new InputError('imports.row.otherUnit');
  }
  return { value, measure: written, unit: suffix || isLoose(written) ? written : null };
}
