import { InputError } from '../InputError.js';
import { parseQtyMilli } from '../money/parse.js';
import { readWords } from './cells.js';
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

// "KILOGRAMS (Kg)" is kg. A unit of the shop's own stays as it is, unless it is all in capitals.
export function readUnit(text) {
  const unit = readWords(text, MAX_UNIT_LENGTH);
  if (/\d/.test(unit)) return unit;
  return knownUnit(unit.replace(/\(.*\)/, '')) ?? (unit === unit.toUpperCase() ? unit.toLowerCase() : unit);
}

// 12, or 12 kg. `unit` is the row's own, if it has one.
export function readQuantity(text, { unit, signed = false }) {
  const [, number = text, suffix] = /^(.*[\d०-९]) ?([a-z\u0900-\u0963]+)\.?$/i.exec(text) ?? [];
  if (!suffix) return { qtyMilli: parseQtyMilli(number, { signed }), unit };
  const written = knownUnit(suffix) ?? (suffix.toLowerCase() === unit?.toLowerCase() ? unit : null);
  if (!written) throw new InputError('errors.badQuantity');
  // Taking the unit from "500 g" would make the price one per gram.
  if (unit ? written !== unit : ['g', 'ml'].includes(written)) throw new InputError('imports.row.otherUnit');
  return { qtyMilli: parseQtyMilli(number, { signed }), unit: written };
}
